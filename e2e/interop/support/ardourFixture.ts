import type { Browser, Page } from '@playwright/test';

import { expect, openSharedPage, test as appTest } from '../../support/app';
import { getControlValue } from '../../support/daw';
import {
  type ArdourOptions,
  type ArdourPeer,
  convertGainToFaderValue,
  startArdour,
} from './ardourPeer';

const FIXTURE_TIMEOUT_MS = 300_000;

declare global {
  var sendToArdour: (message: number[], isExtender: boolean) => Promise<void>;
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

/**
 * Starts one Ardour and one page for several tests, because Ardour is slow to start. Call it in
 * `beforeAll` and `stop` in `afterAll`. Each test uses a track of its own, or reverts its change.
 */
export async function startSharedSession(browser: Browser, options: ArdourOptions) {
  test.setTimeout(FIXTURE_TIMEOUT_MS);
  const ardour = await startArdour(options);
  const { page, closePage } = await openSharedPage(browser);
  async function stop() {
    await ardour.stop();
    await closePage();
  }
  return { page, ardour, stop };
}

/** Waits until the fader `label` shows the gain that `getGain` reads from Ardour. */
export async function expectFaderAtGain(page: Page, label: string, getGain: () => Promise<number>) {
  const measureDifference = async () =>
    Math.abs(convertGainToFaderValue(await getGain()) - (await getControlValue(page, label)));
  await expect.poll(measureDifference).toBeLessThanOrEqual(1);
}

/** Joins the fake port "Monitor" of a loaded app to Ardour's Mackie Control, and "Monitor 2" to its extender. */
export async function connectPageToArdour(page: Page, ardour: ArdourPeer) {
  await page.exposeFunction('sendToArdour', ardour.sendMidi);
  await page.evaluate(() => {
    devHarness.midi.addSendListener(
      (message, portName) => void sendToArdour(message, portName === 'Monitor 2')
    );
  });

  // Messages that arrive during one delivery form the next chunk, which keeps their order.
  const pendingMessages: [number[], string][] = [];
  let isDelivering = false;
  async function deliverPendingMessages() {
    isDelivering = true;
    while (pendingMessages.length > 0) {
      await page.evaluate((messages) => {
        for (const [bytes, portName] of messages) devHarness.midi.injectMessage(bytes, portName);
      }, pendingMessages.splice(0));
    }
    isDelivering = false;
  }
  ardour.onMidi((message, isExtender) => {
    pendingMessages.push([[...message], isExtender ? 'Monitor 2' : 'Monitor']);
    if (isDelivering) return;
    deliverPendingMessages().catch((error) => {
      // Ardour keeps sending meters while the test ends.
      if (!/closed|ended/.test(error.message)) throw error;
    });
  });
  ardour.connectPorts();
}
