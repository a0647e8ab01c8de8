import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { selectEventPositions } from '@/core/moduleKinds/moduleProperties';
import {
  findBank,
  getPosition,
  listValueEvents,
  type ModuleState,
} from '@/core/moduleKinds/moduleState';
import { isToggle } from '@/core/moduleKinds/positions';
import { encodeEvent, encodeEventOff } from '@/core/eventTypes/encodeEvent';
import type { EventScope } from '@/core/eventTypes/eventValues';
import { type EventFilter, isRecallableEvent } from './recallRules';
import type { ValueDependencies } from './setModuleValue';

/** About what a 5-pin MIDI cable carries: 3,125 bytes per second. */
const MESSAGES_PER_MS = 1;
const BATCH_INTERVAL_MS = 10;
/** Sizes the first batch, and caps the one after a late timer. */
const MAX_BATCH_MS = 50;
export const MAX_BATCH_MESSAGE_COUNT = MAX_BATCH_MS * MESSAGES_PER_MS;

/** Sends the current values of many modules, no faster than hardware takes them. */
export interface ValueSender {
  /** Each module is sent with the value that it has when it is dequeued. */
  sendStates: (states: readonly ModuleState[], isSkipped?: EventFilter) => void;
  /** Like `sendStates`, but from the next batch on. `hasSendOrder` must accept none of `states`. */
  appendStates: (states: readonly ModuleState[], isSkipped: EventFilter) => void;
  /** Sends the rest now, with its delayed events. Timers do not run in the background. */
  flush: () => void;
  /** Removes the queued modules that `isRemoved` accepts. */
  removeStates: (isRemoved: (state: ModuleState) => boolean) => void;
  /** Leaves the events of `routeId` out of everything that is queued now. */
  cancelRoute: (routeId: RouteId) => void;
  cancel: () => void;
}

function encodeCurrentValue(
  state: ModuleState,
  event: ControlEvent,
  scope: EventScope
): Uint8Array[] {
  const { module } = state;
  if (findBank(module) || (isToggle(module) && getPosition(state) > 0)) {
    return event.trigger === 'release' ? [] : encodeEvent(event, scope, [1]);
  }
  if (isToggle(module)) {
    if (event.trigger === 'release') return encodeEvent(event, scope, [0]);
    return encodeEventOff(event, scope);
  }
  return encodeEvent(event, scope, selectEventPositions(module, event, state.positions));
}

/**
 * A Program Change goes first because it replaces every other value. Toggles that are off come
 * next, so that the lit member of an exclusive group is the last to send on a shared address.
 */
function getSendRank(state: ModuleState): number {
  const events = listValueEvents(state.module, state);
  if (events.some((event) => event.type === 'programChange')) return 0;
  return isToggle(state.module) && getPosition(state) === 0 ? 1 : 2;
}

/** False for a module that holds no note and has the last rank at every value. */
export function hasSendOrder({ module }: ModuleState): boolean {
  const isSwitch = findBank(module) !== undefined || isToggle(module);
  return isSwitch || module.events.some(({ type }) => type === 'programChange');
}

/** Pass a `player` that nothing else uses, so that leaving the surface keeps its delayed events. */
export function createValueSender({ context, registry, player }: ValueDependencies): ValueSender {
  const { clock } = context;
  let filtersByState = new Map<ModuleState, EventFilter | undefined>();
  const batches = context.scheduler.createGroup();

  /** Returns the count of messages. */
  function sendState(state: ModuleState, isSkipped: EventFilter | undefined): number {
    const { module } = state;
    const events = listValueEvents(module, state).filter(
      (event) => isRecallableEvent(module, event) && !isSkipped?.(event)
    );
    if (events.length === 0) return 0;
    const source = registry.createSource(state, events);
    if (!findBank(module) || state.latchHold) {
      return player.sendEncoded(source, (event) => encodeCurrentValue(state, event, source));
    }
    const hold = player.press(source);
    if (findBank(module)?.mode === 'latch') state.latchHold = hold;
    else hold.release();
    // Each event has at most an on and an off message.
    return events.length * 2;
  }

  function dequeueState(state: ModuleState): void {
    filtersByState.delete(state);
    state.isEventQueued = undefined;
  }

  function sendBatch(maxMessageCount: number): void {
    let remainingCount = maxMessageCount;
    for (const [state, isSkipped] of filtersByState) {
      if (remainingCount <= 0) break;
      dequeueState(state);
      remainingCount -= sendState(state, isSkipped);
    }
    batches.cancel();
    if (filtersByState.size > 0) scheduleBatch();
  }

  // The batch is sized by the elapsed time, because a busy thread runs it late.
  function scheduleBatch(): void {
    const startMs = clock.getTimeMs();
    batches.schedule({
      dueMs: startMs + BATCH_INTERVAL_MS,
      run: () => sendBatch(Math.min(clock.getTimeMs() - startMs, MAX_BATCH_MS) * MESSAGES_PER_MS),
    });
  }

  function removeStates(isRemoved: (state: ModuleState) => boolean): void {
    for (const state of filtersByState.keys()) if (isRemoved(state)) dequeueState(state);
    // With no batch scheduled, the next recall sends its first one at once.
    if (filtersByState.size === 0) batches.cancel();
  }

  return {
    sendStates(states, isSkipped) {
      const isEventQueued: EventFilter = (event) => !isSkipped?.(event);
      const previousFilters = filtersByState;
      const statesByRank: ModuleState[][] = [[], [], []];
      for (const state of states) {
        previousFilters.delete(state);
        state.isEventQueued = isEventQueued;
      }
      for (const state of [...previousFilters.keys(), ...states]) {
        statesByRank[getSendRank(state)]?.push(state);
      }
      filtersByState = new Map();
      for (const state of statesByRank.flat()) {
        filtersByState.set(
          state,
          previousFilters.has(state) ? previousFilters.get(state) : isSkipped
        );
      }
      if (batches.isEmpty()) sendBatch(MAX_BATCH_MESSAGE_COUNT);
    },
    appendStates(states, isSkipped) {
      const isEventQueued: EventFilter = (event) => !isSkipped(event);
      for (const state of states) {
        state.isEventQueued = isEventQueued;
        // A module that an earlier recall queued moves to the end.
        filtersByState.delete(state);
        filtersByState.set(state, isSkipped);
      }
      if (batches.isEmpty()) scheduleBatch();
    },
    flush() {
      sendBatch(Infinity);
      player.flushDelayed();
    },
    removeStates,
    cancelRoute(routeId) {
      for (const [state, isSkipped] of filtersByState) {
        filtersByState.set(
          state,
          (event) => getEventRouteId(event) === routeId || isSkipped?.(event) === true
        );
      }
      removeStates((state) =>
        listValueEvents(state.module, state).every((event) => filtersByState.get(state)?.(event))
      );
      player.cancelDelayed(routeId);
    },
    cancel() {
      removeStates(() => true);
      player.cancelDelayed();
    },
  };
}
