import { DAY } from '../constants/limits';
import { activeReminders, fixedRemindersDoneAfter, reminderTable, skipsOf, skipTable } from '../storage/reminders';
import { writeTravel } from '../storage/settings';
import type { Transaction } from '../storage/store';
import type { Reminder, Travel } from '../types';
import { newId } from '../utils/ids';
import { standingOf } from './lookup';
import { buildReminder, type ReminderBasis, type Schedule } from './schedule';

/** Sets `state` to done on the finished reminders of `childId`. Every action that can finish or reopen one calls it. */
export const closeFinishedReminders = (tx: Transaction, childId: string): void => {
  for (const reminder of activeReminders(tx, childId)) {
    const { open, occurrences } = standingOf(tx, reminder);
    if (open.length === 0) {
      // A zone change can add an occurrence to a reminder that has none, and `recordTravel` selects by `lastDueAt`.
      const lastDueAt = occurrences.pop()?.at ?? tx.now;
      reminderTable.update(tx, reminder.id, { state: 'done', lastDueAt });
    }
  }
};

/** Reopening is always harmless: a reminder that is finished after all shows nowhere, and is closed again. */
export const reopen = (tx: Transaction, reminder: Reminder): void =>
  reminderTable.update(tx, reminder.id, { state: 'active', replacedByDoseId: null });

export const recordSkip = (tx: Transaction, reminderId: string, occurrence: string, doseId: string | null): void =>
  skipTable.insert(tx, { id: newId(tx.now), reminderId, occurrence, doseId });

export const addReminder = (tx: Transaction, basis: ReminderBasis, schedule: Schedule): string => {
  const reminder = buildReminder(basis, schedule, tx.now);
  reminderTable.insert(tx, reminder);
  closeFinishedReminders(tx, basis.childId);
  return reminder.id;
};

/** Counting from another dose makes new occurrences, to which no earlier skip or snooze belongs. */
export const startsAfresh = (before: Reminder, after: Reminder): boolean =>
  after.type === 'afterInterval' && !(before.type === after.type && before.startAt === after.startAt);

export const editReminder = (tx: Transaction, reminderId: string, basis: ReminderBasis, schedule: Schedule): void => {
  const before = reminderTable.get(tx, reminderId);
  const after = buildReminder(basis, schedule, tx.now, before);
  reminderTable.update(tx, reminderId, after);
  if (startsAfresh(before, after)) {
    reminderTable.update(tx, reminderId, { snoozedOccurrence: null, snoozedAt: null });
    skipsOf(tx, reminderId).forEach(skip => skipTable.remove(tx, skip.id));
  }
  closeFinishedReminders(tx, basis.childId);
};

export const cancelReminder = (tx: Transaction, reminderId: string): void =>
  reminderTable.update(tx, reminderId, { state: 'cancelled' });

export const skipOccurrence = (tx: Transaction, reminderId: string, occurrence: string): void => {
  recordSkip(tx, reminderId, occurrence, null);
  closeFinishedReminders(tx, reminderTable.get(tx, reminderId).childId);
};

/** Only what is overdue can be snoozed, so an old alert's button, or the same press arriving twice, does nothing. */
export const snoozeOccurrence = (tx: Transaction, reminderId: string, occurrence: string): void => {
  const reminder = reminderTable.find(tx, reminderId);
  if (reminder?.state === 'active' && standingOf(tx, reminder).overdue?.key === occurrence) {
    reminderTable.update(tx, reminderId, { snoozedOccurrence: occurrence, snoozedAt: tx.now });
  }
};

export const recordTravel = (tx: Transaction, travel: Travel): void => {
  writeTravel(tx, travel);
  // A last occurrence that was settled early may have moved out of its dose's reach.
  fixedRemindersDoneAfter(tx, tx.now - 2 * DAY).forEach(reminder => reopen(tx, reminder));
};
