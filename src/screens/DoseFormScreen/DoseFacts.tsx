import React from 'react';
import { View } from 'react-native';
import { AppText, IconLine } from '../../components';
import { medicineFacts } from '../../doses/facts';
import { doseText, quantityText } from '../../doses/units';
import { useRecords, useServices, useTimeText } from '../../hooks';
import { previewWithDose } from '../../reminders/preview';
import { checkSchedule } from '../../reminders/scheduleForm';
import type { Standing } from '../../reminders/standing';
import { ringTimesText } from '../../reminders/wording';
import type { Records } from '../../storage/store';
import { counted, nameKey } from '../../utils/text';
import type { DoseFormDraft } from './draft';
import { styles } from './styles';

const TIMES_SHOWN = 4;

const reminderPreview = (
  records: Records,
  draft: DoseFormDraft | null,
  shortestIntervalMin: number,
): Standing | null => {
  const schedule = draft && checkSchedule(draft, { ...records, shortestIntervalMin }).value;
  return schedule ? previewWithDose(records, draft, schedule) : null;
};

/** What the log already says about this medicine, and when the reminder would ring. Facts only, never a judgement. */
const DoseFacts: React.FC<{ draft: DoseFormDraft; remind: boolean }> = ({ draft, remind }) => {
  const { shortestIntervalMin } = useServices().device;
  const time = useTimeText();
  const medicineKey = nameKey(draft.medicineName);
  const { lastDose, dosesIn24h } = useRecords(medicineFacts, draft.childId, medicineKey);
  const preview = useRecords(reminderPreview, remind ? draft : null, shortestIntervalMin);
  const ringTimes = preview && ringTimesText(preview, time, TIMES_SHOWN);

  const what = lastDose && (medicineKey ? quantityText(lastDose.amount, lastDose) : doseText(lastDose));
  const by = lastDose?.givenBy ? `, given by ${lastDose.givenBy}` : '';
  return (
    <View style={styles.facts}>
      {lastDose ? (
        <AppText size="small" tone="secondary">
          <AppText strong>{`Last dose ${time.elapsed(lastDose.givenAt)}`}</AppText>
          {` (${what}${by})`}
        </AppText>
      ) : (
        <AppText strong>{medicineKey ? 'Nothing logged under this name yet' : 'No doses logged yet'}</AppText>
      )}
      {medicineKey !== '' && (
        <AppText size="small" tone="secondary">
          {`${counted(dosesIn24h, 'dose')} of this medicine in the last 24 h`}
        </AppText>
      )}
      {preview && (
        <IconLine icon={ringTimes ? 'bell-outline' : 'bell-off-outline'} tone="text">
          {ringTimes ? `Reminder at ${ringTimes}` : 'This reminder has no time left to ring'}
        </IconLine>
      )}
    </View>
  );
};

export default DoseFacts;
