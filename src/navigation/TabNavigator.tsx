import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppContext';
import { ConnectionsScreen } from '@/screens/Connections/ConnectionsScreen';
import { GuidesScreen } from '@/screens/Guides/GuidesScreen';
import { LibraryScreen } from '@/screens/Library/LibraryScreen';
import { PlansScreen } from '@/screens/Plans/PlansScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { MainTabBar } from './MainTabBar';
import type { TabRoutes } from '@/routes/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  // The other tabs would show defaults and save them over the records that could not be read.
  const hasStartupFailed = useAppStore('startup', ({ status }) => status === 'failed');
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !hasStartupFailed && <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Connections" component={ConnectionsScreen} />
      <Tabs.Screen name="Guides" component={GuidesScreen} />
      <Tabs.Screen name="Plans" component={PlansScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
