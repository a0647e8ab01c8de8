import { MAX_TAB_LABEL_WIDTH } from '@/components/surfaceFrame/ToolbarTabs';
import type { ControllerPage } from '@/core/document/documentSchema';
import { MAX_PAGE_TAB_COUNT, PAGE_LIST_BUTTON_WIDTH } from '@/components/surfaceFrame/PageChooser';

const MIN_TAB_WIDTH = 84;
const TAB_PADDING = 30;
/** Above the average of the tab font, so that a name in capitals fits too. */
const CHARACTER_WIDTH = 10;

/** The width at which the tab of every page shows its whole name. */
export function estimateTabsWidth(pages: readonly ControllerPage[], fontScale: number): number {
  if (pages.length > MAX_PAGE_TAB_COUNT) return PAGE_LIST_BUTTON_WIDTH;
  return pages.reduce((sum, { name }) => {
    const labelWidth = Math.min(name.length * CHARACTER_WIDTH * fontScale, MAX_TAB_LABEL_WIDTH);
    return sum + Math.max(MIN_TAB_WIDTH * fontScale, labelWidth + TAB_PADDING);
  }, 0);
}
