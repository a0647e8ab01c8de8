import { listModuleEvents } from '@/core/document/events/listEvents';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { listValueEvents, type ModuleState } from '@/core/moduleKinds/moduleState';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { createStateSelector } from './moduleRegistry';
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
