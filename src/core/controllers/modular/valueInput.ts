import { carriesValue } from '@/core/document/eventProperties';
import type { ControlEvent } from '@/core/document/eventSchema';
import { isTouchTrigger } from '@/core/document/eventTriggers';
import type { ControlModule } from '@/core/document/moduleSchema';
import type { DeviceContext } from '@/core/runtime/DeviceModel';
import { type EventPlayer, isRelativeEvent } from './eventPlayer';
import { getEventValue } from './eventValues';
import type { ModuleEventSource, ModuleRegistry } from './moduleRegistry';
import { getPosition, type ModuleState, replacePosition } from './moduleState';
import {
  getDefaultPositions,
  getIncrementCount,
  getRawValue,
  getStepIndex,
  getStepPosition,
  selectEventPositions,
} from './moduleValues';
import type { ModuleTouch, TouchTracker } from './touchTracker';

export interface InputDependencies {
  context: DeviceContext;
  registry: ModuleRegistry;
  player: EventPlayer<ModuleEventSource>;
  touches: TouchTracker;
}

/** A finger on a control with a value. After the touch has ended, its methods do nothing. */
export interface ValueTouch extends ModuleTouch {
  /** Sends the events whose value changes, or with `isForced` all of them. */
  setPositions: (positions: readonly number[], isForced?: boolean) => void;
  /** Moves one axis by whole steps. An endless knob also sends them to its relative events. */
  moveBySteps: (stepCount: number, axisIndex?: number) => void;
}

/** What tells two positions apart for `event`: its own value, or else the module's. */
function getComparedValue(module: ControlModule, event: ControlEvent, position: number): number {
  const sendsPosition = event.valueMode === 'direct' && carriesValue(event);
  return sendsPosition ? getEventValue(event, module, position) : getRawValue(module, position);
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
export function beginValueTouch(
  { context, registry, player, touches }: InputDependencies,
  state: ModuleState
): ValueTouch {
  const { module } = state;
  const source = registry.createSource(state);
  const touchEvents = module.events.filter((event) => isTouchTrigger(event.trigger));
  const touchHold = player.press(registry.createSource(state, touchEvents));
  const springPositions = module.hasSpringReturn ? getDefaultPositions(module) : undefined;
  const springHold =
    springPositions &&
    player.holdValues(source, (event) => selectEventPositions(module, event, springPositions));

  function storePositions(positions: readonly number[]): void {
    state.positions = positions;
    state.userPositions = positions;
    state.text = undefined;
    // The host is about to receive a newer value than the one that it reported.
    state.deferredPositions.length = 0;
  }

  const touch = touches.addTouch(state, () => {
    context.midi.flush();
    context.osc.flush();
    if (springPositions) storePositions(springPositions);
    springHold?.release();
    touchHold.release();
  });

  function setPositions(positions: readonly number[], isForced = false): void {
    if (!touch.isActive()) return;
    const previousPositions = state.positions;
    const isUnchanged = positions.every((position, index) => position === previousPositions[index]);
    if (isUnchanged && !isForced) return;
    storePositions(positions);
    player.sendValues(source, (event) => {
      if (isRelativeEvent(event) && module.isEndless) return undefined;
      const next = selectEventPositions(module, event, positions);
      const previous = selectEventPositions(module, event, previousPositions);
      const isChanged = next.some(
        (position, index) =>
          getComparedValue(module, event, position) !==
          getComparedValue(module, event, previous[index] ?? 0)
      );
      return isChanged || isForced ? next : undefined;
    });
    registry.notifyChange(state);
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

export function enterPosition(
  input: InputDependencies,
  state: ModuleState,
  position: number
): void {
  const touch = beginValueTouch(input, state);
  touch.setPositions([position], true);
  touch.release();
}
