import { LENGTHS } from '../constants/limits';
import { checkAmount } from '../doses/amount';
import { checkMedicineName, type QuantityDraft } from '../doses/doseForm';
import { checkMeasure } from '../doses/units';
import type { Preset } from '../types';
import { checkAll, checkOptionalText, type Checked, type Outcome } from '../utils/checks';

export interface PresetDraft extends QuantityDraft {
  name: string;
  labelNote: string;
}

export type PresetDetails = Pick<Preset, 'name' | 'defaultAmount' | 'unit' | 'unitCustom' | 'labelNote'>;

const checkOptionalAmount = (typed: string): Checked<number | null> =>
  typed.trim() ? checkAmount(typed) : { value: null };

export const checkPreset = (draft: PresetDraft): Outcome<PresetDetails> => {
  const { value, errors } = checkAll({
    name: checkMedicineName(draft.name),
    amount: checkOptionalAmount(draft.amount),
    unitCustom: checkMeasure(draft.unit, draft.unitCustom),
    labelNote: checkOptionalText(draft.labelNote, LENGTHS.label),
  });
  return errors
    ? { errors }
    : { value: { name: value.name, defaultAmount: value.amount, labelNote: value.labelNote, ...value.unitCustom } };
};
