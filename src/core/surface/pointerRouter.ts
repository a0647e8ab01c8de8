import type { Hold } from '@/core/common/Hold';
import { containsPoint, getDistance, type Point } from './geometry';
import { createHitIndex, type HitIndex, type HitTarget } from './hitIndex';
import type { DragEndReason, PointerBehavior, PointerDrag, SurfaceScene } from './scene';
import { createTremorFilter, type TremorFilter } from './behaviors/tremorFilter';
import { IDENTITY_VIEWPORT, toScenePoint, type Viewport } from './viewport';

/** In view points. */
export const MIN_TOUCH_TARGET = 44;

/** The distance between the tested points of a path, in scene units. */
const PATH_STEP = 4;

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';

/** One finger, in view coordinates. */
export interface SurfaceTouch extends Point {
  id: number;
}

export interface PointerRouter {
  /** Cancels the pointers of every control that `scene` does not contain. */
  setScene: (scene: SurfaceScene<unknown>, timeMs: number) => void;
  setViewport: (viewport: Viewport) => void;
  /** Touches with an unknown id are ignored: a browser repeats `cancel`, also after `up`. */
  routeTouches: (phase: TouchPhase, touches: readonly SurfaceTouch[], timeMs: number) => void;
  cancelAll: (timeMs: number) => void;
}

interface ActivePointer {
  target: HitTarget;
  /** Undefined while the pointer glides over a control that refused it. */
  drag: PointerDrag | undefined;
  /** The viewport at touch-down, so that panning with another finger moves no value. */
  viewport: Viewport;
  /** In scene coordinates. */
  lastPoint: Point;
  filterTremor: TremorFilter;
  sceneHold: Hold | undefined;
}

function toControlPoint({ control }: HitTarget, point: Point): Point {
  return { x: point.x - control.frame.x, y: point.y - control.frame.y };
}

/** Gives each pointer to the control it lands on. `onBegin` reports each accepted pointer. */
export function createPointerRouter(onBegin?: (behavior: PointerBehavior) => void): PointerRouter {
  const pointers = new Map<number, ActivePointer>();
  let hitIndex: HitIndex | undefined;
  let trackPointer: SurfaceScene<unknown>['trackPointer'];
  let viewport = IDENTITY_VIEWPORT;

  function beginDrag(pointer: ActivePointer, point: Point, timeMs: number): void {
    const { target } = pointer;
    pointer.drag = target.behavior.begin(toControlPoint(target, point), timeMs);
    if (pointer.drag) onBegin?.(target.behavior);
  }

  function endPointer(id: number, reason: DragEndReason, timeMs: number): void {
    const pointer = pointers.get(id);
    if (!pointer) return;
    pointers.delete(id);
    pointer.drag?.end(reason, timeMs);
    pointer.sceneHold?.release();
  }

  function beginPointer(touch: SurfaceTouch, timeMs: number): void {
    // Ids are reused, so an id that is still active means that its `up` was lost.
    endPointer(touch.id, 'cancel', timeMs);
    const point = toScenePoint(viewport, touch);
    const target =
      hitIndex?.findTarget(point) ??
      hitIndex?.findNearTarget(point, MIN_TOUCH_TARGET / viewport.scale);
    if (!target) return;
    const pointer: ActivePointer = {
      target,
      drag: undefined,
      viewport,
      lastPoint: point,
      filterTremor: createTremorFilter(touch),
      sceneHold: trackPointer?.(),
    };
    pointers.set(touch.id, pointer);
    beginDrag(pointer, point, timeMs);
  }

  function findGlideTarget(current: HitTarget, point: Point): HitTarget | undefined {
    const { glideGroup } = current.behavior;
    if (glideGroup === undefined || containsPoint(current.area, point)) return undefined;
    const target = hitIndex?.findTarget(point);
    return target?.behavior.glideGroup === glideGroup ? target : undefined;
  }

  /** Moves `pointer` to another control of its glide group at `point`. Returns whether it did. */
  function glidePointer(pointer: ActivePointer, point: Point, timeMs: number): boolean {
    const glideTarget = findGlideTarget(pointer.target, point);
    if (!glideTarget) return false;
    pointer.drag?.end('glide', timeMs);
    pointer.target = glideTarget;
    beginDrag(pointer, point, timeMs);
    return true;
  }

  function glideAlongPath(pointer: ActivePointer, end: Point, timeMs: number): void {
    const start = pointer.lastPoint;
    const length = getDistance(start, end);
    for (let distance = PATH_STEP; distance < length; distance += PATH_STEP) {
      const fraction = distance / length;
      const x = start.x + (end.x - start.x) * fraction;
      const y = start.y + (end.y - start.y) * fraction;
      glidePointer(pointer, { x, y }, timeMs);
    }
  }

  function movePointer(touch: SurfaceTouch, timeMs: number): void {
    const pointer = pointers.get(touch.id);
    if (!pointer) return;
    const point = toScenePoint(pointer.viewport, pointer.filterTremor(touch));
    const { followsPath, glideGroup } = pointer.target.behavior;
    if (followsPath) glideAlongPath(pointer, point, timeMs);
    pointer.lastPoint = point;
    if (glideGroup !== undefined && glidePointer(pointer, point, timeMs)) return;
    pointer.drag?.move?.(toControlPoint(pointer.target, point), timeMs);
  }

  return {
    setScene(scene, timeMs) {
      hitIndex = createHitIndex(scene);
      trackPointer = scene.trackPointer;
      for (const [id, { target }] of pointers) {
        if (!scene.controls.includes(target.control)) endPointer(id, 'cancel', timeMs);
      }
    },
    setViewport(nextViewport) {
      viewport = nextViewport;
    },
    routeTouches(phase, touches, timeMs) {
      // Without a JIT, an iterator allocates for each element.
      for (let index = 0; index < touches.length; index++) {
        const touch = touches[index];
        if (!touch) continue;
        if (phase === 'move') movePointer(touch, timeMs);
        else if (phase === 'down') beginPointer(touch, timeMs);
        else endPointer(touch.id, phase === 'up' ? 'lift' : 'cancel', timeMs);
      }
    },
    cancelAll(timeMs) {
      for (const id of pointers.keys()) endPointer(id, 'cancel', timeMs);
    },
  };
}
