import { createContext, type ReactElement, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '@/theme/tokens';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { NoticeBanner, type NoticeBannerProps } from './NoticeBanner';

export interface ToastLayerState {
  banner: NoticeBannerProps | undefined;
  setIsSheetOpen: (isOpen: boolean) => void;
}

export const ToastLayerContext = createContext<ToastLayerState | undefined>(undefined);

interface ToastLayerProps {
  banner: NoticeBannerProps;
  edge: 'top' | 'bottom';
}

export function ToastLayer({ banner, edge }: ToastLayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const position =
    edge === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + sizes.tabBar + spacing.md };
  return (
    <View style={[styles.layer, !banner.onDismiss && styles.passiveLayer, position]}>
      <ChromeTextScale>
        <NoticeBanner {...banner} messageColor={palette.textPrimary} style={styles.toast} />
      </ChromeTextScale>
    </View>
  );
}

/** A native modal covers the window's toast, so the modal draws it, clear of a sheet's buttons. */
export function SheetToastLayer(): ReactElement | null {
  const { banner, setIsSheetOpen } = useContext(ToastLayerContext) ?? {};
  useEffect(() => {
    setIsSheetOpen?.(true);
    return () => setIsSheetOpen?.(false);
  }, [setIsSheetOpen]);
  return banner ? <ToastLayer banner={banner} edge="top" /> : null;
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
