import type { CancelTimer } from '@/core/common/clock';
import type { Rect } from '@/core/surface/geometry';
import { createPressBehavior } from '@/core/surface/pressBehavior';
import type { PointerBehavior } from '@/core/surface/scene';
import { isBlinkPhaseLit } from '../animation';
import { getButtonName, isExtendedButton, isStripButton, isTimedButton } from '../buttonMap';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import type { DawDevice } from '../dawDevice';
import { NOTES, STRIP_COUNT, STRIP_NOTES } from '@/core/protocols/mackie/protocol';
import { findLayerLabel, getButtonAppearance } from './buttonAppearance';
import type { DawControl, SceneContext } from './sceneContext';

const LONG_PRESS_MS = 500;

interface ButtonInput {
  behavior: PointerBehavior;
  /** What a screen reader's activation does. */
  activate: () => void;
  /** A finger is down and nothing has been sent yet. */
  isPending: () => boolean;
}

export function tapButton({ buttons }: DawDevice, note: number): void {
  buttons.pressButton(note);
  buttons.liftButton(note);
}

/** With reduced motion, a blinking LED stays lit. */
function isLedLit(
  { device, isMotionReduced }: SceneContext,
  note: number,
  timeMs: number
): boolean {
  const state = device.indicators.getLed(note);
  return state === 'on' || (state === 'blinking' && (isMotionReduced || isBlinkPhaseLit(timeMs)));
}

function isLockedButton({ settings, hasExtendedButtons }: SceneContext, note: number): boolean {
  return !hasExtendedButtons && isExtendedButton(note) && !settings.customButtons[note];
}

/** Runs `onTap` on lift, unless the finger stayed long enough for `onLongPress`. */
function createTapInput(
  { clock, invalidate }: SceneContext,
  key: string,
  onTap: () => void,
  onLongPress?: () => void
): ButtonInput {
  let isPending = false;
  let cancelTimer: CancelTimer | undefined;
  function setPending(nextIsPending: boolean): void {
    isPending = nextIsPending;
    invalidate(key);
  }
  const behavior = createPressBehavior({
    onPress() {
      setPending(true);
      if (!onLongPress) return;
      cancelTimer = clock.startTimer(() => {
        setPending(false);
        onLongPress();
      }, LONG_PRESS_MS);
    },
    onRelease(reason) {
      const isTap = isPending && reason === 'lift';
      cancelTimer?.();
      setPending(false);
      if (isTap) onTap();
    },
  });
  return { behavior, activate: onTap, isPending: () => isPending };
}

function createButtonInput(context: SceneContext, key: string, note: number): ButtonInput {
  const { device, settings, assignmentGesture } = context;
  const sendTap = (): void => tapButton(device, note);
  const openAssignment = (): void => context.onOpenAssignment(note);
  if (assignmentGesture === 'tap') return createTapInput(context, key, openAssignment);
  if (isLockedButton(context, note)) return createTapInput(context, key, context.onLockedButton);
  if (assignmentGesture === 'longPress' && !isTimedButton(settings.template, note)) {
    return createTapInput(context, key, sendTap, openAssignment);
  }
  const behavior = createPressBehavior({
    onPress: () => device.buttons.pressButton(note),
    onRelease(reason) {
      if (reason === 'lift') device.buttons.liftButton(note);
      else device.buttons.releaseButton(note);
    },
    // A swipe along the Rec, Solo or Mute row presses each button that it crosses.
    glideGroup: note < STRIP_NOTES.select ? `row ${Math.floor(note / STRIP_COUNT)}` : undefined,
  });
  return { behavior, activate: sendTap, isPending: () => false };
}

export function createButtonControl(context: SceneContext, note: number, frame: Rect): DawControl {
  const { device, settings } = context;
  const { template, customButtons } = settings;
  const key = `button ${note}`;
  const input = createButtonInput(context, key, note);
  const isLocked = isLockedButton(context, note);
  const customButton = customButtons[note];
  // The host's LED belongs to the function that a custom button replaced.
  const followsLed = !customButton;
  const lightsWhileHeld = !followsLed || template.modifierNotes.includes(note);
  const isHeldLit = (): boolean => lightsWhileHeld && device.buttons.isButtonHeld(note);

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
      hasIndicator: false,
      isLit: isHeldLit() || (followsLed && isLedLit(context, note, timeMs)),
      isTouched: input.isPending() || device.buttons.isButtonHeld(note),
      hasLockBadge: isLocked,
    }),
    accessibility: [
      {
        label: customButton?.label ?? getButtonName(template, note),
        role: 'switch',
        hint: isLocked ? 'Needs the DAW expansion' : undefined,
        activate: input.activate,
        getState: () => ({
          isChecked: isHeldLit() || (followsLed && device.indicators.getLed(note) !== 'off'),
          text: followsLed ? findLayerLabel(device, note) : undefined,
        }),
      },
    ],
  };
}

/** The assignment and position digits. Tapping them presses SMPTE/Beats. */
export function createTimecodeControl(context: SceneContext, frame: Rect): DawControl {
  const { device } = context;
  const { getAssignmentDigits, getTimecodeDigits } = device.indicators;
  const key = 'timecode';
  const { behavior, activate } = createButtonInput(context, key, NOTES.timeFormat);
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
