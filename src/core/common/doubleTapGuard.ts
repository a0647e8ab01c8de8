const DOUBLE_TAP_TIMEOUT_MS = 500;
/** In points. */
export const DOUBLE_TAP_RADIUS = 22;

export interface ButtonPress {
  timeMs: number;
  isDestructive: boolean;
  /** In window coordinates. Absent for a screen reader's activation. */
  position?: { x: number; y: number };
}

function isSecondTap(first: ButtonPress, second: ButtonPress): boolean {
  if (second.timeMs - first.timeMs >= DOUBLE_TAP_TIMEOUT_MS) return false;
  if (second.isDestructive) return true;
  if (!first.position || !second.position) return false;
  const { x, y } = first.position;
  return Math.hypot(second.position.x - x, second.position.y - y) <= DOUBLE_TAP_RADIUS;
}

/**
 * A destructive press removes its button, so the second tap of a double tap would hit the button
 * that moved to its position. The returned function rejects that press and accepts every other.
 */
export function createDoubleTapGuard(): (press: ButtonPress) => boolean {
  let lastPress: ButtonPress | undefined;
  return (press) => {
    if (lastPress?.isDestructive && isSecondTap(lastPress, press)) return false;
    lastPress = press;
    return true;
  };
}
