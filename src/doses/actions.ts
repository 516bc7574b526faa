import { presetFromDose } from '../presets/actions';
import { closeFinishedReminders, recordSkip } from '../reminders/actions';
import { carryCorrection, detachDose, reopenSettledBy } from '../reminders/corrections';
import { isNewest, rivalIntervals, type FollowUp } from '../reminders/questions';
import { reminderWithDose, type Schedule } from '../reminders/schedule';
import { doseTable } from '../storage/doses';
import { presetTable } from '../storage/presets';
import { reminderTable } from '../storage/reminders';
import { changeSettings } from '../storage/settings';
import type { Transaction } from '../storage/store';
import type { Dose, DoseEntry, Moment } from '../types';
import { newId } from '../utils/ids';
import { nameKey } from '../utils/text';
import { offsetMinAt } from './facts';

export interface DoseSubmission {
  childId: string;
  entry: DoseEntry;
  presetId?: string | null;
  saveAsPreset?: boolean;
  /** The reminder chosen in the form. */
  schedule?: Schedule | null;
  /** The occurrence that the form was opened from. */
  answers?: { reminderId?: string; occurrence?: string };
}

export interface SavedDose {
  dose: Dose;
  followUps: FollowUp[];
}

export const newDose = ({ now, zone }: Moment, childId: string, entry: DoseEntry): Dose => ({
  id: newId(now),
  childId,
  presetId: null,
  ...entry,
  medicineKey: nameKey(entry.medicineName),
  tzOffsetMin: offsetMinAt(entry.givenAt, zone),
  createdAt: now,
  updatedAt: now,
});

/** A dose stays tied to a preset only while it has the preset's name. */
const linkPreset = (tx: Transaction, { entry, presetId, saveAsPreset }: DoseSubmission): string | null => {
  const preset = presetTable.find(tx, saveAsPreset ? presetFromDose(tx, entry) : presetId);
  return preset && nameKey(preset.name) === nameKey(entry.medicineName) ? preset.id : null;
};

/** The form's reminder is held back while another interval runs for the medicine: the parent is asked which stands. */
const addFormReminder = (tx: Transaction, dose: Dose, schedule?: Schedule | null): FollowUp => {
  const formReminder = schedule ? reminderWithDose(dose, schedule, tx.now) : undefined;
  if (formReminder && !(isNewest(tx, dose) && rivalIntervals(tx, dose).length > 0)) {
    reminderTable.insert(tx, formReminder);
  }
  return { doseId: dose.id, formReminder };
};

export const logDose = (tx: Transaction, submission: DoseSubmission): SavedDose => {
  const { childId, entry, schedule, answers } = submission;
  const dose = { ...newDose(tx, childId, entry), presetId: linkPreset(tx, submission) };
  doseTable.insert(tx, dose);
  changeSettings(tx, { lastGivenBy: dose.givenBy });
  if (dose.presetId) {
    presetTable.update(tx, dose.presetId, { lastUsedAt: tx.now });
  }
  const answered = reminderTable.find(tx, answers?.reminderId);
  if (answers?.occurrence && answered?.medicineKey === null) {
    recordSkip(tx, answered.id, answers.occurrence, dose.id);
  }
  const followUp = addFormReminder(tx, dose, schedule);
  closeFinishedReminders(tx, childId);
  return { dose, followUps: [followUp] };
};

export const editDose = (tx: Transaction, doseId: string, submission: DoseSubmission): SavedDose => {
  const { childId, entry, schedule } = submission;
  const before = doseTable.get(tx, doseId);
  const sameTime = entry.givenAt === before.givenAt;
  const changes = {
    ...entry,
    childId,
    presetId: linkPreset(tx, submission),
    medicineKey: nameKey(entry.medicineName),
    tzOffsetMin: sameTime ? before.tzOffsetMin : offsetMinAt(entry.givenAt, tx.zone),
    updatedAt: tx.now,
  };
  const dose = { ...before, ...changes };
  doseTable.update(tx, doseId, changes);
  carryCorrection(tx, before, dose);
  reopenSettledBy(tx, before);
  const followUp = addFormReminder(tx, dose, schedule);
  new Set([before.childId, childId]).forEach(id => closeFinishedReminders(tx, id));
  const sameDose = sameTime && childId === before.childId && dose.medicineKey === before.medicineKey;
  return { dose, followUps: sameDose && !schedule ? [] : [followUp] };
};

/** The dose's own reminder keeps its times, unless `withReminder` removes it and restores what it replaced. */
export const removeDose = (tx: Transaction, doseId: string, withReminder: boolean): void => {
  const dose = doseTable.get(tx, doseId);
  detachDose(tx, doseId, withReminder);
  doseTable.remove(tx, doseId);
  reopenSettledBy(tx, dose);
  closeFinishedReminders(tx, dose.childId);
};
