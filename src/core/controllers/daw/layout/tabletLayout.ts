import type { Rect } from '@/core/surface/geometry';
import {
  BUTTON_GROUPS,
  MAX_STRIP_COUNT,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import { splitColumns, splitRows } from '@/core/surface/splitRect';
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
import { BUTTON_GAP, type DawElement, layoutButtons, layoutViewSwitches } from './elements';
import { layoutSidePanel, layoutTallMorePanel, layoutWideMorePanel } from './panelLayout';
import { BANK_IDS, CHANNEL_IDS } from './panels';
import {
  chooseStripButtons,
  getDisplayHeight,
  layoutDisplay,
  layoutDisplays,
  layoutStrips,
} from './stripLayout';

const SIDE_PANEL_WIDTH = 284;
const BANK_POSITION_WIDTH = 136;
const FOOTER_SECTION_GAP = 16;
const MIN_MORE_PANEL_HEIGHT = 240;
const MAX_MORE_PANEL_HEIGHT = 290;
const MIN_TALL_PANEL_HEIGHT = 480;
const MIN_STRIP_HEIGHTS = { block: 400, column: 460 };

/** The columns of the strips and of the master. A surface without a master has only the first. */
function splitMaster(
  rect: Rect,
  stripCount: number,
  { panel, settings }: LayoutContext
): [Rect, Rect?] {
  if (!panel.hasMaster || settings.isExtender) return [rect];
  const masterWidth = Math.min(MASTER_WIDTH, rect.width / (stripCount + 1));
  return splitColumns(rect, ['fill', masterWidth], BUTTON_GAP);
}

function layoutMixerDisplay(
  rect: Rect,
  context: LayoutContext,
  stripCount = UNIT_STRIP_COUNT
): DawElement[] {
  const [cells, masterCell] = splitMaster(rect, stripCount, context);
  return [
    ...layoutDisplays(cells, listPageStrips(context, stripCount), context),
    ...(masterCell ? layoutDisplay(masterCell, [MASTER_FADER_INDEX]) : []),
  ];
}

function layoutMixerStrips(
  rect: Rect,
  context: LayoutContext,
  stripCount = UNIT_STRIP_COUNT
): DawElement[] {
  const [channels, master] = splitMaster(rect, stripCount, context);
  const buttons = chooseStripButtons(channels.width, stripCount);
  return [
    ...layoutStrips(channels, listPageStrips(context, stripCount), context, buttons),
    ...(master ? layoutStrips(master, [MASTER_FADER_INDEX], context, buttons) : []),
  ];
}

/** With 16 strips, the page switches take the left end of `rect`. Returns them and the rest. */
function layoutPageSwitches(rect: Rect, context: LayoutContext): [DawElement[], Rect] {
  const switches = listPageSwitches(context, UNIT_STRIP_COUNT);
  if (switches.length === 0) return [[], rect];
  const [pages, rest] = splitColumns(rect, [PAGE_SWITCHES_WIDTH, 'fill'], FOOTER_SECTION_GAP);
  return [layoutViewSwitches(pages, switches), rest];
}

export function arrangeTabletExtender(bounds: Rect, context: LayoutContext): Arrangement {
  const [display, strips] = splitRows(bounds, [getDisplayHeight(context), 'fill'], GAP);
  const elements = [...layoutMixerDisplay(display, context), ...layoutMixerStrips(strips, context)];
  return { elements, displayFrame: display };
}

/** The assignments, the timecode and More are in the toolbar, outside this layout. */
export function arrangeSixteen(bounds: Rect, context: LayoutContext): Arrangement {
  const { modeIds, displayIds, hasMaster } = context.panel;
  const [display, strips, footer] = splitRows(
    bounds,
    [getDisplayHeight(context), 'fill', TRANSPORT_HEIGHT],
    GAP
  );
  const [navigation, modes, transport] = splitColumns(
    footer,
    [footer.width * 0.33, footer.width * 0.35, 'fill'],
    FOOTER_SECTION_GAP
  );
  const [left, position, right] = splitColumns(
    navigation,
    ['fill', BANK_POSITION_WIDTH, 'fill'],
    BUTTON_GAP
  );
  const elements: DawElement[] = [
    ...layoutMixerDisplay(display, context, MAX_STRIP_COUNT),
    ...layoutMixerStrips(strips, context, MAX_STRIP_COUNT),
    ...layoutButtons(left, ['bankLeft', 'channelLeft']),
    { kind: 'bankPosition', frame: position },
    ...layoutButtons(right, ['channelRight', 'bankRight']),
    // Without a master strip, the display buttons displace the last modes.
    ...layoutButtons(
      modes,
      hasMaster ? modeIds : [...displayIds, ...modeIds].slice(0, modeIds.length)
    ),
    ...layoutButtons(transport, BUTTON_GROUPS.transport),
  ];
  return { elements, displayFrame: display };
}

export function arrangeWide(bounds: Rect, context: LayoutContext): Arrangement {
  const [mixer, panel] = splitColumns(bounds, ['fill', SIDE_PANEL_WIDTH], 8);
  const [display, strips, footer] = splitRows(
    mixer,
    [getDisplayHeight(context), 'fill', TRANSPORT_HEIGHT],
    GAP
  );
  const [pageSwitches, buttons] = layoutPageSwitches(footer, context);
  const modesFraction = pageSwitches.length > 0 ? 0.58 : 0.51;
  const [modes, transport] = splitColumns(
    buttons,
    [buttons.width * modesFraction, 'fill'],
    FOOTER_SECTION_GAP
  );
  const elements = [
    ...layoutMixerDisplay(display, context),
    ...layoutMixerStrips(strips, context),
    ...pageSwitches,
    ...layoutButtons(modes, context.panel.modeIds),
    ...layoutButtons(transport, BUTTON_GROUPS.transport),
    ...layoutSidePanel(panel, context),
  ];
  return { elements, displayFrame: display };
}

/** More opens below the strips where both fit, and otherwise in their place. */
function layoutMediumBody(body: Rect, context: LayoutContext): DawElement[] {
  const { displayIds, hasMaster } = context.panel;
  if (!context.view.showsMore) return layoutMixerStrips(body, context);
  const [channels] = splitMaster(body, UNIT_STRIP_COUNT, context);
  const spareHeight =
    body.height - MIN_STRIP_HEIGHTS[chooseStripButtons(channels.width, UNIT_STRIP_COUNT)] - GAP;
  if (spareHeight >= MIN_MORE_PANEL_HEIGHT) {
    const panelHeight = Math.min(spareHeight, MAX_MORE_PANEL_HEIGHT);
    const [strips, panel] = splitRows(body, ['fill', panelHeight], GAP);
    return [
      ...layoutMixerStrips(strips, context),
      ...layoutWideMorePanel(panel, context, hasMaster ? [] : [displayIds]),
    ];
  }
  return body.height >= MIN_TALL_PANEL_HEIGHT
    ? layoutTallMorePanel(body, context, displayIds)
    : layoutWideMorePanel(body, context, [displayIds]);
}

export function arrangeMedium(bounds: Rect, context: LayoutContext): Arrangement {
  const [header, display, body, footer] = splitRows(
    bounds,
    [64, getDisplayHeight(context), 'fill', TRANSPORT_HEIGHT],
    GAP
  );
  const timecodeWidth = Math.min(SIDE_PANEL_WIDTH, header.width * 0.42);
  const [timecode, buttons] = splitColumns(header, [timecodeWidth, 'fill'], GAP);
  const [banks, more] = splitColumns(buttons, ['fill', buttons.width / 5], GAP);
  const [pageSwitches, transport] = layoutPageSwitches(footer, context);
  const elements: DawElement[] = [
    { kind: 'timecode', frame: timecode },
    ...layoutButtons(banks, [...BANK_IDS, ...CHANNEL_IDS]),
    ...layoutViewSwitches(more, [createMoreSwitch(context)]),
    ...layoutMixerDisplay(display, context),
    ...layoutMediumBody(body, context),
    ...pageSwitches,
    ...layoutButtons(transport, BUTTON_GROUPS.transport),
  ];
  return { elements, displayFrame: display };
}
