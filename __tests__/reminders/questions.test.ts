import { removeDose } from '../../src/doses/actions';
import { daily, every, scenario } from '../../test/scenario';

const times = (s, standing) => standing.upcoming.map(({ at }) => s.label(at));
const SERIES = ['Tue 14:00', 'Tue 20:00', 'Wed 02:00'];
const withSeries = async () => {
  const s = scenario();
  await s.log('08:00', { schedule: every(6, 3) });
  return s;
};
const replacedAtNoon = async () => {
  const s = await withSeries();
  const saved = await s.log('12:00');
  await saved.answer(true);
  return { ...s, saved };
};
const skipped1400 = async () => {
  const s = scenario();
  await s.remind(daily());
  const saved = await s.log('13:15');
  await saved.answer(true);
  return { ...s, saved };
};
const pendingFor = (s, name) =>
  s.alerts().flatMap(alert => (alert.payload.title.startsWith(name) ? s.label(alert.fireAt) : []));

describe('questions after a dose', () => {
  test('a dose at 07:29 asks to skip 08:00; if not skipped, it alerts and is Overdue', async () => {
    const s = scenario();
    await s.remind(daily());
    const saved = await s.log('07:29');
    expect(saved.question()).toMatchObject({ kind: 'skip', occurrence: { at: s.at('08:00') } });
    await saved.answer(false);
    await s.goTo('08:01');
    expect([saved.question(), s.delivered().length, s.overdue()]).toEqual([null, 1, ['Tue 08:00']]);
  });

  test('08:00 missed and given at 13:15 clears Overdue and asks to skip 14:00', async () => {
    const s = await skipped1400();
    expect([s.overdue(), s.pending()[0]]).toEqual([[], 'Tue 20:00']);
    await s.saved.undo();
    expect([s.overdue(), s.pending()[0]]).toEqual([['Tue 08:00'], 'Tue 14:00']);
  });

  test('a one-off due 02:00 asks Replace or Keep for a 01:00 dose entered at 02:30', async () => {
    const s = scenario('2027-01-11 20:00');
    await s.log('2027-01-11 20:00', { schedule: every(6) });
    await s.goTo('02:30');
    const saved = await s.log('01:00');
    expect(saved.question().kind).toBe('replace');
    await saved.answer(true);
    expect([s.overdue(), s.pending()]).toEqual([[], ['Tue 07:00']]);
  });

  test('Replace after a late dose gives the rest of the series, and the question shows both', async () => {
    const s = await withSeries();
    const saved = await s.log('15:30');
    const { standing, replacement } = saved.question();
    expect(times(s, standing)).toEqual(['Tue 20:00', 'Wed 02:00']);
    await saved.answer(true);
    expect([s.pending(), times(s, replacement)]).toEqual(Array(2).fill(['Tue 21:30', 'Wed 03:30']));
  });

  test('Replace after an early dose, then Undo', async () => {
    const s = await replacedAtNoon();
    expect(s.pending()).toEqual(['Tue 18:00', 'Wed 00:00']);
    await s.saved.undo();
    expect(s.pending()).toEqual(SERIES);
  });

  test('a dose does not stand for an occurrence that an earlier dose settled', async () => {
    const s = await withSeries();
    await (await s.log('14:00')).answer(false);
    await (await s.log('18:00')).answer(true);
    expect(s.pending()).toEqual(['Wed 00:00']);
  });

  test.each([
    ['Replace', true, ['Tue 16:00']],
    ['Keep', false, SERIES],
  ])("with the form's own reminder, %s leaves just one", async (_, agreed, expected) => {
    const s = await withSeries();
    const saved = await s.log('12:00', { schedule: every(4) });
    expect([s.doses().length, s.pending()]).toEqual([2, SERIES]);
    await saved.answer(agreed);
    expect([s.pending(), saved.question()]).toEqual([expected, null]);
  });
});

