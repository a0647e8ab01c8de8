import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';

// Play asks at every render.
const keepHelpModules = memoizeByIdentity((page: ControllerPage) => ({
  ...page,
  modules: page.modules.filter((module) => module.helpText),
}));

/** The pages that have help text, each with only the modules that have it. */
export function listHelpPages({ pages }: ControllerDocument): ControllerPage[] {
  return pages.map(keepHelpModules).filter((page) => page.modules.length > 0);
}

export function hasAnyNotes(document: ControllerDocument): boolean {
  return Boolean(document.controller.notes) || listHelpPages(document).length > 0;
}

/** Blank text removes the notes, so that the controller no longer needs the plan for them. */
export function setControllerNotes(document: ControllerDocument, text: string): ControllerDocument {
  const notes = text.trim() === '' ? undefined : text.trim();
  return { ...document, controller: { ...document.controller, notes } };
}
