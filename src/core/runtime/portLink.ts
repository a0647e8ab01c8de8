import type { CancelTimer, Clock } from '../common/clock';
import { findPort } from './matchPort';
import type { PortInfo, PortReference, PortStatus } from './ports';

const REOPEN_DELAY_MS = 2_000;

export interface PortLinkOptions<TConnection> {
  clock: Clock;
  listCandidates: () => PortInfo[];
  open: (portId: string) => Promise<TConnection>;
  onChange: () => void;
}

/** One direction of a MIDI port, kept open for as long as the referenced port is present. */
export interface PortLink<TConnection> {
  setReference: (reference: PortReference | undefined) => void;
  /** Call when the list of ports changed. */
  refresh: () => void;
  getStatus: () => PortStatus;
  getConnection: () => TConnection | undefined;
}

export function createPortLink<TConnection extends { close: () => void }>(
  options: PortLinkOptions<TConnection>
): PortLink<TConnection> {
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

  function disconnect(): void {
    cancelRetry?.();
    connection?.close();
    connection = undefined;
    attempt = undefined;
  }

  async function connect(portId: string): Promise<void> {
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
      cancelRetry = options.clock.startTimer(refresh, REOPEN_DELAY_MS);
      setStatus('lost');
    }
  }

  function refresh(): void {
    const ports = options.listCandidates();
    const candidates = ports.filter(({ id }) => id === reference?.id || !siblingIds.has(id));
    const port = reference && findPort(reference, candidates);
    if (port) siblingIds = new Set(ports.filter((other) => other !== port).map(({ id }) => id));
    if (port && port.id === attempt?.portId) return;
    disconnect();
    if (port) void connect(port.id);
    else setStatus(reference ? 'lost' : 'closed');
  }

  return {
    setReference(nextReference) {
      if (nextReference?.id !== reference?.id) siblingIds = new Set();
      reference = nextReference;
      refresh();
    },
    refresh,
    getStatus: () => status,
    getConnection: () => connection,
  };
}
