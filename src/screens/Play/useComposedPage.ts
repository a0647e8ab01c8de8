import { useMemo, useSyncExternalStore } from 'react';

import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { composePage } from '@/core/document/layout/composePage';
import type { ControllerPage } from '@/core/document/documentSchema';

/** `page` without what is hidden now, and with the panels that are on every page. */
export function useComposedPage(
  { visibility }: ModularModel,
  pages: readonly ControllerPage[],
  page: ControllerPage | undefined
): ControllerPage | undefined {
  const overrides = useSyncExternalStore(visibility.onChange, visibility.getOverrides);
  return useMemo(() => page && composePage(pages, page, overrides), [pages, page, overrides]);
}
