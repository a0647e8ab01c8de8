import type { EventTrigger } from './eventSchema';
import type { ModuleKind } from './moduleSchema';

const TOUCH_TRIGGERS = ['press', 'release'] as const;

/** The trigger of each entry of `defaultValues`, for the kinds that have several values. */
export const AXIS_TRIGGERS_BY_KIND: Partial<Record<ModuleKind, readonly EventTrigger[]>> = {
  xy: ['axisX', 'axisY'],
  envelope: ['attackStage', 'decayStage', 'sustainStage', 'releaseStage'],
};

/** The triggers of a module's own events; the first suits a new event. */
export const TRIGGERS_BY_KIND: Record<ModuleKind, readonly EventTrigger[]> = {
  fader: ['change', ...TOUCH_TRIGGERS],
  knob: ['change', ...TOUCH_TRIGGERS],
  button: ['change', ...TOUCH_TRIGGERS],
  pad: ['change', ...TOUCH_TRIGGERS],
  stepper: ['change', ...TOUCH_TRIGGERS],
  xy: ['axisX', 'axisY', 'change', ...TOUCH_TRIGGERS],
  envelope: [...(AXIS_TRIGGERS_BY_KIND.envelope ?? []), 'change', ...TOUCH_TRIGGERS],
  keyboard: ['change'],
  display: ['change'],
  keyswitch: [],
  panel: [],
};

export const KEYSWITCH_ENTRY_TRIGGERS: readonly EventTrigger[] = TOUCH_TRIGGERS;

export function isTouchTrigger(trigger: EventTrigger): boolean {
  return trigger === 'press' || trigger === 'release';
}
