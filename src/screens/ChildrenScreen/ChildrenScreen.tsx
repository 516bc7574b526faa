import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import { familyOverview } from '../../children/overview';
import { ActionButton, AlertBanners, EmptyState, TabScreen } from '../../components';
import { useRecords } from '../../hooks';
import ChildCard from './ChildCard';
import { useStyles } from './styles';

const ChildrenScreen: React.FC = () => {
  const navigation = useNavigation();
  const styles = useStyles();
  const family = useRecords(familyOverview);
  const addChild = (): void => navigation.navigate('ChildForm', {});
  const importButton = (
    <ActionButton
      kind="plain"
      icon="content-paste"
      label="Add from a summary"
      onPress={() => navigation.navigate('Import')}
    />
  );

  return (
    <TabScreen title="Children" add={{ label: 'Add child', onPress: addChild }}>
      <AlertBanners />
      {family.map(overview => (
        <ChildCard key={overview.child.id} {...overview} />
      ))}
      {family.length > 0 ? (
        <View style={styles.handover}>
          <ActionButton
            kind="plain"
            icon="export-variant"
            label="Export summary"
            onPress={() => navigation.navigate('Export', {})}
          />
          {importButton}
        </View>
      ) : (
        <EmptyState icon="teddy-bear" title="No children yet" message="Each child gets their own log and reminders.">
          <ActionButton large label="Add your first child" onPress={addChild} />
          {importButton}
        </EmptyState>
      )}
    </TabScreen>
  );
};

export default ChildrenScreen;
