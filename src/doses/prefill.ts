import { doseTable, lastDoseOf } from '../storage/doses';
import { presetTable } from '../storage/presets';
import { remindersAnchoredTo, reminderTable } from '../storage/reminders';
import type { Records } from '../storage/store';
import type { Dose, Preset } from '../types';

/** Why the Dose form was opened: for a child, perhaps to repeat a dose or to answer a reminder. */
export interface DoseRequest {
  childId: string;
  repeatDoseId?: string;
  reminderId?: string;
  occurrence?: string;
}

export interface Prefill {
  medicineName: string;
  /** This child's own last dose of the medicine. A sibling's is never used. */
  lastDose?: Dose;
  /** The reminder's preset, whose amount is used when the child has had no dose yet. */
  preset?: Preset;
  /** The interval of the one-off reminder that the parent chose with the last dose. */
  intervalMin?: number;
}

const oneOffInterval = (records: Records, dose: Dose): number | undefined =>
  remindersAnchoredTo(records, dose.id).flatMap(reminder =>
    reminder.type === 'afterInterval' &&
    reminder.state !== 'cancelled' &&
    reminder.repeatCount === 1 &&
    !reminder.continuesSeries
      ? reminder.intervalMin
      : [],
  )[0];

export const prefillFor = (records: Records, request: DoseRequest): Prefill => {
  const source = doseTable.find(records, request.repeatDoseId) ?? reminderTable.find(records, request.reminderId);
  if (!source?.medicineName) {
    return { medicineName: '' };
  }
  const lastDose = lastDoseOf(records, request.childId, source.medicineKey);
  return {
    medicineName: source.medicineName,
    lastDose,
    preset: presetTable.find(records, lastDose?.presetId ?? source.presetId),
    intervalMin: lastDose && oneOffInterval(records, lastDose),
  };
};
