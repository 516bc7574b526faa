import type { SqlDriver } from '../src/device/types';

/** While `failing()` is true, every transaction fails at the last moment, with all of its changes already made. */
export const withFailingWrites = (driver: SqlDriver, failing: () => boolean): SqlDriver => ({
  ...driver,
  execute: (sql, params) => {
    if (sql === 'COMMIT' && failing()) {
      throw new Error('disk I/O error');
    }
    return driver.execute(sql, params);
  },
});
