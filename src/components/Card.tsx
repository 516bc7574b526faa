import React from 'react';
import { View, type ViewProps } from 'react-native';
import { CHILD_SHADES, RADIUS, SIZE, SPACE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks';
import type { ChildColor } from '../types';

const Card: React.FC<ViewProps & { stripe?: ChildColor }> = ({ stripe, style, children, ...rest }) => {
  const { scheme } = useLook();
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, stripe && styles.striped, style]}>
      {stripe && <View style={[styles.stripe, { backgroundColor: CHILD_SHADES[stripe][scheme] }]} />}
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    gap: SPACE.tight,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  striped: { paddingLeft: SPACE.card + SPACE.hair },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SIZE.stripe },
}));

export default Card;
