import React from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Icon, layout, type IconName } from '../../components';
import { useLook } from '../../hooks';
import { styles } from './styles';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: 'text' | 'danger';
  onPress: () => void;
}

const LinkRow: React.FC<Props> = ({ icon, label, detail, tone = 'text', onPress }) => {
  const { colors } = useLook();
  return (
    <TouchableRipple role="button" aria-label={detail ? `${label}. ${detail}` : label} onPress={() => onPress()}>
      <View style={styles.link}>
        <Icon name={icon} color={tone === 'text' ? colors.accent : colors.danger} size={22} />
        <View style={layout.fill}>
          <AppText tone={tone}>{label}</AppText>
          {detail && (
            <AppText size="small" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color={colors.hint} size={20} />
      </View>
    </TouchableRipple>
  );
};

export default LinkRow;
