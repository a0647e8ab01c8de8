import type { Rect } from '@/core/surface/geometry';
import { BUTTON_GROUPS, type ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import type { DawSettings } from '../dawSettings';
import type { DawElement, DawViewState, ViewSwitch } from './elements';
import type { Panel } from './panels';

export const GAP = 6;
export const TRANSPORT_HEIGHT = 60;
export const MASTER_WIDTH = 72;
export const PAGE_SWITCHES_WIDTH = 132;

/** All that a layout depends on besides its area. */
export interface LayoutContext {
  view: DawViewState;
  settings: DawSettings;
  panel: Panel;
}

export interface Arrangement {
  /** Back to front. */
  elements: DawElement[];
  /** The strip displays, which a status notice covers. */
  displayFrame: Rect;
}

export function createMoreSwitch({ view: { showsMore }, panel }: LayoutContext): ViewSwitch {
  const hiddenIds: ButtonId[] = [...Object.values(panel.tabs).flat(), ...BUTTON_GROUPS.modifier];
  return {
    label: 'More',
    icon: 'dots-grid',
    look: 'button',
    isSelected: showsMore,
    hiddenIds: showsMore ? undefined : hiddenIds,
    change: { showsMore: !showsMore },
  };
}

function getPageIndex({ view, settings }: LayoutContext, pageSize: number): number {
  return Math.floor((view.firstStripIndex % settings.stripCount) / pageSize);
}

/** The strip indexes of the shown page. */
export function listPageStrips(context: LayoutContext, pageSize: number): number[] {
  return listConsecutive(getPageIndex(context, pageSize) * pageSize, pageSize);
}

/** None for one page, one for each of two pages, and otherwise the previous and the next page. */
export function listPageSwitches(context: LayoutContext, pageSize: number): ViewSwitch[] {
  const pageCount = context.settings.stripCount / pageSize;
  const shownIndex = getPageIndex(context, pageSize);
  if (pageCount === 1) return [];
  const pageIndexes =
    pageCount === 2
      ? [0, 1]
      : [(shownIndex + pageCount - 1) % pageCount, (shownIndex + 1) % pageCount];
  return pageIndexes.map((pageIndex, switchIndex) => {
    const firstStripIndex = pageIndex * pageSize;
    const [first, last] = [firstStripIndex + 1, firstStripIndex + pageSize];
    return {
      label: `${first}–${last}`,
      accessibilityLabel: `Strips ${first} to ${last}`,
      icon: pageCount === 2 ? undefined : ['chevron-left', 'chevron-right'][switchIndex],
      look: 'button',
      isSelected: pageIndex === shownIndex,
      change: { firstStripIndex, showsMaster: false },
    };
  });
}
