import React, { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks';
import ActionButton from './ActionButton';
import AppText from './AppText';
import { layout } from './layout';
import PickerButton from './PickerButton';

interface Props<Value> {
  label: string;
  valueText: string;
  initial: Value;
  onDone: (value: Value) => void;
  renderWheel: (value: Value, onTurn: (value: Value) => void) => ReactElement;
  children: ReactElement;
}

/** A field's face that opens one of iOS's wheels in a bottom sheet. Nothing changes until Done. */
const Sheet = <Value,>({ label, valueText, initial, onDone, renderWheel, children }: Props<Value>): ReactElement => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [turned, setTurned] = useState<{ value: Value } | null>(null);
  const close = (): void => setTurned(null);
  return (
    <>
      <PickerButton label={label} valueText={valueText} onPress={() => setTurned({ value: initial })}>
        {children}
      </PickerButton>
      {turned && (
        <Portal>
          <Modal visible onDismiss={close} style={styles.dock} contentContainerStyle={styles.sheet}>
            <View role="dialog" aria-label={label} aria-modal style={{ paddingBottom: bottom }}>
              <View style={styles.bar}>
                <ActionButton kind="plain" label="Cancel" onPress={close} />
                <AppText role="heading" size="heading" style={layout.centred}>
                  {label}
                </AppText>
                <ActionButton
                  kind="plain"
                  label="Done"
                  onPress={() => {
                    close();
                    onDone(turned.value);
                  }}
                />
              </View>
              {renderWheel(turned.value, value => setTurned({ value }))}
            </View>
          </Modal>
        </Portal>
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  dock: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.hair,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
}));

export default Sheet;
