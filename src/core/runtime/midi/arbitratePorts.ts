import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import { getPortReference, PORT_ROLES, supportsRole } from '../destinationPorts';
import { findPort } from './matchPort';
import type { PortInfo } from '../ports';

export interface PortClaimant {
  /** The destinations whose ports no other claimant may use at the same time. */
  listExclusiveDestinations: () => MidiDestination[];
  setPreempted: (isPreempted: boolean) => void;
}

/** Resolves each reference first, because a replugged port can have a new id. */
function listClaimKeys(destination: MidiDestination, ports: readonly PortInfo[]): string[] {
  return PORT_ROLES.flatMap((role) => {
    const reference = getPortReference(destination, role);
    if (!reference) return [];
    const candidates = ports.filter((port) => supportsRole(port, role));
    return `${role} ${(findPort(reference, candidates) ?? reference).id}`;
  });
}

/** Preempts each of `claimants` that needs a port which an earlier one holds. */
export function arbitratePorts(
  claimants: readonly PortClaimant[],
  ports: readonly PortInfo[]
): void {
  const heldKeys = new Set<string>();
  for (const claimant of claimants) {
    const keys = claimant
      .listExclusiveDestinations()
      .flatMap((destination) => listClaimKeys(destination, ports));
    const isPreempted = keys.some((key) => heldKeys.has(key));
    claimant.setPreempted(isPreempted);
    if (!isPreempted) for (const key of keys) heldKeys.add(key);
  }
}
