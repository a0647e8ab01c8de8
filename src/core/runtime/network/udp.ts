export interface SocketAddress {
  /** A numeric IPv4 address. */
  host: string;
  port: number;
}

export interface UdpListener {
  onDatagram: (bytes: Uint8Array, sender: SocketAddress) => void;
  /** A send failed, or the system closed the socket, as iOS does in the background. */
  onError: (reason: 'unreachable' | 'closed') => void;
}

export interface UdpSocket {
  localPort: number;
  /** Never throws or blocks; failures go to `UdpListener.onError`. */
  send: (bytes: Uint8Array, destination: SocketAddress) => void;
  close: () => void;
}

export interface UdpNetwork {
  /** Binds `localPort` on every IPv4 interface; 0 picks a free port. Rejects when it is in use. */
  openSocket: (localPort: number, listener: UdpListener) => Promise<UdpSocket>;
  /** Resolves a host name or numeric address to a numeric IPv4 address. */
  resolveHost: (host: string) => Promise<string>;
}
