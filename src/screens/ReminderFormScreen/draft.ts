import { LENGTHS } from '../../constants/limits';
import type { RouteProps } from '../../navigation';
import { previewReminder } from '../../reminders/preview';
import { basisOf, type ReminderBasis, type Schedule } from '../../reminders/schedule';
import { BLANK_SCHEDULE, checkSchedule, scheduleDraft, type ScheduleDraft } from '../../reminders/scheduleForm';
import type { Standing } from '../../reminders/standing';
import { childTable } from '../../storage/children';
import { dosesOf, doseTable } from '../../storage/doses';
import { reminderTable } from '../../storage/reminders';
import type { Records } from '../../storage/store';
import type { Child, Dose, Reminder } from '../../types';
import { checkOptionalText, type Outcome } from '../../utils/checks';
import { uniqueBy } from '../../utils/lists';
import { nameKey } from '../../utils/text';

const DOSES_OFFERED = 20;

export interface ReminderDraft extends ScheduleDraft {
  medicineName: string;
  presetId: string | null;
  /** Empty if there is no dose to count from, or if the one it counts from was deleted. */
  anchorDoseId: string;
}

export interface ReminderFormStart {
  child: Child;
  doses: Dose[];
  edited?: Reminder;
  draft: ReminderDraft;
}

export interface CheckedReminder {
  basis: ReminderBasis;
  schedule: Schedule;
  preview: Standing;
}

export const startReminderForm = (
  records: Records,
  { childId, reminderId }: RouteProps<'ReminderForm'>['route']['params'],
): ReminderFormStart => {
  const edited = reminderTable.find(records, reminderId);
  const anchor = doseTable.find(records, edited?.anchorDoseId);
  const doses = uniqueBy(
    [...dosesOf(records, childId, { limit: DOSES_OFFERED }), ...(anchor ? [anchor] : [])],
    dose => dose.id,
  );
  const likeliest = doses.find(dose => dose.medicineKey === edited?.medicineKey) ?? doses[0];
  const blank: ScheduleDraft = { ...BLANK_SCHEDULE, type: doses.length > 0 ? 'afterInterval' : 'fixedTimes' };
  const draft = {
    ...(edited ? scheduleDraft(edited) : blank),
    medicineName: edited?.medicineName ?? '',
    presetId: edited?.presetId ?? null,
    anchorDoseId: (edited?.type === 'afterInterval' ? anchor : likeliest)?.id ?? '',
  };
  return { child: childTable.get(records, childId), doses, edited, draft };
};

const checkBasis = (
  draft: ReminderDraft,
  { child, doses, edited }: ReminderFormStart,
  now: number,
): Outcome<ReminderBasis> => {
  if (draft.type === 'afterInterval') {
    const anchor = doses.find(dose => dose.id === draft.anchorDoseId);
    if (anchor) {
      return { value: basisOf(anchor) };
    }
    return edited?.type === 'afterInterval'
      ? { value: edited }
      : { errors: { anchorDoseId: 'An interval counts from a dose. Log one first, or choose fixed times' } };
  }
  const { value: medicineName = null, error } = checkOptionalText(draft.medicineName, LENGTHS.medicineName);
  const anchorDoseId = edited?.medicineKey === nameKey(draft.medicineName) ? edited.anchorDoseId : null;
  return error
    ? { errors: { medicineName: error } }
    : { value: { childId: child.id, medicineName, presetId: draft.presetId, anchorDoseId, startAt: now } };
};

/** Refuses a reminder that would be finished as soon as it was saved: it would vanish, and never ring. */
export const checkReminderForm = (
  records: Records,
  draft: ReminderDraft,
  start: ReminderFormStart,
  shortestIntervalMin: number,
): Outcome<CheckedReminder> => {
  const basis = checkBasis(draft, start, records.now);
  const schedule = checkSchedule(draft, { ...records, shortestIntervalMin, storedEndDate: start.draft.endDate });
  if (basis.errors || schedule.errors) {
    return { errors: { ...basis.errors, ...schedule.errors } };
  }
  const preview = previewReminder(records, basis.value, schedule.value, start.edited);
  if (preview.open.length > 0) {
    return { value: { basis: basis.value, schedule: schedule.value, preview } };
  }
  return draft.type === 'afterInterval'
    ? { errors: { anchorDoseId: 'This would never ring: a later dose or a skip covers each of its times' } }
    : { errors: { endDate: 'This would never ring: no time is left before the end of that date' } };
};
