import type { Page } from '@playwright/test';

import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { expect, getSentMessages, openApp, test } from '../support/app';
import { openConnections, pressButton, turnOnOsc } from '../support/connections';
import { getButton, getField } from '../support/editor';
import { chooseMenuAction } from '../support/play';
import { createTouchscreen, getPoint } from '../support/touch';

const RECEIVE_PORT = 9000;

const openStarter = (page: Page, starter: string) =>
  openApp(page, { open: 'modular', starter, plan: 'pro', storage: 'memory' });
const getArticulation = (page: Page, name: string) => page.getByRole('switch', { name });

async function openConnectedDesk(page: Page) {
  await openStarter(page, 'scoring-desk');
  await openConnections(page);
  await turnOnOsc(page, 'studio.local', 8000, RECEIVE_PORT);
  await pressButton(page, 'Back');
}

function sendTrackName(page: Page, value: string) {
  const packet = encodeOscMessage({ address: '/track/name', args: [{ type: 's', value }] });
  return page.evaluate(({ bytes, port }) => devHarness.network.studioMac.sendOsc(bytes, port), {
    bytes: [...packet],
    port: RECEIVE_PORT,
  });
}

test('a track name over OSC shows its page of the Scoring Desk', async ({ page }) => {
  await openConnectedDesk(page);
  await sendTrackName(page, 'Horns');
  await expect(getArticulation(page, 'Swell')).toBeAttached();
});

test('a rule waits for the finger on a keyswitch', async ({ page }) => {
  await openConnectedDesk(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(0, await getPoint(getArticulation(page, 'Spiccato')));
  await sendTrackName(page, 'Horns');
  await page.waitForTimeout(300);
  await expect(getArticulation(page, 'Spiccato')).toBeAttached();
  await touchscreen.lift(0);
  await expect(getArticulation(page, 'Swell')).toBeAttached();
});

test('an OSC rule learns its text', async ({ page }) => {
  await openConnectedDesk(page);
  await chooseMenuAction(page, 'Edit');
  await getButton(page, /^Show when/).tap();
  await getButton(page, 'Learn').last().tap();
  await sendTrackName(page, 'Violins 1 con sordino');
  await expect(getField(page, 'Text')).toHaveValue('Violins 1 con sordino');
});

test('two fingers on MPE Keys play on two member channels', async ({ page }) => {
  await openStarter(page, 'mpe');
  const touchscreen = await createTouchscreen(page);
  for (const [id, name] of ['Keys C3', 'Keys G3'].entries()) {
    await touchscreen.press(id, await getPoint(page.getByLabel(name, { exact: true }), 0.5, 0.85));
  }
  const listNoteOns = async () =>
    (await getSentMessages(page)).flatMap((hex) => (hex.startsWith('9') ? hex.slice(0, 5) : []));
  await expect.poll(listNoteOns).toEqual(['91 3C', '92 43']);
});
