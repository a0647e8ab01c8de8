import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { UdpListener, UdpNetwork } from '@/core/runtime/network/udp';

export function createNativeUdp(native: MidiTransportModule): UdpNetwork {
  const listeners = new Map<number, UdpListener>();
  let lastSocketId = 0;

  native.addListener('onUdpDatagram', ({ socketId, bytes, host, port }) =>
    listeners.get(socketId)?.onDatagram(bytes, { host, port })
  );
  native.addListener('onUdpError', ({ socketId, isClosed }) =>
    listeners.get(socketId)?.onError(isClosed ? 'closed' : 'unreachable')
  );

  return {
    async openSocket(requestedPort, listener) {
      const socketId = ++lastSocketId;
      const localPort = await native.openSocket(socketId, requestedPort);
      listeners.set(socketId, listener);
      return {
        localPort,
        send: (bytes, { host, port }) => native.sendDatagram(socketId, bytes, host, port),
        close() {
          listeners.delete(socketId);
          native.closeSocket(socketId);
        },
      };
    },

    async resolveHost(host) {
      const [address] = await native.resolveHost(host);
      if (address === undefined) throw new Error(`host "${host}" has no IPv4 address`);
      return address;
    },
  };
}
