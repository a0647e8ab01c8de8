import { clamp } from '@/core/common/math';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';
import { useScreenMargins } from './ScreenFrame';

export interface CardLayout {
  columnCount: number;
  cardWidth: number;
  gap: number;
  isCompact: boolean;
}

const MIN_CARD_WIDTHS = { regular: 240, compactPortrait: 136, compactLandscape: 160 };

/** The columns of preview cards that fill the width of a ScreenFrame. */
export function useCardLayout(maxRegularColumnCount = 6): CardLayout {
  const { width, sizeClass } = useLayoutSize();
  const { paddingLeft, paddingRight } = useScreenMargins();
  const isCompact = sizeClass !== 'regular';
  const gap = isCompact ? 10 : spacing.md;
  const availableWidth = width - paddingLeft - paddingRight + gap;
  const minCardWidth = MIN_CARD_WIDTHS[sizeClass] * useColumnScale();
  const fittingCount = Math.floor(availableWidth / (minCardWidth + gap));
  const columnCount = clamp(fittingCount, 1, isCompact ? 4 : maxRegularColumnCount);
  return { columnCount, cardWidth: Math.floor(availableWidth / columnCount - gap), gap, isCompact };
}
