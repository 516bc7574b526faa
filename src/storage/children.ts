import type { Child } from '../types';
import type { Records } from './store';
import { defineTable } from './table';

export const childTable = defineTable<Child>('children');

export const allChildren = (records: Records): Child[] => childTable.select(records, 'ORDER BY rowid');
