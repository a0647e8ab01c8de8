/** Turns the connection numbers of a layout's messages into destinations. */

import {
  type Destination,
  type DestinationProtocol,
  MAX_DESTINATION_COUNT,
} from '@/core/document/destinations/destinationSchema';
import { createDestination, getEventProtocol } from '@/core/document/destinations/destinations';
import { type EventTemplate, type LayoutMessage, listMessageEvents } from './layoutModel';

const MAX_DESTINATIONS_PER_PROTOCOL = MAX_DESTINATION_COUNT / 2;

interface Route {
  destination: Destination;
  connectionNumbers: number[];
}

/** Only the protocols whose messages go to different connections have routes. */
export type LayoutRoutes = readonly Route[];

/** Connections that carry the same messages share a route. */
function createRoutes(messages: readonly LayoutMessage[], protocol: DestinationProtocol): Route[] {
  const selections = messages
    .filter(({ connectionNumbers }) => connectionNumbers)
    .filter((message) =>
      listMessageEvents(message).some((event) => getEventProtocol(event) === protocol)
    )
    .flatMap(({ connectionNumbers }) => (connectionNumbers ? [connectionNumbers] : []));
  const numbersBySignature = new Map<string, number[]>();
  for (const number of [...new Set(selections.flat())].sort((first, second) => first - second)) {
    const signature = selections.map((selection) => Number(selection.includes(number))).join('');
    numbersBySignature.set(signature, [...(numbersBySignature.get(signature) ?? []), number]);
  }
  if (numbersBySignature.size < 2) return [];
  return [...numbersBySignature.values()]
    .slice(0, MAX_DESTINATIONS_PER_PROTOCOL)
    .map((connectionNumbers, index) => ({
      connectionNumbers,
      destination: {
        ...createDestination(protocol, index === 0 ? protocol : `${protocol}-${index + 1}`),
        name: `${protocol.toUpperCase()} ${connectionNumbers.join(', ')}`,
      },
    }));
}

export function createLayoutRoutes(messages: readonly LayoutMessage[]): LayoutRoutes {
  return [...createRoutes(messages, 'midi'), ...createRoutes(messages, 'osc')];
}

export function listRouteDestinations(routes: LayoutRoutes): Destination[] {
  const destinations = routes.map(({ destination }) => destination);
  const hasMidi = destinations.some(({ protocol }) => protocol === 'midi');
  return hasMidi ? destinations : [createDestination('midi'), ...destinations];
}

/** One copy of `event` for each destination of `message`. Empty when it has none. */
function routeEvent(
  event: EventTemplate,
  { connectionNumbers }: LayoutMessage,
  routes: LayoutRoutes
): EventTemplate[] {
  const protocol = getEventProtocol(event);
  const candidates = routes.filter(({ destination }) => destination.protocol === protocol);
  if (candidates.length === 0) return [event];
  return candidates
    .filter((route) =>
      route.connectionNumbers.some((number) => connectionNumbers?.includes(number) ?? true)
    )
    .map(({ destination: { id } }) => (id === protocol ? event : { ...event, destinationId: id }));
}

/** The events of `message` on the part at `partIndex`, each once per destination. */
export function listRoutedEvents(
  message: LayoutMessage,
  partIndex: number,
  routes: LayoutRoutes
): EventTemplate[] {
  const events = message.eventsByPart[partIndex] ?? [];
  if (routes.length === 0) return events;
  return events.flatMap((event) => routeEvent(event, message, routes));
}
