import type { Page } from '@playwright/test';

import { LOOPBACK_ADDRESS } from '@tests/loopbackNetwork';
import { expect, openApp } from '../../support/app';
import { openConnections, pressButton, turnOnOsc } from '../../support/connections';
import { createDawTouches, getControlValue } from '../../support/daw';
import { connectPageToArdour } from '../support/ardourFixture';
import type { ArdourPeer } from '../support/ardourPeer';
import { QLC_FADER_ADDRESS, QLC_OSC_PORT, type QlcPeer, startQlc } from '../support/qlcPeer';
import { test as networkTest } from './pageNetwork';

const RECEIVE_PORT = 9100;
const FULL_TRAVEL = 700;

const test = networkTest.extend<{ qlc: QlcPeer }>({
  qlc: async ({ ardour: _ardour }, runTest) => {
    const qlc = await startQlc();
    await runTest(qlc);
    await qlc.stop();
  },
});

// A modular controller answers no device query, and this device type needs no answer.
test.use({ ardourOptions: { deviceName: 'Mackie Control' } });

const getVoxGain = async (ardour: ArdourPeer) => (await ardour.getState()).routes[0]!.gain;

/** Makes the two faders "Vox", on Ardour's first strip, and "Dimmer", over OSC. */
function assignFaders(page: Page) {
  return page.evaluate(async (oscAddress) => {
    await devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
      const edited = structuredClone(document);
      const [vox, dimmer] = edited.pages[0]!.modules;
      const common = {
        trigger: 'change',
        valueMode: 'direct',
        sends: true,
        receives: true,
        min: 0,
      };
      const pitchBend = { ...common, id: 'vox', type: 'pitchBend', channel: 1, max: 16383 };
      const oscArguments = [{ oscArgType: 'f' }];
      const osc = { ...common, id: 'dimmer', type: 'osc', oscAddress, oscArguments, max: 1 };
      Object.assign(vox!, { label: 'Vox', events: [pitchBend] });
      Object.assign(dimmer!, { label: 'Dimmer', events: [osc] });
      return edited;
    });
  }, QLC_FADER_ADDRESS);
}

test.beforeEach(async ({ page, ardour, enableRealSockets }) => {
  await openApp(page, { plan: 'pro', open: 'modular', modules: 2 });
  await enableRealSockets();
  await assignFaders(page);
  await openConnections(page);
  await pressButton(page, 'Add device');
  await pressButton(page, 'OSC device');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lights');
  await turnOnOsc(page, LOOPBACK_ADDRESS, QLC_OSC_PORT, RECEIVE_PORT);
  await pressButton(page, 'Back');
  await connectPageToArdour(page, ardour);
  await expect.poll(() => getControlValue(page, 'Vox')).toBe(99);
});

test('one fader reaches only Ardour, and the other QLC+', async ({ page, ardour, qlc }) => {
  const { dragControl } = await createDawTouches(page);
  await dragControl('Vox', FULL_TRAVEL);
  await expect.poll(() => getVoxGain(ardour)).toBeCloseTo(2, 1);
  expect(qlc.getLevel()).toBe(128);
  await dragControl('Dimmer', FULL_TRAVEL);
  await expect.poll(qlc.getLevel).toBe(255);
});

test('without the MIDI port, QLC+ still follows', async ({ page, qlc }) => {
  const { dragControl } = await createDawTouches(page);
  await page.evaluate(() => devHarness.midi.dropPort());
  await expect(page.getByRole('button', { name: 'Connection: Monitor lost' })).toBeVisible();
  await dragControl('Dimmer', FULL_TRAVEL);
  await expect.poll(qlc.getLevel).toBe(255);
});

test('without QLC+, Ardour still follows and answers', async ({ page, ardour, qlc }) => {
  const { dragControl } = await createDawTouches(page);
  await qlc.stop();
  await dragControl('Dimmer', FULL_TRAVEL);
  await dragControl('Vox', -FULL_TRAVEL);
  await expect.poll(() => getVoxGain(ardour)).toBe(0);
  await ardour.evaluateLua('set_gain_decibels (get_route (0), 0)');
  await expect.poll(() => getControlValue(page, 'Vox')).toBe(99);
});
