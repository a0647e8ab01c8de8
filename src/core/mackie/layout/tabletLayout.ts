import type { Rect } from '../../surface/geometry';
import type { DawSettings } from '../dawSettings';
import { MASTER_FADER_INDEX } from '../protocol';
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
import { BANK_NOTES, layoutSidePanel, layoutWideMorePanel, MODE_NOTES } from './panelLayout';
import { splitColumns, splitRows } from '../../surface/splitRect';
import { layoutDisplay, layoutStrips } from './stripLayout';

const SIDE_PANEL_WIDTH = 284;
const MORE_PANEL_HEIGHT = 262;
const MIN_STRIP_HEIGHT = 400;

function layoutMixer(display: Rect, strips: Rect | undefined): DawElement[] {
  const splitMaster = (rect: Rect) => splitColumns(rect, ['fill', MASTER_WIDTH], BUTTON_GAP);
  const [cells, masterCell] = splitMaster(display);
  const displays = [
    ...layoutDisplay(cells, ALL_STRIPS),
    ...layoutDisplay(masterCell, [MASTER_FADER_INDEX]),
  ];
  if (!strips) return displays;
  const [channels, master] = splitMaster(strips);
  return [
    ...displays,
    ...layoutStrips(channels, ALL_STRIPS),
    ...layoutStrips(master, [MASTER_FADER_INDEX]),
  ];
}

export function arrangeTabletExtender(bounds: Rect): Arrangement {
  const [display, strips] = splitRows(bounds, [DISPLAY_HEIGHT, 'fill'], GAP);
  const elements = [...layoutDisplay(display, ALL_STRIPS), ...layoutStrips(strips, ALL_STRIPS)];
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
    ...layoutMixer(display, strips),
    ...layoutButtons(modes, MODE_NOTES),
    ...layoutButtons(transport, TRANSPORT_NOTES),
    ...layoutSidePanel(panel, view.panelTab, hasModifierRow ? 'Modifiers' : 'Commands'),
  ];
  return { elements, displayFrame: display };
}

export function arrangeMedium(bounds: Rect, view: DawViewState): Arrangement {
  const [header, display, body, transport] = splitRows(
    bounds,
    [68, DISPLAY_HEIGHT, 'fill', TRANSPORT_HEIGHT],
    GAP
  );
  const [timecode, banks, more] = splitColumns(header, [SIDE_PANEL_WIDTH, 'fill', 100], GAP);
  const [upperBody, lowerBody] = splitRows(body, ['fill', MORE_PANEL_HEIGHT], GAP);
  const fitsBoth = upperBody.height >= MIN_STRIP_HEIGHT;
  const stripsBesideMore = fitsBoth ? upperBody : undefined;
  const elements: DawElement[] = [
    { kind: 'timecode', frame: timecode },
    ...layoutButtons(banks, BANK_NOTES),
    ...layoutViewSwitches(more, [createMoreSwitch(view)]),
    ...layoutMixer(display, view.showsMore ? stripsBesideMore : body),
    ...(view.showsMore
      ? layoutWideMorePanel(fitsBoth ? lowerBody : body, view.panelTab, !fitsBoth)
      : []),
    ...layoutButtons(transport, TRANSPORT_NOTES),
  ];
  return { elements, displayFrame: display };
}
