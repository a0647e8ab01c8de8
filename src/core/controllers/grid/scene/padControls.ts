import { divideRect } from '@/core/surface/splitRect';
import { isDrumRackShown } from '../gridState';
import { getPulseLevel, isFlashPhase, isLedAnimated, isLedLit } from '../leds';
import type { Led } from '@/core/protocols/launchpad/lightingCommand';
import { getVisibleLed } from '../lighting';
import { getNoteRole, getPadNote } from '../noteLayouts';
import { getPaletteRgb, isRedHue, PALETTE_INDICES } from '@/core/protocols/launchpad/palette';
import {
  GRID_SIZE,
  isInstrumentLayout,
  type LayoutName,
} from '@/core/protocols/launchpad/protocol';
import { getRotatedPadId } from '../rotation';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import type { Rect } from '@/core/surface/geometry';
import type { AccessibleState } from '@/core/surface/scene';
import {
  createHeldPress,
  getLedColor,
  getLedKey,
  getTextPixelVisual,
  type GridControl,
  type GridControlContext,
  isTextShown,
} from './sceneContext';
import { type GridPadVisual, type PadMark, UNLIT_PAD } from './gridVisuals';

const ARMED_SLOT_RGB = getPaletteRgb(PALETTE_INDICES.dimmestRed);

const MARK_TEXTS: Record<PadMark, string> = {
  playing: 'Playing',
  recording: 'Recording',
  queued: 'Queued',
  queuedToRecord: 'Queued to record',
  armed: 'Ready to record',
};

/** Reads the convention that Live and Logic share: pulsing runs, flashing waits, red records. */
function getClipMark(led: Led): PadMark | undefined {
  if (led.flashRgb !== undefined) {
    return isRedHue(led.flashRgb || led.rgb) ? 'queuedToRecord' : 'queued';
  }
  if (led.isPulsing) return isRedHue(led.rgb) ? 'recording' : 'playing';
  return led.rgb === ARMED_SLOT_RGB ? 'armed' : undefined;
}

function getLedVisual(context: GridControlContext, led: Led, timeMs: number): GridPadVisual {
  const { model, isMotionReduced } = context;
  if (!isLedLit(led)) return UNLIT_PAD;
  const color = getLedColor(model, led.flashRgb || led.rgb);
  if (!isLedAnimated(led)) return { kind: 'gridPad', fill: 'static', color };
  const fill = led.flashRgb === undefined ? 'bright' : 'outline';
  if (isMotionReduced) return { kind: 'gridPad', fill, color };
  const beat = model.beatClock.getBeatPosition(timeMs);
  const level = fill === 'bright' ? getPulseLevel(beat) : Number(isFlashPhase(beat));
  return { kind: 'gridPad', fill, color, level };
}

function createPadControl(
  context: GridControlContext,
  layoutName: LayoutName,
  { frame, row, column }: { frame: Rect; row: number; column: number }
): GridControl {
  const { model, middleC } = context;
  const { state } = model;
  const padId = getRotatedPadId(context.rotation, row, column);
  const key = getLedKey(padId);
  const isInstrument = isInstrumentLayout(layoutName);
  const press = createHeldPress(
    context,
    key,
    // The model changes layout before the view does. A note must not land on a clip meanwhile.
    (strength) => (state.layout === layoutName ? model.pressPad(padId, strength) : undefined),
    isInstrument ? { velocityHeight: frame.height, glideGroup: 'notes' } : undefined
  );

  function getMark(led: Led): PadMark | undefined {
    const mark = layoutName === 'session' ? getClipMark(led) : undefined;
    // In the Mixer's bottom row, dim red is a switch that is off.
    return mark === 'armed' && state.isMixer && row === 0 ? undefined : mark;
  }

  function getNoteVisual(led: Led, note: number, timeMs: number): GridPadVisual {
    const visual = getLedVisual(context, led, timeMs);
    const isSounding = state.playedNoteCounts[note] !== 0 || state.receivedNotes[note] === 1;
    const isMelodic = layoutName === 'note' && !isDrumRackShown(state);
    const role = isMelodic ? getNoteRole(state.noteSettings, note) : undefined;
    const name = formatNoteName(note, middleC);
    // Only roots keep their octave number, which marks them without color.
    const label = role === 'inScale' ? name.replace(/-?\d+$/, '') : name;
    return {
      ...visual,
      fill: isSounding && visual.fill === 'static' ? 'bright' : visual.fill,
      label: role === 'outOfScale' ? undefined : label,
    };
  }

  function getVisual(timeMs: number): GridPadVisual {
    if (isTextShown(model)) return getTextPixelVisual(model, row, column);
    const led = getVisibleLed(state, padId);
    const note = isInstrument ? getPadNote(state, padId) : undefined;
    const isTouched = press.isTouched();
    if (note !== undefined) return { ...getNoteVisual(led, note, timeMs), isTouched };
    const mark = getMark(led);
    const visual = mark === 'armed' ? UNLIT_PAD : getLedVisual(context, led, timeMs);
    return { ...visual, mark, isTouched };
  }

  function getState(): AccessibleState {
    if (isTextShown(model)) return { isChecked: Boolean(model.scroller.getPixel(row, column)) };
    const led = getVisibleLed(state, padId);
    const note = isInstrument ? getPadNote(state, padId) : undefined;
    const mark = getMark(led);
    const text = note === undefined ? mark && MARK_TEXTS[mark] : formatNoteName(note, middleC);
    return { isChecked: isLedLit(led), text };
  }

  const label = `Pad row ${row + 1} column ${column + 1}`;
  return {
    key,
    frame,
    getVisual,
    behavior: press.behavior,
    isAnimating: () =>
      !context.isMotionReduced && !isTextShown(model) && isLedAnimated(getVisibleLed(state, padId)),
    accessibility: [{ label, role: 'switch', getState, activate: press.activate }],
  };
}

/** The 64 pads, from the top left. They respond only while the model shows `layoutName`. */
export function createPadControls(
  context: GridControlContext,
  layoutName: LayoutName
): GridControl[] {
  const { padArea, gap } = context.layout;
  return divideRect(padArea, GRID_SIZE, GRID_SIZE, gap).map((frame, index) => {
    const row = GRID_SIZE - 1 - Math.floor(index / GRID_SIZE);
    return createPadControl(context, layoutName, { frame, row, column: index % GRID_SIZE });
  });
}
