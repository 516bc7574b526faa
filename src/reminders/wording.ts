import type { AlertAction } from '../device/types';
import type { Reminder } from '../types';
import { durationText, type TimeText } from '../utils/timeText';
import type { Standing } from './standing';

export const ACTION_TITLES: Record<AlertAction, string> = { log: 'Log now', snooze: 'Snooze 15 min' };

/** "Amoxicillin (with food)": the label shows wherever the medicine does. */
export const reminderTitle = ({ medicineName, label }: Reminder): string =>
  medicineName && label ? `${medicineName} (${label})` : (medicineName ?? label ?? 'Reminder');

export const timingText = (reminder: Reminder, time: TimeText): string => {
  if (reminder.type === 'fixedTimes') {
    const until = reminder.endDate ? ` until ${time.calendarDate(reminder.endDate)}` : '';
    return `Daily at ${reminder.times.map(daily => time.dailyTime(daily.time)).join(', ')}${until}`;
  }
  const interval = durationText(reminder.intervalMin);
  return reminder.repeatCount === 1
    ? `Once, ${interval} after ${time.when(reminder.startAt)}`
    : `Every ${interval} from ${time.when(reminder.startAt)}, ${reminder.repeatCount} times`;
};

/** "last logged Tue 07:29". A reminder with no medicine of its own says which medicine that was. */
export const lastLoggedText = ({ reminder, lastDose }: Standing, describe: (at: number) => string): string => {
  if (!lastDose) {
    return 'no dose logged yet';
  }
  return `last logged ${reminder.medicineName ? '' : `${lastDose.medicineName} `}${describe(lastDose.givenAt)}`;
};

/** "14:00, 20:00, Wed 02:00", with whatever is overdue first. */
export const ringTimesText = (standing: Standing, time: TimeText, most: number): string => {
  const { overdue, snoozedUntil, upcoming } = standing;
  const times = [
    ...(overdue ? [`${time.when(overdue.at)} (already passed)`] : []),
    ...(snoozedUntil ? [`${time.when(snoozedUntil)} (snoozed)`] : []),
    ...upcoming.slice(0, most).map(({ at }) => time.when(at)),
  ];
  return `${times.join(', ')}${upcoming.length > most ? ' and later' : ''}`;
};
