import sqlite from 'node-sqlite3-wasm';
import type { SqlDriver, SqlRow } from '../src/device/types';

/** Real SQLite in Node: in memory, or on a file. */
export const connectNodeSqlite = (file?: string): SqlDriver => {
  const database = new sqlite.Database(file);
  // This build has no shared memory, so its write-ahead log needs the file to itself.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execute: (sql, params) => database.all(sql, params) as SqlRow[],
    close: () => database.close(),
  };
};
