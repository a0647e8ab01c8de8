import type { Point } from '../geometry';

/** In view points. A resting finger moves by about 0.6 in either direction. */
const MIN_REVERSAL_DISTANCE = 1.5;

/** Receives each point of one finger, and returns the point to act on. */
export type TremorFilter = (point: Point) => Point;

function createAxisFilter(start: number): (coordinate: number) => number {
  let accepted = start;
  let direction = 0;
  return (coordinate) => {
    const distance = coordinate - accepted;
    const isTremor = distance * direction <= 0 && Math.abs(distance) < MIN_REVERSAL_DISTANCE;
    if (direction !== 0 && isTremor) return accepted;
    direction = Math.sign(distance);
    accepted = coordinate;
    return accepted;
  };
}

/**
 * Ignores a reversal shorter than MIN_REVERSAL_DISTANCE, so that a finger resting on a boundary
 * crosses it once. Movement that keeps its direction passes unchanged, without delay.
 */
export function createTremorFilter(start: Point): TremorFilter {
  const filterX = createAxisFilter(start.x);
  const filterY = createAxisFilter(start.y);
  return ({ x, y }) => ({ x: filterX(x), y: filterY(y) });
}
