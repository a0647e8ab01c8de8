import type { Controller } from '@/core/document/documentSchema';
import { findPeerOfPort } from '@/core/runtime/network/peers';
import { getPortReference } from '@/core/runtime/controllerPorts';
import type { PortReference } from '@/core/runtime/ports';
import type { NetworkState } from '@/stores/networkStore';
import { useAppContext, useAppStore } from './useAppContext';

export interface NetworkJoin {
  sessionName: string;
  joinSession: () => void;
}

function canJoin(network: NetworkState, controller: Controller, reference: PortReference): boolean {
  if (reference.kind !== 'network') return false;
  const peer = findPeerOfPort(network.peers, reference);
  if (!peer) return network.nearbySessions.some(({ name }) => name === reference.name);
  const status = network.sessions.get(peer.id);
  // A refusal needs its hint in Connections, not another invitation.
  const isIdle = status === undefined || (status.state === 'ended' && !status.failure);
  return isIdle || !controller.isNetworkMidiEnabled;
}

/**
 * Defined while `controller` is set to a known network session that only the user can join: after
 * a launch without auto-join, after either side has left the session, or after an import.
 */
export function useNetworkJoin(controller: Controller): NetworkJoin | undefined {
  const { library, network } = useAppContext().stores;
  const references = (['midiOut', 'midiIn', 'noteOut'] as const).flatMap(
    (role) => getPortReference(controller, role) ?? []
  );
  const referenceIndex = useAppStore('network', (state) =>
    references.findIndex((reference) => canJoin(state, controller, reference))
  );
  const reference = references[referenceIndex];
  if (!reference) return undefined;
  return {
    sessionName: reference.name,
    joinSession() {
      void library.getState().configurePorts(controller.id, { isNetworkMidiEnabled: true });
      network.getState().joinPort(reference);
    },
  };
}
