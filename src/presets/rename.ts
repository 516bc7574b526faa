import { closeFinishedReminders } from '../reminders/actions';
import { allChildren } from '../storage/children';
import { dosesOf, doseTable } from '../storage/doses';
import { allPresets } from '../storage/presets';
import { remindersOfMedicine, reminderTable } from '../storage/reminders';
import type { Records, Transaction } from '../storage/store';
import type { Dose, Preset, Reminder } from '../types';
import { nameKey } from '../utils/text';

interface ChildRecords {
  childId: string;
  doses: Dose[];
  reminders: Reminder[];
}

/**
 * What bears a preset's name. A child's records are taken whole, typed ones too, or that child's counts would split.
 * Where another preset has the same name, only the children who used this one are included.
 */
export const recordsNamedAfter = (records: Records, preset: Preset): ChildRecords[] => {
  const medicineKey = nameKey(preset.name);
  const shared = allPresets(records).some(other => other.id !== preset.id && nameKey(other.name) === medicineKey);
  return allChildren(records)
    .map(({ id }) => ({
      childId: id,
      doses: dosesOf(records, id, { medicineKey }),
      reminders: remindersOfMedicine(records, id, medicineKey),
    }))
    .filter(({ doses, reminders }) => [...doses, ...reminders].some(row => !shared || row.presetId === preset.id));
};

export const renameRecords = (tx: Transaction, preset: Preset, medicineName: string): void => {
  const renamed = { medicineName, medicineKey: nameKey(medicineName) };
  for (const { childId, doses, reminders } of recordsNamedAfter(tx, preset)) {
    doses.forEach(dose => doseTable.update(tx, dose.id, { ...renamed, updatedAt: tx.now }));
    reminders.forEach(reminder => reminderTable.update(tx, reminder.id, renamed));
    closeFinishedReminders(tx, childId);
  }
};
