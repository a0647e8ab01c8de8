import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '@/hooks/useAppContext';
import { palette, spacing } from '@/theme/tokens';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { NoticeBanner } from '@/components/notices/NoticeBanner';

/** Reports failed writes and unreadable records. It takes its own space, so it covers no control. */
export function StorageBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { writeFailure, damagedRecordNames, retryWrites, dismissDamage } = useAppStore(
    'storage',
    (state) => state
  );
  if (writeFailure === undefined && damagedRecordNames.length === 0) return null;
  const padding = {
    paddingBottom: insets.bottom + spacing.sm,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };
  return (
    <View style={[styles.container, padding]}>
      <ChromeTextScale>
        {writeFailure === undefined ? (
          <NoticeBanner
            tone="warning"
            title={`Could not read ${damagedRecordNames.join(' and ')}`}
            message="The defaults are in use. Your controllers are not affected."
            onDismiss={dismissDamage}
          />
        ) : (
          <NoticeBanner
            tone="error"
            title="Your latest changes are not saved"
            message={`Free some storage space and retry before you close the app. The system says: ${writeFailure}.`}
            action={{ label: 'Retry', onPress: () => void retryWrites() }}
          />
        )}
      </ChromeTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm, backgroundColor: palette.surfaceBase },
});
