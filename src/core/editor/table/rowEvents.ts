/** Reads and changes the device, channel and number of a row's events. */

import { getEventProtocol } from '@/core/document/destinations/destinations';
import { createEvent, updateEvent } from '@/core/eventTypes/createEvent';
import { hasChannel } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { RowChanges } from './tableRows';

export type NumberedType = 'cc' | 'note' | 'programChange';

/** The last program of a row, because Bank Select precedes it; otherwise the first MIDI event. */
export function findMainEvent(events: readonly ControlEvent[]): ControlEvent | undefined {
  const programs = events.filter(({ type }) => type === 'programChange');
  return programs.at(-1) ?? events.find(hasChannel) ?? events[0];
}

export function getEventNumber(event: ControlEvent): number | undefined {
  if (event.type === 'programChange') {
    return event.valueMode === 'fixed' ? event.fixedValue : undefined;
  }
  return event.type === 'aftertouch' && !event.isPolyphonic ? undefined : event.number;
}

function convertEvent(event: ControlEvent, type: NumberedType): ControlEvent {
  const { id, trigger, channel, destinationId, delayMs, sends, receives } = event;
  const route = { channel, destinationId, delayMs, sends, receives };
  if (type === 'programChange') {
    const programTrigger = trigger === 'change' ? 'press' : trigger;
    return createEvent(id, type, { ...route, trigger: programTrigger, valueMode: 'fixed' });
  }
  // The fixed value of a Program Change is its number, not a velocity or a CC value.
  if (event.type === 'programChange') return createEvent(id, type, { ...route, trigger });
  const { valueMode, fixedValue } = event;
  return createEvent(id, type, { ...route, trigger, valueMode, fixedValue });
}

function setEventNumber(event: ControlEvent, number: number, type?: NumberedType): ControlEvent {
  const converted = type && type !== event.type ? convertEvent(event, type) : event;
  const isProgram = converted.type === 'programChange';
  return updateEvent(converted, isProgram ? { fixedValue: number } : { number });
}

/**
 * Returns the change of each event of a row. The channel goes to the events that share that of
 * `mainEvent`, and the number to those that share its address, such as a press and its release.
 */
export function createEventChanger(
  mainEvent: ControlEvent | undefined,
  changes: RowChanges
): (event: ControlEvent) => ControlEvent {
  const { device, channel, number, messageType } = changes;
  const mainNumber = mainEvent && getEventNumber(mainEvent);
  return (event) => {
    const sharesChannel = hasChannel(event) && event.channel === mainEvent?.channel;
    const sharesAddress =
      sharesChannel && event.type === mainEvent?.type && getEventNumber(event) === mainNumber;
    let changed = event;
    if (number !== undefined && mainNumber !== undefined && sharesAddress) {
      changed = setEventNumber(changed, number, messageType);
    }
    if ('channel' in changes && sharesChannel) changed = updateEvent(changed, { channel });
    if (device && device.protocol === getEventProtocol(event)) {
      changed = updateEvent(changed, { destinationId: device.destinationId });
    }
    return changed;
  };
}
