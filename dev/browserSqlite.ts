import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlRow } from '../src/device/types';

/** Real SQLite in the browser. */
export const browserDriver = (database: Database): SqlDriver => ({
  execute: (sql, params) => database.selectObjects(sql, params?.length ? params : undefined) as SqlRow[],
  close: () => database.close(),
});
