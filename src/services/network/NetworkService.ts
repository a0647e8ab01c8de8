import type { Unsubscribe } from '@/core/common/listeners';
import type { UdpNetwork } from '@/core/runtime/network/udp';

/** An RTP-MIDI session that Bonjour found (`_apple-midi._udp`). */
export interface DiscoveredSession {
  name: string;
  /** A numeric address. */
  host: string;
  port: number;
}

export interface BrowseListener {
  onFound: (session: DiscoveredSession) => void;
  onLost: (name: string) => void;
  onError: (reason: 'permissionDenied' | 'failed') => void;
}

/** The local network. Nothing here touches the network until it is called. */
export interface NetworkService extends UdpNetwork {
  browseSessions: (listener: BrowseListener) => Unsubscribe;
  advertiseSession: (name: string, port: number) => Unsubscribe;
  /** This device's IPv4 addresses, without loopback. */
  listLocalAddresses: () => Promise<string[]>;
  getDeviceName: () => string;
}
