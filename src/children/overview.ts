import { RECENT } from '../constants/limits';
import { openStandings } from '../reminders/lookup';
import type { Standing } from '../reminders/standing';
import { allChildren, childTable } from '../storage/children';
import { dosesOf } from '../storage/doses';
import type { Records } from '../storage/store';
import type { Child, Dose } from '../types';
import { uniqueBy } from '../utils/lists';

/** What a child last had, and what is next. */
export interface ChildOverview {
  child: Child;
  /** The last dose of each medicine given in the last 48 h, newest first; with none that recent, the last dose. */
  lastDoses: Dose[];
  standings: Standing[];
}

const overviewOf = (records: Records, child: Child): ChildOverview => {
  const recent = dosesOf(records, child.id, { from: records.now - RECENT });
  return {
    child,
    lastDoses:
      recent.length > 0 ? uniqueBy(recent, dose => dose.medicineKey) : dosesOf(records, child.id, { limit: 1 }),
    standings: openStandings(records, child.id),
  };
};

export const familyOverview = (records: Records): ChildOverview[] =>
  allChildren(records).map(child => overviewOf(records, child));

export const childOverview = (records: Records, childId: string): ChildOverview | undefined => {
  const child = childTable.find(records, childId);
  return child && overviewOf(records, child);
};
