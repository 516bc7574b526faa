import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { AppText, EmptyState, TabScreen } from '../../components';
import { useRecords } from '../../hooks';
import { allPresets } from '../../storage/presets';
import PresetList from './PresetList';

const PresetsScreen: React.FC = () => {
  const navigation = useNavigation();
  const presets = useRecords(allPresets);
  return (
    <TabScreen title="Presets" add={{ label: 'Add preset', onPress: () => navigation.navigate('PresetForm', {}) }}>
      {presets.length > 0 ? (
        <>
          <PresetList presets={presets} />
          <AppText size="small" tone="hint">
            Drag or tap a handle to reorder. Swipe left to delete.
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="pill"
          title="Presets appear here when you save one"
          message="Tick “Save as preset” when you log a dose, or add one with +. A preset fills in a dose with one tap."
        />
      )}
    </TabScreen>
  );
};

export default PresetsScreen;
