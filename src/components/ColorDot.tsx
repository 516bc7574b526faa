import React from 'react';
import { View } from 'react-native';
import { CHILD_SHADES } from '../constants/theme';
import { useLook } from '../hooks';
import type { ChildColor } from '../types';

const ColorDot: React.FC<{ color: ChildColor; size?: number }> = ({ color, size = 12 }) => {
  const backgroundColor = CHILD_SHADES[color][useLook().scheme];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
};

export default ColorDot;
