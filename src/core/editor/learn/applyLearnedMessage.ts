import {
  getMidiDestination,
  getStoredDestinationId,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { createEvent, updateEvent } from '@/core/eventTypes/createEvent';
import { getDefaultOscRange } from '@/core/eventTypes/definitions/osc';
import { getValueLimit } from '@/core/eventTypes/eventProperties';
import type { ControlEvent, EventFields } from '@/core/eventTypes/eventSchema';
import { changeEventType } from '../edits/eventEdits';
import { type EventOwner, followsValue } from '../previewEvent';
import type { LearnedMessage } from './LearnedMessage';

type DestinationOwner = Pick<Controller, 'destinations'>;

/**
 * The default destination and a destination's base channel are inherited, so they stay absent.
 * `defaultChannel` is the base channel of the default destination, which a draft can change.
 */
export function getRoutingFields(
  message: LearnedMessage,
  controller: DestinationOwner,
  defaultChannel: number
): EventFields {
  const destinationId =
    message.destinationId && getStoredDestinationId(controller, message.destinationId);
  const baseChannel = destinationId
    ? getMidiDestination(controller, destinationId).baseChannel
    : defaultChannel;
  return { destinationId, channel: message.channel === baseChannel ? undefined : message.channel };
}

/** Equal for two events whose values have the same resolution. */
function getValueFormat(event: ControlEvent): string {
  const limit =
    event.type === 'osc' ? getDefaultOscRange(event.oscArguments).max : getValueLimit(event);
  return `${event.type} ${limit}`;
}

/** The usual range of the arguments' type, widened to include the value that arrived. */
function getOscRange({ oscArguments = [], value = 0 }: LearnedMessage): EventFields {
  const { min, max } = getDefaultOscRange(oscArguments);
  return { min: Math.min(min, Math.floor(value)), max: Math.max(max, Math.ceil(value)) };
}

/** Whether `event` sends the value that arrived, its own fixed value, or the control's value. */
function getValueFields(
  event: ControlEvent,
  message: LearnedMessage,
  owner: EventOwner
): EventFields {
  const { type, value } = message;
  if (value === undefined) return {};
  const learnedValue = { valueMode: 'fixed', fixedValue: value } as const;
  const isSameType = type === event.type;
  if (type === 'programChange' && !followsValue(event, owner.module)) return learnedValue;
  // What arrives is a press of the user's key or button: its velocity is arbitrary, and its value
  // is not that of a release.
  if (event.trigger === 'release' || (type === 'note' && isSameType)) return {};
  if (event.trigger === 'press' || (event.valueMode === 'fixed' && isSameType)) return learnedValue;
  return { valueMode: 'direct', fixedValue: undefined };
}

/**
 * `event` keeps its range and curve when `message` has the same type and resolution. SysEx brings
 * its own range.
 */
export function applyLearnedMessage(
  event: ControlEvent,
  message: LearnedMessage,
  owner: EventOwner,
  controller: DestinationOwner
): ControlEvent {
  const fields = {
    ...message,
    ...getRoutingFields(message, controller, owner.baseChannel),
    ...getValueFields(event, message, owner),
    lsbNumber: undefined,
  };
  if (message.type === 'sysex') {
    const { min, max } = message;
    return updateEvent(changeEventType(event, 'sysex', owner, fields), { ...fields, min, max });
  }
  const learnedFormat = getValueFormat(createEvent(event.id, message.type, message));
  if (learnedFormat === getValueFormat(event)) return updateEvent(event, fields);
  const range = message.type === 'osc' ? getOscRange(message) : {};
  return changeEventType(event, message.type, owner, { ...fields, ...range });
}
