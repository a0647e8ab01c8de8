import {
  getDestinationName,
  getMidiDestination,
  hasAddedDestinations,
} from '@/core/document/destinations/destinations';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import type { RuntimeStatus } from './controllerRuntime';
import {
  getOscEndpoint,
  getPortReference,
  isPortAllowed,
  listPortReferences,
} from './destinationPorts';
import { findPort } from './midi/matchPort';
import type { PortInfo, PortStatus } from './ports';
import type { DestinationStatus } from './routes/Route';

/** `unconfirmed`: OSC is being sent, and the address has never replied. */
export type ShownStatus = PortStatus | 'unconfirmed';

/** `connected` precedes `unconfirmed`, because many OSC hosts never reply. */
const STATUSES_BY_PRIORITY: readonly ShownStatus[] = ['connecting', 'connected', 'unconfirmed'];

const STATUS_TEXTS = {
  connecting: 'Connecting…',
  connected: 'Connected',
  unconfirmed: 'No reply yet',
};
const PROTOCOL_STATUS_TEXTS = {
  midi: { closed: 'No port', lost: 'Missing' },
  osc: { closed: 'Off', lost: 'Not working' },
};

export interface ConnectionSummary {
  status: ShownStatus | 'preempted';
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
  return listPortReferences(destination).at(-1)?.name;
}

export function getShownStatus(destinationStatus: DestinationStatus | undefined): ShownStatus {
  const { status = 'closed', hasReply } = destinationStatus ?? {};
  return status === 'connected' && hasReply === false ? 'unconfirmed' : status;
}

/** Without `runtimeStatus` the controller is not running, and a present port counts as connected. */
function getDestinationStatus(
  controller: Controller,
  destination: Destination,
  runtimeStatus: RuntimeStatus | undefined,
  ports: readonly PortInfo[]
): ShownStatus {
  if (runtimeStatus) return getShownStatus(runtimeStatus.destinations.get(destination.id));
  if (destination.protocol === 'osc') return 'closed';
  const reference = listPortReferences(destination).at(-1);
  if (!reference) return 'closed';
  const allowedPorts = ports.filter((port) => isPortAllowed(controller, destination, port));
  return findPort(reference, allowedPorts) ? 'connected' : 'lost';
}

function findBusyPort(destination: Destination, ports: readonly PortInfo[]): PortInfo | undefined {
  const reference = destination.protocol === 'midi' && getPortReference(destination, 'midiOut');
  const port = reference ? findPort(reference, ports) : undefined;
  return port?.isBusy ? port : undefined;
}

export function summarizeDestination(
  controller: Controller,
  destination: Destination,
  runtimeStatus: RuntimeStatus | undefined,
  ports: readonly PortInfo[]
): ConnectionSummary {
  if (runtimeStatus?.isPreempted && !runtimeStatus.destinations.has(destination.id)) {
    return { status: 'preempted', text: 'In use' };
  }
  const status = getDestinationStatus(controller, destination, runtimeStatus, ports);
  if (status === 'lost' && findBusyPort(destination, ports))
    return { status, text: 'In another app' };
  return {
    status,
    text: { ...STATUS_TEXTS, ...PROTOCOL_STATUS_TEXTS[destination.protocol] }[status],
  };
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
  const getStatus = (destination: Destination): ShownStatus =>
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
  const busyPort = lost.length === 1 && lost[0] && findBusyPort(lost[0], ports);
  if (busyPort) {
    const text = `${busyPort.name} is in use by another app`;
    return { status: 'lost', text, unavailableDestinations: lost };
  }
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
  const statuses = assigned.map(getStatus);
  const hasAddedDevices = assigned.length > 1 && hasAddedDestinations(controller);
  return {
    status: STATUSES_BY_PRIORITY.find((status) => statuses.includes(status)) ?? 'closed',
    text: hasAddedDevices ? nameDestinations(assigned) : (getTargetName(first) ?? ''),
    unavailableDestinations: [],
  };
}
