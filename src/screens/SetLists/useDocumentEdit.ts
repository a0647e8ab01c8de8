import type { DocumentEdit } from '@/core/editor/setLists/setListEdits';
import { useAppStore } from '@/hooks/useAppContext';

/** A failed write is reported, with Retry, by the storage banner. */
export function useDocumentEdit(controllerId: string): (edit: DocumentEdit) => void {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  return (edit) => void updateDocument(controllerId, edit);
}
