import { centerRect, getRectCenter, insetRect, type Rect } from '@/core/surface/geometry';
import { listConsecutive, NOTES } from '@/core/protocols/mackie/protocol';
import {
  BUTTON_GAP,
  BUTTON_HEIGHT,
  type DawElement,
  layoutButtons,
  layoutViewSwitches,
  type PanelTab,
} from './elements';
import { mapToCells, splitColumns, splitRows } from '@/core/surface/splitRect';

const CARD_PADDING = 5;
const SECTION_GAP = 8;
const HEADING_HEIGHT = 12;
const CORNER_BUTTON_WIDTH = 56;
const MIN_FULL_TAB_WIDTH = 52;
const TWO_ROW_HEIGHT = 2 * BUTTON_HEIGHT + BUTTON_GAP;
const TAB_CARD_HEIGHT = 2 * CARD_PADDING + BUTTON_HEIGHT + BUTTON_GAP + TWO_ROW_HEIGHT;

const ASSIGNMENT_NOTES = listConsecutive(NOTES.firstAssignment, 6);
const MODIFIER_NOTES = listConsecutive(NOTES.firstModifier, 4);
export const CHANNEL_NOTES = listConsecutive(NOTES.bankRight + 1, 2);
export const DISPLAY_NOTES = [NOTES.flip, NOTES.globalView, NOTES.nameValue];
export const BANK_NOTES = [NOTES.bankLeft, NOTES.bankRight];
export const MODE_NOTES = listConsecutive(NOTES.marker, 7);

const NOTES_BY_TAB: Record<Exclude<PanelTab, 'Jog'>, number[]> = {
  Function: listConsecutive(NOTES.firstFunction, 8),
  Auto: listConsecutive(NOTES.firstAutomation, 6),
  View: listConsecutive(NOTES.firstView, 8),
  Utility: listConsecutive(NOTES.firstUtility, 4),
  Modes: MODE_NOTES,
};

const SIDE_PANEL_TABS: readonly PanelTab[] = ['Function', 'Auto', 'View', 'Utility'];
const MORE_PANEL_TABS: readonly PanelTab[] = [...SIDE_PANEL_TABS, 'Modes', 'Jog'];

function layoutNavigation(rect: Rect): DawElement[] {
  const [cursor, wheel] = splitRows(rect, [BUTTON_HEIGHT, 'fill'], BUTTON_GAP);
  const [, corners] = splitRows(wheel, ['fill', BUTTON_HEIGHT], 0);
  const [zoom, , scrub] = splitColumns(
    corners,
    [CORNER_BUTTON_WIDTH, 'fill', CORNER_BUTTON_WIDTH],
    0
  );
  const diameter = Math.min(wheel.height - 16, wheel.width - 1.5 * CORNER_BUTTON_WIDTH);
  return [
    ...layoutButtons(cursor, listConsecutive(NOTES.up, 4)),
    { kind: 'jog', frame: centerRect(getRectCenter(wheel), diameter, diameter) },
    ...layoutButtons(zoom, [NOTES.zoom]),
    ...layoutButtons(scrub, [NOTES.scrub]),
  ];
}

function listTabNotes(tab: PanelTab, omittedNotes: readonly number[]): number[] {
  return tab === 'Jog' ? [] : NOTES_BY_TAB[tab].filter((note) => !omittedNotes.includes(note));
}

function layoutTabContent(
  rect: Rect,
  tab: PanelTab,
  omittedNotes: readonly number[]
): DawElement[] {
  if (tab === 'Jog') return layoutNavigation(rect);
  const notes = listTabNotes(tab, omittedNotes);
  const fitsFourRows = rect.height >= 2 * TWO_ROW_HEIGHT;
  return layoutButtons(rect, notes, fitsFourRows ? 2 : Math.ceil(notes.length / 2));
}

