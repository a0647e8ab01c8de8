import type { Page } from '@playwright/test';

import { describeMissingTarget } from '@/core/eventTypes/actions/actionDefinitions';
import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import { expect, openApp, test } from '../support/app';
import { getButton, getField } from '../support/editor';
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

async function tapControl(page: Page, label: string) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(page.getByLabel(label, { exact: true })));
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

test('a pedal and Next play a show: programs on two ports, lights, page and tempo', async ({
  page,
}) => {
  await openLiveRig(page);
  const tempo = page.getByLabel('Beats per minute');

  await tapControl(page, 'Clock');
  await expect(tempo).toHaveAttribute('aria-valuenow', '120');
  await pressPedal(page);
  await tapControl(page, 'Next song');
  await expect(tempo).toHaveAttribute('aria-valuenow', '118');
  await pressPedal(page);

  await expect(page.getByRole('tab', { name: 'Pads' })).toHaveAttribute('aria-selected', 'true');
  await expect(tempo).toHaveAttribute('aria-valuenow', '96');
  expect(await listSent(page, 'Monitor', 0xc0)).toEqual([0, 4, 7]);
  expect(await listSent(page, 'Monitor 2', 0xc2)).toEqual([89, 98, 38]);
  await expect
    .poll(async () => (await listLightMessages(page)).filter((text) => text.includes('scene')))
    .toEqual(['/lights/scene 6', '/lights/scene 2', '/lights/scene 3']);
  expect((await listSent(page, 'Monitor 2', 0xf8)).length).toBeGreaterThan(0);
  expect(await listSent(page, 'Monitor', 0xf8)).toEqual([]);
});

test('the stage view names the device that missed a song, and sends it again', async ({ page }) => {
  await openLiveRig(page);
  await getButton(page, 'Stage view').tap();
  await page.evaluate(() => devHarness.midi.dropPort('Monitor 2'));
  await expect(getButton(page, 'Connection: Module lost')).toBeVisible();
  await pressPedal(page);
  await expect(page.getByText('Not sent to Module.')).toBeVisible();

  await page.evaluate(() => devHarness.midi.restorePort('Monitor 2'));
  await expect(getButton(page, 'Connection: 3 devices')).toBeVisible();
  await getButton(page, 'Send again').tap();
  await expect(page.getByTestId('stage-now')).toContainText('NowFirst Light');
  expect(await listSent(page, 'Monitor 2', 0xc2)).toEqual([89]);
});

test('pasted titles become songs that can be edited and reordered', async ({ page }) => {
  await openLiveRig(page);
  await chooseMenuAction(page, 'Set lists');
  await getButton(page, 'Paste titles').tap();
  await getField(page, 'Titles, one per line').fill('1. Ninth Ferry\n2. Paper Moon');
  await getButton(page, 'Add 2 songs').tap();
  await getButton(page, 'Move Paper Moon up').tap();

  await getButton(page, 'Edit song 6: Paper Moon').tap();
  await getField(page, 'Tempo (BPM)').fill('400');
  await getButton(page, 'Save song').tap();
  await expect(page.getByText('Choose a tempo from 20 to 300 BPM.')).toBeVisible();
  await getField(page, 'Tempo (BPM)').fill('100');
  await getButton(page, /^Preset: /).tap();
  await page.getByRole('radio', { name: 'The current values' }).tap();
  await getButton(page, 'Save song').tap();
  await expect(page.getByText('100 BPM · Preset 11 · 2 events')).toBeVisible();
});

test('an emptied tempo and "No preset" are saved', async ({ page }) => {
  await openLiveRig(page);
  await chooseMenuAction(page, 'Set lists');
  await getButton(page, 'Edit song 1: First Light').tap();
  await getField(page, 'Tempo (BPM)').fill('');
  await getButton(page, /^Preset: /).tap();
  await page.getByRole('radio', { name: 'No preset' }).tap();
  await getButton(page, 'Save song').tap();
  await expect(page.getByText('C major · Page Stage · 2 events', { exact: true })).toBeVisible();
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

/** Maps the pedal to opening `targetId`, and adds a controller "Encore" with the id `encore`. */
function mapPedalToController(page: Page, targetId: string) {
  return page.evaluate(async (id) => {
    const { documents, addDocument, updateDocument } = devHarness.stores.library.getState();
    const rig = structuredClone(documents.get('dev-controller'));
    const controller = { ...rig.controller, id: 'encore', name: 'Encore', remoteMappings: [] };
    await addDocument({ ...structuredClone(rig), controller });
    rig.controller.remoteMappings[0].events[0].action = { kind: 'openController', targetId: id };
    await updateDocument('dev-controller', () => rig);
  }, targetId);
}

test('a pedal opens another controller', async ({ page }) => {
  await openLiveRig(page);
  await mapPedalToController(page, 'encore');
  await pressPedal(page);
  await expect(page.getByText('Encore', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('deleting a controller names the one that opens it', async ({ page }) => {
  await openLiveRig(page);
  await mapPedalToController(page, 'encore');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Actions for Encore').tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('“Live Rig” can then no longer open it.')).toBeVisible();
});

test('a pedal whose controller was deleted says so', async ({ page }) => {
  await openLiveRig(page);
  await mapPedalToController(page, 'deleted');
  await pressPedal(page);
  await expect(page.getByText(describeMissingTarget('openController'))).toBeVisible();
});
