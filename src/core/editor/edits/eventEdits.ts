import { clamp } from '@/core/common/math';
import { createEvent, updateEvent } from '@/core/document/createEvent';
import { getValueLimit, type ValueRange } from '@/core/document/eventProperties';
import type {
  ControlEvent,
  EventFields,
  EventTrigger,
  EventType,
} from '@/core/document/eventSchema';
import { isTouchTrigger } from '@/core/document/eventTriggers';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { EventScope } from '@/core/controllers/modular/eventValues';
import type { LearnedAddress } from '../learn/learnMidi';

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
  const changed = createEvent(id, type, { ...kept, destinationId, ...fields });
  if (type === 'osc') return changed;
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

/** The event keeps its range and curve when the learned message has the same type and resolution. */
export function applyLearnedAddress(
  event: ControlEvent,
  address: LearnedAddress,
  scope: EventScope
): ControlEvent {
  const channel = address.channel === scope.baseChannel ? undefined : address.channel;
  const fields = { ...address, channel, lsbNumber: undefined };
  const learned = updateEvent(event, fields);
  const isSameFormat =
    event.type === address.type && getValueLimit(event) === getValueLimit(learned);
  return isSameFormat ? learned : changeEventType(event, address.type, scope, fields);
}
