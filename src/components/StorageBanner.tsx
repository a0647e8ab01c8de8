import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '@/hooks/useAppContext';
import { palette, spacing } from '@/theme/tokens';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { NoticeBanner } from '@/components/notices/NoticeBanner';

function useStorageNotice(): ComponentProps<typeof NoticeBanner> | undefined {
  const storage = useAppStore('storage', (state) => state);
  const { writeFailure, newerRecordNames, damagedRecordNames } = storage;
  if (writeFailure !== undefined) {
    return {
      tone: 'error',
      title: 'Your latest changes are not saved',
      message: `Free some storage space and retry before you close the app. The system says: ${writeFailure}.`,
      action: { label: 'Retry', onPress: () => void storage.retryWrites() },
    };
  }
  if (newerRecordNames.length > 0) {
    return {
      tone: 'warning',
      icon: 'update',
      title: `Update the app to use ${newerRecordNames.join(' and ')}`,
      message:
        'A newer version of Faderloom saved this data, and it is kept as it is. Until you update, changes to it last only while the app is open.',
      onDismiss: storage.dismissNewerData,
    };
  }
  if (damagedRecordNames.length === 0) return undefined;
  return {
    tone: 'warning',
    title: `Could not read ${damagedRecordNames.join(' and ')}`,
    message: 'The app continues without this data. Nothing else is affected.',
    onDismiss: storage.dismissDamage,
  };
}

/** Reports failed writes and unreadable records. It takes its own space, so it covers no control. */
export function StorageBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const notice = useStorageNotice();
  if (!notice) return null;
  const padding = {
    paddingBottom: insets.bottom + spacing.sm,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };
  return (
    <View style={[styles.container, padding]}>
      <ChromeTextScale>
        <NoticeBanner {...notice} />
      </ChromeTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm, backgroundColor: palette.surfaceBase },
});
