import { MOST_REPEATS } from '../constants/limits';
import type { Records } from '../storage/store';
import type { Dose, Reminder } from '../types';
import { startsAfresh } from './actions';
import { factsOf } from './lookup';
import { buildReminder, type ReminderBasis, type Schedule } from './schedule';
import { standingAt, type Standing } from './standing';

const AHEAD = MOST_REPEATS + 1;

/** How a reminder would stand once saved, new or as an edit of `before`. */
export const previewReminder = (
  records: Records,
  basis: ReminderBasis,
  schedule: Schedule,
  before?: Reminder,
): Standing => {
  const reminder = buildReminder(basis, schedule, records.now, before);
  const afresh = before && startsAfresh(before, reminder);
  return standingAt(factsOf(records, afresh ? buildReminder(basis, schedule, records.now) : reminder), records, AHEAD);
};

/** The same, for one that is set along with a dose that is not stored yet. */
export const previewWithDose = (
  records: Records,
  dose: Pick<Dose, 'childId' | 'medicineName' | 'givenAt'>,
  schedule: Schedule,
): Standing => {
  const basis = { ...dose, presetId: null, anchorDoseId: null, startAt: dose.givenAt };
  const facts = factsOf(records, buildReminder(basis, schedule, records.now));
  const later = dose.medicineName && facts.lastDose && facts.lastDose.givenAt > dose.givenAt;
  return standingAt(later ? facts : { ...facts, lastDose: dose }, records, AHEAD);
};
