import type { Clock, SqlDriver, SqlValue } from '../device/types';
import type { Moment } from '../types';
import { createSignal, type Signal } from '../utils/signal';
import { assertIntact, faultOf, inTransaction, prepare, wipe, type StorageFault } from './connection';

/** The records as they stand at one moment. */
export interface Records extends Moment {
  execute: SqlDriver['execute'];
}

/** The statements that take a write back, in the order of the changes they reverse. */
export type Reversal = [sql: string, params: SqlValue[]][];

export interface Transaction extends Records {
  reversal: Reversal;
}

export interface Written<Result> {
  result: Result;
  reversal: Reversal;
}

export interface Store {
  /** Why the records cannot be used, if they cannot. */
  fault: Signal<StorageFault | null>;
  /** Goes up after each commit, and when the database opens. */
  revision: Signal<number>;
  open: () => void;
  read: <Result>(query: (records: Records) => Result) => Result;
  /** Runs an action as one transaction. If it throws, nothing has changed. */
  write: <Result>(action: (tx: Transaction) => Result) => Written<Result>;
  undo: (reversal: Reversal) => void;
  erase: () => void;
}

export const createStore = (connect: () => SqlDriver, clock: Clock): Store => {
  const fault = createSignal<StorageFault | null>('unavailable');
  const revision = createSignal(0);
  const advance = (): void => revision.set(revision.get() + 1);
  let driver: SqlDriver | null = null;

  const release = (): void => {
    const closing = driver;
    driver = null;
    closing?.close();
  };

  /** Once a file shows damage, it is closed, so that nothing more is written to it. */
  const guarded = <Result>(work: (connection: SqlDriver) => Result): Result => {
    if (!driver) {
      throw new Error('The database is not open');
    }
    try {
      return work(driver);
    } catch (error) {
      if (faultOf(error) === 'damaged') {
        // A read can fail in the middle of a render, which is no time to tell other components.
        Promise.resolve().then(() => fault.set('damaged'));
        release();
      }
      throw error;
    }
  };

  const write: Store['write'] = action => {
    const reversal: Reversal = [];
    const result = guarded(connection =>
      inTransaction(connection, () => action({ ...clock(), execute: connection.execute, reversal })),
    );
    advance();
    return { result, reversal };
  };

  return {
    fault,
    revision,
    open: () => {
      try {
        driver = connect();
        if (fault.get() === 'damaged') {
          assertIntact(driver);
        }
        prepare(driver);
      } catch (error) {
        fault.set(faultOf(error));
        release();
        return;
      }
      fault.set(null);
      advance();
    },
    read: query => guarded(({ execute }) => query({ ...clock(), execute })),
    write,
    undo: reversal => {
      write(tx => [...reversal].reverse().forEach(([sql, params]) => tx.execute(sql, params)));
    },
    erase: () => {
      try {
        guarded(wipe);
      } finally {
        advance();
      }
    },
  };
};
