import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlRow } from '../types';

/** AppDelegate.swift keeps this folder out of iOS backups. */
const FOLDER = 'records';

export const connectPhoneSqlite = (): SqlDriver => {
  const database = open({ name: 'nightjar.sqlite', location: FOLDER });
  return {
    execute: (sql, params) => database.executeSync(sql, params).rows as SqlRow[],
    close: () => database.close(),
  };
};
