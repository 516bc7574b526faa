import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';

/** Arrangements that recur across screens. Rows wrap, so that large text pushes a control onto its own line. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  page: { gap: SPACE.card, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.hair, paddingBottom: SPACE.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.tight },
  wrapToEnd: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  stack: { gap: SPACE.tight },
  centred: { textAlign: 'center' },
  atStart: { alignSelf: 'flex-start' },
});
