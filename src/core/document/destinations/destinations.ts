import { createUniqueName } from '../controllerNames';
import { CONTROLLER_TYPES } from '../controllerTypes';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import {
  type Destination,
  type DestinationProtocol,
  MAX_DESTINATION_COUNT,
  type MidiDestination,
  midiDestinationSchema,
  type OscDestination,
  oscDestinationSchema,
} from './destinationSchema';
import type { Controller } from '../documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';

/** The id of a grid controller's optional second output, for Note mode. */
export const NOTE_DESTINATION_ID = 'notes';
/** The id of a DAW controller's optional second port pair, for 16 strips. */
export const EXTENDER_DESTINATION_ID = 'extender';

type Settings<TDestination> = Partial<Omit<TDestination, 'id' | 'protocol'>>;

/** Fields of a destination. Changing them is never an edit of the layout. */
export type DestinationSettings = Settings<MidiDestination> & Settings<OscDestination>;

type DestinationOwner = Pick<Controller, 'destinations'>;

/** The default `id` is that of a controller's first destination of `protocol`. */
export function createDestination(
  protocol: DestinationProtocol,
  id: string = protocol
): Destination {
  return protocol === 'midi' ? { id, protocol, baseChannel: 1 } : { id, protocol };
}

export function listMidiDestinations({ destinations }: DestinationOwner): MidiDestination[] {
  return destinations.filter((destination) => destination.protocol === 'midi');
}

export function listOscDestinations({ destinations }: DestinationOwner): OscDestination[] {
  return destinations.filter((destination) => destination.protocol === 'osc');
}

/** The MIDI destination with `destinationId`, or else the default one, which always exists. */
export function getMidiDestination(
  controller: DestinationOwner,
  destinationId?: string
): MidiDestination {
  const destinations = listMidiDestinations(controller);
  const destination = destinations.find(({ id }) => id === destinationId) ?? destinations[0];
  if (!destination) throw new Error('controller.destinations has no MIDI destination');
  return destination;
}

/** The OSC destination with `destinationId`, or else the default one. */
export function getOscDestination(
  controller: DestinationOwner,
  destinationId?: string
): OscDestination | undefined {
  const destinations = listOscDestinations(controller);
  return destinations.find(({ id }) => id === destinationId) ?? destinations[0];
}

export function findNoteDestination(controller: DestinationOwner): MidiDestination | undefined {
  return listMidiDestinations(controller).find(({ id }) => id === NOTE_DESTINATION_ID);
}

export function findExtenderDestination(controller: DestinationOwner): MidiDestination | undefined {
  return listMidiDestinations(controller).find(({ id }) => id === EXTENDER_DESTINATION_ID);
}

/** Undefined for an action. */
export function getEventProtocol(
  event: Pick<ControlEvent, 'type'>
): DestinationProtocol | undefined {
  return getEventDefinition(event.type).protocol;
}

/** An event whose `destinationId` was deleted, or is of the other protocol, uses the default. */
export function getEventDestination(
  controller: DestinationOwner,
  event: Pick<ControlEvent, 'type' | 'destinationId'>
): Destination | undefined {
  const protocol = getEventProtocol(event);
  if (!protocol) return undefined;
  const getDestination = protocol === 'osc' ? getOscDestination : getMidiDestination;
  return getDestination(controller, event.destinationId);
}

/** The `destinationId` for an event that goes to destination `id`: undefined for a default one. */
export function getStoredDestinationId(
  controller: DestinationOwner,
  id: string
): string | undefined {
  const defaults = [getMidiDestination(controller), getOscDestination(controller)];
  return defaults.some((destination) => destination?.id === id) ? undefined : id;
}

/** The user's name for `destination`, or else the name of its port. */
export function getDestinationName(destination: Destination): string {
  if (destination.name !== undefined) return destination.name;
  if (destination.protocol === 'osc') return 'OSC';
  return destination.midiOutPortName ?? destination.midiInPortName ?? 'MIDI';
}

