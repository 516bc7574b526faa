import React from 'react';
import { View } from 'react-native';
import ErrorText from '../ErrorText';
import { layout } from '../layout';
import TextField from '../TextField';
import type { ScheduleProps } from './types';

const PARTS = [
  ['hours', 'Hours'],
  ['minutes', 'Minutes'],
] as const;

const IntervalFields: React.FC<ScheduleProps> = ({ draft, errors, onChange }) => (
  <>
    <View style={layout.stack}>
      <View style={layout.columns}>
        {PARTS.map(([part, label]) => (
          <TextField
            key={part}
            label={label}
            inputMode="numeric"
            value={draft[part]}
            invalid={Boolean(errors.intervalMin)}
            onChangeText={text => onChange({ [part]: text })}
            style={layout.grow}
          />
        ))}
      </View>
      {errors.intervalMin && <ErrorText message={errors.intervalMin} />}
    </View>
    <TextField
      label="Repeat count"
      optional
      placeholder="Once"
      inputMode="numeric"
      value={draft.repeatCount}
      error={errors.repeatCount}
      onChangeText={repeatCount => onChange({ repeatCount })}
    />
  </>
);

export default IntervalFields;
