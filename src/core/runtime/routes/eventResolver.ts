import { updateEvent } from '@/core/eventTypes/createEvent';
import { getEventDestination } from '@/core/document/destinations';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { createEventMapper } from '@/core/document/mapEvents';
import { getRouteId } from './routeIds';

export function resolveEvent(controller: Controller, event: ControlEvent): ControlEvent {
  if (event.destinationId === undefined) return event;
  const destination = getEventDestination(controller, event);
  if (!destination || getRouteId(controller, destination) !== destination.id) {
    return { ...event, destinationId: undefined };
  }
  const baseChannel = destination.protocol === 'midi' ? destination.baseChannel : undefined;
  return updateEvent(event, { channel: event.channel ?? baseChannel });
}

/** Everything in `controller` that `resolveEvent` reads. */
function getRoutingKey({ destinations }: Controller): string {
  return destinations
    .map((destination) => [
      destination.id,
      destination.protocol === 'midi' && destination.baseChannel,
    ])
    .join();
}

/**
 * Returns a function that prepares a document for a controller model, so that sending needs no
 * lookup. Afterwards an event has a `destinationId` only if it goes to an existing destination that
 * is not the default, and then a MIDI event also has a `channel`. Unchanged parts keep their identity.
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
