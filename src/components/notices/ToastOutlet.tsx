import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceText } from '@/hooks/useAnnouncement';
import { type ShowToast, ToastContext, type ToastOptions } from '@/hooks/useToast';
import { ToastLayer, ToastLayerContext } from './ToastLayer';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

/** Provides `useToast` to one window, and draws its toast while no sheet is open. */
export function ToastOutlet({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  const showToast = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    []
  );
  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const action = toast?.action;
  const isDismissible = action !== undefined || toast?.tone === 'error';

  useEffect(() => {
    if (!toast) return;
    announceText(toast.message);
    const durationMs = isDismissible ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast, isDismissible]);

  function runAction(): void {
    setToast(undefined);
    action?.onPress();
  }

  const topSheetId = sheetIds.at(-1);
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
        <ToastLayerContext value={{ banner, topSheetId, registerSheet }}>
          {children}
        </ToastLayerContext>
        {banner && topSheetId === undefined && <ToastLayer banner={banner} edge="bottom" />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
