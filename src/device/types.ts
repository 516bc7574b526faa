import type { ComponentType, ReactElement } from 'react';
import type { Appearance, Moment } from '../types';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One synchronous SQLite connection. `execute` takes a single statement and throws SQLite's own message. */
export interface SqlDriver {
  execute: (sql: string, params?: SqlValue[]) => SqlRow[];
  close: () => void;
}

export type Clock = () => Moment;

export type AlertAction = 'log' | 'snooze';

/** Which occurrence an alert is about. Strings only, because the phone stores nothing else reliably. */
export type AlertData = { childId: string; reminderId: string; occurrence: string };

export interface AlertPayload {
  title: string;
  body: string;
  data?: AlertData;
}

export interface AlertEvent {
  type: 'delivered' | 'open' | 'snooze';
  data: AlertData;
}

export interface AlertAccess {
  notifications: 'allowed' | 'denied' | 'unasked';
  exactAlarms: boolean;
}

export type SystemPage = 'notifications' | 'exactAlarms' | 'battery';

export interface Notifier {
  /** Sets one alert, overwriting any pending one with this id. */
  schedule: (id: string, fireAt: number, payload: AlertPayload, actions: AlertAction[]) => Promise<void>;
  /** Removes these alerts, whether pending or delivered. */
  cancel: (ids: string[]) => Promise<void>;
  /** The ids that the phone lists as pending. It may list an alarm that it has lost. */
  pending: () => Promise<string[]>;
  delivered: () => Promise<string[]>;
  permissionStatus: () => Promise<AlertAccess>;
  /** Prompts unless notifications are already allowed. */
  requestPermission: () => Promise<void>;
  openSettings: (page: SystemPage) => Promise<void>;
  /** Called once, by the entry point, so that events arrive with no screen mounted. */
  listen: (handler: (event: AlertEvent) => Promise<void>) => void;
}

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  /** Local `yyyy-MM-dd`, `HH:mm` or `yyyy-MM-ddTHH:mm`, by mode; empty if none is chosen. */
  value: string;
  /** The value as the field shows it, for screen readers. */
  valueText: string;
  clock24h: boolean;
  onChange: (value: string) => void;
  /** The field's face. Pressing it opens the picker. */
  children: ReactElement;
}

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface Device {
  connect: () => SqlDriver;
  clock: Clock;
  notifier: Notifier;
  share: (text: string) => Promise<unknown>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Makes the system's own pickers and keyboard match the app. */
  applyAppearance: (appearance: Appearance) => void;
  shortestIntervalMin: number;
}
