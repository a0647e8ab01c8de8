import { createPeerPort, type NetworkPeer, type PeerAddress } from '@/core/runtime/network/peers';
import { useAppContext } from '@/hooks/useAppContext';
import type { PortSelection } from '../Ports/usePortSelection';

interface SessionActions {
  joinSession: (address: PeerAddress) => void;
  addSession: (address: PeerAddress) => Promise<void>;
}

/** The network store's actions, which also assign the session to a controller that has no ports. */
export function useJoinSession(selection?: PortSelection): SessionActions {
  const { network } = useAppContext().stores;
  function assignPeer(peer: NetworkPeer): void {
    if (selection?.isUnassigned) selection.assignPort(['midiIn', 'midiOut'], createPeerPort(peer));
  }
  return {
    joinSession: (address) => assignPeer(network.getState().joinSession(address)),
    addSession: (address) => network.getState().addSession(address).then(assignPeer),
  };
}
