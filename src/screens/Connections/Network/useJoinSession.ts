import { createPeerPort, type PeerAddress } from '@/core/runtime/network/peers';
import { useAppStore } from '@/hooks/useAppContext';
import type { PortSelection } from '../usePortSelection';

/** Returns a function that joins a session and assigns it to a controller that has no ports. */
export function useJoinSession(selection?: PortSelection): (address: PeerAddress) => void {
  const joinSession = useAppStore('network', (state) => state.joinSession);
  return (address) => {
    const peer = joinSession(address);
    if (selection?.isUnassigned) selection.assignPort(['midiIn', 'midiOut'], createPeerPort(peer));
  };
}
