import React from 'react';
import { View } from 'react-native';
import { Chips, layout, TextField } from '../../components';
import { recentPeople } from '../../doses/suggestions';
import { useRecordsOnce } from '../../hooks';
import { nameKey } from '../../utils/text';

interface Props {
  value: string;
  error?: string;
  onChange: (changes: { givenBy: string }) => void;
}

const GivenByField: React.FC<Props> = ({ value, error, onChange }) => {
  const suggestedNames = useRecordsOnce(recentPeople).filter(name => nameKey(name) !== nameKey(value));
  const setGivenBy = (givenBy: string): void => onChange({ givenBy });
  return (
    <View style={layout.stack}>
      <TextField
        label="Given by"
        optional
        autoCapitalize="words"
        value={value}
        error={error}
        onChangeText={setGivenBy}
      />
      <Chips shortcuts={suggestedNames.map(name => ({ label: name, onPress: () => setGivenBy(name) }))} />
    </View>
  );
};

export default React.memo(GivenByField);
