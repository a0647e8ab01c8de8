import { createUniqueName } from '@/core/document/controllerNames';
import { copyModules } from '@/core/document/copyWithNewIds';
import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';
import { MAX_PAGE_COUNT, MAX_PAGE_SIZE } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { acceptEdit, type LayoutEdit, refuseEdit } from '@/core/editor/edits/edit';
import { insertModules } from '@/core/editor/edits/insertEdits';
import { findFreePosition } from '@/core/editor/edits/placement';
import { hasFeature } from '@/core/document/plans/features';

/** In grid units. */
const KEY_WIDTH = 12;
const KEY_HEIGHT = 5;
const MAX_VISIBLE_ROW_COUNT = 6;

/** `bank` at the size that shows its keys at a comfortable size; a larger bank scrolls. */
function createCompactBank(bank: ControlModule, page: ControllerPage): ControlModule {
  const entries = bank.keyswitch?.entries ?? [];
  const fittingCount = Math.max(1, Math.floor(page.width / KEY_WIDTH));
  const columnCount = Math.min(fittingCount, Math.ceil(Math.sqrt(entries.length)));
  const rowCount = Math.min(MAX_VISIBLE_ROW_COUNT, Math.ceil(entries.length / columnCount));
  return {
    ...bank,
    w: Math.min(page.width, columnCount * KEY_WIDTH),
    h: rowCount * KEY_HEIGHT,
    keyswitch: { mode: 'tap', columnCount, entries },
  };
}

/**
 * Adds the bank of `imported` without covering or moving a control: in a free area of a page,
 * otherwise as a new page, otherwise (without that feature) below the last page, which grows.
 */
export function insertBank(imported: ControllerDocument): LayoutEdit {
  return (layout, { plan, createId }) => {
    const [bankPage] = imported.pages;
    const modules = copyModules(bankPage?.modules ?? [], createId);
    const bank = modules.find(({ kind }) => kind === 'keyswitch');
    const lastPage = layout.pages.at(-1);
    if (!bankPage || !bank || !lastPage) return refuseEdit('This controller cannot hold a bank.');

    for (const page of layout.pages) {
      const compact = createCompactBank(bank, page);
      const position = findFreePosition(page, compact);
      if (position) return insertModules(layout, page, [{ ...compact, ...position }], plan);
    }
    if (hasFeature(plan, 'multiplePages') && layout.pages.length < MAX_PAGE_COUNT) {
      const existingNames = layout.pages.map((page) => page.name);
      const name = createUniqueName(imported.controller.name, existingNames);
      const page = { ...bankPage, id: createId(), name, modules };
      return acceptEdit({ ...layout, pages: [...layout.pages, page] });
    }
    const compact = { ...createCompactBank(bank, lastPage), x: 0, y: lastPage.height };
    const height = lastPage.height + compact.h;
    if (height > MAX_PAGE_SIZE) return refuseEdit('This controller has no room for the bank.');
    return insertModules(layout, { ...lastPage, height }, [compact], plan);
  };
}
