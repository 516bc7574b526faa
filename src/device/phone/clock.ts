import { DAY } from '../../constants/limits';
import { localZone } from '../../utils/wallTime';
import type { Clock } from '../types';

/** More far-off dates than Hermes's cache holds, far enough apart that no entry covers two. */
const PROBES = 64;
let probe = 0;

/** Hermes caches the zone for as long as the process lives, and notices a change only on a date it has not cached. */
export const phoneClock: Clock = () => {
  const now = Date.now();
  probe = (probe + 1) % PROBES;
  localZone(now + (400 + 40 * probe) * DAY);
  return { now, zone: localZone };
};
