import type { Point, Rect, Size } from '../geometry';

export interface StepperGeometry {
  decrement: Rect;
  readout: Rect;
  increment: Rect;
}

/** Minus at the left and plus at the right; in a frame higher than wide, plus is on top. */
export function getStepperGeometry({ width, height }: Size): StepperGeometry {
  if (height > width) {
    const side = Math.min(width, height * 0.3);
    return {
      increment: { x: 0, y: 0, width, height: side },
      readout: { x: 0, y: side, width, height: height - 2 * side },
      decrement: { x: 0, y: height - side, width, height: side },
    };
  }
  const side = Math.min(Math.max(height, 44), width * 0.3);
  return {
    decrement: { x: 0, y: 0, width: side, height },
    readout: { x: side, y: 0, width: width - 2 * side, height },
    increment: { x: width - side, y: 0, width: side, height },
  };
}

/** Each button's touch area is its half of the frame. */
export function getStepperDirectionAt({ width, height }: Size, { x, y }: Point): 1 | -1 {
  const isIncrement = height > width ? y < height / 2 : x >= width / 2;
  return isIncrement ? 1 : -1;
}
