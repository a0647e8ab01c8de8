import { clamp } from '@/core/common/math';
import type { Point } from '../geometry';
import type { PointerBehavior } from '../scene';
import { createDragBehavior, TAP_SLOP } from './dragBehavior';
import type { SliderCallbacks } from './sliderBehavior';

export interface HandleAxis extends SliderCallbacks {
  coordinate: keyof Point;
  /** The signed distance along `coordinate` that moves the position from 0 to 1. */
  travel: number;
}

function trackAxis(axis: HandleAxis, start: Point): (point: Point) => void {
  const startPosition = axis.getPosition();
  let hasMoved = false;
  return (point) => {
    const distance = point[axis.coordinate] - start[axis.coordinate];
    hasMoved ||= Math.abs(distance) > TAP_SLOP;
    if (hasMoved) axis.setPosition(clamp(startPosition + distance / axis.travel, 0, 1));
  };
}

/**
 * A handle that follows a finger, with a separate value on each of `axes`. An axis changes only
 * after the finger has moved TAP_SLOP along it, so that a straight drag sets one value.
 */
export function createHandleBehavior(axes: readonly HandleAxis[]): PointerBehavior {
  return createDragBehavior(
    {
      onTouch: () => axes.forEach((axis) => axis.onTouch?.()),
      onRelease: (reason) => axes.forEach((axis) => axis.onRelease?.(reason)),
      onDoubleTap: () => axes.forEach((axis) => axis.onDoubleTap?.()),
    },
    (start) => {
      const trackers = axes.map((axis) => trackAxis(axis, start));
      return (point) => trackers.forEach((followPoint) => followPoint(point));
    }
  );
}
