import { removeChild } from '../../src/children/actions';
import { removeDose } from '../../src/doses/actions';
import { cancelReminder, editReminder, skipOccurrence } from '../../src/reminders/actions';
import { basisOf } from '../../src/reminders/schedule';
import { daily, every, scenario } from '../../test/scenario';

const next = s => s.label(s.standings()[0].nextFireAt);
const states = s => s.phone.driver.execute('SELECT state FROM reminders').map(row => row.state);
const change = (s, schedule) => {
  const { reminder } = s.standings()[0];
  return s.act(tx => editReminder(tx, reminder.id, reminder, schedule));
};
const withDaily = async () => {
  const s = scenario();
  return { ...s, reminderId: await s.remind(daily()) };
};
const snoozedAt0805 = async () => {
  const s = await withDaily();
  await s.goTo('08:05');
  const [alert] = s.delivered();
  await s.phone.notifier.press(alert, 'snooze');
  return { ...s, alert };
};

describe('intervals', () => {
  test('a one-off is Overdue after a restart, until a matching dose makes it done', async () => {
    const s = scenario();
    await s.log('08:00', { schedule: every(6) });
    await s.goTo('14:10');
    await s.phone.restart();
    await s.log('14:10', { medicineName: 'Paracetamol' });
    await s.log('14:10', { childId: s.leo });
    expect([s.overdue(), s.delivered().length]).toEqual([['Tue 14:00'], 1]);
    const saved = await s.log('14:10', { medicineName: 'IBUPROFEN' });
    expect([s.standings(), s.delivered(), states(s), saved.question()]).toEqual([[], [], ['done'], null]);
  });

  test('15 min × 4 is not settled by its own dose, and a dose settles only the occurrence near it', async () => {
    const s = scenario();
    await s.log('08:00', { schedule: every(0.25, 4) });
    await s.goTo('08:20');
    expect(s.overdue()).toEqual(['Tue 08:15']);
    await s.log('08:15');
    expect([s.overdue(), s.pending()]).toEqual([[], ['Tue 08:30', 'Tue 08:45', 'Tue 09:00']]);
  });

  test('a series entered late is Overdue for its latest past time, and nothing fires at once', async () => {
    const s = scenario('20:00');
    await s.log('07:00', { schedule: every(4, 5) });
    await s.goTo('20:01');
    expect([s.overdue(), s.pending(), s.delivered()]).toEqual([['Tue 19:00'], ['Tue 23:00', 'Wed 03:00'], []]);
  });

  test('editing keeps the skip of an unchanged time, and counting from another dose drops it', async () => {
    const s = scenario();
    const earlier = await s.log('07:00');
    await s.log('08:00', { schedule: every(6, 2) });
    const [{ reminder, upcoming }] = s.standings();
    await s.act(tx => skipOccurrence(tx, reminder.id, upcoming[0].key));
    await change(s, every(3, 3));
    expect(s.pending()).toEqual(['Tue 11:00', 'Tue 17:00']);
    await s.act(tx => editReminder(tx, reminder.id, basisOf(earlier.dose), every(6)));
    expect(s.pending()).toEqual(['Tue 13:00']);
  });
});

