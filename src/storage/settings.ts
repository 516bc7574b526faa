import type { Settings, Travel } from '../types';
import type { Records, Transaction } from './store';
import { defineTable } from './table';

const ONLY_ROW = 'only';

const settingsTable = defineTable<Settings>('settings', { clock24h: 'flag', alertAgain: 'flag' });
const travelTable = defineTable<Travel>('travel', { offsets: 'json', changes: 'json' });

export const readSettings = (records: Records): Settings => settingsTable.get(records, ONLY_ROW);

export const changeSettings = (tx: Transaction, changes: Partial<Settings>): void =>
  settingsTable.update(tx, ONLY_ROW, changes);

export const readTravel = (records: Records): Travel => travelTable.get(records, ONLY_ROW);

export const writeTravel = (tx: Transaction, travel: Travel): void => travelTable.update(tx, ONLY_ROW, travel);
