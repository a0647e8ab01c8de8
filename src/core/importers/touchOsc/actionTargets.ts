/** Resolves the target keys of imported actions, once it is known what became a module or a page. */

import type { CreateId } from '@/core/document/createDocument';
import { getActionTargetId } from '@/core/eventTypes/actions/actionSchema';
import {
  type EventTemplate,
  getTargetKey,
  type LayoutMessage,
  type LayoutPage,
  listHideablePanels,
} from './layoutModel';
import { dropPlacement, listModulePlacements, type Placement } from './placement/placement';

export interface ArrangedPage {
  page: LayoutPage;
  placements: Placement[];
}

/** The id that stands for each target key. */
export type TargetIds = ReadonlyMap<string, string>;

export interface IdentifiedPage {
  id: string;
  name: string;
  placements: (Placement & { id: string })[];
  targetIds: TargetIds;
}

function listTargetKeys(events: readonly EventTemplate[]): string[] {
  return events
    .map(({ action }) => action && getActionTargetId(action))
    .filter((key) => key !== undefined);
}

function listPageKeys({ items }: LayoutPage): string[] {
  return items.flatMap(({ nodeId }) => (nodeId ? getTargetKey(nodeId, 'page') : []));
}

/** Drops each panel that starts hidden and that nothing shows, with its contents. */
function dropUnreachablePanels(placements: readonly Placement[]): void {
  const hiddenPanels = placements.filter(
    ({ part, hostMappings }) => part.fields.startsHidden && hostMappings.length === 0
  );
  if (hiddenPanels.length === 0) return;
  const events = placements.flatMap(({ mappings }) => mappings.flatMap((each) => each.events));
  const targetKeys = new Set(listTargetKeys(events));
  const unreachablePanels = new Set(
    hiddenPanels.filter(({ part }) => !targetKeys.has(part.targetKey ?? '')).map(({ item }) => item)
  );
  for (const placement of placements) {
    const owners = [placement.item, ...listHideablePanels(placement.item)];
    if (owners.some((owner) => unreachablePanels.has(owner)))
      dropPlacement(placement, 'It is hidden, and nothing that was converted shows it.');
  }
}

/** Removes the mappings whose target is not in `pages`, and returns their messages. */
export function removeUnresolvedActions(pages: readonly ArrangedPage[]): LayoutMessage[] {
  const allPlacements = pages.flatMap(({ placements }) => placements);
  dropUnreachablePanels(listModulePlacements(allPlacements));
  const modules = listModulePlacements(allPlacements);
  const keys = new Set([
    ...pages.flatMap(({ page }) => listPageKeys(page)),
    ...modules.map(({ part }) => part.targetKey),
  ]);
  const unresolvedMessages = new Set(
    modules
      .flatMap(({ mappings }) => mappings)
      .filter(({ events }) => listTargetKeys(events).some((key) => !keys.has(key)))
      .map(({ message }) => message)
  );
  if (unresolvedMessages.size === 0) return [];
  for (const module of modules)
    module.mappings = module.mappings.filter(({ message }) => !unresolvedMessages.has(message));
  return [...unresolvedMessages];
}

/**
 * Gives pages and modules their ids. A part that is on several pages is targeted on the page of
 * the action, or else on the first.
 */
export function identifyPages(
  pages: readonly ArrangedPage[],
  createId: CreateId
): { pages: IdentifiedPage[]; firstTargetIds: TargetIds } {
  const firstTargetIds = new Map<string, string>();
  const identifiedPages = pages.map(({ page, placements }) => {
    const id = createId();
    const modules = listModulePlacements(placements).map((each) => ({ id: createId(), ...each }));
    const targetIds = new Map(listPageKeys(page).map((key) => [key, id]));
    for (const module of modules)
      if (module.part.targetKey) targetIds.set(module.part.targetKey, module.id);
    for (const [key, targetId] of targetIds)
      if (!firstTargetIds.has(key)) firstTargetIds.set(key, targetId);
    return { id, name: page.name, placements: modules, targetIds };
  });
  return { pages: identifiedPages, firstTargetIds };
}
