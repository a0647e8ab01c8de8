import { DarkTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ToastOutlet } from '@/components/notices/ToastOutlet';
import { SheetOutlet } from '@/components/sheets/SheetOutlet';
import { StorageBanner } from '@/components/StorageBanner';
import { ReducedMotionContext, useSystemReducedMotion } from '@/hooks/window/useIsMotionReduced';
import { ConnectionSetupScreen } from '@/screens/ConnectionSetup/ConnectionSetupScreen';
import { ControllerConnectionsScreen } from '@/screens/Connections/ControllerConnectionsScreen';
import { InvitationPrompt } from '@/screens/Connections/InvitationPrompt';
import { EditorScreen } from '@/screens/Editor/EditorScreen';
import { GuideScreen } from '@/screens/Guides/GuideScreen';
import { ImportScreen } from '@/screens/Import/ImportScreen';
import { MonitorScreen } from '@/screens/Monitor/MonitorScreen';
import { NewControllerScreen } from '@/screens/NewController/NewControllerScreen';
import { NotesScreen } from '@/screens/Notes/NotesScreen';
import { UpgradeScreen } from '@/screens/Plans/UpgradeScreen';
import { PresetsScreen } from '@/screens/Presets/PresetsScreen';
import { SetListsScreen } from '@/screens/SetLists/SetListsScreen';
import { RemoteScreen } from '@/screens/Remote/RemoteScreen';
import { LicensesScreen } from '@/screens/Settings/LicensesScreen';
import { SurfaceScreen } from '@/screens/Surface/SurfaceScreen';
import { TemplateSettingsScreen } from '@/screens/TemplateSettings/TemplateSettingsScreen';
import { palette } from '@/theme/tokens';
import { LinkHandler } from './LinkHandler';
import type { StackRoutes } from '@/routes/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.accent, background: palette.surfaceBase },
};

/** Swipe-back would take a touch from a control, so these screens are left through a button. */
const TOUCH_SURFACE_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function WindowNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const isMotionReduced = useSystemReducedMotion();
  const animation = isMotionReduced ? 'fade' : 'default';
  return (
    <ReducedMotionContext value={isMotionReduced}>
      <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
        <ToastOutlet>
          <SheetOutlet>
            <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="NewController" component={NewControllerScreen} />
              <Stack.Screen
                name="Surface"
                component={SurfaceScreen}
                options={TOUCH_SURFACE_OPTIONS}
              />
              <Stack.Screen
                name="Editor"
                component={EditorScreen}
                options={TOUCH_SURFACE_OPTIONS}
              />
              <Stack.Screen name="Presets" component={PresetsScreen} />
              <Stack.Screen name="SetLists" component={SetListsScreen} />
              <Stack.Screen name="Notes" component={NotesScreen} />
              <Stack.Screen name="TemplateSettings" component={TemplateSettingsScreen} />
              <Stack.Screen name="ControllerConnections" component={ControllerConnectionsScreen} />
              <Stack.Screen name="Remote" component={RemoteScreen} />
              <Stack.Screen name="ConnectionSetup" component={ConnectionSetupScreen} />
              <Stack.Screen name="Monitor" component={MonitorScreen} />
              <Stack.Screen name="Upgrade" component={UpgradeScreen} />
              <Stack.Screen name="Guide" component={GuideScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="Licenses" component={LicensesScreen} />
            </Stack.Navigator>
            <LinkHandler />
            <InvitationPrompt />
          </SheetOutlet>
        </ToastOutlet>
        <StorageBanner />
      </NavigationContainer>
    </ReducedMotionContext>
  );
}
