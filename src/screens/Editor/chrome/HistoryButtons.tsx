import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { findChangedPageId } from '@/core/editor/layout';
import { useAppContext } from '@/hooks/useAppContext';
import { useWorkspace, useWorkspaceState } from '../workspace';

/** Returns a function that undoes or redoes an edit and shows the page that it changed. */
function useHistoryAction(action: 'undoEdit' | 'redoEdit'): () => void {
  const { controllerId, getState, updateView } = useWorkspace();
  const { editor } = useAppContext().stores;
  return () => {
    const { layout, page } = getState();
    editor.getState()[action](controllerId);
    const pageId = findChangedPageId(layout, getState().layout, page.id) ?? page.id;
    if (pageId !== page.id) updateView({ pageId, selectedIds: [] });
  };
}

export function UndoButton(): ReactElement {
  const undoEdit = useHistoryAction('undoEdit');
  const canUndo = useWorkspaceState(({ history }) => Boolean(history?.past.length));
  return <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />;
}

export function RedoButton(): ReactElement {
  const redoEdit = useHistoryAction('redoEdit');
  const canRedo = useWorkspaceState(({ history }) => Boolean(history?.future.length));
  return <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redoEdit} />;
}
