import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import { AppText, Card, IconAction, layout, OverdueBadge, ReminderActions } from '../../components';
import { useTimeText } from '../../hooks';
import type { Standing } from '../../reminders/standing';
import { lastLoggedText, reminderTitle, timingText } from '../../reminders/wording';
import type { Child } from '../../types';
import { useStyles } from './styles';

const ReminderRow: React.FC<{ child: Child; standing: Standing }> = ({ child, standing }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const time = useTimeText();
  const { reminder, overdue, snoozedUntil, nextFireAt } = standing;
  const title = reminderTitle(reminder);
  return (
    <Card style={[styles.card, layout.wrapToEnd]}>
      <View style={layout.grow}>
        <View style={styles.reminderTitle}>
          <AppText strong>{title}</AppText>
          {overdue && <OverdueBadge />}
        </View>
        {overdue && (
          <AppText tone="overdue">{`Was due ${time.when(overdue.at)}, ${lastLoggedText(standing, time.when)}`}</AppText>
        )}
        {nextFireAt !== undefined && (
          <AppText>{`${snoozedUntil ? 'Snoozed until' : 'Next:'} ${time.when(nextFireAt)}`}</AppText>
        )}
        <AppText size="small" tone="secondary">
          {timingText(reminder, time)}
        </AppText>
      </View>
      <View style={[layout.wrapToEnd, styles.reminderActions]}>
        <IconAction
          icon="pencil-outline"
          label={`Edit reminder: ${title}`}
          onPress={() => navigation.navigate('ReminderForm', { childId: child.id, reminderId: reminder.id })}
        />
        <ReminderActions child={child} standing={standing} />
      </View>
    </Card>
  );
};

export default ReminderRow;
