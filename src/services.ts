import { SECOND } from './constants/limits';
import type { AlertData, AlertEvent, Device } from './device/types';
import type { DoseRequest } from './doses/prefill';
import { snoozeOccurrence } from './reminders/actions';
import { createAlertSync, type AlertSync } from './reminders/alertSync';
import { createStore, type Store } from './storage/store';
import { createSignal, type Signal } from './utils/signal';

/** The running app without its screens. A background Snooze uses the same instance that the screens do. */
export interface Services {
  device: Device;
  store: Store;
  alerts: AlertSync;
  /** Goes up whenever what is on screen may be out of date: after a write, and as time passes. */
  pulse: Signal<number>;
  /** Alerts that were tapped, held until the navigator can open them. */
  taps: Signal<DoseRequest[]>;
  /** Time has passed. */
  tick: () => void;
  /** The app has come to the front. */
  resume: () => Promise<void>;
  onAlertEvent: (event: AlertEvent) => Promise<void>;
}

export const createServices = (device: Device): Services => {
  const store = createStore(device.connect, device.clock);
  const alerts = createAlertSync(store, device.notifier, device.clock);
  const pulse = createSignal(0);
  const taps = createSignal<DoseRequest[]>([]);
  const beat = (): void => pulse.set(pulse.get() + 1);

  const snooze = (data: AlertData): void => {
    try {
      store.write(tx => snoozeOccurrence(tx, data.reminderId, data.occurrence));
    } catch {
      // There may be no screen to say so on, and the parent is now counting on an alert.
      const payload = { title: "Couldn't snooze", body: 'That reminder will not ring again. Open Nightjar.', data };
      alerts.ringOnce({ payload, delay: 2 * SECOND });
    }
  };

  store.revision.subscribe(() => {
    beat();
    alerts.sync();
  });
  store.open();

  return {
    device,
    store,
    alerts,
    pulse,
    taps,
    tick: () => {
      beat();
      if (alerts.health.get().failed) {
        alerts.sync();
      }
    },
    resume: () => {
      beat();
      return alerts.resync();
    },
    onAlertEvent: ({ type, data }) => {
      if (type === 'open') {
        taps.set([...taps.get(), data]);
      } else if (type === 'snooze') {
        snooze(data);
      }
      beat();
      return alerts.sync();
    },
  };
};
