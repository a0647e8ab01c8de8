import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SHEET_PADDING, SheetHeader } from '@/components/sheets/SheetHeader';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';

const PANEL_WIDTH = 396;
const MAX_PANEL_HEIGHT = 480;
/** Leaves the strip displays visible, where a move to a track shows. */
const TOP_MARGIN = 92;
const TOOLBAR_HEIGHT = 60;

interface FloatingPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A panel over the right of the surface, with no scrim, that stays above the keyboard. */
export function FloatingPanel({ title, onClose, children }: FloatingPanelProps): ReactElement {
  const scale = useColumnScale();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={TOOLBAR_HEIGHT}
      style={styles.stage}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.panel, { width: PANEL_WIDTH * scale, maxHeight: MAX_PANEL_HEIGHT * scale }]}
        onAccessibilityEscape={onClose}
      >
        <SheetHeader title={title} onClose={onClose} />
        <View style={styles.content}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flex: 1,
    maxWidth: '96%',
    marginTop: TOP_MARGIN,
    marginRight: 12,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    borderRadius: radii.sheet,
    backgroundColor: palette.surfaceCard,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.6)',
  },
  content: { flex: 1, gap: 12, paddingHorizontal: SHEET_PADDING, paddingBottom: SHEET_PADDING },
});
