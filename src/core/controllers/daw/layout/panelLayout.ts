import { centerRect, getRectCenter, insetRect, type Rect } from '@/core/surface/geometry';
import { BUTTON_GROUPS, type ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { PARAMETER_COUNT } from '@/core/protocols/hui/protocol';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { mapToCells, splitColumns, splitRows } from '@/core/surface/splitRect';
import { FIRST_PARAMETER_INDEX } from '../controlIndexes';
import type { LayoutContext } from './arrangement';
import {
  BUTTON_GAP,
  BUTTON_HEIGHT,
  type DawElement,
  layoutButtonRows,
  layoutButtons,
  layoutViewSwitches,
} from './elements';
import { layoutKeypad } from './keypadLayout';
import { BANK_IDS, CHANNEL_IDS, type PanelTab } from './panels';

const CARD_PADDING = 5;
const SECTION_GAP = 8;
const HEADING_HEIGHT = 12;
const CORNER_BUTTON_WIDTH = 56;
const MIN_FULL_TAB_WIDTH = 52;
const MAX_ONE_ROW_TAB_COUNT = 6;
const MAX_TAB_BUTTON_HEIGHT = 72;
const MIN_TALL_PLUGIN_HEIGHT = 190;
const TWO_ROW_HEIGHT = 2 * BUTTON_HEIGHT + BUTTON_GAP;
const TAB_CARD_HEIGHT = 2 * CARD_PADDING + BUTTON_HEIGHT + BUTTON_GAP + TWO_ROW_HEIGHT;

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
    ...layoutButtons(cursor, BUTTON_GROUPS.cursor),
    { kind: 'jog', frame: centerRect(getRectCenter(wheel), diameter, diameter) },
    ...layoutButtons(zoom, ['zoom']),
    ...layoutButtons(scrub, ['scrub']),
  ];
}

/** The parameter knobs and the scroll knob, above `ids`. */
function layoutPluginControls(rect: Rect, ids: readonly ButtonId[]): DawElement[] {
  const isTall = rect.height >= MIN_TALL_PLUGIN_HEIGHT;
  const [knobs, buttons] = splitRows(
    rect,
    ['fill', isTall ? TWO_ROW_HEIGHT : BUTTON_HEIGHT],
    SECTION_GAP
  );
  const indexes = listConsecutive(FIRST_PARAMETER_INDEX, PARAMETER_COUNT + 1);
  return [
    ...mapToCells(knobs, indexes, { gap: BUTTON_GAP }, (index, frame): DawElement => ({
      kind: 'vpot',
      index,
      frame: insetRect(frame, 2),
    })),
    ...layoutButtons(buttons, ids, isTall ? 2 : undefined),
  ];
}

function layoutTabContent(rect: Rect, tab: PanelTab, ids: readonly ButtonId[]): DawElement[] {
  if (tab === 'Jog') return layoutNavigation(rect);
  if (tab === 'Keypad') return layoutKeypad(rect);
  if (tab === 'Plug-in') return layoutPluginControls(rect, ids);
  const fittingRowCount = Math.floor((rect.height + BUTTON_GAP) / (BUTTON_HEIGHT + BUTTON_GAP));
  const columnCount = Math.max(
    ids.length > 8 ? 3 : 2,
    Math.ceil(ids.length / Math.max(2, fittingRowCount))
  );
  const height = Math.min(rect.height, Math.ceil(ids.length / columnCount) * MAX_TAB_BUTTON_HEIGHT);
  return layoutButtons({ ...rect, height }, ids, columnCount);
}

/** The card leaves out `omittedTabs` and the buttons of `omittedIds`, which the rest of the layout shows. */
function layoutTabCard(
  frame: Rect,
  { view, panel }: LayoutContext,
  {
    omittedTabs = [],
    omittedIds = [],
  }: { omittedTabs?: readonly PanelTab[]; omittedIds?: readonly ButtonId[] } = {}
): DawElement[] {
  const tabs = (Object.keys(panel.tabs) as PanelTab[]).filter((tab) => !omittedTabs.includes(tab));
  const listIds = (tab: PanelTab): ButtonId[] =>
    (panel.tabs[tab] ?? []).filter((id) => !omittedIds.includes(id));
  const selectedTab = tabs.find((tab) => tab === view.panelTab) ?? tabs[0] ?? 'Function';
  const area = insetRect(frame, CARD_PADDING);
  const hasTwoRows =
    tabs.length > MAX_ONE_ROW_TAB_COUNT && area.width / tabs.length < MIN_FULL_TAB_WIDTH;
  const columnCount = hasTwoRows ? Math.ceil(tabs.length / 2) : tabs.length;
  const [tabRows, content] = splitRows(
    area,
    [hasTwoRows ? TWO_ROW_HEIGHT : BUTTON_HEIGHT, 'fill'],
    BUTTON_GAP
  );
  const isNarrow = area.width / columnCount < MIN_FULL_TAB_WIDTH;
  const switches = tabs.map((panelTab) => ({
    label: isNarrow && panelTab === 'Function' ? 'Func' : panelTab,
    accessibilityLabel: `${panelTab} tab`,
    look: 'tab' as const,
    isSelected: panelTab === selectedTab,
    hiddenIds: panelTab === selectedTab ? undefined : listIds(panelTab),
    change: { panelTab },
  }));
  return [
    { kind: 'card', frame },
    ...layoutViewSwitches(tabRows, switches, columnCount),
    ...layoutTabContent(content, selectedTab, listIds(selectedTab)),
  ];
}

