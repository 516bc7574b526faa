import React from 'react';
import { FUTURE_ALLOWANCE } from '../constants/limits';
import { useServices, useTimeText } from '../hooks';
import { latestInstantAt, parseWall, wallAt, wallMinuteText } from '../utils/wallTime';
import DateTimeField from './DateTimeField';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  value: number;
  aside?: string;
  onChange: (instant: number) => void;
}

/** A date and time. The instant is rebuilt from local fields only when another minute has been picked. */
const InstantField: React.FC<Props> = ({ value, onChange, ...field }) => {
  const { now, zone } = useServices().device.clock();
  const time = useTimeText();
  return (
    <DateTimeField
      {...field}
      mode="datetime"
      value={wallMinuteText(wallAt(value, zone))}
      text={`${time.day(value)} ${time.clock(value)}`}
      onChange={picked => onChange(latestInstantAt(parseWall(picked), zone, now + FUTURE_ALLOWANCE))}
    />
  );
};

export default InstantField;
