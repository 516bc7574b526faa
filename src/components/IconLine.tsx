import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Colors } from '../constants/theme';
import { useLook } from '../hooks';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  icon: IconName;
  tone?: keyof Colors;
}

const IconLine: React.FC<PropsWithChildren<Props>> = ({ icon, tone = 'secondary', children }) => (
  <View style={layout.row}>
    <Icon name={icon} color={useLook().colors[tone]} size={18} />
    <AppText size="small" tone={tone}>
      {children}
    </AppText>
  </View>
);

export default IconLine;
