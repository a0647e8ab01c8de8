import { clamp, normalizeValue } from '@/core/common/math';
import type { Point, Rect, Size } from '../geometry';

const CELL_GAP = 5;
const MIN_CELL_WIDTH = 104;
const MIN_CELL_HEIGHT = 40;
const SCROLLING_CELL_HEIGHT = 48;
const SCROLL_BAR_WIDTH = 28;
const MIN_THUMB_HEIGHT = 32;

export interface KeyswitchGeometry {
  entryCount: number;
  columnCount: number;
  /** The distance from one cell to the next, including the gap. */
  columnPitch: number;
  rowPitch: number;
  height: number;
  /** 0 when every entry fits. */
  maxScrollOffset: number;
  /** Present when `maxScrollOffset` is above 0. Dragging here scrolls and selects nothing. */
  scrollBar?: Rect;
}

export function getKeyswitchGeometry(
  { width, height }: Size,
  entryCount: number,
  requestedColumnCount?: number
): KeyswitchGeometry {
  const fittingColumnCount = Math.floor((width + CELL_GAP) / (MIN_CELL_WIDTH + CELL_GAP));
  const columnCount = requestedColumnCount ?? Math.max(1, Math.min(fittingColumnCount, entryCount));
  const rowCount = Math.max(1, Math.ceil(entryCount / columnCount));
  const fittedRowPitch = (height + CELL_GAP) / rowCount;
  const isScrolling = rowCount > 1 && fittedRowPitch < MIN_CELL_HEIGHT + CELL_GAP;
  const rowPitch = isScrolling
    ? Math.min(SCROLLING_CELL_HEIGHT, height) + CELL_GAP
    : fittedRowPitch;
  const barWidth = isScrolling ? Math.min(SCROLL_BAR_WIDTH, width / 4) : 0;
  return {
    entryCount,
    columnCount,
    columnPitch: (width - barWidth + CELL_GAP) / columnCount,
    rowPitch,
    height,
    maxScrollOffset: isScrolling ? rowCount * rowPitch - CELL_GAP - height : 0,
    scrollBar: isScrolling ? { x: width - barWidth, y: 0, width: barWidth, height } : undefined,
  };
}

export function getKeyswitchCell(
  { columnCount, columnPitch, rowPitch }: KeyswitchGeometry,
  index: number,
  scrollOffset: number
): Rect {
  return {
    x: (index % columnCount) * columnPitch,
    y: Math.floor(index / columnCount) * rowPitch - scrollOffset,
    width: Math.max(1, columnPitch - CELL_GAP),
    height: rowPitch - CELL_GAP,
  };
}

/** Undefined on the scroll bar and after the last entry. */
export function findKeyswitchIndex(
  geometry: KeyswitchGeometry,
  point: Point,
  scrollOffset: number
): number | undefined {
  const { columnCount, columnPitch, rowPitch, height, scrollBar } = geometry;
  if (scrollBar && point.x >= scrollBar.x) return undefined;
  const column = clamp(Math.floor(point.x / columnPitch), 0, columnCount - 1);
  const row = Math.floor((clamp(point.y, 0, height) + scrollOffset) / rowPitch);
  const index = row * columnCount + column;
  return index < geometry.entryCount ? index : undefined;
}

/** The entries that are at least partly visible: `startIndex` up to, but without, `endIndex`. */
export function getVisibleKeyswitchRange(
  { entryCount, columnCount, rowPitch, height }: KeyswitchGeometry,
  scrollOffset: number
): { startIndex: number; endIndex: number } {
  return {
    startIndex: Math.floor(scrollOffset / rowPitch) * columnCount,
    endIndex: Math.min(entryCount, Math.ceil((scrollOffset + height) / rowPitch) * columnCount),
  };
}

/** The offset nearest to `scrollOffset` at which the whole cell of `index` is visible. */
export function getRevealingScrollOffset(
  geometry: KeyswitchGeometry,
  index: number,
  scrollOffset: number
): number {
  const cell = getKeyswitchCell(geometry, index, 0);
  const offset = clamp(scrollOffset, cell.y + cell.height - geometry.height, cell.y);
  return clamp(offset, 0, geometry.maxScrollOffset);
}

export function getScrollThumbHeight({ height, maxScrollOffset }: KeyswitchGeometry): number {
  const proportionalHeight = (height * height) / (height + maxScrollOffset);
  return Math.max(proportionalHeight, Math.min(MIN_THUMB_HEIGHT, height / 2));
}

/** The offset that centers the scroll bar's thumb on `y`. */
export function getScrollOffsetAt(geometry: KeyswitchGeometry, y: number): number {
  const margin = getScrollThumbHeight(geometry) / 2;
  return normalizeValue(y, margin, geometry.height - margin) * geometry.maxScrollOffset;
}
