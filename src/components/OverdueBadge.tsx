import React from 'react';
import { View } from 'react-native';
import { SPACE } from '../constants/theme';
import { themedStyles } from '../hooks';
import AppText from './AppText';

const OverdueBadge: React.FC = () => (
  <View style={useStyles().badge}>
    <AppText size="small" tone="overdue" strong>
      Overdue
    </AppText>
  </View>
);

const useStyles = themedStyles(colors => ({
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.hair, borderRadius: 999, backgroundColor: colors.overdueFill },
}));

export default OverdueBadge;
