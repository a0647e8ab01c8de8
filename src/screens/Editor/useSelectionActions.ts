import { restackModules } from '../../core/editor/arrangeEdits';
import { containsFrame } from '../../core/editor/gridFrames';
import { duplicateModules, pasteModules } from '../../core/editor/insertEdits';
import { deleteModules } from '../../core/editor/moduleEdits';
import { formatModuleCount } from '../../core/editor/moduleCount';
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

export function useSelectionActions(): SelectionActions {
  const { page, selectedModules, runEdit, runInsert, updateView } = useEditorSession();
  const clipboard = useAppStore('editor', (state) => state.clipboard);
  const copyToClipboard = useAppStore('editor', (state) => state.copyToClipboard);
  const showToast = useToast();
  const selectedIds = selectedModules.map((module) => module.id);
  const deleteSelection = (): void => void runEdit(deleteModules(page.id, selectedIds));

  return {
    canPaste: clipboard.length > 0,
    deleteSelection,
    copySelection() {
      copyToClipboard(selectedModules);
      showToast(
        `Copied ${formatModuleCount(selectedIds.length)}. Paste on any page or controller.`
      );
    },
    cutSelection() {
      copyToClipboard(selectedModules);
      deleteSelection();
    },
    pasteClipboard: () => runInsert(pasteModules(page.id, clipboard)),
    duplicateSelection: () => runInsert(duplicateModules(page.id, selectedIds)),
    restackSelection: (target) => void runEdit(restackModules(page.id, selectedIds, target)),
    selectAll: () => updateView({ selectedIds: page.modules.map((module) => module.id) }),
    selectContents() {
      const contents = page.modules.filter((module) =>
        selectedModules.some((selected) => containsFrame(selected, module))
      );
      updateView({ selectedIds: contents.map((module) => module.id) });
    },
  };
}
