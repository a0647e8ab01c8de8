import { z } from 'zod';

import type { ButtonVisual } from '@/core/surface/visuals';
import { iconSchema } from '../appearanceFields';
import { commonFieldsSchema } from '../commonFields';
import type { ModuleKindDefinition, ValueReadout } from '../ModuleKindDefinition';
import { getPosition, getValueColor, type ModuleState } from '../moduleState';
import { convertPositionToTravel, findStep, hasStepList, isToggle } from '../positions';
import { createPressControl } from '../pressControl';
import { keepsPosition, SINGLE_POSITION_MEMBERS } from '../sharedMembers';
import { formatStateValue, getPositionReadout, NO_VALUE_TEXT } from '../valueText';

export const buttonSchema = commonFieldsSchema.extend({
  kind: z.literal('button'),
  icon: iconSchema.optional(),
});

type ButtonModule = z.infer<typeof buttonSchema>;

const isMomentaryButton = (module: ButtonModule): boolean =>
  module.buttonMode !== 'toggle' && !hasStepList(module);

function getReadout(state: ModuleState<ButtonModule>): ValueReadout {
  if (state.isUnknown || hasStepList(state.module)) return getPositionReadout(state);
  return { valueText: getPosition(state) > 0 ? 'On' : 'Off' };
}

function createVisual(state: ModuleState<ButtonModule>): ButtonVisual {
  const { module } = state;
  const captions = hasStepList(module)
    ? { label: formatStateValue(state), detail: module.label }
    : { label: module.label, detail: state.isUnknown ? NO_VALUE_TEXT : module.caption };
  return {
    ...captions,
    kind: 'button',
    icon: findStep(module, getPosition(state))?.icon ?? module.icon,
    color: getValueColor(state),
    style: module.style,
    hasIndicator: isToggle(module),
    isLit: state.isComparing === true || convertPositionToTravel(module, getPosition(state)) > 0,
    isTouched: state.touchCount > 0,
  };
}

export const buttonDefinition: ModuleKindDefinition<ButtonModule> = {
  ...SINGLE_POSITION_MEMBERS,
  name: 'Button',
  defaults: { w: 12, h: 5, buttonMode: 'momentary' },
  styles: ['standard', 'outline', 'round'],
  isMomentary: isMomentaryButton,
  hasStoredValue: (module) => !isMomentaryButton(module) && keepsPosition(module),
  canTypeValue: () => false,
  getReadout,
  createVisual,
  createControl: (context) => createPressControl(context, { retriggers: false }),
};
