/** Converts the movement of a finger that holds a key into pitch and travel. */

import { clamp, normalizeValue } from '@/core/common/math';
import type { Point } from '../geometry';
import type { KeyArea, KeyboardGeometry } from '../controlGeometry/keyboardGeometry';

/** With rounding, the part of the distance to a neighboring key in which the pitch stays. */
const ROUNDING_ZONE = 0.35;

const getCenterX = ({ frame }: KeyArea): number => frame.x + frame.width / 2;

/**
 * 0 at `start`. It is 1 at half of the keyboard's `height` toward the back of the key, and -1 as
 * far toward the front.
 */
export function getKeyTravel(start: Point, point: Point, height: number): number {
  return clamp((2 * (start.y - point.y)) / height, -1, 1);
}

/** Returns the pitch at an x coordinate as a fractional key index. A key's center is in tune. */
function createPitchMap(geometry: KeyboardGeometry, roundsPitch: boolean): (x: number) => number {
  const keys = [...geometry.whiteKeys, ...geometry.blackKeys].sort((a, b) => a.index - b.index);
  const zone = roundsPitch ? ROUNDING_ZONE : 0;
  return (x) => {
    const rightIndex = keys.findIndex((key) => getCenterX(key) > x);
    const left = rightIndex === -1 ? keys[keys.length - 1] : keys[rightIndex - 1];
    const right = keys[rightIndex];
    if (!left || !right) return (left ?? right)?.index ?? 0;
    const fraction = normalizeValue(x, getCenterX(left), getCenterX(right));
    return left.index + (right.index - left.index) * normalizeValue(fraction, zone, 1 - zone);
  };
}

/** Returns the bend in semitones of a finger that landed on `key` at `startX` and is now at `x`. */
export type BendReader = (key: KeyArea, startX: number, x: number) => number;

export function createBendReader(geometry: KeyboardGeometry, roundsPitch: boolean): BendReader {
  const getPitch = createPitchMap(geometry, roundsPitch);
  return (key, startX, x) => {
    // The landing point counts as the key's center. That correction fades out over one key width,
    // so that both the first note and the center of every distant key are in tune.
    const correctionWeight = Math.max(0, 1 - Math.abs(x - startX) / key.frame.width);
    return getPitch(x + (getCenterX(key) - startX) * correctionWeight) - key.index;
  };
}
