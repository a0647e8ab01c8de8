import { z } from 'zod';

import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { ButtonVisual } from '@/core/surface/visuals';
import { iconSchema } from '../appearanceFields';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition, ValueReadout } from '../ModuleKindDefinition';
import {
  describeReadout,
  findTabPanelId,
  getBarLevel,
  getShownState,
  type ModuleSources,
} from '../moduleSources';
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

/** A momentary button has no state of its own, so it shows that of the tab that it selects. */
function isTabShown(module: ButtonModule, sources: ModuleSources): boolean {
  const panelId = isMomentaryButton(module) ? findTabPanelId(module) : undefined;
  if (panelId === undefined || !sources.findModuleState(panelId)) return false;
  return !sources.visibility.isHidden(panelId);
}

function createVisual(
  state: ModuleState<ButtonModule>,
  _middleC: MiddleC,
  sources: ModuleSources
): ButtonVisual {
  const { module } = state;
  const isOn = !state.isUnknown && convertPositionToTravel(module, getPosition(state)) > 0;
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
    isLit: isOn || state.isComparing === true || isTabShown(module, sources),
    isTouched: state.touchCount > 0,
    level: module.style === 'bar' ? getBarLevel(getShownState(state, sources)) : undefined,
  };
}

/** A screen reader also hears the value of the bar, and that the button's tab is shown. */
function createControl(context: ControlContext<ButtonModule>): ControlParts {
  const { model, state } = context;
  const { behavior, accessibility = [] } = createPressControl(context, { retriggers: false });
  return {
    behavior,
    accessibility: accessibility.map((element) => ({
      ...element,
      getState() {
        const ownState = element.getState();
        const texts = [
          ownState.text,
          isTabShown(state.module, model) && 'Selected',
          state.module.style === 'bar' && describeReadout(getShownState(state, model)),
        ].filter(Boolean);
        return texts.length > 0 ? { ...ownState, text: texts.join(', ') } : ownState;
      },
    })),
  };
}

export const buttonDefinition: ModuleKindDefinition<ButtonModule> = {
  ...SINGLE_POSITION_MEMBERS,
  name: 'Button',
  defaults: { w: 12, h: 5, buttonMode: 'momentary' },
  styles: ['standard', 'outline', 'round', 'bar'],
  isMomentary: isMomentaryButton,
  hasStoredValue: (module) => !isMomentaryButton(module) && keepsPosition(module),
  canTypeValue: () => false,
  getReadout,
  createVisual,
  createControl,
};
