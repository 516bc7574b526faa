import React from 'react';
import { View } from 'react-native';
import { Chips, InstantField, layout } from '../../components';
import { MINUTE } from '../../constants/limits';
import { useRecords, useServices } from '../../hooks';
import { firstGivenAt } from '../../storage/doses';

/** With no end, the range runs up to now. */
export interface Bounds {
  from: number;
  to?: number;
}

interface Props {
  /** Empty for all children. */
  childId: string;
  bounds: Bounds;
  backwards: boolean;
  onChange: (bounds: Bounds) => void;
}

const CustomRange: React.FC<Props> = ({ childId, bounds, backwards, onChange }) => {
  const { now } = useServices().device.clock();
  const first = Math.min(useRecords(firstGivenAt, childId || null) ?? now, now);
  return (
    <View style={layout.stack}>
      <InstantField label="From" value={bounds.from} onChange={from => onChange({ ...bounds, from })} />
      <InstantField
        label="To"
        value={bounds.to ?? now}
        error={backwards ? 'The range ends before it starts' : undefined}
        onChange={minute => onChange({ ...bounds, to: minute + MINUTE - 1 })}
      />
      <Chips shortcuts={[{ label: 'All history', onPress: () => onChange({ from: first }) }]} />
    </View>
  );
};

export default CustomRange;
