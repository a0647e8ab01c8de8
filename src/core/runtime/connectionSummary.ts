import { getDestinationName, getMidiDestination } from '@/core/document/destinations';
import type { Destination } from '@/core/document/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import type { RuntimeStatus } from './controllerRuntime';
import { combineStatuses } from './createMidiPort';
import { getOscEndpoint, getPortReference, isPortAllowed } from './destinationPorts';
import { findPort } from './matchPort';
import type { PortInfo, PortStatus } from './ports';

export interface ConnectionSummary {
  status: PortStatus | 'preempted';
  /** For the user: the port's name, or what is wrong. */
  text: string;
}

export interface ControllerSummary extends ConnectionSummary {
  /** The destinations that `text` reports as lost or as having no port. */
  unavailableDestinations: Destination[];
}

/** The name of the port or host. Undefined while `destination` has no port, or is turned off. */
export function getTargetName(destination: Destination): string | undefined {
  if (destination.protocol === 'osc') {
    const endpoint = getOscEndpoint(destination);
    return endpoint && `OSC ${endpoint.host}`;
  }
  return (getPortReference(destination, 'midiOut') ?? getPortReference(destination, 'midiIn'))
    ?.name;
}

/** Without `runtimeStatus` the controller is not running, and a present port counts as connected. */
export function getDestinationStatus(
  controller: Controller,
  destination: Destination,
  runtimeStatus: RuntimeStatus | undefined,
  ports: readonly PortInfo[]
): PortStatus {
  if (runtimeStatus) return runtimeStatus.destinations.get(destination.id)?.status ?? 'closed';
  if (destination.protocol === 'osc') return 'closed';
  const reference =
    getPortReference(destination, 'midiOut') ?? getPortReference(destination, 'midiIn');
  if (!reference) return 'closed';
  const allowedPorts = ports.filter((port) => isPortAllowed(controller, destination, port));
  return findPort(reference, allowedPorts) ? 'connected' : 'lost';
}

function nameDestinations(destinations: readonly Destination[]): string {
  const [first] = destinations;
  return first && destinations.length === 1
    ? getDestinationName(first)
    : `${destinations.length} devices`;
}

export function summarizeConnection(
  controller: Controller,
  runtimeStatus: RuntimeStatus | undefined,
  ports: readonly PortInfo[]
): ControllerSummary {
  if (runtimeStatus?.isPreempted) {
    return { status: 'preempted', text: 'Port in use', unavailableDestinations: [] };
  }
  const getStatus = (destination: Destination): PortStatus =>
    getDestinationStatus(controller, destination, runtimeStatus, ports);
  const hasTarget = (destination: Destination): boolean => getTargetName(destination) !== undefined;
  const assigned = controller.destinations.filter(hasTarget);
  // A destination without a name was never added by the user, so it need not have a port.
  const unassigned = controller.destinations.filter(
    (destination) => destination.name !== undefined && !hasTarget(destination)
  );
  const lost = assigned.filter((destination) => getStatus(destination) === 'lost');
  const [first] = assigned;

  if (!first) return { status: 'closed', text: 'No port', unavailableDestinations: unassigned };
  if (lost.length > 0) {
    const isOnlyPort =
      assigned.length === 1 && first === getMidiDestination(controller) && !first.name;
    const text = `${isOnlyPort ? 'Port' : nameDestinations(lost)} lost`;
    return { status: 'lost', text, unavailableDestinations: lost };
  }
  if (unassigned.length > 0) {
    const text = `${nameDestinations(unassigned)} not set up`;
    return { status: 'closed', text, unavailableDestinations: unassigned };
  }
  const hasAddedDevices = assigned.length > 1 && assigned.some(({ name }) => name !== undefined);
  return {
    status: combineStatuses(assigned.map(getStatus)),
    text: hasAddedDevices ? nameDestinations(assigned) : (getTargetName(first) ?? ''),
    unavailableDestinations: [],
  };
}
