import type { CancelTimer } from '@/core/common/clock';
import { getStepperDirectionAt } from '@/core/surface/stepperGeometry';
import { createModuleVisual } from '../moduleVisual';
import type { ControlContext, ControlParts } from './controlParts';
import { createAdjustableElement } from './valueControls';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

/** Steps at the touch, and repeatedly while the finger stays. */
export function createStepperParts(context: ControlContext): ControlParts {
  const { device, state, frame, middleC, invalidate } = context;
  let pressedDirection: 1 | -1 | undefined;

  return {
    getVisual: () => ({ ...createModuleVisual(state, middleC), pressedDirection }),
    accessibility: [createAdjustableElement(context)],
    behavior: {
      haptic: 'tap',
      begin(point) {
        if (pressedDirection !== undefined) return undefined;
        const direction = getStepperDirectionAt(frame, point);
        const touch = device.beginValueTouch(state);
        let cancelRepeat: CancelTimer | undefined;

        function repeatStep(nextDelayMs: number): void {
          if (!touch.isActive()) return;
          touch.moveBySteps(direction);
          cancelRepeat = device.clock.startTimer(() => repeatStep(REPEAT_INTERVAL_MS), nextDelayMs);
        }

        pressedDirection = direction;
        repeatStep(REPEAT_DELAY_MS);
        return {
          end() {
            cancelRepeat?.();
            pressedDirection = undefined;
            touch.release();
            invalidate();
          },
        };
      },
    },
  };
}
