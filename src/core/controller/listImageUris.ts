import type { ControllerDocument } from './documentSchema';

export function listImageUris(document: ControllerDocument): string[] {
  const modules = document.pages.flatMap((page) => page.modules);
  return [...new Set(modules.flatMap((module) => module.imageUri ?? []))];
}
