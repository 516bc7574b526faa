import { DAY, FUTURE_ALLOWANCE, LENGTHS } from '../constants/limits';
import type { DoseEntry, Measure, Moment, Unit } from '../types';
import { checkAll, checkOptionalText, checkRequiredText, type Checked, type Outcome } from '../utils/checks';
import { cleanText } from '../utils/text';
import { latestInstantAt, wallAt, wallMidnight } from '../utils/wallTime';
import { checkAmount } from './amount';
import { checkMeasure } from './units';

export interface QuantityDraft {
  amount: string;
  unit: Unit;
  unitCustom: string;
}

export interface DoseDraft extends QuantityDraft {
  medicineName: string;
  givenAt: number;
  givenBy: string;
  note: string;
}

export const quantityDraft = (amount?: number | null, measure?: Measure): QuantityDraft => ({
  amount: String(amount ?? ''),
  unit: measure?.unit ?? 'mL',
  unitCustom: measure?.unitCustom ?? '',
});

export const checkMedicineName = (typed: string): Checked<string> =>
  checkRequiredText(typed, LENGTHS.medicineName, 'Enter the medicine name');

export const checkDose = (draft: DoseDraft, now: number): Outcome<DoseEntry> => {
  const { value, errors } = checkAll({
    medicineName: checkMedicineName(draft.medicineName),
    amount: checkAmount(draft.amount),
    unitCustom: checkMeasure(draft.unit, draft.unitCustom),
    givenAt:
      draft.givenAt > now + FUTURE_ALLOWANCE ? { error: 'That time is in the future' } : { value: draft.givenAt },
    givenBy: checkOptionalText(draft.givenBy, LENGTHS.person),
    note: checkOptionalText(draft.note, LENGTHS.note, cleanText),
  });
  return errors ? { errors } : { value: { ...value, ...value.unitCustom } };
};

/** Picking 23:50 just after midnight leaves today's date. This is the time that was probably meant. */
export const sameTimeYesterday = (givenAt: number, { now, zone }: Moment): number | null => {
  const wall = wallAt(givenAt, zone);
  const laterToday = givenAt > now + FUTURE_ALLOWANCE && wallMidnight(wall) === wallMidnight(wallAt(now, zone));
  return laterToday ? latestInstantAt(wall - DAY, zone, now) : null;
};
