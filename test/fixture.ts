import { writeSummary } from '../src/handover/summary';
import { dump } from './scenario';
import type { TestPhone } from './testPhone';

export const FIXTURE_MOMENT = { now: Date.parse('2027-01-12T02:10Z'), zone: 'Europe/London' };

export const fixturePath = (version: number): string => `__tests__/storage/fixtures/format-${version}`;

/** A database's rows, and what they mean to the app. */
export const contentsOf = async ({ services, driver, notifier }: TestPhone): Promise<object> => {
  await services.alerts.sync();
  const options = { childId: null, range: 'd7', withNotes: true, withReminders: true } as const;
  return {
    rows: dump(driver),
    summary: services.store.read(records => writeSummary(records, options))[0].split('\n'),
    alerts: notifier.state
      .get()
      .pending.map(({ fireAt, payload }) => `${new Date(fireAt).toISOString()} ${payload.title}`),
  };
};
