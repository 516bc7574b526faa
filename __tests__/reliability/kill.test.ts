import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { connectNodeSqlite } from '../../test/nodeSqlite';
import { dump } from '../../test/scenario';
import { withScratchFile } from '../../test/scratchFile';
import { SEED, sized } from '../../test/soak';

test(
  'after a kill, every acknowledged save is there and no action is half applied',
  () =>
    withScratchFile(async file => {
      const moments = fc.sample(fc.integer({ min: 1, max: 150 }), {
        seed: SEED,
        numRuns: sized(10, 200),
        unbiased: true,
      });
      for (const [round, moment] of moments.entries()) {
        // Alternately at a chosen statement, and after a chosen time, which can be in the middle of a commit.
        const timed = round % 2 === 1;
        const writer = spawn(process.execPath, [
          '--import',
          'tsx',
          `${__dirname}/doomedWriter.ts`,
          file,
          timed ? 0 : moment,
        ]);
        writer.stdout.once('data', () => timed && setTimeout(() => writer.kill('SIGKILL'), moment));
        expect(await once(writer, 'close')).toEqual([null, 'SIGKILL']);

        const lines = readFileSync(`${file}.log`, 'utf8').split('\n').slice(0, -1);
        const [acknowledged, , ...underWay] = lines.slice(lines.lastIndexOf('saved') - 1);
        expect(lines.every((line, index) => (line === 'saved') === (index % 2 === 1))).toBe(true);
        [`${file}.log`, `${file}.lock`].forEach(left => rmSync(left, { recursive: true, force: true }));
        const driver = connectNodeSqlite(file);
        expect([acknowledged, ...underWay]).toContain(JSON.stringify(dump(driver)));
        expect(driver.execute('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
        driver.close();
      }
    }),
  sized(300_000, 3_600_000),
);
