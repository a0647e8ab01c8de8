import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createOscPorts } from '@/core/runtime/network/oscPorts';
import {
  findPeerOfPort,
  findPeerOnHost,
  hasSameAddress,
  networkPeerSchema,
  type PeerAddress,
} from '@/core/runtime/network/peers';
import { hasFeature, type Plan } from '@/core/document/plans/features';
import {
  createRtpMidiEndpoint,
  type EndpointState,
} from '@/core/runtime/network/rtpMidi/rtpMidiEndpoint';
import type { OscPort, PortProvider, PortReference } from '@/core/runtime/ports';
import type { AppServices } from '@/services/AppServices';
import { createSessionDiscovery, type DiscoveryState } from './sessionDiscovery';
import type { StorageState } from './storageStore';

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
  /** Joins the nearby or remembered session that a controller's network port refers to. */
  joinPort: (reference: PortReference) => void;
  leaveSession: (peerId: string) => void;
  /** Leaves the session and withdraws the consent. */
  forgetPeer: (peerId: string) => void;
  acceptInvitation: (inviter: PeerAddress) => void;
  declineInvitation: (inviter: PeerAddress) => void;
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
      network,
      clock,
      localName: network.getDeviceName(),
      findTrustedPeer: (inviter) => findPeerOnHost(get().peers, inviter),
      onChange(state) {
        const hasNewPort = state.localPort !== get().localPort;
        set(state);
        if (hasNewPort) discovery.restart(state.localPort);
        followMovedPeers();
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

    /** A peer whose address has changed keeps its id, so its controllers keep their port. */
    function findMovedPeer({ name }: PeerAddress): RememberedPeer | undefined {
      const { peers, sessions } = get();
      return peers.find(
        (peer) => peer.name === name && sessions.get(peer.id)?.state !== 'connected'
      );
    }

    function rememberPeer(address: PeerAddress): RememberedPeer {
      const known = findPeerOnHost(get().peers, address) ?? findMovedPeer(address);
      const { name, host, port } = address;
      const peer = { id: createId(), name, ...known, host, port, isJoined: true };
      if (known) updatePeer(known.id, peer);
      else savePreferences({ peers: [...get().peers, peer] });
      return peer;
    }

    /** Invites a peer that does not answer at the address where Bonjour now finds it. */
    function followMovedPeers(): void {
      for (const session of get().nearbySessions) {
        const peer = findMovedPeer(session);
        if (!peer || hasSameAddress(peer, session)) continue;
        const status = get().sessions.get(peer.id);
        if (status?.state !== 'joining' || !status.failure) continue;
        updatePeer(peer.id, session);
        endpoint.join({ ...peer, ...session });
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
      portProvider: endpoint.portProvider,
      createOscPort: oscPorts.createOscPort,
      getDroppedCount: () => endpoint.getDroppedCount() + oscPorts.getDroppedCount(),

      async load() {
        set((await record.load()) ?? {});
        const { isEnabled, joinsAutomatically, peers } = get();
        if (!isEnabled) return;
        void endpoint.start();
        if (!joinsAutomatically || !hasFeature(getPlan(), 'networkAutoJoin')) return;
        for (const peer of peers) if (peer.isJoined) endpoint.join(peer);
      },

      async refreshLocalAddresses() {
        const localAddresses = await network.listLocalAddresses().catch(() => []);
        if (localAddresses.join() !== get().localAddresses?.join()) set({ localAddresses });
      },

      setEnabled(isEnabled) {
        savePreferences({ isEnabled });
        if (isEnabled) void endpoint.start();
        else endpoint.stop();
      },

      setJoinsAutomatically: (joinsAutomatically) => savePreferences({ joinsAutomatically }),

      joinSession(address) {
        if (!get().isEnabled) get().setEnabled(true);
        const peer = rememberPeer(address);
        if (get().sessions.get(peer.id)?.state !== 'connected') endpoint.join(peer);
        return peer;
      },

      joinPort(reference) {
        const peer = findPeerOfPort(get().peers, reference);
        const name = peer?.name ?? reference.name;
        const address = get().nearbySessions.find((session) => session.name === name) ?? peer;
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
    };
  });
}
