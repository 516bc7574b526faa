import { Picker } from '@react-native-picker/picker';
import React, { type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FONTS, SIZE, SPACE, TYPE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import FieldFace from './FieldFace';
import Sheet from './Sheet';

export interface SelectProps<Value> extends FieldProps {
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** The system's picker: a dropdown in place, or on iOS, where it is a tall wheel, in a sheet. */
const SelectField = <Value extends string>({
  value,
  options,
  onChange,
  ...field
}: SelectProps<Value>): ReactElement => {
  const { colors } = useLook();
  const styles = useStyles();
  const wheel = Platform.OS === 'ios';
  const chosen = options.find(option => option.value === value)?.label ?? '';

  const renderPicker = (selected: Value, onPick: (value: Value) => void): ReactElement => (
    <Picker
      accessibilityLabel={field.label}
      mode="dropdown"
      dropdownIconColor={colors.secondary}
      selectedValue={selected}
      onValueChange={picked => onPick(picked)}
      style={!wheel && styles.dropdown}
      itemStyle={styles.wheelItem}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field {...field}>
      {wheel ? (
        <Sheet label={field.label} valueText={chosen} initial={value} onDone={onChange} renderWheel={renderPicker}>
          <FieldFace icon="chevron-down" invalid={Boolean(field.error)}>
            <AppText>{chosen}</AppText>
          </FieldFace>
        </Sheet>
      ) : (
        <FieldFace invalid={Boolean(field.error)}>{renderPicker(value, onChange)}</FieldFace>
      )}
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  dropdown: {
    flex: 1,
    width: 0,
    minHeight: SIZE.field - 2,
    marginHorizontal: SPACE.gap,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
  },
  wheelItem: { color: colors.text },
}));

export default SelectField;
