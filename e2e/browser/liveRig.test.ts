import type { Page } from '@playwright/test';

import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import { expect, openApp, openSharedPage, test } from '../support/app';
import { createDawTouches } from '../support/daw';
import { getButton } from '../support/editor';
import { chooseMenuAction } from '../support/play';
import { createTouchscreen, getPoint } from '../support/touch';

declare global {
  var sentByPort: Record<string, number[][]>;
}

async function openLiveRig(page: Page) {
  await openApp(page, { plan: 'pro', open: 'modular', starter: 'live-rig' });
  await expect(getButton(page, 'Connection: 3 devices')).toBeVisible();
  await page.evaluate(() => {
    globalThis.sentByPort = { Monitor: [], 'Monitor 2': [] };
    devHarness.midi.addSendListener((message, portName) => sentByPort[portName].push(message));
  });
}

function pressPedal(page: Page) {
  return page.evaluate(() => {
    devHarness.midi.injectMessage([0xb0, 80, 127], 'Monitor');
    devHarness.midi.injectMessage([0xb0, 80, 0], 'Monitor');
  });
}

async function listSent(page: Page, portName: string, status: number) {
  const messages = await page.evaluate((name) => sentByPort[name], portName);
  return messages.filter(([first]) => first === status).map(([, program]) => program);
}

async function listLightMessages(page: Page) {
  const packets = await page.evaluate(() => devHarness.network.studioMac.receivedOsc);
  return packets
    .flatMap((packet) => decodeOscPacket(Uint8Array.from(packet)))
    .map(formatOscMessage);
}

test.describe('a pedal and Next play a show', () => {
  // One worker plays the show once for all of these tests.
  test.describe.configure({ mode: 'default' });
  let page: Page;
  let closePage: () => Promise<void>;

  const expectTempo = (tempoBpm: number) =>
    expect(page.getByLabel('Beats per minute')).toHaveAttribute('aria-valuenow', `${tempoBpm}`);

  test.beforeAll(async ({ browser }) => {
    ({ page, closePage } = await openSharedPage(browser));
    await openLiveRig(page);
    const { tapControl } = await createDawTouches(page);
    await tapControl('Clock');
    await expectTempo(120);
    await pressPedal(page);
    await tapControl('Next song');
    await expectTempo(118);
    await pressPedal(page);
  });

  test.afterAll(() => closePage());

  test('the last song shows its page', async () => {
    await expect(page.getByRole('tab', { name: 'Pads' })).toHaveAttribute('aria-selected', 'true');
  });

  test('the last song sets its tempo', async () => {
    await expectTempo(96);
  });

  test('each song sends a program on two ports', async () => {
    await expect.poll(() => listSent(page, 'Monitor', 0xc0)).toEqual([0, 4, 7]);
    await expect.poll(() => listSent(page, 'Monitor 2', 0xc2)).toEqual([89, 98, 38]);
  });

  test('each song sends a scene to the lights', async () => {
    await expect
      .poll(async () => (await listLightMessages(page)).filter((text) => text.includes('scene')))
      .toEqual(['/lights/scene 6', '/lights/scene 2', '/lights/scene 3']);
  });

  test('the clock reaches only Module', async () => {
    await expect.poll(() => listSent(page, 'Monitor 2', 0xf8)).not.toHaveLength(0);
    expect(await listSent(page, 'Monitor', 0xf8)).toHaveLength(0);
  });
});

test('a song is reordered by dragging its handle', async ({ page }) => {
  await openLiveRig(page);
  await chooseMenuAction(page, 'Set lists');
  await getButton(page, 'Edit song 1: First Light').click({ trial: true });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(
    await getPoint(page.getByTestId('drag-handle-0')),
    await getPoint(page.getByTestId('drag-handle-2'), 0.5, 0.7),
    20
  );
  await expect(getButton(page, 'Edit song 3: First Light')).toBeVisible();
});
