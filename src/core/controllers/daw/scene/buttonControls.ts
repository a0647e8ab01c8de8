import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { type ButtonId, findStripButton, type LedId } from '@/core/protocols/dawSurface/buttonIds';
import type { LedState } from '@/core/protocols/dawSurface/UnitProtocol';
import type { Rect } from '@/core/surface/geometry';
import { isBlinkPhaseLit } from '../animation';
import { getButtonName, isModifierButton } from '../buttonMap';
import { getOscHostWarning } from '../eventConflicts';
import { findLayerLabel, getButtonAppearance } from './buttonAppearance';
import { createButtonInput, isLockedButton } from './buttonInput';
import type { DawControl, SceneContext } from './sceneContext';

/** What the color of a strip's Auto LED means. */
const AUTOMATION_MODES: Partial<Record<LedState, string>> = {
  green: 'Read',
  orange: 'Touch or Latch',
  on: 'Write',
};

/** With reduced motion, a blinking LED stays lit. */
function isLedLit({ model, isMotionReduced }: SceneContext, id: LedId, timeMs: number): boolean {
  const state = model.indicators.getLed(id);
  return state === 'blinking' ? isMotionReduced || isBlinkPhaseLit(timeMs) : state !== 'off';
}

export function createButtonControl(context: SceneContext, id: ButtonId, frame: Rect): DawControl {
  const { model, settings } = context;
  const { template, customButtons } = settings;
  const key = `button ${id}`;
  const input = createButtonInput(context, key, id, frame);
  const stripButton = findStripButton(id);
  const isLocked = isLockedButton(context, id);
  const customButton = customButtons[id];
  const oscWarning = customButton?.events
    .map((event) => getOscHostWarning(event, settings))
    .find(Boolean);
  // The host's LED belongs to the function that a custom button replaced.
  const followsLed = !customButton;
  const lightsWhileHeld = !followsLed || isModifierButton(template, id);
  const isHeldLit = (): boolean => lightsWhileHeld && model.buttons.isButtonHeld(id);
  const describeLed = (): string | undefined =>
    stripButton?.kind === 'auto'
      ? AUTOMATION_MODES[model.indicators.getLed(id)]
      : findLayerLabel(model, id);

  return {
    key,
    frame,
    sources: [['button', id], stripButton ? ['color', stripButton.stripIndex] : ['layers', 0]],
    behavior: input.behavior,
    getVisual: (timeMs) => ({
      kind: 'button',
      style: 'standard',
      ...getButtonAppearance(context, id),
      detail: oscWarning && 'No host',
      hasIndicator: false,
      isLit: isHeldLit() || (followsLed && isLedLit(context, id, timeMs)),
      isTouched: input.isPending() || model.buttons.isButtonHeld(id),
      hasLockBadge: isLocked,
    }),
    accessibility: [
      {
        label: customButton?.label ?? getButtonName(template, id),
        role: 'switch',
        hint: isLocked ? 'Needs the DAW expansion' : oscWarning,
        activate: input.activate,
        getState: () => ({
          isChecked: isHeldLit() || (followsLed && model.indicators.getLed(id) !== 'off'),
          text: followsLed ? describeLed() : undefined,
        }),
      },
    ],
  };
}

/** The assignment and position digits. Tapping them presses SMPTE/Beats, which HUI lacks. */
export function createTimecodeControl(context: SceneContext, frame: Rect): DawControl {
  const { model } = context;
  const { getAssignmentDigits, getTimecodeDigits } = model.indicators;
  const key = 'timecode';
  const isHui = context.settings.protocolId === 'hui';
  const input = isHui ? undefined : createButtonInput(context, key, 'timeFormat', frame);
  const assignmentWidth = frame.width / 5;
  return {
    key,
    frame,
    sources: [
      ['digits', 0],
      ['button', 'smpteLed'],
      ['button', 'feetLed'],
      ['button', 'beatsLed'],
      ['button', 'soloLed'],
    ],
    behavior: input?.behavior,
    getVisual: (timeMs) => ({
      kind: 'timecode',
      assignment: getAssignmentDigits(),
      position: getTimecodeDigits(),
      isSmpteLit: isLedLit(context, 'smpteLed', timeMs),
      isFeetLit: isLedLit(context, 'feetLed', timeMs),
      isBeatsLit: isLedLit(context, 'beatsLed', timeMs),
      isSoloLit: isLedLit(context, 'soloLed', timeMs),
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
        role: input ? 'button' : 'text',
        hint: input && 'Changes the time format',
        frame: { ...frame, x: frame.x + assignmentWidth, width: frame.width - assignmentWidth },
        activate: input?.activate,
        getState: () => ({ text: formatSegmentDigits(getTimecodeDigits()).trim() }),
      },
    ],
  };
}
