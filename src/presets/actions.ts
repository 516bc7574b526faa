import { unitText } from '../doses/units';
import { dosesFromPreset, doseTable } from '../storage/doses';
import { allPresets, presetTable } from '../storage/presets';
import { remindersFromPreset, reminderTable } from '../storage/reminders';
import type { Transaction } from '../storage/store';
import type { DoseEntry } from '../types';
import { newId } from '../utils/ids';
import { nameKey } from '../utils/text';
import type { PresetDetails } from './presetForm';
import { renameRecords } from './rename';

export const addPreset = (tx: Transaction, details: PresetDetails): string => {
  const id = newId(tx.now);
  const sortIndex = (allPresets(tx).pop()?.sortIndex ?? -1) + 1;
  presetTable.insert(tx, { id, ...details, sortIndex, lastUsedAt: null, createdAt: tx.now });
  return id;
};

/** "Save as preset" never overwrites a preset, and reuses an exact duplicate. */
export const presetFromDose = (tx: Transaction, entry: DoseEntry): string => {
  const { medicineName: name, amount: defaultAmount, unit, unitCustom } = entry;
  const duplicate = allPresets(tx).find(
    preset =>
      nameKey(preset.name) === nameKey(name) &&
      preset.defaultAmount === defaultAmount &&
      nameKey(unitText(preset)) === nameKey(unitText(entry)),
  );
  return duplicate?.id ?? addPreset(tx, { name, defaultAmount, unit, unitCustom, labelNote: null });
};

export const editPreset = (tx: Transaction, presetId: string, details: PresetDetails, renamePast: boolean): void => {
  if (renamePast) {
    renameRecords(tx, presetTable.get(tx, presetId), details.name);
  }
  presetTable.update(tx, presetId, details);
};

export const movePreset = (tx: Transaction, presetId: string, position: number): void => {
  const presets = allPresets(tx);
  const order = presets.filter(preset => preset.id !== presetId);
  order.splice(position, 0, ...presets.filter(preset => preset.id === presetId));
  order.forEach((preset, sortIndex) => {
    if (preset.sortIndex !== sortIndex) {
      presetTable.update(tx, preset.id, { sortIndex });
    }
  });
};

/** Doses and reminders hold copies of its values. Their links are cut here, not by a foreign key, so Undo has them. */
export const removePreset = (tx: Transaction, presetId: string): void => {
  dosesFromPreset(tx, presetId).forEach(dose => doseTable.update(tx, dose.id, { presetId: null }));
  remindersFromPreset(tx, presetId).forEach(reminder => reminderTable.update(tx, reminder.id, { presetId: null }));
  presetTable.remove(tx, presetId);
};
