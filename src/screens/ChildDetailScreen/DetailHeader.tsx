import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import type { ChildOverview } from '../../children/overview';
import {
  ActionButton,
  AlertBanners,
  AppText,
  Card,
  IconLine,
  LastDoseRow,
  SectionTitle,
  Segments,
} from '../../components';
import { RANGE_OPTIONS } from '../../constants/ranges';
import { useTimeText } from '../../hooks';
import type { HistoryRange } from '../../types';
import ReminderRow from './ReminderRow';
import { useStyles } from './styles';

interface Props extends ChildOverview {
  range: HistoryRange;
  onRange: (range: HistoryRange) => void;
}

/** Everything above the history's rows. */
const DetailHeader: React.FC<Props> = ({ child, lastDoses, standings, range, onRange }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const time = useTimeText();
  const childId = child.id;
  return (
    <View style={styles.header}>
      <AlertBanners />
      {child.birthDate && (
        <IconLine icon="cake-variant-outline">{`Born ${time.calendarDate(child.birthDate)}`}</IconLine>
      )}
      {child.notes && <IconLine icon="note-text-outline">{child.notes}</IconLine>}
      {lastDoses.length > 0 && (
        <Card stripe={child.color} style={styles.card}>
          {lastDoses.map(dose => (
            <LastDoseRow key={dose.medicineKey} child={child} dose={dose} />
          ))}
        </Card>
      )}

      <SectionTitle title="Reminders">
        <ActionButton
          kind="plain"
          icon="plus"
          label="Add reminder"
          onPress={() => navigation.navigate('ReminderForm', { childId })}
        />
      </SectionTitle>
      {standings.map(standing => (
        <ReminderRow key={standing.reminder.id} child={child} standing={standing} />
      ))}
      {standings.length === 0 && <AppText tone="secondary">No reminders set</AppText>}

      <SectionTitle title="Recent history">
        <ActionButton
          kind="plain"
          icon="export-variant"
          label="Export summary"
          onPress={() => navigation.navigate('Export', { childId })}
        />
      </SectionTitle>
      <Segments label="History range" value={range} options={RANGE_OPTIONS} onChange={onRange} />
    </View>
  );
};

export default DetailHeader;
