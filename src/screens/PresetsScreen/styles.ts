import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks';

export const SWIPE_PANEL_WIDTH = 112;

export const useStyles = themedStyles(colors => ({
  slot: { paddingBottom: SPACE.tight },
  lifted: { zIndex: 1, opacity: 0.9 },
  swipe: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row', backgroundColor: colors.card },
  text: { flex: 1, padding: SPACE.card },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
  held: { backgroundColor: colors.raised },
  panel: {
    width: SWIPE_PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
}));
