import type { Controller } from '@/core/document/documentSchema';
import { getOscEndpoint, getPortReference, isPortAllowed } from './controllerPorts';
import type { RuntimeStatus } from './controllerRuntime';
import { combineStatuses } from './createMidiPort';
import { findPort } from './matchPort';
import type { PortInfo, PortStatus } from './ports';

export interface ConnectionSummary {
  status: PortStatus | 'preempted';
  /** For the user: the port's name, or what is wrong. */
  text: string;
}

/** Without `runtimeStatus` the controller is not running, and a present port counts as connected. */
export function summarizeConnection(
  controller: Controller,
  runtimeStatus: RuntimeStatus | undefined,
  ports: readonly PortInfo[]
): ConnectionSummary {
  if (runtimeStatus?.isPreempted) return { status: 'preempted', text: 'Port in use' };
  const reference =
    getPortReference(controller, 'midiOut') ?? getPortReference(controller, 'midiIn');
  const oscHost = getOscEndpoint(controller)?.host;
  const name = reference?.name ?? (oscHost && `OSC ${oscHost}`);
  if (name === undefined) return { status: 'closed', text: 'No port' };

  const allowedPorts = ports.filter((port) => isPortAllowed(controller, port));
  const idleStatus = reference && (findPort(reference, allowedPorts) ? 'connected' : 'lost');
  const status = runtimeStatus
    ? combineStatuses([runtimeStatus.midi, runtimeStatus.osc])
    : (idleStatus ?? 'closed');
  return { status, text: status === 'lost' ? 'Port lost' : name };
}
