/** An envelope graph of four rates and four levels. It shows and moves eight other modules. */

import { z } from 'zod';

import { idSchema } from '@/core/common/fieldSchemas';
import { createHandleBehavior, type HandleAxis } from '@/core/surface/behaviors/handleBehavior';
import {
  ENVELOPE_STAGE_NAMES,
  findNearestHandleIndex,
  getEnvelopeGeometry,
} from '@/core/surface/controlGeometry/envelopeGeometry';
import {
  getRateLevelHandles,
  getRateTravel,
} from '@/core/surface/controlGeometry/rateLevelGeometry';
import type { ControlAccessibility } from '@/core/surface/scene';
import { divideRect } from '@/core/surface/splitRect';
import type { RateLevelStage, RateLevelVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import type { ControlModule } from '../moduleSchema';
import type { ModuleSources } from '../moduleSources';
import { getPosition, type ModuleState } from '../moduleState';
import { convertPositionToTravel } from '../positions';
import { getCellSide, VALUELESS_MEMBERS } from '../sharedMembers';
import { createAdjustableElement, createSliderCallbacks } from '../valueControls';
import { formatStateValue, NO_VALUE_TEXT } from '../valueText';

/** Drawn in place of a module that is not chosen. No level is near 0.5, where the notice is. */
const PLACEHOLDER_RATE = 0.4;
const PLACEHOLDER_LEVELS = [1, 0.88, 0.76, 0];

export const rateLevelSchema = commonFieldsSchema.extend({
  kind: z.literal('rateLevel'),
  /** In the order of ENVELOPE_STAGE_NAMES. An id outlives its module, like an action's target. */
  stages: z
    .array(z.object({ rateId: idSchema.optional(), levelId: idSchema.optional() }), {
      error: 'The stages are missing.',
    })
    .length(ENVELOPE_STAGE_NAMES.length, { error: 'A rate/level graph has four stages.' }),
});

type RateLevelModule = z.infer<typeof rateLevelSchema>;

interface StageStates {
  rate: ModuleState | undefined;
  level: ModuleState | undefined;
}

/** Whether `module` has the one absolute value that a rate or a level needs. */
export function canBeStageSource({ kind, isEndless }: ControlModule): boolean {
  return kind === 'fader' || kind === 'stepper' || (kind === 'knob' && !isEndless);
}

function listStageStates({ stages }: RateLevelModule, sources: ModuleSources): StageStates[] {
  function findSource(moduleId: string | undefined): ModuleState | undefined {
    const state = moduleId === undefined ? undefined : sources.findModuleState(moduleId);
    return state && canBeStageSource(state.module) ? state : undefined;
  }
  return stages.map(({ rateId, levelId }) => ({
    rate: findSource(rateId),
    level: findSource(levelId),
  }));
}

function createStageVisual({ rate, level }: StageStates, stageIndex: number): RateLevelStage {
  const getTravel = (state: ModuleState): number =>
    convertPositionToTravel(state.module, getPosition(state));
  return {
    rate: rate ? getTravel(rate) : PLACEHOLDER_RATE,
    level: level ? getTravel(level) : (PLACEHOLDER_LEVELS[stageIndex] ?? 0),
    rateText: rate ? formatStateValue(rate) : NO_VALUE_TEXT,
    levelText: level ? formatStateValue(level) : NO_VALUE_TEXT,
    isTouched: Boolean(rate?.touchCount) || Boolean(level?.touchCount),
  };
}

function createVisual({ color }: RateLevelModule, stages: StageStates[]): RateLevelVisual {
  const states = stages.flatMap(({ rate, level }) => [rate, level]);
  return {
    kind: 'rateLevel',
    color,
    stages: stages.map(createStageVisual),
    missingCount: states.filter((state) => !state).length,
    isUnknown: states.some((state) => !state || state.isUnknown),
  };
}

/** The rates are in the upper row and the levels in the lower one. */
function listElements(context: ControlContext, stages: StageStates[]): ControlAccessibility[] {
  const cells = divideRect(context.frame, stages.length, 2, 0);
  return stages.flatMap((stage, stageIndex) =>
    (['rate', 'level'] as const).flatMap((part, rowIndex) => {
      const state = stage[part];
      if (!state) return [];
      const label = `${context.label} ${ENVELOPE_STAGE_NAMES[stageIndex]} ${part}`;
      const frame = cells[rowIndex * stages.length + stageIndex];
      return { ...createAdjustableElement({ ...context, state, label }), frame };
    })
  );
}

/** Each handle takes its own finger: sideways for the rate, up and down for the level. */
function createControl(context: ControlContext<RateLevelModule>): ControlParts {
  const { plot } = getEnvelopeGeometry(context.frame);
  const stages = listStageStates(context.state.module, context.model);

  function listAxes(
    state: ModuleState | undefined,
    axis: Pick<HandleAxis, 'coordinate' | 'travel'>
  ): HandleAxis[] {
    return state ? [{ ...createSliderCallbacks({ ...context, state }, 0), ...axis }] : [];
  }

  const handleBehaviors = stages.map(({ rate, level }) =>
    createHandleBehavior([
      ...listAxes(rate, { coordinate: 'x', travel: -getRateTravel(plot) }),
      ...listAxes(level, { coordinate: 'y', travel: -plot.height }),
    ])
  );
  return {
    behavior: {
      begin(point, timeMs) {
        const handles = getRateLevelHandles(plot, stages.map(createStageVisual));
        return handleBehaviors[findNearestHandleIndex(handles, point)]?.begin(point, timeMs);
      },
    },
    accessibility: listElements(context, stages),
  };
}

export const rateLevelDefinition: ModuleKindDefinition<RateLevelModule> = {
  ...VALUELESS_MEMBERS,
  name: 'Rate/level',
  defaults: { w: 40, h: 20, defaultValues: [], stages: ENVELOPE_STAGE_NAMES.map(() => ({})) },
  styles: ['standard'],
  triggers: [],
  createPlayableFields: () => ({}),
  isMomentary: () => false,
  getTargetSide: getCellSide,
  createVisual: ({ module }, _middleC, sources) =>
    createVisual(module, listStageStates(module, sources)),
  createControl,
};
