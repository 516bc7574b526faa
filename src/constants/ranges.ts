import type { HistoryRange } from '../types';
import { DAY, HOUR } from './limits';

export const RANGES: Record<HistoryRange, { label: string; span: number }> = {
  h24: { label: '24 h', span: 24 * HOUR },
  h48: { label: '48 h', span: 48 * HOUR },
  d7: { label: '7 days', span: 7 * DAY },
  all: { label: 'All', span: Number.MAX_SAFE_INTEGER },
};

export const RANGE_OPTIONS = (Object.keys(RANGES) as HistoryRange[]).map(value => ({
  value,
  label: RANGES[value].label,
}));