describe('corrections', () => {
  test("moving a dose to Leo brings Mia's old reminder back, and Leo has one", async () => {
    const s = await replacedAtNoon();
    const before = s.dump();
    const moved = await s.edit(s.saved.dose.id, { childId: s.leo });
    expect([pendingFor(s, 'Mia'), pendingFor(s, 'Leo')]).toEqual([SERIES, ['Tue 18:00', 'Wed 00:00']]);
    await moved.undo();
    expect(s.dump()).toEqual(before);
  });

  test('moving a dose out of the middle of a chain leaves each child one interval', async () => {
    const s = await replacedAtNoon();
    await (await s.log('13:00')).answer(true);
    await s.edit(s.saved.dose.id, { childId: s.leo });
    expect([pendingFor(s, 'Mia'), pendingFor(s, 'Leo')]).toEqual([['Tue 19:00'], ['Tue 18:00', 'Wed 00:00']]);
  });

  test("a moved dose asks about its new child's interval, and Keep leaves only that", async () => {
    const s = scenario();
    await s.log('08:00', { childId: s.leo, schedule: every(6) });
    const { dose } = await s.log('10:00', { schedule: every(6) });
    await (await s.edit(dose.id, { childId: s.leo })).answer(false);
    expect([pendingFor(s, 'Mia'), pendingFor(s, 'Leo')]).toEqual([[], ['Tue 14:00']]);
  });

  test("the anchor's time carries over", async () => {
    const s = scenario();
    const { dose } = await s.log('10:00', { schedule: every(6) });
    const edited = await s.edit(dose.id, { givenAt: s.at('09:00') });
    expect([s.pending(), edited.question()]).toEqual([['Tue 15:00'], null]);
    await s.edit(dose.id, { givenAt: s.at('03:00') });
    expect([s.pending(), s.overdue()]).toEqual([[], ['Tue 09:00']]);
  });

  test("the anchor's medicine carries over, and frees the reminder that it replaced", async () => {
    const s = await replacedAtNoon();
    await s.edit(s.saved.dose.id, { medicineName: 'Paracetamol' });
    expect(pendingFor(s, 'Mia: Ibuprofen')).toEqual(SERIES);
    expect(pendingFor(s, 'Mia: Paracetamol')).toEqual(['Tue 18:00', 'Wed 00:00']);
  });

  test('a skip lasts only while its dose is the one for that time', async () => {
    const s = await skipped1400();
    await s.edit(s.saved.dose.id, { givenAt: s.at('13:00') });
    expect(s.pending()[0]).toBe('Tue 20:00');
    await s.edit(s.saved.dose.id, { givenAt: s.at('08:15') });
    expect(s.pending()[0]).toBe('Tue 14:00');
  });

  test.each([
    ['moving', s => s.edit(s.saved.dose.id, { childId: s.leo })],
    ['deleting', s => s.act(tx => removeDose(tx, s.saved.dose.id, false))],
  ])('%s a dose reopens what it settled and skipped', async (_, correct) => {
    const s = await skipped1400();
    await correct(s);
    expect([s.overdue(), s.pending()[0]]).toEqual([['Tue 08:00'], 'Tue 14:00']);
  });

  test('deleting the dose that finished a reminder makes it Overdue again', async () => {
    const s = scenario();
    await s.log('08:00', { schedule: every(6) });
    const { dose } = await s.log('14:05');
    await s.act(tx => removeDose(tx, dose.id, false));
    expect(s.overdue()).toEqual(['Tue 14:00']);
  });

  test.each([
    ['keeps its times', false, ['Tue 18:00', 'Wed 00:00']],
    ['can go too, which restores what it replaced', true, SERIES],
  ])("a deleted dose's reminder %s", async (_, withReminder, expected) => {
    const s = await replacedAtNoon();
    const before = s.dump();
    const { undo } = await s.act(tx => removeDose(tx, s.saved.dose.id, withReminder));
    expect([s.pending(), s.standings()[0].reminder.anchorDoseId === null]).toEqual([expected, !withReminder]);
    await undo();
    expect(s.dump()).toEqual(before);
  });
});