function layoutModifiers(heading: Rect, buttons: Rect, { settings }: LayoutContext): DawElement[] {
  const text = settings.template.modifierIds.length > 1 ? 'Modifiers' : 'Commands';
  return [
    { kind: 'heading', text, frame: heading },
    ...layoutButtons(buttons, BUTTON_GROUPS.modifier),
  ];
}

/** With a master strip, which has the display buttons, the jog wheel has a card of its own. */
function layoutSidePanelBody(rect: Rect, context: LayoutContext): DawElement[] {
  if (!context.panel.hasMaster) {
    const [displayButtons, tabCard, heading, modifiers] = splitRows(
      rect,
      [BUTTON_HEIGHT, 'fill', HEADING_HEIGHT, BUTTON_HEIGHT],
      SECTION_GAP
    );
    return [
      ...layoutButtons(displayButtons, context.panel.displayIds),
      ...layoutTabCard(tabCard, context, { omittedTabs: ['Modes'] }),
      ...layoutModifiers(heading, modifiers, context),
    ];
  }
  const [tabCard, heading, modifiers, navigation] = splitRows(
    rect,
    [TAB_CARD_HEIGHT, HEADING_HEIGHT, BUTTON_HEIGHT, 'fill'],
    SECTION_GAP
  );
  return [
    ...layoutTabCard(tabCard, context, { omittedTabs: ['Modes', 'Jog'] }),
    ...layoutModifiers(heading, modifiers, context),
    { kind: 'card', frame: navigation },
    ...layoutNavigation(insetRect(navigation, CARD_PADDING)),
  ];
}

/** The column beside the strips on a wide tablet. */
export function layoutSidePanel(rect: Rect, context: LayoutContext): DawElement[] {
  const [timecode, assignHeading, assignments, banks, body] = splitRows(
    rect,
    [68, HEADING_HEIGHT, TWO_ROW_HEIGHT, BUTTON_HEIGHT, 'fill'],
    SECTION_GAP
  );
  return [
    { kind: 'timecode', frame: timecode },
    { kind: 'heading', text: 'V-pot assign', frame: assignHeading },
    ...layoutButtons(assignments, context.panel.assignmentIds, 3),
    ...layoutButtons(banks, [...BANK_IDS, ...CHANNEL_IDS]),
    ...layoutSidePanelBody(body, context),
  ];
}

/**
 * The same buttons behind More, stacked for a narrow area, with a row for `extraIds`. The tabs
 * leave out `omittedIds`, which the rest of the layout shows.
 */
export function layoutTallMorePanel(
  rect: Rect,
  context: LayoutContext,
  extraIds: readonly ButtonId[],
  omittedIds: readonly ButtonId[] = []
): DawElement[] {
  const { assignmentIds, hasMainDisplay } = context.panel;
  // A main display and a second row of tabs take the height of one row of assignments.
  const assignmentHeight = hasMainDisplay ? BUTTON_HEIGHT : TWO_ROW_HEIGHT;
  const [assignments, extras, tabCard, modifiers] = splitRows(
    rect,
    [assignmentHeight, BUTTON_HEIGHT, 'fill', BUTTON_HEIGHT],
    BUTTON_GAP
  );
  return [
    ...layoutButtons(assignments, assignmentIds, hasMainDisplay ? undefined : 3),
    ...layoutButtons(extras, extraIds),
    ...layoutTabCard(tabCard, context, { omittedIds }),
    ...layoutButtons(modifiers, BUTTON_GROUPS.modifier),
  ];
}

/** The same in two columns. `extraRows` has the buttons that the rest of the layout lacks. */
export function layoutWideMorePanel(
  rect: Rect,
  context: LayoutContext,
  extraRows: readonly (readonly ButtonId[])[]
): DawElement[] {
  const { assignmentIds } = context.panel;
  const [buttons, tabCard] = splitColumns(rect, [rect.width * 0.4, 'fill'], SECTION_GAP);
  const idRows = [
    assignmentIds.slice(0, 3),
    assignmentIds.slice(3),
    ...extraRows,
    BUTTON_GROUPS.modifier,
  ];
  return [...layoutButtonRows(buttons, idRows), ...layoutTabCard(tabCard, context)];
}
