import type { SqlDriver } from '../src/device/types';
import { createServices, type Services } from '../src/services';
import { createSignal, type Signal } from '../src/utils/signal';
import { localZone } from '../src/utils/wallTime';
import { withFailingWrites } from '../test/failingWrites';
import { createMemoryNotifier, type MemoryNotifier } from '../test/memoryNotifier';
import BrowserDateTimeInput from './BrowserDateTimeInput';

const SAVED_AS = 'nightjar-simulator';
const LONGEST_TIMEOUT = 2 ** 31 - 1;

export interface SimulatedPhone {
  services: Services;
  notifier: MemoryNotifier;
  failWrites: Signal<boolean>;
  /** The text in the share sheet, while that is open. */
  sharing: Signal<string | null>;
  moveClock: (milliseconds: number) => void;
}

/** The app's services on stand-ins. Like a phone's, the alerts, switches and clock outlast a restart of the app. */
export const createSimulatedPhone = (connect: () => SqlDriver): SimulatedPhone => {
  const saved = JSON.parse(localStorage.getItem(SAVED_AS) ?? '{}');
  let clockAhead: number = saved.clockAhead ?? 0;
  const now = (): number => Date.now() + clockAhead;
  const notifier = createMemoryNotifier(now, saved.notifier);
  const failWrites = createSignal(false);
  const sharing = createSignal<string | null>(null);

  let timer: ReturnType<typeof setTimeout>;
  const keepUp = (): void => {
    const [next] = notifier.state.get().pending;
    clearTimeout(timer);
    if (next) {
      timer = setTimeout(() => notifier.fireDue().then(keepUp), Math.min(next.fireAt - now(), LONGEST_TIMEOUT));
    }
    localStorage.setItem(SAVED_AS, JSON.stringify({ clockAhead, notifier: notifier.state.get() }));
  };
  notifier.state.subscribe(keepUp);
  // These rang while the app was closed.
  notifier.fireDue();

  const services = createServices({
    connect: () => withFailingWrites(connect(), failWrites.get),
    clock: () => ({ now: now(), zone: localZone }),
    notifier,
    share: async text => sharing.set(text),
    DateTimeInput: BrowserDateTimeInput,
    applyAppearance: appearance => {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
    shortestIntervalMin: 1,
  });
  notifier.listen(services.onAlertEvent);

  return {
    services,
    notifier,
    failWrites,
    sharing,
    moveClock: milliseconds => {
      clockAhead += milliseconds;
      notifier.fireDue();
      keepUp();
      services.tick();
    },
  };
};
