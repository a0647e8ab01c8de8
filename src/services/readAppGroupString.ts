import { Platform } from 'react-native';

import { requireAppIntegration } from '@modules/app-integration/AppIntegrationModule';

/**
 * Reads a string from the user defaults that apps of one iOS app group share. `appGroupId` must be
 * among the app's entitlements. Undefined when `key` is absent, and always on Android.
 */
export function readAppGroupString(appGroupId: string, key: string): string | undefined {
  if (Platform.OS !== 'ios') return undefined;
  return requireAppIntegration().readAppGroupString(appGroupId, key) ?? undefined;
}
