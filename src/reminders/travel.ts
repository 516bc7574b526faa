import { DAY, MINUTE } from '../constants/limits';
import type { Moment, OffsetTable, Travel, Zone, ZoneChange } from '../types';

/** A table starts on a fixed grid, so it comes out the same for months, and covers more than a year ahead. */
const GRID = 91 * DAY;
const SPAN = 6 * GRID;
const PROBE_STEP = 7 * DAY;
/** Bounds the stored list. Dropping a change can shift the due times that precede it, so the limit is high. */
const MAX_ZONE_CHANGES = 100;

export const zoneFromTable =
  (table: OffsetTable): Zone =>
  instant =>
    table.reduce((current, [from, offset]) => (from <= instant ? offset : current), table[0][1]);

/** Writes a zone down by probing it. Hermes cannot look a zone up by name once the phone has left it. */
const tableOf = ({ now, zone }: Moment): OffsetTable => {
  const start = Math.floor(now / GRID) * GRID - PROBE_STEP;
  const table: OffsetTable = [[start, zone(start)]];
  for (let probe = start; probe < start + SPAN; probe += PROBE_STEP) {
    const offset = table[table.length - 1][1];
    let [same, changed] = [probe, probe + PROBE_STEP];
    if (zone(changed) !== offset) {
      while (changed - same > MINUTE) {
        const middle = Math.floor((same + changed) / 2 / MINUTE) * MINUTE;
        [same, changed] = zone(middle) === offset ? [middle, changed] : [same, middle];
      }
      table.push([changed, zone(changed)]);
    }
  }
  return table;
};

/** The stored changes, and one that is being seen just now, so that status is right before it has been written. */
export const zoneChangesAt = ({ offsets, changes }: Travel, { now, zone }: Moment): ZoneChange[] =>
  offsets.length > 0 && zoneFromTable(offsets)(now) !== zone(now)
    ? [...changes, { seenAt: now, before: offsets }].slice(-MAX_ZONE_CHANGES)
    : changes;

/** What should be stored about the zone now, or null if that is stored already. */
export const travelUpdate = (stored: Travel, moment: Moment): Travel | null => {
  const offsets = tableOf(moment);
  return String(offsets) === String(stored.offsets) ? null : { offsets, changes: zoneChangesAt(stored, moment) };
};
