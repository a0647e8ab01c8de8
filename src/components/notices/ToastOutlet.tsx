import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { announceText } from '@/hooks/useAnnouncement';
import { type ShowToast, ToastContext, type ToastOptions } from '@/hooks/useToast';
import { ToastLayer, ToastLayerContext } from './ToastLayer';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

/** react-native-web cannot detect one, and always reports true. */
async function detectScreenReader(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

/** Provides `useToast` to one window, and draws its toast while no sheet is open. */
export function ToastOutlet({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showToast = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    []
  );
  const action = toast?.action;
  const isDismissible = action !== undefined || toast?.tone === 'error';

  useEffect(() => {
    if (!toast) return;
    announceText(toast.message);
    const durationMs = isDismissible ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    // A screen reader's user needs unlimited time to reach the button (WCAG 2.2.1).
    if (toast.action) void detectScreenReader().then((isOn) => isOn && clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [toast, isDismissible]);

  function runAction(): void {
    setToast(undefined);
    action?.onPress();
  }

  const banner = toast && {
    ...toast,
    // The banner mounts again when a sheet opens or closes.
    isAnnounced: false,
    action: action && { ...action, onPress: runAction },
    onDismiss: isDismissible ? () => setToast(undefined) : undefined,
  };
  return (
    <ToastContext value={showToast}>
      <View style={styles.container}>
        <ToastLayerContext value={{ banner, setIsSheetOpen }}>{children}</ToastLayerContext>
        {banner && !isSheetOpen && <ToastLayer banner={banner} edge="bottom" />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
