import { clamp } from '@/core/common/math';
import { insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { divideRect, splitColumns, splitRows } from '@/core/surface/splitRect';
import { GRID_SIZE } from '@/core/protocols/launchpad/protocol';

/**
 * `hardware`: top row and right column. `stacked`: buttons above and below. `flanked`: beside,
 * with the toolbar in the corner, so that the pads get the whole height of a phone in landscape.
 * `compact`: like `hardware` without the logo, for half of a phone's screen.
 */
export type GridArrangement = 'hardware' | 'stacked' | 'flanked' | 'compact';

export interface GridLayout extends Size {
  gap: number;
  padArea: Rect;
  topButtons: Rect[];
  sideButtons: Rect[];
  /** The side buttons line up with the rows of pads, so scrolling text crosses them. */
  hasSideColumn: boolean;
  /** Only the hardware arrangement has room for it. */
  logo?: Rect;
  /** Left free for the toolbar. Only the flanked arrangement has it. */
  toolbarArea?: Rect;
  /** The top buttons. A late tap on a notice that covered them cannot launch anything. */
  noticeArea: Rect;
}

type ControlAreas = Omit<GridLayout, keyof Size | 'gap' | 'hasSideColumn'>;

const BUTTON_HEIGHT = 44;
/** Four rows of four toolbar buttons. */
const TOOLBAR_SIZE = { width: 202, height: 192 };
const MAX_PAD_ASPECT = 1.35;

/** Side buttons go right of the rows, or below the columns when the pads are rotated. */
function addSideButtons(
  area: Rect,
  isRotated: boolean,
  sideWidth: number,
  gap: number
): Pick<ControlAreas, 'padArea' | 'sideButtons'> {
  const sectionGap = gap * 1.5;
  if (isRotated) {
    const height = clamp(area.height / 11, 36, 56);
    const [padArea, row] = splitRows(area, ['fill', height], sectionGap);
    return { padArea, sideButtons: divideRect(row, GRID_SIZE, 1, gap) };
  }
  const [padArea, column] = splitColumns(area, ['fill', sideWidth], sectionGap);
  return { padArea, sideButtons: divideRect(column, 1, GRID_SIZE, gap) };
}

function arrangeHardware(bounds: Rect, isRotated: boolean, gap: number): ControlAreas {
  const width = Math.min(bounds.width, bounds.height * MAX_PAD_ASPECT);
  const height = Math.min(bounds.height, bounds.width * MAX_PAD_ASPECT);
  const area = insetRect(bounds, (bounds.width - width) / 2, (bounds.height - height) / 2);
  const [topRow, body] = splitRows(area, [clamp(height / 15.5, 44, 64), 'fill'], gap * 1.5);
  const { padArea, sideButtons } = addSideButtons(body, isRotated, width * 0.118, gap);
  const [buttonRow, logo] = splitColumns(topRow, [padArea.width, 'fill'], gap * 1.5);
  return {
    padArea,
    sideButtons,
    topButtons: divideRect(buttonRow, GRID_SIZE, 1, gap),
    logo: isRotated ? undefined : logo,
    noticeArea: topRow,
  };
}

function arrangeStacked(area: Rect, isRotated: boolean, gap: number): ControlAreas {
  const isShort = area.height < 600;
  const blockHeight = 2 * (isShort ? 38 : BUTTON_HEIGHT) + gap;
  const [topBlock, body] = splitRows(area, [blockHeight, 'fill'], 3 * gap);
  const topButtons = divideRect(topBlock, 4, 2, gap);
  if (isRotated) return { ...addSideButtons(body, true, 0, gap), topButtons, noticeArea: topBlock };
  const bottomHeight = blockHeight + (isShort ? 4 : 16);
  const [padArea, bottomBlock] = splitRows(body, ['fill', bottomHeight], 3 * gap);
  const sideButtons = divideRect(bottomBlock, 4, 2, gap);
  return { padArea, topButtons, sideButtons, noticeArea: topBlock };
}

function arrangeFlanked(area: Rect, isRotated: boolean, gap: number): ControlAreas {
  const [flank, body] = splitColumns(area, [TOOLBAR_SIZE.width, 'fill'], 2.5 * gap);
  const [toolbarArea, topBlock] = splitRows(flank, [TOOLBAR_SIZE.height, 'fill'], 1.5 * gap);
  const [arrows, modes] = splitRows(topBlock, [(topBlock.height - 2 * gap) / 3, 'fill'], gap);
  return {
    ...addSideButtons(body, isRotated, clamp(area.width * 0.115, 60, 110), gap),
    topButtons: [...divideRect(arrows, 4, 1, gap), ...divideRect(modes, 2, 2, gap)],
    toolbarArea,
    noticeArea: topBlock,
  };
}

function arrangeCompact(area: Rect, isRotated: boolean, gap: number): ControlAreas {
  const [topRow, body] = splitRows(area, [BUTTON_HEIGHT, 'fill'], gap * 1.5);
  return {
    ...addSideButtons(body, isRotated, 60, gap),
    topButtons: divideRect(topRow, GRID_SIZE, 1, gap),
    noticeArea: topRow,
  };
}

const ARRANGERS = {
  hardware: arrangeHardware,
  stacked: arrangeStacked,
  flanked: arrangeFlanked,
  compact: arrangeCompact,
};

/** Fits every control into `size`, inside a margin that leaves room for the glow of a pad. */
export function computeGridLayout(
  { width, height }: Size,
  arrangement: GridArrangement,
  isRotated: boolean
): GridLayout {
  const isHardware = arrangement === 'hardware';
  const gap = isHardware ? 8 : 4;
  const margin = isHardware ? 12 : 8;
  const top = margin / 2;
  const bottom = arrangement === 'flanked' || arrangement === 'compact' ? top : margin;
  const area = { x: margin, y: top, width: width - 2 * margin, height: height - top - bottom };
  const hasSideColumn = !isRotated && arrangement !== 'stacked';
  return { width, height, gap, hasSideColumn, ...ARRANGERS[arrangement](area, isRotated, gap) };
}
