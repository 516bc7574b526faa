import React, { type PropsWithChildren } from 'react';
import { readSettings } from '../storage/settings';
import type { Settings } from '../types';
import { createTimeText, type TimeText } from '../utils/timeText';
import { requiredContext } from './requiredContext';
import { LookProvider } from './useLook';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

const [SettingsContext, useSettings] = requiredContext<Settings>('SettingsProvider');
export { useSettings };

/** Words for times, in the parent's style and as of this render. The caller renders again as time passes. */
export const useTimeText = (): TimeText => createTimeText(useServices().device.clock(), useSettings().clock24h);

export const SettingsProvider: React.FC<PropsWithChildren> = ({ children }) => {
  const settings = useRecords(readSettings);
  return (
    <SettingsContext value={settings}>
      <LookProvider appearance={settings.appearance}>{children}</LookProvider>
    </SettingsContext>
  );
};
