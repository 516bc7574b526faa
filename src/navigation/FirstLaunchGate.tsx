import React, { type PropsWithChildren } from 'react';
import { useSettings } from '../hooks';
import WelcomeScreen from '../screens/WelcomeScreen';

const FirstLaunchGate: React.FC<PropsWithChildren<{ uses24HourClock: boolean }>> = ({ uses24HourClock, children }) =>
  useSettings().disclaimerAcceptedAt === null ? <WelcomeScreen uses24HourClock={uses24HourClock} /> : children;

export default FirstLaunchGate;
