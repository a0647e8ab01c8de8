import { STRIP_COUNT, STRIP_NOTES } from '@/core/protocols/mackie/protocol';
import { TAP_SLOP } from '@/core/surface/dragBehavior';
import { containsPoint, getBounds, insetRect, type Rect } from '@/core/surface/geometry';
import { createPressBehavior } from '@/core/surface/pressBehavior';
import type { PointerBehavior, PointerDrag } from '@/core/surface/scene';
import { isExtendedButton, isTimedButton } from '../buttonMap';
import { hasOffMessage } from '../customButtons';
import type { DawModel } from '../dawModel';
import type { SceneContext } from './sceneContext';

const LONG_PRESS_MS = 500;

export interface ButtonInput {
  behavior: PointerBehavior;
  /** What a screen reader's activation does. */
  activate: () => void;
  /** A finger is down and nothing has been sent yet. */
  isPending: () => boolean;
}

export function tapButton({ buttons }: DawModel, note: number): void {
  buttons.pressButton(note);
  buttons.liftButton(note);
}

export function isLockedButton(context: SceneContext, note: number): boolean {
  const { settings, hasExtendedButtons } = context;
  return !hasExtendedButtons && isExtendedButton(note) && !settings.customButtons[note];
}

/** Sends the press on touch-down and the release on lift. */
function createHoldBehavior({ buttons }: DawModel, note: number): PointerBehavior {
  const behavior = createPressBehavior({
    onPress: () => buttons.pressButton(note),
    onRelease(reason) {
      if (reason === 'lift') buttons.liftButton(note);
      else buttons.releaseButton(note);
    },
  });
  if (note >= STRIP_NOTES.select) return behavior;
  // A swipe along the Rec, Solo or Mute row presses each button that it crosses.
  return { ...behavior, glideGroup: `row ${Math.floor(note / STRIP_COUNT)}`, followsPath: true };
}

function canOpenByLongPress({ settings, assignmentGesture }: SceneContext, note: number): boolean {
  const customButton = settings.customButtons[note];
  return (
    assignmentGesture === 'longPress' &&
    !isTimedButton(settings.template, note) &&
    !(customButton && hasOffMessage(customButton))
  );
}

export function createButtonInput(
  context: SceneContext,
  key: string,
  note: number,
  frame: Rect
): ButtonInput {
  const { model, clock, invalidate, assignmentGesture } = context;
  const sendTap = (): void => tapButton(model, note);
  const openAssignment = (): void => context.onOpenAssignment(note);
  const holdBehavior = createHoldBehavior(model, note);
  const tapArea = insetRect(getBounds(frame), -2 * TAP_SLOP);
  let isPending = false;

  function setPending(nextIsPending: boolean): void {
    isPending = nextIsPending;
    invalidate(key);
  }

  /** Runs `onTap` on lift, unless the finger left `tapArea` or `isPending` was cleared. */
  function beginTap(onTap: () => void): PointerDrag {
    setPending(true);
    return {
      move(point) {
        if (isPending && !containsPoint(tapArea, point)) setPending(false);
      },
      end(reason) {
        const isTap = isPending && reason === 'lift';
        setPending(false);
        if (isTap) onTap();
      },
    };
  }

  /** A tap that a timeout turns into the assignment, and a second finger into a held press. */
  const beginLongPress: PointerBehavior['begin'] = (point, timeMs) => {
    const isOnlyInput = model.pointers.getPointerCount() === 0 && !model.getHeldModifierName();
    if (!isOnlyInput) return holdBehavior.begin(point, timeMs);
    let drag: PointerDrag | undefined = beginTap(sendTap);
    const cancelTimer = clock.startTimer(() => {
      if (!isPending) return;
      setPending(false);
      openAssignment();
    }, LONG_PRESS_MS);
    const unsubscribe = model.pointers.onPointerDown(() => {
      if (!isPending) return;
      setPending(false);
      drag = holdBehavior.begin(point, clock.getTimeMs());
    });
    return {
      move: (nextPoint, moveMs) => drag?.move?.(nextPoint, moveMs),
      end(reason, endMs) {
        cancelTimer();
        unsubscribe();
        drag?.end(reason, endMs);
      },
    };
  };

  const createInput = (activate: () => void, begin: PointerBehavior['begin']): ButtonInput => ({
    behavior: { begin, haptic: 'tap' },
    activate,
    isPending: () => isPending,
  });
  const createTapInput = (onTap: () => void): ButtonInput =>
    createInput(onTap, () => beginTap(onTap));

  if (assignmentGesture === 'tap') return createTapInput(openAssignment);
  if (isLockedButton(context, note)) return createTapInput(context.onLockedButton);
  if (canOpenByLongPress(context, note)) return createInput(sendTap, beginLongPress);
  return { behavior: holdBehavior, activate: sendTap, isPending: () => false };
}
