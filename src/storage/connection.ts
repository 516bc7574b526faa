import type { SqlDriver } from '../device/types';
import { MIGRATIONS } from './migrations';

export type StorageFault = 'newer' | 'damaged' | 'unavailable';

const NEWER = 'The database is from a newer version';

/** Names what an error says about the file. Drivers agree only on SQLite's own wording. */
export const faultOf = (error: unknown): StorageFault => {
  if (String(error).includes(NEWER)) {
    return 'newer';
  }
  return /malformed|not a database/.test(String(error)) ? 'damaged' : 'unavailable';
};

export const inTransaction = <Result>(driver: SqlDriver, work: () => Result): Result => {
  driver.execute('BEGIN IMMEDIATE');
  try {
    const result = work();
    driver.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      driver.execute('ROLLBACK');
    } catch {
      // After a full disk or an I/O error, SQLite may have rolled back already.
    }
    throw error;
  }
};

/** Reads every page, so it is kept out of an ordinary launch. */
export const assertIntact = (driver: SqlDriver): void => {
  if (driver.execute('PRAGMA quick_check(1)')[0].quick_check !== 'ok') {
    throw new Error('database disk image is malformed');
  }
};

/** Readies a connection. Nothing is written to a file until it is known to be one that this version can read. */
export const prepare = (driver: SqlDriver, migrations = MIGRATIONS): void => {
  const version = Number(driver.execute('PRAGMA user_version')[0].user_version);
  if (version > migrations.length) {
    throw new Error(NEWER);
  }
  const steps = migrations.slice(version).flat();
  if (steps.length > 0) {
    assertIntact(driver);
  }
  driver.execute('PRAGMA journal_mode = WAL');
  driver.execute('PRAGMA synchronous = FULL');
  driver.execute('PRAGMA fullfsync = ON');
  driver.execute('PRAGMA foreign_keys = ON');
  driver.execute('PRAGMA secure_delete = ON');
  if (steps.length > 0) {
    inTransaction(driver, () => {
      steps.forEach(sql => driver.execute(sql));
      driver.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
};

/** Leaves a fresh install's database. `secure_delete` zeroes the freed pages, and the checkpoint empties the journal. */
export const wipe = (driver: SqlDriver): void => {
  inTransaction(driver, () => {
    for (const table of ['skips', 'reminders', 'doses', 'presets', 'children', 'settings', 'travel']) {
      driver.execute(`DELETE FROM ${table}`);
    }
    driver.execute('INSERT INTO settings DEFAULT VALUES');
    driver.execute('INSERT INTO travel DEFAULT VALUES');
  });
  driver.execute('PRAGMA wal_checkpoint(TRUNCATE)');
};
