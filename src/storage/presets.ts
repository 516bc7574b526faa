import type { Preset } from '../types';
import type { Records } from './store';
import { defineTable } from './table';

export const presetTable = defineTable<Preset>('presets');

export const allPresets = (records: Records): Preset[] => presetTable.select(records, 'ORDER BY sortIndex, id');

/** Every preset: those this child has had, most recent first, and then the rest in the parent's order. */
export const presetsForChild = (records: Records, childId: string): Preset[] =>
  presetTable.select(
    records,
    `ORDER BY (SELECT givenAt FROM doses WHERE presetId = presets.id AND childId = ? ORDER BY givenAt DESC LIMIT 1)
     DESC NULLS LAST, sortIndex, id`,
    [childId],
  );
