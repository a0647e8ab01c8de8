import { clamp } from '@/core/common/math';
import { LAYOUT_UNIT } from '@/core/common/limits';
import {
  getDistance,
  getRectCenter,
  type Point,
  type Rect,
  type Size,
} from '@/core/surface/geometry';
import {
  clampViewport,
  fitViewport,
  toScenePoint,
  toViewRect,
  type Viewport,
  zoomViewport,
} from '@/core/surface/viewport';

const MAX_SCALE = 3;
const PAGE_MARGIN = 14;
const REVEAL_MARGIN = 28;

/** The sizes of the page and of the view that shows it, both in points. */
export interface CameraBounds {
  scene: Size;
  view: Size;
}

export function fitPage({ scene, view }: CameraBounds): Viewport {
  return fitViewport(scene, view, PAGE_MARGIN);
}

function clampScale(scale: number, bounds: CameraBounds): number {
  const fitScale = fitPage(bounds).scale;
  return clamp(scale, Math.min(fitScale, 1), Math.max(fitScale, MAX_SCALE));
}

export function panCamera(viewport: Viewport, offset: Point, bounds: CameraBounds): Viewport {
  const offsetX = viewport.offsetX + offset.x;
  const offsetY = viewport.offsetY + offset.y;
  return clampViewport({ ...viewport, offsetX, offsetY }, bounds.scene, bounds.view, PAGE_MARGIN);
}

/** Zooms about `focus`, a view point, and then pans by `offset`. */
export function zoomCamera(
  viewport: Viewport,
  factor: number,
  focus: Point,
  bounds: CameraBounds,
  offset: Point = { x: 0, y: 0 }
): Viewport {
  const scale = clampScale(viewport.scale * factor, bounds);
  return panCamera(zoomViewport(viewport, scale, focus), offset, bounds);
}

export type FingerPair = readonly [Point, Point];

function getMidpoint([first, second]: FingerPair): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** The viewport after two fingers moved from `start` to `current`. */
export function pinchCamera(
  viewport: Viewport,
  start: FingerPair,
  current: FingerPair,
  bounds: CameraBounds
): Viewport {
  const factor = getDistance(...current) / Math.max(1, getDistance(...start));
  const focus = getMidpoint(start);
  const { x, y } = getMidpoint(current);
  return zoomCamera(viewport, factor, focus, bounds, { x: x - focus.x, y: y - focus.y });
}

function getRevealOffset(start: number, length: number, viewLength: number): number {
  const margin = Math.min(REVEAL_MARGIN, Math.max(0, (viewLength - length) / 2));
  return clamp(start, margin, viewLength - margin - length) - start;
}

/** Pans, and zooms to at least `minScale` where it fits, until the scene rectangle `rect` is visible. */
export function revealRect(
  viewport: Viewport,
  rect: Rect,
  minScale: number,
  bounds: CameraBounds
): Viewport {
  const { view } = bounds;
  const maxScale = fitViewport(rect, view, PAGE_MARGIN).scale;
  const scale = clampScale(Math.min(Math.max(viewport.scale, minScale), maxScale), bounds);
  const zoomed = zoomViewport(viewport, scale, getRectCenter(toViewRect(viewport, rect)));
  const { x, y, width, height } = toViewRect(zoomed, rect);
  const offset = {
    x: getRevealOffset(x, width, view.width),
    y: getRevealOffset(y, height, view.height),
  };
  return panCamera(zoomed, offset, bounds);
}

/** Converts a view point to fractional grid units. */
export function toLayoutPoint(viewport: Viewport, point: Point): Point {
  const { x, y } = toScenePoint(viewport, point);
  return { x: x / LAYOUT_UNIT, y: y / LAYOUT_UNIT };
}
