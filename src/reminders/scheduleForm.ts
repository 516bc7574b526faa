import {
  DAY,
  FURTHEST_END_DAYS,
  LENGTHS,
  LONGEST_INTERVAL_MIN,
  MOST_DAILY_TIMES,
  MOST_REPEATS,
} from '../constants/limits';
import type { Moment, Reminder } from '../types';
import { checkAll, checkOptionalText, type Checked, type Outcome } from '../utils/checks';
import { oneLine, plainDigits } from '../utils/text';
import { durationText } from '../utils/timeText';
import { wallAt, wallDateText } from '../utils/wallTime';
import type { Schedule } from './schedule';

export interface ScheduleDraft {
  type: Reminder['type'];
  hours: string;
  minutes: string;
  repeatCount: string;
  /** A row whose time has not been picked is empty. */
  times: string[];
  endDate: string;
  label: string;
}

export interface ScheduleLimits extends Moment {
  shortestIntervalMin: number;
  /** The end date being edited, which may stay as it is even once it has passed. */
  storedEndDate?: string;
}

export const BLANK_SCHEDULE: ScheduleDraft = {
  type: 'afterInterval',
  hours: '',
  minutes: '',
  repeatCount: '',
  times: [''],
  endDate: '',
  label: '',
};

export const intervalDraft = (intervalMin: number): ScheduleDraft => ({
  ...BLANK_SCHEDULE,
  hours: String(Math.floor(intervalMin / 60) || ''),
  minutes: String(intervalMin % 60 || ''),
});

export const scheduleDraft = (reminder: Reminder): ScheduleDraft => ({
  ...(reminder.type === 'afterInterval'
    ? { ...intervalDraft(reminder.intervalMin), repeatCount: String(reminder.repeatCount) }
    : { ...BLANK_SCHEDULE, times: reminder.times.map(daily => daily.time), endDate: reminder.endDate ?? '' }),
  type: reminder.type,
  label: reminder.label ?? '',
});

/** NaN for anything but a whole number. */
const wholeNumber = (typed: string, whenBlank: number): number => {
  const text = plainDigits(oneLine(typed));
  if (text === '') {
    return whenBlank;
  }
  return /^\d+$/.test(text) ? Number(text) : NaN;
};

const checkInterval = ({ hours, minutes }: ScheduleDraft, shortest: number): Checked<number> => {
  const value = wholeNumber(hours, 0) * 60 + wholeNumber(minutes, 0);
  if (Number.isNaN(value)) {
    return { error: 'Use whole numbers for hours and minutes' };
  }
  return value < shortest || value > LONGEST_INTERVAL_MIN
    ? { error: `Enter an interval from ${durationText(shortest)} to ${durationText(LONGEST_INTERVAL_MIN)}` }
    : { value };
};

const checkRepeatCount = (typed: string): Checked<number> => {
  const value = wholeNumber(typed, 1);
  return value >= 1 && value <= MOST_REPEATS ? { value } : { error: `Enter a whole number from 1 to ${MOST_REPEATS}` };
};

const checkTimes = (rows: string[]): Checked<string[]> => {
  const value = rows.filter(Boolean).sort();
  if (value.length === 0 || value.length > MOST_DAILY_TIMES) {
    return { error: `Choose from 1 to ${MOST_DAILY_TIMES} times` };
  }
  return new Set(value).size < value.length ? { error: 'The same time is listed twice' } : { value };
};

const checkEndDate = (date: string, { now, zone, storedEndDate }: ScheduleLimits): Checked<string | null> => {
  const today = wallAt(now, zone);
  if (!date || date === storedEndDate) {
    return { value: date || null };
  }
  if (date < wallDateText(today)) {
    return { error: 'The end date is in the past' };
  }
  return date > wallDateText(today + FURTHEST_END_DAYS * DAY)
    ? { error: `Choose an end date within ${FURTHEST_END_DAYS} days, or none` }
    : { value: date };
};

export const checkSchedule = (draft: ScheduleDraft, limits: ScheduleLimits): Outcome<Schedule> => {
  const label = checkOptionalText(draft.label, LENGTHS.label);
  return draft.type === 'afterInterval'
    ? checkAll<Extract<Schedule, { type: 'afterInterval' }>>({
        type: { value: draft.type },
        intervalMin: checkInterval(draft, limits.shortestIntervalMin),
        repeatCount: checkRepeatCount(draft.repeatCount),
        label,
      })
    : checkAll<Extract<Schedule, { type: 'fixedTimes' }>>({
        type: { value: draft.type },
        times: checkTimes(draft.times),
        endDate: checkEndDate(draft.endDate, limits),
        label,
      });
};
