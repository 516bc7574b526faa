import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always decoration: the control or text beside it carries the name. */
const Icon: React.FC<Props> = ({ name, color, size = 24 }) => (
  <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
);

export default Icon;
