import type { Clock } from '@/core/common/clock';
import type { SocketAddress, UdpListener, UdpNetwork } from '@/core/runtime/network/udp';

const FIRST_EPHEMERAL_PORT = 49152;
const LATENCY_MS = 1;

export interface Datagram {
  bytes: Uint8Array;
  sender: SocketAddress;
  destination: SocketAddress;
}

export interface VirtualHost extends UdpNetwork {
  address: string;
  /** False: datagrams to and from this host vanish. */
  isOnline: boolean;
  /** False: every send reports `unreachable`, as without Wi-Fi or the local network permission. */
  canSend: boolean;
  /** Datagrams to these ports vanish, as behind a firewall. */
  blockedPorts: number[];
  listOpenPorts: () => number[];
  /** Closes every socket as iOS does in the background. */
  reclaimSockets: () => void;
}

/** UDP between hosts in memory. It opens no real socket. */
export interface VirtualLan {
  addHost: (address: string, hostName?: string) => VirtualHost;
  /** The delay of each copy that arrives. Replace it to lose, duplicate or reorder datagrams. */
  listDelaysMs: (datagram: Datagram) => number[];
}

interface Attachment {
  host: VirtualHost;
  hostName: string | undefined;
  listenersByPort: Map<number, UdpListener>;
}

export function createVirtualLan(clock: Clock): VirtualLan {
  const attachments: Attachment[] = [];

  function deliverDatagram({ bytes, sender, destination }: Datagram): void {
    const target = attachments.find(({ host }) => host.address === destination.host);
    if (!target?.host.isOnline || target.host.blockedPorts.includes(destination.port)) return;
    target.listenersByPort.get(destination.port)?.onDatagram(bytes, sender);
  }

  function resolveHost(name: string): Promise<string> {
    const isNumeric = /^\d+(\.\d+){3}$/.test(name);
    const address = attachments.find(({ hostName }) => hostName === name)?.host.address;
    if (isNumeric || address) return Promise.resolve(address ?? name);
    return Promise.reject(new Error(`no virtual host is named "${name}"`));
  }

  function addHost(address: string, hostName?: string): VirtualHost {
    const listenersByPort = new Map<number, UdpListener>();
    let nextEphemeralPort = FIRST_EPHEMERAL_PORT;
    const host: VirtualHost = {
      address,
      isOnline: true,
      canSend: true,
      blockedPorts: [],
      resolveHost,
      listOpenPorts: () => [...listenersByPort.keys()],
      reclaimSockets() {
        const listeners = [...listenersByPort.values()];
        listenersByPort.clear();
        for (const listener of listeners) listener.onError('closed');
      },
      openSocket(requestedPort, listener) {
        const localPort = requestedPort === 0 ? nextEphemeralPort++ : requestedPort;
        if (listenersByPort.has(localPort)) {
          return Promise.reject(new Error(`localPort ${localPort} is in use on ${host.address}`));
        }
        listenersByPort.set(localPort, listener);
        const isOpen = (): boolean => listenersByPort.get(localPort) === listener;
        return Promise.resolve({
          localPort,
          send(bytes, destination) {
            if (!isOpen() || !host.isOnline) return;
            if (!host.canSend) return listener.onError('unreachable');
            const datagram = {
              bytes,
              sender: { host: host.address, port: localPort },
              destination,
            };
            for (const delayMs of lan.listDelaysMs(datagram)) {
              clock.startTimer(() => deliverDatagram(datagram), delayMs);
            }
          },
          close() {
            if (isOpen()) listenersByPort.delete(localPort);
          },
        });
      },
    };
    attachments.push({ host, hostName, listenersByPort });
    return host;
  }

  const lan: VirtualLan = { addHost, listDelaysMs: () => [LATENCY_MS] };
  return lan;
}
