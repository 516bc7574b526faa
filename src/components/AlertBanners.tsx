import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles, useServices, useSignal } from '../hooks';
import ActionButton from './ActionButton';
import type { IconName } from './Icon';
import IconLine from './IconLine';
import { layout } from './layout';

interface BannerProps {
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

const Banner: React.FC<BannerProps> = ({ icon, text, label, onPress }) => (
  <View role="alert" aria-live="polite" style={[layout.wrapToEnd, useStyles().banner]}>
    <View style={layout.grow}>
      <IconLine icon={icon} tone="banner">
        {text}
      </IconLine>
    </View>
    <ActionButton kind="tonal" label={label} onPress={onPress} />
  </View>
);

/** Says so whenever a saved reminder might not ring, or might ring late. */
const AlertBanners: React.FC = () => {
  const navigation = useNavigation();
  const { alerts, device } = useServices();
  const { access, hasReminders, failed } = useSignal(alerts.health);
  const off = hasReminders && access?.notifications !== 'allowed';
  return (
    <>
      {off && (
        <Banner
          icon="bell-off-outline"
          text="Reminders won't alert you — notifications are off"
          label="Settings"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Settings' }))}
        />
      )}
      {hasReminders && !access?.exactAlarms && (
        <Banner
          icon="alarm-off"
          text="Reminders may be late — exact alarms are off"
          label="Turn on"
          onPress={() => device.notifier.openSettings('exactAlarms')}
        />
      )}
      {failed && !off && (
        <Banner
          icon="bell-alert-outline"
          text="Some alerts couldn't be set on this phone, and may not ring"
          label="Try again"
          onPress={alerts.resync}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  banner: { padding: SPACE.gap, borderRadius: RADIUS.card, backgroundColor: colors.bannerFill },
}));

export default AlertBanners;
