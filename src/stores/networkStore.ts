import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createOscPorts } from '@/core/runtime/network/oscPorts';
import { rejectAfterTimeout } from '@/core/common/rejectAfterTimeout';
import {
  findPeerOfPort,
  findPeerOnHost,
  hasSameHost,
  networkPeerSchema,
  type PeerAddress,
} from '@/core/runtime/network/peers';
import { hasFeature, type Plan } from '@/core/document/plans/features';
import {
  createRtpMidiEndpoint,
  type EndpointState,
} from '@/core/runtime/network/rtpMidi/rtpMidiEndpoint';
import { isRetrying } from '@/core/runtime/network/rtpMidi/sessionStatus';
import type { OscPort, PortProvider, PortReference } from '@/core/runtime/ports';
import type { AppServices } from '@/services/AppServices';
import { createSessionDiscovery, type DiscoveryState } from './sessionDiscovery';
import type { StorageState } from './storageStore';

const ADD_RESOLVE_TIMEOUT_MS = 1_000;

const preferencesSchema = z.object({
  /** While false, no RTP-MIDI socket is open and nothing is advertised or browsed. */
  isEnabled: z.boolean(),
  joinsAutomatically: z.boolean(),
  /** Being listed here is the consent to accept a peer's invitations. */
  peers: z.array(
    networkPeerSchema.extend({
      /** The user has not left this session, so auto-join includes it. */
      isJoined: z.boolean(),
    })
  ),
});

type NetworkPreferences = z.infer<typeof preferencesSchema>;
export type RememberedPeer = NetworkPreferences['peers'][number];

export interface NetworkState extends NetworkPreferences, EndpointState, DiscoveryState {
  /** Undefined until `refreshLocalAddresses` has run. */
  localAddresses: string[] | undefined;
  /** Sessions of `listMovedSessions` that the user has declined since the launch. */
  declinedSessions: PeerAddress[];
  portProvider: PortProvider;
  createOscPort: () => OscPort;
  /** Not part of the state, so that a flood of bad datagrams causes no rendering. */
  getDroppedCount: () => number;
  load: () => Promise<void>;
  refreshLocalAddresses: () => Promise<void>;
  setEnabled: (isEnabled: boolean) => void;
  setJoinsAutomatically: (joinsAutomatically: boolean) => void;
  /** Turns network MIDI on, remembers the session at `address` and invites it. */
  joinSession: (address: PeerAddress) => RememberedPeer;
  /** `joinSession` for a typed address, whose host name may be that of a known computer. */
  addSession: (address: PeerAddress) => Promise<RememberedPeer>;
  /** Joins the nearby or remembered session that a controller's network port refers to. */
  joinPort: (reference: PortReference) => void;
  leaveSession: (peerId: string) => void;
  /** Leaves the session and withdraws the consent. */
  forgetPeer: (peerId: string) => void;
  acceptInvitation: (inviter: PeerAddress) => void;
  declineInvitation: (inviter: PeerAddress) => void;
  declineMovedSession: (session: PeerAddress) => void;
}

