import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ControllerPage } from '@/core/document/documentSchema';
import type { ModularModel } from '@/core/controllers/modular/modularModel';

interface CurrentPage {
  page: ControllerPage | undefined;
  selectPage: (pageId: string) => void;
  /** Call before opening the Editor. It opens on this page, and afterwards this window shows its last page. */
  shareWithEditor: () => void;
}

/** The page of this window. An action or a rule selects a page in every window. */
export function useCurrentPage(model: ModularModel, pages: readonly ControllerPage[]): CurrentPage {
  const [pageId, setPageId] = useState(model.getLastPageId);
  useEffect(() => model.onPageRequest(setPageId), [model]);
  const isEditorOpen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isEditorOpen.current) setPageId(model.getLastPageId());
      isEditorOpen.current = false;
    }, [model])
  );
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  return {
    page,
    shareWithEditor() {
      isEditorOpen.current = true;
      if (page) model.setLastPageId(page.id);
    },
    selectPage(nextPageId) {
      if (nextPageId !== page?.id) model.openPage(nextPageId);
      setPageId(nextPageId);
    },
  };
}
