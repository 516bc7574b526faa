import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `work` with a path for a database file, in a folder that is removed afterwards. */
export const withScratchFile = async <Result>(work: (file: string) => Result): Promise<Awaited<Result>> => {
  const folder = mkdtempSync(join(tmpdir(), 'nightjar-'));
  try {
    return await work(join(folder, 'log.sqlite'));
  } finally {
    rmSync(folder, { recursive: true });
  }
};
