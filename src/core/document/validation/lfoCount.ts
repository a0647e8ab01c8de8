import { MAX_LFO_COUNT } from '@/core/common/limits';
import { findLfo } from '@/core/moduleKinds/movement';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { ControllerPage } from '../documentSchema';

function countLfos(modules: readonly ControlModule[]): number {
  return modules.filter(findLfo).length;
}

/** The message for the user when `pages` with `addedModules` exceed the limit. */
export function findLfoCountProblem(
  pages: readonly ControllerPage[],
  addedModules: readonly ControlModule[] = []
): string | undefined {
  const count = pages.reduce((sum, page) => sum + countLfos(page.modules), countLfos(addedModules));
  return count > MAX_LFO_COUNT ? `A controller can run at most ${MAX_LFO_COUNT} LFOs.` : undefined;
}
