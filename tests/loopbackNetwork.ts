import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { UdpNetwork } from '@/core/runtime/network/udp';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const RECEIVE_BUFFER_BYTES = 4 * 1024 * 1024;

/** Real UDP sockets that are bound to, and send to, the loopback address only. */
export const loopbackNetwork: UdpNetwork = {
  resolveHost: async () => LOOPBACK_ADDRESS,
  async openSocket(localPort, listener) {
    const socket = createSocket({
      type: 'udp4',
      recvBufferSize: RECEIVE_BUFFER_BYTES,
      // The default lookup defers every send to the next tick.
      lookup: (_host, _options, callback) => callback(null, LOOPBACK_ADDRESS, 4),
    });
    socket.on('message', (bytes, { address, port }) =>
      listener.onDatagram(new Uint8Array(bytes), { host: address, port })
    );
    const listening = once(socket, 'listening');
    socket.bind(localPort, LOOPBACK_ADDRESS);
    await listening;
    let isOpen = true;
    return {
      localPort: socket.address().port,
      send(bytes, { port }) {
        if (isOpen) socket.send(bytes, port, LOOPBACK_ADDRESS);
      },
      close() {
        if (isOpen) socket.close();
        isOpen = false;
      },
    };
  },
};
