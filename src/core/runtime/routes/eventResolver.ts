import { updateEvent } from '@/core/eventTypes/createEvent';
import { getEventDestination, getMidiDestination } from '@/core/document/destinations/destinations';
import { getDeviceAddress } from '@/core/document/destinations/destinationSchema';
import { bindEventToDevice } from '@/core/eventTypes/sysexEvents';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { createEventMapper } from '@/core/document/events/mapEvents';
import { getRouteId } from './routeIds';

function resolveDestination(controller: Controller, event: ControlEvent): ControlEvent {
  if (event.destinationId === undefined) return event;
  const destination = getEventDestination(controller, event);
  if (!destination || getRouteId(controller, destination) !== destination.id) {
    return { ...event, destinationId: undefined };
  }
  const baseChannel = destination.protocol === 'midi' ? destination.baseChannel : undefined;
  return updateEvent(event, { channel: event.channel ?? baseChannel });
}

export function resolveEvent(controller: Controller, event: ControlEvent): ControlEvent {
  const resolved = resolveDestination(controller, event);
  if (event.type !== 'sysex') return resolved;
  const destination = getMidiDestination(controller, event.destinationId);
  return bindEventToDevice(resolved, getDeviceAddress(destination));
}

/** Everything in `controller` that `resolveEvent` reads. */
function getRoutingKey({ destinations }: Controller): string {
  return destinations
    .map((destination) => [
      destination.id,
      destination.protocol === 'midi' && [destination.baseChannel, destination.sysexDeviceId],
    ])
    .join();
}

/**
 * Returns a function that prepares a document for a controller model, so that sending needs no
 * lookup. Afterwards an event has a `destinationId` only if it goes to an existing destination that
 * is not the default, and then a MIDI event also has a `channel`. A SysEx event has no `id`
 * or `ch` terms. Unchanged parts keep their identity.
 */
export function createEventResolver(): (document: ControllerDocument) => ControllerDocument {
  let cached: { key: string; mapDocument: ReturnType<typeof createEventMapper> } | undefined;
  return (document) => {
    const { controller } = document;
    const key = getRoutingKey(controller);
    if (cached?.key !== key) {
      cached = { key, mapDocument: createEventMapper((event) => resolveEvent(controller, event)) };
    }
    return cached.mapDocument(document);
  };
}
