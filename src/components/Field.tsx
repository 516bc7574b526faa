import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import AppText from './AppText';
import ErrorText from './ErrorText';

export interface FieldProps {
  label: string;
  optional?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error below. */
const Field: React.FC<PropsWithChildren<FieldProps>> = ({ label, optional, error, style, children }) => (
  <View style={[styles.field, style]}>
    <View aria-hidden style={styles.labels}>
      <AppText size="small" strong>
        {label}
      </AppText>
      {optional && (
        <AppText size="small" tone="hint">
          optional
        </AppText>
      )}
    </View>
    {children}
    {error && <ErrorText message={error} />}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

export default Field;
