import type { SessionStatus } from './sessionStatus';
import { hasSameAddress, type NetworkPeer, type PeerAddress } from '../peers';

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

/** Merges remembered and nearby sessions by name, without this device's own. */
export function listSessionEntries(sources: SessionSources): SessionListEntry[] {
  const { peers, sessions, localAddresses = [], localPort } = sources;
  const nearbySessions = sources.nearbySessions.filter(
    ({ host, port }) => port !== localPort || !localAddresses.includes(host)
  );
  const matchedSessions = new Set<PeerAddress | undefined>();
  const rememberedEntries = peers.map((peer) => {
    const nearby =
      nearbySessions.find((session) => hasSameAddress(session, peer)) ??
      nearbySessions.find((session) => session.name === peer.name);
    matchedSessions.add(nearby);
    const status = sessions.get(peer.id);
    const address = nearby && status?.state !== 'connected' ? { ...nearby, name: peer.name } : peer;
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
