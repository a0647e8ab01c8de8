export function clamp(value: number, min: number, max: number): number {
  // Without a JIT, two comparisons cost less than the calls of Math.min and Math.max.
  const raised = value <= min ? min : value;
  return raised >= max ? max : raised;
}

/** Maps `position` in 0..1 to an integer in `min`..`max`. */
export function scalePosition(position: number, min: number, max: number): number {
  return min + Math.round(position * (max - min));
}

/** Maps `value` in `min`..`max` to a position in 0..1. An empty range maps to 0. */
export function normalizeValue(value: number, min: number, max: number): number {
  return min === max ? 0 : clamp((value - min) / (max - min), 0, 1);
}
