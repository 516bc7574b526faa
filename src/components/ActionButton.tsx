import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RADIUS, SIZE, SPACE, type Colors } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export type ButtonKind = 'primary' | 'tonal' | 'plain' | 'danger' | 'dangerPlain';

const KINDS: Record<ButtonKind | 'disabled', { tone: keyof Colors; fill?: keyof Colors }> = {
  primary: { tone: 'onFill', fill: 'accentFill' },
  tonal: { tone: 'text', fill: 'raised' },
  plain: { tone: 'accent' },
  danger: { tone: 'onFill', fill: 'dangerFill' },
  dangerPlain: { tone: 'danger', fill: 'card' },
  disabled: { tone: 'hint', fill: 'raised' },
};

interface Props {
  label: string;
  /** What it acts on, for a screen reader, where several buttons share a label. */
  about?: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** The screen's main action. */
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's Button cuts its label off at one line, which large text overruns. */
const ActionButton: React.FC<Props> = ({ label, about, onPress, kind = 'primary', icon, large, disabled, style }) => {
  const { colors } = useLook();
  const { tone, fill } = KINDS[disabled ? 'disabled' : kind];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={about ? `${label}: ${about}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <View style={[styles.content, !fill && styles.bare, large && styles.large]}>
        {icon && <Icon name={icon} color={colors[tone]} size={large ? 24 : 20} />}
        <AppText
          strong
          size={large ? 'heading' : 'body'}
          tone={tone}
          numberOfLines={large ? 2 : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.input, maxWidth: '100%', backgroundColor: 'transparent' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    paddingHorizontal: 14,
    paddingVertical: SPACE.hair,
  },
  bare: { paddingHorizontal: SPACE.hair },
  large: { minHeight: 56 },
  label: { textAlign: 'center' },
});

export default ActionButton;
