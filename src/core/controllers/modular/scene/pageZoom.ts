import { clamp } from '@/core/common/math';
import type { ControllerPage } from '@/core/document/documentSchema';
import { LAYOUT_UNIT } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { convertToRect } from '@/core/document/layout/layoutFrames';
import type { Point, Size } from '@/core/surface/geometry';
import { MIN_TOUCH_TARGET } from '@/core/surface/pointerRouter';
import { clampViewport, fitViewport, type Viewport } from '@/core/surface/viewport';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { getModuleFrame } from './moduleFrame';

const MAX_ZOOM_SCALE = 1.5;
/** A 12-point label is 8 points at this scale. */
const MIN_READABLE_SCALE = 2 / 3;
/** Zoom hides part of the page, so it is offered only when it enlarges by at least this factor. */
const MIN_ZOOM_GAIN = 1.15;

export function getPageSize({ width, height }: ControllerPage): Size {
  return { width: width * LAYOUT_UNIT, height: height * LAYOUT_UNIT };
}

/** The shorter side of what a finger must hit: a keyswitch, a white key or the whole module. */
function getTargetSide(module: ControlModule): number {
  const definition = getModuleDefinition(module.kind);
  return definition.getTargetSide(module, convertToRect(module), getModuleFrame(module));
}

/** The scale at which labels read and every control is a full touch target, if fitting is smaller. */
export function findZoomScale(page: ControllerPage, view: Size): number | undefined {
  const sides = page.modules.map(getTargetSide);
  const scale = clamp(MIN_TOUCH_TARGET / Math.min(...sides), MIN_READABLE_SCALE, MAX_ZOOM_SCALE);
  // At 100%, a small control is the author's choice, and the router widens its touch area.
  const fitScale = fitViewport(getPageSize(page), view).scale;
  return Math.min(1, scale) >= fitScale * MIN_ZOOM_GAIN ? scale : undefined;
}

/**
 * Centers `focus`, a scene point, as far as the edges allow. Up to 100%, the scale grows from
 * `minScale` until the page covers the view.
 */
export function getZoomedViewport(
  scene: Size,
  view: Size,
  minScale: number,
  focus: Point
): Viewport {
  const coverScale = Math.max(view.width / scene.width, view.height / scene.height);
  const scale = Math.max(minScale, Math.min(1, coverScale));
  const offsetX = view.width / 2 - focus.x * scale;
  const offsetY = view.height / 2 - focus.y * scale;
  return clampViewport({ scale, offsetX, offsetY }, scene, view);
}
