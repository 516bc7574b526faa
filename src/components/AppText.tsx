import React from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS, TYPE, type Colors } from '../constants/theme';
import { useLook } from '../hooks/useLook';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  tone?: keyof Colors;
  strong?: boolean;
}

const AppText: React.FC<Props> = ({ size = 'body', tone = 'text', strong, style, ...rest }) => {
  const { colors } = useLook();
  const weight = (strong ?? (size === 'title' || size === 'heading')) ? styles.strong : styles.regular;
  // Inter's tabular figures widen its hyphen too, which would split a word in two.
  const figures = !String(rest.children).includes('-') && styles.tabular;
  return <Text {...rest} style={[styles.text, styles[size], weight, figures, { color: colors[tone] }, style]} />;
};

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
  regular: { fontFamily: FONTS.regular },
  strong: { fontFamily: FONTS.strong },
});

export default AppText;
