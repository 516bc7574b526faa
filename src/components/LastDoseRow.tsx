import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { circumstancesOf } from '../doses/facts';
import { doseText } from '../doses/units';
import { useServices, useTimeText } from '../hooks';
import type { Child, Dose } from '../types';
import ActionButton from './ActionButton';
import AppText from './AppText';
import { layout } from './layout';

const LastDoseRow: React.FC<{ child: Child; dose: Dose }> = ({ child, dose }) => {
  const navigation = useNavigation();
  const { zone } = useServices().device.clock();
  const time = useTimeText();
  return (
    <View style={[layout.wrapToEnd, styles.row]}>
      <View accessible style={layout.grow}>
        <View style={styles.phrases}>
          <AppText>{`${doseText(dose)} `}</AppText>
          <AppText strong>{`· ${time.elapsed(dose.givenAt)}`}</AppText>
        </View>
        <AppText size="small" tone="secondary">
          {[time.when(dose.givenAt), ...circumstancesOf(dose, zone)].join(', ')}
        </AppText>
      </View>
      <ActionButton
        kind="tonal"
        label="Log again"
        about={`${dose.medicineName} for ${child.name}`}
        onPress={() => navigation.navigate('DoseForm', { childId: child.id, repeatDoseId: dose.id })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  // The line breaks between the two, never inside "3 h 20 min ago".
  phrases: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default LastDoseRow;
