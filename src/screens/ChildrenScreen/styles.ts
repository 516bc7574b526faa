import { SIZE, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks';

export const useStyles = themedStyles(colors => ({
  card: { paddingTop: SPACE.hair, paddingRight: SPACE.gap, paddingBottom: SPACE.gap },
  pressed: { opacity: 0.8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, minHeight: SIZE.target },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.hair,
    paddingVertical: SPACE.hair,
  },
  divided: {
    gap: SPACE.tight,
    marginTop: SPACE.hair,
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  handover: { alignItems: 'flex-start' },
}));
