import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '@/theme/tokens';
import { cardStyles } from './OutlinedCard';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export const PREVIEW_ASPECT_RATIO = 3 / 2;

interface PreviewCardProps extends SpringPressableProps {
  /** Fills the dark 3:2 area above the children. */
  preview: ReactNode;
  /** Puts the preview beside the children. A child of full width goes below both. */
  isHorizontal?: boolean;
}

export function PreviewCard({
  preview,
  isHorizontal = false,
  style,
  children,
  ...pressableProps
}: PreviewCardProps): ReactElement {
  return (
    <SpringPressable
      pressedScale={0.985}
      {...pressableProps}
      style={[cardStyles.outline, styles.card, isHorizontal && styles.horizontalCard, style]}
    >
      <View aria-hidden style={[styles.backdrop, isHorizontal && styles.sideBackdrop]}>
        <View style={styles.preview}>{preview}</View>
      </View>
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  horizontalCard: { flexDirection: 'row', flexWrap: 'wrap' },
  backdrop: { backgroundColor: palette.surfaceSunken, pointerEvents: 'none' },
  sideBackdrop: { width: '48%', justifyContent: 'center' },
  preview: { width: '100%', aspectRatio: PREVIEW_ASPECT_RATIO, padding: spacing.sm },
});
