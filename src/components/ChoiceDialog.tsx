import React, { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme';
import ActionButton, { type ButtonKind } from './ActionButton';
import AppText from './AppText';
import ErrorText from './ErrorText';
import ToggleRow from './ToggleRow';

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  details?: [label: string, text: string][];
  error?: string;
  /** A box to tick. While it is ticked, a choice answers with its `tickedValue`. */
  checkbox?: { label: string; detail: string };
  choices: { label: string; kind: ButtonKind; value?: Value; tickedValue?: Value }[];
}

export const CANCEL = { label: 'Cancel', kind: 'tonal' } as const;

interface Props {
  request: DialogRequest<unknown>;
  onClose: (value: unknown) => void;
}

const ChoiceDialog: React.FC<Props> = ({ request, onClose }) => {
  const { title, message, details, error, checkbox, choices } = request;
  const [ticked, setTicked] = useState(false);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Dialog visible onDismiss={() => onClose(undefined)} style={styles.dialog}>
      <View role="dialog" aria-modal aria-label={title} style={styles.frame}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <AppText role="heading" size="heading">
            {title}
          </AppText>
          {message && <AppText tone="secondary">{message}</AppText>}
          {details?.map(([label, text]) => (
            <View key={label}>
              <AppText size="small" tone="secondary">
                {label}
              </AppText>
              <AppText strong>{text || 'None'}</AppText>
            </View>
          ))}
          {checkbox && <ToggleRow role="checkbox" {...checkbox} value={ticked} onChange={setTicked} />}
          {error && <ErrorText message={error} />}
        </ScrollView>
        <View style={styles.choices}>
          {choices.map(({ label, kind, value, tickedValue }) => (
            <ActionButton key={label} label={label} kind={kind} onPress={() => onClose(ticked ? tickedValue : value)} />
          ))}
        </View>
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', marginHorizontal: SPACE.gutter, borderRadius: RADIUS.sheet },
  frame: { flexShrink: 1, marginTop: 0 },
  content: { gap: SPACE.gap, padding: SPACE.gutter, paddingBottom: SPACE.tight },
  choices: { gap: SPACE.tight, padding: SPACE.gutter, paddingTop: SPACE.gap },
});

export default ChoiceDialog;
