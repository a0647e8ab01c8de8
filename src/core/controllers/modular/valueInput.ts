import type { ValueTouch } from '@/core/moduleKinds/ModuleInput';
import { selectEventPositions } from '@/core/moduleKinds/moduleProperties';
import {
  getPosition,
  isCurrentValue,
  type ModuleState,
  replacePosition,
} from '@/core/moduleKinds/moduleState';
import { getIncrementCount, getStepIndex, getStepPosition } from '@/core/moduleKinds/positions';
import { pressTouchEvents } from './sendValueChange';
import { setModuleValue, type ValueDependencies } from './setModuleValue';
import type { TouchTracker } from './touchTracker';

export interface InputDependencies extends ValueDependencies {
  touches: TouchTracker;
}

function getSteppedPosition(state: ModuleState, axisIndex: number, stepCount: number): number {
  const { module } = state;
  const stepIndex = getStepIndex(module, getPosition(state, axisIndex)) + stepCount;
  const count = getIncrementCount(module);
  const wraps =
    module.wrapsAround === true || module.isEndless === true || module.kind === 'button';
  return getStepPosition(module, wraps ? ((stepIndex % count) + count) % count : stepIndex);
}

/** Sends the `press` events now, and the spring return and the `release` events at the end. */
export function beginValueTouch(input: InputDependencies, state: ModuleState): ValueTouch {
  const { registry, player, touches } = input;
  const { module } = state;
  const { source } = registry.getValueSource(state);
  const touchHold = pressTouchEvents(input, state);
  const springPositions = module.hasSpringReturn ? state.defaultPositions : undefined;
  const springHold =
    springPositions &&
    player.holdValues(source, (event) => selectEventPositions(module, event, springPositions));

  const touch = touches.addTouch(state, () => {
    if (springPositions) {
      // The return is newer than what the host reported during the touch.
      state.deferredValue = undefined;
      setModuleValue(input, state, { positions: springPositions }, 'release');
    }
    springHold?.release();
    touchHold.release();
  });

  function setPositions(positions: readonly number[]): void {
    const value = { positions };
    if (!touch.isActive() || isCurrentValue(state, value)) return;
    setModuleValue(input, state, value, 'touch');
  }

  return {
    isActive: touch.isActive,
    release: touch.release,
    setPositions,
    moveBySteps(stepCount, axisIndex = 0) {
      if (module.isEndless && touch.isActive())
        player.sendTicks(registry.createSource(state), stepCount);
      const position = getSteppedPosition(state, axisIndex, stepCount);
      setPositions(replacePosition(state, axisIndex, position));
    },
  };
}
