import type { Dose } from '../types';
import type { Records } from './store';
import { defineTable } from './table';

export const doseTable = defineTable<Dose>('doses');

const NEWEST_FIRST = 'ORDER BY givenAt DESC, id DESC';
const END_OF_TIME = Number.MAX_SAFE_INTEGER;

interface DoseSearch {
  medicineKey?: string | null;
  from?: number;
  to?: number;
  /** Continues after this dose, the last of the page before. */
  olderThan?: Dose;
  limit?: number;
}

/** One child's doses, newest first. Every combination is a single range of one index. */
export const dosesOf = (records: Records, childId: string, search: DoseSearch): Dose[] => {
  const { medicineKey, from = -END_OF_TIME, to = END_OF_TIME - 1, olderThan, limit = -1 } = search;
  return doseTable.select(
    records,
    `WHERE childId = ? ${medicineKey ? 'AND medicineKey = ?' : ''}
     AND givenAt >= ? AND (givenAt, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [childId, ...(medicineKey ? [medicineKey] : []), from, olderThan?.givenAt ?? to + 1, olderThan?.id ?? '', limit],
  );
};

/** The child's latest dose of one medicine, or of any. */
export const lastDoseOf = (records: Records, childId: string, medicineKey: string | null): Dose | undefined =>
  dosesOf(records, childId, { medicineKey, limit: 1 })[0];

/** The latest dose of each medicine the child has ever had. It hops from key to key, and reads no other dose. */
export const lastDoseOfEach = (records: Records, childId: string): Dose[] =>
  doseTable.select(
    records,
    `WHERE rowid IN (
       WITH RECURSIVE medicines (key) AS (
         SELECT min(medicineKey) FROM doses WHERE childId = ?
         UNION ALL
         SELECT (SELECT min(medicineKey) FROM doses WHERE childId = ? AND medicineKey > key)
         FROM medicines WHERE key IS NOT NULL
       )
       SELECT (SELECT rowid FROM doses WHERE childId = ? AND medicineKey = key ${NEWEST_FIRST} LIMIT 1) FROM medicines
     ) ${NEWEST_FIRST}`,
    [childId, childId, childId],
  );

export const dosesFromPreset = (records: Records, presetId: string): Dose[] =>
  doseTable.select(records, 'WHERE presetId = ?', [presetId]);

/** When the history of one child, or of all, begins. */
export const firstGivenAt = (records: Records, childId: string | null): number | null =>
  records.execute(
    `SELECT min((SELECT min(givenAt) FROM doses WHERE childId = children.id)) AS first
     FROM children WHERE id = coalesce(?, id)`,
    [childId],
  )[0].first as number | null;
