import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { type ControllerLayout, listModules, mapPageModules } from './layout';

/** The id of each display's source module, by the display's id. */
export type DisplayLinks = ReadonlyMap<string, string>;

/** The displays of `layout` that show one of `sources`. */
export function findDisplayLinks(
  layout: ControllerLayout,
  sources: readonly ControlModule[]
): DisplayLinks {
  const sourceIds = new Set(sources.map(({ id }) => id));
  return new Map(
    listModules(layout).flatMap(({ id, sourceModuleId }) =>
      sourceModuleId !== undefined && sourceIds.has(sourceModuleId) ? [[id, sourceModuleId]] : []
    )
  );
}

/** A display that has been given another source meanwhile keeps it. */
export function restoreDisplayLinks(
  layout: ControllerLayout,
  links: DisplayLinks
): ControllerLayout {
  const restoreLink = (module: ControlModule): ControlModule =>
    links.has(module.id) && module.sourceModuleId === undefined
      ? { ...module, sourceModuleId: links.get(module.id) }
      : module;
  return { ...layout, pages: layout.pages.map((page) => mapPageModules(page, restoreLink)) };
}
