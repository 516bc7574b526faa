import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks';
import AppText from './AppText';
import { layout } from './layout';
import type { SelectProps } from './SelectField';

type Props<Value> = Pick<SelectProps<Value>, 'label' | 'value' | 'options' | 'onChange'>;

/** A short choice with every option in view. */
const Segments = <Value extends string>({ label, value, options, onChange }: Props<Value>): ReactElement => {
  const styles = useStyles();
  const unanswered = options.every(option => option.value !== value);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, unanswered && styles.apart]}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked, unanswered && styles.waiting]}
          >
            <AppText size="small" strong={checked} style={layout.centred}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.input, backgroundColor: colors.raised },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    minWidth: 68,
    maxWidth: '100%',
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  apart: { gap: SPACE.tight, backgroundColor: 'transparent' },
  waiting: { borderColor: colors.outline, backgroundColor: colors.raised },
  checked: { borderColor: colors.accent, backgroundColor: colors.card },
}));

export default Segments;
