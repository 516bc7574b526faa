import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { DAY, FUTURE_ALLOWANCE } from '../constants/limits';
import type { Moment } from '../types';
import { counted } from './text';
import { parseClock, parseWall, wallAt, wallMidnight } from './wallTime';

const DATE = 'EEE d MMM yyyy';
const NEAR_DAYS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** date-fns formats in the engine's own zone, so it is given a noon, or a time on a fixed day: no zone skips those. */
const dateText = (wall: number, pattern: string): string => {
  const utc = new Date(wall);
  return format(new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), 12), pattern);
};

const clockText = (wall: number, clock24h: boolean): string => {
  const utc = new Date(wall);
  return format(new Date(2001, 0, 10, utc.getUTCHours(), utc.getUTCMinutes()), clock24h ? 'HH:mm' : 'h:mm a');
};

const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');

/** "3 h 20 min" */
export const durationText = (minutes: number): string =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');

/** "UTC+01:00" */
export const offsetText = (offset: number): string =>
  `UTC${offset < 0 ? '-' : '+'}${twoDigits(Math.abs(offset) / 60)}:${twoDigits(Math.abs(offset) % 60)}`;

export interface TimeText {
  /** "03:10" or "3:10 AM" */
  clock: (at: number) => string;
  /** "Tue 03:10" */
  weekdayClock: (at: number) => string;
  /** "Tue 12 Jan 03:10", with the year if it is not this one */
  dateClock: (at: number) => string;
  /** "Tue 12 Jan 2027" */
  date: (at: number) => string;
  /** "Today", "Yesterday" or "Sun 10 Jan" */
  day: (at: number) => string;
  /** The weekday and time, with the date if a reader at `readAt` could mistake the week. */
  seenFrom: (at: number, readAt: number) => string;
  /** The shortest form that cannot be mistaken now: just the time, for today. */
  when: (at: number) => string;
  /** "3 h 20 min ago" */
  elapsed: (at: number) => string;
  /** A stored `HH:mm`. */
  dailyTime: (time: string) => string;
  /** A stored `yyyy-MM-dd`. */
  calendarDate: (date: string) => string;
}

export const createTimeText = ({ now, zone }: Moment, clock24h: boolean): TimeText => {
  const text = (at: number, pattern: string): string => dateText(wallAt(at, zone), pattern);
  const daysBetween = (from: number, to: number): number =>
    (wallMidnight(wallAt(to, zone)) - wallMidnight(wallAt(from, zone))) / DAY;
  const yearOf = (at: number): number => new Date(wallAt(at, zone)).getUTCFullYear();
  const dayPattern = (at: number): string => (yearOf(at) === yearOf(now) ? 'EEE d MMM' : DATE);

  const time: TimeText = {
    clock: at => clockText(wallAt(at, zone), clock24h),
    weekdayClock: at => `${text(at, 'EEE')} ${time.clock(at)}`,
    dateClock: at => `${text(at, dayPattern(at))} ${time.clock(at)}`,
    date: at => text(at, DATE),
    day: at => NEAR_DAYS[daysBetween(now, at)] ?? text(at, dayPattern(at)),
    seenFrom: (at, readAt) => (Math.abs(daysBetween(readAt, at)) < 7 ? time.weekdayClock(at) : time.dateClock(at)),
    when: at => (daysBetween(now, at) === 0 ? time.clock(at) : time.seenFrom(at, now)),
    elapsed: at => {
      const minutes = differenceInMinutes(now, at);
      if (minutes < 1) {
        return at > now + FUTURE_ALLOWANCE ? `dated ${time.dateClock(at)}` : 'just now';
      }
      const days = Math.floor(minutes / (24 * 60));
      return `${days < 2 ? durationText(minutes) : counted(days, 'day')} ago`;
    },
    dailyTime: clock => clockText(parseClock(clock), clock24h),
    calendarDate: date => dateText(parseWall(date), DATE),
  };
  return time;
};
