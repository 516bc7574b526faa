import { DAY } from '../constants/limits';
import { dosesOf } from '../storage/doses';
import type { Records } from '../storage/store';
import type { Dose, Zone } from '../types';
import { offsetText } from '../utils/timeText';

export interface MedicineFacts {
  lastDose: Dose | undefined;
  dosesIn24h: number;
}

export const medicineFacts = (records: Records, childId: string, medicineKey: string): MedicineFacts => ({
  lastDose: dosesOf(records, childId, { medicineKey, limit: 1 })[0],
  dosesIn24h: dosesOf(records, childId, { medicineKey, from: records.now - DAY }).length,
});

/** Old local mean times are offset by fractions of a minute. */
export const offsetMinAt = (instant: number, zone: Zone): number => Math.round(zone(instant));

/** Compared at the dose's own instant, so daylight saving alone never counts as another zone. */
export const loggedInAnotherZone = (dose: Dose, zone: Zone): boolean =>
  dose.tzOffsetMin !== offsetMinAt(dose.givenAt, zone);

/** What is shown beside a dose's time: who gave it, and the zone indicator. */
export const circumstancesOf = (dose: Dose, zone: Zone): string[] => [
  ...(dose.givenBy ? [`given by ${dose.givenBy}`] : []),
  ...(loggedInAnotherZone(dose, zone) ? [`logged in another time zone (${offsetText(dose.tzOffsetMin)})`] : []),
];
