import type { UdpListener, UdpNetwork } from '@/core/runtime/network/udp';
import type { LocalSubnet, MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { PacketReceiver } from '../createPacketReceiver';

interface SocketState {
  listener: UdpListener;
  /** The network that the socket is bound to. */
  networkId?: string;
  lastHost?: string;
  close: () => void;
}

function getNetworkPrefix(address: string, prefixLength: number): number {
  const value = address.split('.').reduce((sum, octet) => sum * 256 + Number(octet), 0);
  return Math.floor(value / 2 ** (32 - prefixLength));
}

function containsHost({ address, prefixLength }: LocalSubnet, host: string): boolean {
  return getNetworkPrefix(host, prefixLength) === getNetworkPrefix(address, prefixLength);
}

export function createNativeUdp(native: MidiTransportModule, packets: PacketReceiver): UdpNetwork {
  const sockets = new Map<number, SocketState>();
  let subnets: readonly LocalSubnet[] = [];
  let lastSocketId = 0;

  /**
   * Android routes an unbound socket over mobile data when Wi-Fi has no internet. A peer on this
   * device's hotspot is in no local subnet, and only an unbound socket reaches it.
   */
  function bindToSubnet(socketId: number, socket: SocketState, host: string): void {
    if (host === socket.lastHost) return;
    socket.lastHost = host;
    const networkId = subnets.find((subnet) => containsHost(subnet, host))?.networkId;
    if (networkId === undefined || networkId === socket.networkId) return;
    socket.networkId = networkId;
    native.bindSocket(socketId, networkId);
  }

  native.addListener('onUdpError', ({ socketId, isClosed }) =>
    sockets.get(socketId)?.listener.onError(isClosed ? 'closed' : 'unreachable')
  );
  native.addListener('onLocalSubnetsChanged', (event) => {
    subnets = event.subnets;
    for (const socket of [...sockets.values()]) {
      socket.lastHost = undefined;
      const { networkId } = socket;
      if (networkId === undefined || subnets.some((subnet) => subnet.networkId === networkId))
        continue;
      // A socket cannot be unbound from a lost network, so its owner must open another.
      socket.close();
      socket.listener.onError('closed');
    }
  });

  return {
    async openSocket(requestedPort, listener) {
      const socketId = ++lastSocketId;
      const localPort = await native.openSocket(socketId, requestedPort);
      const stopReceiving = packets.receivePackets(`udp:${socketId}`, ({ bytes, host, port }) =>
        listener.onDatagram(bytes, { host, port })
      );
      const socket: SocketState = {
        listener,
        close() {
          sockets.delete(socketId);
          stopReceiving();
          native.closeSocket(socketId);
        },
      };
      sockets.set(socketId, socket);
      return {
        localPort,
        send(bytes, { host, port }) {
          bindToSubnet(socketId, socket, host);
          native.sendDatagram(socketId, bytes, host, port);
        },
        close: socket.close,
      };
    },

    async resolveHost(host) {
      const [address] = await native.resolveHost(host);
      if (address === undefined) throw new Error(`host "${host}" has no IPv4 address`);
      return address;
    },
  };
}
