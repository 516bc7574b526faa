import type { Reminder, Skip } from '../types';
import type { Records } from './store';
import { defineTable } from './table';

/** A finished reminder keeps the time of its last occurrence, by which a correction finds it again. */
export const reminderTable = defineTable<Reminder & { lastDueAt?: number | null }>('reminders', {
  continuesSeries: 'flag',
  times: 'json',
});

export const skipTable = defineTable<Skip>('skips');

export const activeReminders = (records: Records, childId: string): Reminder[] =>
  reminderTable.select(records, "WHERE childId = ? AND state = 'active' ORDER BY createdAt, id", [childId]);

export const remindersDoneAfter = (records: Records, childId: string, medicineKey: string, after: number): Reminder[] =>
  reminderTable.select(records, "WHERE childId = ? AND state = 'done' AND medicineKey = ? AND lastDueAt > ?", [
    childId,
    medicineKey,
    after,
  ]);

export const fixedRemindersDoneAfter = (records: Records, after: number): Reminder[] =>
  reminderTable.select(records, "WHERE state = 'done' AND type = 'fixedTimes' AND lastDueAt > ?", [after]);

export const remindersOfMedicine = (records: Records, childId: string, medicineKey: string): Reminder[] =>
  reminderTable.select(records, 'WHERE childId = ? AND medicineKey = ?', [childId, medicineKey]);

export const remindersAnchoredTo = (records: Records, doseId: string): Reminder[] =>
  reminderTable.select(records, 'WHERE anchorDoseId = ? ORDER BY rowid DESC', [doseId]);

export const remindersReplacedBy = (records: Records, doseId: string): Reminder[] =>
  reminderTable.select(records, 'WHERE replacedByDoseId = ?', [doseId]);

export const remindersFromPreset = (records: Records, presetId: string): Reminder[] =>
  reminderTable.select(records, 'WHERE presetId = ?', [presetId]);

export const skipsOf = (records: Records, reminderId: string, fromOccurrence = ''): Skip[] =>
  skipTable.select(records, 'WHERE reminderId = ? AND occurrence >= ?', [reminderId, fromOccurrence]);

export const skipsCausedBy = (records: Records, doseId: string): Skip[] =>
  skipTable.select(records, 'WHERE doseId = ?', [doseId]);
