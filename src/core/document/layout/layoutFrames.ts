import { clamp } from '@/core/common/math';
import { LAYOUT_UNIT } from '@/core/common/limits';
import type { Point, Rect, Size } from '@/core/surface/geometry';

/** A rectangle in grid units. Every module is one. */
export interface LayoutFrame {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** The smallest side that resizing gives a module, in grid units. */
export const MIN_MODULE_SIDE = 2;

/** Converts grid units to scene points. */
export function convertToRect({ x, y, w, h }: LayoutFrame): Rect {
  return {
    x: x * LAYOUT_UNIT,
    y: y * LAYOUT_UNIT,
    width: w * LAYOUT_UNIT,
    height: h * LAYOUT_UNIT,
  };
}

/** The smallest frame around `frames`, which must not be empty. */
export function getFrameBounds(frames: readonly LayoutFrame[]): LayoutFrame {
  const x = Math.min(...frames.map((frame) => frame.x));
  const y = Math.min(...frames.map((frame) => frame.y));
  const right = Math.max(...frames.map((frame) => frame.x + frame.w));
  const bottom = Math.max(...frames.map((frame) => frame.y + frame.h));
  return { x, y, w: right - x, h: bottom - y };
}

export function intersectsFrame(first: LayoutFrame, second: LayoutFrame): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function containsFrame(outer: LayoutFrame, inner: LayoutFrame): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

export function translateFrame<TFrame extends LayoutFrame>(frame: TFrame, offset: Point): TFrame {
  if (offset.x === 0 && offset.y === 0) return frame;
  return { ...frame, x: frame.x + offset.x, y: frame.y + offset.y };
}

/** Limits `offset` so that `bounds` stays on the page. */
export function clampOffset(bounds: LayoutFrame, offset: Point, page: Size): Point {
  return {
    x: clamp(bounds.x + offset.x, 0, Math.max(0, page.width - bounds.w)) - bounds.x,
    y: clamp(bounds.y + offset.y, 0, Math.max(0, page.height - bounds.h)) - bounds.y,
  };
}

/** Moves `frame` onto the page, and shrinks it where it is larger than the page. */
export function clampFrame<TFrame extends LayoutFrame>(frame: TFrame, page: Size): TFrame {
  const w = Math.min(frame.w, page.width);
  const h = Math.min(frame.h, page.height);
  const x = clamp(frame.x, 0, page.width - w);
  const y = clamp(frame.y, 0, page.height - h);
  const isUnchanged = x === frame.x && y === frame.y && w === frame.w && h === frame.h;
  return isUnchanged ? frame : { ...frame, x, y, w, h };
}

/** Scales `frame` about the origin. Edges are rounded, so frames that touched still touch. */
export function scaleFrame<TFrame extends LayoutFrame>(frame: TFrame, scale: number): TFrame {
  const x = Math.round(frame.x * scale);
  const y = Math.round(frame.y * scale);
  const w = Math.max(1, Math.round((frame.x + frame.w) * scale) - x);
  const h = Math.max(1, Math.round((frame.y + frame.h) * scale) - y);
  return { ...frame, x, y, w, h };
}

/** Scales `frames` down together, without distortion, when they do not fit on the page. */
export function fitFrames<TFrame extends LayoutFrame>(frames: TFrame[], page: Size): TFrame[] {
  if (frames.length === 0) return frames;
  const bounds = getFrameBounds(frames);
  const scale = Math.min(page.width / bounds.w, page.height / bounds.h);
  const scaled = scale < 1 ? frames.map((frame) => scaleFrame(frame, scale)) : frames;
  const offset = clampOffset(getFrameBounds(scaled), { x: 0, y: 0 }, page);
  return scaled.map((frame) => clampFrame(translateFrame(frame, offset), page));
}
