import type { PointerBehavior } from '../scene';

/**
 * Restarts a drag of `behavior` at the finger's previous point whenever `isInterrupted` holds, so
 * that a relative control continues from its current value and not from the drag's own position.
 */
export function createResumableBehavior(
  behavior: PointerBehavior,
  isInterrupted: () => boolean
): PointerBehavior {
  return {
    ...behavior,
    begin(start, startMs) {
      let drag = behavior.begin(start, startMs);
      if (!drag) return undefined;
      let previousPoint = start;
      return {
        move(point, timeMs) {
          if (isInterrupted()) {
            drag?.end('cancel', timeMs);
            drag = behavior.begin(previousPoint, startMs);
          }
          previousPoint = point;
          drag?.move?.(point, timeMs);
        },
        end: (reason, timeMs) => drag?.end(reason, timeMs),
      };
    },
  };
}
