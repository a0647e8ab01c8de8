import { z } from 'zod';

import { createKnobBehavior } from '@/core/surface/behaviors/sliderBehavior';
import { createEncoderBehavior } from '@/core/surface/behaviors/tickBehavior';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { SINGLE_POSITION_MEMBERS } from '../sharedMembers';
import {
  createAdjustableElement,
  createContinuousVisual,
  createSliderCallbacks,
  createTouchCallbacks,
} from '../valueControls';

export const knobSchema = commonFieldsSchema.extend({ kind: z.literal('knob') });

type KnobModule = z.infer<typeof knobSchema>;

function createControl(context: ControlContext): ControlParts {
  const accessibility = [createAdjustableElement(context)];
  if (!context.state.module.isEndless) {
    return { behavior: createKnobBehavior(createSliderCallbacks(context, 0)), accessibility };
  }
  const { callbacks, getTouch } = createTouchCallbacks(context);
  const onTicks = (tickCount: number): void => getTouch()?.moveBySteps(tickCount);
  return { behavior: createEncoderBehavior({ ...callbacks, onTicks }), accessibility };
}

export const knobDefinition: ModuleKindDefinition<KnobModule> = {
  ...SINGLE_POSITION_MEMBERS,
  name: 'Knob',
  defaults: { w: 9, h: 10 },
  styles: ['standard', 'segmented', 'dot'],
  createVisual: (state) => ({
    ...createContinuousVisual(state),
    kind: 'knob',
    isEndless: state.module.isEndless === true,
  }),
  createControl,
};
