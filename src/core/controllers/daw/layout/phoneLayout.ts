import { insetRect, type Rect } from '@/core/surface/geometry';
import {
  listConsecutive,
  MASTER_FADER_INDEX,
  NOTES,
  STRIP_NOTES,
  type StripButtonKind,
} from '@/core/protocols/mackie/protocol';
import {
  ALL_STRIPS,
  type Arrangement,
  createMoreSwitch,
  DISPLAY_HEIGHT,
  GAP,
  MASTER_WIDTH,
  TRANSPORT_HEIGHT,
  TRANSPORT_NOTES,
} from './arrangement';
import {
  BUTTON_GAP,
  BUTTON_HEIGHT,
  type DawElement,
  type DawViewState,
  layoutButtons,
  layoutViewSwitches,
  type ViewSwitch,
} from './elements';
import {
  BANK_NOTES,
  CHANNEL_NOTES,
  DISPLAY_NOTES,
  layoutTallMorePanel,
  layoutWideMorePanel,
} from './panelLayout';
import { splitColumns, splitRows } from '@/core/surface/splitRect';
import { layoutDisplay, layoutMasterFader, layoutStrips } from './stripLayout';

const PAGE_STRIP_COUNT = 4;
const SIDE_COLUMN_WIDTH = 138;
const PHONE_COLUMN_HEIGHT = 330;
const MORE_ROWS = [CHANNEL_NOTES, DISPLAY_NOTES];
const SHORTCUT_NOTES = [...BANK_NOTES, NOTES.cycle];
const STRIP_BUTTON_LABELS = { record: 'Rec', solo: 'Solo', mute: 'Mute', select: 'Select' };

function listPageSwitches(view: DawViewState): ViewSwitch[] {
  return [0, PAGE_STRIP_COUNT].map((firstStripIndex) => ({
    label: `${firstStripIndex + 1}–${firstStripIndex + PAGE_STRIP_COUNT}`,
    accessibilityLabel: `Strips ${firstStripIndex + 1} to ${firstStripIndex + PAGE_STRIP_COUNT}`,
    look: 'button',
    isSelected: firstStripIndex === view.firstStripIndex,
    change: { firstStripIndex, showsMaster: false },
  }));
}

function isMasterShown({ showsMaster, showsMore }: DawViewState): boolean {
  return showsMaster && !showsMore;
}

/** The master replaces the last strip of the page. */
function listPageFaders(view: DawViewState): number[] {
  const indexes = listConsecutive(view.firstStripIndex, PAGE_STRIP_COUNT);
  return isMasterShown(view) ? [...indexes.slice(0, -1), MASTER_FADER_INDEX] : indexes;
}

function createMasterSwitch(view: DawViewState): ViewSwitch {
  const isSelected = isMasterShown(view);
  const change = { showsMaster: !isSelected, showsMore: false };
  return { label: 'Master', icon: 'tune-vertical-variant', look: 'button', isSelected, change };
}

export function arrangePortraitExtender(bounds: Rect, view: DawViewState): Arrangement {
  const [pages, display, strips] = splitRows(bounds, [BUTTON_HEIGHT, DISPLAY_HEIGHT, 'fill'], GAP);
  const stripIndexes = listConsecutive(view.firstStripIndex, PAGE_STRIP_COUNT);
  const elements = [
    ...layoutViewSwitches(pages, listPageSwitches(view)),
    ...layoutDisplay(display, stripIndexes),
    ...layoutStrips(strips, stripIndexes),
  ];
  return { elements, displayFrame: display };
}

export function arrangePortrait(bounds: Rect, view: DawViewState): Arrangement {
  const [header, display, body, shortcuts, transport] = splitRows(
    bounds,
    [BUTTON_HEIGHT, DISPLAY_HEIGHT, 'fill', BUTTON_HEIGHT, TRANSPORT_HEIGHT],
    GAP
  );
  const [timecode, pages] = splitColumns(header, ['fill', 132], GAP);
  const switchesWidth = (2 * (shortcuts.width + BUTTON_GAP)) / 5 - BUTTON_GAP;
  const [buttons, switches] = splitColumns(shortcuts, ['fill', switchesWidth], BUTTON_GAP);
  const faderIndexes = listPageFaders(view);
  const elements: DawElement[] = [
    { kind: 'timecode', frame: timecode },
    ...layoutViewSwitches(pages, listPageSwitches(view)),
    ...layoutDisplay(display, faderIndexes),
    ...(view.showsMore
      ? layoutTallMorePanel(body, view.panelTab, MORE_ROWS.flat(), SHORTCUT_NOTES)
      : layoutStrips(body, faderIndexes)),
    ...layoutButtons(buttons, SHORTCUT_NOTES),
    ...layoutViewSwitches(switches, [createMasterSwitch(view), createMoreSwitch(view)]),
    ...layoutButtons(transport, TRANSPORT_NOTES),
  ];
  return { elements, displayFrame: display };
}

