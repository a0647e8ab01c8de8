import { listModuleEvents } from '@/core/document/events/listEvents';
import { findBank, type ModuleState } from '@/core/moduleKinds/moduleState';
import { isToggle } from '@/core/moduleKinds/positions';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { createStateSelector } from './moduleRegistry';
import { setModuleValue, type ValueDependencies } from './setModuleValue';

type StateFilter = (state: ModuleState) => boolean;

const includesEveryState: StateFilter = () => true;
const selectSwitches = createStateSelector(
  (module) => isToggle(module) || Boolean(findBank(module))
);
const selectNoteModules = createStateSelector(({ kind }) => kind === 'keyboard' || kind === 'pad');

export function usesRoute({ module }: ModuleState, routeId: RouteId): boolean {
  return listModuleEvents(module).some((event) => getEventRouteId(event) === routeId);
}

export function releaseLatches(
  dependencies: ValueDependencies,
  isAffected = includesEveryState
): void {
  for (const state of selectSwitches(dependencies.registry)) {
    if (!state.latchHold || !isAffected(state)) continue;
    setModuleValue(dependencies, state, { positions: [0] }, 'release');
  }
}

/** Clears the incoming notes of pads and keyboards, whose Note Off may never arrive. */
export function clearReceivedNotes(
  dependencies: ValueDependencies,
  isAffected = includesEveryState
): void {
  for (const state of selectNoteModules(dependencies.registry).filter(isAffected)) {
    if (state.module.kind === 'pad' && state.touchCount > 0) continue;
    for (const { notes } of state.channels) notes.clear();
    setModuleValue(dependencies, state, { positions: [0] }, 'release');
  }
}
