import { NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import React, { useEffect, useMemo, useState } from 'react';
import { layout } from '../components';
import { navigatorTheme } from '../constants/libraryThemes';
import { useLook, useServices, useSignal } from '../hooks';
import ChildDetailScreen from '../screens/ChildDetailScreen';
import ChildFormScreen from '../screens/ChildFormScreen';
import DisclaimerScreen from '../screens/DisclaimerScreen';
import DoseFormScreen from '../screens/DoseFormScreen';
import EraseScreen from '../screens/EraseScreen';
import ExportScreen from '../screens/ExportScreen';
import ImportScreen from '../screens/ImportScreen';
import PresetFormScreen from '../screens/PresetFormScreen';
import ReminderFormScreen from '../screens/ReminderFormScreen';
import { childTable } from '../storage/children';
import TabNavigator from './TabNavigator';
import type { RootRoutes } from './types';

const Stack = createStackNavigator<RootRoutes>();

const RootNavigator: React.FC = () => {
  const { scheme, reducedMotion } = useLook();
  const { store, taps } = useServices();
  const navigator = useNavigationContainerRef<RootRoutes>();
  const theme = useMemo(() => navigatorTheme(scheme), [scheme]);
  const [ready, setReady] = useState(false);
  const [tap] = useSignal(taps);

  // A tapped alert is pushed, so that a form being filled in stays beneath it.
  useEffect(() => {
    if (ready && tap) {
      taps.set(taps.get().slice(1));
      const alreadyOpen = JSON.stringify(navigator.getCurrentRoute()?.params) === JSON.stringify(tap);
      if (!alreadyOpen && store.read(records => childTable.find(records, tap.childId))) {
        navigator.dispatch(StackActions.push('DoseForm', tap));
      }
    }
  }, [ready, tap, taps, store, navigator]);

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: layout.fill, ...(reducedMotion && { animation: 'none' }) }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
        <Stack.Screen name="ChildForm" component={ChildFormScreen} />
        <Stack.Screen name="DoseForm" component={DoseFormScreen} />
        <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        <Stack.Screen name="PresetForm" component={PresetFormScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="Erase" component={EraseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
