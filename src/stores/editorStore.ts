import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { DisplayLinks } from '@/core/editor/displayLinks';
import { acceptEdit, type EditResult, type LayoutEdit, refuseEdit } from '@/core/editor/edits/edit';
import {
  createHistory,
  mapHistory,
  recordChange,
  redoChange,
  undoChange,
  type UndoHistory,
} from '@/core/editor/history';
import { applyLayout, type ControllerLayout, getLayout, isSameLayout } from '@/core/editor/layout';
import { findLayoutProblems, type LayoutProblem } from '@/core/editor/layoutProblems';
import { createRebase } from '@/core/editor/rebaseLayout';
import { type Feature, listLockedFeatures, type Plan } from '@/core/document/plans/features';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import type { AppServices } from '@/services/AppServices';
import { createDraftStorage } from './draftStorage';
import { findEntry } from './libraryEntry';
import type { LibraryState } from './libraryStore';
import type { StorageState } from './storageStore';

export type DraftHistory = UndoHistory<ControllerLayout>;

/** `failed`: the storage banner offers Retry, and the stored draft is kept. */
export type DraftSaveResult =
  | { status: 'saved' | 'failed' }
  | { status: 'invalid'; problems: LayoutProblem[] }
  | { status: 'locked'; feature: Feature };

/** Every action but `load` needs the controller's document to be loaded in the library store. */
export interface EditorState {
  /** By controller id; shared by all windows. Absent until the first edit, unless a draft was stored. */
  histories: ReadonlyMap<string, DraftHistory>;
  clipboard: readonly ControlModule[];
  /** The displays that showed a module of `clipboard`. */
  clipboardLinks: DisplayLinks;
  load: () => Promise<void>;
  /** Quick successive edits with the same `coalesceKey` are one undo step. */
  applyEdit: (controllerId: string, edit: LayoutEdit, coalesceKey?: string) => EditResult;
  undoEdit: (controllerId: string) => void;
  redoEdit: (controllerId: string) => void;
  copyToClipboard: (modules: readonly ControlModule[], links?: DisplayLinks) => void;
  saveDraft: (controllerId: string) => Promise<DraftSaveResult>;
  /** Returns to the saved layout. This is an edit, so it can be undone. */
  discardDraft: (controllerId: string) => void;
}

export function createEditorStore(
  services: AppServices,
  storage: StoreApi<StorageState>,
  library: StoreApi<LibraryState>,
  getPlan: () => Plan
): StoreApi<EditorState> {
  // Saves that have not reached storage. Their draft is the only durable copy.
  const uncommittedIds = new Set<string>();
  const getDocument = (id: string): ControllerDocument | undefined =>
    library.getState().documents.get(id);

  function getUnsavedDocument(id: string): ControllerDocument | undefined {
    const document = getDocument(id);
    const layout = store.getState().histories.get(id)?.present;
    if (!document || !layout) return undefined;
    const isSaved = isSameLayout(layout, getLayout(document)) && !uncommittedIds.has(id);
    return isSaved ? undefined : applyLayout(document, layout);
  }

  const drafts = createDraftStorage(services, storage, getUnsavedDocument);

  function setHistory(id: string, history: DraftHistory | undefined): void {
    const histories = new Map(store.getState().histories);
    if (history) histories.set(id, history);
    else histories.delete(id);
    store.setState({ histories });
    drafts.scheduleWrite(id);
  }

  function updateHistory(id: string, update: (history: DraftHistory) => DraftHistory): void {
    const history = store.getState().histories.get(id);
    if (history) setHistory(id, update(history));
  }

  const store = createStore<EditorState>((set, get) => ({
    histories: new Map(),
    clipboard: [],
    clipboardLinks: new Map(),

    async load() {
      const { entries, damagedIds } = library.getState();
      // The draft of a damaged controller may be the only readable copy.
      const ids = new Set([...entries.map((entry) => entry.controller.id), ...damagedIds]);
      const documents = await drafts.loadDrafts(ids);
      const histories = new Map(
        documents.map((document) => [document.controller.id, createHistory(getLayout(document))])
      );
      set({ histories });
    },

    applyEdit(id, edit, coalesceKey) {
      const document = getDocument(id);
      if (!document) return refuseEdit('This controller has been deleted.');
      const history = get().histories.get(id) ?? createHistory(getLayout(document));
      const result = edit(history.present, {
        plan: getPlan(),
        createId: services.createId,
        destinations: document.controller.destinations,
        document,
      });
      if (result.status !== 'applied' || isSameLayout(result.layout, history.present))
        return result;
      const timeMs = services.clock.getTimeMs();
      const stamp = coalesceKey === undefined ? undefined : { key: coalesceKey, timeMs };
      setHistory(id, recordChange(history, result.layout, stamp));
      return result;
    },

    undoEdit: (id) => updateHistory(id, undoChange),
    redoEdit: (id) => updateHistory(id, redoChange),
    copyToClipboard: (clipboard, clipboardLinks = new Map()) => set({ clipboard, clipboardLinks }),

    async saveDraft(id) {
      const draft = getUnsavedDocument(id);
      if (!draft) return { status: 'saved' };
      const problems = findLayoutProblems(draft);
      if (problems.length > 0) return { status: 'invalid', problems };
      const [feature] = listLockedFeatures(getPlan(), listRequiredFeatures(draft));
      if (feature) return { status: 'locked', feature };

      // The draft is written first, so an interruption cannot leave an older draft over this save.
      uncommittedIds.add(id);
      void drafts.writeNow(id);
      const result = await library
        .getState()
        .updateDocument(id, (document) => applyLayout(document, getLayout(draft)));
      if (result !== 'saved') return { status: 'failed' };
      uncommittedIds.delete(id);
      await drafts.writeNow(id);
      return { status: 'saved' };
    },

    discardDraft(id) {
      const document = getDocument(id);
      if (!document) return;
      get().applyEdit(id, () => acceptEdit(getLayout(document)));
      void drafts.writeNow(id);
    },
  }));

  function followSavedLayout(
    id: string,
    history: DraftHistory,
    saved: ControllerLayout,
    previous: ControllerLayout | undefined
  ): void {
    if (isSameLayout(saved, history.present)) return;
    if (!previous) {
      // A save that was interrupted after its commit leaves a draft equal to the document.
      if (deepEqual(saved, history.present)) setHistory(id, undefined);
    } else if (!isSameLayout(saved, previous)) {
      const hasDraft = !isSameLayout(previous, history.present);
      setHistory(id, hasDraft ? mapHistory(history, createRebase(previous, saved)) : undefined);
    }
  }

  library.subscribe(({ entries, documents, damagedIds }, previousState) => {
    for (const [id, history] of store.getState().histories) {
      const document = documents.get(id);
      const previous = previousState.documents.get(id);
      if (!damagedIds.includes(id) && !findEntry(entries, id)) {
        setHistory(id, undefined);
        void drafts.writeNow(id);
      } else if (document && document !== previous) {
        followSavedLayout(id, history, getLayout(document), previous && getLayout(previous));
      }
    }
  });

  return store;
}
