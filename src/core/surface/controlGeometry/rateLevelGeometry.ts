import type { Point, Rect } from '../geometry';
import type { RateLevelStage } from '../visuals';

// Fractions of the plot's width. The sustain takes whatever the first three stages leave.
const MIN_STAGE_WIDTH = 0.06;
const STAGE_TRAVEL = 0.175;
const KEY_UP_FRACTION = 1 - MIN_STAGE_WIDTH - STAGE_TRAVEL;
const RELEASE_INDEX = 3;

export function getKeyUpX(plot: Rect): number {
  return plot.x + KEY_UP_FRACTION * plot.width;
}

/** The distance that moves a rate from end to end. A higher rate is a shorter stage. */
export function getRateTravel(plot: Rect): number {
  return STAGE_TRAVEL * plot.width;
}

/** The end of each stage. The release begins at the key-up, and each other at the previous end. */
export function getRateLevelHandles(
  plot: Rect,
  stages: readonly Pick<RateLevelStage, 'rate' | 'level'>[]
): Point[] {
  let x = plot.x;
  return stages.map(({ rate, level }, stageIndex) => {
    if (stageIndex === RELEASE_INDEX) x = getKeyUpX(plot);
    x += MIN_STAGE_WIDTH * plot.width + (1 - rate) * getRateTravel(plot);
    return { x, y: plot.y + (1 - level) * plot.height };
  });
}
