import { findClockSource, isClockReceiver } from '@/core/document/destinations/clockDestinations';
import { listMidiDestinations } from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { getRouteId, type RouteId } from '../routes/routeIds';

export interface ClockRouting {
  /** The route whose incoming clock is followed. With one, both lists are empty. */
  sourceRouteId?: RouteId;
  receiverRouteIds: readonly RouteId[];
  /** The receivers that also get ticks while the clock is stopped. */
  continuousRouteIds: readonly RouteId[];
}

export function getClockRouting(
  controller: Controller,
  openOutputRouteIds: ReadonlySet<RouteId>
): ClockRouting {
  const toRouteId = (destination: MidiDestination): RouteId => getRouteId(controller, destination);
  const source = findClockSource(controller);
  const receivers = listMidiDestinations(controller).filter(
    (destination) =>
      isClockReceiver(controller, destination) && openOutputRouteIds.has(toRouteId(destination))
  );
  // Two destinations on one port would double its tempo.
  const distinctReceivers = receivers.filter(
    ({ midiOutPort }, index) =>
      receivers.findIndex((other) => other.midiOutPort === midiOutPort) === index
  );
  return {
    sourceRouteId: source && toRouteId(source),
    receiverRouteIds: distinctReceivers.map(toRouteId),
    continuousRouteIds: distinctReceivers
      .filter(({ sendsClockWhileStopped }) => sendsClockWhileStopped)
      .map(toRouteId),
  };
}
