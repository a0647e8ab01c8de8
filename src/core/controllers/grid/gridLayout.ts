import { clamp } from '@/core/common/math';
import type { Rect, Size } from '@/core/surface/geometry';
import { divideRect, splitColumns, splitRows } from '@/core/surface/splitRect';
import { GRID_SIZE } from '@/core/protocols/launchpad/protocol';

/**
 * `hardware`: top row and right column. `stacked`: buttons above and below. `flanked`: beside,
 * with the toolbar in the corner, so that the pads get the whole height of a phone in landscape.
 * `compact`: like `hardware` without the logo, for half of a phone's screen.
 */
export type GridArrangement = 'hardware' | 'stacked' | 'flanked' | 'compact';

/**
 * Which top buttons are shown. `withoutModes` leaves Session and Note to the toolbar's tabs, and
 * `arrows` is for pads that only play notes.
 */
export type TopRow = 'all' | 'withoutModes' | 'arrows';

export interface GridLayout extends Size {
  gap: number;
  padArea: Rect;
  /** In the hardware's order. Undefined for a button that is not shown. */
  topButtons: (Rect | undefined)[];
  sideButtons: Rect[];
  /** The side buttons line up with the rows of pads, so scrolling text crosses them. */
  hasSideColumn: boolean;
  /** Only the hardware arrangement has room for it. */
  logo?: Rect;
  tempo?: Rect;
  /** Left free for the toolbar. Only the flanked arrangement has it. */
  toolbarArea?: Rect;
  /** The tempo and logo, or else the top buttons. A late tap there cannot launch anything. */
  noticeArea: Rect;
}

type ControlAreas = Omit<GridLayout, keyof Size | 'gap' | 'hasSideColumn'>;

const BUTTON_HEIGHT = 44;
/** Four rows of four toolbar buttons. */
const TOOLBAR_SIZE = { width: 202, height: 192 };
const ARROW_COUNT = 4;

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

function arrangeHardware(
  area: Rect,
  isRotated: boolean,
  gap: number,
  topRow: TopRow
): ControlAreas {
  const [row, body] = splitRows(area, [clamp(area.height / 13, 52, 64), 'fill'], gap * 1.5);
  const sideWidth = Math.min(area.width * 0.118, 120);
  const pads = addSideButtons(body, isRotated, sideWidth, gap);
  if (topRow === 'arrows') {
    const topButtons = divideRect({ ...row, width: pads.padArea.width }, ARROW_COUNT, 1, gap);
    return { ...pads, topButtons, noticeArea: row };
  }
  const buttonCount = topRow === 'all' ? GRID_SIZE : GRID_SIZE - 2;
  const buttonsWidth = Math.max(pads.padArea.width / 2, buttonCount * (BUTTON_HEIGHT + 2 * gap));
  const [buttonRow, noticeArea] = splitColumns(row, [buttonsWidth - gap / 2, 'fill'], gap);
  const [tempo, logo] = splitColumns(noticeArea, ['fill', sideWidth], gap * 1.5);
  const topButtons: (Rect | undefined)[] = divideRect(buttonRow, buttonCount, 1, gap);
  if (topRow === 'withoutModes') topButtons.splice(ARROW_COUNT, 0, undefined, undefined);
  return { ...pads, topButtons, tempo, logo, noticeArea };
}

/** Gives the frames of Session and Note, which are side by side, to the tempo. */
function selectTopButtons(
  frames: Rect[],
  topRow: TopRow
): Pick<ControlAreas, 'topButtons' | 'tempo'> {
  const [session, note] = frames.slice(ARROW_COUNT);
  if (topRow === 'all' || !session || !note) return { topButtons: frames };
  return {
    topButtons: frames.map((frame) => (frame === session || frame === note ? undefined : frame)),
    tempo: { ...session, width: note.x + note.width - session.x },
  };
}

/** The arrows alone take all of `area`. */
function arrangeTopButtons(
  area: Rect,
  frames: Rect[],
  topRow: TopRow,
  gap: number
): Pick<ControlAreas, 'topButtons' | 'tempo' | 'noticeArea'> {
  if (topRow !== 'arrows') return { ...selectTopButtons(frames, topRow), noticeArea: area };
  const rowCount = area.height > 2 * BUTTON_HEIGHT ? 2 : 1;
  return { topButtons: divideRect(area, ARROW_COUNT / rowCount, rowCount, gap), noticeArea: area };
}

function arrangeStacked(area: Rect, isRotated: boolean, gap: number, topRow: TopRow): ControlAreas {
  const isShort = area.height < 600;
  const blockHeight = 2 * (isShort ? 38 : BUTTON_HEIGHT) + gap;
  const [topBlock, body] = splitRows(area, [blockHeight, 'fill'], 3 * gap);
  const top = arrangeTopButtons(topBlock, divideRect(topBlock, 4, 2, gap), topRow, gap);
  if (isRotated) return { ...addSideButtons(body, true, 0, gap), ...top };
  const bottomHeight = blockHeight + (isShort ? 4 : 16);
  const [padArea, bottomBlock] = splitRows(body, ['fill', bottomHeight], 3 * gap);
  const sideButtons = divideRect(bottomBlock, 4, 2, gap);
  return { padArea, sideButtons, ...top };
}

function arrangeFlanked(area: Rect, isRotated: boolean, gap: number, topRow: TopRow): ControlAreas {
  const [flank, body] = splitColumns(area, [TOOLBAR_SIZE.width, 'fill'], 2.5 * gap);
  const [toolbarArea, topBlock] = splitRows(flank, [TOOLBAR_SIZE.height, 'fill'], 1.5 * gap);
  const [arrows, modes] = splitRows(topBlock, [(topBlock.height - 2 * gap) / 3, 'fill'], gap);
  const frames = [...divideRect(arrows, 4, 1, gap), ...divideRect(modes, 2, 2, gap)];
  return {
    ...addSideButtons(body, isRotated, clamp(area.width * 0.115, 60, 110), gap),
    ...arrangeTopButtons(topBlock, frames, topRow, gap),
    toolbarArea,
  };
}

function arrangeCompact(area: Rect, isRotated: boolean, gap: number, topRow: TopRow): ControlAreas {
  const [row, body] = splitRows(area, [BUTTON_HEIGHT, 'fill'], gap * 1.5);
  return {
    ...addSideButtons(body, isRotated, 60, gap),
    ...arrangeTopButtons(row, divideRect(row, GRID_SIZE, 1, gap), topRow, gap),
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
  isRotated: boolean,
  topRow: TopRow = 'all'
): GridLayout {
  const isHardware = arrangement === 'hardware';
  const gap = isHardware ? 8 : 4;
  const margin = isHardware ? 12 : 8;
  const top = margin / 2;
  const bottom = arrangement === 'flanked' || arrangement === 'compact' ? top : margin;
  const area = { x: margin, y: top, width: width - 2 * margin, height: height - top - bottom };
  const hasSideColumn = !isRotated && arrangement !== 'stacked';
  return {
    width,
    height,
    gap,
    hasSideColumn,
    ...ARRANGERS[arrangement](area, isRotated, gap, topRow),
  };
}
