import React from 'react';
import { View } from 'react-native';
import { IconLine } from '../../components';
import { MOST_DAILY_TIMES, MOST_REPEATS } from '../../constants/limits';
import { useRecords, useTimeText } from '../../hooks';
import { openStandings } from '../../reminders/lookup';
import type { Standing } from '../../reminders/standing';
import { ringTimesText, timingText } from '../../reminders/wording';
import { styles } from './styles';

/** When the reminder would ring, and any other that is already set for its medicine. */
const RingTimes: React.FC<{ preview: Standing; editedId?: string }> = ({ preview, editedId }) => {
  const time = useTimeText();
  const { childId, medicineKey, type } = preview.reminder;
  const others = useRecords(openStandings, childId)
    .map(standing => standing.reminder)
    .filter(other => other.id !== editedId && medicineKey !== null && other.medicineKey === medicineKey);
  return (
    <View style={styles.facts}>
      <IconLine icon="bell-outline" tone="text">
        {`Rings at ${ringTimesText(preview, time, type === 'fixedTimes' ? MOST_DAILY_TIMES : MOST_REPEATS)}`}
      </IconLine>
      {others.map(other => (
        <IconLine key={other.id} icon="information-outline" tone="banner">
          {`${other.medicineName} already has a reminder. ${timingText(other, time)}.`}
        </IconLine>
      ))}
    </View>
  );
};

export default RingTimes;