/** True when an event has a choice: `protocol`, or else either protocol, has several destinations. */
export function hasSeveralDestinations(
  { destinations }: DestinationOwner,
  protocol?: DestinationProtocol
): boolean {
  const protocols = destinations
    .filter(({ id }) => id !== NOTE_DESTINATION_ID && id !== EXTENDER_DESTINATION_ID)
    .map((destination) => destination.protocol)
    .filter((candidate) => protocol === undefined || candidate === protocol);
  return new Set(protocols).size < protocols.length;
}

function pickSettings(settings: DestinationSettings, protocol: DestinationProtocol): object {
  const { shape } = protocol === 'midi' ? midiDestinationSchema : oscDestinationSchema;
  return Object.fromEntries(Object.entries(settings).filter(([field]) => field in shape));
}

/**
 * Applies `settings` to the destination with `destinationId`. Without an id, each field goes to the
 * default destination of its protocol. A first OSC destination is added when `settings` needs one.
 */
export function configureDestination(
  controller: Controller,
  settings: DestinationSettings,
  destinationId?: string
): Controller {
  const needsOscDestination =
    destinationId === undefined &&
    !getOscDestination(controller) &&
    Object.keys(settings).some((field) => !(field in midiDestinationSchema.shape));
  const destinations = needsOscDestination
    ? [...controller.destinations, createDestination('osc')]
    : controller.destinations;
  const targetIds = destinationId
    ? [destinationId]
    : [getMidiDestination(controller).id, getOscDestination({ destinations })?.id];
  return {
    ...controller,
    destinations: destinations.map((destination) =>
      targetIds.includes(destination.id)
        ? { ...destination, ...pickSettings(settings, destination.protocol) }
        : destination
    ),
  };
}

/** Replaces the destination that has the id of `destination`, or else appends it. */
export function putDestination(controller: Controller, destination: Destination): Controller {
  const { destinations } = controller;
  return {
    ...controller,
    destinations: destinations.some(({ id }) => id === destination.id)
      ? destinations.map((other) => (other.id === destination.id ? destination : other))
      : [...destinations, destination],
  };
}

/** The DAW or clip host of a controller that uses a control surface protocol. */
export function isHostDestination(controller: Controller, destination: Destination): boolean {
  return (
    CONTROLLER_TYPES[controller.type].hasHost &&
    (destination === getMidiDestination(controller) || destination.id === EXTENDER_DESTINATION_ID)
  );
}

export function isHostEvent(controller: Controller, event: ControlEvent): boolean {
  const destination = getEventDestination(controller, event);
  return destination !== undefined && isHostDestination(controller, destination);
}

/** False while `controller` has at most one port pair and one OSC host, and has named neither. */
export function hasAddedDestinations(controller: DestinationOwner): boolean {
  return hasSeveralDestinations(controller) || controller.destinations.some(({ name }) => name);
}

/** Appends a destination named "Device 2" or so. At MAX_DESTINATION_COUNT, returns `controller`. */
export function addDestination(
  controller: Controller,
  protocol: DestinationProtocol,
  id: string
): Controller {
  const { destinations } = controller;
  if (destinations.length >= MAX_DESTINATION_COUNT) return controller;
  const name = createUniqueName('Device', ['Device', ...destinations.map(getDestinationName)]);
  return putDestination(controller, { ...createDestination(protocol, id), name });
}

/** A host's first port pair and the last MIDI destination stay. */
export function canRemoveDestination(controller: Controller, destination: Destination): boolean {
  if (destination.protocol === 'osc') return true;
  const isRequired =
    isHostDestination(controller, destination) && destination === getMidiDestination(controller);
  return !isRequired && listMidiDestinations(controller).length > 1;
}

export function removeDestination(controller: Controller, destinationId: string): Controller {
  const destinations = controller.destinations.filter(
    (destination) =>
      destination.id !== destinationId || !canRemoveDestination(controller, destination)
  );
  return { ...controller, destinations };
}

/** Permission to use the network is given on this phone or tablet by its user, never by a file. */
export function revokeNetworkAccess(controller: Controller): Controller {
  const destinations = controller.destinations.map((destination) => {
    const revoked = { ...destination };
    if (revoked.protocol === 'midi') {
      delete revoked.isNetworkMidiEnabled;
    } else {
      delete revoked.isOscEnabled;
      delete revoked.oscAcceptsAnyHost;
    }
    return revoked;
  });
  return { ...controller, destinations };
}
