import type { AlertAction, AlertEvent, AlertPayload, Notifier, SystemPage } from '../src/device/types';
import { createSignal, type Signal } from '../src/utils/signal';

export interface HeldAlert {
  id: string;
  fireAt: number;
  payload: AlertPayload;
  actions: AlertAction[];
  /** Still listed as pending, but it will never fire. */
  lost?: boolean;
}

/** What the phone itself holds, which outlives the app's process. */
export interface NotifierState {
  pending: HeldAlert[];
  delivered: HeldAlert[];
  /** The user's answer to the prompt, and afterwards the switch in the phone's settings. */
  allowNotifications: boolean;
  asked: boolean;
  allowExactAlarms: boolean;
  failSchedules: boolean;
  openedPage: SystemPage | null;
}

export interface MemoryNotifier extends Notifier {
  state: Signal<NotifierState>;
  change: (changes: Partial<NotifierState>) => void;
  /** Fires whatever the clock has reached. */
  fireDue: () => Promise<void>;
  /** Taps a delivered alert, or one of its buttons. */
  press: (alert: HeldAlert, action?: AlertAction) => Promise<void>;
  loseAlarms: () => void;
}

export const createMemoryNotifier = (now: () => number, saved?: Partial<NotifierState>): MemoryNotifier => {
  const state = createSignal<NotifierState>({
    pending: [],
    delivered: [],
    allowNotifications: true,
    asked: false,
    allowExactAlarms: true,
    failSchedules: false,
    openedPage: null,
    ...saved,
  });
  const change = (changes: Partial<NotifierState>): void => state.set({ ...state.get(), ...changes });
  const without = (alerts: HeldAlert[], ids: string[]): HeldAlert[] => alerts.filter(({ id }) => !ids.includes(id));
  let handler: ((event: AlertEvent) => Promise<void>) | undefined;
  const emit = async (type: AlertEvent['type'], { payload: { data } }: HeldAlert): Promise<void> =>
    data && handler?.({ type, data });

  return {
    state,
    change,
    schedule: async (id, fireAt, payload, actions) => {
      if (state.get().failSchedules) {
        throw new Error('The alarm could not be set');
      }
      const pending = [...without(state.get().pending, [id]), { id, fireAt, payload, actions }];
      change({ pending: pending.sort((a, b) => a.fireAt - b.fireAt) });
    },
    cancel: async ids =>
      change({ pending: without(state.get().pending, ids), delivered: without(state.get().delivered, ids) }),
    pending: async () => state.get().pending.map(alert => alert.id),
    delivered: async () => state.get().delivered.map(alert => alert.id),
    permissionStatus: async () => {
      const { allowNotifications, asked, allowExactAlarms } = state.get();
      const ifAllowed = asked ? 'allowed' : 'unasked';
      return { notifications: allowNotifications ? ifAllowed : 'denied', exactAlarms: allowExactAlarms };
    },
    requestPermission: async () => change({ asked: true }),
    openSettings: async openedPage => change({ openedPage }),
    listen: listener => {
      handler = listener;
    },
    fireDue: async () => {
      const { pending, delivered, allowNotifications, asked } = state.get();
      const due = pending.filter(alert => alert.fireAt <= now() && !alert.lost);
      if (due.length > 0) {
        const ids = due.map(alert => alert.id);
        const shown = allowNotifications && asked ? due : [];
        change({ pending: without(pending, ids), delivered: [...without(delivered, ids), ...shown] });
        await Promise.all(shown.map(alert => emit('delivered', alert)));
      }
    },
    press: (alert, action) => {
      change({ delivered: without(state.get().delivered, [alert.id]) });
      return emit(action === 'snooze' ? 'snooze' : 'open', alert);
    },
    loseAlarms: () => change({ pending: state.get().pending.map(alert => ({ ...alert, lost: true })) }),
  };
};
