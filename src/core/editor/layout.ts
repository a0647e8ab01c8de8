import {
  configureDestination,
  getMidiDestination,
} from '@/core/document/destinations/destinations';
import type { ControllerDocument, ControllerPage, ThemeId } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

/** The part of a controller that the Editor owns. */
export interface ControllerLayout {
  themeId: ThemeId;
  /** That of the default MIDI destination. */
  baseChannel: number;
  pages: ControllerPage[];
}

export function getLayout({ controller, pages }: ControllerDocument): ControllerLayout {
  return {
    themeId: controller.themeId,
    baseChannel: getMidiDestination(controller).baseChannel,
    pages,
  };
}

/** Compares pages by identity: edits are immutable, and an undo restores the same objects. */
export function isSameLayout(first: ControllerLayout, second: ControllerLayout): boolean {
  return (
    first.themeId === second.themeId &&
    first.baseChannel === second.baseChannel &&
    first.pages.length === second.pages.length &&
    first.pages.every((page, index) => page === second.pages[index])
  );
}

export function applyLayout(
  document: ControllerDocument,
  { themeId, baseChannel, pages }: ControllerLayout
): ControllerDocument {
  const controller = configureDestination(document.controller, { baseChannel });
  return { ...document, controller: { ...controller, themeId }, pages };
}

export function listModules(layout: ControllerLayout): ControlModule[] {
  // `concat` copies a page's modules as a block, and `flatMap` one at a time.
  return new Array<ControlModule>().concat(...layout.pages.map((page) => page.modules));
}

export function filterModules(page: ControllerPage, ids: readonly string[]): ControlModule[] {
  const idSet = new Set(ids);
  return page.modules.filter((module) => idSet.has(module.id));
}

/** Returns `page` itself when `transform` changes no module. */
export function mapPageModules(
  page: ControllerPage,
  transform: (module: ControlModule) => ControlModule
): ControllerPage {
  const modules = page.modules.map(transform);
  const hasChanged = modules.some((module, index) => module !== page.modules[index]);
  return hasChanged ? { ...page, modules } : page;
}

export function replacePage(layout: ControllerLayout, page: ControllerPage): ControllerLayout {
  return { ...layout, pages: layout.pages.map((other) => (other.id === page.id ? page : other)) };
}

/**
 * The page on which the user sees the change from `previous` to `next`: a restored page,
 * otherwise a changed one, which is `shownPageId` if possible. Undefined when no page changed.
 */
export function findChangedPageId(
  previous: ControllerLayout,
  next: ControllerLayout,
  shownPageId: string
): string | undefined {
  const changedPages = next.pages.filter((page) => !previous.pages.includes(page));
  const page =
    changedPages.find(({ id }) => !previous.pages.some((other) => other.id === id)) ??
    changedPages.find(({ id }) => id === shownPageId) ??
    changedPages[0];
  return page?.id;
}

/** Unbinds every display whose source module is not in `layout`. */
export function removeDanglingSources(layout: ControllerLayout): ControllerLayout {
  const modules = listModules(layout);
  if (modules.every((module) => module.sourceModuleId === undefined)) return layout;
  const ids = new Set(modules.map((module) => module.id));
  const unbindModule = (module: ControlModule): ControlModule =>
    module.sourceModuleId === undefined || ids.has(module.sourceModuleId)
      ? module
      : { ...module, sourceModuleId: undefined };
  return { ...layout, pages: layout.pages.map((page) => mapPageModules(page, unbindModule)) };
}
