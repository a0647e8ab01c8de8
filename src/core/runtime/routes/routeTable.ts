import type { Clock } from '@/core/common/clock';
import {
  listMidiDestinations,
  listOscDestinations,
} from '@/core/document/destinations/destinations';
import type {
  Destination,
  DestinationProtocol,
} from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import type { OscPort, PortProvider } from '../ports';
import { createMidiRoute, type MidiRoute } from './midiRoute';
import { createOscRoute, type OscRoute } from './oscRoute';
import type { Route, RouteListener } from './Route';
import { DEFAULT_MIDI_ROUTE_ID, DEFAULT_OSC_ROUTE_ID, getRouteId, type RouteId } from './routeIds';

export interface RouteDependencies {
  clock: Clock;
  /** Delivers input as complete messages, as `mergePortProviders` does. */
  hub: PortProvider;
  createOscPort: () => OscPort;
}

/** The routes of one controller. A route is kept, closed, after its destination is removed. */
export interface RouteTable {
  midiRoutes: ReadonlyMap<RouteId, MidiRoute>;
  oscRoutes: ReadonlyMap<RouteId, OscRoute>;
  defaultMidiRoute: MidiRoute;
  defaultOscRoute: OscRoute;
  /** Opens the route of each destination for which `isOpen` is true, and closes every other. */
  openRoutes: (controller: Controller, isOpen: (routeId: RouteId) => boolean) => void;
}

/** The routes start closed. */
export function createRouteTable(
  initialController: Controller,
  { clock, hub, createOscPort }: RouteDependencies,
  createListener: (routeId: RouteId, protocol: DestinationProtocol) => RouteListener
): RouteTable {
  const createMidi = (routeId: RouteId): MidiRoute =>
    createMidiRoute(clock, hub, createListener(routeId, 'midi'));
  const createOsc = (routeId: RouteId): OscRoute =>
    createOscRoute(clock, createOscPort(), createListener(routeId, 'osc'));
  const defaultMidiRoute = createMidi(DEFAULT_MIDI_ROUTE_ID);
  const defaultOscRoute = createOsc(DEFAULT_OSC_ROUTE_ID);
  const midiRoutes = new Map([[DEFAULT_MIDI_ROUTE_ID, defaultMidiRoute]]);
  const oscRoutes = new Map([[DEFAULT_OSC_ROUTE_ID, defaultOscRoute]]);

  function addRoutes(controller: Controller): void {
    for (const destination of controller.destinations) {
      const routeId = getRouteId(controller, destination);
      if (destination.protocol === 'midi') {
        if (!midiRoutes.has(routeId)) midiRoutes.set(routeId, createMidi(routeId));
      } else if (!oscRoutes.has(routeId)) {
        oscRoutes.set(routeId, createOsc(routeId));
      }
    }
  }

  // A model may look up the output of any destination while it is created.
  addRoutes(initialController);

  return {
    midiRoutes,
    oscRoutes,
    defaultMidiRoute,
    defaultOscRoute,
    openRoutes(controller, isOpen) {
      function updateRoutes<TDestination extends Destination>(
        routes: ReadonlyMap<RouteId, Route<TDestination>>,
        destinations: readonly TDestination[]
      ): void {
        const destinationsByRouteId = new Map(
          destinations.map((destination) => [getRouteId(controller, destination), destination])
        );
        for (const [routeId, route] of routes) {
          const destination = isOpen(routeId) ? destinationsByRouteId.get(routeId) : undefined;
          route.setDestination(destination, controller);
        }
      }
      addRoutes(controller);
      updateRoutes(midiRoutes, listMidiDestinations(controller));
      updateRoutes(oscRoutes, listOscDestinations(controller));
    },
  };
}