describe('fixed times', () => {
  test('08:00 given, now 15:00: Overdue for 14:00, next 20:00', async () => {
    const s = await withDaily();
    await s.log('08:00');
    await s.goTo('15:00');
    expect([s.overdue(), next(s)]).toEqual([['Tue 14:00'], 'Tue 20:00']);
  });

  test('a dose at 07:30 silences 08:00', async () => {
    const s = await withDaily();
    const saved = await s.log('07:30');
    await s.goTo('08:01');
    expect([saved.question(), s.delivered(), s.overdue(), next(s)]).toEqual([null, [], [], 'Tue 14:00']);
  });

  test('08:00 saved at 09:00 is not Overdue, and a dose just after asks nothing', async () => {
    const s = scenario('09:00');
    await s.remind(daily(['08:00']));
    expect([s.overdue(), next(s)]).toEqual([[], 'Wed 08:00']);
    expect((await s.log('09:05')).question()).toBeNull();
  });

  test('changing the end date keeps Overdue, and a time added now has no past', async () => {
    const s = await withDaily();
    await s.goTo('08:10');
    await change(s, daily(['08:00', '08:05', '20:00'], '2027-01-13'));
    expect([s.overdue(), s.delivered().length]).toEqual([['Tue 08:00'], 1]);
    expect(s.pending()).toEqual(['Tue 20:00', 'Wed 08:00', 'Wed 08:05', 'Wed 20:00']);
  });

  test('four ignored days leave one Overdue, and one delivered alert', async () => {
    const s = await withDaily();
    await s.goTo('2027-01-16 09:00');
    expect([s.overdue(), s.delivered().map(alert => s.label(alert.fireAt))]).toEqual([['Sat 08:00'], ['Sat 08:00']]);
  });

  test('an ended reminder is done only once its last occurrence is settled', async () => {
    const s = scenario();
    const id = await s.remind(daily(['23:59'], '2027-01-13'));
    await s.goTo('2027-02-20 09:00');
    expect(s.overdue()).toEqual(['Wed 23:59']);
    const { undo } = await s.act(tx => skipOccurrence(tx, id, s.standings()[0].overdue.key));
    expect([states(s), s.doses()]).toEqual([['done'], []]);
    await undo();
    expect(s.overdue()).toEqual(['Wed 23:59']);
  });

  test('with no medicine, only a skip or a dose logged from the reminder settles it', async () => {
    const s = scenario();
    await s.remind({ ...daily(['08:00'], '2027-01-12'), label: 'Morning' }, null);
    await s.goTo('08:05');
    const other = await s.log('08:05');
    expect([s.overdue(), other.question().kind]).toEqual([['Tue 08:00'], 'skip']);
    const own = await s.log('08:06', { answers: s.delivered()[0].payload.data });
    expect([s.overdue(), own.question()]).toEqual([[], null]);
    await s.act(tx => removeDose(tx, own.dose.id, false));
    expect(s.overdue()).toEqual(['Tue 08:00']);
  });
});

describe('Snooze', () => {
  test('rings 15 min later, moves nothing else, and is not Overdue until then', async () => {
    const s = await snoozedAt0805();
    expect([s.pending().slice(0, 2), s.overdue()]).toEqual([['Tue 08:20', 'Tue 14:00'], []]);
    await s.goTo('08:19');
    await s.phone.notifier.press(s.alert, 'snooze');
    expect([s.pending()[0], s.overdue()]).toEqual(['Tue 08:20', []]);
    await s.goTo('08:20');
    expect(s.overdue()).toEqual(['Tue 08:00']);
    await s.phone.notifier.press(s.delivered()[0], 'snooze');
    expect(s.pending()[0]).toBe('Tue 08:35');
  });

  test('lapses when the next occurrence comes first', async () => {
    const s = scenario();
    await s.log('08:00', { schedule: every(0.25, 2) });
    await s.goTo('08:20');
    await s.phone.notifier.press(s.delivered()[0], 'snooze');
    expect([s.pending(), s.overdue(), next(s)]).toEqual([['Tue 08:30'], [], 'Tue 08:30']);
  });

  test('of two snoozed medicines, only the one not logged alerts', async () => {
    const s = scenario();
    await s.remind(daily(['08:00']));
    await s.remind(daily(['08:00']), 'Amoxicillin');
    await s.goTo('08:05');
    for (const alert of s.delivered()) {
      await s.phone.notifier.press(alert, 'snooze');
    }
    await s.log('08:10');
    await s.goTo('08:25');
    expect(s.delivered().map(alert => alert.payload.title)).toEqual(['Mia: Amoxicillin']);
  });

  test.each([
    ['the reminder', s => s.act(tx => cancelReminder(tx, s.reminderId))],
    ['the child', s => s.act(tx => removeChild(tx, s.mia))],
    ['all data', s => s.phone.services.store.erase()],
  ])("after deleting %s nothing fires, and the old alert's buttons revive nothing", async (_, remove) => {
    const s = await snoozedAt0805();
    await remove(s);
    const after = s.dump();
    await s.phone.notifier.press(s.alert, 'snooze');
    await s.phone.notifier.press(s.alert, 'log');
    await s.goTo('23:00');
    expect([s.pending(), s.delivered(), s.dump()]).toEqual([[], [], after]);
  });

  test('that cannot be saved says so with an alert, and stays Overdue', async () => {
    const s = await withDaily();
    await s.goTo('08:05');
    s.phone.failWrites = true;
    await s.phone.notifier.press(s.delivered()[0], 'snooze');
    await s.goTo('08:06');
    expect([s.delivered()[0].payload.title, s.overdue()]).toEqual(["Couldn't snooze", ['Tue 08:00']]);
  });
});
