import type { ControlModule } from '../../core/controller/moduleSchema';
import { restackModules } from '../../core/editor/arrangeEdits';
import { duplicateModules, pasteModules } from '../../core/editor/insertEdits';
import { deleteModules } from '../../core/editor/moduleEdits';
import { formatModuleCount } from '../../core/editor/moduleCount';
import { includePanelContents, listPanelContents } from '../../core/editor/panelContents';
import { useAppStore } from '../../hooks/useAppContext';
import { useToast } from '../../hooks/useToast';
import { useEditorSession } from './editorSession';

export interface SelectionActions {
  canPaste: boolean;
  copySelection: () => void;
  cutSelection: () => void;
  pasteClipboard: () => void;
  duplicateSelection: () => void;
  deleteSelection: () => void;
  restackSelection: (target: 'front' | 'back') => void;
  selectAll: () => void;
  /** Adds everything that lies on a selected panel to the selection. */
  selectContents: () => void;
}

function listIds(modules: readonly ControlModule[]): string[] {
  return modules.map((module) => module.id);
}

export function useSelectionActions(): SelectionActions {
  const { page, selectedModules, runEdit, runInsert, updateView } = useEditorSession();
  const clipboard = useAppStore('editor', (state) => state.clipboard);
  const copyToClipboard = useAppStore('editor', (state) => state.copyToClipboard);
  const showToast = useToast();
  const selectedIds = listIds(selectedModules);
  const listWithContents = (): ControlModule[] => includePanelContents(page, selectedModules);

  return {
    canPaste: clipboard.length > 0,
    copySelection() {
      const modules = listWithContents();
      copyToClipboard(modules);
      showToast(`Copied ${formatModuleCount(modules.length)}. Paste on any page or controller.`);
    },
    cutSelection() {
      const modules = listWithContents();
      copyToClipboard(modules);
      runEdit(deleteModules(page.id, listIds(modules)));
    },
    pasteClipboard: () => runInsert(pasteModules(page.id, clipboard)),
    duplicateSelection: () => runInsert(duplicateModules(page.id, selectedIds)),
    deleteSelection: () => void runEdit(deleteModules(page.id, selectedIds)),
    restackSelection: (target) => void runEdit(restackModules(page.id, selectedIds, target)),
    selectAll: () => updateView({ selectedIds: listIds(page.modules) }),
    selectContents() {
      const contents = selectedModules.flatMap((module) => listPanelContents(page, module));
      updateView({ selectedIds: [...new Set([...selectedIds, ...listIds(contents)])] });
    },
  };
}
