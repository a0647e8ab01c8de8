import { insetRect, type Rect } from '@/core/surface/geometry';
import {
  MASTER_FADER_INDEX,
  NOTES,
  STRIP_COUNT,
  STRIP_NOTES,
  type StripButtonKind,
} from '@/core/protocols/mackie/protocol';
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
const MIN_FADER_MARGIN = 8;
const BUTTON_BLOCK_HEIGHT = 2 * BUTTON_HEIGHT + BUTTON_GAP;
const BUTTON_COLUMN_HEIGHT = 2 * BUTTON_BLOCK_HEIGHT + BUTTON_GAP;
/** Two targets of 44 points side by side, including the gap between strips. */
const MIN_BUTTON_BLOCK_PITCH = 88;

/** `block`: two by two. `column`: all four, for a narrow strip. A kind: only that button. */
export type StripButtons = 'block' | 'column' | StripButtonKind;

/** The buttons of eight full strips in `width`. */
export function chooseStripButtons(width: number): 'block' | 'column' {
  return (width + STRIP_GAP) / STRIP_COUNT >= MIN_BUTTON_BLOCK_PITCH ? 'block' : 'column';
}

/** The fader's left margin holds its 0 dB mark and its right margin the meter. */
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

function layoutFullStrip(frame: Rect, index: number, isColumn: boolean): DawElement[] {
  const [vpot, buttons, , fader] = splitRows(
    insetRect(frame, STRIP_PADDING),
    isColumn
      ? [NARROW_VPOT_HEIGHT, BUTTON_COLUMN_HEIGHT, 2, 'fill', NUMBER_HEIGHT]
      : [VPOT_HEIGHT, BUTTON_BLOCK_HEIGHT, 8, 'fill', NUMBER_HEIGHT],
    BUTTON_GAP
  );
  const upperControls: DawElement[] =
    index === MASTER_FADER_INDEX
      ? [
          ...layoutButtons(vpot, [NOTES.nameValue]),
          ...layoutButtons(buttons, [NOTES.flip, NOTES.globalView], 1),
        ]
      : [
          { kind: 'vpot', index, frame: vpot },
          ...layoutButtons(
            buttons,
            Object.values(STRIP_NOTES).map((note) => note + index),
            isColumn ? 1 : 2
          ),
        ];
  return [
    { kind: 'strip', index, isCompact: false, frame },
    ...upperControls,
    ...layoutFader(fader, index),
  ];
}

function layoutCompactStrip(frame: Rect, index: number, buttonKind: StripButtonKind): DawElement[] {
  const [vpot, fader, button] = splitRows(
    insetRect(frame, STRIP_PADDING),
    [COMPACT_VPOT_HEIGHT, 'fill', BUTTON_HEIGHT],
    BUTTON_GAP
  );
  return [
    { kind: 'strip', index, isCompact: true, frame },
    { kind: 'vpot', index, frame: vpot },
    ...layoutFader(fader, index),
    ...layoutButtons(button, [STRIP_NOTES[buttonKind] + index]),
  ];
}

export function layoutStrips(
  rect: Rect,
  faderIndexes: readonly number[],
  buttons: StripButtons = 'block'
): DawElement[] {
  return mapToCells(rect, faderIndexes, { gap: STRIP_GAP }, (index, frame) => {
    if (buttons === 'block' || buttons === 'column') {
      return layoutFullStrip(frame, index, buttons === 'column');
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
