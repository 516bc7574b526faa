import React, { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '../constants/limits';
import type { Services } from '../services';
import { requiredContext } from './requiredContext';

/** Doses are not given on the minute, so a tick a minute would leave "ago" and Overdue up to a minute behind. */
const TICK_INTERVAL_MS = 15 * SECOND;

const [ServicesContext, useServices] = requiredContext<Services>('ServicesProvider');
export { useServices };

export const ServicesProvider: React.FC<PropsWithChildren<{ services: Services }>> = ({ services, children }) => {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = (): void => {
      clearTimeout(timer);
      timer = setTimeout(services.tick, TICK_INTERVAL_MS);
    };
    const unsubscribeFromPulse = services.pulse.subscribe(scheduleTick);
    const appState = AppState.addEventListener('change', state => state === 'active' && services.resume());
    scheduleTick();
    // Not `services.resume`: it would re-render every screen, and the first render has just queried the store.
    services.alerts.resync();
    return () => {
      unsubscribeFromPulse();
      clearTimeout(timer);
      appState.remove();
    };
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
};
