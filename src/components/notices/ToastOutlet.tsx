import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceText } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { type ShowToast, ToastContext, type ToastOptions } from '@/hooks/useToast';
import { ToastLayer, ToastLayerContext } from './ToastLayer';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

/** Provides `useToast` to one window, and draws its toast while no sheet is open. */
export function ToastOutlet({ children }: PropsWithChildren): ReactElement {
  const { device } = useAppContext().services;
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
    let isShown = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleClose(timeoutMs: number | undefined): void {
      if (isShown && timeoutMs !== undefined)
        timer = setTimeout(() => setToast(undefined), timeoutMs);
    }
    if (toast.action) void device.getActionTimeoutMs(LONG_DURATION_MS).then(scheduleClose);
    else scheduleClose(isDismissible ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [toast, isDismissible, device]);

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
