import type { AlertAccess, AlertPayload, Clock, Notifier } from '../device/types';
import { readTravel } from '../storage/settings';
import type { Store } from '../storage/store';
import { createSignal, type Signal } from '../utils/signal';
import { recordTravel } from './actions';
import { planAlerts, type PlannedAlert } from './alertPlan';
import { travelUpdate } from './travel';

export interface AlertHealth {
  /** Null until the phone has first answered. */
  access: AlertAccess | null;
  hasReminders: boolean;
  /** The last sync left the phone's alerts different from what the records imply. */
  failed: boolean;
}

export interface AlertSync {
  health: Signal<AlertHealth>;
  /** Makes the phone's alerts equal to what the records imply, sending only what changed. It never rejects. */
  sync: () => Promise<void>;
  /** The same, but sets every alert again, because a phone can lose alarms and still list them. */
  resync: () => Promise<void>;
  askPermission: () => Promise<void>;
  /** Rings once, outside any reminder. It takes the place of the last such alert, and null withdraws that. */
  ringOnce: (alert: { payload: AlertPayload; delay: number } | null) => Promise<void>;
}

const succeeds = async (call: () => Promise<unknown>): Promise<boolean> => {
  try {
    await call();
    return true;
  } catch {
    return false;
  }
};

export const createAlertSync = (store: Store, notifier: Notifier, clock: Clock): AlertSync => {
  const health = createSignal<AlertHealth>({ access: null, hasReminders: false, failed: false });
  /** What was last sent under each id. An empty text marks one to be sent again. */
  const sent = new Map<string, string>();
  let oneOffs: PlannedAlert[] = [];
  let resend = false;
  let running: Promise<void> = Promise.resolve();
  let queued = false;

  const report = (changes: Partial<AlertHealth>): void => {
    const next = { ...health.get(), ...changes };
    if (JSON.stringify(next) !== JSON.stringify(health.get())) {
      health.set(next);
    }
  };

  const noteTravel = async (): Promise<void> => {
    const travel = store.read(records => travelUpdate(readTravel(records), records));
    if (travel) {
      store.write(tx => recordTravel(tx, travel));
    }
  };

  const reconcile = async (): Promise<void> => {
    if (resend) {
      resend = false;
      sent.forEach((_, id) => sent.set(id, ''));
    }
    const [access, pending, delivered] = await Promise.all([
      notifier.permissionStatus(),
      notifier.pending(),
      notifier.delivered(),
    ]);
    const plan = store.read(records => planAlerts(records, pending, oneOffs.length));
    report({ access, hasReminders: plan.hasReminders });
    // Status already allows for a zone change that is not stored yet, so a failure here only postpones the write.
    await succeeds(noteTravel);

    const alerts = [...oneOffs.filter(alert => alert.fireAt > clock().now), ...plan.alerts];
    const wanted = new Set([...plan.ringing, ...[...oneOffs, ...alerts].map(alert => alert.id)]);
    // A list read just after a write can miss that write, so what was sent is checked too.
    const stale = [...new Set([...pending, ...delivered, ...sent.keys()])].filter(id => !wanted.has(id));
    await notifier.cancel(stale);
    stale.forEach(id => sent.delete(id));

    let failed = false;
    for (const { id, fireAt, payload, actions } of alerts) {
      // A change of permission changes how an alert must be set.
      const text = JSON.stringify([fireAt, payload, access]);
      if (sent.get(id) !== text) {
        const set = await succeeds(() => notifier.schedule(id, fireAt, payload, actions));
        sent.set(id, set ? text : '');
        failed ||= !set;
      }
    }
    report({ failed });
  };

  /** Syncs run one after another. Any number of requests during one are served by a single run after it. */
  const sync = (): Promise<void> => {
    if (!queued) {
      queued = true;
      running = running.then(() => {
        queued = false;
        return reconcile().catch(() => report({ failed: true }));
      });
    }
    return running;
  };

  return {
    health,
    sync,
    resync: () => {
      resend = true;
      return sync();
    },
    askPermission: async () => {
      await succeeds(notifier.requestPermission);
      await sync();
    },
    ringOnce: alert => {
      const fireAt = clock().now + (alert?.delay ?? 0);
      oneOffs = alert ? [{ id: `once/${fireAt}`, fireAt, payload: alert.payload, actions: [] }] : [];
      return sync();
    },
  };
};
