import type { Unsubscribe } from '@/core/common/listeners';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { listValueEvents, type ModuleState } from '@/core/moduleKinds/moduleState';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { createStateSelector, type ModuleRegistry } from './moduleRegistry';
import { isRecallableEvent } from './recallRules';
import type { ValueDependencies } from './setModuleValue';

const selectSysexSenders = createStateSelector((module) =>
  listModuleEvents(module).some(({ type }) => type === 'sysex')
);

/** The routes for which a module shows a value that waits in a recall or for the SysEx interval. */
export function listUnsentRouteIds({
  context,
  registry,
}: Pick<ValueDependencies, 'context' | 'registry'>): RouteId[] {
  function isUnsent(state: ModuleState, event: ControlEvent): boolean {
    if (state.isEventQueued?.(event)) return true;
    // A running LFO always has a value waiting.
    if (event.type !== 'sysex' || state.isLfoRunning) return false;
    const address = getEventAddress(event, registry.createSource(state).baseChannel);
    return context.getOutput(getEventRouteId(event)).hasQueuedSysex(address);
  }

  const sysexStates = new Set(selectSysexSenders(registry));
  const unsentEvents = registry
    .listStates()
    .filter((state) => state.isEventQueued ?? sysexStates.has(state))
    .flatMap((state) =>
      listValueEvents(state.module, state).filter((event) => isUnsent(state, event))
    );
  return [...new Set(unsentEvents.map(getEventRouteId))];
}

/** Notices values that change while their output is closed, because nothing is queued for it. */
export interface MissedValueTracker {
  startTracking: (routeId: RouteId) => void;
  /** Returns whether a value for `routeId` has changed since `startTracking`. */
  stopTracking: (routeId: RouteId) => boolean;
}

export function createMissedValueTracker(registry: ModuleRegistry): MissedValueTracker {
  const subscriptions = new Map<RouteId, Unsubscribe>();
  const missedRouteIds = new Set<RouteId>();

  function sendsValueTo(routeId: RouteId, state: ModuleState): boolean {
    return listValueEvents(state.module, state).some(
      (event) => getEventRouteId(event) === routeId && isRecallableEvent(state.module, event)
    );
  }

  return {
    startTracking(routeId) {
      if (subscriptions.has(routeId)) return;
      const unsubscribe = registry.onValueChange((moduleId) => {
        const state = registry.findState(moduleId);
        if (state && sendsValueTo(routeId, state)) missedRouteIds.add(routeId);
      });
      subscriptions.set(routeId, unsubscribe);
    },
    stopTracking(routeId) {
      subscriptions.get(routeId)?.();
      subscriptions.delete(routeId);
      return missedRouteIds.delete(routeId);
    },
  };
}
