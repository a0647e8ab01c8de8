import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { PointerBehavior } from '@/core/surface/scene';

/** Counts the fingers on one controller, across all of its canvases. */
export interface PointerTracker {
  getPointerCount: () => number;
  /** Called before the control under the new finger receives it. */
  onPointerDown: (listener: () => void) => Unsubscribe;
  /** Returns `behavior` with its pointers counted. */
  trackBehavior: (behavior: PointerBehavior) => PointerBehavior;
}

export function createPointerTracker(): PointerTracker {
  const pointerDowns = createListeners();
  let pointerCount = 0;
  return {
    getPointerCount: () => pointerCount,
    onPointerDown: pointerDowns.subscribe,
    trackBehavior: (behavior) => ({
      ...behavior,
      begin(point, timeMs) {
        pointerDowns.emit();
        const drag = behavior.begin(point, timeMs);
        if (!drag) return undefined;
        pointerCount++;
        return {
          move: drag.move,
          end(reason, endMs) {
            pointerCount--;
            drag.end(reason, endMs);
          },
        };
      },
    }),
  };
}
