import React from 'react';
import { View } from 'react-native';
import { MOST_DAILY_TIMES } from '../../constants/limits';
import ActionButton from '../ActionButton';
import DateTimeField from '../DateTimeField';
import ErrorText from '../ErrorText';
import { layout } from '../layout';
import type { ScheduleProps } from './types';

const DailyFields: React.FC<ScheduleProps> = ({ draft: { times, endDate }, errors, onChange }) => (
  <>
    <View style={layout.stack}>
      {times.map((time, row) => (
        <DateTimeField
          key={row}
          mode="time"
          label={`Time ${row + 1}`}
          value={time}
          onChange={picked => onChange({ times: times.map((other, index) => (index === row ? picked : other)) })}
          onRemove={times.length > 1 ? () => onChange({ times: times.filter((_, index) => index !== row) }) : undefined}
        />
      ))}
      {errors.times && <ErrorText message={errors.times} />}
      {times.length < MOST_DAILY_TIMES && (
        <ActionButton
          kind="plain"
          icon="plus"
          label="Add time"
          onPress={() => onChange({ times: [...times, ''] })}
          style={layout.atStart}
        />
      )}
    </View>
    <DateTimeField
      mode="date"
      label="End date"
      optional
      value={endDate}
      text={endDate ? undefined : 'None'}
      error={errors.endDate}
      onChange={picked => onChange({ endDate: picked })}
      onRemove={endDate ? () => onChange({ endDate: '' }) : undefined}
    />
  </>
);

export default DailyFields;
