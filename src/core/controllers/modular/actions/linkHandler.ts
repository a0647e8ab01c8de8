/** The `setModule` action. */

import { clamp } from '@/core/common/math';
import type { ActionEvent } from '@/core/eventTypes/actionEvents';
import type { ActionOfKind } from '@/core/eventTypes/actions/actionSchema';
import { getEventValue } from '@/core/eventTypes/eventValues';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { canBeLinked, getLinkRange } from '@/core/moduleKinds/linkTargets';
import { isMomentary } from '@/core/moduleKinds/moduleProperties';
import {
  findBank,
  isCurrentValue,
  type ModuleState,
  replacePosition,
} from '@/core/moduleKinds/moduleState';
import { getValuePosition, isToggle, quantizePosition } from '@/core/moduleKinds/positions';
import type { Hold } from '@/core/common/Hold';
import type { ActionFiring, ActionHandler } from '../../actions/actionRunner';
import { setModuleValue } from '../setModuleValue';
import { pressKeyswitch, pressModule } from '../switchInput';
import type { InputDependencies } from '../valueInput';

export function createLinkHandler(
  input: InputDependencies,
  reportMissingTarget: (event: ActionEvent) => void
): ActionHandler<ActionOfKind<'setModule'>> {
  // A fader presses a momentary target once when it leaves 0, not at every value.
  const pressingEvents = new WeakSet<ActionEvent>();

  function pressTarget(state: ModuleState, event: ActionEvent, velocity: number): Hold | void {
    if (velocity === 0) {
      pressingEvents.delete(event);
      return undefined;
    }
    if (pressingEvents.has(event)) return undefined;
    if (!isTouchTrigger(event.trigger)) pressingEvents.add(event);
    return pressModule(input, state, velocity);
  }

  function selectEntry(state: ModuleState, event: ActionEvent, entryNumber: number): Hold | void {
    const { min, max } = getLinkRange(state.module);
    const entryIndex = clamp(Math.round(entryNumber), min, max) - min;
    const isRepeated = isTouchTrigger(event.trigger) && findBank(state.module)?.mode === 'tap';
    if (entryIndex === state.selectedIndex && !isRepeated) return undefined;
    return pressKeyswitch(input, state, entryIndex);
  }

  function setTarget(state: ModuleState, axisIndex: number, firing: ActionFiring): Hold | void {
    const { module } = state;
    const { event, isOff } = firing;
    const valueEvent: ActionEvent = isOff ? { ...event, valueMode: 'direct' } : event;
    const targetValue = getEventValue(valueEvent, getLinkRange(module), firing.position);
    if (findBank(module)) return isOff ? undefined : selectEntry(state, event, targetValue);
    const position = getValuePosition(module, targetValue);
    if (isMomentary(module)) return pressTarget(state, event, isOff ? 0 : position);
    if (state.touchCount > 0 || axisIndex >= state.positions.length) return undefined;
    const quantized = isToggle(module) ? Math.round(position) : quantizePosition(module, position);
    const value = { positions: replacePosition(state, axisIndex, quantized) };
    if (!isCurrentValue(state, value)) setModuleValue(input, state, value, 'link');
    return undefined;
  }

  return ({ targetId = '', axisIndex = 0 }, firing) => {
    const state = input.registry.findState(targetId);
    if (!state) return reportMissingTarget(firing.event);
    const { moduleId, visited } = firing.cause;
    const axisKey = `${targetId} ${axisIndex}`;
    if (targetId === moduleId || visited.has(axisKey) || !canBeLinked(state.module)) {
      return undefined;
    }
    visited.add(axisKey);
    return setTarget(state, axisIndex, firing);
  };
}
