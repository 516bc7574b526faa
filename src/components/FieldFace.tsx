import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { themedStyles, useLook } from '../hooks';
import Icon, { type IconName } from './Icon';

interface Props {
  /** With an icon it holds text. Without one it holds a control, edge to edge. */
  icon?: IconName;
  invalid?: boolean;
}

/** The box of a field that opens a picker, drawn to match the text fields. */
const FieldFace: React.FC<PropsWithChildren<Props>> = ({ icon, invalid, children }) => {
  const { colors } = useLook();
  const styles = useStyles();
  return (
    <View style={[styles.face, icon && styles.padded, invalid && styles.invalid]}>
      <View style={styles.content}>{children}</View>
      {icon && <Icon name={icon} color={colors.secondary} size={22} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.field,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.hair },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.gap },
}));

export default FieldFace;
