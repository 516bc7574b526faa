import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks';

export const useStyles = themedStyles(colors => ({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: 72 },
  header: { gap: SPACE.tight },
  card: { paddingVertical: SPACE.gap, paddingRight: SPACE.gap },
  reminderTitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  reminderActions: { maxWidth: '100%' },
  day: { marginTop: SPACE.card },
  dose: {
    marginTop: SPACE.tight,
    paddingLeft: SPACE.card,
    paddingRight: SPACE.gap,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  doseText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
  nothing: { paddingVertical: SPACE.gutter, textAlign: 'center' },
}));
