import {
  createAxisTracker,
  createDragBehavior,
  type DragCallbacks,
  TAP_SLOP,
} from './dragBehavior';
import { getDistance, getRectCenter, getBounds, type Point, type Size } from '../geometry';
import type { PointerBehavior } from '../scene';

const POINTS_PER_TICK = 3;
const JOG_TICKS_PER_TURN = 60;
/** Near the center of a jog wheel a small movement is a large angle, so it is ignored. */
const JOG_DEAD_RADIUS = 12;

export interface TickCallbacks extends DragCallbacks {
  /** `tickCount` is a non-zero integer; up and clockwise are positive. */
  onTicks: (tickCount: number) => void;
}

/** Reports whole ticks and carries the fraction to the next call. */
export function createTickAccumulator(onTicks: TickCallbacks['onTicks']): (ticks: number) => void {
  let remainder = 0;
  return (ticks) => {
    remainder += ticks;
    const tickCount = Math.trunc(remainder);
    remainder -= tickCount;
    if (tickCount !== 0) onTicks(tickCount);
  };
}

/** An endless knob or V-pot, dragged vertically. A tap produces no tick. */
export function createEncoderBehavior(callbacks: TickCallbacks): PointerBehavior {
  return createDragBehavior(callbacks, (start) => {
    const getMovedDistance = createAxisTracker(start, false);
    const addTicks = createTickAccumulator(callbacks.onTicks);
    let isTurning = false;
    return (point) => {
      isTurning ||= getDistance(start, point) > TAP_SLOP;
      if (isTurning) addTicks(getMovedDistance(point) / POINTS_PER_TICK);
    };
  });
}

/** A wheel that follows the finger's angle around the center of a frame of `size`. */
export function createJogBehavior(size: Size, callbacks: TickCallbacks): PointerBehavior {
  const center = getRectCenter(getBounds(size));
  const getTurns = (point: Point): number | undefined =>
    getDistance(center, point) < JOG_DEAD_RADIUS
      ? undefined
      : Math.atan2(point.y - center.y, point.x - center.x) / (2 * Math.PI);

  return createDragBehavior(callbacks, (start) => {
    const addTicks = createTickAccumulator(callbacks.onTicks);
    let previousTurns = getTurns(start);
    return (point) => {
      const turns = getTurns(point);
      if (turns !== undefined && previousTurns !== undefined) {
        const difference = turns - previousTurns;
        // Subtracting the nearest integer takes the short way across the ±180° boundary.
        addTicks((difference - Math.round(difference)) * JOG_TICKS_PER_TURN);
      }
      previousTurns = turns;
    };
  });
}
