import { DAY, FUTURE_ALLOWANCE, HOUR, MINUTE } from '../constants/limits';
import type { Moment } from '../types';
import type { Checked } from '../utils/checks';
import { latestInstantAt, wallAt, wallMidnight } from '../utils/wallTime';
import type { WrittenTime } from './lines';

/** What the lines above a dose line say about its date. */
export interface Surroundings {
  summary?: { asOf: number; offset: number };
  /** The header was there but unreadable, so the sender's zone is unknown. */
  zoneLost?: boolean;
  /** The last date line, as a wall time. */
  midnight?: number;
  /** The dose above, under the same date. A summary lists the newest first. */
  previousAt?: number;
  /** Someone's own words have come since the summary's last line. */
  interrupted?: boolean;
}

export interface Dating {
  at: number;
  /** The offset the line was written in, if the text says. */
  offset?: number;
  /** It has no date of its own, and was taken as the latest such time. */
  typed: boolean;
}

const weekdayOf = (wall: number): number => new Date(wall).getUTCDay();

const latestSuch = (time: WrittenTime, sinceMidnight: number, moment: Moment): number => {
  const { weekday, daysBack, offset } = time;
  const zone = offset === undefined ? moment.zone : () => offset;
  const limit = moment.now + FUTURE_ALLOWANCE;
  if (daysBack !== undefined) {
    return latestInstantAt(wallMidnight(wallAt(moment.now, zone)) - daysBack * DAY + sinceMidnight, zone, limit);
  }
  for (let midnight = wallMidnight(wallAt(limit, zone)); ; midnight -= DAY) {
    const at = latestInstantAt(midnight + sinceMidnight, zone, limit);
    if (at <= limit && (weekday === undefined || weekday === weekdayOf(midnight))) {
      return at;
    }
  }
};

const dateTyped = (time: WrittenTime, moment: Moment): Checked<Dating> => {
  const at = latestSuch(time, time.sinceMidnight, moment);
  const afternoon = time.couldBeAfternoon ? latestSuch(time, time.sinceMidnight + 12 * HOUR, moment) : at;
  return afternoon > at && afternoon <= moment.now + FUTURE_ALLOWANCE
    ? { error: 'That time could be before or after noon. Add am or pm' }
    : { value: { at, offset: time.offset, typed: true } };
};

const UNCLEAR_DAY = { error: "Can't tell which day this is. Put its date on the line above, as day, month and year" };

/** Works out when a dose line means. A line that someone added to a summary must never take on the date above it. */
export const dateLine = (time: WrittenTime, around: Surroundings, moment: Moment): Checked<Dating> => {
  const { summary, zoneLost, midnight, previousAt = Infinity, interrupted } = around;
  if (Number.isNaN(time.sinceMidnight)) {
    return { error: 'There is no such time of day' };
  }
  if (midnight === undefined || time.daysBack !== undefined) {
    return dateTyped(time, moment);
  }
  if (Number.isNaN(midnight)) {
    return { error: "Can't read the date above this line" };
  }
  if (zoneLost) {
    return { error: "The summary's first line is damaged, so its time zone is unknown" };
  }
  const asTyped = (): number => latestSuch(time, time.sinceMidnight, moment);
  const underItsDate = time.weekday === undefined ? !summary : time.weekday === weekdayOf(midnight);
  if (!underItsDate) {
    return interrupted || (summary && asTyped() >= summary.asOf) ? dateTyped(time, moment) : UNCLEAR_DAY;
  }
  const offset = time.offset ?? summary?.offset;
  const wall = midnight + time.sinceMidnight;
  const at =
    offset === undefined ? latestInstantAt(wall, moment.zone, moment.now + FUTURE_ALLOWANCE) : wall - offset * MINUTE;
  const added = time.couldBeAfternoon || (summary && (interrupted || at > previousAt));
  if (added && Math.abs(asTyped() - at) > DAY) {
    return UNCLEAR_DAY;
  }
  return added ? dateTyped(time, moment) : { value: { at, offset, typed: false } };
};
