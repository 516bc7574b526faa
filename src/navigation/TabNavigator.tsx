import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React, { type ReactElement } from 'react';
import ChildrenScreen from '../screens/ChildrenScreen';
import PresetsScreen from '../screens/PresetsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import CapsuleBar from './CapsuleBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderBar = (props: BottomTabBarProps): ReactElement => <CapsuleBar {...props} />;

const TabNavigator: React.FC = () => (
  <Tab.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Children" component={ChildrenScreen} />
    <Tab.Screen name="Presets" component={PresetsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
