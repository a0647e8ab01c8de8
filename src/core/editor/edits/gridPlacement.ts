import type { ControllerPage } from '@/core/document/documentSchema';
import { getFrameBounds, type LayoutFrame } from '@/core/document/layout/layoutFrames';
import { findFreePosition, isFrameFree, MODULE_GAP } from './placement';

/** In grid units: a touch target at 100%. */
const MIN_CELL_SIDE = 4;

export interface GridShape {
  columnCount: number;
  cellCount: number;
}

/** The cells of a grid whose first cell is `first`, in reading order. */
function listGridFrames(
  { x, y, w, h }: LayoutFrame,
  { columnCount, cellCount }: GridShape
): LayoutFrame[] {
  return Array.from({ length: cellCount }, (_, index) => ({
    x: x + (index % columnCount) * (w + MODULE_GAP),
    y: y + Math.floor(index / columnCount) * (h + MODULE_GAP),
    w,
    h,
  }));
}

/** How many cells with `side` fit in `length`; at least 1. */
function countCells(side: number, length: number): number {
  return Math.max(1, Math.floor((length + MODULE_GAP) / (side + MODULE_GAP)));
}

function fitSide(side: number, count: number, length: number): number {
  const fittingSide = Math.floor((length + MODULE_GAP) / count) - MODULE_GAP;
  return Math.min(side, Math.max(fittingSide, MIN_CELL_SIDE));
}

/** One row, which wraps at the page's edge. It starts at `source` or else in a free area. */
export function placeRow(
  page: ControllerPage,
  source: LayoutFrame,
  cellCount: number
): LayoutFrame[] | undefined {
  const getShape = (width: number): GridShape => ({
    columnCount: countCells(source.w, width),
    cellCount,
  });
  const frames = listGridFrames(source, getShape(page.width - source.x));
  if (isFrameFree(page, getFrameBounds(frames))) return frames;
  return placeInFreeArea(page, source, getShape(page.width));
}

function placeInFreeArea(
  page: ControllerPage,
  cell: LayoutFrame,
  shape: GridShape
): LayoutFrame[] | undefined {
  const position = findFreePosition(page, getFrameBounds(listGridFrames(cell, shape)));
  return position && listGridFrames({ ...cell, ...position }, shape);
}

/** Starts at `source` or else in a free area. Cells shrink when the page is too small for them. */
export function placeGrid(
  page: ControllerPage,
  source: LayoutFrame,
  shape: GridShape
): LayoutFrame[] | undefined {
  const rowCount = Math.ceil(shape.cellCount / shape.columnCount);
  const fitCell = (width: number, height: number): LayoutFrame => ({
    x: source.x,
    y: source.y,
    w: fitSide(source.w, shape.columnCount, width),
    h: fitSide(source.h, rowCount, height),
  });
  const cell = fitCell(page.width, page.height);
  const isShrunk = cell.w < source.w || cell.h < source.h;
  const first = isShrunk ? fitCell(page.width - source.x, page.height - source.y) : cell;
  const frames = listGridFrames(first, shape);
  return isFrameFree(page, getFrameBounds(frames)) ? frames : placeInFreeArea(page, cell, shape);
}
