import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ShowToast, ToastContext, type ToastOptions } from '../../hooks/useToast';
import { palette, sizes, spacing } from '../../theme/tokens';
import { NoticeBanner } from './NoticeBanner';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

/** Provides `useToast` to one window and draws its toast above the tab bar. */
export function ToastOutlet({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const showToast = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    []
  );
  const action = toast?.action;
  const needsAttention = action !== undefined || toast?.tone === 'error';

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast, needsAttention]);

  function runAction(): void {
    setToast(undefined);
    action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.layer,
            !needsAttention && styles.passiveLayer,
            { bottom: insets.bottom + sizes.tabBar + spacing.md },
          ]}
        >
          <NoticeBanner
            tone={toast.tone}
            message={toast.message}
            action={action && { ...action, onPress: runAction }}
            onDismiss={needsAttention ? () => setToast(undefined) : undefined}
            style={styles.toast}
          />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // A toast without buttons must not take touches from the controls below it.
  passiveLayer: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    backgroundColor: palette.surfaceControl,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
});
