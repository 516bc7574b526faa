import React, { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { requiredContext } from './requiredContext';

const GUARD_MS = 400;

const [TapGuardContext, useTapGuard] = requiredContext<() => void>('TapGuardProvider');
export { useTapGuard };

/** Swallows taps for a moment, so that a double tap on Save or Skip cannot land on the Undo or Skip that replaces it. */
export const TapGuardProvider: React.FC<PropsWithChildren> = ({ children }) => {
  const [guarding, setGuarding] = useState(false);
  const guard = useCallback(() => setGuarding(true), []);

  useEffect(() => {
    if (guarding) {
      const timer = setTimeout(() => setGuarding(false), GUARD_MS);
      return () => clearTimeout(timer);
    }
  }, [guarding]);

  return (
    <TapGuardContext value={guard}>
      {children}
      {guarding && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapGuardContext>
  );
};
