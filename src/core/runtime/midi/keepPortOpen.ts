import type { CancelTimer, Clock } from '@/core/common/clock';
import { findPort } from './matchPort';
import type { PortInfo, PortProvider, PortReference, PortStatus } from '../ports';

const REOPEN_DELAY_MS = 2_000;

export interface KeepPortOpenOptions<TConnection> {
  clock: Clock;
  listPorts: () => PortInfo[];
  /** A port that is not allowed still counts as a sibling, because it may be allowed later. */
  isPortAllowed: (port: PortInfo) => boolean;
  listSiblingIds?: PortProvider['listSiblingIds'];
  open: (portId: string) => Promise<TConnection>;
  onChange: () => void;
  /** Called before it leaves a port that is still present, while it can still use it. */
  onLeave?: () => void;
}

/** One direction of a MIDI port, kept open for as long as the referenced port is present. */
export interface ReopeningConnection<TConnection> {
  setReference: (reference: PortReference | undefined) => void;
  /** Call when the list of ports changed. */
  refreshPorts: () => void;
  getStatus: () => PortStatus;
  getConnection: () => TConnection | undefined;
  /** The ports that are known to be other devices than the referenced one. */
  getSiblingIds: () => ReadonlySet<string>;
}

export function keepPortOpen<TConnection extends { close: () => void }>(
  options: KeepPortOpenOptions<TConnection>
): ReopeningConnection<TConnection> {
  let reference: PortReference | undefined;
  let attempt: { portId: string } | undefined;
  let connection: TConnection | undefined;
  let status: PortStatus = 'closed';
  let cancelRetry: CancelTimer | undefined;
  // Ports seen beside the matched one are other devices: "Synth 2" must not replace "Synth 1".
  let siblingIds = new Set<string>();

  function setStatus(nextStatus: PortStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    options.onChange();
  }

  function closeConnection(): void {
    cancelRetry?.();
    connection?.close();
    connection = undefined;
    attempt = undefined;
  }

  async function openConnection(portId: string): Promise<void> {
    const currentAttempt = { portId };
    attempt = currentAttempt;
    setStatus('connecting');
    const opened = await options.open(portId).catch(() => undefined);
    if (attempt !== currentAttempt) {
      opened?.close();
    } else if (opened) {
      connection = opened;
      setStatus('connected');
    } else {
      attempt = undefined;
      cancelRetry = options.clock.startTimer(refreshPorts, REOPEN_DELAY_MS);
      setStatus('lost');
    }
  }

  function recordSiblings(ports: readonly PortInfo[], portId: string | undefined): void {
    const ids = new Set(ports.map(({ id }) => id));
    if (portId !== undefined && ids.delete(portId)) siblingIds = ids;
  }

  function followReference(ports: readonly PortInfo[]): void {
    const allowedPorts = ports.filter(options.isPortAllowed);
    const candidates = allowedPorts.filter(({ id }) => id === reference?.id || !siblingIds.has(id));
    const port = reference && findPort(reference, candidates);
    recordSiblings(ports, port?.id);
    if (port && port.id === attempt?.portId) return;
    if (allowedPorts.some(({ id }) => id === attempt?.portId)) options.onLeave?.();
    closeConnection();
    if (port) void openConnection(port.id);
    else setStatus(reference ? 'lost' : 'closed');
  }

  function refreshPorts(): void {
    const ports = options.listPorts();
    // First, so that a new port of the same name cannot make the one in use ambiguous.
    recordSiblings(ports, attempt?.portId);
    followReference(ports);
  }

  return {
    setReference(nextReference) {
      if (nextReference?.id !== reference?.id) {
        siblingIds = new Set(nextReference && options.listSiblingIds?.(nextReference.id));
      }
      reference = nextReference;
      followReference(options.listPorts());
    },
    refreshPorts,
    getStatus: () => status,
    getConnection: () => connection,
    getSiblingIds: () => siblingIds,
  };
}
