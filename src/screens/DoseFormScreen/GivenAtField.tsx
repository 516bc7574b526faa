import React from 'react';
import { View } from 'react-native';
import { ActionButton, Chips, InstantField, layout } from '../../components';
import { FUTURE_ALLOWANCE, MINUTE } from '../../constants/limits';
import { sameTimeYesterday } from '../../doses/doseForm';
import { useServices, useTimeText } from '../../hooks';
import { durationText } from '../../utils/timeText';

const MINUTES_AGO = [0, 15, 30, 60];

interface Props {
  value: number;
  error?: string;
  onChange: (changes: { givenAt: number; timeIsNow: boolean }) => void;
}

const GivenAtField: React.FC<Props> = ({ value, error, onChange }) => {
  const { clock } = useServices().device;
  const time = useTimeText();
  const moment = clock();
  const yesterday = sameTimeYesterday(value, moment);
  const pick = (givenAt: number): void => onChange({ givenAt, timeIsNow: false });
  return (
    <View style={layout.stack}>
      <InstantField
        label="Given at"
        value={value}
        aside={value > moment.now + FUTURE_ALLOWANCE ? undefined : time.elapsed(value)}
        error={error}
        onChange={pick}
      />
      {yesterday !== null && (
        <ActionButton
          kind="tonal"
          icon="history"
          label={`Make it yesterday, ${time.weekdayClock(yesterday)}`}
          onPress={() => pick(yesterday)}
        />
      )}
      <Chips
        shortcuts={MINUTES_AGO.map(minutes => ({
          label: minutes ? `${durationText(minutes)} ago` : 'Now',
          onPress: () => onChange({ givenAt: clock().now - minutes * MINUTE, timeIsNow: minutes === 0 }),
        }))}
      />
    </View>
  );
};

export default React.memo(GivenAtField);
