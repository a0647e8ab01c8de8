import { clamp } from '@/core/common/math';
import { createEvent } from '@/core/eventTypes/createEvent';
import { getValueLimit, type ValueRange } from '@/core/eventTypes/eventProperties';
import type {
  ControlEvent,
  EventFields,
  EventTrigger,
  EventType,
} from '@/core/eventTypes/eventSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import {
  getDefaultOscRange,
  type OscArgument,
  type OscEvent,
} from '@/core/eventTypes/definitions/osc';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { replaceItem } from './listItems';
import { type ActionEvent, createActionEvent } from '@/core/eventTypes/actionEvents';
import { followsControl, getActionDefinition } from '@/core/eventTypes/actions/actionDefinitions';
import type { ActionKind } from '@/core/eventTypes/actions/actionSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { isToggle } from '@/core/moduleKinds/positions';

/**
 * The range that suits the resolution of `event`. It is absent, and so inherited, where the
 * module's `range` fits the message.
 */
export function getSuitableRange(
  event: ControlEvent,
  range: ValueRange
): Pick<ControlEvent, 'min' | 'max'> {
  const limit = getValueLimit(event);
  const fitsRange = limit === MAX_14_BIT ? range.max > MAX_7_BIT : range.max <= limit;
  return fitsRange ? { min: undefined, max: undefined } : { min: 0, max: limit };
}

/** Replaces the message of `event`, and keeps when and whether it is sent. */
export function changeEventType(
  event: ControlEvent,
  type: EventType,
  range: ValueRange,
  fields: EventFields = {}
): ControlEvent {
  const { id, trigger, channel, valueMode, fixedValue, delayMs, sends, receives } = event;
  const kept = { trigger, channel, valueMode, fixedValue, delayMs, sends, receives };
  const isSameProtocol =
    getEventDefinition(type).protocol === getEventDefinition(event.type).protocol;
  const destinationId = isSameProtocol ? event.destinationId : undefined;
  const dumpField = isSameProtocol ? event.dumpField : undefined;
  const changed = createEvent(id, type, { ...kept, destinationId, dumpField, ...fields });
  if (getValueLimit(changed) === Infinity) return changed;
  return {
    ...changed,
    ...getSuitableRange(changed, range),
    fixedValue:
      changed.fixedValue && clamp(Math.round(changed.fixedValue), 0, getValueLimit(changed)),
  };
}

/** A press or release sends a fixed value; every other trigger sends the control's value. */
export function createListEvent(
  id: string,
  type: EventType,
  trigger: EventTrigger,
  range: ValueRange
): ControlEvent {
  const event = changeEventType(createEvent(id, 'cc', { trigger }), type, range);
  if (!isTouchTrigger(trigger)) return event;
  return { ...event, valueMode: 'fixed', fixedValue: event.max ?? range.max };
}

/**
 * The changes that give argument `index` of an OSC `event` another type and no constant. A range
 * that was the default of the old type becomes that of the new one.
 */
export function changeOscArgumentType(
  event: ControlEvent,
  index: number,
  oscArgType: OscArgument['oscArgType']
): Pick<OscEvent, 'oscArguments' | 'min' | 'max'> {
  const { oscArguments: previous = [], min, max } = event;
  if (previous[index]?.oscArgType === oscArgType) return { oscArguments: previous };
  const oscArguments = replaceItem(previous, index, { oscArgType });
  const previousRange = getDefaultOscRange(previous);
  const hasDefaultRange = min === previousRange.min && max === previousRange.max;
  return { oscArguments, ...(hasDefaultRange && getDefaultOscRange(oscArguments)) };
}

/** A command runs at the press, not at every value. A toggle shows a panel while it is on. */
export function createListAction(
  id: string,
  kind: ActionKind,
  triggers: readonly EventTrigger[],
  module: ControlModule | undefined
): ActionEvent {
  const { defaults } = getActionDefinition(kind);
  const followsToggle = defaults.kind === 'showPanel' && module !== undefined && isToggle(module);
  const action = followsToggle ? { ...defaults, mode: 'follow' as const } : defaults;
  const [firstTrigger = 'change'] = triggers;
  const trigger = !followsControl(action) && triggers.includes('press') ? 'press' : firstTrigger;
  const hasFixedValue = kind === 'setModule' && isTouchTrigger(trigger);
  const valueFields = { valueMode: 'fixed', fixedValue: MAX_7_BIT } as const;
  return createActionEvent(id, action, { trigger, ...(hasFixedValue && valueFields) });
}
