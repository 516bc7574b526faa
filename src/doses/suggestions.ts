import { allChildren } from '../storage/children';
import { dosesOf, lastDoseOfEach } from '../storage/doses';
import { activeReminders } from '../storage/reminders';
import type { Records } from '../storage/store';
import { uniqueBy } from '../utils/lists';
import { nameKey } from '../utils/text';

const MOST_SUGGESTIONS = 6;
const DOSES_SEARCHED_FOR_PEOPLE = 30;

/** The medicines that this child has had, latest first, and those their reminders name. */
export const medicinesOf = (records: Records, childId: string): string[] =>
  uniqueBy(
    [...lastDoseOfEach(records, childId), ...activeReminders(records, childId)].flatMap(row => row.medicineName ?? []),
    nameKey,
  );

/** The family's own medicine names, this child's first. The app ships no list of its own. */
export const namesUsed = (records: Records, childId: string): string[] => {
  const ids = uniqueBy([childId, ...allChildren(records).map(child => child.id)], id => id);
  return uniqueBy(
    ids.flatMap(id => medicinesOf(records, id)),
    nameKey,
  );
};

export const recentPeople = (records: Records): string[] =>
  uniqueBy(
    allChildren(records)
      .flatMap(child => dosesOf(records, child.id, { limit: DOSES_SEARCHED_FOR_PEOPLE }))
      .sort((a, b) => b.givenAt - a.givenAt)
      .flatMap(dose => dose.givenBy ?? []),
    nameKey,
  ).slice(0, MOST_SUGGESTIONS);

/** The names that contain what has been typed, until it is one of them. */
export const completions = (names: string[], typed: string): string[] => {
  const key = nameKey(typed);
  return names.filter(name => nameKey(name) !== key && nameKey(name).includes(key)).slice(0, MOST_SUGGESTIONS);
};
