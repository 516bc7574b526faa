import { isUndecided } from '../../src/handover/review';
import { allChildren } from '../../src/storage/children';
import { daily, every, scenario } from '../../test/scenario';

const summary = (child, ...lines) =>
  [
    `Medicine log for ${child} – last 24 h, as of Tue 12 Jan 2027 15:00 (UTC+01:00)`,
    `Child: ${child}`,
    'Tue 12 Jan 2027',
    ...lines,
  ].join('\n');
const kinds = sections => sections.flatMap(section => section.doses.map(dose => dose.match.kind));

test('a dose is known to the minute, a likely double within 30 minutes, and otherwise new', async () => {
  const s = scenario('15:00');
  await s.log('08:00', { givenAt: s.at('08:00') + 41_000 });
  await s.log('12:00', { childId: s.leo });
  const lines = [
    '12:00 – Ibuprofen 5 mL',
    '08:31 – Ibuprofen 5 mL',
    '08:30 – Ibuprofen 5 mL',
    '08:00 – Calpol 5 mL',
    '08:00 – IBUPROFEN 5ml',
    '08:00 – Ibuprofen 5 mg',
  ];
  const review = s.review(summary('mia', ...lines.map(line => `Tue ${line}`)));
  expect(kinds(review)).toEqual(['new', 'new', 'double', 'new', 'known', 'double']);
  expect(review[0].doses.filter(isUndecided)).toHaveLength(2);
});

test.each([
  ['leave', 1],
  ['add', 2],
])('answering %s for a likely double leaves %d', async (verdict, count) => {
  const s = scenario('15:00');
  await s.log('08:00');
  const text = summary('Mia', 'Tue 08:10 – Ibuprofen 5 mL');
  await s.add(text, { [s.review(text)[0].doses[0].verdict.id]: verdict });
  expect(s.doses()).toHaveLength(count);
});

test('doubles inside the pasted text are caught too', () => {
  const s = scenario('15:00');
  const text = summary('Mia', 'Tue 08:20 – Ibuprofen 5 mL', 'Tue 08:00 – Ibuprofen 5 mL');
  expect(kinds(s.review(`${text}\n${text}`))).toEqual(['new', 'new', 'known', 'known']);
  expect(kinds(s.review(`Tue 07:55 - ibuprofen 5ml\n${text}`, { 'child ': s.mia }))).toEqual([
    'new',
    'double',
    'double',
  ]);
});

test('an unknown child is created with their note, or reassigned, and Undo takes it all back', async () => {
  const s = scenario('15:00');
  const before = s.dump();
  const text = summary('Ada', 'Tue 08:00 – Ibuprofen 5 mL').replace('Child: Ada', 'Child: Ada\n Note: no dairy');
  const added = await s.add(text);
  const ada = s.read(allChildren)[2];
  expect([ada.name, ada.notes, s.doses(ada.id).length]).toEqual(['Ada', 'no dairy', 1]);
  await added.undo();
  expect(s.dump()).toEqual(before);
  await s.add(text, { [s.review(text)[0].owner.id]: s.leo });
  expect([s.read(allChildren).length, s.doses(s.leo).length]).toEqual([2, 1]);
});

test('the parent must pick the child for a typed line, or for a name that two children have', async () => {
  const s = scenario('15:00');
  s.child('Mia');
  const text = `Tue 14:00 - calpol 5ml\nTue 14:00 - calpol 5ml\n${summary('Mia', 'Tue 08:00 – Ibuprofen 5 mL')}`;
  expect(s.review(text).map(section => section.owner.value)).toEqual(['', '']);
  const twins = { 'child ': s.mia };
  await s.add(text, { ...twins, [s.review(text, twins)[0].doses[1].owner.id]: s.leo });
  expect([s.doses().length, s.doses(s.leo).length]).toEqual([1, 1]);
});

test('a medicine the child has never had is pointed out, and once mapped is compared as that one', async () => {
  const s = scenario('15:00');
  await s.log('08:00');
  const text = summary('Mia', 'Tue 14:00 – Nurofen 5 mL', 'Tue 08:00 – Nurofen 5 mL');
  const [{ name, familiar, mapping }] = s.review(text)[0].unfamiliar;
  expect([name, familiar]).toEqual(['Nurofen', ['Ibuprofen']]);
  await s.add(text, { [mapping.id]: 'Ibuprofen' });
  expect(s.doses().map(dose => dose.medicineName)).toEqual(['Ibuprofen', 'Ibuprofen']);
});

test('added doses settle reminders and raise each question once', async () => {
  const s = scenario();
  await s.remind(daily(['08:00', '16:00']), 'Amoxicillin');
  await s.log('06:00', { schedule: every(4, 4) });
  await s.goTo('15:00');
  expect(s.overdue()).toHaveLength(2);
  const added = await s.add(
    summary('Mia', 'Tue 14:50 – Amoxicillin 4 mL', 'Tue 14:20 – Ibuprofen 5 mL', 'Tue 10:10 – Ibuprofen 5 mL'),
  );
  const asked = [];
  while (added.question()) {
    asked.push(added.question().kind);
    await added.answer(true);
  }
  expect([asked, s.overdue(), s.pending().slice(0, 3)]).toEqual([
    ['skip', 'replace'],
    [],
    ['Tue 18:20', 'Tue 22:20', 'Wed 08:00'],
  ]);
});
