import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControllerDocument, ControllerPage } from './documentSchema';

const listPageImageUris = memoizeByIdentity(({ modules }: ControllerPage) =>
  modules.flatMap((module) => module.imageUri ?? [])
);

export function listImageUris(document: ControllerDocument): string[] {
  return [...new Set(document.pages.flatMap(listPageImageUris))];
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
