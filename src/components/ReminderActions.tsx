import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useActions, useTimeText } from '../hooks';
import { skipOccurrence } from '../reminders/actions';
import type { Standing } from '../reminders/standing';
import { reminderTitle } from '../reminders/wording';
import type { Child } from '../types';
import ActionButton from './ActionButton';

/** Skip, for a reminder's first unanswered occurrence, and "Log now" once that has come due. */
const ReminderActions: React.FC<{ child: Child; standing: Standing }> = ({ child, standing }) => {
  const navigation = useNavigation();
  const { perform } = useActions();
  const time = useTimeText();
  const { reminder, current, open } = standing;
  const [{ key, at }] = open;
  const subject = `${reminderTitle(reminder)} at ${time.when(at)} for ${child.name}`;
  return (
    <>
      <ActionButton
        kind="tonal"
        label="Skip"
        about={subject}
        onPress={() => perform(tx => skipOccurrence(tx, reminder.id, key), `Skipped the ${time.when(at)} reminder`)}
      />
      {current && (
        <ActionButton
          label="Log now"
          about={`${reminderTitle(reminder)} for ${child.name}`}
          onPress={() =>
            navigation.navigate('DoseForm', { childId: child.id, reminderId: reminder.id, occurrence: key })
          }
        />
      )}
    </>
  );
};

export default ReminderActions;
