import { BLANK_SCHEDULE, checkSchedule } from '../../src/reminders/scheduleForm';

const limits = { now: Date.parse('2027-01-12T23:30Z'), zone: () => 60, shortestIntervalMin: 15 };
const check = (draft, more) => checkSchedule({ ...BLANK_SCHEDULE, ...draft }, { ...limits, ...more });
const fixed = { type: 'fixedTimes', times: ['08:00'] };

test.each([
  [{ minutes: '15' }, { intervalMin: 15, repeatCount: 1 }],
  [{ minutes: '90' }, { intervalMin: 90 }],
  [
    { hours: ' 48 ', repeatCount: '10' },
    { intervalMin: 2880, repeatCount: 10 },
  ],
  [
    { ...fixed, times: ['20:00', '', '08:00'] },
    { times: ['08:00', '20:00'], endDate: null },
  ],
  [{ ...fixed, endDate: '2027-01-13' }, { endDate: '2027-01-13' }],
  [{ ...fixed, endDate: '2027-02-12' }, { endDate: '2027-02-12' }],
])('%j is accepted', (draft, value) => expect(check(draft).value).toMatchObject(value));

test.each([
  [{}, 'intervalMin', 'from 15 min to 48 h'],
  [{ minutes: '14' }, 'intervalMin', 'from 15 min to 48 h'],
  [{ hours: '48', minutes: '1' }, 'intervalMin', 'from 15 min to 48 h'],
  [{ hours: '4.30' }, 'intervalMin', 'whole numbers'],
  [{ hours: '6', minutes: '-5' }, 'intervalMin', 'whole numbers'],
  [{ hours: '6', repeatCount: '0' }, 'repeatCount', 'from 1 to 10'],
  [{ hours: '6', repeatCount: '11' }, 'repeatCount', 'from 1 to 10'],
  [{ ...fixed, times: [''] }, 'times', 'from 1 to 6'],
  [{ ...fixed, times: [1, 2, 3, 4, 5, 6, 7].map(hour => `0${hour}:00`) }, 'times', 'from 1 to 6'],
  [{ ...fixed, times: ['08:00', '08:00'] }, 'times', 'twice'],
  [{ ...fixed, endDate: '2027-01-12' }, 'endDate', 'in the past'],
  [{ ...fixed, endDate: '2027-02-13' }, 'endDate', 'within 30 days'],
])('%j is refused at %s', (draft, field, cause) =>
  expect(check(draft).errors).toEqual({ [field]: expect.stringContaining(cause) }),
);

test('the shortest interval is the one handed in', () => {
  expect(check({ minutes: '1' }, { shortestIntervalMin: 1 }).value.intervalMin).toBe(1);
});

test('an end date that has passed may stay as it is', () => {
  expect(check({ ...fixed, endDate: '2027-01-01' }, { storedEndDate: '2027-01-01' }).errors).toBeUndefined();
});
