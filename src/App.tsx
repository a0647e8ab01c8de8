import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LayoutSizeProvider } from '@/components/layout/LayoutSizeProvider';
import { RootErrorBoundary } from '@/components/RootErrorBoundary';
import { AppContext } from '@/hooks/useAppContext';
import { WindowNavigator } from '@/navigation/WindowNavigator';
import type { AppServices } from '@/services/AppServices';
import { MAIN_WINDOW_ID } from '@/services/windows/WindowService';
import { getAppStores } from '@/stores/appStores';
import { fontAssets } from '@/theme/fontAssets';
import { palette } from '@/theme/tokens';

export interface AppProps {
  services: AppServices;
  windowId?: string;
  /** The screens that this window starts on. Absent: the Library. */
  initialState?: InitialState;
}

/** One window. Windows that receive the same `services` share their stores and ports. */
export function App({ services, windowId = MAIN_WINDOW_ID, initialState }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const context = useMemo(
    () => ({ services, stores: getAppStores(services), windowId }),
    [services, windowId]
  );
  useEffect(() => void context.stores.startup.getState().start(), [context]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <AppContext value={context}>
          <LayoutSizeProvider>
            <RootErrorBoundary>
              {(areFontsLoaded || fontError) && <WindowNavigator initialState={initialState} />}
            </RootErrorBoundary>
          </LayoutSizeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.surfaceBase } });
