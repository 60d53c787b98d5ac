import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '../features/navigation/routes';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { MedicinesScreen } from '../screens/medicines/MedicinesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export const TabNavigator = (): ReactElement => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Calendar" component={CalendarScreen} />
    <Tabs.Screen name="Medicines" component={MedicinesScreen} />
    <Tabs.Screen name="Family" component={FamilyScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);
