import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, FONTS, type Scheme } from './theme';

const fonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } });

export const paperTheme = (scheme: Scheme, reducedMotion: boolean): MD3Theme => {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { page, card, raised, text, secondary, accent, accentFill, onFill, danger, outline, backdrop } = COLORS[scheme];
  return {
    ...base,
    fonts,
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onFill,
      primaryContainer: accentFill,
      onPrimaryContainer: onFill,
      secondary,
      secondaryContainer: raised,
      onSecondaryContainer: text,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: raised,
      onSurfaceVariant: secondary,
      outline,
      outlineVariant: raised,
      error: danger,
      backdrop,
      // The snackbar is dark in both looks: a white one would glare at night.
      inverseSurface: COLORS.dark.raised,
      inverseOnSurface: COLORS.dark.text,
      inversePrimary: COLORS.dark.accent,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
};

export const navigatorTheme = (scheme: Scheme): Theme => {
  const { page, card, raised, text, accent, danger } = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, background: page, card, text, border: raised, notification: danger },
  };
};
