import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import {
  getPortReference,
  isPortAllowed,
  PORT_ROLES,
  type PortRole,
  supportsRole,
} from '../destinationPorts';
import { listMatchingPorts } from './matchPort';
import type { PortInfo, PortKind, PortProvider, PortReference } from '../ports';

/** A port that a destination is set to and does not have. */
export interface MissingPort {
  reference: PortReference;
  kind: PortKind;
  roles: PortRole[];
  /** Present ports with a similar name, among which the user has to choose. */
  candidates: PortInfo[];
}

export interface PortChoices {
  /** The port that each role is set to: the present one that matches, or else the missing one. */
  portIds: Partial<Record<PortRole, string>>;
  missingPorts: MissingPort[];
}

/** `isLost` is the runtime's status. It has then refused any port that matches by name only. */
export function resolvePortChoices(
  controller: Controller,
  destination: MidiDestination,
  ports: readonly PortInfo[],
  isLost: boolean,
  listSiblingIds: PortProvider['listSiblingIds']
): PortChoices {
  const choices: PortChoices = { portIds: {}, missingPorts: [] };
  for (const role of PORT_ROLES) {
    const reference = getPortReference(destination, role);
    if (!reference) continue;
    const candidates = listMatchingPorts(
      reference,
      ports.filter(
        (port) => supportsRole(port, role) && isPortAllowed(controller, destination, port)
      )
    );
    // As in `keepPortOpen`, a port that was present beside the referenced one is no match.
    const siblingIds = listSiblingIds?.(reference.id) ?? [];
    const matches = candidates.filter(({ id }) => id === reference.id || !siblingIds.includes(id));
    const match = matches.length === 1 ? matches[0] : undefined;
    const isPresent = match !== undefined && (match.id === reference.id || !isLost);
    choices.portIds[role] = isPresent ? match.id : reference.id;
    if (isPresent) continue;
    const missing = choices.missingPorts.find((port) => port.reference.id === reference.id);
    const kind = reference.kind ?? 'wired';
    if (missing) missing.roles.push(role);
    else choices.missingPorts.push({ reference, kind, roles: [role], candidates });
  }
  return choices;
}
