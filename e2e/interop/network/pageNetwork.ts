import type { Page } from '@playwright/test';

import type { SocketAddress, UdpListener, UdpSocket } from '@/core/runtime/network/udp';
import { loopbackNetwork } from '@tests/loopbackNetwork';
import { test as ardourTest } from '../support/ardourFixture';

interface ReceivedDatagram {
  localPort: number;
  bytes: number[];
  sender: SocketAddress;
}

declare global {
  var loopbackListeners: Map<number, UdpListener>;
  var openLoopbackSocket: (localPort: number) => Promise<number>;
  var sendLoopbackDatagram: (localPort: number, bytes: number[], to: SocketAddress) => void;
  var closeLoopbackSocket: (localPort: number) => void;
}

function replacePageSockets(page: Page) {
  return page.evaluate(() => {
    globalThis.loopbackListeners = new Map();
    devHarness.network.openSocket = async (requestedPort, listener) => {
      const localPort = await openLoopbackSocket(requestedPort);
      loopbackListeners.set(localPort, listener);
      return {
        localPort,
        send: (bytes, destination) => sendLoopbackDatagram(localPort, [...bytes], destination),
        close: () => closeLoopbackSocket(localPort),
      };
    };
  });
}

function deliverDatagrams(page: Page, datagrams: ReceivedDatagram[]) {
  return page.evaluate((batch) => {
    for (const { localPort, bytes, sender } of batch) {
      loopbackListeners.get(localPort)?.onDatagram(Uint8Array.from(bytes), sender);
    }
  }, datagrams);
}

/** Adds `enableRealSockets`, which gives a loaded app real UDP sockets on the loopback address. */
export const test = ardourTest.extend<{ enableRealSockets: () => Promise<void> }>({
  enableRealSockets: async ({ page }, runTest) => {
    const sockets = new Map<number, UdpSocket>();
    const pendingDatagrams: ReceivedDatagram[] = [];
    let deliveries = Promise.resolve();

    async function openSocket(requestedPort: number) {
      const socket: UdpSocket = await loopbackNetwork.openSocket(requestedPort, {
        onDatagram(bytes, sender) {
          // Datagrams that arrive during one delivery form the next batch, which keeps their order.
          if (pendingDatagrams.push({ localPort: socket.localPort, bytes: [...bytes], sender }) > 1)
            return;
          deliveries = deliveries.then(() => deliverDatagrams(page, pendingDatagrams.splice(0)));
        },
        onError: () => undefined,
      });
      sockets.set(socket.localPort, socket);
      return socket.localPort;
    }

    await page.exposeFunction('openLoopbackSocket', openSocket);
    await page.exposeFunction('closeLoopbackSocket', (port: number) => sockets.get(port)?.close());
    await page.exposeFunction(
      'sendLoopbackDatagram',
      (port: number, bytes: number[], to: SocketAddress) =>
        sockets.get(port)?.send(Uint8Array.from(bytes), to)
    );
    await runTest(() => replacePageSockets(page));
    for (const socket of sockets.values()) socket.close();
    await deliveries;
  },
});
