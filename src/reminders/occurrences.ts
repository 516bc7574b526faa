import { addMinutes } from 'date-fns/addMinutes';
import { DAY, SETTLE_WINDOW } from '../constants/limits';
import type { FixedTiming, IntervalTiming, Moment, Zone, ZoneChange } from '../types';
import { uniqueBy } from '../utils/lists';
import { instantsAt, parseClock, parseWall, wallAt, wallDateText, wallMidnight } from '../utils/wallTime';
import { zoneFromTable } from './travel';

interface DueTime {
  /** Survives corrections and travel: minutes after the anchor, or the local date and time. */
  key: string;
  at: number;
}

export interface Occurrence extends DueTime {
  /** A dose given at or after this settles it. */
  settledFrom: number;
  /** When the following occurrence takes over from it. */
  lapsesAt: number;
}

/** Far enough back to hold the latest past occurrence and the one before it, across the date line too. */
const LOOK_BACK = 4 * DAY;

const withNeighbours = (times: DueTime[], anchorAt: number): Occurrence[] =>
  times.map(({ key, at }, index) => ({
    key,
    at,
    settledFrom: at - Math.min(SETTLE_WINDOW, (at - (times[index - 1]?.at ?? anchorAt)) / 2),
    lapsesAt: times[index + 1]?.at ?? Infinity,
  }));

export const intervalOccurrences = ({ startAt, intervalMin, repeatCount }: IntervalTiming): Occurrence[] =>
  withNeighbours(
    Array.from({ length: repeatCount }, (_, index) => {
      const minutes = (index + 1) * intervalMin;
      return { key: String(minutes), at: addMinutes(startAt, minutes).getTime() };
    }),
    startAt,
  );

/** A clock time stays in a zone that the phone has left if it came due there before the app saw the change. */
const instantOf = (wall: number, startAt: number, zone: Zone, zoneChanges: ZoneChange[]): number => {
  for (const { seenAt, before } of zoneChanges) {
    if (seenAt > startAt && wall < seenAt + DAY) {
      const [at] = instantsAt(wall, zoneFromTable(before));
      if (at <= seenAt) {
        return at;
      }
    }
  }
  return instantsAt(wall, zone)[0];
};

interface ClockTime extends DueTime {
  occurs: boolean;
}

const endWall = ({ endDate }: FixedTiming): number => (endDate ? parseWall(endDate) : Infinity);

/** Each of the reminder's clock times on the local dates of the two wall times and between them, in order. */
const clockTimes = (
  timing: FixedTiming,
  [fromWall, toWall]: [number, number],
  zone: Zone,
  zoneChanges: ZoneChange[],
): ClockTime[] => {
  const end = endWall(timing);
  const times = timing.times.map(daily => ({ ...daily, sinceMidnight: parseClock(daily.time) }));
  const found: ClockTime[] = [];
  for (let midnight = wallMidnight(fromWall); midnight <= toWall; midnight += DAY) {
    const date = wallDateText(midnight);
    for (const { time, startAt, sinceMidnight } of times) {
      const at = instantOf(midnight + sinceMidnight, startAt, zone, zoneChanges);
      found.push({ key: `${date}T${time}`, at, occurs: at > startAt && midnight <= end });
    }
  }
  return found.sort((a, b) => a.at - b.at || (a.key < b.key ? -1 : 1));
};

/** The wall time before which no occurrence of this reminder matters any more. */
export const earliestWall = (timing: FixedTiming, { now, zone }: Moment): number =>
  Math.min(wallAt(now, zone), endWall(timing)) - LOOK_BACK;

/** The last few days' occurrences, and at least `count` after `beyond` unless the reminder ends first. */
export const fixedOccurrences = (
  timing: FixedTiming,
  moment: Moment,
  zoneChanges: ZoneChange[],
  { beyond, count }: { beyond: number; count: number },
): Occurrence[] => {
  const horizon = Math.max(beyond, ...timing.times.map(daily => daily.startAt));
  const toWall = wallAt(horizon, moment.zone) + (Math.ceil(count / timing.times.length) + 2) * DAY;
  const span: [number, number] = [earliestWall(timing, moment), Math.min(toWall, endWall(timing))];
  const occurring = clockTimes(timing, span, moment.zone, zoneChanges).filter(time => time.occurs);
  // A time that daylight saving moves onto another rings once.
  return withNeighbours(
    uniqueBy(occurring, time => time.at),
    -Infinity,
  );
};

/** The key of the clock time nearest to an instant, whether or not it is an occurrence. A tie goes to the later. */
export const nearestClockTime = (timing: FixedTiming, at: number, zone: Zone, zoneChanges: ZoneChange[]): string => {
  const wall = wallAt(at, zone);
  return uniqueBy(clockTimes(timing, [wall - 2 * DAY, wall + 2 * DAY], zone, zoneChanges), time => time.at).reduce(
    (nearest, time) => (Math.abs(time.at - at) <= Math.abs(nearest.at - at) ? time : nearest),
  ).key;
};
