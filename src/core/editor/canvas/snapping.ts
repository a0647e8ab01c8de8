import type { Point, Size } from '@/core/surface/geometry';
import { clamp } from '@/core/common/math';
import {
  clampOffset,
  type LayoutFrame,
  MIN_MODULE_SIDE,
} from '@/core/document/layout/layoutFrames';

/** The canvas draws a dot every this many grid units, and snapping rounds to them. */
export const DOT_SPACING = 2;
/** In grid units. */
const EDGE_SNAP_DISTANCE = 0.9;

/** Which edge a resize handle moves on each axis: the start, none, or the end. */
export interface ResizeHandle {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

/** The coordinates of the other modules' edges. */
export interface SnapEdges {
  x: ReadonlySet<number>;
  y: ReadonlySet<number>;
}

export function collectSnapEdges(frames: readonly LayoutFrame[]): SnapEdges {
  const edges = { x: new Set<number>(), y: new Set<number>() };
  for (const { x, y, w, h } of frames) {
    edges.x.add(x).add(x + w);
    edges.y.add(y).add(y + h);
  }
  return edges;
}

/**
 * Rounds `distance` so that one of `origins`, moved by it, meets one of `edges`, or else so that
 * the first meets a dot. Without `edges` it rounds to a whole grid unit.
 */
function snapDistance(
  origins: readonly [number, ...number[]],
  distance: number,
  edges: ReadonlySet<number> | undefined
): number {
  if (!edges) return Math.round(distance);
  const nearest = Math.round(distance);
  const candidates = [nearest, nearest + (distance < nearest ? -1 : 1)];
  // Zero keeps a module that is off the dots on its row or column.
  const aligned = candidates.find(
    (candidate) =>
      Math.abs(candidate - distance) <= EDGE_SNAP_DISTANCE &&
      (candidate === 0 || origins.some((origin) => edges.has(origin + candidate)))
  );
  return aligned ?? Math.round((origins[0] + distance) / DOT_SPACING) * DOT_SPACING - origins[0];
}

/** The whole-unit offset for dragging `bounds` by `drag`, in fractional grid units. */
export function snapMove(bounds: LayoutFrame, drag: Point, page: Size, edges?: SnapEdges): Point {
  const x = snapDistance([bounds.x, bounds.x + bounds.w], drag.x, edges?.x);
  const y = snapDistance([bounds.y, bounds.y + bounds.h], drag.y, edges?.y);
  return clampOffset(bounds, { x, y }, page);
}

/** The frame after dragging `handle` by `drag`, in fractional grid units. */
export function snapResize(
  frame: LayoutFrame,
  handle: ResizeHandle,
  drag: Point,
  page: Size,
  edges?: SnapEdges
): LayoutFrame {
  function resizeAxis(axis: 'x' | 'y', size: number, pageSize: number): [number, number] {
    const start = frame[axis];
    const end = start + size;
    if (handle[axis] === 0) return [start, size];
    const minSize = Math.min(size, MIN_MODULE_SIDE);
    const origin = handle[axis] < 0 ? start : end;
    const edge = origin + snapDistance([origin], drag[axis], edges?.[axis]);
    if (handle[axis] > 0) return [start, clamp(edge, start + minSize, pageSize) - start];
    const movedStart = clamp(edge, 0, end - minSize);
    return [movedStart, end - movedStart];
  }
  const [x, w] = resizeAxis('x', frame.w, page.width);
  const [y, h] = resizeAxis('y', frame.h, page.height);
  return { x, y, w, h };
}
