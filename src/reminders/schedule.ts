import type { Dose, Reminder, ReminderSubject, Timing } from '../types';
import { newId } from '../utils/ids';
import { nameKey } from '../utils/text';

/** What the parent chose in the reminder fields. */
export type Schedule = { label: string | null } & (
  | { type: 'afterInterval'; intervalMin: number; repeatCount: number }
  | { type: 'fixedTimes'; times: string[]; endDate: string | null }
);

/** Whose reminder it is and for what, with the time that an interval counts from. */
export interface ReminderBasis extends ReminderSubject {
  startAt: number;
}

export const basisOf = ({ id, childId, medicineName, presetId, givenAt }: Dose): ReminderBasis => ({
  childId,
  medicineName,
  presetId,
  anchorDoseId: id,
  startAt: givenAt,
});

const timingOf = (schedule: Schedule, startAt: number, now: number, before?: Reminder): Timing => {
  if (schedule.type === 'afterInterval') {
    const { type, intervalMin, repeatCount } = schedule;
    const continuesSeries = before?.type === type && before.continuesSeries && before.repeatCount === repeatCount;
    return { type, startAt, intervalMin, repeatCount, continuesSeries };
  }
  // A time that was not changed keeps its start, and so its overdue or snoozed occurrence.
  const kept = before?.type === 'fixedTimes' ? before.times : [];
  return {
    type: schedule.type,
    times: schedule.times.map(time => kept.find(daily => daily.time === time) ?? { time, startAt: now }),
    endDate: schedule.endDate,
  };
};

/** The reminder as it will be stored: a new one, or an edit of `before`. */
export const buildReminder = (basis: ReminderBasis, schedule: Schedule, now: number, before?: Reminder): Reminder => ({
  id: newId(now),
  snoozedOccurrence: null,
  snoozedAt: null,
  createdAt: now,
  ...before,
  childId: basis.childId,
  medicineName: basis.medicineName,
  medicineKey: basis.medicineName && nameKey(basis.medicineName),
  presetId: basis.presetId,
  anchorDoseId: basis.anchorDoseId,
  label: schedule.label,
  state: 'active',
  replacedByDoseId: null,
  ...timingOf(schedule, basis.startAt, now, before),
});

export const reminderWithDose = (dose: Dose, schedule: Schedule, now: number): Reminder =>
  buildReminder(basisOf(dose), schedule, now);
