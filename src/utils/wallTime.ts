import { DAY, MINUTE } from '../constants/limits';
import type { Zone } from '../types';

/** A wall time is what a local clock reads, held as the instant at which a UTC clock reads the same. */
export const wallAt = (instant: number, zone: Zone): number => instant + zone(instant) * MINUTE;

export const wallMidnight = (wall: number): number => Math.floor(wall / DAY) * DAY;

/** Reads `yyyy-MM-dd` or `yyyy-MM-ddTHH:mm`. */
export const parseWall = (text: string): number => Date.parse(text.includes('T') ? `${text}:00Z` : text);

/** How long after midnight an `HH:mm` is. */
export const parseClock = (time: string): number => parseWall(`1970-01-01T${time}`);

export const wallMinuteText = (wall: number): string => new Date(wall).toISOString().slice(0, 16);

export const wallDateText = (wall: number): string => wallMinuteText(wall).slice(0, 10);

/**
 * The instants at which local clocks read `wall`, earliest first. A reading that daylight saving repeats has two.
 * One that it skips moves on by the gap.
 */
export const instantsAt = (wall: number, zone: Zone): number[] => {
  const before = zone(wall - DAY);
  const after = zone(wall + DAY);
  const offsets = before === after ? [] : [before, after].filter(offset => zone(wall - offset * MINUTE) === offset);
  return (offsets.length > 0 ? offsets : [before]).map(offset => wall - offset * MINUTE);
};

/** For a dose, a repeated reading means its latest pass up to `limit`, so that the time since is never overstated. */
export const latestInstantAt = (wall: number, zone: Zone, limit: number): number => {
  const [first, second] = instantsAt(wall, zone);
  return second <= limit ? second : first;
};

/** The zone that the JavaScript engine is in. */
export const localZone: Zone = instant => 0 - new Date(instant).getTimezoneOffset();
