import type { ControlModule } from '../../controller/moduleSchema';
import type { GridFrame } from '../../editor/gridFrames';

/** The most characters that one column shows in a knob's label. */
const MAX_NARROW_LABEL_LENGTH = 17;
const KIND_ORDER = ['knob', 'stepper', 'button'];

export interface PanelContent {
  title: string;
  color: string;
  modules: ControlModule[];
}

/** Frames count columns and rows. A knob is two rows high; a stepper is two columns wide. */
export interface PackedPanel extends PanelContent {
  columnCount: number;
  rowCount: number;
  cells: { module: ControlModule; frame: GridFrame }[];
}

function getCellSize({ kind, label }: ControlModule): { w: number; h: number } {
  if (kind === 'knob') return { w: label.length > MAX_NARROW_LABEL_LENGTH ? 2 : 1, h: 2 };
  const isWide = kind === 'stepper' || label.length > MAX_NARROW_LABEL_LENGTH + 5;
  return { w: isWide ? 2 : 1, h: 1 };
}

/** Puts each module in the first free cell in reading order: knobs, then steppers, then buttons. */
export function packPanel(content: PanelContent, columnCount: number): PackedPanel {
  // One bit per occupied column.
  const rowMasks: number[] = [];
  let firstOpenRow = 0;
  function claimCell(w: number, h: number): GridFrame {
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
    return { module, frame: claimCell(Math.min(w, columnCount), h) };
  });
  return { ...content, columnCount, rowCount: rowMasks.length, cells };
}

/** The count of cells that `modules` cover. */
export function getCellArea(modules: readonly ControlModule[]): number {
  return modules.map(getCellSize).reduce((area, { w, h }) => area + w * h, 0);
}
