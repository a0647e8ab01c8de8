import { getDistance, type Point } from '../geometry';
import type { DragEndReason, PointerBehavior } from '../scene';

/** A pointer that stays within this many points of where it landed has not moved. */
export const TAP_SLOP = 6;
const TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** Taps further apart are two values on an XY pad or a jumping fader, however quick they are. */
const DOUBLE_TAP_SLOP = 40;

/** How far a finger may stray from the drag axis at full speed. */
const FINE_DRAG_THRESHOLD = 48;
const FINE_DRAG_FALLOFF = 32;
const MIN_DRAG_SPEED = 0.1;

export interface DragCallbacks {
  /** Called before the first value. */
  onTouch?: () => void;
  /** Called last, also on cancel. */
  onRelease?: (reason: DragEndReason) => void;
  /** The finger lifted quickly without moving. */
  onTap?: () => void;
  /** Called when the second tap lifts, so that a tap followed by a drag never triggers it. */
  onDoubleTap?: () => void;
}

/** Receives the first point of a drag and returns the handler of every later point. */
export type DragTracker = (start: Point) => (point: Point) => void;

/** A control that follows one finger at a time and recognizes taps. */
export function createDragBehavior(callbacks: DragCallbacks, track: DragTracker): PointerBehavior {
  let isHeld = false;
  let lastTap: { point: Point; endMs: number } | undefined;
  return {
    begin(start, startMs) {
      if (isHeld) return undefined;
      isHeld = true;
      let hasMoved = false;
      callbacks.onTouch?.();
      const followPoint = track(start);
      return {
        move(point) {
          hasMoved ||= getDistance(start, point) > TAP_SLOP;
          followPoint(point);
        },
        end(reason, endMs) {
          isHeld = false;
          const isTap = reason === 'lift' && !hasMoved && endMs - startMs <= TAP_TIMEOUT_MS;
          const isDoubleTap =
            isTap &&
            lastTap !== undefined &&
            startMs - lastTap.endMs <= DOUBLE_TAP_TIMEOUT_MS &&
            getDistance(lastTap.point, start) <= DOUBLE_TAP_SLOP;
          lastTap = isTap && !isDoubleTap ? { point: start, endMs } : undefined;
          if (isTap) callbacks.onTap?.();
          if (isDoubleTap) callbacks.onDoubleTap?.();
          callbacks.onRelease?.(reason);
        },
      };
    },
  };
}

/**
 * Returns a function that gives the distance moved along one axis since its last call; up and
 * right are positive. The distance shrinks as the finger moves away from the axis: fine drag.
 */
export function createAxisTracker(start: Point, isHorizontal: boolean): (point: Point) => number {
  let previous = start;
  return (point) => {
    const distance = isHorizontal ? point.x - previous.x : previous.y - point.y;
    const offAxisDistance = Math.abs(isHorizontal ? point.y - start.y : point.x - start.x);
    const excess = Math.max(0, offAxisDistance - FINE_DRAG_THRESHOLD);
    previous = point;
    return distance * Math.max(MIN_DRAG_SPEED, 1 / (1 + excess / FINE_DRAG_FALLOFF));
  };
}
