import { changeSettings } from '../../src/storage/settings';
import { daily, every, scenario } from '../../test/scenario';

const SIX_A_DAY = daily(['00:00', '04:00', '08:00', '12:00', '16:00', '20:00'], '2027-02-11');
const health = s => s.phone.services.alerts.health.get();
const asksToOpen = s =>
  s.alerts().flatMap((alert, index) => (alert.payload.body.includes('Open Nightjar') ? index : []));

test('an alert names the child, medicine, label, due time and last dose, and no note', async () => {
  const s = scenario();
  await s.remind({ ...daily(['08:00'], '2027-01-19'), label: 'with food' });
  expect(s.alerts()[0].payload.body).toBe('Due Tue 08:00. No dose logged yet.');
  await s.log('07:29', { note: 'private' });
  expect(s.alerts()[0]).toMatchObject({
    payload: { title: 'Mia: Ibuprofen (with food)', body: 'Due Tue 08:00. Last logged Tue 07:29.' },
    actions: ['log', 'snooze'],
  });
  expect(s.alerts()[7].payload.body).toBe('Due Tue 08:00. Last logged Tue 12 Jan 07:29.');
  await s.act(tx => changeSettings(tx, { clock24h: false }));
  expect(s.alerts()[0].payload.body).toBe('Due Tue 8:00 AM. Last logged Tue 7:29 AM.');
});

describe('the cap', () => {
  test('holds the soonest 60, refilled on each open, and only the last asks for the app to be opened', async () => {
    const s = scenario();
    await s.remind(SIX_A_DAY);
    expect([s.alerts().length, s.alerts()[59].fireAt, asksToOpen(s)]).toEqual([60, s.at('2027-01-22 04:00'), [59]]);
    await s.goTo('2027-01-15 06:00');
    await s.phone.restart();
    expect([s.alerts().length, s.alerts()[59].fireAt, asksToOpen(s)]).toEqual([60, s.at('2027-01-25 04:00'), [59]]);
    await s.goTo('2027-02-01 21:00');
    expect([s.alerts().length, asksToOpen(s)]).toEqual([60, []]);
  });

  test('counts a late alert, which is left alone, and a test alert', async () => {
    const s = scenario();
    await s.remind(SIX_A_DAY);
    s.phone.now = s.at('08:20');
    await s.phone.services.alerts.ringOnce({ payload: { title: 'Test', body: '' }, delay: 60_000 });
    expect([s.alerts().length, s.pending().slice(0, 3)]).toEqual([60, ['Tue 08:00', 'Tue 08:21', 'Tue 12:00']]);
  });
});

describe('the sync', () => {
  test('sets every alert again on open, when the phone has lost them but still lists them', async () => {
    const s = scenario();
    await s.remind(daily());
    s.phone.notifier.loseAlarms();
    await s.phone.services.resume();
    expect(s.alerts().filter(alert => !alert.lost)).toHaveLength(60);
  });

  test('after a write, sends only what changed and cancels nothing that it still wants', async () => {
    const s = scenario();
    await s.remind(daily(['20:00'], '2027-01-14'), 'Amoxicillin');
    const schedule = jest.spyOn(s.phone.notifier, 'schedule');
    const cancel = jest.spyOn(s.phone.notifier, 'cancel');
    await s.log('08:00', { schedule: every(6) });
    expect(schedule).toHaveBeenCalledTimes(1);
    await s.log('08:01', { medicineName: 'Amoxicillin' });
    expect(schedule).toHaveBeenCalledTimes(4);
    expect(cancel.mock.calls.flat(2)).toEqual([]);
  });

  test('a failed schedule keeps the save, is reported, and is retried', async () => {
    const s = scenario();
    s.phone.notifier.change({ failSchedules: true });
    await s.log('08:00', { schedule: every(6) });
    expect([s.doses().length, s.standings().length, s.pending(), health(s).failed]).toEqual([1, 1, [], true]);
    s.phone.notifier.change({ failSchedules: false });
    s.phone.services.tick();
    await new Promise(resolve => s.phone.services.alerts.health.subscribe(resolve));
    expect([s.pending(), health(s).failed]).toEqual([['Tue 14:00'], false]);
  });

  test('one failed alert does not stop the rest', async () => {
    const s = scenario();
    const { schedule: scheduleAlert } = s.phone.notifier;
    jest.spyOn(s.phone.notifier, 'schedule').mockImplementation((id, fireAt, ...rest) => {
      if (fireAt === s.at('14:00')) {
        throw new Error(`Injected failure for fireAt=${fireAt}`);
      }
      return scheduleAlert(id, fireAt, ...rest);
    });
    await s.log('08:00', { schedule: every(6, 3) });
    expect([s.pending(), health(s).failed]).toEqual([['Tue 20:00', 'Wed 02:00'], true]);
  });

  test('never runs twice at once, and ends on a write that landed in the middle', async () => {
    const s = scenario();
    const { schedule } = s.phone.notifier;
    let [active, most] = [0, 0];
    s.phone.notifier.schedule = async (...alert) => {
      most = Math.max(most, ++active);
      await new Promise(setImmediate);
      await schedule(...alert);
      active--;
    };
    const first = s.remind(daily(undefined, '2027-01-12'));
    await new Promise(setImmediate);
    await Promise.all([first, s.log('07:45'), s.phone.services.resume()]);
    expect([most, s.pending()]).toEqual([1, ['Tue 14:00', 'Tue 20:00']]);
  });
});

describe('"Alert again if nothing is logged"', () => {
  const repeating = async schedule => {
    const s = scenario();
    await s.act(tx => changeSettings(tx, { alertAgain: true }));
    await s.remind(schedule);
    return s;
  };

  test('repeats each time in the next 24 h, until the next is due', async () => {
    const s = await repeating(daily(['08:00', '08:15'], '2027-01-13'));
    expect(s.pending().join(' ')).toBe('Tue 08:00 Tue 08:10 Tue 08:15 Tue 08:25 Tue 08:35 Wed 08:00 Wed 08:15');
  });

  test.each([
    ['a dose', s => s.log('08:01'), []],
    ['Snooze', s => s.phone.notifier.press(s.delivered()[0], 'snooze'), ['Tue 08:16']],
  ])('repeats the overdue occurrence until %s', async (_, answer, left) => {
    const s = await repeating(daily(['08:00'], '2027-01-12'));
    await s.goTo('08:01');
    expect(s.pending()).toEqual(['Tue 08:10', 'Tue 08:20']);
    await answer(s);
    expect(s.pending()).toEqual(left);
  });

  test('stays within the cap', async () => {
    expect((await repeating(SIX_A_DAY)).alerts()).toHaveLength(60);
  });
});

test('a delivered alert is removed when a correction assigns its instant to another occurrence', async () => {
  const app = scenario();
  const { dose } = await app.log('10:00', { schedule: every(1, 3) });
  await app.goTo('11:05');
  await app.edit(dose.id, { givenAt: app.at('09:00') });
  expect(app.delivered()).toEqual([]);
  expect(app.overdue()).toEqual(['Tue 11:00']);
});
