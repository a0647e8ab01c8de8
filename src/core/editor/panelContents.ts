import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/document/moduleSchema';
import { containsFrame } from '@/core/document/layoutFrames';

/** The modules that are wholly inside `module` and in front of it. Only a panel has contents. */
export function listPanelContents(page: ControllerPage, module: ControlModule): ControlModule[] {
  if (module.kind !== 'panel') return [];
  const modulesInFront = page.modules.slice(page.modules.indexOf(module) + 1);
  return modulesInFront.filter((other) => containsFrame(module, other));
}

/**
 * `modules` and the contents of the panels among them, back to front. A panel adds nothing when
 * some of its contents are listed already, as with a copy that overlaps its original.
 */
export function includePanelContents(
  page: ControllerPage,
  modules: readonly ControlModule[]
): ControlModule[] {
  const listed = new Set(modules);
  const contents = modules
    .map((module) => listPanelContents(page, module))
    .filter((panelContents) => !panelContents.some((module) => listed.has(module)));
  const included = new Set([...modules, ...contents.flat()]);
  return page.modules.filter((module) => included.has(module));
}
