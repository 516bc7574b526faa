import React from 'react';
import { View } from 'react-native';
import { Chips, layout, TextField } from '../../components';
import { recentPeople } from '../../doses/suggestions';
import { useRecordsOnce } from '../../hooks';
import { nameKey } from '../../utils/text';

interface Props {
  value: string;
  error?: string;
  onChange: (name: string) => void;
}

const GivenByField: React.FC<Props> = ({ value, error, onChange }) => {
  const others = useRecordsOnce(recentPeople).filter(name => nameKey(name) !== nameKey(value));
  return (
    <View style={layout.stack}>
      <TextField label="Given by" optional autoCapitalize="words" value={value} error={error} onChangeText={onChange} />
      <Chips shortcuts={others.map(name => ({ label: name, onPress: () => onChange(name) }))} />
    </View>
  );
};

export default GivenByField;
