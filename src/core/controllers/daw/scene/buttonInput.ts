import {
  type ButtonId,
  findStripButton,
  type StripButtonKind,
} from '@/core/protocols/dawSurface/buttonIds';
import { TAP_SLOP } from '@/core/surface/behaviors/dragBehavior';
import { containsPoint, getBounds, insetRect, type Rect } from '@/core/surface/geometry';
import { createPressBehavior } from '@/core/surface/behaviors/pressBehavior';
import type { PointerBehavior, PointerDrag } from '@/core/surface/scene';
import { isExtendedButton, isTimedButton } from '../buttonMap';
import { hasOffMessage } from '../customButtons';
import type { DawModel } from '../dawModel';
import type { SceneContext } from './sceneContext';

const LONG_PRESS_MS = 500;
const GLIDING_KINDS: readonly StripButtonKind[] = ['record', 'solo', 'mute'];

export interface ButtonInput {
  behavior: PointerBehavior;
  /** What a screen reader's activation does. */
  activate: () => void;
  /** A finger is down and nothing has been sent yet. */
  isPending: () => boolean;
}

export function tapButton({ buttons }: DawModel, id: ButtonId): void {
  buttons.pressButton(id);
  buttons.liftButton(id);
}

export function isLockedButton(context: SceneContext, id: ButtonId): boolean {
  const { settings, hasExtendedButtons } = context;
  return !hasExtendedButtons && isExtendedButton(id) && !settings.customButtons[id];
}

/** Sends the press on touch-down and the release on lift. */
function createHoldBehavior({ buttons }: DawModel, id: ButtonId): PointerBehavior {
  const behavior = createPressBehavior({
    onPress: () => buttons.pressButton(id),
    onRelease(reason) {
      if (reason === 'lift') buttons.liftButton(id);
      else buttons.releaseButton(id);
    },
  });
  const kind = findStripButton(id)?.kind;
  if (!kind || !GLIDING_KINDS.includes(kind)) return behavior;
  // A swipe along the Rec, Solo or Mute row presses each button that it crosses.
  return { ...behavior, glideGroup: `row ${kind}`, followsPath: true };
}

function canOpenByLongPress({ settings, assignmentGesture }: SceneContext, id: ButtonId): boolean {
  const customButton = settings.customButtons[id];
  return (
    assignmentGesture === 'longPress' &&
    !isTimedButton(settings.template, id) &&
    !(customButton && hasOffMessage(customButton))
  );
}

export function createButtonInput(
  context: SceneContext,
  key: string,
  id: ButtonId,
  frame: Rect
): ButtonInput {
  const { model, clock, invalidate, assignmentGesture } = context;
  const sendTap = (): void => tapButton(model, id);
  const openAssignment = (): void => context.onOpenAssignment(id);
  const holdBehavior = createHoldBehavior(model, id);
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
  if (isLockedButton(context, id)) return createTapInput(context.onLockedButton);
  if (canOpenByLongPress(context, id)) return createInput(sendTap, beginLongPress);
  return { behavior: holdBehavior, activate: sendTap, isPending: () => false };
}
