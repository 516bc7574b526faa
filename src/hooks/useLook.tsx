import React, { useEffect, useMemo, useState, type ComponentProps, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Icon, { type IconName } from '../components/Icon';
import { paperTheme } from '../constants/libraryThemes';
import { COLORS, type Colors, type Scheme } from '../constants/theme';
import type { Appearance } from '../types';
import { requiredContext } from './requiredContext';
import { useServices } from './useServices';

interface Look {
  scheme: Scheme;
  colors: Colors;
  reducedMotion: boolean;
}

const [LookContext, useLook] = requiredContext<Look>('LookProvider');
export { useLook };

/** Builds a style sheet once for each look, and returns the hook that picks the current one. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): (() => Styles) => {
  const sheets = { dark: StyleSheet.create(build(COLORS.dark)), light: StyleSheet.create(build(COLORS.light)) };
  return function useStyles() {
    return sheets[useLook().scheme];
  };
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export const LookProvider: React.FC<PropsWithChildren<{ appearance: Appearance }>> = ({ appearance, children }) => {
  const { device } = useServices();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const [reducedMotion, setReducedMotion] = useState(false);

  useEffect(() => {
    device.applyAppearance(appearance);
  }, [device, appearance]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(enabled => enabled && setReducedMotion(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    return () => subscription.remove();
  }, []);

  const look = useMemo((): Look => ({ scheme, colors: COLORS[scheme], reducedMotion }), [scheme, reducedMotion]);
  const theme = useMemo(() => paperTheme(scheme, reducedMotion), [scheme, reducedMotion]);

  return (
    <LookContext value={look}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </LookContext>
  );
};
