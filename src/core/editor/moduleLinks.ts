/** The actions of a layout that name a module or a page. */

import { formatCount } from '@/core/common/formatCount';
import type { ControllerPage } from '@/core/document/documentSchema';
import { listModuleEvents } from '@/core/document/listEvents';
import { getModuleName } from '@/core/document/moduleNames';
import { getEventTargetId } from '@/core/eventTypes/actionEvents';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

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

/** For the user: which actions of `pages` name one of `deletedIds`. Undefined when none does. */
export function describeLostTargets(
  pages: readonly ControllerPage[],
  deletedIds: ReadonlySet<string>
): string | undefined {
  const isAffected = (events: readonly ControlEvent[]): boolean =>
    listTargetIds(events).some((id) => deletedIds.has(id));
  const [firstName, ...otherNames] = pages.flatMap(({ name, modules, events = [] }) => [
    ...(isAffected(events) ? [name] : []),
    ...modules.filter((module) => isAffected(listModuleEvents(module))).map(getModuleName),
  ]);
  if (firstName === undefined) return undefined;
  const subject =
    otherNames.length === 0
      ? `“${firstName}” has`
      : `“${firstName}” and ${formatCount(otherNames.length, 'other')} have`;
  return `${subject} an action that lost its target. Choose another, or undo.`;
}
