import { insetRect, type Rect } from '@/core/surface/geometry';
import {
  BUTTON_GROUPS,
  type ButtonId,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import { splitColumns, splitRows } from '@/core/surface/splitRect';
import { STRIP_BUTTON_LABELS } from '../buttonMap';
import { MASTER_FADER_INDEX } from '../controlIndexes';
import {
  type Arrangement,
  createMoreSwitch,
  GAP,
  type LayoutContext,
  listPageStrips,
  listPageSwitches,
  MASTER_WIDTH,
  PAGE_SWITCHES_WIDTH,
  TRANSPORT_HEIGHT,
} from './arrangement';
import {
  BUTTON_GAP,
  BUTTON_HEIGHT,
  type DawElement,
  layoutButtons,
  layoutViewSwitches,
  type ViewSwitch,
} from './elements';
import { layoutTallMorePanel, layoutWideMorePanel } from './panelLayout';
import { BANK_IDS, CHANNEL_IDS, type StripKeyKind } from './panels';
import {
  getDisplayHeight,
  layoutDisplay,
  layoutDisplays,
  layoutMasterFader,
  layoutStrips,
} from './stripLayout';

const PAGE_STRIP_COUNT = 4;
const SIDE_COLUMN_WIDTH = 138;
const PHONE_COLUMN_HEIGHT = 330;
const SHORTCUT_IDS: readonly ButtonId[] = [...BANK_IDS, 'cycle'];

function hasMaster({ panel, settings }: LayoutContext): boolean {
  return panel.hasMaster && !settings.isExtender;
}

function isMasterShown(context: LayoutContext): boolean {
  return hasMaster(context) && context.view.showsMaster && !context.view.showsMore;
}

/** The master replaces the last strip of the page. */
function listPageFaders(context: LayoutContext): number[] {
  const indexes = listPageStrips(context, PAGE_STRIP_COUNT);
  return isMasterShown(context) ? [...indexes.slice(0, -1), MASTER_FADER_INDEX] : indexes;
}

/** Empty without a master. */
function listMasterSwitches(context: LayoutContext): ViewSwitch[] {
  if (!hasMaster(context)) return [];
  const isSelected = isMasterShown(context);
  const change = { showsMaster: !isSelected, showsMore: false };
  return [{ label: 'Master', icon: 'tune-vertical-variant', look: 'button', isSelected, change }];
}

function listMoreRows({ panel }: LayoutContext): (readonly ButtonId[])[] {
  return [CHANNEL_IDS, panel.displayIds];
}

/** The chosen kind can be one that only the previous template had. */
function getStripButtonKind({ view, panel }: LayoutContext): StripKeyKind {
  return panel.stripKinds.includes(view.stripButtonKind) ? view.stripButtonKind : 'mute';
}

export function arrangePortraitExtender(bounds: Rect, context: LayoutContext): Arrangement {
  const [pages, display, strips] = splitRows(
    bounds,
    [BUTTON_HEIGHT, getDisplayHeight(context), 'fill'],
    GAP
  );
  const stripIndexes = listPageFaders(context);
  const elements = [
    ...layoutViewSwitches(pages, listPageSwitches(context, PAGE_STRIP_COUNT)),
    ...layoutDisplay(display, stripIndexes),
    ...layoutStrips(strips, stripIndexes, context),
  ];
  return { elements, displayFrame: display };
}

export function arrangePortrait(bounds: Rect, context: LayoutContext): Arrangement {
  const [header, display, body, shortcuts, transport] = splitRows(
    bounds,
    [BUTTON_HEIGHT, getDisplayHeight(context), 'fill', BUTTON_HEIGHT, TRANSPORT_HEIGHT],
    GAP
  );
  const [timecode, pages] = splitColumns(header, ['fill', PAGE_SWITCHES_WIDTH], GAP);
  const viewSwitches = [...listMasterSwitches(context), createMoreSwitch(context)];
  const pitch = (shortcuts.width + BUTTON_GAP) / (SHORTCUT_IDS.length + viewSwitches.length);
  const [buttons, switches] = splitColumns(
    shortcuts,
    ['fill', viewSwitches.length * pitch - BUTTON_GAP],
    BUTTON_GAP
  );
  const faderIndexes = listPageFaders(context);
  const elements: DawElement[] = [
    { kind: 'timecode', frame: timecode },
    ...layoutViewSwitches(pages, listPageSwitches(context, PAGE_STRIP_COUNT)),
    ...layoutDisplays(display, faderIndexes, context),
    ...(context.view.showsMore
      ? layoutTallMorePanel(body, context, listMoreRows(context).flat(), SHORTCUT_IDS)
      : layoutStrips(body, faderIndexes, context)),
    ...layoutButtons(buttons, SHORTCUT_IDS),
    ...layoutViewSwitches(switches, viewSwitches),
    ...layoutButtons(transport, BUTTON_GROUPS.transport),
  ];
  return { elements, displayFrame: display };
}

/** In two rows, or with `isColumn` in one column. */
function layoutStripButtonChoice(
  frame: Rect,
  context: LayoutContext,
  isColumn: boolean
): DawElement[] {
  const switches = context.panel.stripKinds.map<ViewSwitch>((kind) => ({
    label: STRIP_BUTTON_LABELS[kind],
    accessibilityLabel: `Show ${STRIP_BUTTON_LABELS[kind]} buttons`,
    look: 'segment',
    isSelected: kind === getStripButtonKind(context),
    change: { stripButtonKind: kind, showsMore: false },
  }));
  return [
    { kind: 'bezel', frame },
    ...layoutViewSwitches(insetRect(frame, 3), switches, isColumn ? 1 : switches.length / 2),
  ];
}

/** `pageSwitches` lie beside Play. */
function layoutLandscapeColumn(
  rect: Rect,
  context: LayoutContext,
  pageSwitches: readonly ViewSwitch[] = []
): DawElement[] {
  if (context.settings.isExtender) return layoutStripButtonChoice(rect, context, true);
  // The three lower blocks share any height beyond a phone's.
  const extraHeight = Math.max(0, rect.height - PHONE_COLUMN_HEIGHT) / 3;
  const [banks, choice, transport, lastRow] = splitRows(
    rect,
    [BUTTON_HEIGHT, 98 + extraHeight, 2 * BUTTON_HEIGHT + BUTTON_GAP + extraHeight, 'fill'],
    BUTTON_GAP
  );
  const [pages, halfPlay] = splitColumns(lastRow, ['fill', 'fill'], BUTTON_GAP);
  return [
    ...layoutButtons(banks, BANK_IDS),
    ...layoutStripButtonChoice(choice, context, false),
    ...layoutButtons(transport, ['rewind', 'forward', 'stop', 'record'], 2),
    ...layoutViewSwitches(pages, pageSwitches),
    ...layoutButtons(pageSwitches.length > 0 ? halfPlay : lastRow, ['play']),
  ];
}

/** Here the main display appears only with More, in place of the strip displays. */
function layoutLandscapeMore(display: Rect, body: Rect, context: LayoutContext): DawElement[] {
  if (context.panel.hasMainDisplay) {
    return [
      { kind: 'mainDisplay', frame: display },
      ...layoutWideMorePanel(body, context, listMoreRows(context)),
    ];
  }
  const [panel, master] = splitColumns(body, ['fill', MASTER_WIDTH], GAP);
  return [
    ...layoutDisplay(display, listPageStrips(context, UNIT_STRIP_COUNT)),
    ...layoutWideMorePanel(panel, context, listMoreRows(context)),
    ...layoutMasterFader(master),
  ];
}

/** The timecode and More are in the toolbar, outside this layout. */
export function arrangeLandscape(bounds: Rect, context: LayoutContext): Arrangement {
  const { isExtender } = context.settings;
  const [mixer, column] = splitColumns(bounds, ['fill', isExtender ? 76 : SIDE_COLUMN_WIDTH], 8);
  const [display, body] = splitRows(mixer, [BUTTON_HEIGHT, 'fill'], BUTTON_GAP);
  const stripIndexes = listPageStrips(context, UNIT_STRIP_COUNT);
  const otherPages = listPageSwitches(context, UNIT_STRIP_COUNT).filter(
    ({ isSelected }) => !isSelected
  );
  const elements = [
    ...(context.view.showsMore && !isExtender
      ? layoutLandscapeMore(display, body, context)
      : [
          ...layoutDisplay(display, stripIndexes),
          ...layoutStrips(body, stripIndexes, context, getStripButtonKind(context)),
        ]),
    ...layoutLandscapeColumn(column, context, otherPages),
  ];
  return { elements, displayFrame: display };
}

function arrangeSquareMore(bounds: Rect, context: LayoutContext): Arrangement {
  const [header, panel, transport] = splitRows(bounds, [BUTTON_HEIGHT, 'fill', BUTTON_HEIGHT], GAP);
  const [readout, banks] = splitColumns(
    header,
    ['fill', context.panel.hasMainDisplay ? SIDE_COLUMN_WIDTH : 'fill'],
    GAP
  );
  const elements: DawElement[] = [
    { kind: context.panel.hasMainDisplay ? 'mainDisplay' : 'timecode', frame: readout },
    ...layoutButtons(banks, BANK_IDS),
    ...layoutWideMorePanel(panel, context, listMoreRows(context)),
    ...layoutButtons(transport, BUTTON_GROUPS.transport),
  ];
  return { elements, displayFrame: header };
}

/** Four of the landscape strips, paged as in portrait. More is in the toolbar. */
export function arrangeSquare(bounds: Rect, context: LayoutContext): Arrangement {
  if (context.view.showsMore && !context.settings.isExtender)
    return arrangeSquareMore(bounds, context);
  const [mixer, column] = splitColumns(bounds, ['fill', SIDE_COLUMN_WIDTH], GAP);
  const [display, strips] = splitRows(mixer, [BUTTON_HEIGHT, 'fill'], BUTTON_GAP);
  const [buttons, pages] = splitRows(column, ['fill', BUTTON_HEIGHT], BUTTON_GAP);
  const faderIndexes = listPageFaders(context);
  const elements = [
    ...layoutDisplay(display, faderIndexes),
    ...layoutStrips(strips, faderIndexes, context, getStripButtonKind(context)),
    ...layoutLandscapeColumn(buttons, context),
    ...layoutViewSwitches(pages, [
      ...listPageSwitches(context, PAGE_STRIP_COUNT),
      ...listMasterSwitches(context),
    ]),
  ];
  // A notice needs the full width.
  return { elements, displayFrame: { ...display, width: bounds.width } };
}
