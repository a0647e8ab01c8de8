import { findModuleCountProblem } from '@/core/document/validation/moduleCount';
import { MAX_MODULES_PER_PAGE } from '@/core/common/limits';
import { collectWithContents, listTabs } from '@/core/document/layout/panelContents';
import { replacePage } from '../layout';
import { acceptEdit, createPageEdit, type LayoutEdit, refuseEdit } from './edit';

const DELETED_MESSAGE = 'This panel has been deleted.';

/** Adds an empty panel with the frame of panel `panelId`, in front and hidden at the start. */
export function addTab(pageId: string, panelId: string): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { createId }) => {
    const panel = page.modules.find(({ id }) => id === panelId);
    if (!panel) return refuseEdit(DELETED_MESSAGE);
    const countProblem =
      page.modules.length >= MAX_MODULES_PER_PAGE
        ? `A page can have at most ${MAX_MODULES_PER_PAGE} modules.`
        : findModuleCountProblem(layout.pages, 1);
    if (countProblem) return refuseEdit(countProblem);
    const label = `Tab ${listTabs(page, panel).length + 1}`;
    const tab = { ...panel, id: createId(), label, startsHidden: true };
    return acceptEdit(replacePage(layout, { ...page, modules: [...page.modules, tab] }), [tab.id]);
  });
}

/** Moves a tab and its contents to the front, where the Editor shows it and new modules join it. */
export function raiseTab(pageId: string, panelId: string): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const raised = collectWithContents(page, ({ id }) => id === panelId);
    if (raised.size === 0) return refuseEdit(DELETED_MESSAGE);
    const modules = [...page.modules.filter((module) => !raised.has(module)), ...raised];
    return acceptEdit(replacePage(layout, { ...page, modules }), [panelId]);
  });
}
