import { lastDoseOf } from '../storage/doses';
import {
  remindersAnchoredTo,
  remindersDoneAfter,
  remindersReplacedBy,
  reminderTable,
  skipsCausedBy,
  skipsOf,
  skipTable,
} from '../storage/reminders';
import type { Records, Transaction } from '../storage/store';
import type { Dose, Reminder, Skip } from '../types';
import { reopen } from './actions';
import { factsOf, standingOf } from './lookup';
import { nearestClockTime } from './occurrences';
import type { Standing } from './standing';

/** After a dose has gone or changed, reopens the finished reminders that may have rested on it. */
export const reopenSettledBy = (tx: Transaction, { childId, medicineKey }: Dose): void => {
  const lastGivenAt = lastDoseOf(tx, childId, medicineKey)?.givenAt ?? Number.MIN_SAFE_INTEGER;
  remindersDoneAfter(tx, childId, medicineKey, lastGivenAt).forEach(reminder => reopen(tx, reminder));
};

const withdrawSkip = (tx: Transaction, skip: Skip): void => {
  const reminder = reminderTable.get(tx, skip.reminderId);
  skipTable.remove(tx, skip.id);
  if (reminder.state === 'done') {
    reopen(tx, reminder);
  }
};

/**
 * Brings back what a dose replaced. If a later dose has since replaced this dose's own reminder, that later dose
 * inherits the replacement instead, or the child would have two intervals running.
 */
const restoreReplaced = (tx: Transaction, doseId: string): void => {
  const laterDoseId = remindersAnchoredTo(tx, doseId).find(own => own.replacedByDoseId)?.replacedByDoseId;
  for (const replaced of remindersReplacedBy(tx, doseId)) {
    if (laterDoseId) {
      reminderTable.update(tx, replaced.id, { replacedByDoseId: laterDoseId });
    } else {
      reopen(tx, replaced);
    }
  }
};

/** Whether the corrected dose still stands for the occurrence that it settled. */
const stillStandsFor = (records: Records, dose: Dose, skip: Skip): boolean => {
  const reminder = reminderTable.get(records, skip.reminderId);
  if (reminder.childId !== dose.childId || reminder.medicineKey === null) {
    return reminder.childId === dose.childId;
  }
  return (
    reminder.medicineKey === dose.medicineKey &&
    reminder.type === 'fixedTimes' &&
    nearestClockTime(reminder, dose.givenAt, records.zone, factsOf(records, reminder).zoneChanges) === skip.occurrence
  );
};

/** A reminder that follows its dose to another child or medicine is freed of what the doses it leaves did to it. */
const releaseFromOtherDoses = (tx: Transaction, reminder: Reminder): void => {
  if (reminder.replacedByDoseId) {
    reopen(tx, reminder);
  }
  skipsOf(tx, reminder.id)
    .filter(skip => skip.doseId !== null)
    .forEach(skip => withdrawSkip(tx, skip));
};

/** Carries an edit of a dose over to the reminders that it anchors, replaced or skipped. */
export const carryCorrection = (tx: Transaction, before: Dose, after: Dose): void => {
  const { id, childId, medicineName, medicineKey, presetId, givenAt } = after;
  const reassigned = childId !== before.childId || medicineKey !== before.medicineKey;
  if (reassigned) {
    restoreReplaced(tx, id);
  }
  for (const own of remindersAnchoredTo(tx, id)) {
    const start = own.type === 'afterInterval' && { startAt: givenAt };
    reminderTable.update(tx, own.id, { childId, medicineName, medicineKey, presetId, ...start });
    if (own.state === 'done') {
      reopen(tx, own);
    }
    if (reassigned) {
      releaseFromOtherDoses(tx, own);
    }
  }
  if (reassigned || givenAt !== before.givenAt) {
    skipsCausedBy(tx, id)
      .filter(skip => !stillStandsFor(tx, after, skip))
      .forEach(skip => withdrawSkip(tx, skip));
  }
};

/** Cuts every link to a dose that is being deleted. Foreign keys would too, but Undo would not know of it. */
export const detachDose = (tx: Transaction, doseId: string, withReminder: boolean): void => {
  if (withReminder) {
    restoreReplaced(tx, doseId);
  }
  const removed = withReminder && { state: 'cancelled' as const, replacedByDoseId: null };
  remindersAnchoredTo(tx, doseId).forEach(own => reminderTable.update(tx, own.id, { anchorDoseId: null, ...removed }));
  remindersReplacedBy(tx, doseId).forEach(old => reminderTable.update(tx, old.id, { replacedByDoseId: null }));
  skipsCausedBy(tx, doseId).forEach(skip => withdrawSkip(tx, skip));
};

export interface OwnReminder {
  standing: Standing;
  replacedAnother: boolean;
}

/** The unfinished reminder that hangs on a dose, and whether it took another's place. */
export const reminderOfDose = (records: Records, doseId: string): OwnReminder | undefined => {
  const standing = remindersAnchoredTo(records, doseId)
    .filter(reminder => reminder.state === 'active')
    .map(reminder => standingOf(records, reminder))
    .find(({ open }) => open.length > 0);
  return standing && { standing, replacedAnother: remindersReplacedBy(records, doseId).length > 0 };
};
