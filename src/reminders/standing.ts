import { SNOOZE } from '../constants/limits';
import type { Dose, Moment, Reminder, ZoneChange } from '../types';
import { fixedOccurrences, intervalOccurrences, type Occurrence } from './occurrences';

/** Every stored fact that a reminder's status depends on. */
export interface ReminderFacts {
  reminder: Reminder;
  /** The child's latest dose of its medicine; or, if it names none, of any medicine, which then settles nothing. */
  lastDose: Pick<Dose, 'medicineName' | 'givenAt'> | undefined;
  skipped: Set<string>;
  zoneChanges: ZoneChange[];
}

/** Where a reminder stands at one moment. */
export interface Standing extends ReminderFacts {
  /** From a few days back to as far ahead as was asked for, settled or not. */
  occurrences: Occurrence[];
  /** The latest past occurrence, if it is unsettled. It is either overdue or snoozed. */
  current: Occurrence | undefined;
  overdue: Occurrence | undefined;
  snoozedUntil: number | undefined;
  upcoming: Occurrence[];
  /** `current` and then `upcoming`: what is still to be answered. */
  open: Occurrence[];
  nextFireAt: number | undefined;
}

/** When an occurrence's snooze rings, if it has one. A correction that moves it past its snooze voids that. */
export const snoozeEnd = ({ snoozedOccurrence, snoozedAt }: Reminder, { key, at }: Occurrence): number | undefined =>
  snoozedOccurrence === key && snoozedAt !== null && snoozedAt >= at ? snoozedAt + SNOOZE : undefined;

/** A pure function of stored facts and the clock. `upcoming` holds at least `ahead` occurrences, if there are so many. */
export const standingAt = (facts: ReminderFacts, moment: Moment, ahead: number): Standing => {
  const { reminder, lastDose, skipped, zoneChanges } = facts;
  const { now } = moment;
  const lastGivenAt = reminder.medicineKey !== null && lastDose ? lastDose.givenAt : -Infinity;
  const occurrences =
    reminder.type === 'afterInterval'
      ? intervalOccurrences(reminder)
      : fixedOccurrences(reminder, moment, zoneChanges, {
          beyond: Math.max(now, lastGivenAt),
          count: ahead + skipped.size + 1,
        });
  const open = occurrences.filter(
    ({ key, settledFrom, lapsesAt }) => lapsesAt > now && !skipped.has(key) && lastGivenAt < settledFrom,
  );
  const current = open.find(({ at }) => at <= now);
  const upcoming = open.filter(({ at }) => at > now);
  const snoozeRings = (current && snoozeEnd(reminder, current)) ?? now;
  const snoozed = snoozeRings > now;
  const snoozedUntil = current && snoozed && snoozeRings < current.lapsesAt ? snoozeRings : undefined;
  return {
    ...facts,
    occurrences,
    current,
    overdue: snoozed ? undefined : current,
    snoozedUntil,
    upcoming,
    open,
    nextFireAt: snoozedUntil ?? upcoming[0]?.at,
  };
};
