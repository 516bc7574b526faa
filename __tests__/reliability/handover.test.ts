import fc from 'fast-check';
import { newDose } from '../../src/doses/actions';
import { checkDose } from '../../src/doses/doseForm';
import { UNITS } from '../../src/doses/units';
import { readSummary } from '../../src/handover/reader';
import { doseTable } from '../../src/storage/doses';
import { changeSettings } from '../../src/storage/settings';
import { oneLine } from '../../src/utils/text';
import { scenario } from '../../test/scenario';
import { SEED, sized } from '../../test/soak';

jest.setTimeout(sized(120_000, 3_600_000));

const ZONES = ['Europe/Berlin', 'America/Chicago', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
const MORNINGS_AFTER_A_CLOCK_CHANGE = [
  '2027-03-28T04:00Z',
  '2027-10-31T04:00Z',
  '2027-11-07T10:00Z',
  '2027-04-03T18:00Z',
];
const FRAGMENTS = [
  ...['Amoxicillin 250 mg/5 mL', 'Ибупрофен', '布洛芬', 'باراسيتامول', 'पैरासिटामोल', '💊', "Children's", 'IU', 'spoon'],
  ...[
    '5',
    '2,5',
    '500',
    'ml',
    'x',
    'pm',
    'by',
    'gave',
    ' ',
    ' ',
    ' ',
    '\n',
    '-',
    '–',
    '.',
    '>',
    '"',
    '”',
    '(',
    ')',
    '" 5 "',
  ],
  ...['(given by ', '[UTC+02:00]', 'Note: ', 'Child: ', 'Next: ', 'Tue 03:10 – ', 'Tue 12 Jan 2027', '__proto__'],
  ...['Medicine log for ', 'as of Tue 12 Jan 2027 07:40 (UTC+01:00)'],
];
const textOf = maxLength =>
  fc
    .array(
      fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...FRAGMENTS) }, fc.string({ unit: 'binary', maxLength: 4 })),
      { maxLength, size: 'max' },
    )
    .map(parts => parts.join(''));

const typedDose = fc.record({
  leos: fc.boolean(),
  secondsAgo: fc.oneof(fc.nat(6 * 3600), fc.nat(400 * 86_400)),
  medicineName: textOf(4),
  amount: fc.integer({ min: 1, max: 999_900 }).map(hundredths => String(hundredths / 100)),
  unit: fc.constantFrom(...UNITS, 'other', 'other'),
  unitCustom: textOf(3),
  givenBy: textOf(3),
  note: textOf(6),
});

const contents = s =>
  [s.mia, s.leo].flatMap((childId, child) =>
    s
      .doses(childId)
      .map(({ medicineName, amount, unit, unitCustom, givenAt, givenBy, note }) =>
        JSON.stringify([
          child,
          medicineName,
          amount,
          unit,
          unitCustom,
          Math.floor(givenAt / 60_000),
          givenBy,
          oneLine(note ?? ''),
        ]),
      ),
  );

test('export then import returns the same doses to the minute or flags the line, and a second import adds nothing', async () => {
  let [sent, flagged] = [0, 0];
  const zone = fc.constantFrom(...ZONES);
  const handover = fc.asyncProperty(
    fc.record({
      from: zone,
      to: zone,
      morning: fc.constantFrom(...MORNINGS_AFTER_A_CLOCK_CHANGE),
      clock24h: fc.boolean(),
    }),
    fc.array(typedDose, { maxLength: 20, size: 'max' }),
    async ({ from, to, morning, clock24h }, drafts) => {
      const now = Date.parse(morning);
      const [sender, receiver] = [from, to].map(name => scenario('06:00', name, { now }));
      await sender.act(tx => {
        changeSettings(tx, { clock24h });
        for (const draft of drafts) {
          const { value } = checkDose({ ...draft, givenAt: now - draft.secondsAgo * 1000 }, now);
          value && doseTable.insert(tx, newDose(tx, draft.leos ? sender.leo : sender.mia, value));
        }
      });
      const [text] = sender.summary({ childId: null, range: { from: Date.parse('2025-01-01') } });
      const { problems } = receiver.read(records => readSummary(text, records)).value;
      const allSeparate = () =>
        Object.fromEntries(receiver.review(text).flatMap(({ doses }) => doses.map(dose => [dose.verdict.id, 'add'])));
      await receiver.add(text, allSeparate());

      expect(contents(sender)).toEqual(expect.arrayContaining(contents(receiver)));
      expect(contents(receiver).length + problems.length).toBe(contents(sender).length);
      expect((await receiver.add(text, allSeparate())).count).toBe(0);
      sent += contents(sender).length;
      flagged += problems.length;
      [sender, receiver].forEach(s => s.phone.driver.close());
    },
  );
  await fc.assert(handover, { seed: SEED, numRuns: sized(200, 5000) });
  expect(flagged / sent).toBeLessThan(0.1);
});

test('the reader takes any text without throwing, and whatever it accepts is valid', () => {
  const s = scenario();
  const pasted = fc.oneof(
    textOf(200),
    fc.tuple(textOf(3), textOf(4), fc.constantFrom(30, 90, 9000)).map(([head, run, times]) => head + run.repeat(times)),
  );
  const fuzzing = fc.property(pasted, whole => {
    const text = whole.slice(0, 200_000);
    const invalid = s
      .review(text)
      .flatMap(section => section.doses)
      .filter(({ entry }) => !(entry.amount > 0 && entry.medicineName && entry.givenAt <= s.phone.now + 300_000));
    expect(invalid).toEqual([]);
  });
  fc.assert(fuzzing, { seed: SEED, numRuns: sized(500, 20_000) });
});
