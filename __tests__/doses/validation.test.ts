import { checkChild, leastUsedColor } from '../../src/children/childForm';
import { checkAmount } from '../../src/doses/amount';
import { checkDose, sameTimeYesterday } from '../../src/doses/doseForm';
import { doseText } from '../../src/doses/units';
import { checkPreset } from '../../src/presets/presetForm';
import { zoneNamed } from '../../test/testPhone';

const now = Date.parse('2027-01-13T00:10+01:00');
const moment = { now, zone: zoneNamed('Europe/Berlin') };
const draft = {
  medicineName: 'Ibuprofen',
  amount: '5',
  unit: 'mL',
  unitCustom: '',
  givenAt: now,
  givenBy: '',
  note: '',
};
const check = changes => checkDose({ ...draft, ...changes }, now);

describe('amounts', () => {
  test.each([
    ['.5', 0.5],
    [',5', 0.5],
    ['2,50', 2.5],
    [' 5.0 ', 5],
    ['5.', 5],
    ['0.01', 0.01],
    ['9999', 9999],
    ['٢٫٥', 2.5],
    ['२.५', 2.5],
    ['７．５', 7.5],
  ])('%j is %d', (typed, value) => expect(checkAmount(typed)).toEqual({ value }));

  test.each(['0', 'abc', '-1', '', '.', '0,00', 'Infinity'])('%j is not above 0', typed =>
    expect(checkAmount(typed)).toEqual({ error: 'Enter an amount above 0' }),
  );

  test.each([
    ['1,000', 'thousands mark'],
    ['1 000', 'thousands marks'],
    ['1.2.3', 'one decimal mark'],
    ['0.625', '2 decimal places'],
    ['1/2', 'fraction'],
    ['1½', 'fraction'],
    ['1e3', 'no letters'],
    ['0x10', 'no letters'],
    ['5ml', 'unit'],
    ['5²', 'only digits'],
    ['10000', 'up to 9999'],
    ['9999.01', 'up to 9999'],
  ])('%j is refused with its cause', (typed, cause) => expect(checkAmount(typed).error).toContain(cause));

  test('show a leading zero, and no trailing zero or thousands mark', () => {
    const shown = (amount, unit = 'mL') => doseText(check({ amount, unit }).value);
    expect([shown('.50'), shown('1000', 'mg'), shown('1', 'tablet'), shown('2', 'puff')]).toEqual([
      'Ibuprofen 0.5 mL',
      'Ibuprofen 1000 mg',
      'Ibuprofen 1 tablet',
      'Ibuprofen 2 puffs',
    ]);
  });
});

describe('the dose form', () => {
  test('reports every field at fault at once', () => {
    const { errors } = check({ medicineName: ' \u200b', amount: '', unit: 'other', note: 'n'.repeat(501) });
    expect(errors).toEqual({
      medicineName: 'Enter the medicine name',
      amount: 'Enter an amount above 0',
      unitCustom: 'Enter the unit',
      note: 'Use 500 characters or fewer (this has 501)',
    });
  });

  test('counts characters, not code units', () => {
    expect(check({ medicineName: '💊'.repeat(60) }).value.medicineName).toBe('💊'.repeat(60));
    expect(check({ medicineName: 'x'.repeat(61) }).errors.medicineName).toContain('60 characters');
  });

  test('cleans text and keeps the lines of a note', () => {
    expect(check({ medicineName: ' Vitamin\u00a0 D\0 ', note: 'one\ntwo ' }).value).toMatchObject({
      medicineName: 'Vitamin D',
      note: 'one\ntwo',
      givenBy: null,
    });
  });

  test('a custom unit that is a listed one becomes that one, and is dropped once another is picked', () => {
    expect(check({ unit: 'other', unitCustom: 'ML' }).value).toMatchObject({ unit: 'mL', unitCustom: null });
    expect(check({ unit: 'other', unitCustom: 'IU' }).value).toMatchObject({ unit: 'other', unitCustom: 'IU' });
    expect(check({ unit: 'mg', unitCustom: 'IU' }).value).toMatchObject({ unit: 'mg', unitCustom: null });
  });

  test('allows five minutes ahead and no more', () => {
    expect(check({ givenAt: now + 300_000 }).errors).toBeUndefined();
    expect(check({ givenAt: now + 300_001 }).errors.givenAt).toContain('future');
  });

  test('23:50 picked at Wed 00:10 is in the future, and offers Tue 23:50', () => {
    const picked = Date.parse('2027-01-13T23:50+01:00');
    expect(check({ givenAt: picked }).errors.givenAt).toContain('future');
    expect(sameTimeYesterday(picked, moment)).toBe(Date.parse('2027-01-12T23:50+01:00'));
    expect(sameTimeYesterday(Date.parse('2027-01-15T23:50+01:00'), moment)).toBeNull();
  });
});

test('a child needs a name, and cannot be born tomorrow', () => {
  const child = { name: '', birthDate: '2027-01-14', color: 'red', notes: '' };
  expect(checkChild(child, moment).errors).toEqual({
    name: 'Enter a name',
    birthDate: 'The birth date is in the future',
  });
  expect(checkChild({ ...child, name: 'Mia', birthDate: '2027-01-13' }, moment).errors).toBeUndefined();
});

test('eight children get eight colours', () => {
  const children = [];
  while (children.length < 8) {
    children.push({ color: leastUsedColor(children) });
  }
  expect(new Set(children.map(child => child.color)).size).toBe(8);
});

test("a preset's amount is optional but never 0", () => {
  const preset = { name: 'Saline', amount: ' ', unit: 'drop', unitCustom: '', labelNote: '' };
  expect(checkPreset(preset).value.defaultAmount).toBeNull();
  expect(checkPreset({ ...preset, amount: '0' }).errors).toEqual({ amount: 'Enter an amount above 0' });
});