export function createNetworkStore(
  { network, clock, windows, createId }: AppServices,
  storage: StoreApi<StorageState>,
  getPlan: () => Plan
): StoreApi<NetworkState> {
  const record = storage
    .getState()
    .openRecord('network', 'your network sessions', preferencesSchema);

  return createStore<NetworkState>((set, get) => {
    const discovery = createSessionDiscovery(network, set);
    const endpoint = createRtpMidiEndpoint({
      network: {
        openSocket: (localPort, listener) => network.openSocket(localPort, listener),
        resolveHost: resolvePeerHost,
      },
      clock,
      localName: network.getDeviceName(),
      findTrustedPeer: (inviter) => findPeerOnHost(get().peers, inviter),
      onChange(state) {
        const hasNewPort = state.localPort !== get().localPort;
        set(state);
        if (hasNewPort) discovery.restart(state.localPort);
        followPortChanges();
      },
    });
    const oscPorts = createOscPorts({ network, clock });

    function savePreferences(changes: Partial<NetworkPreferences>): void {
      set(changes);
      const { isEnabled, joinsAutomatically, peers } = get();
      void record.save({ isEnabled, joinsAutomatically, peers });
    }

    function updatePeer(id: string, changes: Partial<RememberedPeer>): void {
      const peers = get().peers.map((peer) => (peer.id === id ? { ...peer, ...changes } : peer));
      savePreferences({ peers });
    }

    /** Records the result, by which a peer with a host name is matched with numeric addresses. */
    async function resolvePeerHost(host: string): Promise<string> {
      const resolvedHost = await network.resolveHost(host);
      for (const peer of get().peers) {
        const hasChanged = peer.host === host && (peer.resolvedHost ?? host) !== resolvedHost;
        if (hasChanged) updatePeer(peer.id, { resolvedHost });
      }
      return resolvedHost;
    }

    /** A peer whose address has changed keeps its id, so its controllers keep their port. */
    function findMovedPeer({ name }: PeerAddress): RememberedPeer | undefined {
      const { peers, sessions } = get();
      return peers.find(
        (peer) => peer.name === name && sessions.get(peer.id)?.state !== 'connected'
      );
    }

    function rememberPeer(address: PeerAddress): RememberedPeer {
      const known = findPeerOnHost(get().peers, address) ?? findMovedPeer(address);
      const { name, port } = address;
      // A host name stays valid after a DHCP change, so a numeric `address` does not replace it.
      const { host, resolvedHost } = known && hasSameHost(known, address) ? known : address;
      const peer = { id: createId(), name, ...known, host, resolvedHost, port, isJoined: true };
      if (known) updatePeer(known.id, peer);
      else savePreferences({ peers: [...get().peers, peer] });
      return peer;
    }

    /** Invites a peer that does not answer at the port that its host now announces. */
    function followPortChanges(): void {
      for (const peer of get().peers) {
        const port = findPeerOnHost(get().nearbySessions, peer)?.port ?? peer.port;
        if (port === peer.port || !isRetrying(get().sessions.get(peer.id))) continue;
        updatePeer(peer.id, { port });
        // The endpoint publishes its state at once, which calls this again for the other peers.
        return endpoint.join({ ...peer, port });
      }
    }

    function startEndpoint(): void {
      void endpoint.start();
      if (!get().joinsAutomatically || !hasFeature(getPlan(), 'networkAutoJoin')) return;
      for (const peer of get().peers) {
        if (peer.isJoined && !get().sessions.has(peer.id)) endpoint.join(peer);
      }
    }

    let wasActive = true;
    function resumeWhenActive(): void {
      const hasReturned = windows.isAppActive() && !wasActive;
      wasActive = windows.isAppActive();
      if (!hasReturned) return;
      endpoint.resume();
      oscPorts.resume();
      // The user may have changed the network or granted the local network permission meanwhile.
      discovery.restart(get().localPort);
    }
    windows.onActiveChange(resumeWhenActive);

    return {
      ...endpoint.getState(),
      isEnabled: false,
      joinsAutomatically: false,
      peers: [],
      nearbySessions: [],
      browseFailure: undefined,
      localAddresses: undefined,
      declinedSessions: [],
      portProvider: endpoint.portProvider,
      createOscPort: oscPorts.createOscPort,
      getDroppedCount: () => endpoint.getDroppedCount() + oscPorts.getDroppedCount(),

      async load() {
        set((await record.load()) ?? {});
        if (get().isEnabled) startEndpoint();
      },

      async refreshLocalAddresses() {
        const localAddresses = await network.listLocalAddresses().catch(() => []);
        if (localAddresses.join() !== get().localAddresses?.join()) set({ localAddresses });
      },

      setEnabled(isEnabled) {
        savePreferences({ isEnabled });
        if (isEnabled) startEndpoint();
        else endpoint.stop();
      },

      setJoinsAutomatically: (joinsAutomatically) => savePreferences({ joinsAutomatically }),

      joinSession(address) {
        if (!get().isEnabled) get().setEnabled(true);
        const peer = rememberPeer(address);
        if (get().sessions.get(peer.id)?.state !== 'connected') endpoint.join(peer);
        return peer;
      },

      async addSession(address) {
        const resolution = network.resolveHost(address.host);
        // The session reports a host name that does not resolve, and keeps trying it.
        const resolvedHost = await rejectAfterTimeout(
          clock,
          ADD_RESOLVE_TIMEOUT_MS,
          resolution
        ).catch(() => undefined);
        return get().joinSession({ ...address, resolvedHost });
      },

      joinPort(reference) {
        const peer = findPeerOfPort(get().peers, reference);
        const address = peer ?? get().nearbySessions.find(({ name }) => name === reference.name);
        if (address) get().joinSession(address);
      },

      leaveSession(peerId) {
        endpoint.leave(peerId);
        updatePeer(peerId, { isJoined: false });
      },

      forgetPeer(peerId) {
        endpoint.leave(peerId);
        savePreferences({ peers: get().peers.filter((peer) => peer.id !== peerId) });
      },

      acceptInvitation: (inviter) => endpoint.acceptInvitation(inviter, rememberPeer(inviter)),
      declineInvitation: endpoint.declineInvitation,
      declineMovedSession: (session) =>
        set({ declinedSessions: [...get().declinedSessions, session] }),
    };
  });
}
