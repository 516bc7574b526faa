import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  rows: { gap: 0, paddingVertical: SPACE.tight },
  fields: { gap: SPACE.card },
  statement: { marginVertical: SPACE.tight },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    minHeight: SIZE.field,
    paddingVertical: SPACE.hair,
  },
});
