import { lastDoseOf } from '../storage/doses';
import { activeReminders, skipsOf } from '../storage/reminders';
import { readTravel } from '../storage/settings';
import type { Records } from '../storage/store';
import type { Reminder } from '../types';
import { wallDateText } from '../utils/wallTime';
import { earliestWall } from './occurrences';
import { standingAt, type ReminderFacts, type Standing } from './standing';
import { zoneChangesAt } from './travel';

export const factsOf = (records: Records, reminder: Reminder): ReminderFacts => {
  const fixed = reminder.type === 'fixedTimes';
  const skips = skipsOf(records, reminder.id, fixed ? wallDateText(earliestWall(reminder, records)) : '');
  return {
    reminder,
    lastDose: lastDoseOf(records, reminder.childId, reminder.medicineKey),
    skipped: new Set(skips.map(skip => skip.occurrence)),
    zoneChanges: fixed ? zoneChangesAt(readTravel(records), records) : [],
  };
};

export const standingOf = (records: Records, reminder: Reminder, ahead = 1): Standing =>
  standingAt(factsOf(records, reminder), records, ahead);

const urgency = ({ overdue, nextFireAt, open }: Standing): number => overdue?.at ?? nextFireAt ?? open[0].at;

/** A child's reminders that are not done: overdue ones first, then by their next alert. */
export const openStandings = (records: Records, childId: string, ahead = 1): Standing[] =>
  activeReminders(records, childId)
    .map(reminder => standingOf(records, reminder, ahead))
    .filter(standing => standing.open.length > 0)
    .sort((a, b) => urgency(a) - urgency(b));
