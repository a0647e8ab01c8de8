import type { CancelTimer, Clock } from '@/core/common/clock';
import type { NetworkPeer } from '../peers';
import type { SocketAddress, UdpNetwork } from '../udp';
import { createPeerConnection, createRandomUint32, type PeerConnection } from './peerConnection';
import type { RtpMidiPacket } from '@/core/protocols/rtpMidi/rtpPacket';
import {
  encodeSessionPacket,
  type HandshakePacket,
  type SessionPacket,
} from '@/core/protocols/rtpMidi/sessionPackets';
import type { SessionFailure, SessionStatus } from './sessionStatus';
import type { SocketRole } from './socketPair';

const INVITE_INTERVAL_MS = 1_000;
const MAX_INVITE_COUNT = 5;
const DATA_INVITATION_TIMEOUT_MS = 5_500;
const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 10_000;

export interface PeerSessionOptions {
  clock: Clock;
  resolveHost: UdpNetwork['resolveHost'];
  localName: string;
  sendDatagram: (role: SocketRole, bytes: Uint8Array, destination: SocketAddress) => void;
  /**
   * Releases that the peer has not confirmed, sent after the next handshake. A drop is detected
   * seconds late, and a Note Off sent in that time would leave its note stuck.
   */
  pendingReleases: Uint8Array[];
  onMessage: (message: Uint8Array) => void;
  onStatusChange: () => void;
}

/** The session with one peer, in either role. It reconnects until it is ended or refused. */
export interface PeerSession {
  getPeer: () => NetworkPeer;
  getStatus: () => SessionStatus;
  /** Starts over as the initiator. */
  join: (peer: NetworkPeer) => void;
  /** Starts over as the responder to `invitation`, which arrived on the control port. */
  accept: (peer: NetworkPeer, invitation: HandshakePacket, sender: SocketAddress) => void;
  ownsPacket: (packet: SessionPacket | RtpMidiPacket, sender: SocketAddress) => boolean;
  /** Returns false when the packet is dropped. */
  receivePacket: (
    role: SocketRole,
    packet: SessionPacket | RtpMidiPacket,
    sender: SocketAddress
  ) => boolean;
  sendMessage: (message: Uint8Array) => void;
  /** Probes a connected peer, or invites an absent one without waiting for the backoff. */
  resume: () => void;
  end: () => void;
}

/** One handshake and the connection that follows it. */
interface Attempt {
  isInitiator: boolean;
  token: number;
  localSsrc: number;
  /** Known once the control port's handshake is complete. */
  remoteSsrc?: number;
  addresses: Record<SocketRole, SocketAddress>;
  connection?: PeerConnection;
}

function getAddresses({ host, port }: SocketAddress): Attempt['addresses'] {
  return { control: { host, port }, data: { host, port: port + 1 } };
}

/** Keeps two devices from inviting each other at the same moment every time. */
function addJitter(delayMs: number, maxJitterMs: number): number {
  return delayMs + Math.random() * maxJitterMs;
}

