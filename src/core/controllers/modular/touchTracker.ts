import type { ModuleTouch } from '@/core/moduleKinds/ModuleInput';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { setModuleValue, type ValueDependencies } from './setModuleValue';

export interface TouchTracker {
  /** `onEnd` runs once, before the feedback that was deferred during the touch is applied. */
  addTouch: (state: ModuleState, onEnd?: () => void) => ModuleTouch;
  endTouches: (isAffected: (state: ModuleState) => boolean) => void;
}

export function createTouchTracker(dependencies: ValueDependencies): TouchTracker {
  const { registry } = dependencies;
  const statesByTouch = new Map<ModuleTouch, ModuleState>();

  function applyDeferredFeedback(state: ModuleState): void {
    const { deferredValue } = state;
    state.deferredValue = undefined;
    if (deferredValue) setModuleValue(dependencies, state, deferredValue, 'feedback');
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
