import type { CancelTimer, Clock } from '@/core/common/clock';
import { createPeerName, type NetworkPeer, type PeerAddress } from '../peers';
import type { SocketAddress, UdpNetwork } from '../udp';
import type { PortProvider } from '../../ports';
import { createInvitationQueue } from './invitationQueue';
import type { SessionStatus } from './sessionStatus';
import { decodeRtpPacket } from '@/core/protocols/rtpMidi/rtpPacket';
import {
  decodeSessionPacket,
  encodeSessionPacket,
  type HandshakePacket,
} from '@/core/protocols/rtpMidi/sessionPackets';
import { createSessionRegistry } from './sessionRegistry';
import { closeSocketPair, openSocketPair, type SocketPair, type SocketRole } from './socketPair';

const REOPEN_AFTER_CLOSE_MS = 200;
const REOPEN_AFTER_FAILURE_MS = 2_000;

export interface EndpointState {
  /** The control port. Undefined while the sockets are closed. */
  localPort: number | undefined;
  /** `unreachable`: the system refused to send, and nothing has arrived since. */
  socketFailure: 'openFailed' | 'unreachable' | undefined;
  /** By peer id. */
  sessions: ReadonlyMap<string, SessionStatus>;
  /** Unknown computers that wait for the user's consent. */
  inviters: PeerAddress[];
}

export interface EndpointOptions {
  network: UdpNetwork;
  clock: Clock;
  localName: string;
  /** The peer to accept an invitation as. Undefined: the user is asked. */
  findTrustedPeer: (inviter: PeerAddress) => NetworkPeer | undefined;
  onChange?: (state: EndpointState) => void;
}

/** An RTP-MIDI participant: one pair of sockets, and a session with each peer. */
export interface RtpMidiEndpoint {
  portProvider: PortProvider;
  getState: () => EndpointState;
  /** Datagrams that were malformed, duplicated, late or from no known session. */
  getDroppedCount: () => number;
  /** Opens the sockets, and keeps them open until `stop`. */
  start: () => Promise<void>;
  stop: () => void;
  join: (peer: NetworkPeer) => void;
  leave: (peerId: string) => void;
  acceptInvitation: (inviter: PeerAddress, peer: NetworkPeer) => void;
  declineInvitation: (inviter: PeerAddress) => void;
  /** Call on return from the background, where timers stop and sockets may be closed. */
  resume: () => void;
}

export function createRtpMidiEndpoint(options: EndpointOptions): RtpMidiEndpoint {
  const { network, clock, localName } = options;
  let sockets: SocketPair | undefined;
  let opening: Promise<void> | undefined;
  let isStarted = false;
  let socketFailure: EndpointState['socketFailure'];
  let droppedCount = 0;
  let cancelReopen: CancelTimer | undefined;

  const publishState = (): void => options.onChange?.(getState());
  const invitations = createInvitationQueue(clock, publishState);
  const registry = createSessionRegistry({
    clock,
    localName,
    resolveHost: (host) => network.resolveHost(host),
    sendDatagram: (role, bytes, destination) => sockets?.[role].send(bytes, destination),
    onStatusChange: publishState,
  });

  function getState(): EndpointState {
    const sessions = registry.listSessions();
    return {
      localPort: sockets?.control.localPort,
      socketFailure,
      sessions: new Map(sessions.map((session) => [session.getPeer().id, session.getStatus()])),
      inviters: invitations.listInviters(),
    };
  }

  function setSocketFailure(failure: EndpointState['socketFailure']): void {
    if (failure === socketFailure) return;
    socketFailure = failure;
    publishState();
  }

  function sendRejection({ token }: HandshakePacket, { host, port }: SocketAddress): void {
    const packet = encodeSessionPacket({ type: 'reject', token, ssrc: 0, name: '' });
    sockets?.control.send(packet, { host, port });
  }

  function receiveInvitation(packet: HandshakePacket, sender: SocketAddress): void {
    const inviter = { ...sender, name: createPeerName(packet.name, sender) };
    const peer = options.findTrustedPeer(inviter);
    if (peer) registry.getOrCreateSession(peer).accept(peer, packet, sender);
    else if (!invitations.add(inviter, packet)) sendRejection(packet, sender);
  }

  /** Returns false when the datagram is dropped. */
  function routeDatagram(role: SocketRole, bytes: Uint8Array, sender: SocketAddress): boolean {
    const packet = (role === 'data' && decodeRtpPacket(bytes)) || decodeSessionPacket(bytes);
    if (!packet || !sockets) return false;
    setSocketFailure(undefined);
    const owner = registry.listSessions().find((session) => session.ownsPacket(packet, sender));
    if (owner) return owner.receivePacket(role, packet, sender);
    if (packet.type !== 'invite' || role !== 'control') return false;
    receiveInvitation(packet, sender);
    return true;
  }

  function closeSockets(): void {
    cancelReopen?.();
    if (sockets) closeSocketPair(sockets);
    sockets = undefined;
  }

  function scheduleReopen(delayMs: number): void {
    closeSockets();
    cancelReopen = clock.startTimer(() => void ensureSockets(), delayMs);
  }

  function handleSocketError(reason: 'unreachable' | 'closed'): void {
    if (!sockets) return;
    if (reason === 'unreachable') return setSocketFailure(reason);
    scheduleReopen(REOPEN_AFTER_CLOSE_MS);
    for (const session of registry.listSessions()) {
      if (session.getStatus().state === 'connected') session.join(session.getPeer());
    }
    publishState();
  }

  async function openSockets(): Promise<void> {
    sockets = await openSocketPair(network, {
      onDatagram(role, bytes, sender) {
        if (!routeDatagram(role, bytes, sender)) droppedCount++;
      },
      onError: handleSocketError,
    });
    opening = undefined;
    if (!isStarted) return closeSockets();
    socketFailure = sockets ? undefined : 'openFailed';
    if (sockets) for (const session of registry.listSessions()) session.resume();
    else scheduleReopen(REOPEN_AFTER_FAILURE_MS);
    publishState();
  }

  async function ensureSockets(): Promise<void> {
    if (!sockets) await (opening ??= openSockets());
  }

  return {
    portProvider: registry.portProvider,
    getState,
    getDroppedCount: () => droppedCount,
    start() {
      isStarted = true;
      return ensureSockets();
    },
    stop() {
      isStarted = false;
      for (const session of registry.listSessions()) registry.removeSession(session.getPeer().id);
      invitations.clear();
      closeSockets();
      socketFailure = undefined;
      publishState();
    },
    join: (peer) => registry.getOrCreateSession(peer).join(peer),
    leave: registry.removeSession,
    acceptInvitation(inviter, peer) {
      const packet = invitations.resolve(inviter, true);
      if (packet) registry.getOrCreateSession(peer).accept(peer, packet, inviter);
    },
    declineInvitation(inviter) {
      const packet = invitations.resolve(inviter, false);
      if (packet) sendRejection(packet, inviter);
    },
    resume() {
      if (!isStarted) return;
      if (!sockets) return void ensureSockets();
      setSocketFailure(undefined);
      for (const session of registry.listSessions()) session.resume();
    },
  };
}
