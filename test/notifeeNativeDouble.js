const { readFileSync } = require('node:fs');

const EVENT = 'app.notifee.notification-event';
const [PRESS, ACTION_PRESS, DELIVERED, TRIGGER_CREATED] = [1, 2, 3, 7];
const [INEXACT_WHILE_IDLE, FIRST_EXACT_TYPE, ALARM_CLOCK] = [1, 2, 4];
const HIGH_IMPORTANCE = 4;
const IOS_PENDING_LIMIT = 64;

const iosTriggersHaveZone = () =>
  readFileSync('node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m', 'utf8').includes(
    'NSCalendarUnitTimeZone',
  );

const fromHtml = html =>
  html.replace(/<[^>]*>/g, '').replace(/&(lt|gt|amp);/g, (_, name) => ({ lt: '<', gt: '>', amp: '&' })[name]);

/**
 * The native half of Notifee and the system behind it, with the quirks that lose alerts, as read from Notifee's
 * source. Its JavaScript half, validators included, runs on top unchanged. It outlives the app's process.
 */
const createNativeNotifee = os => {
  const android = os === 'android';
  const phone = {
    authorization: android ? 0 : -1,
    grantsWhenAsked: true,
    exactAlarms: true,
    channelBlocked: false,
    foreground: true,
    initialNotification: null,
    /** Notifee's own table, which is what it lists as pending. */
    rows: new Map(),
    /** The system's alarms, which are what rings. */
    alarms: new Map(),
    shown: new Map(),
    channels: new Map(),
    categories: [],
    openedSettings: [],
    created: 0,
  };
  /** Android resolves a cancel before deleting the rows, so they can go after a create that followed it. */
  let doomedRows = [];
  const finishWrites = () => doomedRows.splice(0).forEach(id => phone.rows.delete(id));
  let app;

  const emit = async (type, detail) => {
    if (android && !phone.foreground) {
      await app.headlessTasks[EVENT]()({ type, detail });
    } else {
      app.emit(phone.foreground ? EVENT : `${EVENT}-background`, { type, detail });
    }
  };

  const display = notification => {
    const { title, body, android: options, ios } = notification;
    if (!android) {
      const buttons = phone.categories.find(category => category.id === ios.categoryId)?.actions ?? [];
      const audible = Boolean(ios.sound) && ios.interruptionLevel === 'timeSensitive';
      return {
        title,
        body,
        audible,
        buttons: buttons.map(({ id, title: label, foreground }) => ({ id, label, opensApp: foreground })),
      };
    }
    const channel = phone.channels.get(options.channelId);
    return (
      channel &&
      !phone.channelBlocked && {
        title: fromHtml(title),
        body: fromHtml(body),
        audible: Boolean(channel.sound) && channel.importance >= HIGH_IMPORTANCE,
        buttons: (options.actions ?? []).map(({ title: label, pressAction }) => ({
          id: pressAction.id,
          label,
          opensApp: Boolean(pressAction.launchActivity),
        })),
      }
    );
  };

  const settings = async () => ({
    authorizationStatus: phone.authorization,
    android: { alarm: Number(phone.exactAlarms) },
    ios: {},
  });

  phone.module = {
    ANDROID_API_LEVEL: 36,
    addListener: () => {},
    removeListeners: () => {},
    getNotificationSettings: settings,
    requestPermission: () => {
      if (android || phone.authorization === -1) {
        phone.authorization = Number(phone.grantsWhenAsked);
      }
      return settings();
    },
    createChannel: async channel => phone.channels.has(channel.id) || phone.channels.set(channel.id, channel),
    isChannelBlocked: async id => phone.channels.has(id) && phone.channelBlocked,
    setNotificationCategories: async categories => (phone.categories = categories),
    createTriggerNotification: async (notification, { timestamp, alarmManager }) => {
      const { id } = notification;
      phone.created++;
      if (android || phone.rows.has(id) || phone.rows.size < IOS_PENDING_LIMIT) {
        phone.rows.set(id, notification);
        if (!android) {
          phone.alarms.set(id, { at: Math.floor(timestamp / 1000) * 1000 });
        } else if (phone.exactAlarms || !(alarmManager?.type >= FIRST_EXACT_TYPE)) {
          // Doze holds back every other type for as long as the phone lies still.
          const wakes = [ALARM_CLOCK, INEXACT_WHILE_IDLE].includes(alarmManager?.type);
          phone.alarms.set(id, { at: wakes ? timestamp : Infinity, exact: alarmManager?.type === ALARM_CLOCK });
        }
      }
      emit(TRIGGER_CREATED, { notification });
    },
    cancelAllNotificationsWithIds: async ids => {
      ids.forEach(id => [phone.alarms, phone.shown].forEach(held => held.delete(id)));
      doomedRows = doomedRows.concat(ids);
      return android ? setImmediate(finishWrites) : finishWrites();
    },
    getTriggerNotificationIds: async () => [...phone.rows.keys()],
    getDisplayedNotifications: async () => [...phone.shown].map(([id, { notification }]) => ({ id, notification })),
    getInitialNotification: async () => phone.initialNotification,
    openNotificationSettings: async channel => phone.openedSettings.push(channel ?? 'app'),
    openAlarmPermissionSettings: async () => phone.openedSettings.push('alarms'),
  };

  return Object.assign(phone, {
    attach: process => (app = process),
    fireDue: async () => {
      for (const [id, alarm] of [...phone.alarms]) {
        if (alarm.at <= Date.now()) {
          const notification = phone.rows.get(id);
          const shown = notification && phone.authorization === 1 && display(notification);
          phone.alarms.delete(id);
          phone.rows.delete(id);
          if (shown) {
            phone.shown.set(id, { ...shown, notification });
            await ((android || phone.foreground) && emit(DELIVERED, { notification }));
          }
        }
      }
    },
    press: ({ notification }, id = 'default') => {
      phone.shown.delete(notification.id);
      return emit(id === 'default' ? PRESS : ACTION_PRESS, { notification, pressAction: { id } });
    },
    revokeExactAlarms: () => {
      phone.exactAlarms = false;
      phone.alarms.forEach((alarm, id) => alarm.exact && phone.alarms.delete(id));
    },
    /** Unpatched, an iOS trigger is a clock reading with no zone. */
    travelEast: hours => {
      if (!android && !iosTriggersHaveZone()) {
        phone.alarms.forEach(alarm => (alarm.at -= hours * 3_600_000));
      }
    },
  });
};

module.exports = { createNativeNotifee };
