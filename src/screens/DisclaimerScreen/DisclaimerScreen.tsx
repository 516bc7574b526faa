import React from 'react';
import { ScrollView } from 'react-native';
import { Disclaimer, layout, Screen } from '../../components';

const DisclaimerScreen: React.FC = () => (
  <Screen title="Disclaimer">
    <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
      <Disclaimer />
    </ScrollView>
  </Screen>
);

export default DisclaimerScreen;
