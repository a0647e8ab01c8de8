import { clamp } from '@/core/common/math';
import { createAxisTracker, createDragBehavior, type DragCallbacks } from './dragBehavior';
import { type FaderGeometry, getFaderPositionAt } from '../controlGeometry/faderGeometry';
import type { Point } from '../geometry';
import type { PointerBehavior } from '../scene';

/** The vertical distance that turns a knob from end to end. */
const KNOB_TRAVEL = 180;

export interface SliderCallbacks extends DragCallbacks {
  /** In 0..1. Read once per drag, which then keeps its own fractional position. */
  getPosition: () => number;
  setPosition: (position: number) => void;
}

export interface SliderAxis {
  /** The distance that moves the position from 0 to 1. */
  travel: number;
  isHorizontal: boolean;
  /** Present: the position jumps to the finger. Absent: it follows relatively. */
  getPositionAt?: (point: Point) => number;
}

export function createSliderBehavior(
  { travel, isHorizontal, getPositionAt }: SliderAxis,
  callbacks: SliderCallbacks
): PointerBehavior {
  return createDragBehavior(callbacks, (start) => {
    const getMovedDistance = createAxisTracker(start, isHorizontal);
    let fingerPosition = getPositionAt ? getPositionAt(start) : callbacks.getPosition();
    let position = clamp(fingerPosition, 0, 1);
    if (getPositionAt) callbacks.setPosition(position);
    return (point) => {
      // A jumping slider stays under the finger after an overshoot; a relative one turns at once.
      const origin = getPositionAt ? fingerPosition : position;
      fingerPosition = origin + getMovedDistance(point) / travel;
      const nextPosition = clamp(fingerPosition, 0, 1);
      if (nextPosition === position) return;
      position = nextPosition;
      callbacks.setPosition(position);
    };
  });
}

export function createFaderBehavior(
  geometry: FaderGeometry,
  callbacks: SliderCallbacks,
  jumpsToTouch = false
): PointerBehavior {
  const { travel, isHorizontal } = geometry;
  const getPositionAt = (point: Point): number => getFaderPositionAt(geometry, point);
  return createSliderBehavior(
    { travel, isHorizontal, getPositionAt: jumpsToTouch ? getPositionAt : undefined },
    callbacks
  );
}

export function createKnobBehavior(callbacks: SliderCallbacks): PointerBehavior {
  return createSliderBehavior({ travel: KNOB_TRAVEL, isHorizontal: false }, callbacks);
}
