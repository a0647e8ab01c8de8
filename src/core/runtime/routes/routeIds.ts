import type {
  Destination,
  DestinationProtocol,
} from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';

/**
 * Identifies a running destination: by its id, except for the default of each protocol, which has
 * a constant id. An event without a `destinationId` therefore needs no lookup.
 */
export type RouteId = string;

// No destination id contains ":".
export const DEFAULT_MIDI_ROUTE_ID: RouteId = 'default:midi';
export const DEFAULT_OSC_ROUTE_ID: RouteId = 'default:osc';
/** That of an action, which has no output. */
export const NO_ROUTE_ID: RouteId = 'route:none';

const DEFAULT_ROUTE_IDS: Record<DestinationProtocol, RouteId> = {
  midi: DEFAULT_MIDI_ROUTE_ID,
  osc: DEFAULT_OSC_ROUTE_ID,
};

export function getRouteId({ destinations }: Controller, destination: Destination): RouteId {
  const first = destinations.find(({ protocol }) => protocol === destination.protocol);
  return first?.id === destination.id ? DEFAULT_ROUTE_IDS[destination.protocol] : destination.id;
}

/** `event` must come from a document that `createEventResolver` has resolved. */
export function getEventRouteId(event: ControlEvent): RouteId {
  const { protocol } = getEventDefinition(event.type);
  return protocol ? (event.destinationId ?? DEFAULT_ROUTE_IDS[protocol]) : NO_ROUTE_ID;
}
