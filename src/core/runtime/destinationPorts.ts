import {
  createDestination,
  type DestinationSettings,
  isHostDestination,
  listMidiDestinations,
  NOTE_DESTINATION_ID,
  putDestination,
  removeDestination,
} from '@/core/document/destinations/destinations';
import type {
  MidiDestination,
  OscDestination,
} from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import type { OscEndpoint, PortInfo, PortReference } from './ports';

export const PORT_ROLES = ['midiIn', 'midiOut'] as const;
export type PortRole = (typeof PORT_ROLES)[number];

export function supportsRole(port: PortInfo, role: PortRole): boolean {
  return role === 'midiIn' ? port.hasInput : port.hasOutput;
}

export function getPortReference(
  destination: MidiDestination,
  role: PortRole
): PortReference | undefined {
  const id = destination[`${role}Port`];
  if (id === undefined) return undefined;
  return { id, name: destination[`${role}PortName`] ?? id, kind: destination[`${role}PortKind`] };
}

/** The input's reference, then the output's, where they are set. */
export function listPortReferences(destination: MidiDestination): PortReference[] {
  return PORT_ROLES.flatMap((role) => getPortReference(destination, role) ?? []);
}

/** Whether both units of a 16-strip surface have one port for `role`, so a DAW would see one unit. */
export function sharesHostPort(
  controller: Controller,
  destination: MidiDestination,
  role: PortRole
): boolean {
  const portId = destination[`${role}Port`];
  const units = listMidiDestinations(controller).filter(
    (other) => isHostDestination(controller, other) && other[`${role}Port`] === portId
  );
  return portId !== undefined && units.length > 1 && units.includes(destination);
}

/** The settings that assign `port` to `role`, or clear the role. Choosing a network port allows it. */
export function createPortAssignment(
  role: PortRole,
  port: PortInfo | undefined
): DestinationSettings {
  return {
    [`${role}Port`]: port?.id,
    [`${role}PortName`]: port?.name,
    [`${role}PortKind`]: port?.kind,
    ...(port?.kind === 'network' && { isNetworkMidiEnabled: true }),
  };
}

/** Gives a grid controller a separate output for Note mode. An undefined `port` removes it. */
export function setNoteOutput(controller: Controller, port: PortInfo | undefined): Controller {
  if (!port) return removeDestination(controller, NOTE_DESTINATION_ID);
  return putDestination(controller, {
    ...createDestination('midi', NOTE_DESTINATION_ID),
    ...createPortAssignment('midiOut', port),
  });
}

/**
 * Whether `destination` may open `port`. The port of another destination is never a match for a
 * similar name: an absent "Synth 2" must not be replaced by "Synth".
 */
export function isPortAllowed(
  controller: Controller,
  destination: MidiDestination,
  port: PortInfo
): boolean {
  if (port.kind === 'network' && destination.isNetworkMidiEnabled !== true) return false;
  const isChosen = listPortReferences(destination).some(
    ({ id, name }) => id === port.id || name === port.name
  );
  if (isChosen) return true;
  return !listMidiDestinations(controller)
    .flatMap(listPortReferences)
    .some(({ name }) => name === port.name);
}

export function getOscEndpoint(destination: OscDestination | undefined): OscEndpoint | undefined {
  if (!destination?.isOscEnabled) return undefined;
  const { oscHost, oscPort, oscReceivePort, oscAcceptsAnyHost } = destination;
  if (oscHost === undefined || oscPort === undefined) return undefined;
  return {
    host: oscHost,
    sendPort: oscPort,
    receivePort: oscReceivePort,
    acceptsAnyHost: oscAcceptsAnyHost === true,
  };
}
