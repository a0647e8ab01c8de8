import { getPosition, isCurrentValue, type ModuleState, replacePosition } from './moduleState';
import {
  getDefaultPositions,
  getIncrementCount,
  getStepIndex,
  getStepPosition,
  selectEventPositions,
} from './moduleValues';
import { pressTouchEvents } from './sendValueChange';
import { setModuleValue, type ValueDependencies } from './setModuleValue';
import type { ModuleTouch, TouchTracker } from './touchTracker';

export interface InputDependencies extends ValueDependencies {
  touches: TouchTracker;
}

/** A finger on a control with a value. After the touch has ended, its methods do nothing. */
export interface ValueTouch extends ModuleTouch {
  /** Sends the events whose value changes. */
  setPositions: (positions: readonly number[]) => void;
  /** Moves one axis by whole steps. An endless knob also sends them to its relative events. */
  moveBySteps: (stepCount: number, axisIndex?: number) => void;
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
  const source = registry.createSource(state);
  const touchHold = pressTouchEvents(input, state);
  const springPositions = module.hasSpringReturn ? getDefaultPositions(module) : undefined;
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
    ...touch,
    setPositions,
    moveBySteps(stepCount, axisIndex = 0) {
      if (module.isEndless && touch.isActive()) player.sendTicks(source, stepCount);
      const position = getSteppedPosition(state, axisIndex, stepCount);
      setPositions(replacePosition(state, axisIndex, position));
    },
  };
}
