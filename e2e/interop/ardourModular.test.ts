import type { Page } from '@playwright/test';

import { expect, getSentMessages, openApp } from '../support/app';
import { createDawTouches, getControlValue } from '../support/daw';
import { buildFader, playFromEditor } from '../support/editor';
import { connectPageToArdour, startSharedSession, test } from './support/ardourFixture';
import { type ArdourPeer, convertGainToFaderValue } from './support/ardourPeer';

let page: Page;
let ardour: ArdourPeer;
let stop: () => Promise<void>;

const scaleToModuleRange = (pitchBend: number) => Math.round((127 * pitchBend) / 16383);
const getVox = async () => (await ardour.getState()).routes.find(({ name }) => name === 'Vox')!;
const getFaderValue = () => getControlValue(page, 'Vox level');

test.beforeAll(async ({ browser }) => {
  // A modular controller answers no device query, and this device type needs no answer.
  ({ page, ardour, stop } = await startSharedSession(browser, { deviceName: 'Mackie Control' }));
  await openApp(page, { open: 'modular', modules: 0, screen: 'Editor' });
  await buildFader(page, { type: 'Pitch Bend', channel: 1, label: 'Vox level' });
  await playFromEditor(page);
  await connectPageToArdour(page, ardour);
  await expect.poll(getFaderValue).toBe(scaleToModuleRange(convertGainToFaderValue(1)));
});

test.afterAll(() => stop());

test('a Pitch Bend fader from the Editor follows the gain of "Vox" without an echo', async () => {
  await ardour.evaluateLua('set_gain_decibels (get_route (0), -20)');
  await expect.poll(getFaderValue).toBe(scaleToModuleRange(convertGainToFaderValue(0.1)));
  expect(await getSentMessages(page)).toEqual([]);
});

test('a Pitch Bend fader from the Editor sets the gain of "Vox"', async () => {
  await (await createDawTouches(page)).dragControl('Vox level', 200);
  await expect.poll(async () => (await getVox()).gainDb).toBeCloseTo(6.02, 1);
  expect((await getSentMessages(page)).at(-1)).toBe('E0 7F 7F');
});