function layoutTabCard(
  frame: Rect,
  tabs: readonly PanelTab[],
  requestedTab: PanelTab,
  omittedNotes: readonly number[] = []
): DawElement[] {
  const selectedTab = tabs.includes(requestedTab) ? requestedTab : 'Function';
  const [tabRow, content] = splitRows(
    insetRect(frame, CARD_PADDING),
    [BUTTON_HEIGHT, 'fill'],
    BUTTON_GAP
  );
  const isNarrow = tabRow.width / tabs.length < MIN_FULL_TAB_WIDTH;
  const switches = tabs.map((panelTab) => ({
    label: isNarrow && panelTab === 'Function' ? 'Func' : panelTab,
    accessibilityLabel: `${panelTab} tab`,
    look: 'tab' as const,
    isSelected: panelTab === selectedTab,
    hiddenNotes: panelTab === selectedTab ? undefined : listTabNotes(panelTab, omittedNotes),
    change: { panelTab },
  }));
  return [
    { kind: 'card', frame },
    ...layoutViewSwitches(tabRow, switches),
    ...layoutTabContent(content, selectedTab, omittedNotes),
  ];
}

/** The column beside the strips on a wide tablet. */
export function layoutSidePanel(rect: Rect, tab: PanelTab, modifierHeading: string): DawElement[] {
  const [timecode, assignHeading, assignments, banks, tabCard, heading, modifiers, navigation] =
    splitRows(
      rect,
      [
        68,
        HEADING_HEIGHT,
        TWO_ROW_HEIGHT,
        BUTTON_HEIGHT,
        TAB_CARD_HEIGHT,
        HEADING_HEIGHT,
        BUTTON_HEIGHT,
        'fill',
      ],
      SECTION_GAP
    );
  return [
    { kind: 'timecode', frame: timecode },
    { kind: 'heading', text: 'V-pot assign', frame: assignHeading },
    ...layoutButtons(assignments, ASSIGNMENT_NOTES, 3),
    ...layoutButtons(banks, [...BANK_NOTES, ...CHANNEL_NOTES]),
    ...layoutTabCard(tabCard, SIDE_PANEL_TABS, tab),
    { kind: 'heading', text: modifierHeading, frame: heading },
    ...layoutButtons(modifiers, MODIFIER_NOTES),
    { kind: 'card', frame: navigation },
    ...layoutNavigation(insetRect(navigation, CARD_PADDING)),
  ];
}

/**
 * The same buttons behind More, stacked for a narrow area, with a row for `extraNotes`. The tabs
 * leave out `omittedNotes`, which the rest of the layout shows.
 */
export function layoutTallMorePanel(
  rect: Rect,
  tab: PanelTab,
  extraNotes: readonly number[],
  omittedNotes: readonly number[] = []
): DawElement[] {
  const [assignments, extras, tabCard, modifiers] = splitRows(
    rect,
    [TWO_ROW_HEIGHT, BUTTON_HEIGHT, 'fill', BUTTON_HEIGHT],
    BUTTON_GAP
  );
  return [
    ...layoutButtons(assignments, ASSIGNMENT_NOTES, 3),
    ...layoutButtons(extras, extraNotes),
    ...layoutTabCard(tabCard, MORE_PANEL_TABS, tab, omittedNotes),
    ...layoutButtons(modifiers, MODIFIER_NOTES),
  ];
}

/** The same in two columns. `extraRows` has the notes that the rest of the layout lacks. */
export function layoutWideMorePanel(
  rect: Rect,
  tab: PanelTab,
  extraRows: readonly (readonly number[])[]
): DawElement[] {
  const [buttons, tabCard] = splitColumns(rect, [rect.width * 0.4, 'fill'], SECTION_GAP);
  const noteRows = [
    ASSIGNMENT_NOTES.slice(0, 3),
    ASSIGNMENT_NOTES.slice(3),
    ...extraRows,
    MODIFIER_NOTES,
  ];
  const rows = mapToCells(buttons, noteRows, { columnCount: 1, gap: BUTTON_GAP }, (notes, row) =>
    layoutButtons(row, notes)
  );
  return [...rows.flat(), ...layoutTabCard(tabCard, MORE_PANEL_TABS, tab)];
}
