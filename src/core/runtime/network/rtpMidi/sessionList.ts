import { isRetrying, type SessionStatus } from './sessionStatus';
import {
  findPeerOnHost,
  hasSameAddress,
  hasSameHost,
  type NetworkPeer,
  type PeerAddress,
} from '../peers';

/** One row of the list of network sessions. */
export interface SessionListEntry {
  /** Where Join sends its invitation. */
  address: PeerAddress;
  /** Undefined for a session that was found but never joined or allowed. */
  peer: NetworkPeer | undefined;
  status: SessionStatus | undefined;
  isNearby: boolean;
}

export interface SessionSources {
  peers: readonly NetworkPeer[];
  nearbySessions: readonly PeerAddress[];
  sessions: ReadonlyMap<string, SessionStatus>;
  localAddresses: readonly string[] | undefined;
  localPort: number | undefined;
}

/**
 * Nearby sessions that have the name of a peer that does not answer, on another host. Anyone can
 * announce a name, so only the user can say that the peer has moved there.
 */
export function listMovedSessions(
  sources: Pick<SessionSources, 'peers' | 'nearbySessions' | 'sessions'> & {
    declinedSessions: readonly PeerAddress[];
  }
): PeerAddress[] {
  const { peers, nearbySessions, sessions, declinedSessions } = sources;
  const silentPeers = peers.filter((peer) => isRetrying(sessions.get(peer.id)));
  return nearbySessions.filter(
    (session) =>
      silentPeers.some((peer) => peer.name === session.name && !hasSameHost(peer, session)) &&
      !declinedSessions.some((declined) => hasSameAddress(declined, session))
  );
}

/** Merges remembered and nearby sessions of one computer, without this device's own. */
export function listSessionEntries(sources: SessionSources): SessionListEntry[] {
  const { peers, sessions, localAddresses = [], localPort } = sources;
  const nearbySessions = sources.nearbySessions.filter(
    ({ host, port }) => port !== localPort || !localAddresses.includes(host)
  );
  const matchedSessions = new Set<PeerAddress | undefined>();
  const rememberedEntries = peers.map((peer) => {
    const status = sessions.get(peer.id);
    const isConnected = status?.state === 'connected';
    // A computer with several interfaces may be connected on another address than it announces.
    const nearby =
      findPeerOnHost(nearbySessions, peer) ??
      nearbySessions.find((session) => isConnected && session.name === peer.name);
    matchedSessions.add(nearby);
    const address = nearby && !isConnected ? { ...peer, port: nearby.port } : peer;
    return { address, peer, status, isNearby: nearby !== undefined };
  });
  const newEntries = nearbySessions
    .filter((session) => !matchedSessions.has(session))
    .map((address) => ({ address, peer: undefined, status: undefined, isNearby: true }));
  // A row keeps its position when it is joined, so the next tap does not land on another one.
  return [...rememberedEntries, ...newEntries].sort((first, second) =>
    first.address.name.localeCompare(second.address.name)
  );
}

/** The peers that are being invited, or that refused. */
export function listUnconnectedPeers(
  peers: SessionSources['peers'],
  sessions: SessionSources['sessions']
): NetworkPeer[] {
  return peers.filter(({ id }) => {
    const status = sessions.get(id);
    return status?.state === 'joining' || status?.failure !== undefined;
  });
}
