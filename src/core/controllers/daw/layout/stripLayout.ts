import { insetRect, type Rect } from '@/core/surface/geometry';
import { getStripButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { MASTER_FADER_INDEX } from '../controlIndexes';
import type { LayoutContext } from './arrangement';
import type { StripKeyKind } from './panels';
import { BUTTON_GAP, BUTTON_HEIGHT, type DawElement, layoutButtons } from './elements';
import { mapToCells, splitRows } from '@/core/surface/splitRect';

const STRIP_GAP = 4;
const STRIP_PADDING = 4;
const VPOT_HEIGHT = 78;
const NARROW_VPOT_HEIGHT = 64;
const COMPACT_VPOT_HEIGHT = 54;
const NUMBER_HEIGHT = 26;
const MAX_METER_WIDTH = 7;
const MAX_FADER_WIDTH = 50;
/** With STRIP_PADDING, room for a scale label of two characters. */
const MIN_FADER_MARGIN = 10;
const MAX_COLUMN_BUTTON_COUNT = 5;
const DISPLAY_HEIGHT = 60;
const MAIN_DISPLAY_HEIGHT = 44;
const NAME_DISPLAY_HEIGHT = 32;
/** Two targets of 44 points side by side, including the gap between strips. */
const MIN_BUTTON_BLOCK_PITCH = 88;

/** `block`: in two columns. `column`: in one, for a narrow strip. A kind: only that button. */
export type StripButtons = 'block' | 'column' | StripKeyKind;

/** The buttons of `stripCount` full strips in `width`. */
export function chooseStripButtons(width: number, stripCount: number): 'block' | 'column' {
  return (width + STRIP_GAP) / stripCount >= MIN_BUTTON_BLOCK_PITCH ? 'block' : 'column';
}

/** A column has no room for both Auto and Insert, so Insert goes with the Plug-in tab. */
function listStripKinds(
  { panel, view }: LayoutContext,
  isColumn: boolean
): readonly StripKeyKind[] {
  if (!isColumn || panel.stripKinds.length <= MAX_COLUMN_BUTTON_COUNT) return panel.stripKinds;
  const omittedKind = view.panelTab === 'Plug-in' ? 'auto' : 'insert';
  return panel.stripKinds.filter((kind) => kind !== omittedKind);
}

/** The fader's left margin holds its scale and its right margin the meter. */
function layoutFader(area: Rect, index: number): DawElement[] {
  const margin = Math.max(MIN_FADER_MARGIN, (area.width - MAX_FADER_WIDTH) / 2);
  const body = insetRect(area, margin, 4);
  const fader: DawElement = { kind: 'fader', index, frame: body, hitFrame: area };
  if (index === MASTER_FADER_INDEX) return [fader];
  const width = Math.min(MAX_METER_WIDTH, margin - 4);
  const x = body.x + body.width + Math.min(10, margin - width - 1);
  const meterFrame = { x, y: body.y, width, height: body.height - 10 };
  return [{ kind: 'meter', index, frame: meterFrame }, fader];
}

function layoutFullStrip(
  frame: Rect,
  index: number,
  isColumn: boolean,
  context: LayoutContext
): DawElement[] {
  const kinds = listStripKinds(context, isColumn);
  const columnCount = isColumn ? 1 : 2;
  const buttonsHeight = (kinds.length / columnCount) * (BUTTON_HEIGHT + BUTTON_GAP) - BUTTON_GAP;
  const [vpot, buttons, , fader] = splitRows(
    insetRect(frame, STRIP_PADDING),
    isColumn
      ? [NARROW_VPOT_HEIGHT, buttonsHeight, 2, 'fill', NUMBER_HEIGHT]
      : [VPOT_HEIGHT, buttonsHeight, 8, 'fill', NUMBER_HEIGHT],
    BUTTON_GAP
  );
  const upperControls: DawElement[] =
    index === MASTER_FADER_INDEX
      ? [
          ...layoutButtons(vpot, ['nameValue']),
          ...layoutButtons(buttons, ['flip', 'globalView'], 1),
        ]
      : [
          { kind: 'vpot', index, frame: vpot },
          ...layoutButtons(
            buttons,
            kinds.map((kind) => getStripButtonId(kind, index)),
            columnCount
          ),
        ];
  return [
    { kind: 'strip', index, isCompact: false, frame },
    ...upperControls,
    ...layoutFader(fader, index),
  ];
}

function layoutCompactStrip(frame: Rect, index: number, buttonKind: StripKeyKind): DawElement[] {
  const [vpot, fader, button] = splitRows(
    insetRect(frame, STRIP_PADDING),
    [COMPACT_VPOT_HEIGHT, 'fill', BUTTON_HEIGHT],
    BUTTON_GAP
  );
  return [
    { kind: 'strip', index, isCompact: true, frame },
    { kind: 'vpot', index, frame: vpot },
    ...layoutFader(fader, index),
    ...layoutButtons(button, [getStripButtonId(buttonKind, index)]),
  ];
}

export function layoutStrips(
  rect: Rect,
  faderIndexes: readonly number[],
  context: LayoutContext,
  buttons: StripButtons = 'block'
): DawElement[] {
  return mapToCells(rect, faderIndexes, { gap: STRIP_GAP }, (index, frame) => {
    if (buttons === 'block' || buttons === 'column') {
      return layoutFullStrip(frame, index, buttons === 'column', context);
    }
    if (index === MASTER_FADER_INDEX) return layoutMasterFader(frame);
    return layoutCompactStrip(frame, index, buttons);
  }).flat();
}

/** The master strip without its buttons. */
export function layoutMasterFader(frame: Rect): DawElement[] {
  const [fader] = splitRows(insetRect(frame, STRIP_PADDING), ['fill', NUMBER_HEIGHT], 0);
  return [
    { kind: 'strip', index: MASTER_FADER_INDEX, isCompact: false, frame },
    ...layoutFader(fader, MASTER_FADER_INDEX),
  ];
}

/** One bezel with a cell above each strip of `layoutStrips`. */
export function layoutDisplay(rect: Rect, faderIndexes: readonly number[]): DawElement[] {
  const cells = mapToCells(rect, faderIndexes, { gap: STRIP_GAP }, (index, frame): DawElement =>
    index === MASTER_FADER_INDEX
      ? { kind: 'masterLabel', frame }
      : { kind: 'display', index, frame }
  );
  return [{ kind: 'bezel', frame: rect }, ...cells];
}

function showsMainDisplay({ panel, settings }: LayoutContext): boolean {
  return panel.hasMainDisplay && !settings.isExtender;
}

/** The height that `layoutDisplays` needs. */
export function getDisplayHeight(context: LayoutContext): number {
  return showsMainDisplay(context)
    ? MAIN_DISPLAY_HEIGHT + BUTTON_GAP + NAME_DISPLAY_HEIGHT
    : DISPLAY_HEIGHT;
}

/** The strip displays, below the main display where the protocol has one. */
export function layoutDisplays(
  rect: Rect,
  faderIndexes: readonly number[],
  context: LayoutContext
): DawElement[] {
  if (!showsMainDisplay(context)) return layoutDisplay(rect, faderIndexes);
  const [main, names] = splitRows(rect, [MAIN_DISPLAY_HEIGHT, 'fill'], BUTTON_GAP);
  return [{ kind: 'mainDisplay', frame: main }, ...layoutDisplay(names, faderIndexes)];
}
