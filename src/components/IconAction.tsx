import React from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { SIZE } from '../constants/theme';
import { useLook } from '../hooks';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

const IconAction: React.FC<Props> = ({ icon, label, onPress }) => (
  <IconButton
    icon={icon}
    iconColor={useLook().colors.text}
    accessibilityLabel={label}
    onPress={() => onPress()}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: { width: SIZE.target, height: SIZE.target, borderRadius: SIZE.target / 2, margin: 0 },
});

export default IconAction;
