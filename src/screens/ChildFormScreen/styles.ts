import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks';

export const useStyles = themedStyles(colors => ({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.tight,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  swatch: { width: '25%', alignItems: 'center', paddingVertical: SPACE.hair, borderRadius: RADIUS.input },
  ring: { padding: 3, borderRadius: 24, borderWidth: 3, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
}));