function layoutStripButtonChoice(
  frame: Rect,
  view: DawViewState,
  columnCount: number
): DawElement[] {
  const switches = (Object.keys(STRIP_NOTES) as StripButtonKind[]).map<ViewSwitch>((kind) => ({
    label: STRIP_BUTTON_LABELS[kind],
    accessibilityLabel: `Show ${STRIP_BUTTON_LABELS[kind]} buttons`,
    look: 'segment',
    isSelected: kind === view.stripButtonKind,
    change: { stripButtonKind: kind, showsMore: false },
  }));
  return [
    { kind: 'bezel', frame },
    ...layoutViewSwitches(insetRect(frame, 3), switches, columnCount),
  ];
}

function layoutLandscapeColumn(rect: Rect, view: DawViewState): DawElement[] {
  // The three lower blocks share any height beyond a phone's.
  const extraHeight = Math.max(0, rect.height - PHONE_COLUMN_HEIGHT) / 3;
  const [banks, choice, transport, play] = splitRows(
    rect,
    [BUTTON_HEIGHT, 98 + extraHeight, 2 * BUTTON_HEIGHT + BUTTON_GAP + extraHeight, 'fill'],
    BUTTON_GAP
  );
  return [
    ...layoutButtons(banks, BANK_NOTES),
    ...layoutStripButtonChoice(choice, view, 2),
    ...layoutButtons(transport, [NOTES.rewind, NOTES.forward, NOTES.stop, NOTES.record], 2),
    ...layoutButtons(play, [NOTES.play]),
  ];
}

/** The timecode and More are in the top strip, outside this layout. */
export function arrangeLandscape(
  bounds: Rect,
  view: DawViewState,
  isExtender: boolean
): Arrangement {
  const [mixer, column] = splitColumns(bounds, ['fill', isExtender ? 76 : SIDE_COLUMN_WIDTH], 8);
  const [display, body] = splitRows(mixer, [BUTTON_HEIGHT, 'fill'], BUTTON_GAP);
  const [panel, master] = splitColumns(body, ['fill', MASTER_WIDTH], GAP);
  const elements = [
    ...layoutDisplay(display, ALL_STRIPS),
    ...(view.showsMore && !isExtender
      ? [...layoutWideMorePanel(panel, view.panelTab, MORE_ROWS), ...layoutMasterFader(master)]
      : layoutStrips(body, ALL_STRIPS, view.stripButtonKind)),
    ...(isExtender
      ? layoutStripButtonChoice(column, view, 1)
      : layoutLandscapeColumn(column, view)),
  ];
  return { elements, displayFrame: display };
}

function arrangeSquareMore(bounds: Rect, view: DawViewState): Arrangement {
  const [header, panel, transport] = splitRows(bounds, [BUTTON_HEIGHT, 'fill', BUTTON_HEIGHT], GAP);
  const [timecode, banks] = splitColumns(header, ['fill', 'fill'], GAP);
  const elements: DawElement[] = [
    { kind: 'timecode', frame: timecode },
    ...layoutButtons(banks, BANK_NOTES),
    ...layoutWideMorePanel(panel, view.panelTab, MORE_ROWS),
    ...layoutButtons(transport, TRANSPORT_NOTES),
  ];
  return { elements, displayFrame: header };
}

/** Four of the landscape strips, paged as in portrait. More is in the top strip. */
export function arrangeSquare(bounds: Rect, view: DawViewState, isExtender: boolean): Arrangement {
  if (view.showsMore && !isExtender) return arrangeSquareMore(bounds, view);
  const [mixer, column] = splitColumns(bounds, ['fill', SIDE_COLUMN_WIDTH], GAP);
  const [display, strips] = splitRows(mixer, [BUTTON_HEIGHT, 'fill'], BUTTON_GAP);
  const [buttons, pages] = splitRows(column, ['fill', BUTTON_HEIGHT], BUTTON_GAP);
  const faderIndexes = listPageFaders({ ...view, showsMaster: view.showsMaster && !isExtender });
  const masterSwitches = isExtender ? [] : [createMasterSwitch(view)];
  const elements = [
    ...layoutDisplay(display, faderIndexes),
    ...layoutStrips(strips, faderIndexes, view.stripButtonKind),
    ...(isExtender
      ? layoutStripButtonChoice(buttons, view, 1)
      : layoutLandscapeColumn(buttons, view)),
    ...layoutViewSwitches(pages, [...listPageSwitches(view), ...masterSwitches]),
  ];
  // A notice needs the full width.
  return { elements, displayFrame: { ...display, width: bounds.width } };
}
