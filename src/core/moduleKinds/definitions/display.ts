import { z } from 'zod';

import type { MiddleC } from '@/core/protocols/midi/noteNames';
import { describeFmAlgorithm, getFmAlgorithmNumber } from '@/core/surface/fmAlgorithms';
import type { ControlVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { describeReadout, getBarLevel, getShownState, type ModuleSources } from '../moduleSources';
import { getValueColor, type ModuleState } from '../moduleState';
import { createCcFields } from '../sharedMembers';
import { formatPosition, getPositionReadout } from '../valueText';

export const displaySchema = commonFieldsSchema.extend({ kind: z.literal('display') });

type DisplayModule = z.infer<typeof displaySchema>;

/** For the user: why a bar or a diagram shows no value of `shownState`. */
function describeMissingValue(shownState: ModuleState): string | undefined {
  const { kind, events } = shownState.module;
  if (kind === 'display' && events.length === 0) return 'No source';
  return shownState.isUnknown ? 'Unknown' : undefined;
}

function createVisual(
  state: ModuleState<DisplayModule>,
  _middleC: MiddleC,
  sources: ModuleSources
): ControlVisual {
  const shownState = getShownState(state, sources);
  const { label, style } = state.module;
  const color = getValueColor(state);
  const level = getBarLevel(shownState);
  const notice = describeMissingValue(shownState);
  if (style === 'bar') return { kind: 'bar', color, label, level, notice };
  if (style === 'fmAlgorithm') {
    return { kind: 'algorithm', color, algorithmNumber: getFmAlgorithmNumber(level), notice };
  }
  const readout = shownState.definition.getReadout(shownState);
  const meterLevel = style === 'meter' ? level : undefined;
  return { ...readout, kind: 'display', color, label, level: meterLevel };
}

function describeValue({ style }: DisplayModule, shownState: ModuleState): string {
  if (style === 'bar') return describeMissingValue(shownState) ?? describeReadout(shownState);
  if (style !== 'fmAlgorithm') return describeReadout(shownState);
  const algorithmNumber = getFmAlgorithmNumber(getBarLevel(shownState));
  return describeMissingValue(shownState) ?? describeFmAlgorithm(algorithmNumber);
}

/**
 * A tap calls `onTypeValue` with the module that the display shows, if it has a value to type.
 * A bar takes no tap, because it is usually lower than a touch target.
 */
function createControl(context: ControlContext<DisplayModule>): ControlParts {
  const { model, state, label, onTypeValue } = context;
  const { style, helpText } = state.module;
  const shownState = getShownState(state, model);
  const takesTap = style !== 'bar' && shownState.definition.canTypeValue(shownState.module);
  const onTap = takesTap ? () => onTypeValue?.(shownState) : undefined;
  return {
    behavior: onTap && { begin: () => ({ end: (reason) => reason === 'lift' && onTap() }) },
    accessibility: [
      {
        label,
        role: 'text',
        hint: helpText,
        getState: () => ({ text: describeValue(state.module, shownState) }),
        activate: onTap,
      },
    ],
  };
}

export const displayDefinition: ModuleKindDefinition<DisplayModule> = {
  name: 'Display',
  defaults: { w: 18, h: 6 },
  styles: ['standard', 'meter', 'bar', 'fmAlgorithm'],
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
