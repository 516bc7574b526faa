import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SPACE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

const EmptyState: React.FC<PropsWithChildren<Props>> = ({ icon, title, message, children }) => {
  const { colors } = useLook();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} color={colors.accent} size={44} />
      </View>
      <AppText role="heading" size="heading" style={[layout.centred, styles.title]}>
        {title}
      </AppText>
      <AppText tone="secondary" style={layout.centred}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.tight, padding: SPACE.gap },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.gap,
    borderRadius: 48,
    backgroundColor: colors.card,
  },
  title: { paddingHorizontal: SPACE.gutter },
  actions: { alignSelf: 'stretch', gap: SPACE.tight, marginTop: SPACE.card },
}));

export default EmptyState;
