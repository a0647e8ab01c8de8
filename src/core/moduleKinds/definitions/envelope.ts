import { z } from 'zod';

import type { EventTrigger } from '@/core/eventTypes/eventSchema';
import {
  ENVELOPE_STAGE_NAMES,
  findEnvelopeStage,
  getEnvelopeAxis,
  getEnvelopeGeometry,
} from '@/core/surface/controlGeometry/envelopeGeometry';
import { createSliderBehavior } from '@/core/surface/behaviors/sliderBehavior';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { getValueColor } from '../moduleState';
import { createCcFields, getCellSide, keepsPosition, TOUCH_TRIGGERS } from '../sharedMembers';
import { createAxisElements, createSliderCallbacks } from '../valueControls';
import { formatPosition, getPositionReadout, listValueTexts } from '../valueText';

const AXIS_TRIGGERS: readonly EventTrigger[] = [
  'attackStage',
  'decayStage',
  'sustainStage',
  'releaseStage',
];

export const envelopeSchema = commonFieldsSchema.extend({ kind: z.literal('envelope') });

type EnvelopeModule = z.infer<typeof envelopeSchema>;

/** The display range is a time, but the sustain is a level. */
function formatStage(module: EnvelopeModule, position: number, axisIndex: number): string {
  const isLevel = module.displayRange && AXIS_TRIGGERS[axisIndex] === 'sustainStage';
  return isLevel ? `${Math.round(position * 100)} %` : formatPosition(module, position);
}

/** Each stage is its own slider, so several fingers can shape one envelope. */
function createControl(context: ControlContext): ControlParts {
  const geometry = getEnvelopeGeometry(context.frame);
  const stageBehaviors = ENVELOPE_STAGE_NAMES.map((_, stageIndex) =>
    createSliderBehavior(
      getEnvelopeAxis(geometry, stageIndex),
      createSliderCallbacks(context, stageIndex)
    )
  );
  return {
    behavior: {
      begin(point, timeMs) {
        const stageIndex = findEnvelopeStage(geometry, context.state.positions, point);
        return stageBehaviors[stageIndex]?.begin(point, timeMs);
      },
    },
    accessibility: createAxisElements(context, ENVELOPE_STAGE_NAMES),
  };
}

export const envelopeDefinition: ModuleKindDefinition<EnvelopeModule> = {
  name: 'Envelope',
  defaults: { w: 28, h: 20, defaultValues: [24, 56, 76, 64] },
  styles: ['standard'],
  triggers: [...AXIS_TRIGGERS, 'change', ...TOUCH_TRIGGERS],
  axisTriggers: AXIS_TRIGGERS,
  createPlayableFields: (createId) => createCcFields(createId, AXIS_TRIGGERS),
  isMomentary: () => false,
  hasStoredValue: keepsPosition,
  canTypeValue: () => false,
  formatPosition: formatStage,
  getReadout: getPositionReadout,
  getTargetSide: getCellSide,
  createVisual: (state) => ({
    kind: 'envelope',
    color: getValueColor(state),
    positions: state.positions,
    valueTexts: listValueTexts(state),
    isTouched: state.touchCount > 0,
  }),
  createControl,
};
