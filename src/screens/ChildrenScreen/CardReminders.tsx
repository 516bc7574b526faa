import React from 'react';
import { View } from 'react-native';
import type { ChildOverview } from '../../children/overview';
import { AppText, IconLine, layout, ReminderActions } from '../../components';
import { useTimeText } from '../../hooks';
import { lastLoggedText, reminderTitle } from '../../reminders/wording';
import { capitalised, listed } from '../../utils/text';
import { useStyles } from './styles';

/** Everything overdue, and then whatever rings next. */
const CardReminders: React.FC<Omit<ChildOverview, 'lastDoses'>> = ({ child, standings }) => {
  const styles = useStyles();
  const time = useTimeText();
  const nextAt = Math.min(...standings.map(standing => standing.nextFireAt ?? Infinity));
  const next = standings
    .filter(standing => standing.nextFireAt === nextAt)
    .map(({ reminder, snoozedUntil }) => reminderTitle(reminder) + (snoozedUntil ? ' (snoozed)' : ''));
  return (
    <>
      {standings.map(
        standing =>
          standing.overdue && (
            <View key={standing.reminder.id} style={styles.divided}>
              <View>
                <AppText strong tone="overdue">
                  {`${reminderTitle(standing.reminder)} was due ${time.when(standing.overdue.at)}`}
                </AppText>
                <AppText size="small" tone="secondary">
                  {capitalised(lastLoggedText(standing, time.when))}
                </AppText>
              </View>
              <View style={layout.wrapToEnd}>
                <ReminderActions child={child} standing={standing} />
              </View>
            </View>
          ),
      )}
      {next.length > 0 && (
        <View style={styles.divided}>
          <IconLine icon="bell-outline">{`Next: ${listed(next)} ${time.when(nextAt)}`}</IconLine>
        </View>
      )}
    </>
  );
};

export default CardReminders;
