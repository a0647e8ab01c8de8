import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { setModuleValue, type ValueDependencies } from './setModuleValue';

type StateFilter = (state: ModuleState) => boolean;

const includesEveryState: StateFilter = () => true;

export function usesRoute({ module }: ModuleState, routeId: RouteId): boolean {
  return listModuleEvents(module).some((event) => getEventRouteId(event) === routeId);
}

export function releaseLatches(
  dependencies: ValueDependencies,
  isAffected = includesEveryState
): void {
  for (const state of dependencies.registry.listStates()) {
    if (!state.latchHold || !isAffected(state)) continue;
    setModuleValue(dependencies, state, { positions: [0] }, 'release');
  }
}

/** Clears the incoming notes of pads and keyboards, whose Note Off may never arrive. */
export function clearReceivedNotes(
  dependencies: ValueDependencies,
  isAffected = includesEveryState
): void {
  for (const state of dependencies.registry.listStates().filter(isAffected)) {
    const { kind } = state.module;
    if (kind !== 'keyboard' && (kind !== 'pad' || state.touchCount > 0)) continue;
    for (const { notes } of state.channels) notes.clear();
    setModuleValue(dependencies, state, { positions: [0] }, 'release');
  }
}
