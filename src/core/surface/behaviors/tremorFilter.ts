import type { Point } from '../geometry';

/** In view points. A resting finger moves by about 0.6 in either direction. */
const MIN_REVERSAL_DISTANCE = 1.5;

/** Receives each point of one finger, and returns the point to act on. */
export type TremorFilter = (point: Point) => Point;

interface AxisState {
  accepted: number;
  /** The sign of the last accepted movement. 0 before the first. */
  direction: number;
}

function filterAxis(axis: AxisState, coordinate: number): number {
  const { accepted, direction } = axis;
  const distance = coordinate - accepted;
  const isTremor = distance * direction <= 0 && Math.abs(distance) < MIN_REVERSAL_DISTANCE;
  if (direction !== 0 && isTremor) return accepted;
  axis.direction = Math.sign(distance);
  axis.accepted = coordinate;
  return coordinate;
}

/**
 * Ignores a reversal shorter than MIN_REVERSAL_DISTANCE, so that a finger resting on a boundary
 * crosses it once. Movement that keeps its direction passes unchanged, without delay.
 */
export function createTremorFilter(start: Point): TremorFilter {
  const xAxis = { accepted: start.x, direction: 0 };
  const yAxis = { accepted: start.y, direction: 0 };
  return ({ x, y }) => ({ x: filterAxis(xAxis, x), y: filterAxis(yAxis, y) });
}
