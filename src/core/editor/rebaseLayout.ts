import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { ModuleChanges } from './edits/moduleEdits';
import { type ControllerLayout, listModules, mapPageModules } from './layout';

function listChangedFields(previous: ControlModule, next: ControlModule): Partial<ControlModule> {
  const keys = Object.keys({ ...previous, ...next }) as (keyof ControlModule)[];
  const changedKeys = keys.filter((key) => previous[key] !== next[key]);
  return Object.fromEntries(changedKeys.map((key) => [key, next[key]]));
}

/**
 * Returns a function that repeats, on a draft, what another screen changed between the saved
 * layouts `previous` and `next`: the theme, the base channel and fields of existing modules.
 */
export function createRebase(
  previous: ControllerLayout,
  next: ControllerLayout
): (draft: ControllerLayout) => ControllerLayout {
  const previousModules = new Map(listModules(previous).map((module) => [module.id, module]));
  const changesById = new Map<string, ModuleChanges>();
  for (const module of listModules(next)) {
    const previousModule = previousModules.get(module.id);
    if (previousModule && previousModule !== module) {
      changesById.set(module.id, listChangedFields(previousModule, module));
    }
  }
  function rebaseModule(module: ControlModule): ControlModule {
    const changes = changesById.get(module.id);
    return changes ? { ...module, ...changes } : module;
  }
  return (draft) => ({
    themeId: next.themeId === previous.themeId ? draft.themeId : next.themeId,
    baseChannel: next.baseChannel === previous.baseChannel ? draft.baseChannel : next.baseChannel,
    pages: draft.pages.map((page) => {
      const savedPage =
        previous.pages.includes(page) && next.pages.find(({ id }) => id === page.id);
      return savedPage || mapPageModules(page, rebaseModule);
    }),
  });
}
