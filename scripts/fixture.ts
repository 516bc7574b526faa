/** Writes the fixture of the current format version: a populated database, and what the app must read from it. */
import { existsSync, writeFileSync } from 'node:fs';
import { addSampleFamily } from '../dev/sampleFamily';
import { MIGRATIONS } from '../src/storage/migrations';
import { changeSettings } from '../src/storage/settings';
import { everyWrite } from '../test/everyWrite';
import { contentsOf, FIXTURE_MOMENT, fixturePath } from '../test/fixture';
import { connectNodeSqlite } from '../test/nodeSqlite';
import { createTestPhone } from '../test/testPhone';

const writeFixture = async (path: string): Promise<void> => {
  if (existsSync(`${path}.sqlite`)) {
    throw new Error(`${path}.sqlite exists, and a released fixture never changes`);
  }
  const phone = createTestPhone({
    ...FIXTURE_MOMENT,
    zone: 'Europe/Berlin',
    driver: connectNodeSqlite(`${path}.sqlite`),
  });
  const { store, alerts } = phone.services;
  store.write(addSampleFamily);
  store.write(tx => changeSettings(tx, { appearance: 'system', alertAgain: true, defaultHistoryRange: 'd7' }));
  Object.entries(everyWrite(store)).forEach(([name, write]) => /delete|undo/.test(name) || write());
  await alerts.sync();
  phone.zone = FIXTURE_MOMENT.zone;
  writeFileSync(`${path}.json`, `${JSON.stringify(await contentsOf(phone), null, 1)}\n`);
  phone.driver.close();
};

writeFixture(fixturePath(MIGRATIONS.length));
