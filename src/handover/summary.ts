import { DAY, MOST_DAILY_TIMES, SUMMARY_PART_LENGTH } from '../constants/limits';
import { RANGES } from '../constants/ranges';
import { openStandings } from '../reminders/lookup';
import type { Standing } from '../reminders/standing';
import { lastLoggedText, reminderTitle } from '../reminders/wording';
import { allChildren } from '../storage/children';
import { dosesOf } from '../storage/doses';
import { readSettings } from '../storage/settings';
import type { Records } from '../storage/store';
import type { Child, HistoryRange } from '../types';
import { createTally } from '../utils/lists';
import { listed, nameKey, oneLine } from '../utils/text';
import { createTimeText, offsetText } from '../utils/timeText';
import { writeDoseWords } from './doseWords';

const DISCLAIMER_LINE = "Record-keeping only. Follow the medicine label and your doctor's instructions.";
const REMINDERS_HEADING = "\nUpcoming reminders (they alert only the sender's phone)";

export interface SummaryOptions {
  /** Null for all children. */
  childId: string | null;
  /** A custom range with no end runs up to now. */
  range: Exclude<HistoryRange, 'all'> | { from: number; to?: number };
  withReminders: boolean;
  withNotes: boolean;
}

/** Text that stays together, under the headings that a new part must repeat. */
interface Passage {
  headings: string[];
  text?: string;
}

const noteLine = (note: string): string => `  Note: ${oneLine(note)}`;

const reminderLines = (standings: Standing[], now: number, stamp: (at: number) => string): string[] => {
  const overdue = standings.flatMap(standing =>
    standing.overdue
      ? `Overdue: ${reminderTitle(standing.reminder)}, due ${stamp(standing.overdue.at)}, ${lastLoggedText(standing, stamp)}`
      : [],
  );
  const next = standings.flatMap(({ reminder, current, snoozedUntil, upcoming }) => {
    const title = reminderTitle(reminder);
    const times = upcoming.map(({ at }) => ({ at, text: `Next: ${title}, ${stamp(at)}` }));
    if (current && snoozedUntil) {
      times.unshift({
        at: snoozedUntil,
        text: `Next: ${title}, ${stamp(snoozedUntil)}, snoozed from ${stamp(current.at)}`,
      });
    }
    return times.filter(({ at }, index) => index === 0 || at <= now + DAY);
  });
  return [...overdue, ...next.sort((a, b) => a.at - b.at).map(({ text }) => text)];
};

/** Fills parts of at most `room` characters. No passage is ever cut. */
const intoBodies = (passages: Passage[], room: number): string[] => {
  const bodies = [''];
  let open: string[] = [];
  const render = ({ headings, text }: Passage): string => {
    const changed = headings.findIndex((heading, level) => heading !== open[level]);
    return ['', ...(changed < 0 ? [] : headings.slice(changed)), ...(text ? [text] : [])].join('\n');
  };
  for (const passage of passages) {
    let lines = render(passage);
    if (bodies[bodies.length - 1].length + lines.length > room) {
      bodies.push('');
      open = [];
      lines = render(passage);
    }
    bodies[bodies.length - 1] += lines;
    open = passage.headings;
  }
  return bodies;
};

/** The care summary: one text, or numbered parts that each stand alone if it is too long to share at once. */
export const writeSummary = (records: Records, options: SummaryOptions): string[] => {
  const { now, zone } = records;
  const { childId, range, withReminders, withNotes } = options;
  const time = createTimeText(records, readSettings(records).clock24h);
  const offsetMark = (at: number): string => (zone(at) === zone(now) ? '' : ` [${offsetText(zone(at))}]`);
  const fullStamp = (at: number): string => `${time.date(at)} ${time.clock(at)}${offsetMark(at)}`;
  const [bounds, rangeText] =
    typeof range === 'string'
      ? [{ from: now - RANGES[range].span }, `last ${RANGES[range].label}`]
      : [range, `${fullStamp(range.from)} to ${fullStamp(range.to ?? now)}`];

  const passagesOf = (child: Child): Passage[] => {
    const heading = `\nChild: ${child.name}`;
    const doses = dosesOf(records, child.id, bounds).map(dose => ({
      headings: [heading, time.date(dose.givenAt)],
      text:
        `${time.weekdayClock(dose.givenAt)} – ${writeDoseWords(dose)}${offsetMark(dose.givenAt)}` +
        (withNotes && dose.note ? `\n${noteLine(dose.note)}` : ''),
    }));
    const standings = withReminders ? openStandings(records, child.id, 2 * MOST_DAILY_TIMES) : [];
    return [
      { headings: [heading], text: withNotes && child.notes ? noteLine(child.notes) : undefined },
      ...(doses.length > 0 ? doses : [{ headings: [heading], text: 'No doses logged in this range.' }]),
      ...reminderLines(standings, now, at => time.dateClock(at) + offsetMark(at)).map(text => ({
        headings: [heading, REMINDERS_HEADING],
        text,
      })),
    ];
  };

  // Children who share a name are numbered, or a reader would take their doses for one child's.
  const nth = createTally();
  const children = allChildren(records)
    .filter(child => childId === null || child.id === childId)
    .map(child => {
      const number = nth(nameKey(child.name));
      return number > 1 ? { ...child, name: `${child.name} (${number})` } : child;
    });
  const names = listed(children.map(child => child.name));
  const header = (part: string): string =>
    `Medicine log for ${names} – ${rangeText}, as of ${fullStamp(now)} (${offsetText(zone(now))})${part}\n${DISCLAIMER_LINE}`;

  const bodies = intoBodies(children.flatMap(passagesOf), SUMMARY_PART_LENGTH - header(', part 999 of 999').length);
  return bodies.map((body, index) => header(bodies.length > 1 ? `, part ${index + 1} of ${bodies.length}` : '') + body);
};
