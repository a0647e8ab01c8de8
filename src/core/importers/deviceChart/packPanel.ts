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

/** Frames count columns and rows. A knob or pad is two rows high; a stepper is at least two columns wide. */
export interface PackedPanel extends PanelContent {
  columnCount: number;
  rowCount: number;
  cells: { module: ControlModule; frame: LayoutFrame }[];
}

function getCellSize({ kind, label, stepList = [] }: ControlModule): { w: number; h: number } {
  if (kind === 'knob') return { w: label.length > MAX_KNOB_LABEL_LENGTH ? 2 : 1, h: 2 };
  if (kind === 'pad') return { w: 1, h: 2 };
  if (kind === 'button') return { w: label.length > MAX_BUTTON_LABEL_LENGTH ? 2 : 1, h: 1 };
  const hasLongText =
    label.length > MAX_KNOB_LABEL_LENGTH ||
    stepList.some((step) => step.label.length > MAX_STEP_LABEL_LENGTH);
  return { w: hasLongText ? 3 : 2, h: 1 };
}

/**
 * Puts each module in the first free cell in reading order: knobs, then steppers, buttons and pads.
 * `columnCount` must be at least getMinColumnCount.
 */
export function packPanel(content: PanelContent, columnCount: number): PackedPanel {
  // One bit per occupied column.
  const rowMasks: number[] = [];
  let firstOpenRow = 0;
  function claimCell(w: number, h: number): LayoutFrame {
    while (rowMasks[firstOpenRow] === 2 ** columnCount - 1) firstOpenRow++;
    for (let y = firstOpenRow; ; y++) {
      const occupied = (rowMasks[y] ?? 0) | (rowMasks[y + h - 1] ?? 0);
      for (let x = 0; x + w <= columnCount; x++) {
        const mask = (2 ** w - 1) << x;
        if ((occupied & mask) !== 0) continue;
        for (let row = y; row < y + h; row++) rowMasks[row] = (rowMasks[row] ?? 0) | mask;
        return { x, y, w, h };
      }
    }
  }

  const cells = KIND_ORDER.flatMap((kind) =>
    content.modules.filter((module) => module.kind === kind)
  ).map((module) => {
    const { w, h } = getCellSize(module);
    return { module, frame: claimCell(w, h) };
  });
  return { ...content, columnCount, rowCount: rowMasks.length, cells };
}

/** The fewest columns in which no control of `modules` is narrowed. */
export function getMinColumnCount(modules: readonly ControlModule[]): number {
  return Math.max(...modules.map((module) => getCellSize(module).w));
}

/** The count of cells that `modules` cover. */
export function getCellArea(modules: readonly ControlModule[]): number {
  return modules.map(getCellSize).reduce((area, { w, h }) => area + w * h, 0);
}
