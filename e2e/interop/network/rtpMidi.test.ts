import { test as baseTest, expect } from '@playwright/test';

import { systemClock } from '../../../src/core/common/clock';
import { parseHex } from '../../../src/core/midi/hex';
import { LOOPBACK_ADDRESS, loopbackNetwork } from '../../../tests/loopbackNetwork';
import { startTestEndpoint } from '../../../tests/rtpMidiPeers';
import {
  INDEPENDENT_PORT,
  type IndependentSession,
  startIndependentSession,
} from './independentSession';

const MESSAGES = [
  '90 3C 64',
  '90 3E 64',
  'B0 07 7F',
  'E0 08 64',
  'D0 1C',
  'C3 05',
  'F0 00 00 66 14 12 00 56 6F 78 20 20 20 20 47 75 69 74 61 72 F7',
  '80 3C 00',
];

type App = Awaited<ReturnType<typeof startTestEndpoint>>;

const test = baseTest.extend<{ peer: IndependentSession; app: App }>({
  peer: async ({}, runTest) => {
    const peer = await startIndependentSession();
    await runTest(peer);
    await peer.stop();
  },
  app: async ({}, runTest) => {
    const app = await startTestEndpoint(loopbackNetwork, systemClock, 'Faderloom');
    await runTest(app);
    app.endpoint.stop();
  },
});

const CONNECTORS: Record<string, (app: App, peer: IndependentSession) => void> = {
  initiator: (app) => app.join(LOOPBACK_ADDRESS, INDEPENDENT_PORT),
  responder: (app, peer) => peer.invite(app.endpoint.getState().localPort!),
};

for (const [role, connect] of Object.entries(CONNECTORS)) {
  test.describe(`as the ${role} with npm rtpmidi`, () => {
    test.beforeEach(async ({ app, peer }) => {
      connect(app, peer);
      await expect.poll(() => app.getStatus()?.roundTripMs).toBeGreaterThanOrEqual(0);
      await peer.waitUntilSynchronized();
    });

    test('sends messages with journals', async ({ app, peer }) => {
      app.send(...MESSAGES);
      await expect.poll(() => peer.receivedMessages).toEqual(MESSAGES);
    });

    test('receives messages that share one packet', async ({ app, peer }) => {
      MESSAGES.map(parseHex).forEach(peer.send);
      await expect.poll(() => app.receivedMessages).toEqual(MESSAGES);
      expect(app.endpoint.getDroppedCount()).toBe(0);
    });

    test('ends the session', async ({ app, peer }) => {
      app.leave();
      await expect.poll(peer.getStreamCount).toBe(0);
    });

    test('removes the port when the peer ends the session', async ({ app, peer }) => {
      await peer.stop();
      await expect.poll(app.endpoint.portProvider.listPorts).toEqual([]);
    });
  });
}
