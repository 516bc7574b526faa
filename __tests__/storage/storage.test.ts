import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { familyOverview } from '../../src/children/overview';
import { removeDose } from '../../src/doses/actions';
import { medicineFacts } from '../../src/doses/facts';
import { prefillFor } from '../../src/doses/prefill';
import { namesUsed, recentPeople } from '../../src/doses/suggestions';
import { prepare } from '../../src/storage/connection';
import { MIGRATIONS } from '../../src/storage/migrations';
import { presetsForChild } from '../../src/storage/presets';
import { everyWrite } from '../../test/everyWrite';
import { contentsOf, FIXTURE_MOMENT, fixturePath } from '../../test/fixture';
import { connectNodeSqlite } from '../../test/nodeSqlite';
import { daily, dump, every, scenario } from '../../test/scenario';
import { withScratchFile } from '../../test/scratchFile';
import { createTestPhone } from '../../test/testPhone';

const FIRST = `${fixturePath(1)}.sqlite`;
const PAGE = 4096;

describe('stored data', () => {
  test.each(MIGRATIONS.map((_, step) => step + 1))('of format version %d opens whole', version =>
    withScratchFile(async file => {
      copyFileSync(`${fixturePath(version)}.sqlite`, file);
      const phone = createTestPhone({ ...FIXTURE_MOMENT, driver: connectNodeSqlite(file) });
      expect(await contentsOf(phone)).toMatchObject(JSON.parse(readFileSync(`${fixturePath(version)}.json`, 'utf8')));
      phone.driver.close();
    }),
  );

  test('is migrated all at once or not at all', () =>
    withScratchFile(file => {
      copyFileSync(FIRST, file);
      const driver = connectNodeSqlite(file);
      const before = dump(driver);
      const later = [...MIGRATIONS, ["ALTER TABLE doses ADD COLUMN route TEXT DEFAULT 'oral'"]];
      expect(() => prepare(driver, [...later, ['not SQL']])).toThrow('syntax');
      expect(dump(driver)).toEqual(before);
      prepare(driver, later);
      prepare(driver, later);
      expect(driver.execute('SELECT DISTINCT route FROM doses')).toEqual([{ route: 'oral' }]);
      driver.close();
    }));
});

test.each([
  ['from a newer version', 'newer', bytes => bytes.fill(99, 63, 64)],
  ['with its header overwritten', 'damaged', bytes => bytes.fill(7, 0, 100)],
  ['cut short', 'damaged', bytes => bytes.subarray(0, bytes.length / 2)],
  ['with its doses overwritten', 'damaged', bytes => bytes.fill(7, 5 * PAGE, 9 * PAGE)],
])('a file %s is reported and left untouched, and so are its alerts', (_, fault, spoil) =>
  withScratchFile(async file => {
    const bytes = spoil(readFileSync(FIRST));
    writeFileSync(file, bytes);
    const phone = createTestPhone({
      ...FIXTURE_MOMENT,
      zone: 'Asia/Tokyo',
      device: { connect: () => connectNodeSqlite(file) },
    });
    const { store, resume } = phone.services;
    await phone.notifier.schedule('set earlier', phone.now + 1, {}, []);
    await resume();
    expect(store.fault.get()).toBe(fault);
    store.open();
    expect(store.fault.get()).toBe(fault);
    expect(store.erase).toThrow('not open');
    expect([readFileSync(file).equals(bytes), await phone.notifier.pending()]).toEqual([true, ['set earlier']]);
  }),
);

test('a disk that fills at any point in any kind of write changes nothing', () => {
  const { phone } = scenario();
  const { execute } = phone.driver;
  // Makes every changed row need a new page, so that each in turn can be the one that finds the disk full.
  execute('CREATE TABLE ballast (bytes)');
  for (const { name } of execute("SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'ballast'")) {
    for (const change of ['INSERT', 'UPDATE', 'DELETE']) {
      execute(
        `CREATE TRIGGER ${name}${change} AFTER ${change} ON ${name} BEGIN INSERT INTO ballast VALUES (zeroblob(4500)); END`,
      );
    }
  }
  const failureOf = write => {
    try {
      write();
    } catch (error) {
      return error.message;
    }
  };
  for (const [name, write] of Object.entries(everyWrite(phone.services.store))) {
    const before = dump(phone.driver);
    const [{ page_count: pages }] = execute('PRAGMA page_count');
    let room = 0;
    for (let failure; execute(`PRAGMA max_page_count = ${pages + room}`) && (failure = failureOf(write)); room++) {
      expect([name, failure, dump(phone.driver)]).toEqual([name, 'database or disk is full', before]);
    }
    expect([name, room > 0]).toEqual([name, true]);
  }
});

test('deleting all data leaves nothing readable in the database or its journal', () =>
  withScratchFile(async file => {
    const s = scenario('06:00', 'Europe/Berlin', { driver: connectNodeSqlite(file) });
    const readable = () =>
      readdirSync(dirname(file))
        .map(name => join(dirname(file), name))
        .filter(path => statSync(path).isFile() && /mia|ibuprofen|secret|grandma/i.test(readFileSync(path, 'latin1')));
    for (let amount = 1; amount <= 200; amount++) {
      const note = 'secret '.repeat(amount % 70);
      const { dose } = await s.log('08:00', {
        amount,
        note,
        givenBy: 'Grandma',
        saveAsPreset: true,
        schedule: every(6),
      });
      await (amount % 3 === 0 && s.edit(dose.id, { note: 'edited secret' }));
    }
    expect(readable()).toHaveLength(2);
    s.phone.services.store.erase();
    await s.synced();
    expect([readable(), s.pending()]).toEqual([[], []]);
    s.phone.driver.close();
  }));

test('no everyday query scans a table that grows with history', async () => {
  const driver = connectNodeSqlite();
  const s = scenario('06:00', 'Europe/Berlin', { driver });
  const spy = jest.spyOn(driver, 'execute');
  await s.remind(daily());
  await s.log('08:00', { schedule: every(6, 2), saveAsPreset: true });
  const { dose, answer } = await s.log('12:00');
  await answer(true);
  s.summary();
  s.read(records => {
    [familyOverview, recentPeople, namesUsed, presetsForChild].forEach(query => query(records, s.mia));
    medicineFacts(records, s.mia, 'ibuprofen');
    prefillFor(records, { childId: s.mia, repeatDoseId: dose.id });
  });
  await s.edit(dose.id, { childId: s.leo });
  await s.act(tx => removeDose(tx, dose.id, true));

  const queries = new Map(spy.mock.calls.filter(([sql]) => /^(SELECT|UPDATE|DELETE)/.test(sql)));
  const steps = [...queries].flatMap(([sql, params]) => driver.execute(`EXPLAIN QUERY PLAN ${sql}`, params));
  const onHistory = steps.map(step => step.detail).filter(detail => / (doses|reminders|skips)\b/.test(detail));
  expect(onHistory.length).toBeGreaterThan(20);
  // The one search by child alone is a min(), which reads a single index entry.
  expect(onHistory.filter(detail => /^SCAN|\(childId=\?\)/.test(detail))).toEqual([
    'SEARCH doses USING COVERING INDEX dosesByMedicine (childId=?)',
  ]);
});
