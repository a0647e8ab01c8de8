import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ControllerDocument, ControllerPage } from '../../core/controller/documentSchema';
import type { ControlModule } from '../../core/controller/moduleSchema';
import { type CanvasController, createCanvasController } from '../../core/editor/canvasController';
import type { EditResult, LayoutEdit } from '../../core/editor/edit';
import {
  type ControllerLayout,
  filterModules,
  getLayout,
  isSameLayout,
} from '../../core/editor/layout';
import type { ProblemTarget } from '../../core/editor/layoutProblems';
import type { ModularDevice } from '../../core/modular/modularDevice';
import { useAppStore } from '../../hooks/useAppContext';
import { useFeatureGate } from '../../hooks/useFeature';
import { useHaptics } from '../../hooks/useHaptics';
import { useToast } from '../../hooks/useToast';

export type InspectorTab = 'look' | 'range' | 'events';

/** What one window shows of the draft that all windows share. */
export interface EditorView {
  /** Absent, or deleted meanwhile: the first page. */
  pageId?: string;
  selectedIds: readonly string[];
  isMultiSelect: boolean;
  isSnapping: boolean;
  inspectorTab: InspectorTab;
  /** The problem that the user jumped to. A new `jumpCount` opens the inspector at it again. */
  problemTarget?: ProblemTarget;
  jumpCount: number;
}

export interface EditorSession {
  /** As saved. */
  document: ControllerDocument;
  device: ModularDevice;
  controllerId: string;
  layout: ControllerLayout;
  hasUnsavedChanges: boolean;
  page: ControllerPage;
  selectedModules: ControlModule[];
  view: EditorView;
  canvas: CanvasController;
  updateView: (changes: Partial<EditorView>) => void;
  /** Applies `edit`, or tells the user why not. */
  runEdit: (edit: LayoutEdit, coalesceKey?: string) => EditResult;
  /** Like `runEdit`, and selects the modules that `edit` added. */
  runInsert: (edit: LayoutEdit) => void;
}

export const EditorSessionContext = createContext<EditorSession | undefined>(undefined);

export function useEditorSession(): EditorSession {
  const session = useContext(EditorSessionContext);
  if (!session) throw new Error('useEditorSession must be called below <EditorWorkspace>');
  return session;
}

const INITIAL_VIEW: EditorView = {
  selectedIds: [],
  isMultiSelect: false,
  isSnapping: true,
  inspectorTab: 'events',
  jumpCount: 0,
};

function useRunEdit(controllerId: string): EditorSession['runEdit'] {
  const applyEdit = useAppStore('editor', (state) => state.applyEdit);
  const requireFeature = useFeatureGate();
  const showToast = useToast();
  return useCallback(
    (edit, coalesceKey) => {
      const result = applyEdit(controllerId, edit, coalesceKey);
      if (result.status === 'locked') requireFeature(result.feature);
      if (result.status === 'refused') showToast(result.message, { tone: 'warning' });
      return result;
    },
    [applyEdit, controllerId, requireFeature, showToast]
  );
}

export function useNewEditorSession(
  document: ControllerDocument,
  device: ModularDevice
): EditorSession {
  const controllerId = document.controller.id;
  const playHaptic = useHaptics();
  const runEdit = useRunEdit(controllerId);
  const [canvas] = useState(createCanvasController);
  const [view, setView] = useState<EditorView>({ ...INITIAL_VIEW, pageId: device.getLastPageId() });

  const draft = useAppStore('editor', ({ histories }) => histories.get(controllerId)?.present);
  const savedLayout = useMemo(() => getLayout(document), [document]);
  const layout = draft ?? savedLayout;
  const page = layout.pages.find(({ id }) => id === view.pageId) ?? layout.pages[0];
  if (!page) throw new Error(`controller "${controllerId}" has no page`);
  const selectedModules = useMemo(
    () => filterModules(page, view.selectedIds),
    [page, view.selectedIds]
  );

  const updateView = useCallback<EditorSession['updateView']>(
    (changes) => setView((previous) => ({ ...previous, ...changes })),
    []
  );
  const runInsert = useCallback<EditorSession['runInsert']>(
    (edit) => {
      const result = runEdit(edit);
      if (result.status === 'applied' && result.addedIds)
        updateView({ selectedIds: result.addedIds });
    },
    [runEdit, updateView]
  );

  useEffect(
    () =>
      canvas.onOutcome(({ edit, selectedIds }) => {
        playHaptic('selection');
        Keyboard.dismiss();
        if (selectedIds) updateView({ selectedIds, problemTarget: undefined });
        if (edit) runInsert(edit);
      }),
    [canvas, playHaptic, runInsert, updateView]
  );

  return {
    document,
    device,
    controllerId,
    layout,
    hasUnsavedChanges: !isSameLayout(layout, savedLayout),
    page,
    selectedModules,
    view,
    canvas,
    updateView,
    runEdit,
    runInsert,
  };
}
