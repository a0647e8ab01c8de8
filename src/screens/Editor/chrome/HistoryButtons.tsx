import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useAppStore } from '@/hooks/useAppContext';
import { useEditorSession, useSessionState } from '../editorSession';

export function UndoButton(): ReactElement {
  const { controllerId } = useEditorSession();
  const undoEdit = useAppStore('editor', (state) => state.undoEdit);
  const canUndo = useSessionState(({ history }) => Boolean(history?.past.length));
  return (
    <IconButton
      icon="undo"
      label="Undo"
      isDisabled={!canUndo}
      onPress={() => undoEdit(controllerId)}
    />
  );
}

export function RedoButton(): ReactElement {
  const { controllerId } = useEditorSession();
  const redoEdit = useAppStore('editor', (state) => state.redoEdit);
  const canRedo = useSessionState(({ history }) => Boolean(history?.future.length));
  return (
    <IconButton
      icon="redo"
      label="Redo"
      isDisabled={!canRedo}
      onPress={() => redoEdit(controllerId)}
    />
  );
}
