import React from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../components';
import { SECOND } from '../../constants/limits';
import type { AlertAccess } from '../../device/types';
import { useNotice, useServices, useSignal } from '../../hooks';
import LinkRow from './LinkRow';
import { styles } from './styles';

const STATUS: Record<AlertAccess['notifications'], string> = {
  allowed: 'Notifications are on',
  denied: 'Notifications are off',
  unasked: 'Notifications are not set up yet',
};

const TEST_ALERT = {
  payload: { title: 'Test alert', body: 'Reminders from Nightjar will look and sound like this.' },
  delay: 5 * SECOND,
};

const NotificationSettings: React.FC = () => {
  const { alerts, device } = useServices();
  const notice = useNotice();
  const { access } = useSignal(alerts.health);
  const { openSettings } = device.notifier;

  /** It takes the same road as a reminder, so hearing it shows that reminders can be heard. */
  const sendTest = async (): Promise<void> => {
    await alerts.askPermission();
    if (alerts.health.get().access?.notifications !== 'allowed') {
      notice.set({ text: 'Turn notifications on in system settings first' });
      return;
    }
    await alerts.ringOnce(TEST_ALERT);
    notice.set({
      text: alerts.health.get().failed
        ? "Couldn't set the alert — try again"
        : 'It rings in 5 seconds. Try locking the phone.',
    });
  };

  return (
    <>
      {access && (
        <AppText strong tone={access.notifications === 'allowed' ? 'text' : 'banner'} style={styles.statement}>
          {STATUS[access.notifications]}
        </AppText>
      )}
      {access?.notifications === 'unasked' && (
        <LinkRow icon="bell-outline" label="Turn on notifications" onPress={alerts.askPermission} />
      )}
      <LinkRow icon="cellphone-cog" label="Open system settings" onPress={() => openSettings('notifications')} />
      {access?.exactAlarms === false && (
        <LinkRow
          icon="alarm"
          label="Turn on exact alarms"
          detail="Without them, reminders may be late"
          onPress={() => openSettings('exactAlarms')}
        />
      )}
      {Platform.OS === 'android' && (
        <LinkRow
          icon="battery-alert-variant-outline"
          label="Battery settings"
          detail="Battery savers can hold alerts back"
          onPress={() => openSettings('battery')}
        />
      )}
      <LinkRow icon="bell-ring-outline" label="Send a test alert" onPress={sendTest} />
    </>
  );
};

export default NotificationSettings;
