import React from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS, SIZE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks/useLook';
import Field, { type FieldProps } from './Field';

type Props = FieldProps &
  Pick<
    TextInputProps,
    'value' | 'onChangeText' | 'placeholder' | 'inputMode' | 'multiline' | 'autoFocus' | 'autoCapitalize'
  > & {
    /** Marks it as at fault when the message stands under a group of fields. */
    invalid?: boolean;
    tall?: boolean;
  };

/** It has no length cap, so nothing typed or pasted is lost, and no autocorrect on names, which would alter them. */
const TextField: React.FC<Props> = ({ label, optional, error, invalid, tall, style, ...input }) => {
  const { colors } = useLook();
  const styles = useStyles();
  return (
    <Field label={label} optional={optional} error={error} style={style}>
      <TextInput
        {...input}
        mode="outlined"
        aria-label={label}
        accessibilityHint={error ?? (optional ? 'Optional' : undefined)}
        error={Boolean(error ?? invalid)}
        autoComplete="off"
        autoCorrect={Boolean(input.multiline)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.hint}
        outlineStyle={styles.outline}
        contentStyle={[input.multiline && styles.lines, tall && styles.tall]}
        style={[styles.input, !input.multiline && styles.line]}
      />
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  input: { backgroundColor: colors.card },
  line: { height: SIZE.field },
  lines: { minHeight: 84, maxHeight: 180, paddingTop: 14, paddingBottom: 14 },
  tall: { minHeight: 150 },
  outline: { borderRadius: RADIUS.input },
}));

export default TextField;