export function createPeerSession(
  initialPeer: NetworkPeer,
  options: PeerSessionOptions
): PeerSession {
  const { clock, sendDatagram, pendingReleases } = options;
  let peer = initialPeer;
  let status: SessionStatus = { state: 'joining' };
  let attempt: Attempt | undefined;
  let resolution: Promise<string | undefined> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;
  let cancelTimer: CancelTimer | undefined;

  function setStatus(nextStatus: SessionStatus): void {
    status = nextStatus;
    options.onStatusChange();
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function sendHandshake(current: Attempt, role: SocketRole, type: HandshakePacket['type']): void {
    const name = type === 'end' ? '' : options.localName;
    const packet = { type, token: current.token, ssrc: current.localSsrc, name };
    sendDatagram(role, encodeSessionPacket(packet), current.addresses[role]);
  }

  function discardAttempt(): void {
    cancelTimer?.();
    pendingReleases.push(...(attempt?.connection?.listUnconfirmedReleases() ?? []));
    attempt?.connection?.stop();
    attempt = undefined;
    resolution = undefined;
  }

  /** Sends BY, so that the peer does not list this device twice after the next handshake. */
  function endAttempt(): void {
    if (attempt?.remoteSsrc !== undefined) sendHandshake(attempt, 'control', 'end');
    discardAttempt();
  }

  function retryAfterBackoff(failure: SessionFailure): void {
    endAttempt();
    restartTimer(() => void startInviting(), addJitter(backoffMs, backoffMs / 2));
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    setStatus({ state: 'joining', failure });
  }

  function sendInvitation(current: Attempt, role: SocketRole, sentCount = 0): void {
    if (sentCount === MAX_INVITE_COUNT) {
      return retryAfterBackoff(role === 'control' ? 'noReply' : 'dataPortBlocked');
    }
    restartTimer(() => sendInvitation(current, role, sentCount + 1), INVITE_INTERVAL_MS);
    sendHandshake(current, role, 'invite');
  }

  async function startInviting(): Promise<void> {
    endAttempt();
    const currentResolution = options.resolveHost(peer.host).catch(() => undefined);
    resolution = currentResolution;
    const host = await currentResolution;
    if (resolution !== currentResolution) return;
    if (host === undefined) return retryAfterBackoff('hostNotFound');
    attempt = {
      isInitiator: true,
      token: createRandomUint32(),
      localSsrc: createRandomUint32(),
      addresses: getAddresses({ host, port: peer.port }),
    };
    sendInvitation(attempt, 'control');
  }

  function startConnection(current: Attempt): void {
    cancelTimer?.();
    current.connection = createPeerConnection({
      clock,
      ssrc: current.localSsrc,
      isInitiator: current.isInitiator,
      sendDatagram: (role, bytes) => sendDatagram(role, bytes, current.addresses[role]),
      onMessage: options.onMessage,
      onReady() {
        backoffMs = FIRST_BACKOFF_MS;
        for (const message of pendingReleases.splice(0)) current.connection?.sendMessage(message);
        setStatus({ state: 'connected', roundTripMs: status.roundTripMs });
      },
      onRoundTrip: (roundTripMs) => setStatus({ ...status, roundTripMs }),
      onTimeout: () =>
        retryAfterBackoff(status.state === 'connected' ? 'dropped' : 'dataPortBlocked'),
    });
  }

  function receiveHandshake(
    current: Attempt,
    role: SocketRole,
    packet: HandshakePacket,
    sender: SocketAddress
  ): void {
    if (packet.type === 'invite') {
      current.addresses[role] = sender;
      sendHandshake(current, role, 'accept');
      if (role === 'data' && !current.connection) startConnection(current);
    } else if (packet.type === 'end') {
      discardAttempt();
      // A computer that started the session also decides when it is over.
      if (current.isInitiator) retryAfterBackoff('dropped');
      else setStatus({ state: 'ended' });
    } else if (current.connection) {
      // A late answer to a repeated invitation.
    } else if (packet.type === 'reject') {
      endAttempt();
      setStatus({ state: 'ended', failure: 'refused' });
    } else if (role === 'control' && current.remoteSsrc === undefined) {
      current.remoteSsrc = packet.ssrc;
      // A computer with several addresses may answer from another one.
      current.addresses = getAddresses(sender);
      sendInvitation(current, 'data');
    } else if (role === 'data' && current.remoteSsrc !== undefined) {
      startConnection(current);
    }
  }

  function resetSession(nextPeer: NetworkPeer): void {
    endAttempt();
    peer = nextPeer;
    backoffMs = FIRST_BACKOFF_MS;
    setStatus({ state: 'joining' });
  }

  function join(nextPeer: NetworkPeer): void {
    resetSession(nextPeer);
    void startInviting();
  }

  function accept(
    nextPeer: NetworkPeer,
    { token, ssrc }: HandshakePacket,
    sender: SocketAddress
  ): void {
    // The peer has already discarded the earlier connection, and BY could end its new one.
    discardAttempt();
    resetSession(nextPeer);
    attempt = {
      isInitiator: false,
      token,
      localSsrc: createRandomUint32(),
      remoteSsrc: ssrc,
      addresses: getAddresses(sender),
    };
    // The peer may have stopped inviting while the user was deciding, or have accepted an
    // invitation that crossed its own.
    const timeoutMs = addJitter(DATA_INVITATION_TIMEOUT_MS, INVITE_INTERVAL_MS);
    restartTimer(() => void startInviting(), timeoutMs);
    sendHandshake(attempt, 'control', 'accept');
  }

  return {
    getPeer: () => peer,
    getStatus: () => status,
    join,
    accept,
    ownsPacket(packet, sender) {
      if (!attempt) return false;
      if (packet.type === 'accept' || packet.type === 'reject') {
        return attempt.isInitiator && packet.token === attempt.token;
      }
      return packet.ssrc === attempt.remoteSsrc && sender.host === attempt.addresses.control.host;
    },
    receivePacket(role, packet, sender) {
      if (!attempt) return false;
      if (!('token' in packet)) return attempt.connection?.receivePacket(packet) ?? false;
      const isNewHandshake =
        packet.type === 'invite' &&
        role === 'control' &&
        (attempt.isInitiator || packet.token !== attempt.token);
      if (isNewHandshake) accept(peer, packet, sender);
      else receiveHandshake(attempt, role, packet, sender);
      return true;
    },
    sendMessage: (message) => attempt?.connection?.sendMessage(message),
    resume() {
      if (attempt?.connection) attempt.connection.sendProbe();
      else if (status.state === 'joining') join(peer);
    },
    end() {
      endAttempt();
      setStatus({ state: 'ended' });
    },
  };
}
