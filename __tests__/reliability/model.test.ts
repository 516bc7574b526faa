import fc from 'fast-check';
import { scenario } from '../../test/scenario';
import { SEED, sized } from '../../test/soak';
import { Reference } from './reference';
import { EVENTS, STEPS, ZONES } from './steps';

const STEPS_PER_RUN = 100;
/** Shrinking a long run can take an hour. At this timeout, fast-check reports the smallest failure so far. */
const SHRINK_TIMEOUT_MS = 240_000;
const DAYS_BEFORE_CLOCK_CHANGES = ['2027-03-12T06:00Z', '2027-03-26T18:00Z', '2027-10-29T06:00Z', '2027-11-05T18:00Z'];

const anyStep = fc.oneof(
  { weight: 3, arbitrary: fc.record({ name: fc.constant('undo') }) },
  ...Object.entries({ ...STEPS, ...EVENTS }).map(([name, [weight, input]]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), input: fc.record(input) }),
  })),
);
const anyRun = fc.array(
  fc.tuple(
    anyStep,
    fc.nat(11).map(roll => roll === 11),
  ),
  { maxLength: 2 * STEPS_PER_RUN, size: 'max' },
);

const runStep = async (world, { name, input }, failWrites) => {
  const { s, ref, count } = world;
  const logSnapshot = structuredClone(ref.log);
  s.phone.failWrites = failWrites && !EVENTS[name];
  try {
    if (name === 'undo') {
      await world.undo?.();
      world.undo = undefined;
    } else {
      const [, , applyStep] = STEPS[name] ?? EVENTS[name];
      const undoInApp = await applyStep(world, input);
      const undoInAppAndReference = async () => {
        await undoInApp();
        ref.log = logSnapshot;
        count('undone');
      };
      world.undo = undoInApp ? undoInAppAndReference : undefined;
    }
  } catch (error) {
    if (!(failWrites && error.message === 'disk I/O error')) {
      throw error;
    }
    count('failed write');
  }
  s.phone.failWrites = false;
  await s.synced();
};

const compare = ({ s, ref, count }) => {
  for (const child of [s.mia, s.leo]) {
    const own = rows => rows.filter(row => row.child === child);
    expect(
      s
        .doses(child)
        .map(dose => `${dose.id} ${dose.medicineKey} ${dose.givenAt}`)
        .sort(),
    ).toEqual(
      own(ref.log.doses)
        .map(dose => `${dose.id} ${dose.medicine} ${dose.at}`)
        .sort(),
    );
    expect(
      s
        .standings(child)
        .map(({ reminder, overdue }) => `${reminder.id} ${overdue?.at}`)
        .sort(),
    ).toEqual(
      own(ref.unfinished())
        .map(reminder => `${reminder.id} ${ref.overdue(reminder)?.at}`)
        .sort(),
    );
  }
  if (s.phone.services.alerts.health.get().failed) {
    expect(s.phone.notifier.state.get().failSchedules).toBe(true);
    return count('failed sync');
  }

  const pending = s.alerts().filter(alert => alert.fireAt > ref.now && alert.actions.length > 0);
  const expected = ref.alerts();
  // One place may be held for the notice of a Snooze that failed.
  const full = s.alerts().length >= 59;
  expect(pending.map(alert => alert.fireAt)).toEqual(
    expected.slice(0, full ? pending.length : 60).map(alert => alert.at),
  );
  const known = new Set(
    expected.map(
      ({ at, reminder }) =>
        `${at} ${reminder.id} ${reminder.child === s.mia ? 'mia' : 'leo'}: ${reminder.medicine ?? 'reminder'}`,
    ),
  );
  const wrong = ({ fireAt, payload, lost }) =>
    lost || !known.has(`${fireAt} ${payload.data.reminderId} ${payload.title.toLowerCase()}`);
  expect(pending.filter(wrong)).toEqual([]);
  return full && count('at the cap');
};

test(
  'the app agrees with the reference after every step',
  async () => {
    const seen = { steps: 0 };
    const count = what => (seen[what] = (seen[what] ?? 0) + 1);
    const agreement = fc.asyncProperty(
      fc.constantFrom(...DAYS_BEFORE_CLOCK_CHANGES),
      fc.constantFrom(...ZONES),
      anyRun,
      async (start, zone, run) => {
        const now = Date.parse(start);
        const world = { s: scenario('06:00', zone, { now }), ref: new Reference(now, zone), count };
        let mostPending = 0;
        world.s.phone.notifier.state.subscribe(() => (mostPending = Math.max(mostPending, world.s.alerts().length)));
        await world.s.synced();
        for (const [step, failWrites] of run) {
          await runStep(world, step, failWrites);
          compare(world);
          expect(mostPending).toBeLessThanOrEqual(60);
          count('steps');
        }
        world.s.phone.driver.close();
      },
    );
    for (let seed = SEED; seen.steps < sized(3000, 100_000); seed++) {
      await fc.assert(agreement, { seed, numRuns: 10, unbiased: true, interruptAfterTimeLimit: SHRINK_TIMEOUT_MS });
    }
    expect(Object.keys(seen).sort()).toEqual([
      'at the cap',
      'failed sync',
      'failed write',
      'replace question',
      'skip question',
      'snoozed',
      'steps',
      'undone',
    ]);
  },
  sized(600_000, 7_200_000),
);
