import { clamp } from '@/core/common/math';
import type { Point, Rect, Size } from './geometry';

/** Maps scene coordinates to view coordinates: view = scene × `scale` + offset. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export const IDENTITY_VIEWPORT: Viewport = { scale: 1, offsetX: 0, offsetY: 0 };

/** Shows the whole scene, centered and without distortion, at least `margin` from each edge. */
export function fitViewport(scene: Size, view: Size, margin = 0): Viewport {
  const scale = Math.min(
    Math.max(1, view.width - 2 * margin) / scene.width,
    Math.max(1, view.height - 2 * margin) / scene.height
  );
  return {
    scale,
    offsetX: (view.width - scene.width * scale) / 2,
    offsetY: (view.height - scene.height * scale) / 2,
  };
}

/** Changes the scale and keeps the scene point under `focus`, a view point, where it is. */
export function zoomViewport(viewport: Viewport, scale: number, focus: Point): Viewport {
  const anchor = toScenePoint(viewport, focus);
  return { scale, offsetX: focus.x - anchor.x * scale, offsetY: focus.y - anchor.y * scale };
}

/** Centers an axis that fits the view. On any other axis, at most `margin` shows beyond the scene. */
export function clampViewport(viewport: Viewport, scene: Size, view: Size, margin = 0): Viewport {
  const clampOffset = (offset: number, sceneLength: number, viewLength: number): number => {
    const slack = viewLength - sceneLength * viewport.scale;
    return slack >= 2 * margin ? slack / 2 : clamp(offset, slack - margin, margin);
  };
  return {
    scale: viewport.scale,
    offsetX: clampOffset(viewport.offsetX, scene.width, view.width),
    offsetY: clampOffset(viewport.offsetY, scene.height, view.height),
  };
}

export function toScenePoint({ scale, offsetX, offsetY }: Viewport, { x, y }: Point): Point {
  return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
}

export function toViewRect({ scale, offsetX, offsetY }: Viewport, rect: Rect): Rect {
  return {
    x: rect.x * scale + offsetX,
    y: rect.y * scale + offsetY,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** The part of the scene that a view of size `view` shows. */
export function getVisibleRect(viewport: Viewport, view: Size): Rect {
  return {
    ...toScenePoint(viewport, { x: 0, y: 0 }),
    width: view.width / viewport.scale,
    height: view.height / viewport.scale,
  };
}
