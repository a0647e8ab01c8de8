import { expect, test } from '@playwright/test';

import { systemClock } from '@/core/common/clock';
import { parseHex } from '@/core/protocols/midi/hex';
import { LOOPBACK_ADDRESS, loopbackNetwork } from '@tests/loopbackNetwork';
import { startTestEndpoint } from '@tests/rtpMidiPeers';
import {
  INDEPENDENT_PORT,
  type IndependentSession,
  startIndependentSession,
} from './independentSession';

const MESSAGES = [
  '90 3C 64',
  '90 3E 64',
  'B0 07 7F',
  // A HUI zone and port, which share a packet.
  'B0 0F 04',
  'B0 2F 43',
  'E0 08 64',
  'D0 1C',
  'C3 05',
  'F0 00 00 66 14 12 00 56 6F 78 20 20 20 20 47 75 69 74 61 72 F7',
  '80 3C 00',
];

let app: Awaited<ReturnType<typeof startTestEndpoint>>;
let peer: IndependentSession;

test.beforeEach(async () => {
  peer = await startIndependentSession();
  app = await startTestEndpoint(loopbackNetwork, systemClock, 'Faderloom');
});

test.afterEach(async () => {
  app.endpoint.stop();
  await peer.stop();
});

const CONNECTORS: Record<string, () => void> = {
  initiator: () => app.join(LOOPBACK_ADDRESS, INDEPENDENT_PORT),
  responder: () => peer.invite(app.endpoint.getState().localPort!),
};

for (const [role, connect] of Object.entries(CONNECTORS)) {
  test.describe(`as the ${role} with npm rtpmidi`, () => {
    test.beforeEach(async () => {
      connect();
      await expect.poll(() => app.getStatus()?.roundTripMs).toBeGreaterThanOrEqual(0);
      await peer.waitUntilSynchronized();
    });

    test('sends messages with journals', async () => {
      app.send(...MESSAGES);
      await expect.poll(() => peer.receivedMessages).toEqual(MESSAGES);
    });

    test('receives messages that share one packet', async () => {
      MESSAGES.map(parseHex).forEach(peer.send);
      await expect.poll(() => app.receivedMessages).toEqual(MESSAGES);
      expect(app.endpoint.getDroppedCount()).toBe(0);
    });

    test('ends the session', async () => {
      app.leave();
      await expect.poll(peer.getStreamCount).toBe(0);
    });

    test('removes the port when the peer ends the session', async () => {
      await peer.stop();
      await expect.poll(app.endpoint.portProvider.listPorts).toEqual([]);
    });
  });
}
