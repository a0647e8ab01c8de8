import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { findDisplayLinks } from '@/core/editor/displayLinks';
import { restackModules } from '@/core/editor/edits/arrangeEdits';
import { duplicateModules, pasteModules } from '@/core/editor/edits/insertEdits';
import { describeModules } from '@/core/editor/moduleDescriptions';
import { deleteModules, moveModules } from '@/core/editor/edits/moduleEdits';
import { includePanelContents, listPanelContents } from '@/core/document/layout/panelContents';
import type { Point } from '@/core/surface/geometry';
import { announceText } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { useWorkspace } from './workspace';

export interface SelectionActions {
  copySelection: () => void;
  cutSelection: () => void;
  pasteClipboard: () => void;
  duplicateSelection: () => void;
  deleteSelection: () => void;
  /** `offset` is in grid units. */
  moveSelection: (offset: Point) => void;
  restackSelection: (target: 'front' | 'back') => void;
  selectAll: () => void;
  /** Adds everything that lies on a selected panel to the selection. */
  selectContents: () => void;
}

function listIds(modules: readonly ControlModule[]): string[] {
  return modules.map((module) => module.id);
}

/** The actions read the selection when they run, so an edit does not render the caller. */
export function useSelectionActions(): SelectionActions {
  const { getState, runEdit, runInsert, updateView } = useWorkspace();
  const { editor } = useAppContext().stores;
  const showToast = useToast();
  const getPageId = (): string => getState().page.id;
  const listSelectedIds = (): string[] => listIds(getState().selectedModules);
  const listWithContents = (): ControlModule[] =>
    includePanelContents(getState().page, getState().selectedModules);

  function copyModules(modules: readonly ControlModule[]): void {
    editor.getState().copyToClipboard(modules, findDisplayLinks(getState().layout, modules));
  }

  function removeModules(modules: readonly ControlModule[]): void {
    runEdit(deleteModules(getPageId(), listIds(modules)));
    announceText(`Removed ${describeModules(modules)}`);
  }

  return {
    copySelection() {
      const modules = listWithContents();
      copyModules(modules);
      showToast(`Copied ${describeModules(modules)}. Paste on any page or controller.`);
    },
    cutSelection() {
      const modules = listWithContents();
      copyModules(modules);
      removeModules(modules);
    },
    pasteClipboard() {
      const { clipboard, clipboardLinks } = editor.getState();
      runInsert(pasteModules(getPageId(), clipboard, clipboardLinks));
    },
    duplicateSelection: () => runInsert(duplicateModules(getPageId(), listSelectedIds())),
    deleteSelection: () => removeModules(getState().selectedModules),
    moveSelection(offset) {
      const ids = listIds(listWithContents());
      runEdit(moveModules(getPageId(), ids, offset), { coalesceKey: `${ids.join()}.move` });
    },
    restackSelection: (target) => runEdit(restackModules(getPageId(), listSelectedIds(), target)),
    selectAll: () => updateView({ selectedIds: listIds(getState().page.modules) }),
    selectContents() {
      const { page, selectedModules } = getState();
      const contents = selectedModules.flatMap((module) => listPanelContents(page, module));
      updateView({ selectedIds: [...new Set(listIds([...selectedModules, ...contents]))] });
    },
  };
}
