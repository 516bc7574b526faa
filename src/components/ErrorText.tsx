import React, { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useLook } from '../hooks/useLook';
import AppText from './AppText';
import Icon from './Icon';
import { layout } from './layout';

/** A form provides a new function for each refused Save, which scrolls to the first error that calls it. */
export const RevealContext = createContext<((error: View) => void) | null>(null);

const ErrorText: React.FC<{ message: string }> = ({ message }) => {
  const { colors } = useLook();
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message, reveal]);
  useEffect(() => {
    if (view.current) {
      reveal?.(view.current);
    }
  }, [reveal]);

  return (
    <View ref={view} collapsable={false} style={layout.row}>
      <Icon name="alert-circle-outline" color={colors.danger} size={18} />
      <AppText role="alert" size="small" tone="danger">
        {message}
      </AppText>
    </View>
  );
};

export default ErrorText;
