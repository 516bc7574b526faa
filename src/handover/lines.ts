import { HOUR, MINUTE } from '../constants/limits';
import { oneLine } from '../utils/text';

/** The time at the start of a line, as written. */
export interface WrittenTime {
  /** Sunday is 0. */
  weekday?: number;
  /** For "today" and "yesterday". */
  daysBack?: number;
  /** NaN if there is no such time of day. */
  sinceMidnight: number;
  /** Like "2:00", which people write for the afternoon too. */
  couldBeAfternoon: boolean;
  offset?: number;
}

/** What one line is, taken by itself. An impossible date is NaN. */
export type Line =
  | { kind: 'header'; title: string; asOf: number; offset: number }
  | { kind: 'child'; name: string }
  | { kind: 'date'; midnight: number }
  | { kind: 'note'; note: string }
  | { kind: 'dose'; time: WrittenTime; words: string }
  | { kind: 'reminders' | 'brokenHeader' | 'doseLike' | 'prose' };

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const WEEKDAY = `(${WEEKDAYS.join('|')})(?:day|s|sday|nesday|r|rs|rsday|urday)?\\.?,? `;
const DATE = `(?:${WEEKDAY})?(\\d{1,2}) (${MONTHS.join('|')})[a-z]{0,6}\\.?,? (\\d{4})`;
const CLOCK = '(\\d{1,2})(?:[:.h](\\d\\d)(?::\\d\\d)?)?(?!\\d)(?: ?([ap])\\.?m\\b\\.?)?';
const OFFSET = '(?:utc|gmt) ?([+−–-])(\\d\\d):(\\d\\d)';

const HEADER = new RegExp(`as of ${DATE},? ${CLOCK} \\(${OFFSET}\\)(?=(?:, part \\d+ of \\d+)?[.*"”]?$)`, 'i');
const DATE_LINE = new RegExp(`^${DATE}:?$`, 'i');
const DOSE_LINE = new RegExp(`^(?:${WEEKDAY}|(today|yesterday),? )?(?:at )?${CLOCK} ?(?:--|[‐-―−:,-])? ?(.*)$`, 'i');
const OFFSET_MARK = new RegExp(` ?\\[${OFFSET}\\]["”]?$`, 'i');
const DATE_LIKE = new RegExp(
  `^(?:${WEEKDAY})?(?:\\d{1,2}(?:st|nd|rd|th)? (?:${MONTHS.join('|')})|\\d{1,4}[/.-]\\d\\d?[/.-]\\d)`,
  'i',
);
const QUANTITY = /[\d¼-¾] ?(?:ml|mg|mcg|millil|millig|tab|drop|puff|sachet|tsp|teaspoon|spoon|capsule|iu\b)/i;
const TIME_THEN_DASH = /\d:\d\d(?: ?[ap]m)? [–—-] /i;

/** Quote marks and bullets, and the "[07:41] Dad:" that chat apps put before a copied message. */
const LEADING_MARKS = /^(?:[>»|│•*"“„'‘–— -]|\[[\d/.,: -]{4,24}(?:[ap]m)?[\d/., -]{0,12}\] [^:\d]{1,40}: )+/i;

/** Longer than any line of a summary's doses. No pattern that can backtrack sees a longer line. */
const LONGEST_DOSE_LINE = 400;

export const tidyLine = (raw: string): string => {
  const line = oneLine(raw);
  const marks = LEADING_MARKS.exec(line.slice(0, LONGEST_DOSE_LINE))?.[0] ?? '';
  const text = line.slice(marks.length);
  return /["“„'‘*]/.test(marks) ? text.replace(/["”“'’*]$/, '') : text;
};

const indexIn = (names: string[], name: string): number => names.indexOf(name.toLowerCase());

const readOffset = ([sign, hours, minutes]: string[]): number =>
  (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));

const readDate = ([weekday, day, month, year]: string[]): number => {
  const date = new Date(Date.UTC(Number(year), indexIn(MONTHS, month), Number(day)));
  const exists = date.getUTCDate() === Number(day) && date.getUTCFullYear() === Number(year);
  return exists && (!weekday || indexIn(WEEKDAYS, weekday) === date.getUTCDay()) ? date.getTime() : NaN;
};

const readClock = ([hours, minutes = '0', half]: string[]): number => {
  const hour = Number(hours);
  if (Number(minutes) > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) {
    return NaN;
  }
  return (half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour) * HOUR + Number(minutes) * MINUTE;
};

const readHeader = (text: string): Line | undefined => {
  const tail = text.slice(-LONGEST_DOSE_LINE);
  const match = HEADER.exec(tail);
  if (!match) {
    return undefined;
  }
  const offset = readOffset(match.slice(8));
  const asOf = readDate(match.slice(1)) + readClock(match.slice(5)) - offset * MINUTE;
  return { kind: 'header', title: tail.slice(0, match.index + match[0].length), asOf, offset };
};

const readDose = (text: string): Line | undefined => {
  const mark = OFFSET_MARK.exec(text);
  const [, weekday, day, hours, minutes, half, words] = DOSE_LINE.exec(text.slice(0, mark?.index)) ?? [];
  if (!minutes && !half) {
    return undefined;
  }
  const time = {
    weekday: weekday ? indexIn(WEEKDAYS, weekday) : undefined,
    daysBack: day ? indexIn(['today', 'yesterday'], day) : undefined,
    sinceMidnight: readClock([hours, minutes, half]),
    couldBeAfternoon: !half && /^[1-9]$/.test(hours),
    offset: mark ? readOffset(mark.slice(1)) : undefined,
  };
  return { kind: 'dose', time, words };
};

export const looksLikeDose = (text: string): boolean => QUANTITY.test(text) || TIME_THEN_DASH.test(text);

export const classifyLine = (text: string): Line => {
  const [label] = /^(?:note|child|overdue|next) ?: ?|^upcoming reminders/i.exec(text) ?? [];
  if (label) {
    const rest = text.slice(label.length);
    if (/^note/i.test(label)) {
      return { kind: 'note', note: rest };
    }
    if (/^child/i.test(label)) {
      return TIME_THEN_DASH.test(rest) ? { kind: 'doseLike' } : { kind: 'child', name: rest };
    }
    return { kind: 'reminders' };
  }
  const short = text.length <= LONGEST_DOSE_LINE;
  const line = readHeader(text) ?? (short && readDose(text));
  if (line) {
    return line;
  }
  const date = short && DATE_LINE.exec(text);
  if (date) {
    return { kind: 'date', midnight: readDate(date.slice(1)) };
  }
  if (looksLikeDose(text)) {
    return { kind: 'doseLike' };
  }
  if (/medicine log for /i.test(text) && /as of /i.test(text)) {
    return { kind: 'brokenHeader' };
  }
  return DATE_LIKE.test(text) ? { kind: 'date', midnight: NaN } : { kind: 'prose' };
};
