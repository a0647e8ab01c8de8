/** The other modules that a module's visual depends on. */

import type { ControlModule } from './moduleSchema';
import { getPosition, type ModuleState } from './moduleState';
import { convertPositionToTravel } from './positions';

/** What a visual can read of other modules. */
export interface ModuleSources {
  findModuleState: (moduleId: string) => ModuleState | undefined;
  visibility: { isHidden: (moduleId: string) => boolean };
}

/** Whether `module` shows the value of the module that its `sourceModuleId` names. */
export function canHaveSource({ kind, style }: ControlModule): boolean {
  return kind === 'display' || (kind === 'button' && style === 'bar');
}

/** The modules whose values `module` shows. Those of a rate/level graph may have been deleted. */
export function listSourceIds(module: ControlModule): string[] {
  if (module.kind === 'rateLevel') {
    return module.stages.flatMap(({ rateId, levelId }) => [rateId ?? [], levelId ?? []].flat());
  }
  return module.sourceModuleId !== undefined && canHaveSource(module)
    ? [module.sourceModuleId]
    : [];
}

/** `modules`, and the modules of any page whose values they show, each once. */
export function includeSources(
  modules: readonly ControlModule[],
  findModuleState: ModuleSources['findModuleState']
): readonly ControlModule[] {
  const sources = modules
    .filter((module) => listSourceIds(module).length > 0)
    .flatMap(listSourceIds)
    .flatMap((id) => findModuleState(id)?.module ?? []);
  return sources.length === 0 ? modules : [...new Set([...modules, ...sources])];
}

/** The panel that a button selects as a tab. */
export function findTabPanelId({ kind, events }: ControlModule): string | undefined {
  if (kind !== 'button') return undefined;
  for (const { action } of events) {
    if (action?.kind === 'showPanel' && action.mode === 'tab') return action.targetId;
  }
  return undefined;
}

/** `module` must be drawn again when one of these changes. */
export function listDependencyIds(module: ControlModule): string[] {
  const panelId = findTabPanelId(module);
  return panelId === undefined ? listSourceIds(module) : [...listSourceIds(module), panelId];
}

/** The state of the module that `sourceModuleId` names, or else `state`. */
export function getShownState(state: ModuleState, sources: ModuleSources): ModuleState {
  const { sourceModuleId } = state.module;
  return (sourceModuleId && sources.findModuleState(sourceModuleId)) || state;
}

/** The filled fraction of a bar or a meter that shows `state`. */
export function getBarLevel(state: ModuleState): number {
  return state.isUnknown ? 0 : convertPositionToTravel(state.module, getPosition(state));
}

/** The value of `state` with its unit, for a screen reader. */
export function describeReadout(state: ModuleState): string {
  const { valueText, unit } = state.definition.getReadout(state);
  return unit ? `${valueText} ${unit}` : valueText;
}
