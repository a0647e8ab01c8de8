import type { GridArrangement } from '@/core/controllers/grid/gridLayout';
import { isHalfPhone, type LayoutSize } from '@/hooks/useLayoutSize';

export type PanelPlacement = 'side' | 'below' | 'none';

export const TOOLBAR_HEIGHT = 60;
const MIN_SIDE_WINDOW_WIDTH = 1000;
/** How much longer than its other side the window must be to hold the cards and square pads. */
const MIN_SPARE_LENGTH = 240;

export function getPanelPlacement({ width, height, sizeClass }: LayoutSize): PanelPlacement {
  if (sizeClass !== 'regular') return 'none';
  if (width >= MIN_SIDE_WINDOW_WIDTH && width - height >= MIN_SPARE_LENGTH) return 'side';
  return height - width >= MIN_SPARE_LENGTH + TOOLBAR_HEIGHT ? 'below' : 'none';
}

export function getGridArrangement(layoutSize: LayoutSize): GridArrangement {
  if (isHalfPhone(layoutSize)) return 'compact';
  if (layoutSize.sizeClass === 'regular') return 'hardware';
  return layoutSize.sizeClass === 'compactPortrait' ? 'stacked' : 'flanked';
}
