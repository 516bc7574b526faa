/** Instants are milliseconds since the epoch. Dates are `yyyy-MM-dd` and clock times `HH:mm`, both local. */

/** A time zone: its offset from UTC in minutes (east is positive) at any instant. */
export type Zone = (instant: number) => number;

export interface Moment {
  now: number;
  zone: Zone;
}

export type ChildColor = 'red' | 'orange' | 'gold' | 'green' | 'teal' | 'blue' | 'violet' | 'pink';

export interface Child {
  id: string;
  name: string;
  birthDate: string | null;
  color: ChildColor;
  notes: string | null;
  createdAt: number;
  updatedAt: number;
}

export type Unit = 'mL' | 'mg' | 'tablet' | 'drop' | 'puff' | 'sachet' | 'other';

export interface Measure {
  unit: Unit;
  unitCustom: string | null;
}

export interface Preset extends Measure {
  id: string;
  name: string;
  defaultAmount: number | null;
  labelNote: string | null;
  sortIndex: number;
  lastUsedAt: number | null;
  createdAt: number;
}

/** What a person says about a dose, in the form or in a summary. */
export interface DoseEntry extends Measure {
  medicineName: string;
  amount: number;
  givenAt: number;
  givenBy: string | null;
  note: string | null;
}

export interface Dose extends DoseEntry {
  id: string;
  childId: string;
  presetId: string | null;
  medicineKey: string;
  tzOffsetMin: number;
  createdAt: number;
  updatedAt: number;
}

export interface DailyTime {
  time: string;
  /** When this time was added. It has no occurrence before then. */
  startAt: number;
}

export interface IntervalTiming {
  type: 'afterInterval';
  /** A copy of the anchor dose's time, so that the reminder outlives that dose. */
  startAt: number;
  intervalMin: number;
  repeatCount: number;
  /** True for what is left of a counted series, even if that is a single alert. */
  continuesSeries: boolean;
}

export interface FixedTiming {
  type: 'fixedTimes';
  times: DailyTime[];
  endDate: string | null;
}

export type Timing = IntervalTiming | FixedTiming;

export interface ReminderSubject {
  childId: string;
  medicineName: string | null;
  presetId: string | null;
  /** The dose that it counts from, or that it was set with. */
  anchorDoseId: string | null;
}

export type Reminder = Timing &
  ReminderSubject & {
    id: string;
    medicineKey: string | null;
    label: string | null;
    /** As of the last write. It lets queries pass over finished reminders; the live status is derived. */
    state: 'active' | 'done' | 'cancelled';
    snoozedOccurrence: string | null;
    snoozedAt: number | null;
    replacedByDoseId: string | null;
    createdAt: number;
  };

/** One occurrence, settled by hand or because of the dose named. */
export interface Skip {
  id: string;
  reminderId: string;
  occurrence: string;
  doseId: string | null;
}

export type HistoryRange = 'h24' | 'h48' | 'd7' | 'all';

export type Appearance = 'dark' | 'light' | 'system';

export interface Settings {
  clock24h: boolean;
  defaultHistoryRange: HistoryRange;
  appearance: Appearance;
  alertAgain: boolean;
  lastGivenBy: string | null;
  disclaimerAcceptedAt: number | null;
}

/** A zone written down: each offset with the instant from which it holds, oldest first. */
export type OffsetTable = [from: number, offset: number][];

export interface ZoneChange {
  seenAt: number;
  before: OffsetTable;
}

export interface Travel {
  offsets: OffsetTable;
  changes: ZoneChange[];
}
