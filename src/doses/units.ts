import { LENGTHS } from '../constants/limits';
import type { Measure, Unit } from '../types';
import { checkRequiredText, type Checked } from '../utils/checks';
import { nameKey } from '../utils/text';

export const UNITS: Unit[] = ['mL', 'mg', 'tablet', 'drop', 'puff', 'sachet', 'other'];

/** Other spellings of the same unit. No unit is ever converted into another. */
const SPELLINGS: [Unit, RegExp][] = [
  ['mL', /^(ml|millilit(re|er))s?$/],
  ['mg', /^(mg|milligram(me)?)s?$/],
  ['tablet', /^tab(let)?s?$/],
  ['drop', /^drops?$/],
  ['puff', /^puffs?$/],
  ['sachet', /^sachets?$/],
];

export const listedUnit = (text: string): Unit | undefined => {
  const key = nameKey(text);
  return SPELLINGS.find(([, pattern]) => pattern.test(key))?.[0];
};

export const checkMeasure = (unit: Unit, typedUnit: string): Checked<Measure> => {
  const known = unit === 'other' ? listedUnit(typedUnit) : unit;
  if (known) {
    return { value: { unit: known, unitCustom: null } };
  }
  const { value, error } = checkRequiredText(typedUnit, LENGTHS.customUnit, 'Enter the unit');
  return error === undefined ? { value: { unit: 'other', unitCustom: value } } : { error };
};

export const unitText = ({ unit, unitCustom }: Measure, amount = 1): string =>
  unitCustom ?? (unit === 'mL' || unit === 'mg' || amount <= 1 ? unit : `${unit}s`);

/** "2.5 mL", "2 tablets" */
export const quantityText = (amount: number, measure: Measure): string => `${amount} ${unitText(measure, amount)}`;

/** "Ibuprofen 2.5 mL" */
export const doseText = (dose: Measure & { medicineName: string; amount: number }): string =>
  `${dose.medicineName} ${quantityText(dose.amount, dose)}`;
