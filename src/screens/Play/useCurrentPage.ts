import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ControllerPage } from '@/core/document/documentSchema';
import type { ModularDevice } from '@/core/controllers/modular/modularDevice';

interface CurrentPage {
  page: ControllerPage | undefined;
  selectPage: (pageId: string) => void;
  /** Call before opening the Editor. It opens on this page, and afterwards this window shows its last page. */
  shareWithEditor: () => void;
}

/** The page of this window. A Program Change selects a page in every window. */
export function useCurrentPage(
  device: ModularDevice,
  pages: readonly ControllerPage[]
): CurrentPage {
  const [pageId, setPageId] = useState(device.getLastPageId);
  useEffect(() => device.onPageRequest(setPageId), [device]);
  const isEditorOpen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isEditorOpen.current) setPageId(device.getLastPageId());
      isEditorOpen.current = false;
    }, [device])
  );
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  return {
    page,
    shareWithEditor() {
      isEditorOpen.current = true;
      if (page) device.setLastPageId(page.id);
    },
    selectPage(nextPageId) {
      device.setLastPageId(nextPageId);
      setPageId(nextPageId);
    },
  };
}
