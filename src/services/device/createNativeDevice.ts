import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import type { DeviceService, HapticKind } from './DeviceService';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

async function getActionTimeoutMs(defaultTimeoutMs: number): Promise<number | undefined> {
  // A screen reader's user needs unlimited time to reach the button (WCAG 2.2.1).
  if (await AccessibilityInfo.isScreenReaderEnabled()) return undefined;
  // Android's "Time to take action" setting. iOS returns the argument.
  return AccessibilityInfo.getRecommendedTimeoutMillis(defaultTimeoutMs);
}

export function createNativeDevice(): DeviceService {
  // By default NetInfo requests a remote address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let keepAwakeCount = 0;
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    appVersion: Constants.expoConfig?.version ?? '',
    playHaptic: (kind) => void HAPTICS[kind](),
    keepAwake() {
      const tag = `surface-${keepAwakeCount++}`;
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    watchOnline: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    getActionTimeoutMs,
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
