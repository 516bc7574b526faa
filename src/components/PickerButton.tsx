import React, { type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RADIUS } from '../constants/theme';

interface Props {
  label: string;
  valueText: string;
  onPress: () => void;
  children: ReactElement;
}

/** Makes a field's face open a system picker, with the keyboard out of its way. */
const PickerButton: React.FC<Props> = ({ label, valueText, onPress, children }) => (
  <TouchableRipple
    borderless
    role="button"
    aria-label={`${label}: ${valueText}`}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
    style={styles.button}
  >
    {children}
  </TouchableRipple>
);

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.input },
});

export default PickerButton;
