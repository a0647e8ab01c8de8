import type { GridArrangement } from '@/core/controllers/grid/gridLayout';
import { isHalfPhone, type LayoutSize } from '@/hooks/window/useLayoutSize';

const MIN_SIDE_WINDOW_WIDTH = 1000;
/** How much longer than its other side the window must be to hold a panel and square pads. */
const MIN_SPARE_LENGTH = 240;

export function hasRoomForPanel({ width, height, sizeClass }: LayoutSize): boolean {
  return (
    sizeClass === 'regular' && width >= MIN_SIDE_WINDOW_WIDTH && width - height >= MIN_SPARE_LENGTH
  );
}

export function getGridArrangement(layoutSize: LayoutSize): GridArrangement {
  if (isHalfPhone(layoutSize)) return 'compact';
  if (layoutSize.sizeClass === 'regular') return 'hardware';
  return layoutSize.sizeClass === 'compactPortrait' ? 'stacked' : 'flanked';
}
