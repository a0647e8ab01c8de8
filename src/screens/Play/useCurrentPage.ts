import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { ControllerPage } from '../../core/controller/documentSchema';
import type { ModularDevice } from '../../core/modular/modularDevice';

interface CurrentPage {
  page: ControllerPage | undefined;
  selectPage: (pageId: string) => void;
}

/** The page of this window. A Program Change selects a page in every window. */
export function useCurrentPage(
  device: ModularDevice,
  pages: readonly ControllerPage[]
): CurrentPage {
  const [pageId, setPageId] = useState(device.getLastPageId);
  useEffect(() => device.onPageRequest(setPageId), [device]);
  // The Editor may have changed the page while it covered this screen.
  useFocusEffect(useCallback(() => setPageId(device.getLastPageId()), [device]));
  return {
    page: pages.find(({ id }) => id === pageId) ?? pages[0],
    selectPage(nextPageId) {
      device.setLastPageId(nextPageId);
      setPageId(nextPageId);
    },
  };
}
