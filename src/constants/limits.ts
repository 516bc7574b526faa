export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The longest text each field takes, in characters. */
export const LENGTHS = {
  childName: 40,
  medicineName: 60,
  customUnit: 30,
  person: 40,
  label: 80,
  note: 500,
} as const;

export const LARGEST_AMOUNT = 9999;
export const FUTURE_ALLOWANCE = 5 * MINUTE;
export const LONG_AGO = 30 * DAY;
export const STALE_FORM = 10 * MINUTE;

export const SHORTEST_INTERVAL_MIN = 15;
export const LONGEST_INTERVAL_MIN = 48 * 60;
export const MOST_REPEATS = 10;
export const MOST_DAILY_TIMES = 6;
export const FURTHEST_END_DAYS = 30;
export const SETTLE_WINDOW = 30 * MINUTE;
export const SNOOZE = 15 * MINUTE;
export const ALERT_AGAIN_AFTER = [10 * MINUTE, 20 * MINUTE];
/** iOS silently drops pending alerts past 64. */
export const MOST_PENDING_ALERTS = 60;

/** Android's share sheet fails on long text, sometimes silently. */
export const SUMMARY_PART_LENGTH = 50_000;
export const LONGEST_PASTE = 200_000;
export const LIKELY_DOUBLE_WINDOW = 30 * MINUTE;
export const RECENT = 48 * HOUR;
export const HISTORY_PAGE = 50;
