import { getLayout, isSameLayout } from '@/core/editor/layout';
import { useAppStore } from '@/hooks/useAppContext';

/** True while the Editor holds changes that playing the controller does not include. */
export function useHasUnsavedDraft(controllerId: string): boolean {
  const document = useAppStore('library', ({ documents }) => documents.get(controllerId));
  return useAppStore('editor', ({ histories }) => {
    const draft = histories.get(controllerId)?.present;
    // Before the document is loaded, a draft can only have come from storage, so it is unsaved.
    return draft !== undefined && !(document && isSameLayout(draft, getLayout(document)));
  });
}
