import { useMemo, useState } from 'react';
import type { Records } from '../storage/store';
import { useServices } from './useServices';
import { useSignal } from './useSignal';

/** Runs a query, and again after each write, as time passes and when an argument changes. */
export const useRecords = <Args extends unknown[], Result>(
  query: (records: Records, ...args: Args) => Result,
  ...args: Args
): Result => {
  const { store, pulse } = useServices();
  const beat = useSignal(pulse);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the beat stands for the database and the clock
  return useMemo(() => store.read(records => query(records, ...args)), [store, beat, query, ...args]);
};

/** Runs a query once, for what a form starts from. */
export const useRecordsOnce = <Result>(query: (records: Records) => Result): Result => {
  const { store } = useServices();
  return useState(() => store.read(query))[0];
};
