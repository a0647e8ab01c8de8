import { getBounds, type Rect, type Size } from '@/core/surface/geometry';
import type { DawSettings } from '../dawSettings';
import type { Arrangement } from './arrangement';
import type { DawViewState } from './elements';
import {
  arrangeLandscape,
  arrangePortrait,
  arrangePortraitExtender,
  arrangeSquare,
} from './phoneLayout';
import { arrangeMedium, arrangeTabletExtender, arrangeWide } from './tabletLayout';

/**
 * `wide` has the side panel; the others keep it behind More. `tall` is `medium` with narrow strips,
 * for half of a tablet. `square` is half of a phone.
 */
export type DawArrangement = 'wide' | 'medium' | 'tall' | 'portrait' | 'landscape' | 'square';

export type DawLayout = Size & Arrangement;

/** A smaller area shows the layout scaled down. */
const MIN_SIZES: Record<DawArrangement, Size> = {
  wide: { width: 1076, height: 720 },
  medium: { width: 780, height: 560 },
  tall: { width: 536, height: 700 },
  portrait: { width: 340, height: 620 },
  landscape: { width: 700, height: 296 },
  square: { width: 374, height: 334 },
};

/** The More panel needs more room than the four strips that it replaces. */
const MIN_SQUARE_MORE_SIZE: Size = { width: 470, height: 370 };

/** An area that exceeds this in both directions shows the layout scaled up. */
const MAX_SIZE: Size = { width: 1160, height: 780 };

function arrangeElements(
  arrangement: DawArrangement,
  bounds: Rect,
  view: DawViewState,
  settings: DawSettings
): Arrangement {
  const { isExtender } = settings;
  switch (arrangement) {
    case 'wide':
      return isExtender ? arrangeTabletExtender(bounds) : arrangeWide(bounds, view, settings);
    case 'medium':
    case 'tall':
      return isExtender ? arrangeTabletExtender(bounds) : arrangeMedium(bounds, view);
    case 'portrait':
      return isExtender ? arrangePortraitExtender(bounds, view) : arrangePortrait(bounds, view);
    case 'landscape':
      return arrangeLandscape(bounds, view, isExtender);
    case 'square':
      return arrangeSquare(bounds, view, isExtender);
  }
}

/** Lays the surface out with the proportions of `area`. The result is in scene coordinates. */
export function layoutDawSurface(
  arrangement: DawArrangement,
  area: Size,
  view: DawViewState,
  settings: DawSettings
): DawLayout {
  const getScale = ({ width, height }: Size): number =>
    Math.min(area.width / width, area.height / height);
  const isSquareMore = arrangement === 'square' && view.showsMore && !settings.isExtender;
  const minSize = isSquareMore ? MIN_SQUARE_MORE_SIZE : MIN_SIZES[arrangement];
  const scale = Math.min(getScale(minSize), Math.max(1, getScale(MAX_SIZE)));
  const size = { width: area.width / scale, height: area.height / scale };
  return { ...size, ...arrangeElements(arrangement, getBounds(size), view, settings) };
}
