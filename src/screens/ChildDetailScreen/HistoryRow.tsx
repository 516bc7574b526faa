import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Icon, layout } from '../../components';
import { circumstancesOf } from '../../doses/facts';
import { doseText } from '../../doses/units';
import { useLook, useServices, useTimeText } from '../../hooks';
import type { Dose } from '../../types';
import { capitalised } from '../../utils/text';
import { useStyles } from './styles';

interface Props {
  dose: Dose;
  /** The row above. The first dose of each day carries the day's heading. */
  newer?: Dose;
}

const HistoryRow: React.FC<Props> = ({ dose, newer }) => {
  const navigation = useNavigation();
  const { colors } = useLook();
  const styles = useStyles();
  const { zone } = useServices().device.clock();
  const time = useTimeText();
  const [day, clock] = [time.day(dose.givenAt), time.clock(dose.givenAt)];
  const details = [capitalised(circumstancesOf(dose, zone).join(', ')), dose.note].filter(Boolean);
  return (
    <View>
      {(!newer || time.day(newer.givenAt) !== day) && (
        <AppText role="heading" aria-level={3} size="small" tone="secondary" strong style={styles.day}>
          {day}
        </AppText>
      )}
      <TouchableRipple
        borderless
        role="button"
        aria-label={[`${clock} ${doseText(dose)}`, ...details, `${day}. Edit dose`].join('. ')}
        onPress={() => navigation.navigate('DoseForm', { childId: dose.childId, editDoseId: dose.id })}
        style={styles.dose}
      >
        <View style={layout.row}>
          <View style={styles.doseText}>
            <AppText strong>{clock}</AppText>
            <View style={layout.grow}>
              <AppText>{doseText(dose)}</AppText>
              {details.length > 0 && (
                <AppText size="small" tone="secondary">
                  {details.join('\n')}
                </AppText>
              )}
            </View>
          </View>
          <Icon name="chevron-right" color={colors.hint} size={20} />
        </View>
      </TouchableRipple>
    </View>
  );
};

export default React.memo(HistoryRow);
