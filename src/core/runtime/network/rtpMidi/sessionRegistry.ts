import { createListeners } from '@/core/common/listeners';
import { createPeerPort, getPeerPortId, type NetworkPeer } from '../peers';
import type { PortInfo, PortProvider } from '../../ports';
import { createPeerSession, type PeerSession, type PeerSessionOptions } from './peerSession';

/** One session for each peer. The connected ones are MIDI ports. */
export interface SessionRegistry {
  portProvider: PortProvider;
  listSessions: () => PeerSession[];
  getOrCreateSession: (peer: NetworkPeer) => PeerSession;
  removeSession: (peerId: string) => void;
}

export function createSessionRegistry(
  options: Omit<PeerSessionOptions, 'onMessage' | 'pendingReleases'>
): SessionRegistry {
  const sessionsByPortId = new Map<string, PeerSession>();
  // Kept after `removeSession`, so that leaving and joining again loses no release.
  const pendingReleasesByPortId = new Map<string, Uint8Array[]>();
  const portChanges = createListeners();
  const inputs = createListeners<[string, Uint8Array]>();
  const listSessions = (): PeerSession[] => [...sessionsByPortId.values()];
  let ports: PortInfo[] = [];

  function publishStatus(): void {
    const connectedSessions = listSessions().filter(
      (session) => session.getStatus().state === 'connected'
    );
    // Sessions change one at a time, so an equal count means the same ports.
    if (connectedSessions.length !== ports.length) {
      ports = connectedSessions.map((session) => createPeerPort(session.getPeer()));
      portChanges.emit();
    }
    options.onStatusChange();
  }

  return {
    listSessions,
    getOrCreateSession(peer) {
      const portId = getPeerPortId(peer.id);
      const pendingReleases = pendingReleasesByPortId.get(portId) ?? [];
      pendingReleasesByPortId.set(portId, pendingReleases);
      const session =
        sessionsByPortId.get(portId) ??
        createPeerSession(peer, {
          ...options,
          pendingReleases,
          onMessage: (message) => inputs.emit(portId, message),
          onStatusChange: publishStatus,
        });
      sessionsByPortId.set(portId, session);
      return session;
    },
    removeSession(peerId) {
      const portId = getPeerPortId(peerId);
      const session = sessionsByPortId.get(portId);
      sessionsByPortId.delete(portId);
      session?.end();
    },
    portProvider: {
      listPorts: () => ports,
      onPortsChanged: portChanges.subscribe,
      openInput(portId, onBytes) {
        const close = inputs.subscribe((sourcePortId, message) => {
          if (sourcePortId === portId) onBytes(message);
        });
        return Promise.resolve({ close });
      },
      openOutput: (portId) =>
        Promise.resolve({
          send: (message) => sessionsByPortId.get(portId)?.sendMessage(message),
          close: () => undefined,
        }),
    },
  };
}
