/** The actions, displays and graphs of a layout that name a module or a page. */

import {
  formatUserNames,
  listTargetUserNames,
  type OwnerParts,
} from '@/core/document/events/eventOwners';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { getEventTargetId } from '@/core/eventTypes/actionEvents';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { listSourceIds } from '@/core/moduleKinds/moduleSources';

export interface ModuleLink {
  source: ControlModule;
  target: ControlModule;
}

function listTargetIds(events: readonly ControlEvent[]): string[] {
  return events.flatMap((event) => getEventTargetId(event) ?? []);
}

/** The links among `modules` that start or end at a selected one. */
export function listSelectionLinks(
  modules: readonly ControlModule[],
  selectedIds: readonly string[]
): ModuleLink[] {
  if (selectedIds.length === 0) return [];
  const selected = new Set(selectedIds);
  const sources = modules.filter((module) => listModuleEvents(module).some(getEventTargetId));
  if (sources.length === 0) return [];
  const modulesById = new Map(modules.map((module) => [module.id, module]));
  return sources.flatMap((source) =>
    [...new Set(listTargetIds(listModuleEvents(source)))].flatMap((targetId) => {
      const target = modulesById.get(targetId);
      return target && (selected.has(source.id) || selected.has(targetId))
        ? { source, target }
        : [];
    })
  );
}

/** For the user: what in `parts` names one of `deletedIds`. Undefined when nothing does. */
export function describeLostTargets(
  parts: OwnerParts,
  deletedIds: ReadonlySet<string>
): string | undefined {
  const names = listTargetUserNames(parts, deletedIds);
  if (names.length === 0) return undefined;
  const verb = names.length === 1 ? 'has' : 'have';
  const subject = formatUserNames(names).replace(/^the/, 'The');
  return `${subject} ${verb} an action that lost its target. Choose another, or undo.`;
}

/** For the user: which of `modules` show one of `deletedIds`. Undefined when none does. */
export function describeLostSources(
  modules: readonly ControlModule[],
  deletedIds: ReadonlySet<string>
): string | undefined {
  const isDeleted = (id: string): boolean => deletedIds.has(id);
  const names = modules
    .filter((module) => listSourceIds(module).some(isDeleted))
    .map((module) => `“${getModuleName(module)}”`);
  if (names.length === 0) return undefined;
  return `${formatUserNames(names)} showed a module that is gone. Choose another, or undo.`;
}
