import type { Rect } from '@/core/surface/geometry';
import type { DawSettings } from '../dawSettings';
import { FADER_COUNT, MASTER_FADER_INDEX } from '@/core/protocols/mackie/protocol';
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
  type DawElement,
  type DawViewState,
  layoutButtons,
  layoutViewSwitches,
} from './elements';
import {
  BANK_NOTES,
  CHANNEL_NOTES,
  DISPLAY_NOTES,
  layoutSidePanel,
  layoutTallMorePanel,
  layoutWideMorePanel,
  MODE_NOTES,
} from './panelLayout';
import { splitColumns, splitRows } from '@/core/surface/splitRect';
import { chooseStripButtons, layoutDisplay, layoutStrips } from './stripLayout';

const SIDE_PANEL_WIDTH = 284;
const MIN_MORE_PANEL_HEIGHT = 240;
const MAX_MORE_PANEL_HEIGHT = 290;
const MIN_TALL_PANEL_HEIGHT = 480;
const MIN_STRIP_HEIGHTS = { block: 400, column: 460 };

function splitMaster(rect: Rect): [Rect, Rect] {
  const masterWidth = Math.min(MASTER_WIDTH, rect.width / FADER_COUNT);
  return splitColumns(rect, ['fill', masterWidth], BUTTON_GAP);
}

function layoutMixerDisplay(rect: Rect): DawElement[] {
  const [cells, masterCell] = splitMaster(rect);
  return [...layoutDisplay(cells, ALL_STRIPS), ...layoutDisplay(masterCell, [MASTER_FADER_INDEX])];
}

function layoutMixerStrips(rect: Rect): DawElement[] {
  const [channels, master] = splitMaster(rect);
  const buttons = chooseStripButtons(channels.width);
  return [
    ...layoutStrips(channels, ALL_STRIPS, buttons),
    ...layoutStrips(master, [MASTER_FADER_INDEX], buttons),
  ];
}

export function arrangeTabletExtender(bounds: Rect): Arrangement {
  const [display, strips] = splitRows(bounds, [DISPLAY_HEIGHT, 'fill'], GAP);
  const elements = [
    ...layoutDisplay(display, ALL_STRIPS),
    ...layoutStrips(strips, ALL_STRIPS, chooseStripButtons(strips.width)),
  ];
  return { elements, displayFrame: display };
}

export function arrangeWide(
  bounds: Rect,
  view: DawViewState,
  { template }: DawSettings
): Arrangement {
  const [mixer, panel] = splitColumns(bounds, ['fill', SIDE_PANEL_WIDTH], 8);
  const [display, strips, footer] = splitRows(
    mixer,
    [DISPLAY_HEIGHT, 'fill', TRANSPORT_HEIGHT],
    GAP
  );
  const [modes, transport] = splitColumns(footer, [footer.width * 0.51, 'fill'], 16);
  const hasModifierRow = template.modifierNotes.length > 1;
  const elements = [
    ...layoutMixerDisplay(display),
    ...layoutMixerStrips(strips),
    ...layoutButtons(modes, MODE_NOTES),
    ...layoutButtons(transport, TRANSPORT_NOTES),
    ...layoutSidePanel(panel, view.panelTab, hasModifierRow ? 'Modifiers' : 'Commands'),
  ];
  return { elements, displayFrame: display };
}

/** More opens below the strips where both fit, and otherwise in their place. */
function layoutMediumBody(body: Rect, { showsMore, panelTab }: DawViewState): DawElement[] {
  if (!showsMore) return layoutMixerStrips(body);
  const buttons = chooseStripButtons(splitMaster(body)[0].width);
  const spareHeight = body.height - MIN_STRIP_HEIGHTS[buttons] - GAP;
  if (spareHeight >= MIN_MORE_PANEL_HEIGHT) {
    const panelHeight = Math.min(spareHeight, MAX_MORE_PANEL_HEIGHT);
    const [strips, panel] = splitRows(body, ['fill', panelHeight], GAP);
    return [...layoutMixerStrips(strips), ...layoutWideMorePanel(panel, panelTab, [])];
  }
  return body.height >= MIN_TALL_PANEL_HEIGHT
    ? layoutTallMorePanel(body, panelTab, DISPLAY_NOTES)
    : layoutWideMorePanel(body, panelTab, [DISPLAY_NOTES]);
}

export function arrangeMedium(bounds: Rect, view: DawViewState): Arrangement {
  const [header, display, body, transport] = splitRows(
    bounds,
    [64, DISPLAY_HEIGHT, 'fill', TRANSPORT_HEIGHT],
    GAP
  );
  const timecodeWidth = Math.min(SIDE_PANEL_WIDTH, header.width * 0.42);
  const [timecode, buttons] = splitColumns(header, [timecodeWidth, 'fill'], GAP);
  const [banks, more] = splitColumns(buttons, ['fill', buttons.width / 5], GAP);
  const elements: DawElement[] = [
    { kind: 'timecode', frame: timecode },
    ...layoutButtons(banks, [...BANK_NOTES, ...CHANNEL_NOTES]),
    ...layoutViewSwitches(more, [createMoreSwitch(view)]),
    ...layoutMixerDisplay(display),
    ...layoutMediumBody(body, view),
    ...layoutButtons(transport, TRANSPORT_NOTES),
  ];
  return { elements, displayFrame: display };
}
