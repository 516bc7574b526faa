import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { SECOND } from '../../constants/limits';
import { COLORS } from '../../constants/theme';
import { ACTION_TITLES } from '../../reminders/wording';
import type { AlertAccess, AlertAction, AlertEvent, AlertPayload, Notifier, SystemPage } from '../types';

/** Android fixes a channel's sound and importance when it is created. To change either, use a new id. */
const CHANNEL = 'reminders';
const CATEGORY = 'reminder';
/** A name that is not among the drawables is accepted here, and fails only when the alert is due. */
const SMALL_ICON = 'ic_notification';
const BODY_PRESS = 'default';
/** Notifee refuses a time that is not in the future, which an alert can become while it waits its turn. */
const SOONEST = SECOND;
const SAME_PRESS_WITHIN = 30 * SECOND;

const android = Platform.OS === 'android';

/** Android reads a title and body as HTML. */
const asText = (text: string): string =>
  android ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;') : text;

const register = (): Promise<unknown> =>
  android
    ? notifee.createChannel({
        id: CHANNEL,
        name: 'Medicine reminders',
        importance: AndroidImportance.HIGH,
        sound: 'default',
        visibility: AndroidVisibility.PRIVATE,
      })
    : notifee.setNotificationCategories([
        {
          id: CATEGORY,
          // Snooze opens the app too, because iOS may not hand a background action to an app that was quit.
          actions: Object.entries(ACTION_TITLES).map(([id, title]) => ({ id, title, foreground: true })),
        },
      ]);

const notificationFor = (id: string, { title, body, data }: AlertPayload, actions: AlertAction[]): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: data ?? {},
  android: {
    channelId: CHANNEL,
    smallIcon: SMALL_ICON,
    color: COLORS.dark.accentFill,
    category: AndroidCategory.REMINDER,
    visibility: AndroidVisibility.PRIVATE,
    // Android 7 has no channels, and takes these two from the notification.
    importance: AndroidImportance.HIGH,
    sound: 'default',
    style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
    pressAction: { id: BODY_PRESS },
    actions: actions.map(action => ({
      title: ACTION_TITLES[action],
      pressAction: action === 'log' ? { id: action, launchActivity: 'default' } : { id: action },
    })),
  },
  ios: { sound: 'default', interruptionLevel: 'timeSensitive', ...(actions.length > 0 && { categoryId: CATEGORY }) },
});

const readAccess = async (): Promise<AlertAccess> => {
  const [settings, blocked] = await Promise.all([notifee.getNotificationSettings(), notifee.isChannelBlocked(CHANNEL)]);
  const status = settings.authorizationStatus;
  const allowed = status === AuthorizationStatus.AUTHORIZED && !blocked;
  const otherwise = status === AuthorizationStatus.NOT_DETERMINED ? 'unasked' : 'denied';
  return {
    notifications: allowed ? 'allowed' : otherwise,
    exactAlarms: settings.android.alarm === AndroidNotificationSetting.ENABLED,
  };
};

const SYSTEM_PAGES: Record<SystemPage, () => Promise<void>> = {
  notifications: async () =>
    android
      ? notifee.openNotificationSettings((await notifee.isChannelBlocked(CHANNEL)) ? CHANNEL : undefined)
      : Linking.openSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: async () =>
    (await notifee.getPowerManagerInfo()).activity && !(await notifee.isBatteryOptimizationEnabled())
      ? notifee.openPowerManagerSettings()
      : notifee.openBatteryOptimizationSettings(),
};

const PRESSES: Partial<Record<string, AlertEvent['type']>> = { [BODY_PRESS]: 'open', log: 'open', snooze: 'snooze' };

const listen: Notifier['listen'] = handler => {
  let lastPress = { key: '', at: 0 };

  // Every other type of event is ignored. Setting an alert raises one, so syncing on it would never end.
  const onEvent = async ({ type, detail: { notification, pressAction } }: Event): Promise<void> => {
    const { childId, reminderId, occurrence } = (notification?.data ?? {}) as Partial<AlertEvent['data']>;
    if (!childId || !reminderId || !occurrence) {
      return;
    }
    const data = { childId, reminderId, occurrence };
    if (type === EventType.DELIVERED) {
      await handler({ type: 'delivered', data });
    } else if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      const press = PRESSES[pressAction?.id ?? BODY_PRESS];
      const key = `${notification?.id} ${press}`;
      // The tap that starts the app can arrive both as an event and as the initial notification.
      const repeated = key === lastPress.key && Date.now() - lastPress.at < SAME_PRESS_WITHIN;
      lastPress = { key, at: Date.now() };
      if (press && !repeated) {
        await handler({ type: press, data });
      }
    }
  };

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  if (android) {
    // This can also hand back a Snooze from long ago, which must not be taken for a new one.
    notifee.getInitialNotification().then(async detail => {
      if (detail && PRESSES[detail.pressAction?.id] === 'open') {
        await onEvent({ type: EventType.PRESS, detail });
      }
    });
  }
};

export const createPhoneNotifier = (): Notifier => {
  let registered = false;
  let exactAlarms = false;

  return {
    listen,
    // Each sync starts here, so the channel exists and the alarm permission is fresh before any alert is set.
    permissionStatus: async () => {
      if (!registered) {
        await register();
        registered = true;
      }
      const access = await readAccess();
      exactAlarms = access.exactAlarms;
      return access;
    },
    requestPermission: async () => {
      if ((await readAccess()).notifications !== 'allowed') {
        await notifee.requestPermission({ alert: true, sound: true, badge: false, provisional: false });
      }
    },
    schedule: async (id, fireAt, payload, actions) => {
      await notifee.createTriggerNotification(notificationFor(id, payload, actions), {
        type: TriggerType.TIMESTAMP,
        // iOS drops the milliseconds, which would ring just before the occurrence is due.
        timestamp: Math.ceil(Math.max(fireAt, Date.now() + SOONEST) / SECOND) * SECOND,
        // Without the permission, an exact type is accepted and listed, but no alarm is set.
        alarmManager: { type: exactAlarms ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancel: async ids => {
      if (ids.length > 0) {
        await notifee.cancelAllNotifications(ids);
      }
    },
    pending: () => notifee.getTriggerNotificationIds(),
    delivered: async () => (await notifee.getDisplayedNotifications()).flatMap(shown => shown.id ?? []),
    openSettings: page => SYSTEM_PAGES[page](),
  };
};
