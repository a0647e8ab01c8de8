import { z } from 'zod';

import type { CancelTimer } from '@/core/common/clock';
import { containsPoint } from '@/core/surface/geometry';
import {
  getStepperDirectionAt,
  getStepperGeometry,
} from '@/core/surface/controlGeometry/stepperGeometry';
import type { StepperVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { getValueColor, type ModuleState } from '../moduleState';
import { hasLongStepList } from '../positions';
import { SINGLE_POSITION_MEMBERS } from '../sharedMembers';
import { createAdjustableElement } from '../valueControls';
import { formatStateValue } from '../valueText';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

export const stepperSchema = commonFieldsSchema.extend({ kind: z.literal('stepper') });

type StepperModule = z.infer<typeof stepperSchema>;

function createVisual(state: ModuleState<StepperModule>): StepperVisual {
  const { label } = state.module;
  return {
    kind: 'stepper',
    color: getValueColor(state),
    label,
    valueText: formatStateValue(state),
  };
}

/** Steps at the touch, and repeatedly while the finger stays. A long list opens from the readout. */
function createControl(context: ControlContext<StepperModule>): ControlParts {
  const { model, state, frame, invalidate, onTypeValue } = context;
  const openList = hasLongStepList(state.module) ? () => onTypeValue?.(state) : undefined;
  let pressedDirection: 1 | -1 | undefined;

  return {
    getVisual: () => ({ ...createVisual(state), pressedDirection }),
    accessibility: [{ ...createAdjustableElement(context), activate: openList }],
    behavior: {
      haptic: 'tap',
      begin(point) {
        if (pressedDirection !== undefined) return undefined;
        if (openList && containsPoint(getStepperGeometry(frame).readout, point)) {
          return { end: (reason) => reason === 'lift' && openList() };
        }
        const direction = getStepperDirectionAt(frame, point);
        const touch = model.beginValueTouch(state);
        let cancelRepeat: CancelTimer | undefined;

        function repeatStep(nextDelayMs: number): void {
          if (!touch.isActive()) return;
          touch.moveBySteps(direction);
          cancelRepeat = model.clock.startTimer(() => repeatStep(REPEAT_INTERVAL_MS), nextDelayMs);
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

export const stepperDefinition: ModuleKindDefinition<StepperModule> = {
  ...SINGLE_POSITION_MEMBERS,
  name: 'Stepper',
  defaults: { w: 14, h: 4 },
  styles: ['standard'],
  createVisual,
  createControl,
};
