/**
 * Writes to a database file through the real actions until it is killed: from outside, or by itself at the given SQL
 * statement. It logs the rows that each commit is about to leave, and "saved" once the action has returned.
 */
import { appendFileSync } from 'node:fs';
import { createStore } from '../../src/storage/store';
import { everyWrite } from '../../test/everyWrite';
import { connectNodeSqlite } from '../../test/nodeSqlite';
import { dump } from '../../test/scenario';

const [file, fatalChange] = process.argv.slice(2);
const report = line => appendFileSync(`${file}.log`, `${line}\n`);
const driver = connectNodeSqlite(file);
let changes = -Infinity;

const execute = (sql, params) => {
  if (/^(INSERT|UPDATE|DELETE|COMMIT)/.test(sql) && ++changes === Number(fatalChange)) {
    process.kill(process.pid, 'SIGKILL');
  }
  if (sql === 'COMMIT' && changes > 0) {
    report(JSON.stringify(dump(driver)));
  }
  return driver.execute(sql, params);
};

const store = createStore(
  () => ({ ...driver, execute }),
  () => ({ now: Date.parse('2027-01-12T12:00Z'), zone: () => 60 }),
);
store.open();
report(`${JSON.stringify(dump(driver))}\nsaved`);
changes = 0;
process.stdout.write('started', () => {
  for (let round = 0; round < 1000; round++) {
    for (const write of Object.values(everyWrite(store))) {
      write();
      report('saved');
    }
  }
});
