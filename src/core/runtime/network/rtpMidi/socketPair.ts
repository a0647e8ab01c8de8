import type { SocketAddress, UdpListener, UdpNetwork, UdpSocket } from '../udp';

export const DEFAULT_CONTROL_PORT = 5004;
const MAX_PAIR_ATTEMPTS = 16;

export type SocketRole = 'control' | 'data';

export interface SocketPairListener {
  onDatagram: (role: SocketRole, bytes: Uint8Array, sender: SocketAddress) => void;
  onError: UdpListener['onError'];
}

export type SocketPair = Record<SocketRole, UdpSocket>;

export function closeSocketPair(pair: SocketPair): void {
  pair.control.close();
  pair.data.close();
}

/** Binds the first two consecutive ports that are free, from 5004 up. Undefined when none are. */
export async function openSocketPair(
  network: UdpNetwork,
  { onDatagram, onError }: SocketPairListener
): Promise<SocketPair | undefined> {
  const openSocket = (role: SocketRole, port: number): Promise<UdpSocket | undefined> =>
    network
      .openSocket(port, { onDatagram: (bytes, sender) => onDatagram(role, bytes, sender), onError })
      .catch(() => undefined);

  for (let attemptIndex = 0; attemptIndex < MAX_PAIR_ATTEMPTS; attemptIndex++) {
    const port = DEFAULT_CONTROL_PORT + 2 * attemptIndex;
    const control = await openSocket('control', port);
    const data = control && (await openSocket('data', port + 1));
    if (control && data) return { control, data };
    control?.close();
  }
  return undefined;
}
