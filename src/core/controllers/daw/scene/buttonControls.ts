import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { NOTES, STRIP_COUNT } from '@/core/protocols/mackie/protocol';
import type { Rect } from '@/core/surface/geometry';
import { isBlinkPhaseLit } from '../animation';
import { getButtonName, isStripButton } from '../buttonMap';
import { getOscHostWarning } from '../eventConflicts';
import { findLayerLabel, getButtonAppearance } from './buttonAppearance';
import { createButtonInput, isLockedButton } from './buttonInput';
import type { DawControl, SceneContext } from './sceneContext';

/** With reduced motion, a blinking LED stays lit. */
function isLedLit({ model, isMotionReduced }: SceneContext, note: number, timeMs: number): boolean {
  const state = model.indicators.getLed(note);
  return state === 'on' || (state === 'blinking' && (isMotionReduced || isBlinkPhaseLit(timeMs)));
}

export function createButtonControl(context: SceneContext, note: number, frame: Rect): DawControl {
  const { model, settings } = context;
  const { template, customButtons } = settings;
  const key = `button ${note}`;
  const input = createButtonInput(context, key, note, frame);
  const isLocked = isLockedButton(context, note);
  const customButton = customButtons[note];
  const oscWarning = customButton?.events
    .map((event) => getOscHostWarning(event, settings))
    .find(Boolean);
  // The host's LED belongs to the function that a custom button replaced.
  const followsLed = !customButton;
  const lightsWhileHeld = !followsLed || template.modifierNotes.includes(note);
  const isHeldLit = (): boolean => lightsWhileHeld && model.buttons.isButtonHeld(note);

  return {
    key,
    frame,
    sources: [
      ['button', note],
      isStripButton(note) ? ['color', note % STRIP_COUNT] : ['layers', 0],
    ],
    behavior: input.behavior,
    getVisual: (timeMs) => ({
      kind: 'button',
      style: 'standard',
      ...getButtonAppearance(context, note),
      detail: oscWarning && 'No host',
      hasIndicator: false,
      isLit: isHeldLit() || (followsLed && isLedLit(context, note, timeMs)),
      isTouched: input.isPending() || model.buttons.isButtonHeld(note),
      hasLockBadge: isLocked,
    }),
    accessibility: [
      {
        label: customButton?.label ?? getButtonName(template, note),
        role: 'switch',
        hint: isLocked ? 'Needs the DAW expansion' : oscWarning,
        activate: input.activate,
        getState: () => ({
          isChecked: isHeldLit() || (followsLed && model.indicators.getLed(note) !== 'off'),
          text: followsLed ? findLayerLabel(model, note) : undefined,
        }),
      },
    ],
  };
}

/** The assignment and position digits. Tapping them presses SMPTE/Beats. */
export function createTimecodeControl(context: SceneContext, frame: Rect): DawControl {
  const { model } = context;
  const { getAssignmentDigits, getTimecodeDigits } = model.indicators;
  const key = 'timecode';
  const { behavior, activate } = createButtonInput(context, key, NOTES.timeFormat, frame);
  const assignmentWidth = frame.width / 5;
  return {
    key,
    frame,
    sources: [
      ['digits', 0],
      ['button', NOTES.smpteLed],
      ['button', NOTES.beatsLed],
      ['button', NOTES.soloLed],
    ],
    behavior,
    getVisual: (timeMs) => ({
      kind: 'timecode',
      assignment: getAssignmentDigits(),
      position: getTimecodeDigits(),
      isSmpteLit: isLedLit(context, NOTES.smpteLed, timeMs),
      isBeatsLit: isLedLit(context, NOTES.beatsLed, timeMs),
      isSoloLit: isLedLit(context, NOTES.soloLed, timeMs),
    }),
    accessibility: [
      {
        label: 'Assignment',
        role: 'text',
        frame: { ...frame, width: assignmentWidth },
        getState: () => ({ text: formatSegmentDigits(getAssignmentDigits()).trim() }),
      },
      {
        label: 'Timecode',
        role: 'button',
        hint: 'Changes the time format',
        frame: { ...frame, x: frame.x + assignmentWidth, width: frame.width - assignmentWidth },
        activate,
        getState: () => ({ text: formatSegmentDigits(getTimecodeDigits()).trim() }),
      },
    ],
  };
}
