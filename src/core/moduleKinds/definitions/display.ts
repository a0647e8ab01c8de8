import { z } from 'zod';

import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { DisplayVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { getPosition, getValueColor, type ModuleState } from '../moduleState';
import { convertPositionToTravel } from '../positions';
import { createCcFields } from '../sharedMembers';
import { formatPosition, getPositionReadout } from '../valueText';

export const displaySchema = commonFieldsSchema.extend({ kind: z.literal('display') });

type DisplayModule = z.infer<typeof displaySchema>;

function createVisual(
  state: ModuleState<DisplayModule>,
  _middleC: MiddleC,
  sourceState: ModuleState
): DisplayVisual {
  const readout = sourceState.definition.getReadout(sourceState);
  const { label, style } = state.module;
  const travel = convertPositionToTravel(sourceState.module, getPosition(sourceState));
  const level = style === 'meter' ? (sourceState.isUnknown ? 0 : travel) : undefined;
  return { ...readout, kind: 'display', color: getValueColor(state), label, level };
}

/** A tap calls `onTypeValue` with the module that the display shows, if it has a value to type. */
function createControl(context: ControlContext<DisplayModule>): ControlParts {
  const { model, state, middleC, label, onTypeValue } = context;
  const { sourceModuleId = state.module.id, helpText } = state.module;
  const shownState = model.findModuleState(sourceModuleId) ?? state;
  const onTap = shownState.definition.canTypeValue(shownState.module)
    ? () => onTypeValue?.(shownState)
    : undefined;
  return {
    getVisual: () => createVisual(state, middleC, shownState),
    behavior: onTap && { begin: () => ({ end: (reason) => reason === 'lift' && onTap() }) },
    accessibility: [
      {
        label,
        role: 'text',
        hint: helpText,
        getState() {
          const { valueText, unit } = shownState.definition.getReadout(shownState);
          return { text: unit ? `${valueText} ${unit}` : valueText };
        },
        activate: onTap,
      },
    ],
  };
}

export const displayDefinition: ModuleKindDefinition<DisplayModule> = {
  name: 'Display',
  defaults: { w: 18, h: 6 },
  styles: ['standard', 'meter'],
  triggers: ['change'],
  axisTriggers: [],
  createPlayableFields: (createId) => createCcFields(createId),
  isMomentary: () => false,
  // A meter's level is out of date as soon as its host stops sending.
  hasStoredValue: ({ style, sourceModuleId, events }) =>
    style !== 'meter' && sourceModuleId === undefined && events.length > 0,
  canTypeValue: ({ style, events }) => style !== 'meter' && events.some((event) => event.sends),
  formatPosition,
  getReadout: (state) =>
    state.text === undefined ? getPositionReadout(state) : { valueText: state.text },
  getTargetSide: () => Infinity,
  createVisual,
  createControl,
};
