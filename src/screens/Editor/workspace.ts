import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Keyboard } from 'react-native';

import { forwardToSheets } from '@/hooks/forwardedContexts';
import type { ControllerDocument } from '@/core/document/documentSchema';
import {
  type CanvasController,
  createCanvasController,
} from '@/core/editor/canvas/canvasController';
import type { LayoutEdit } from '@/core/editor/edits/edit';
import { describeModules } from '@/core/editor/moduleDescriptions';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { announceText } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { useHaptics } from '@/hooks/useHaptics';
import { useToast } from '@/hooks/useToast';
import { createWorkspaceStore, type WorkspaceState, type WorkspaceStore } from './workspaceStore';

interface EditOptions {
  /** Quick successive edits with the same key are one undo step. */
  coalesceKey?: string;
  /** Receives the ids of the modules or the page that the edit added. */
  onApplied?: (addedIds: string[] | undefined) => void;
}

/** Keeps its identity across edits. Render from `useWorkspaceState`; call `getState` in handlers. */
export interface Workspace extends WorkspaceStore {
  controllerId: string;
  model: ModularModel;
  canvas: CanvasController;
  /** Applies `edit`, or tells the user why not. A locked edit runs again after a purchase. */
  runEdit: (edit: LayoutEdit, options?: EditOptions) => void;
  /** Like `runEdit`, and selects the modules that `edit` added. */
  runInsert: (edit: LayoutEdit) => void;
}

export const WorkspaceContext = forwardToSheets(createContext<Workspace | undefined>(undefined));

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace must be called below <EditorWorkspace>');
  return workspace;
}

/** Renders the caller when the result of `select` changes in identity. */
export function useWorkspaceState<TSlice>(select: (state: WorkspaceState) => TSlice): TSlice {
  const { subscribe, getState } = useWorkspace();
  return useSyncExternalStore(subscribe, () => select(getState()));
}

export function useNewWorkspace(document: ControllerDocument, model: ModularModel): Workspace {
  const controllerId = document.controller.id;
  const { stores } = useAppContext();
  const requireFeature = useFeatureGate();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [canvas] = useState(createCanvasController);
  const [store] = useState(() => createWorkspaceStore(stores, document, model.getLastPageId()));

  const workspace = useMemo(() => {
    function runEdit(edit: LayoutEdit, options: EditOptions = {}): void {
      const result = stores.editor.getState().applyEdit(controllerId, edit, options.coalesceKey);
      if (result.status === 'applied') {
        if (result.notice) showToast(result.notice, { tone: 'warning' });
        options.onApplied?.(result.addedIds);
      } else if (result.status === 'refused') {
        showToast(result.message, { tone: 'warning' });
      } else {
        requireFeature(result.feature, () => runEdit(edit, options));
      }
    }
    function selectAdded(addedIds: string[] | undefined): void {
      if (!addedIds) return;
      store.updateView({ selectedIds: addedIds });
      announceText(`Added ${describeModules(store.getState().selectedModules)}`);
    }
    const runInsert = (edit: LayoutEdit): void => runEdit(edit, { onApplied: selectAdded });
    return { ...store, controllerId, model, canvas, runEdit, runInsert };
  }, [canvas, controllerId, model, requireFeature, showToast, store, stores]);

  useEffect(
    () =>
      canvas.onOutcome(({ edit, selectedIds }) => {
        playHaptic('selection');
        Keyboard.dismiss();
        if (selectedIds) workspace.updateView({ selectedIds, problemTarget: undefined });
        if (edit) workspace.runInsert(edit);
      }),
    [canvas, playHaptic, workspace]
  );

  return workspace;
}
