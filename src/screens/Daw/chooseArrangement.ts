import type { DawArrangement } from '@/core/controllers/daw/layout/dawLayout';
import { isHalfPhone, type LayoutSize } from '@/hooks/useLayoutSize';

const MIN_EIGHT_STRIP_WIDTH = 552;
const MIN_MEDIUM_WIDTH = 780;
const MIN_WIDE_WIDTH = 1100;
/** In a shorter pane, full strips leave too little fader travel. */
const MIN_TABLET_HEIGHT = 640;

export function chooseArrangement(layoutSize: LayoutSize): DawArrangement {
  const { width, height } = layoutSize;
  if (isHalfPhone(layoutSize)) return 'square';
  if (width < MIN_EIGHT_STRIP_WIDTH) return 'portrait';
  if (height < MIN_TABLET_HEIGHT) return 'landscape';
  if (width < MIN_MEDIUM_WIDTH) return 'tall';
  return width < MIN_WIDE_WIDTH ? 'medium' : 'wide';
}
