import { MAX_MODULES_PER_CONTROLLER } from '@/core/common/limits';
import type { ControllerPage } from '../documentSchema';

export function countModules(pages: readonly ControllerPage[]): number {
  return pages.reduce((count, page) => count + page.modules.length, 0);
}

/** The message for the user when `pages` with `addedCount` more modules exceed the limit. */
export function findModuleCountProblem(
  pages: readonly ControllerPage[],
  addedCount = 0
): string | undefined {
  if (countModules(pages) + addedCount <= MAX_MODULES_PER_CONTROLLER) return undefined;
  return `A controller can have at most ${MAX_MODULES_PER_CONTROLLER} modules.`;
}
