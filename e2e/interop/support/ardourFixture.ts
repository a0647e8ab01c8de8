import type { Page } from '@playwright/test';

import { test as appTest } from '../../support/app';
import { type ArdourOptions, type ArdourPeer, startArdour } from './ardourPeer';

const FIXTURE_TIMEOUT_MS = 300_000;

declare global {
  var sendToArdour: (message: number[]) => Promise<void>;
}

/** The app's `test` with a fresh `ardour` per test. Configure it with `test.use({ ardourOptions })`. */
export const test = appTest.extend<{ ardourOptions: ArdourOptions; ardour: ArdourPeer }>({
  ardourOptions: [{}, { option: true }],
  ardour: [
    async ({ ardourOptions }, runTest) => {
      const ardour = await startArdour(ardourOptions);
      await runTest(ardour);
      await ardour.stop();
    },
    { timeout: FIXTURE_TIMEOUT_MS },
  ],
});

/** Joins the fake port "Monitor" of a loaded app to Ardour's Mackie Control ports. */
export async function connectPageToArdour(page: Page, ardour: ArdourPeer) {
  await page.exposeFunction('sendToArdour', ardour.sendMidi);
  await page.evaluate(() => {
    devHarness.midi.addSendListener((message) => void sendToArdour(message));
  });

  // Messages that arrive during one delivery form the next chunk, which keeps their order.
  const pendingBytes: number[] = [];
  let isDelivering = false;
  async function deliverPendingBytes() {
    isDelivering = true;
    while (pendingBytes.length > 0) {
      await page.evaluate((bytes) => devHarness.midi.injectMessage(bytes), pendingBytes.splice(0));
    }
    isDelivering = false;
  }
  ardour.onMidi((message) => {
    pendingBytes.push(...message);
    if (isDelivering) return;
    deliverPendingBytes().catch((error) => {
      // Ardour keeps sending meters while the test ends.
      if (!/closed|ended/.test(error.message)) throw error;
    });
  });
  ardour.connectPorts();
}
