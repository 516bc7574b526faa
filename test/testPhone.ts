import { tzOffset } from '@date-fns/tz';
import { SHORTEST_INTERVAL_MIN } from '../src/constants/limits';
import type { Device, SqlDriver } from '../src/device/types';
import { createServices, type Services } from '../src/services';
import type { Zone } from '../src/types';
import { withFailingWrites } from './failingWrites';
import { createMemoryNotifier, type MemoryNotifier } from './memoryNotifier';
import { connectNodeSqlite } from './nodeSqlite';

const QUARTER_HOUR = 15 * 60_000;
const offsets = new Map<string, Map<number, number>>();

/** An IANA zone. Look-ups are slow, and offsets change only on a quarter hour, so they are remembered. */
export const zoneNamed = (name: string): Zone => {
  const known = offsets.get(name) ?? new Map<number, number>();
  offsets.set(name, known);
  return instant => {
    const quarter = Math.floor(instant / QUARTER_HOUR);
    const offset = known.get(quarter) ?? tzOffset(name, new Date(quarter * QUARTER_HOUR)) + 0;
    known.set(quarter, offset);
    return offset;
  };
};

/** The real app without its screens, on real SQLite, with a clock, a zone and faults that a test controls. */
export interface TestPhone {
  now: number;
  zone: string;
  failWrites: boolean;
  shared: string[];
  driver: SqlDriver;
  notifier: MemoryNotifier;
  services: Services;
  /** Lets time pass, firing the alerts that come due. */
  advanceTo: (instant: number) => Promise<void>;
  /** A new process, with the same database and the same alerts on the phone. */
  restart: () => Promise<void>;
}

interface TestPhoneOptions {
  now: number;
  zone: string;
  driver?: SqlDriver;
  device?: Partial<Device>;
}

export const createTestPhone = ({ now, zone, driver = connectNodeSqlite(), device }: TestPhoneOptions): TestPhone => {
  const phone = { now, zone, driver, failWrites: false, shared: [] as string[] } as TestPhone;
  phone.notifier = createMemoryNotifier(() => phone.now, { asked: true });

  const launch = (): void => {
    phone.services = createServices({
      connect: () => withFailingWrites(driver, () => phone.failWrites),
      clock: () => ({ now: phone.now, zone: zoneNamed(phone.zone) }),
      notifier: phone.notifier,
      share: async text => phone.shared.push(text),
      DateTimeInput: ({ children }) => children,
      applyAppearance: () => undefined,
      shortestIntervalMin: SHORTEST_INTERVAL_MIN,
      ...device,
    });
    phone.services.device.notifier.listen(phone.services.onAlertEvent);
  };

  phone.advanceTo = instant => {
    phone.now = instant;
    return phone.notifier.fireDue();
  };
  phone.restart = () => {
    launch();
    return phone.services.resume();
  };
  launch();
  return phone;
};
