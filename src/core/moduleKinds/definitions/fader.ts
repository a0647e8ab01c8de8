import { z } from 'zod';

import { getFaderGeometry } from '@/core/surface/controlGeometry/faderGeometry';
import { createFaderBehavior } from '@/core/surface/behaviors/sliderBehavior';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { SINGLE_POSITION_MEMBERS } from '../sharedMembers';
import {
  createAdjustableElement,
  createContinuousVisual,
  createSliderCallbacks,
} from '../valueControls';

export const faderSchema = commonFieldsSchema.extend({ kind: z.literal('fader') });

type FaderModule = z.infer<typeof faderSchema>;

function createControl(context: ControlContext): ControlParts {
  const { label, isHorizontal = false, jumpsToTouch } = context.state.module;
  const captions = { isHorizontal, hasLabel: label !== '', hasValue: true };
  const geometry = getFaderGeometry(context.frame, captions);
  return {
    behavior: createFaderBehavior(geometry, createSliderCallbacks(context, 0), jumpsToTouch),
    accessibility: [createAdjustableElement(context)],
  };
}

export const faderDefinition: ModuleKindDefinition<FaderModule> = {
  ...SINGLE_POSITION_MEMBERS,
  name: 'Fader',
  defaults: { w: 6, h: 22 },
  styles: ['standard', 'slim', 'ladder'],
  createVisual: (state) => ({
    ...createContinuousVisual(state),
    kind: 'fader',
    isHorizontal: state.module.isHorizontal === true,
  }),
  createControl,
};
