import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { ControllerPage } from '../documentSchema';
import { containsFrame } from './layoutFrames';

const isTabOf = (panel: ControlModule, other: ControlModule): boolean =>
  other.kind === 'panel' && containsFrame(panel, other) && containsFrame(other, panel);

/** The panels that have the frame of `panel`, which is among them, back to front. */
export function listTabs(page: ControllerPage, panel: ControlModule): ControlModule[] {
  return page.modules.filter((module) => isTabOf(panel, module));
}

/**
 * The panel that each module is on: the frontmost one behind it that wholly contains it. Panels of
 * one frame are tabs, and are not on each other.
 */
export const getParentPanels = memoizeByIdentity(
  ({ modules }: ControllerPage): ReadonlyMap<ControlModule, ControlModule> => {
    const parents = new Map<ControlModule, ControlModule>();
    const panels: ControlModule[] = [];
    for (const module of modules) {
      const parent = panels.findLast(
        (panel) => containsFrame(panel, module) && !isTabOf(panel, module)
      );
      if (parent) parents.set(module, parent);
      if (module.kind === 'panel') panels.push(module);
    }
    return parents;
  }
);

/** The modules that `isRoot` accepts, and everything on them, back to front. */
export function collectWithContents(
  page: ControllerPage,
  isRoot: (module: ControlModule) => boolean
): Set<ControlModule> {
  const collected = new Set<ControlModule>();
  for (const module of page.modules) {
    const parent = collected.size > 0 ? getParentPanels(page).get(module) : undefined;
    if (isRoot(module) || (parent && collected.has(parent))) collected.add(module);
  }
  return collected;
}

/** Panels of one frame switch as tabs when one of them starts hidden. Otherwise they only overlap. */
export function listSwitchedTabs(page: ControllerPage, panel: ControlModule): ControlModule[] {
  const tabs = panel.kind === 'panel' ? listTabs(page, panel) : [];
  return tabs.some(({ startsHidden }) => startsHidden) ? tabs : [panel];
}

/** What the editors draw: of the tabs of one area, only the one in front, with its contents. */
export const listUncoveredModules = memoizeByIdentity((page: ControllerPage): ControlModule[] => {
  if (!page.modules.some(({ startsHidden }) => startsHidden)) return page.modules;
  const covered = collectWithContents(
    page,
    (module) => listSwitchedTabs(page, module).at(-1) !== module
  );
  return page.modules.filter((module) => !covered.has(module));
});

/** The modules on `module`, also through other panels. Only a panel has contents. */
export function listPanelContents(page: ControllerPage, module: ControlModule): ControlModule[] {
  if (module.kind !== 'panel') return [];
  return [...collectWithContents(page, (other) => other === module)].slice(1);
}

/**
 * `modules`, and the other tabs and the contents of the panels among them, back to front. A panel adds nothing when
 * some of its contents are listed already, as with a copy that overlaps its original.
 */
export function includePanelContents(
  page: ControllerPage,
  modules: readonly ControlModule[]
): ControlModule[] {
  const listed = new Set(modules);
  const withTabs = modules.flatMap((module) => listSwitchedTabs(page, module));
  const contents = withTabs
    .map((module) => listPanelContents(page, module))
    .filter((panelContents) => !panelContents.some((module) => listed.has(module)));
  const included = new Set([...withTabs, ...contents.flat()]);
  return page.modules.filter((module) => included.has(module));
}
