import { daily, every, scenario } from '../../test/scenario';

const pendingUtc = s => s.alerts().map(alert => new Date(alert.fireAt).toISOString().slice(5, 16));
const travel = async (s, zone, time) => {
  s.phone.zone = zone;
  s.phone.now = s.at(time);
  await s.phone.services.resume();
};

describe('daylight saving in Berlin', () => {
  test('a skipped 02:30 moves on by the gap, and 08:00 stays 08:00', async () => {
    const s = scenario('2027-03-27 22:00');
    await s.remind(daily(['02:30', '08:00'], '2027-03-28'));
    expect(pendingUtc(s)).toEqual(['03-28T01:30', '03-28T06:00']);
  });

  test('a time moved onto another rings once', async () => {
    const s = scenario('2027-03-27 22:00');
    await s.remind(daily(['02:30', '03:30'], '2027-03-28'));
    expect(pendingUtc(s)).toEqual(['03-28T01:30']);
  });

  test('a repeated 02:30 rings once, the first time', async () => {
    const s = scenario('2027-10-30 22:00');
    await s.remind(daily(['02:30'], '2027-10-31'));
    expect(pendingUtc(s)).toEqual(['10-31T00:30']);
  });

  test('an interval is elapsed time', async () => {
    const s = scenario('2027-03-27 23:00');
    await s.log('2027-03-27 23:00', { schedule: every(6) });
    expect(s.pending()).toEqual(['Sun 06:00']);
  });
});

describe('travel', () => {
  test('London to New York: the fixed time follows, and the interval keeps its instant', async () => {
    const s = scenario('09:00', 'Europe/London');
    await s.remind(daily(['21:00'], '2027-01-12'), 'Amoxicillin');
    await s.log('09:00', { schedule: every(10) });
    await travel(s, 'America/New_York', '13:00');
    expect([s.pending(), pendingUtc(s)[0]]).toEqual([['Tue 14:00', 'Tue 21:00'], '01-12T19:00']);
  });

  test('08:00 given in Berlin is not due again in London, nor after flying on to New York', async () => {
    const s = scenario();
    await s.remind(daily(['08:00']));
    await s.log('08:00');
    await travel(s, 'Europe/London', '12:00');
    expect([s.overdue(), pendingUtc(s)[0]]).toEqual([[], '01-13T08:00']);
    await travel(s, 'America/New_York', '15:00');
    await s.phone.restart();
    expect([s.overdue(), s.pending()[0]]).toEqual([[], 'Wed 08:00']);
  });

  test('the same holds when the change of zone cannot be saved', async () => {
    const s = scenario();
    await s.remind(daily(['08:00']));
    await s.log('08:00');
    s.phone.failWrites = true;
    await travel(s, 'Europe/London', '07:30');
    expect([s.overdue(), s.pending()[0]]).toEqual([[], 'Wed 08:00']);
  });

  test('a time that flying east jumped over is Overdue, not lost', async () => {
    const s = scenario('09:00', 'America/New_York');
    await s.remind(daily(['21:00']));
    await travel(s, 'Europe/London', '22:00');
    expect(s.overdue()).toEqual(['Tue 21:00']);
  });

  test('a reminder made after arriving knows nothing of the old zone', async () => {
    const s = scenario();
    await s.synced();
    await travel(s, 'America/New_York', '06:00');
    await s.remind(daily(['08:00']));
    expect(s.pending()[0]).toBe('Tue 08:00');
  });
});

test('a reminder saved after its only clock time is scheduled when a zone change moves that time into the future', async () => {
  const app = scenario('09:00', 'Europe/Berlin');
  await app.remind(daily(['08:00'], '2027-01-12'));
  await travel(app, 'America/New_York', '03:00');
  await app.synced();
  expect(app.pending()).toEqual(['Tue 08:00']);
});

test('an overdue occurrence keeps its instant through 12 zone changes', async () => {
  const app = scenario('06:00', 'Europe/Berlin');
  await app.remind(daily(['08:00'], '2027-01-12'));
  const expectedDueAt = app.at('08:00');
  for (let day = 13; day < 19; day++) {
    await travel(app, 'Europe/London', `2027-01-${day} 06:00`);
    await travel(app, 'America/New_York', `2027-01-${day} 12:00`);
  }
  expect(app.standings()[0].overdue.at).toBe(expectedDueAt);
});
