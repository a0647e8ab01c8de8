import type { Hold } from '@/core/runtime/output/MessageOutput';
import { createPressBehavior } from '@/core/surface/pressBehavior';
import { getPosition, type ModuleState } from '../moduleState';
import { findStep, isToggle } from '../moduleValues';
import { createModuleVisual, getDisplayContent } from '../moduleVisual';
import { canTypeValue } from '../valueText';
import type { ControlContext, ControlParts } from './controlParts';

/** Buttons and pads. */
export function createPressParts({ device, state, frame, label }: ControlContext): ControlParts {
  const { module } = state;
  const hasVelocity = module.kind === 'pad' && module.isVelocitySensitive;
  let hold: Hold | undefined;
  return {
    behavior: createPressBehavior({
      onPress(velocity) {
        hold?.release();
        hold = device.pressModule(state, velocity);
      },
      onRelease: () => hold?.release(),
      retriggers: module.kind === 'pad',
      velocityHeight: hasVelocity ? frame.height : undefined,
    }),
    accessibility: [
      {
        label,
        role: isToggle(module) ? 'switch' : 'button',
        hint: module.helpText,
        getState: () =>
          isToggle(module)
            ? { isChecked: getPosition(state) > 0 }
            : { text: findStep(module, getPosition(state))?.label },
        activate: () => device.pressModule(state, 1).release(),
      },
    ],
  };
}

/** A tap calls `onTypeValue` with the module that the display shows, if it has a value to type. */
export function createDisplayParts(
  { device, state, middleC, label }: ControlContext,
  onTypeValue: ((state: ModuleState) => void) | undefined
): ControlParts {
  const { sourceModuleId = state.module.id, helpText } = state.module;
  const shownState = device.findModuleState(sourceModuleId) ?? state;
  const onTap = canTypeValue(shownState.module) ? () => onTypeValue?.(shownState) : undefined;
  return {
    getVisual: () => createModuleVisual(state, middleC, shownState),
    behavior: onTap && { begin: () => ({ end: (reason) => reason === 'lift' && onTap() }) },
    accessibility: [
      {
        label,
        role: 'text',
        hint: helpText,
        getState() {
          const { valueText, unit } = getDisplayContent(shownState);
          return { text: unit ? `${valueText} ${unit}` : valueText };
        },
        activate: onTap,
      },
    ],
  };
}
