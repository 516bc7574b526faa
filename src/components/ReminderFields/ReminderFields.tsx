import React, { type PropsWithChildren } from 'react';
import type { ScheduleDraft } from '../../reminders/scheduleForm';
import Segments from '../Segments';
import TextField from '../TextField';
import DailyFields from './DailyFields';
import IntervalFields from './IntervalFields';
import type { ScheduleProps } from './types';

const TYPES: { value: ScheduleDraft['type']; label: string }[] = [
  { value: 'afterInterval', label: 'After interval' },
  { value: 'fixedTimes', label: 'Fixed times' },
];

/** A reminder's schedule, in the Dose form and the Reminder form. `children` go between the type and the rest. */
const ReminderFields: React.FC<PropsWithChildren<ScheduleProps>> = ({ children, ...props }) => {
  const { draft, errors, onChange } = props;
  return (
    <>
      <Segments label="Reminder type" value={draft.type} options={TYPES} onChange={type => onChange({ type })} />
      {children}
      {draft.type === 'afterInterval' ? <IntervalFields {...props} /> : <DailyFields {...props} />}
      <TextField
        label="Label"
        optional
        value={draft.label}
        error={errors.label}
        onChangeText={label => onChange({ label })}
      />
    </>
  );
};

export default ReminderFields;
