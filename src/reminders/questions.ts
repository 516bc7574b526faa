import { childTable } from '../storage/children';
import { dosesOf, doseTable, lastDoseOf } from '../storage/doses';
import { reminderTable } from '../storage/reminders';
import type { Records, Transaction } from '../storage/store';
import type { Dose, IntervalTiming, Reminder } from '../types';
import { cancelReminder, closeFinishedReminders, recordSkip } from './actions';
import { openStandings, standingOf } from './lookup';
import { nearestClockTime, type Occurrence } from './occurrences';
import { reminderWithDose } from './schedule';
import type { Standing } from './standing';

/** A dose that has just been committed, with the reminder that its form set, which may be awaiting an answer. */
export interface FollowUp {
  doseId: string;
  formReminder?: Reminder;
}

export type Question = { childName: string; dose: Dose; standing: Standing } & (
  { kind: 'replace'; replacement: Standing } | { kind: 'skip'; occurrence: Occurrence }
);

export const isNewest = (records: Records, dose: Dose): boolean =>
  lastDoseOf(records, dose.childId, dose.medicineKey)?.givenAt === dose.givenAt;

const intervalsFor = (records: Records, dose: Dose): Standing[] =>
  openStandings(records, dose.childId).filter(
    ({ reminder }) => reminder.type === 'afterInterval' && reminder.medicineKey === dose.medicineKey,
  );

/** The unfinished interval reminders for this dose's medicine that count from some other dose. */
export const rivalIntervals = (records: Records, dose: Dose): Standing[] =>
  intervalsFor(records, dose).filter(({ reminder }) => reminder.anchorDoseId !== dose.id);

/** The dose stands for one occurrence: the one it settles, or else the first unsettled one after it. */
const restOfSeries = (records: Records, dose: Dose, old: Reminder & IntervalTiming, standing: Standing): Reminder => {
  const previous = dosesOf(records, dose.childId, { medicineKey: dose.medicineKey, limit: 2 }).find(
    other => other.id !== dose.id,
  );
  const unsettledBy = (givenAt: number): number =>
    standing.occurrences.filter(({ key, settledFrom }) => !standing.skipped.has(key) && givenAt < settledFrom).length;
  const unsettled = unsettledBy(dose.givenAt);
  const settlesOne = unsettledBy(previous?.givenAt ?? -Infinity) > unsettled;
  const repeatCount = Math.max(1, settlesOne ? unsettled : unsettled - 1);
  const { type, intervalMin, label } = old;
  return {
    ...(reminderWithDose(dose, { type, intervalMin, repeatCount, label }, records.now) as Reminder & IntervalTiming),
    continuesSeries: old.continuesSeries || old.repeatCount > 1,
  };
};

const questionAbout = (records: Records, dose: Dose, standing: Standing, formReminder?: Reminder): Question | null => {
  const { reminder, overdue, open, zoneChanges } = standing;
  const subject = { childName: childTable.get(records, dose.childId).name, dose, standing };
  if (reminder.medicineKey === null) {
    return overdue ? { kind: 'skip', ...subject, occurrence: overdue } : null;
  }
  if (reminder.medicineKey !== dose.medicineKey || reminder.id === formReminder?.id) {
    return null;
  }
  if (reminder.type === 'fixedTimes') {
    const nearest = nearestClockTime(reminder, dose.givenAt, records.zone, zoneChanges);
    const occurrence = open.find(({ key }) => key === nearest);
    return occurrence ? { kind: 'skip', ...subject, occurrence } : null;
  }
  if (reminder.anchorDoseId === dose.id) {
    return null;
  }
  const replacement =
    formReminder ??
    intervalsFor(records, dose).find(own => own.reminder.anchorDoseId === dose.id)?.reminder ??
    restOfSeries(records, dose, reminder, standing);
  return { kind: 'replace', ...subject, replacement: standingOf(records, replacement) };
};

/** The next thing to ask after some doses were saved. `asked` holds the reminders that have had their question. */
export const nextQuestion = (records: Records, followUps: FollowUp[], asked: Set<string>): Question | null => {
  for (const { doseId, formReminder } of followUps) {
    const dose = doseTable.find(records, doseId);
    if (dose && isNewest(records, dose)) {
      for (const standing of openStandings(records, dose.childId)) {
        const question = !asked.has(standing.reminder.id) && questionAbout(records, dose, standing, formReminder);
        if (question) {
          return question;
        }
      }
    }
  }
  return null;
};

/** `agreed` is Replace or Skip; otherwise Keep. Whichever it is, one interval is left running. */
export const answerQuestion = (tx: Transaction, question: Question, agreed: boolean): void => {
  const { dose, standing } = question;
  if (question.kind === 'replace') {
    const { reminder } = question.replacement;
    const stored = reminderTable.find(tx, reminder.id);
    if (agreed) {
      reminderTable.update(tx, standing.reminder.id, { state: 'cancelled', replacedByDoseId: dose.id });
      if (stored) {
        reminderTable.update(tx, stored.id, { state: 'active' });
      } else {
        reminderTable.insert(tx, reminder);
      }
    } else if (stored) {
      cancelReminder(tx, stored.id);
    }
  } else if (agreed) {
    recordSkip(tx, standing.reminder.id, question.occurrence.key, dose.id);
  }
  closeFinishedReminders(tx, dose.childId);
};
