import { childOverview } from '../../src/children/overview';
import { loggedInAnotherZone, medicineFacts } from '../../src/doses/facts';
import { prefillFor } from '../../src/doses/prefill';
import { completions, namesUsed, recentPeople } from '../../src/doses/suggestions';
import { dosesOf } from '../../src/storage/doses';
import { nameKey } from '../../src/utils/text';
import { createTimeText } from '../../src/utils/timeText';
import { daily, every, scenario } from '../../test/scenario';

const facts = (s, name) => s.read(records => medicineFacts(records, s.mia, nameKey(name)));
const timeText = (s, clock24h = true) => s.read(records => createTimeText(records, clock24h));

test.each([
  ['Ibuprofen ', 'ibuprofen'],
  ["Children's Tylenol", 'children’s  tylenol'],
  ['Ｄ３', 'd3'],
])('%j and %j are one medicine', async (first, second) => {
  const s = scenario();
  await s.log('08:00', { medicineName: first });
  await s.log('09:00', { medicineName: second });
  await s.log('09:30', { medicineName: `${second} forte` });
  expect(facts(s, first).dosesIn24h).toBe(2);
});

test('an earlier dose added later is not the last dose, and no reminder moves or asks', async () => {
  const s = scenario();
  await s.log('14:00', { schedule: every(6) });
  const added = await s.log('08:00');
  expect(facts(s, 'Ibuprofen').lastDose.givenAt).toBe(s.at('14:00'));
  expect(added.question()).toBeNull();
  expect(s.pending()).toEqual(['Tue 20:00']);
});

test('the last 24 h are real hours, inclusive, across a clock change', async () => {
  const s = scenario('2027-03-27 08:00');
  await s.log('2027-03-27 08:59');
  await s.log('2027-03-27 09:00');
  await s.goTo('2027-03-28 10:00');
  expect(facts(s, 'Ibuprofen').dosesIn24h).toBe(1);
});

test('elapsed time is rounded down', () => {
  const s = scenario();
  const ago = seconds => timeText(s).elapsed(s.phone.now - seconds * 1000);
  expect([-300, 59, 60, 3599, 3600, 12_059, 172_799, 259_199].map(ago)).toEqual([
    'just now',
    'just now',
    '1 min ago',
    '59 min ago',
    '1 h ago',
    '3 h 20 min ago',
    '47 h 59 min ago',
    '2 days ago',
  ]);
});

test('times are shown in either style, with as much of the date as is needed', () => {
  const s = scenario();
  const times = ['00:05', '2027-01-11 12:00', '2027-01-05 15:30', '2026-12-30 09:00'].map(s.at);
  expect(times.map(timeText(s).when)).toEqual(['00:05', 'Mon 12:00', 'Tue 5 Jan 15:30', 'Wed 30 Dec 2026 09:00']);
  expect(times.slice(0, 2).map(timeText(s, false).when)).toEqual(['12:05 AM', 'Mon 12:00 PM']);
});

test('the second 01:10 in Chicago stays 07:10 UTC when the note is edited', async () => {
  const s = scenario('2027-11-07 03:00', 'America/Chicago');
  const givenAt = Date.parse('2027-11-07T07:10Z');
  const { dose } = await s.log('2027-11-07 03:00', { givenAt });
  await s.edit(dose.id, { note: 'slept after' });
  expect(s.doses()).toMatchObject([{ givenAt, tzOffsetMin: -360, note: 'slept after' }]);
});

test('a London dose shows in New York time with the zone indicator, which editing its note keeps', async () => {
  const s = scenario('06:00', 'Europe/London');
  const { dose } = await s.log('09:00');
  await s.goTo('18:00');
  s.phone.zone = 'America/New_York';
  await s.edit(dose.id, { note: 'before the flight' });
  expect([timeText(s).clock(dose.givenAt), timeText(s).elapsed(dose.givenAt)]).toEqual(['04:00', '9 h ago']);
  expect(s.read(({ zone }) => loggedInAnotherZone(s.doses()[0], zone))).toBe(true);
});

test('daylight saving alone raises no zone indicator, even for a dose entered after the change', async () => {
  const s = scenario('2027-03-28 12:00');
  const { dose } = await s.log('2027-03-27 23:00');
  expect(s.read(({ zone }) => loggedInAnotherZone(dose, zone))).toBe(false);
});

