import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/core/common/listeners';
import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  type ControllerLayout,
  filterModules,
  getLayout,
  isSameLayout,
} from '@/core/editor/layout';
import type { ProblemTarget } from '@/core/editor/layoutProblems';
import type { AppStores } from '@/stores/appStores';
import type { DraftHistory } from '@/stores/editorStore';

export type InspectorTab = 'look' | 'range' | 'events';

/** What one window shows of the draft that all windows share. */
export interface EditorView {
  /** Absent, or deleted meanwhile: the first page. */
  pageId?: string;
  selectedIds: readonly string[];
  isMultiSelect: boolean;
  isSnapping: boolean;
  inspectorTab: InspectorTab;
  /** Build by turning is open. */
  isTurning?: boolean;
  /** The page's rules are open. */
  isEditingRules?: boolean;
  /** The problem that the user jumped to. A new `jumpCount` opens the inspector at it again. */
  problemTarget?: ProblemTarget;
  jumpCount: number;
}

export interface WorkspaceState {
  /** As saved. */
  document: ControllerDocument;
  /** Absent until the first edit. */
  history: DraftHistory | undefined;
  view: EditorView;
  layout: ControllerLayout;
  hasUnsavedChanges: boolean;
  page: ControllerPage;
  selectedModules: ControlModule[];
}

export interface WorkspaceStore {
  getState: () => WorkspaceState;
  subscribe: (listener: () => void) => Unsubscribe;
  updateView: (changes: Partial<EditorView>) => void;
}

export const NO_SELECTION = { selectedIds: [], isMultiSelect: false } as const;

const INITIAL_VIEW: EditorView = {
  ...NO_SELECTION,
  isSnapping: true,
  inspectorTab: 'events',
  jumpCount: 0,
};

/** True for several modules, and while the user is choosing them. */
export function isGroupSelection({ view, selectedModules }: WorkspaceState): boolean {
  return view.isMultiSelect || selectedModules.length > 1;
}

export function getSingleModule({ selectedModules }: WorkspaceState): ControlModule | undefined {
  return selectedModules.length === 1 ? selectedModules[0] : undefined;
}

function createWorkspaceState(
  document: ControllerDocument,
  history: DraftHistory | undefined,
  view: EditorView
): WorkspaceState {
  const savedLayout = getLayout(document);
  const layout = history?.present ?? savedLayout;
  const page = layout.pages.find(({ id }) => id === view.pageId) ?? layout.pages[0];
  if (!page) throw new Error(`controller "${document.controller.id}" has no page`);
  return {
    document,
    history,
    view,
    layout,
    hasUnsavedChanges: !isSameLayout(layout, savedLayout),
    page,
    selectedModules: filterModules(page, view.selectedIds),
  };
}

/** Joins the saved document, the shared draft and one window's view, so that parts can select. */
export function createWorkspaceStore(
  { library, editor }: Pick<AppStores, 'library' | 'editor'>,
  initialDocument: ControllerDocument,
  pageId: string | undefined
): WorkspaceStore {
  const { id } = initialDocument.controller;
  const viewStore = createStore<EditorView>(() => ({ ...INITIAL_VIEW, pageId }));
  let state = createWorkspaceState(initialDocument, undefined, viewStore.getState());

  function getState(): WorkspaceState {
    // A deleted controller keeps its last document until the screen unmounts.
    const document = library.getState().documents.get(id) ?? state.document;
    const history = editor.getState().histories.get(id);
    const view = viewStore.getState();
    if (document !== state.document || history !== state.history || view !== state.view) {
      state = createWorkspaceState(document, history, view);
    }
    return state;
  }

  return {
    getState,
    updateView: viewStore.setState,
    subscribe(listener) {
      const unsubscribers = [library, editor, viewStore].map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
