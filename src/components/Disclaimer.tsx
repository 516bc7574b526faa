import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useLook } from '../hooks';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';
import { layout } from './layout';

const POINTS: [IconName, string, string][] = [
  [
    'notebook-outline',
    'Record-keeping only',
    'Nightjar shows what you logged and when. It gives no medical advice, and it does not check amounts or timing.',
  ],
  [
    'label-outline',
    'The label and your doctor come first',
    "Always follow the medicine label and your doctor's instructions.",
  ],
];

const Disclaimer: React.FC = () => {
  const { colors } = useLook();
  return (
    <Card style={styles.card}>
      {POINTS.map(([icon, title, text]) => (
        <View key={title} style={styles.point}>
          <Icon name={icon} color={colors.accent} />
          <View style={layout.fill}>
            <AppText strong>{title}</AppText>
            <AppText tone="secondary">{text}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.card },
  point: { flexDirection: 'row', gap: SPACE.gap },
});

export default Disclaimer;
