import React from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SIZE, SPACE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks/useLook';
import AppText from './AppText';
import Icon from './Icon';
import { layout } from './layout';

interface Props {
  label: string;
  detail?: string;
  role?: 'switch' | 'checkbox';
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that it is one large target with one name. */
const ToggleRow: React.FC<Props> = ({ label, detail, role = 'switch', value, onChange }) => {
  const { colors } = useLook();
  const styles = useStyles();
  return (
    <TouchableRipple
      role={role}
      aria-label={detail ? `${label}. ${detail}` : label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={styles.row}>
        {role === 'checkbox' && (
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={value ? colors.accent : colors.secondary}
            size={26}
          />
        )}
        <View style={layout.fill}>
          <AppText>{label}</AppText>
          {detail && (
            <AppText size="small" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
        {role === 'switch' && (
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        )}
      </View>
    </TouchableRipple>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    minHeight: SIZE.target,
    paddingVertical: SPACE.hair,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { paddingHorizontal: 2, borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  thumb: { width: 16, height: 16, borderRadius: 12, backgroundColor: colors.hint },
  thumbOn: { width: 24, height: 24, alignSelf: 'flex-end', backgroundColor: colors.onFill },
}));

export default ToggleRow;