test('Undo reverts the dose, its reminder, the replaced one, the preset and who gave it', async () => {
  const s = scenario();
  await s.remind(daily());
  await s.log('08:00', { schedule: every(6, 3), givenBy: 'Mum', saveAsPreset: true });
  const before = s.dump();
  const saved = await s.log('12:00', { amount: 7.5, schedule: every(4), givenBy: 'Dad', saveAsPreset: true });
  await saved.answer(true);
  await saved.answer(true);
  expect(s.dump().map(rows => rows.length)).toEqual([2, 2, 2, 3, 1, 1]);
  await saved.undo();
  expect(s.dump()).toEqual(before);
});

test('the overview has the last dose of each medicine in 48 h, or else the last dose', async () => {
  const s = scenario();
  await s.log('2027-01-09 08:00', { medicineName: 'Cetirizine' });
  await s.log('07:00', { amount: 4 });
  await s.log('08:00', { medicineName: 'Paracetamol' });
  await s.log('09:00');
  await s.log('10:00', { childId: s.leo, medicineName: 'Amoxicillin' });
  const shown = () => s.read(records => childOverview(records, s.mia)).lastDoses.map(dose => s.label(dose.givenAt));
  expect(shown()).toEqual(['Tue 09:00', 'Tue 08:00']);
  await s.goTo('2027-01-20 08:00');
  expect(shown()).toEqual(['Tue 09:00']);
});

test('paging neither repeats nor misses doses given at the same instant', async () => {
  const s = scenario();
  for (const amount of [1, 2, 3, 4, 5]) {
    await s.log('08:00', { amount });
  }
  const page = olderThan => s.read(records => dosesOf(records, s.mia, { olderThan, limit: 3 }));
  expect([...page(), ...page(page()[2])].map(dose => dose.amount)).toEqual([5, 4, 3, 2, 1]);
});

test('text that looks like SQL is stored as it is', async () => {
  const s = scenario();
  const text = "'); DROP TABLE doses; -- ? %_";
  await s.log('08:00', { medicineName: text, note: text });
  expect(facts(s, text).lastDose).toMatchObject({ medicineName: text, note: text });
});

test("suggestions are the family's own names, this child's first, and recent people", async () => {
  const s = scenario();
  await s.log('07:00', { medicineName: 'Paracetamol', givenBy: 'dad' });
  await s.log('08:00', { givenBy: 'Gran' });
  await s.log('09:00', { childId: s.leo, medicineName: 'Amoxicillin', givenBy: 'Dad' });
  const names = s.read(records => namesUsed(records, s.mia));
  expect(names).toEqual(['Ibuprofen', 'Paracetamol', 'Amoxicillin']);
  expect(completions(names, 'AMO')).toEqual(['Paracetamol', 'Amoxicillin']);
  expect(completions(names, 'ibuprofen')).toEqual([]);
  expect(s.read(recentPeople)).toEqual(['Dad', 'Gran']);
});

describe('filling the form in', () => {
  const prefill = (s, request) => s.read(records => prefillFor(records, { childId: s.mia, ...request }));

  test("never uses a sibling's amount", async () => {
    const s = scenario();
    const reminderId = await s.remind(daily());
    await s.log('07:00', { childId: s.leo, amount: 10 });
    expect(prefill(s, { reminderId })).toEqual({ medicineName: 'Ibuprofen' });
    await s.log('06:30', { amount: 2.5 });
    expect(prefill(s, { reminderId }).lastDose.amount).toBe(2.5);
  });

  test('repeats a one-off interval, but not the last alert of a counted series', async () => {
    const s = scenario();
    const once = await s.log('07:00', { medicineName: 'Paracetamol', schedule: every(4) });
    expect(prefill(s, { repeatDoseId: once.dose.id }).intervalMin).toBe(240);
    const first = await s.log('08:00', { schedule: every(6, 2) });
    expect(prefill(s, { repeatDoseId: first.dose.id }).intervalMin).toBeUndefined();
    const second = await s.log('14:10');
    await second.answer(true);
    expect(s.pending()).toEqual(['Tue 20:10']);
    expect(prefill(s, { repeatDoseId: second.dose.id }).intervalMin).toBeUndefined();
  });
});
