import React from 'react';
import { Appearance, AppRegistry, Share } from 'react-native';
import App from './App';
import { name } from './app.json';
import { SHORTEST_INTERVAL_MIN } from './src/constants/limits';
import { phoneClock } from './src/device/phone/clock';
import { createPhoneNotifier } from './src/device/phone/notifier';
import PhoneDateTimeInput from './src/device/phone/PhoneDateTimeInput';
import { connectPhoneSqlite } from './src/device/phone/sqlite';
import { createServices } from './src/services';

const notifier = createPhoneNotifier();

const services = createServices({
  connect: connectPhoneSqlite,
  clock: phoneClock,
  notifier,
  share: message => Share.share({ message }),
  DateTimeInput: PhoneDateTimeInput,
  applyAppearance: appearance => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  shortestIntervalMin: __DEV__ ? 1 : SHORTEST_INTERVAL_MIN,
});

// Registers the foreground and the background handler. It must be here: a background run mounts no component.
notifier.listen(services.onAlertEvent);

/** @param {{ uses24HourClock?: boolean }} launchProps From MainActivity.kt and AppDelegate.swift. */
const Root = ({ uses24HourClock }) => <App services={services} uses24HourClock={Boolean(uses24HourClock)} />;

AppRegistry.registerComponent(name, () => Root);
