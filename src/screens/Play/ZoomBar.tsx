import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TOOLBAR_FONT_SCALE, ToolbarButton } from '@/components/surfaceFrame/ToolbarButton';
import { palette, spacing } from '@/theme/tokens';

/** The extent of the bar across its length: beside the surface, and below it. */
export const ZOOM_BAR_WIDTH = 132;
export const ZOOM_BAR_HEIGHT = 88;
export const ZOOM_BAR_PADDING = 6;

interface ZoomBarProps {
  isBeside: boolean;
  /** The page is wide and its area tall, or the reverse. */
  suggestsRotation: boolean;
  /** Present while zoomed. */
  overview?: ReactNode;
  onToggle: () => void;
}

export function ZoomBar({
  isBeside,
  suggestsRotation,
  overview,
  onToggle,
}: ZoomBarProps): ReactElement {
  return (
    <View style={[styles.bar, isBeside ? styles.beside : styles.below]}>
      {overview ?? (
        <AppText
          variant="label"
          color={palette.textSecondary}
          maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
          style={[styles.hint, isBeside && styles.centeredText]}
        >
          {suggestsRotation ? 'Too small? Turn your device.' : 'Controls too small?'}
        </AppText>
      )}
      <ToolbarButton
        icon={overview ? 'fit-to-screen-outline' : 'magnify-plus-outline'}
        label={overview ? 'Fit page' : 'Zoom in'}
        showsLabel
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: ZOOM_BAR_PADDING,
  },
  beside: { width: ZOOM_BAR_WIDTH },
  below: { height: ZOOM_BAR_HEIGHT, flexDirection: 'row' },
  hint: { flexShrink: 1, lineHeight: 17 },
  centeredText: { textAlign: 'center' },
});
