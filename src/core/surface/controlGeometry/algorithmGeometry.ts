import { type FmAlgorithm, OPERATORS } from '../fmAlgorithms';
import { centerRect, getRectCenter, type Rect } from '../geometry';

const MAX_BOX_SIDE = 36;
/** As multiples of a box's side. */
const MAX_COLUMN_PITCH = 2;
const MAX_ROW_PITCH = 1.6;

/** Row 0 has the carriers. An operator between two columns has a fractional one. */
interface OperatorCell {
  column: number;
  row: number;
}

export interface AlgorithmGeometry {
  getBox: (operator: number) => Rect;
  /** The space between two rows. The lines run through its middle. */
  rowGap: number;
}

const getMean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Each operator is centered under its modulators, and one with several targets over those. */
function arrangeOperators({ links, carriers }: FmAlgorithm): Map<number, OperatorCell> {
  const cells = new Map<number, OperatorCell>();
  const listTargets = (operator: number): number[] =>
    links.filter(({ from }) => from === operator).map(({ to }) => to);
  let columnCount = 0;

  /** Returns the column of `operator`. */
  function arrangeStack(operator: number, row: number): number {
    const columns = links
      .filter(({ from, to }) => to === operator && listTargets(from).length === 1)
      .map(({ from }) => arrangeStack(from, row + 1));
    const column = columns.length > 0 ? getMean(columns) : columnCount++;
    cells.set(operator, { column, row });
    return column;
  }

  for (const carrier of carriers) arrangeStack(carrier, 0);
  // Only carriers share a modulator.
  for (const operator of OPERATORS.filter((candidate) => !cells.has(candidate))) {
    const columns = listTargets(operator).map((target) => cells.get(target)?.column ?? 0);
    cells.set(operator, { column: getMean(columns), row: 1 });
  }
  return cells;
}

/** Centers the operators in `area`, with room for the feedback loop and the output line. */
export function getAlgorithmGeometry(algorithm: FmAlgorithm, area: Rect): AlgorithmGeometry {
  const cells = arrangeOperators(algorithm);
  const lastColumn = Math.max(...[...cells.values()].map(({ column }) => column));
  const lastRow = Math.max(...[...cells.values()].map(({ row }) => row));
  const cellWidth = area.width / (lastColumn + 1.2);
  const cellHeight = area.height / (lastRow + 1.3);
  const side = Math.min(MAX_BOX_SIDE, cellWidth * 0.72, cellHeight * 0.68);
  const columnPitch = Math.min(cellWidth, side * MAX_COLUMN_PITCH);
  const rowPitch = Math.min(cellHeight, side * MAX_ROW_PITCH);
  const rowGap = rowPitch - side;
  const center = getRectCenter(area);
  return {
    rowGap,
    getBox(operator) {
      const { column = 0, row = 0 } = cells.get(operator) ?? {};
      const x = center.x + (column - lastColumn / 2) * columnPitch;
      const y = center.y + (lastRow / 2 - row) * rowPitch - rowGap / 4;
      return centerRect({ x, y }, side, side);
    },
  };
}
