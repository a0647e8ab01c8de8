import type { Hold } from '@/core/runtime/output/MessageOutput';
import { receivePosition } from './feedback/moduleFeedback';
import type { ModuleRegistry } from './moduleRegistry';
import type { ModuleState } from './moduleState';

/** One finger on one module. `release` ends it; Panic can do so while the finger is still down. */
export interface ModuleTouch extends Hold {
  isActive: () => boolean;
}

export interface TouchTracker {
  /** `onEnd` runs once, before the feedback that was deferred during the touch is applied. */
  addTouch: (state: ModuleState, onEnd?: () => void) => ModuleTouch;
  endTouches: (isAffected: (state: ModuleState) => boolean) => void;
}

export function createTouchTracker(registry: ModuleRegistry): TouchTracker {
  const statesByTouch = new Map<ModuleTouch, ModuleState>();

  function applyDeferredFeedback(state: ModuleState): void {
    state.deferredPositions.splice(0).forEach((position, axisIndex) => {
      if (position !== undefined) receivePosition(registry, state, axisIndex, position);
    });
  }

  return {
    addTouch(state, onEnd) {
      const touch: ModuleTouch = {
        isActive: () => statesByTouch.has(touch),
        release() {
          if (!statesByTouch.delete(touch)) return;
          state.touchCount--;
          onEnd?.();
          if (state.touchCount === 0) applyDeferredFeedback(state);
          registry.notifyChange(state);
        },
      };
      statesByTouch.set(touch, state);
      state.touchCount++;
      registry.notifyChange(state);
      return touch;
    },
    endTouches(isAffected) {
      for (const [touch, state] of statesByTouch) if (isAffected(state)) touch.release();
    },
  };
}
