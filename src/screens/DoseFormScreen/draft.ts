import type { DoseSubmission } from '../../doses/actions';
import { checkDose, quantityDraft, type DoseDraft } from '../../doses/doseForm';
import { prefillFor, type Prefill } from '../../doses/prefill';
import type { RouteProps } from '../../navigation';
import {
  BLANK_SCHEDULE,
  checkSchedule,
  intervalDraft,
  type ScheduleDraft,
  type ScheduleLimits,
} from '../../reminders/scheduleForm';
import { doseTable } from '../../storage/doses';
import { readSettings } from '../../storage/settings';
import type { Records } from '../../storage/store';
import type { Child, Dose } from '../../types';
import type { Outcome } from '../../utils/checks';
import { nameKey } from '../../utils/text';

export interface DoseFormDraft extends DoseDraft, ScheduleDraft {
  childId: string;
  presetId: string | null;
  /** The time is the "now" of when the form opened, or of when Now was tapped. */
  timeIsNow: boolean;
  /** Null until the parent has touched the toggle. */
  remind: boolean | null;
  saveAsPreset: boolean;
}

export interface DoseFormStart {
  draft: DoseFormDraft;
  prefill: Prefill;
  edited?: Dose;
}

export const startDoseForm = (records: Records, params: RouteProps<'DoseForm'>['route']['params']): DoseFormStart => {
  const edited = doseTable.find(records, params.editDoseId);
  const prefill = prefillFor(records, params);
  const { preset, intervalMin } = prefill;
  const source = edited ?? prefill.lastDose;
  const draft = {
    ...(source ? quantityDraft(source.amount, source) : quantityDraft(preset?.defaultAmount, preset)),
    ...(intervalMin ? intervalDraft(intervalMin) : BLANK_SCHEDULE),
    childId: params.childId,
    medicineName: edited?.medicineName ?? prefill.medicineName,
    presetId: edited?.presetId ?? preset?.id ?? null,
    givenAt: edited?.givenAt ?? records.now,
    timeIsNow: !edited,
    givenBy: (edited ? edited.givenBy : readSettings(records).lastGivenBy) ?? '',
    note: edited?.note ?? '',
    remind: null,
    saveAsPreset: false,
  };
  return { draft, prefill, edited };
};

/** An interval carried over from the last dose holds only while this is the next dose of the same medicine. */
export const reminds = (draft: DoseFormDraft, { intervalMin, lastDose }: Prefill): boolean =>
  draft.remind ??
  (intervalMin !== undefined &&
    nameKey(draft.medicineName) === lastDose?.medicineKey &&
    draft.givenAt >= lastDose.givenAt);

export const checkDoseForm = (
  draft: DoseFormDraft,
  prefill: Prefill,
  limits: ScheduleLimits,
): Outcome<DoseSubmission> => {
  const dose = checkDose(draft, limits.now);
  const schedule = reminds(draft, prefill) ? checkSchedule(draft, limits) : undefined;
  const { childId, presetId, saveAsPreset } = draft;
  return dose.errors || schedule?.errors
    ? { errors: { ...dose.errors, ...schedule?.errors } }
    : { value: { childId, presetId, saveAsPreset, entry: dose.value, schedule: schedule?.value } };
};

/** Where the amount came from, for as long as it is still the one that was filled in. */
export const amountOrigin = (
  draft: DoseFormDraft,
  { draft: initial, prefill }: DoseFormStart,
  child: Child,
): string | undefined => {
  if (!draft.amount || (['amount', 'unit', 'presetId'] as const).some(field => draft[field] !== initial[field])) {
    return undefined;
  }
  return prefill.lastDose
    ? `From ${child.name}'s last dose of ${prefill.lastDose.medicineName}`
    : prefill.preset && `From your ${prefill.preset.name} preset`;
};
