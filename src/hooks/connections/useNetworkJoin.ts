import { listMidiDestinations } from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { findPeerOfPort } from '@/core/runtime/network/peers';
import { listPortReferences } from '@/core/runtime/destinationPorts';
import type { PortReference } from '@/core/runtime/ports';
import type { NetworkState } from '@/stores/networkStore';
import { useAppContext, useAppStore } from '../useAppContext';

export interface NetworkJoin {
  sessionName: string;
  joinSession: () => void;
}

function canJoin(
  network: NetworkState,
  destination: MidiDestination,
  reference: PortReference
): boolean {
  if (reference.kind !== 'network') return false;
  const peer = findPeerOfPort(network.peers, reference);
  if (!peer) return network.nearbySessions.some(({ name }) => name === reference.name);
  const status = network.sessions.get(peer.id);
  // A refusal needs its hint in Connections, not another invitation.
  const isIdle = status === undefined || (status.state === 'ended' && !status.failure);
  return isIdle || !destination.isNetworkMidiEnabled;
}

/**
 * Defined while `controller` is set to a known network session that only the user can join: after
 * a launch without auto-join, after either side has left the session, or after an import.
 */
export function useNetworkJoin(controller: Controller): NetworkJoin | undefined {
  const { library, network } = useAppContext().stores;
  const candidates = listMidiDestinations(controller).flatMap((destination) =>
    listPortReferences(destination).map((reference) => ({ destination, reference }))
  );
  const candidateIndex = useAppStore('network', (state) =>
    candidates.findIndex(({ destination, reference }) => canJoin(state, destination, reference))
  );
  const candidate = candidates[candidateIndex];
  if (!candidate) return undefined;
  const { destination, reference } = candidate;
  return {
    sessionName: reference.name,
    joinSession() {
      void library
        .getState()
        .configurePorts(controller.id, { isNetworkMidiEnabled: true }, destination.id);
      network.getState().joinPort(reference);
    },
  };
}
