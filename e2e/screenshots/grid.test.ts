import type { Page } from '@playwright/test';

import { MAX_BILLBOARD_MESSAGES } from '@/core/document/gridStateSchema';
import { expect, test } from '../support/app';
import { openGrid } from '../support/grid';
import { defineScreenshots } from '../support/screenshots';

// Pulsing pads would be caught at a different brightness in every run.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'Friday Set menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

const startMessage = (page: Page) =>
  page.getByRole('button', { name: 'Start', exact: true }).last().click();

defineScreenshots('grid modes', async (page, capture) => {
  const grid = await openGrid(page, { port: 'Demo Clip Host' });
  await grid.tapPad(5, 8);
  await expect(grid.getPad(5, 8)).toHaveAttribute('aria-valuetext', 'Recording');
  await grid.tapPad(5, 3);
  await capture('grid-session');
  await openMenuItem(page, 'What the pads mean');
  await capture('grid-legend');
  await grid.pressButton('Close');
  await grid.selectTab('Mixer');
  await capture('grid-mixer-volume');
  await grid.tapControl('Scene 2');
  await capture('grid-mixer-pan');
  await grid.tapControl('Scene 7');
  await grid.tapPad(1, 2);
  await capture('grid-mixer-solo');
  await grid.selectTab('Note');
  await capture('grid-note');
  await grid.tapControl('Custom button');
  await capture('grid-custom');

  await grid.selectTab('Session');
  await openMenuItem(page, 'Grid settings');
  await capture('grid-settings');
  await grid.selectTab('90° right');
  await grid.pressButton('Close');
  await capture('grid-rotated');
  await page.evaluate(() => devHarness.midi.dropPort('Demo Clip Host'));
  await capture('grid-lost');
});

defineScreenshots('grid states', async (page, capture) => {
  const grid = await openGrid(page, { theme: 'retro', plan: 'pro' });
  await capture('grid-waiting');
  await grid.pressButton('Show steps');
  await capture('grid-setup-steps');
  await grid.selectTab('Logic Pro');
  await page.getByRole('tab', { name: 'Upright' }).scrollIntoViewIfNeeded();
  await capture('grid-setup-steps-logic');
  await grid.pressButton('Close');
  await page.evaluate(() =>
    devHarness.stores.library
      .getState()
      .configurePorts('dev-controller', { midiInPort: undefined, midiOutPort: undefined })
  );
  await capture('grid-no-port');
  await grid.selectTab('Note');
  await grid.pressButton('Performance lock');
  await capture('grid-performance-lock');
  await grid.pressButton('Unlock');
  await page.evaluate(() => {
    devHarness.billing.ownedProductIds = [];
    return devHarness.stores.plan.getState().refreshEntitlements();
  });
  await capture('grid-read-only');
});

defineScreenshots('grid unconfirmed', async (page, capture) => {
  await openGrid(page);
  await page.evaluate(() => {
    devHarness.midi.injectMessage([0x90, 81, 45, 0x90, 72, 9, 0x92, 63, 21]);
    devHarness.midi.dropPort();
  });
  await expect(page.getByText('Connection lost')).toBeVisible();
  await page.evaluate(() => devHarness.midi.restorePort());
  await expect(page.getByText('Waiting for your DAW')).toBeVisible();
  await capture('grid-unconfirmed');
});

defineScreenshots('grid billboard', async (page, capture) => {
  const grid = await openGrid(page, { port: 'Demo Clip Host' });
  await grid.selectTab('Billboard');
  await startMessage(page);
  await capture('grid-billboard-error');
  await page.getByLabel('Message', { exact: true }).fill('Hello Berlin');
  await page.getByRole('switch', { name: 'Loop' }).click();
  await grid.pressButton('Save message');
  await capture('grid-billboard-editor');
  await startMessage(page);
  await capture('grid-billboard-running');
  await grid.selectTab('Billboard');
  await page.getByLabel('Message', { exact: true }).fill('Last song');
  await grid.pressButton('Edit Hello Berlin');
  await page.getByRole('button', { name: 'Restore' }).scrollIntoViewIfNeeded();
  await capture('grid-billboard-editing');
  await grid.pressButton('Restart');

  await page.evaluate(
    (length) =>
      devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
        const [message] = document.grid.billboardMessages;
        const billboardMessages = Array.from({ length }, (_, index) => ({
          ...message,
          id: `message-${index}`,
          text: `Thank you, Berlin, and get home safely after encore number ${index + 1}`,
        }));
        return { ...document, grid: { ...document.grid, billboardMessages } };
      }),
    MAX_BILLBOARD_MESSAGES
  );
  await grid.selectTab('Billboard');
  await grid.pressButton('Save message');
  await page
    .getByText(/^You can save/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('grid-billboard-full');
});
