import React from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import type { SqlDriver } from '../src/device/types';
import ShareSheet from './ShareSheet';
import { createSimulatedPhone } from './simulatedPhone';
import Simulator from './Simulator';

// Paper and the app ask for native animations, as they should on a phone. A browser has none, and says so.
const warn = console.warn;
console.warn = (...parts) => String(parts[0]).includes('`useNativeDriver` is not supported') || warn(...parts);

// On by default on a phone. It takes the tabs that are not in front out of the keyboard's reach.
enableScreens();

/** Starts the real app on a simulated phone. */
export const showPreview = (connect: () => SqlDriver): void => {
  const phone = createSimulatedPhone(connect);
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  createRoot(document.getElementById('root')!).render(
    <>
      <main className="phone">
        <App services={phone.services} uses24HourClock={!hour12} />
      </main>
      <Simulator phone={phone} />
      <ShareSheet sharing={phone.sharing} />
    </>,
  );
};
