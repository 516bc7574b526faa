import React from 'react';
import { View } from 'react-native';
import { completions, namesUsed } from '../doses/suggestions';
import { quantityText } from '../doses/units';
import { useRecords } from '../hooks';
import { presetsForChild } from '../storage/presets';
import type { Preset } from '../types';
import { nameKey } from '../utils/text';
import Chips from './Chips';
import { layout } from './layout';
import TextField from './TextField';

interface Props {
  childId: string;
  value: string;
  error?: string;
  optional?: boolean;
  onChange: (name: string) => void;
  onPreset: (preset: Preset) => void;
}

const chipLabel = (preset: Preset): string =>
  [
    preset.name,
    preset.defaultAmount && quantityText(preset.defaultAmount, preset),
    preset.labelNote && `· ${preset.labelNote}`,
  ]
    .filter(Boolean)
    .join(' ');

/** The preset chips, the name field, and beneath it the names already used. */
const MedicineField: React.FC<Props> = ({ childId, value, error, optional, onChange, onPreset }) => {
  const presets = useRecords(presetsForChild, childId);
  const names = useRecords(namesUsed, childId);
  const onAChip = new Set(value ? [] : presets.map(preset => nameKey(preset.name)));
  const suggested = completions(
    names.filter(name => !onAChip.has(nameKey(name))),
    value,
  );
  return (
    <>
      <Chips
        shortcuts={presets.map(preset => ({
          label: chipLabel(preset),
          onPress: () => onPreset(preset),
        }))}
      />
      <View style={layout.stack}>
        <TextField label="Medicine name" optional={optional} value={value} error={error} onChangeText={onChange} />
        <Chips shortcuts={suggested.map(name => ({ label: name, onPress: () => onChange(name) }))} />
      </View>
    </>
  );
};

export default React.memo(MedicineField);
