import type { ControllerDocument } from './documentSchema';

export function listImageUris(document: ControllerDocument): string[] {
  const modules = document.pages.flatMap((page) => page.modules);
  return [...new Set(modules.flatMap((module) => module.imageUri ?? []))];
}

/** Replaces each image that is a key of `replacements`. An undefined replacement removes it. */
export function replaceImageUris(
  document: ControllerDocument,
  replacements: ReadonlyMap<string, string | undefined>
): ControllerDocument {
  if (replacements.size === 0) return document;
  const pages = document.pages.map((page) => ({
    ...page,
    modules: page.modules.map((module) =>
      module.imageUri !== undefined && replacements.has(module.imageUri)
        ? { ...module, imageUri: replacements.get(module.imageUri) }
        : module
    ),
  }));
  return { ...document, pages };
}
