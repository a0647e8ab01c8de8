import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  containsPoint,
  getDistance,
  insetRect,
  type Point,
  type Rect,
} from '@/core/surface/geometry';
import { MIN_TOUCH_TARGET } from '@/core/surface/pointerRouter';
import { toScenePoint, toViewRect, type Viewport } from '@/core/surface/viewport';
import {
  containsFrame,
  convertToRect,
  type LayoutFrame,
  intersectsFrame,
} from '@/core/document/layout/layoutFrames';
import type { ResizeHandle } from './snapping';

const CORNER_HANDLES: readonly ResizeHandle[] = [
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
];

/** Edge handles appear only where they are clear of the corner handles. `rect` is in view points. */
export function listHandles(rect: Rect): ResizeHandle[] {
  const handles = [...CORNER_HANDLES];
  if (rect.width >= MIN_TOUCH_TARGET) handles.push({ x: 0, y: -1 }, { x: 0, y: 1 });
  if (rect.height >= MIN_TOUCH_TARGET) handles.push({ x: -1, y: 0 }, { x: 1, y: 0 });
  return handles;
}

export function getHandleCenter(rect: Rect, handle: ResizeHandle): Point {
  return {
    x: rect.x + (rect.width * (handle.x + 1)) / 2,
    y: rect.y + (rect.height * (handle.y + 1)) / 2,
  };
}

/** The handle under the view point `point`. The middle of a small module stays free for moving it. */
export function findHandle(
  frame: LayoutFrame,
  viewport: Viewport,
  point: Point
): ResizeHandle | undefined {
  const rect = toViewRect(viewport, convertToRect(frame));
  if (containsPoint(insetRect(rect, rect.width / 5, rect.height / 5), point)) return undefined;
  const getHandleDistance = (handle: ResizeHandle): number =>
    getDistance(getHandleCenter(rect, handle), point);
  return listHandles(rect)
    .filter((handle) => getHandleDistance(handle) <= MIN_TOUCH_TARGET / 2)
    .sort((first, second) => getHandleDistance(first) - getHandleDistance(second))[0];
}

/** The frontmost module under the view point `point`. Controls take precedence over panels. */
export function findModuleAt(
  page: ControllerPage,
  viewport: Viewport,
  point: Point
): ControlModule | undefined {
  const scenePoint = toScenePoint(viewport, point);
  const hits = page.modules.filter((module) => containsPoint(convertToRect(module), scenePoint));
  return hits.filter((module) => module.kind !== 'panel').at(-1) ?? hits.at(-1);
}

/** The controls that `marquee` touches, and the panels that it encloses. */
export function listMarqueeModules(page: ControllerPage, marquee: LayoutFrame): ControlModule[] {
  return page.modules.filter((module) =>
    module.kind === 'panel' ? containsFrame(marquee, module) : intersectsFrame(marquee, module)
  );
}
