import type { Hold } from '@/core/common/Hold';
import { createPressBehavior } from '@/core/surface/behaviors/pressBehavior';
import type { ControlContext, ControlParts } from './controlContext';
import { getPosition } from './moduleState';
import { findStep, isToggle } from './positions';

/** Buttons and pads. */
export function createPressControl(
  { model, state, label }: ControlContext,
  options: { retriggers: boolean; velocityHeight?: number }
): ControlParts {
  const { module } = state;
  let hold: Hold | undefined;
  return {
    behavior: createPressBehavior({
      onPress(velocity) {
        hold?.release();
        hold = model.pressModule(state, velocity);
      },
      onRelease: () => hold?.release(),
      ...options,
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
        activate: () => model.pressModule(state, 1).release(),
      },
    ],
  };
}
