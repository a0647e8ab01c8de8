/** What a page shows: its own modules, and the panels of other pages that are on every page. */

import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { ControllerPage } from '../documentSchema';
import { collectWithContents } from './panelContents';

export const isSharedPanel = (module: ControlModule): boolean =>
  module.kind === 'panel' && module.isOnEveryPage === true;

/** The panels of `page` that are on every page, with their contents. */
export const getSharedModules = memoizeByIdentity((page: ControllerPage) =>
  collectWithContents(page, isSharedPanel)
);

const listSharingPages = memoizeByIdentity((pages: readonly ControllerPage[]) =>
  pages.filter(({ modules }) => modules.some(isSharedPanel))
);

type HiddenFilter = (module: ControlModule) => boolean;

function omitHidden(
  page: ControllerPage,
  modules: Iterable<ControlModule>,
  isHidden: HiddenFilter
): ControlModule[] {
  const hiddenModules = collectWithContents(page, isHidden);
  return [...modules].filter((module) => !hiddenModules.has(module));
}

/** The modules that `page` shows of the other pages, back to front. */
export function listBorrowedModules(
  pages: readonly ControllerPage[],
  page: ControllerPage,
  isHidden: HiddenFilter
): ControlModule[] {
  return listSharingPages(pages)
    .filter(({ id }) => id !== page.id)
    .flatMap((other) => omitHidden(other, getSharedModules(other), isHidden));
}

/**
 * `page` with the modules that are shown on it, grown where a shared panel would not fit.
 * `hiddenOverrides` replaces `startsHidden`, by module id.
 */
export function composePage(
  pages: readonly ControllerPage[],
  page: ControllerPage,
  hiddenOverrides: Readonly<Record<string, boolean>> = {}
): ControllerPage {
  const isHidden: HiddenFilter = ({ id, startsHidden = false }) =>
    hiddenOverrides[id] ?? startsHidden;
  const own = omitHidden(page, page.modules, isHidden);
  const borrowed = listBorrowedModules(pages, page, isHidden);
  if (own.length === page.modules.length && borrowed.length === 0) return page;
  return {
    ...page,
    width: borrowed.reduce((width, { x, w }) => Math.max(width, x + w), page.width),
    height: borrowed.reduce((height, { y, h }) => Math.max(height, y + h), page.height),
    modules: [...own, ...borrowed],
  };
}
