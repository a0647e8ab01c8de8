const DOUBLE_TAP_TIMEOUT_MS = 500;
/** In points. */
export const DOUBLE_TAP_RADIUS = 22;

export interface ButtonPress {
  timeMs: number;
  isDestructive: boolean;
  leavesScreen?: boolean;
  /** In window coordinates. Absent for a screen reader's activation. */
  position?: { x: number; y: number };
}

function isSecondTap(first: ButtonPress, second: ButtonPress): boolean {
  if (second.timeMs - first.timeMs >= DOUBLE_TAP_TIMEOUT_MS) return false;
  if (first.isDestructive && second.isDestructive) return true;
  if (!first.position || !second.position) return false;
  const { x, y } = first.position;
  return Math.hypot(second.position.x - x, second.position.y - y) <= DOUBLE_TAP_RADIUS;
}

/**
 * A press with `isDestructive` or `leavesScreen` removes its button, so the second tap of a double
 * tap would hit the next button at its position. The returned function rejects only that press.
 */
export function createDoubleTapGuard(): (press: ButtonPress) => boolean {
  let removingPress: ButtonPress | undefined;
  return (press) => {
    if (removingPress && isSecondTap(removingPress, press)) return false;
    removingPress = press.isDestructive || press.leavesScreen ? press : undefined;
    return true;
  };
}
