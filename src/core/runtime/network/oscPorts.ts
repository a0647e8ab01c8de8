import type { CancelTimer, Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { OscEndpoint, OscPort, OscProblem, PortStatus } from '../ports';
import { createSharedSockets, type SharedSockets, type SocketUser } from './sharedSockets';
import type { SocketAddress, UdpNetwork, UdpSocket } from './udp';

const REOPEN_DELAY_MS = 2_000;
const WARNING_DURATION_MS = 10_000;
const ADDRESS_START = '/'.charCodeAt(0);
const BUNDLE_START = '#'.charCodeAt(0);

export interface OscPortsOptions {
  network: UdpNetwork;
  clock: Clock;
}

export interface OscPorts {
  createOscPort: () => OscPort;
  /** Call on return from the background. Ports that are lost try again at once. */
  resume: () => void;
  /** Datagrams that were not OSC or came from a host that no port accepts. */
  getDroppedCount: () => number;
}

function getEndpointKey(endpoint: OscEndpoint): string {
  return [endpoint.host, endpoint.sendPort, endpoint.receivePort, endpoint.acceptsAnyHost].join();
}

/** A check of the framing only. The controller model decodes the content. */
function isOscFrame(bytes: Uint8Array): boolean {
  return bytes.length % 4 === 0 && (bytes[0] === ADDRESS_START || bytes[0] === BUNDLE_START);
}

interface Attempt {
  destination?: SocketAddress;
  socket?: UdpSocket;
  releaseSocket?: () => void;
}

function createPort(
  { network, clock }: OscPortsOptions,
  sockets: SharedSockets,
  pendingRetries: Set<() => void>
): OscPort {
  const messages = createListeners<[Uint8Array]>();
  const statusChanges = createListeners<[PortStatus]>();
  let endpoint: OscEndpoint | undefined;
  let attempt: Attempt = {};
  let status: PortStatus = 'closed';
  let problem: OscProblem | undefined;
  let hasReply = false;
  let cancelTimer: CancelTimer | undefined;

  function setStatus(nextStatus: PortStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    statusChanges.emit(status);
  }

  function setProblem(nextProblem: OscProblem | undefined): void {
    if (nextProblem?.type === problem?.type) return;
    problem = nextProblem;
    statusChanges.emit(status);
  }

  /** UDP never reports success, so a warning expires instead of being cleared. */
  function raiseWarning(warning: OscProblem): void {
    if (problem || status !== 'connected') return;
    setProblem(warning);
    cancelTimer = clock.startTimer(() => setProblem(undefined), WARNING_DURATION_MS);
  }

  function closeConnection(): void {
    cancelTimer?.();
    pendingRetries.delete(reopenConnection);
    attempt.releaseSocket?.();
    attempt = {};
  }

  function retryLater(cause: OscProblem | undefined): void {
    closeConnection();
    cancelTimer = clock.startTimer(reopenConnection, REOPEN_DELAY_MS);
    pendingRetries.add(reopenConnection);
    setProblem(cause);
    setStatus('lost');
  }

  const socketUser: SocketUser = {
    acceptDatagram(bytes, sender) {
      const isHostAccepted = endpoint?.acceptsAnyHost || sender.host === attempt.destination?.host;
      if (!isHostAccepted || !isOscFrame(bytes)) return false;
      if (!hasReply) {
        hasReply = true;
        statusChanges.emit(status);
      }
      messages.emit(bytes);
      return true;
    },
    onUnclaimed(bytes, { host }) {
      if (isOscFrame(bytes)) raiseWarning({ type: 'foreignHost', host });
    },
    onError: (reason) =>
      reason === 'closed' ? retryLater(undefined) : raiseWarning({ type: reason }),
  };

  async function openConnection({ host, sendPort, receivePort = 0 }: OscEndpoint): Promise<void> {
    const current = attempt;
    const address = await network.resolveHost(host).catch(() => undefined);
    if (attempt !== current) return;
    if (address === undefined) return retryLater({ type: 'hostNotFound' });
    current.destination = { host: address, port: sendPort };
    // Sending from the receive socket serves hosts that answer to the sender's port.
    const { opening, release } = sockets.acquire(receivePort, socketUser);
    current.releaseSocket = release;
    current.socket = await opening;
    if (attempt !== current) return;
    if (!current.socket) return retryLater({ type: 'portInUse' });
    setProblem(undefined);
    setStatus('connected');
  }

  function reopenConnection(): void {
    closeConnection();
    if (endpoint) void openConnection(endpoint);
  }

  function setEndpoint(nextEndpoint: OscEndpoint | undefined): void {
    setProblem(undefined);
    hasReply = false;
    endpoint = nextEndpoint;
    reopenConnection();
    setStatus(endpoint ? 'connecting' : 'closed');
  }

  return {
    open(nextEndpoint) {
      const isSame = endpoint && getEndpointKey(endpoint) === getEndpointKey(nextEndpoint);
      if (!isSame) setEndpoint(nextEndpoint);
    },
    close: () => setEndpoint(undefined),
    send(bytes) {
      if (attempt.destination) attempt.socket?.send(bytes, attempt.destination);
    },
    isOutputOpen: () => status === 'connected',
    onMessage: messages.subscribe,
    onStatus: statusChanges.subscribe,
    getStatus: () => status,
    getProblem: () => problem,
    hasReply: () => hasReply,
  };
}

/** Creates OSC ports over UDP. Ports with the same receive port share one socket. */
export function createOscPorts(options: OscPortsOptions): OscPorts {
  const sockets = createSharedSockets(options.network);
  const pendingRetries = new Set<() => void>();
  return {
    createOscPort: () => createPort(options, sockets, pendingRetries),
    resume: () => [...pendingRetries].forEach((retry) => retry()),
    getDroppedCount: sockets.getUnclaimedCount,
  };
}
