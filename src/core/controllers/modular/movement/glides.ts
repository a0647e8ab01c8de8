/** Moves modules toward the values of a fade or a morph. A module has one glide at a time. */

import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { isCurrentValue, type ModuleState, type ModuleValue } from '@/core/moduleKinds/moduleState';
import { setModuleValue, type ValueDependencies } from '../setModuleValue';
import { listBudgetRoutes } from './cableBudget';
import type { Motion, MotionLoop } from './motionLoop';

export interface GlidePath {
  /** `progress` is in 0..1. */
  getValue: (progress: number) => ModuleValue;
  startMs: number;
  durationMs: number;
}

export interface Glides {
  /** A finger, a link or a recall that sets the module meanwhile ends the glide. */
  start: (state: ModuleState, path: GlidePath) => void;
  /** Jumps to the end of every glide. */
  finishAll: () => void;
  /** Leaves every module where it is. */
  cancelAll: () => void;
}

interface Glide extends Motion {
  path: GlidePath;
  /** Another array than this in `state.userPositions` means that something else set the module. */
  userPositions: readonly number[];
}

const listRoutes = memoizeByIdentity((module: ControlModule) => listBudgetRoutes([module]));

/** Pass a `player` that runs no actions: a preset holds the values of its links' targets too. */
export function createGlides(dependencies: ValueDependencies, loop: MotionLoop): Glides {
  const { registry } = dependencies;
  const glides = new Map<ModuleState, Glide>();

  function setValue(state: ModuleState, value: ModuleValue): void {
    if (state.isLfoRunning) {
      // The LFO sends the new center with its next value.
      state.userPositions = value.positions;
      registry.notifyValueChange(state);
    } else if (!isCurrentValue(state, value)) {
      setModuleValue(dependencies, state, value, 'modulator');
    }
  }

  /** Returns false when the glide has ended. */
  function moveModule(state: ModuleState, timeMs: number): boolean {
    const glide = glides.get(state);
    if (!glide) return false;
    const isOverridden =
      state.touchCount > 0 ||
      state.userPositions !== glide.userPositions ||
      registry.findState(state.module.id) !== state;
    const { getValue, startMs, durationMs } = glide.path;
    const progress = timeMs - startMs < durationMs ? (timeMs - startMs) / durationMs : 1;
    if (!isOverridden) setValue(state, getValue(progress));
    glide.userPositions = state.userPositions;
    if (isOverridden || progress === 1) glides.delete(state);
    return glides.has(state);
  }

  return {
    start(state, path) {
      const { userPositions } = state;
      const current = glides.get(state);
      // A glide that waits for its turn keeps it, or a moving morph would starve the last modules.
      if (current) {
        current.path = path;
        current.userPositions = userPositions;
        return;
      }
      const move = (timeMs: number): boolean => moveModule(state, timeMs);
      const glide: Glide = { path, userPositions, routes: listRoutes(state.module), move };
      glides.set(state, glide);
      loop.addMotion(glide);
    },
    finishAll() {
      for (const glide of [...glides.values()]) {
        glide.move(Infinity);
        loop.removeMotion(glide);
      }
    },
    cancelAll() {
      glides.forEach(loop.removeMotion);
      glides.clear();
    },
  };
}
