import { clamp } from '../common/math';
import { insetRect, type Rect, type Size } from '../surface/geometry';
import { GRID_SIZE } from './protocol';

/** `hardware`: top row and right column. `stacked`: buttons above and below. `flanked`: beside. */
export type GridArrangement = 'hardware' | 'stacked' | 'flanked';

export interface GridLayout extends Size {
  gap: number;
  padArea: Rect;
  topButtons: Rect[];
  sideButtons: Rect[];
  /** The side buttons line up with the rows of pads, so scrolling text crosses them. */
  hasSideColumn: boolean;
  /** Only the hardware arrangement has room for it. */
  logo?: Rect;
  /** The top buttons. A late tap on a notice that covered them cannot launch anything. */
  noticeArea: Rect;
}

type ControlAreas = Omit<GridLayout, keyof Size | 'gap' | 'hasSideColumn'>;

const BUTTON_HEIGHT = 44;
const MAX_PAD_ASPECT = 1.35;

/** The cells of `area`, row by row from the top. */
export function divideRect(area: Rect, columnCount: number, rowCount: number, gap: number): Rect[] {
  const width = (area.width - gap * (columnCount - 1)) / columnCount;
  const height = (area.height - gap * (rowCount - 1)) / rowCount;
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: area.x + (index % columnCount) * (width + gap),
    y: area.y + Math.floor(index / columnCount) * (height + gap),
    width,
    height,
  }));
}

/** Returns the part of `length` at the left or top of `area`, and what remains after `gap`. */
function splitRect(area: Rect, axis: 'x' | 'y', length: number, gap: number): [Rect, Rect] {
  const side = axis === 'x' ? 'width' : 'height';
  const rest = { ...area, [axis]: area[axis] + length + gap, [side]: area[side] - length - gap };
  return [{ ...area, [side]: length }, rest];
}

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
    const [padArea, row] = splitRect(area, 'y', area.height - height - sectionGap, sectionGap);
    return { padArea, sideButtons: divideRect(row, GRID_SIZE, 1, gap) };
  }
  const [padArea, column] = splitRect(area, 'x', area.width - sideWidth - sectionGap, sectionGap);
  return { padArea, sideButtons: divideRect(column, 1, GRID_SIZE, gap) };
}

function arrangeHardware(bounds: Rect, isRotated: boolean, gap: number): ControlAreas {
  const width = Math.min(bounds.width, bounds.height * MAX_PAD_ASPECT);
  const height = Math.min(bounds.height, bounds.width * MAX_PAD_ASPECT);
  const area = insetRect(bounds, (bounds.width - width) / 2, (bounds.height - height) / 2);
  const [topRow, body] = splitRect(area, 'y', clamp(height / 15.5, 44, 64), gap * 1.5);
  const { padArea, sideButtons } = addSideButtons(body, isRotated, width * 0.118, gap);
  const [buttonRow, logo] = splitRect(topRow, 'x', padArea.width, gap * 1.5);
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
  const [topBlock, body] = splitRect(area, 'y', blockHeight, 3 * gap);
  const topButtons = divideRect(topBlock, 4, 2, gap);
  if (isRotated) return { ...addSideButtons(body, true, 0, gap), topButtons, noticeArea: topBlock };
  const bottomHeight = blockHeight + (isShort ? 4 : 16);
  const [padArea, bottomBlock] = splitRect(
    body,
    'y',
    body.height - bottomHeight - 3 * gap,
    3 * gap
  );
  const sideButtons = divideRect(bottomBlock, 4, 2, gap);
  return { padArea, topButtons, sideButtons, noticeArea: topBlock };
}

function arrangeFlanked(area: Rect, isRotated: boolean, gap: number): ControlAreas {
  const [flank, body] = splitRect(area, 'x', clamp(area.width * 0.22, 120, 190), 3 * gap);
  return {
    ...addSideButtons(body, isRotated, clamp(area.width * 0.13, 64, 110), gap),
    topButtons: divideRect(flank, 2, 4, gap),
    noticeArea: flank,
  };
}

const ARRANGERS = { hardware: arrangeHardware, stacked: arrangeStacked, flanked: arrangeFlanked };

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
  const area = { x: margin, y: top, width: width - 2 * margin, height: height - top - margin };
  const hasSideColumn = !isRotated && arrangement !== 'stacked';
  return { width, height, gap, hasSideColumn, ...ARRANGERS[arrangement](area, isRotated, gap) };
}
