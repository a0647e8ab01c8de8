import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { LayoutFrame } from '@/core/document/layout/layoutFrames';

// The most characters that a control of the usual width shows.
const MAX_KNOB_LABEL_LENGTH = 19;
const MAX_BUTTON_LABEL_LENGTH = 22;
const MAX_STEP_LABEL_LENGTH = 11;

const KIND_ORDER = ['knob', 'stepper', 'button', 'pad'];

export interface PanelContent {
  title: string;
  color: string;
  modules: ControlModule[];
}

/** In columns and rows. A knob or pad is two rows high; a stepper is at least two columns wide. */
interface CellSize {
  w: number;
  h: number;
}

/** The size of a panel's content at one column count. */
export interface PackedPanel {
  content: PanelContent;
  columnCount: number;
  rowCount: number;
  /** The count of cells that the modules cover. */
  cellArea: number;
}

interface CellGrid {
  claimCell: (size: CellSize) => LayoutFrame;
  getRowCount: () => number;
}

function getCellSize({ kind, label, stepList = [] }: ControlModule): CellSize {
  if (kind === 'knob') return { w: label.length > MAX_KNOB_LABEL_LENGTH ? 2 : 1, h: 2 };
  if (kind === 'pad') return { w: 1, h: 2 };
  if (kind === 'button') return { w: label.length > MAX_BUTTON_LABEL_LENGTH ? 2 : 1, h: 1 };
  const hasLongText =
    label.length > MAX_KNOB_LABEL_LENGTH ||
    stepList.some((step) => step.label.length > MAX_STEP_LABEL_LENGTH);
  return { w: hasLongText ? 3 : 2, h: 1 };
}

/** Knobs, then steppers, buttons and pads. */
function sortByKind(modules: readonly ControlModule[]): ControlModule[] {
  return KIND_ORDER.flatMap((kind) => modules.filter((module) => module.kind === kind));
}

/** `claimCell` takes the first free cell in reading order. Its `w` must not exceed `columnCount`. */
function createCellGrid(columnCount: number): CellGrid {
  const fullRowMask = (1 << columnCount) - 1;
  // One bit per occupied column.
  const rowMasks: number[] = [];
  let firstOpenRow = 0;
  function claimCell({ w, h }: CellSize): LayoutFrame {
    while (rowMasks[firstOpenRow] === fullRowMask) firstOpenRow++;
    for (let y = firstOpenRow; ; y++) {
      const occupied = (rowMasks[y] ?? 0) | (rowMasks[y + h - 1] ?? 0);
      for (let x = 0; x + w <= columnCount; x++) {
        const mask = ((1 << w) - 1) << x;
        if ((occupied & mask) !== 0) continue;
        for (let row = y; row < y + h; row++) rowMasks[row] = (rowMasks[row] ?? 0) | mask;
        return { x, y, w, h };
      }
    }
  }
  return { claimCell, getRowCount: () => rowMasks.length };
}

/** One packing for each column count of the range in which no control is narrowed, ascending. */
export function listPackings(
  content: PanelContent,
  minColumns: number,
  maxColumns: number
): PackedPanel[] {
  const sizes = sortByKind(content.modules).map(getCellSize);
  const cellArea = sizes.reduce((area, { w, h }) => area + w * h, 0);
  const firstColumnCount = Math.max(minColumns, ...sizes.map(({ w }) => w));
  return Array.from({ length: maxColumns - firstColumnCount + 1 }, (_, offset) => {
    const columnCount = firstColumnCount + offset;
    const grid = createCellGrid(columnCount);
    sizes.forEach(grid.claimCell);
    return { content, columnCount, rowCount: grid.getRowCount(), cellArea };
  });
}

/** The frames count columns and rows. */
export function listPanelCells({
  content,
  columnCount,
}: PackedPanel): { module: ControlModule; frame: LayoutFrame }[] {
  const { claimCell } = createCellGrid(columnCount);
  return sortByKind(content.modules).map((module) => ({
    module,
    frame: claimCell(getCellSize(module)),
  }));
}
