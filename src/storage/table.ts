import type { SqlRow, SqlValue } from '../device/types';
import type { Records, Transaction } from './store';

/** Typed access to one table. Each change notes its own reversal, which is all that Undo needs. */
export interface Table<Row> {
  select: (records: Records, clauses: string, params?: SqlValue[]) => Row[];
  find: (records: Records, id: string | null | undefined) => Row | undefined;
  /** Throws if the row is gone, which fails the action. */
  get: (records: Records, id: string) => Row;
  insert: (tx: Transaction, row: Row) => void;
  update: (tx: Transaction, id: string, changes: Partial<Row>) => void;
  remove: (tx: Transaction, id: string) => void;
}

/** How the columns that are not plain text or numbers are stored. */
type Encodings = Record<string, 'flag' | 'json'>;

/** Column names come from the keys of the app's own typed rows. Values are always bound. */
export const defineTable = <Row extends object>(name: string, encodings: Encodings = {}): Table<Row> => {
  const encoded = Object.entries(encodings);

  const encode = (row: Partial<Row>): SqlRow => {
    const stored: Record<string, unknown> = { ...row };
    for (const [column, encoding] of encoded) {
      if (column in stored) {
        stored[column] = encoding === 'json' ? JSON.stringify(stored[column]) : Number(stored[column]);
      }
    }
    return stored as SqlRow;
  };

  const decode = (stored: Record<string, unknown>): Row => {
    for (const [column, encoding] of encoded) {
      stored[column] = encoding === 'json' ? JSON.parse(String(stored[column])) : Boolean(stored[column]);
    }
    return stored as Row;
  };

  const inserting = (row: SqlRow): [string, SqlValue[]] => {
    const columns = Object.keys(row);
    return [`INSERT INTO ${name} (${columns}) VALUES (${columns.map(() => '?')})`, Object.values(row)];
  };
  const updating = (id: string, row: SqlRow): [string, SqlValue[]] => [
    `UPDATE ${name} SET ${Object.keys(row).map(column => `${column} = ?`)} WHERE id = ?`,
    [...Object.values(row), id],
  ];
  const removing = `DELETE FROM ${name} WHERE id = ?`;

  const table: Table<Row> = {
    select: (records, clauses, params) => records.execute(`SELECT * FROM ${name} ${clauses}`, params).map(decode),
    find: (records, id) => (id ? table.select(records, 'WHERE id = ?', [id])[0] : undefined),
    get: (records, id) => {
      const row = table.find(records, id);
      if (!row) {
        throw new Error(`No row ${id} in ${name}`);
      }
      return row;
    },
    insert: (tx, row) => {
      const stored = encode(row);
      tx.execute(...inserting(stored));
      tx.reversal.push([removing, [stored.id]]);
    },
    update: (tx, id, changes) => {
      for (const before of tx.execute(`SELECT ${Object.keys(changes)} FROM ${name} WHERE id = ?`, [id])) {
        tx.execute(...updating(id, encode(changes)));
        tx.reversal.push(updating(id, before));
      }
    },
    remove: (tx, id) => {
      tx.execute(`${removing} RETURNING *`, [id]).forEach(before => tx.reversal.push(inserting(before)));
    },
  };
  return table;
};
