import { createContext, use, useMemo } from 'react';

import { forwardToSheets } from '@/hooks/forwardedContexts';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ActionTargetSource } from '@/core/editor/actionTargets';
import { useAppStore } from '@/hooks/useAppContext';

/** The Editor's unsaved pages, which replace the saved ones as targets. */
export const DraftPagesContext = forwardToSheets(
  createContext<ControllerPage[] | undefined>(undefined)
);

/** Undefined until the controller's document is loaded. */
export function useActionTargetSource(controllerId: string): ActionTargetSource | undefined {
  const document = useAppStore('library', ({ documents }) => documents.get(controllerId));
  const entries = useAppStore('library', (state) => state.entries);
  const draftPages = use(DraftPagesContext);
  return useMemo(
    () =>
      document && {
        document: { ...document, pages: draftPages ?? document.pages },
        controllers: entries.map(({ controller }) => controller),
      },
    [document, draftPages, entries]
  );
}
