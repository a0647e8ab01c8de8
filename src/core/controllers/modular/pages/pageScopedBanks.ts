import { getSharedModules } from '@/core/document/layout/composePage';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

/**
 * The banks that apply only while `page` is open. A page with rules stands for one instrument,
 * and the same note is another articulation on the next.
 */
export function listPageScopedBanks(page: ControllerPage): ControlModule[] {
  if (!page.rules?.length) return [];
  const sharedModules = getSharedModules(page);
  return page.modules.filter((module) => module.kind === 'keyswitch' && !sharedModules.has(module));
}

/** The page-scoped banks of every page but the open one, which is the first by default. */
export function listInactiveBanks(
  pages: readonly ControllerPage[],
  openPageId: string | undefined
): ControlModule[] {
  const openPage = pages.find(({ id }) => id === openPageId) ?? pages[0];
  return pages.filter((page) => page !== openPage).flatMap(listPageScopedBanks);
}
