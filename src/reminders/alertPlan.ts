import { ALERT_AGAIN_AFTER, DAY, MOST_PENDING_ALERTS } from '../constants/limits';
import type { AlertAction, AlertPayload } from '../device/types';
import { allChildren } from '../storage/children';
import { readSettings } from '../storage/settings';
import type { Records } from '../storage/store';
import type { Child } from '../types';
import { capitalised } from '../utils/text';
import { createTimeText, type TimeText } from '../utils/timeText';
import { openStandings } from './lookup';
import type { Occurrence } from './occurrences';
import { snoozeEnd, type Standing } from './standing';
import { lastLoggedText, reminderTitle } from './wording';

export interface PlannedAlert {
  id: string;
  fireAt: number;
  payload: AlertPayload;
  actions: AlertAction[];
}

export interface AlertPlan {
  /** What must be pending, soonest first. */
  alerts: PlannedAlert[];
  /** Ids whose time has come but whose occurrence is unanswered. Shown or about to fire, they are left alone. */
  ringing: string[];
  hasReminders: boolean;
}

const LEADS = { due: 'Due', snooze: 'Snoozed, was due', again: 'Nothing logged, was due' };
const OPEN_THE_APP = 'Open Nightjar to keep reminders coming.';

interface Trigger {
  id: string;
  kind: keyof typeof LEADS;
  fireAt: number;
  child: Child;
  standing: Standing;
  occurrence: Occurrence;
}

const listTriggers = (child: Child, standing: Standing, repeatUntil: number, now: number): Trigger[] =>
  standing.open.flatMap(occurrence => {
    const { at, lapsesAt } = occurrence;
    // `id` includes `occurrence.key` and `fireAt`, so the sync cancels an alert when a correction changes either.
    const createTrigger = (kind: Trigger['kind'], fireAt: number): Trigger => {
      const id = [child.id, standing.reminder.id, occurrence.key, kind, fireAt].join('/');
      return { id, kind, fireAt, child, standing, occurrence };
    };
    const snoozeAt = snoozeEnd(standing.reminder, occurrence);
    const repeats = at <= repeatUntil ? ALERT_AGAIN_AFTER.map(delay => createTrigger('again', at + delay)) : [];
    return [
      ...(snoozeAt && at <= now ? [] : [createTrigger('due', at)]),
      ...(snoozeAt ? [createTrigger('snooze', snoozeAt)] : repeats),
    ].filter(({ fireAt }) => fireAt < lapsesAt);
  });

const createAlert = (trigger: Trigger, time: TimeText, runsOut: boolean): PlannedAlert => {
  const { id, kind, fireAt, child, standing, occurrence } = trigger;
  const due = `${LEADS[kind]} ${time.weekdayClock(occurrence.at)}`;
  const lastLogged = capitalised(lastLoggedText(standing, at => time.seenFrom(at, fireAt)));
  return {
    id,
    fireAt,
    payload: {
      title: `${child.name}: ${reminderTitle(standing.reminder)}`,
      body: `${due}. ${lastLogged}.${runsOut ? ` ${OPEN_THE_APP}` : ''}`,
      data: { childId: child.id, reminderId: standing.reminder.id, occurrence: occurrence.key },
    },
    actions: ['log', 'snooze'],
  };
};

/**
 * The alerts that the records imply. Everything counts towards the cap: `reserved` places that are taken by other
 * alerts, and ringing ones that the phone still holds as `pending`.
 */
export const planAlerts = (records: Records, pending: string[], reserved: number): AlertPlan => {
  const { now } = records;
  const { clock24h, alertAgain } = readSettings(records);
  const reminders = allChildren(records).flatMap(child =>
    openStandings(records, child.id, MOST_PENDING_ALERTS + 1).map(standing => ({ child, standing })),
  );
  const triggers = reminders
    .flatMap(({ child, standing }) => listTriggers(child, standing, alertAgain ? now + DAY : -Infinity, now))
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1));
  const ringing = triggers.filter(trigger => trigger.fireAt <= now).map(trigger => trigger.id);
  const future = triggers.slice(ringing.length);
  const room = MOST_PENDING_ALERTS - reserved - ringing.filter(id => pending.includes(id)).length;
  const soonest = future.slice(0, Math.max(0, room));
  const last = soonest.length < future.length && soonest.filter(trigger => trigger.kind !== 'again').pop();
  const time = createTimeText(records, clock24h);
  return {
    alerts: soonest.map(trigger => createAlert(trigger, time, trigger === last)),
    ringing,
    hasReminders: reminders.length > 0,
  };
};
