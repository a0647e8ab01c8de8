import type { DawArrangement } from '@/core/controllers/daw/layout/dawLayout';
import { MAX_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import { isHalfPhone, type LayoutSize } from '@/hooks/window/useLayoutSize';

const MIN_EIGHT_STRIP_WIDTH = 552;
const MIN_MEDIUM_WIDTH = 780;
const MIN_WIDE_WIDTH = 1100;
const MIN_SIXTEEN_STRIP_WIDTH = 1140;
/** In a shorter pane, full strips leave too little fader travel. */
const MIN_TABLET_HEIGHT = 640;

export function chooseArrangement(layoutSize: LayoutSize, stripCount: number): DawArrangement {
  const { width, height } = layoutSize;
  if (isHalfPhone(layoutSize)) return 'square';
  if (width < MIN_EIGHT_STRIP_WIDTH) return 'portrait';
  if (height < MIN_TABLET_HEIGHT) return 'landscape';
  if (width < MIN_MEDIUM_WIDTH) return 'tall';
  if (stripCount === MAX_STRIP_COUNT && width >= MIN_SIXTEEN_STRIP_WIDTH) return 'sixteen';
  return width < MIN_WIDE_WIDTH ? 'medium' : 'wide';
}
