import { getBounds, type Rect, type Size } from '@/core/surface/geometry';
import { UNIT_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import type { DawSettings } from '../dawSettings';
import type { Arrangement, LayoutContext } from './arrangement';
import type { DawViewState } from './elements';
import {
  arrangeLandscape,
  arrangePortrait,
  arrangePortraitExtender,
  arrangeSquare,
} from './phoneLayout';
import { PANELS } from './panels';
import { arrangeMedium, arrangeSixteen, arrangeTabletExtender, arrangeWide } from './tabletLayout';

/**
 * `sixteen` shows 16 strips, and becomes `wide` with More. The others page through 16.
 * `wide` has the side panel; the others keep it behind More. `tall` is `medium` with narrow strips,
 * for half of a tablet. `square` is half of a phone.
 */
export type DawArrangement =
  'sixteen' | 'wide' | 'medium' | 'tall' | 'portrait' | 'landscape' | 'square';

export type DawLayout = Size & Arrangement;

/** A smaller area shows the layout scaled down. */
const MIN_SIZES: Record<DawArrangement, Size> = {
  sixteen: { width: 1116, height: 680 },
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
const MAX_SIXTEEN_SIZE: Size = { width: 1400, height: 980 };

function arrangeElements(
  arrangement: DawArrangement,
  bounds: Rect,
  context: LayoutContext
): Arrangement {
  const { isExtender } = context.settings;
  switch (arrangement) {
    case 'sixteen':
      return arrangeSixteen(bounds, context);
    case 'wide':
      return isExtender ? arrangeTabletExtender(bounds, context) : arrangeWide(bounds, context);
    case 'medium':
    case 'tall':
      return isExtender ? arrangeTabletExtender(bounds, context) : arrangeMedium(bounds, context);
    case 'portrait':
      return isExtender
        ? arrangePortraitExtender(bounds, context)
        : arrangePortrait(bounds, context);
    case 'landscape':
      return arrangeLandscape(bounds, context);
    case 'square':
      return arrangeSquare(bounds, context);
  }
}

/** Lays the surface out with the proportions of `area`. The result is in scene coordinates. */
export function layoutDawSurface(
  requestedArrangement: DawArrangement,
  area: Size,
  view: DawViewState,
  settings: DawSettings
): DawLayout {
  const arrangement =
    requestedArrangement === 'sixteen' && view.showsMore ? 'wide' : requestedArrangement;
  const getScale = ({ width, height }: Size): number =>
    Math.min(area.width / width, area.height / height);
  const isSquareMore = arrangement === 'square' && view.showsMore && !settings.isExtender;
  const minSize = isSquareMore ? MIN_SQUARE_MORE_SIZE : MIN_SIZES[arrangement];
  const scale = Math.min(
    getScale(minSize),
    Math.max(1, getScale(arrangement === 'sixteen' ? MAX_SIXTEEN_SIZE : MAX_SIZE))
  );
  const size = { width: area.width / scale, height: area.height / scale };
  const context = { view, settings, panel: PANELS[settings.protocolId] };
  return { ...size, ...arrangeElements(arrangement, getBounds(size), context) };
}

/** The part of `displayFrame` above the second unit's strips, if the layout shows any of them. */
export function findSecondUnitDisplayFrame(
  { elements, displayFrame }: DawLayout,
  { isSecondUnitLeft }: DawSettings
): Rect | undefined {
  const cells = elements.filter((element) => element.kind === 'display');
  const unitCells = cells.filter(
    (cell) => 'index' in cell && cell.index < UNIT_STRIP_COUNT === isSecondUnitLeft
  );
  const [first, last] = [unitCells[0]?.frame, unitCells[unitCells.length - 1]?.frame];
  if (!first || !last) return undefined;
  return unitCells.length === cells.length
    ? displayFrame
    : { ...displayFrame, x: first.x, width: last.x + last.width - first.x };
}
