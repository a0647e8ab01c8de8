import type { Page } from '@playwright/test';

import type { DawTemplateId } from '@/core/document/dawStateSchema';
import { expect, getSentMessages, openApp } from '../support/app';
import {
  createDawTouches,
  type DawTouches,
  expectText,
  getControl,
  getControlValue,
} from '../support/daw';
import { getButton } from '../support/editor';
import {
  connectPageToArdour,
  expectFaderAtGain,
  startSharedSession,
  test,
} from './support/ardourFixture';
import { type ArdourPeer, convertGainToFaderValue, TRACK_NAMES } from './support/ardourPeer';

const IDENTITIES: { name: string; templateId: DawTemplateId; modelId: string }[] = [
  { name: 'Mackie Control', templateId: 'ardour', modelId: '14' },
  { name: 'Logic Control', templateId: 'logic', modelId: '10' },
];

const HALF_GAIN_DB = 20 * Math.log10(0.5);
const HALF_GAIN_VALUE = convertGainToFaderValue(0.5);
const UNITY_VALUE = convertGainToFaderValue(1);

let page: Page;
let ardour: ArdourPeer;
let stop: () => Promise<void>;
let touches: DawTouches;
let handshakeMessages: string[];

const getRoute = async (routeIndex: number) => (await ardour.getState()).routes[routeIndex]!;
const getTransport = async () => (await ardour.getState()).transport;
const halveGain = (routeIndex: number) =>
  ardour.evaluateLua(`set_gain_decibels (get_route (${routeIndex}), ${HALF_GAIN_DB})`);

async function expectLoweredFader(label: string, getGain: () => Promise<number>) {
  await expect.poll(() => getControlValue(page, label)).toBeLessThan(UNITY_VALUE - 1000);
  await expectFaderAtGain(page, label, getGain);
}

/** Runs `changeHost` while the port is lost. */
async function interruptPort(changeHost?: () => Promise<unknown>) {
  ardour.disconnectPorts();
  await page.evaluate(() => devHarness.midi.dropPort());
  await expect(page.getByText('Connection lost')).toBeVisible();
  await changeHost?.();
  await page.evaluate(() => devHarness.midi.restorePort());
  await expect(page.getByText(/^Waiting for/)).toBeVisible();
  ardour.connectPorts();
  await expect(page.getByText(/^Waiting for/)).toBeHidden();
}

for (const { name, templateId, modelId } of IDENTITIES) {
  test.describe(`as a ${name}`, () => {
    test.beforeAll(async ({ browser }) => {
      const setupChunk = 'add_sine_generator (0, -12)';
      ({ page, ardour, stop } = await startSharedSession(browser, { setupChunk }));
      await openApp(page, { open: 'daw', plan: 'pro', template: templateId });
      await expect(page.getByText(/^Waiting for/)).toBeVisible();
      await connectPageToArdour(page, ardour);
      await expectText(page, 'Display 1', /^Vox/);
      await expect.poll(() => getControlValue(page, 'Master fader')).toBe(UNITY_VALUE);
      handshakeMessages = await getSentMessages(page);
      touches = await createDawTouches(page);
    });

    test.afterAll(() => stop());

    test(`the handshake has the model id ${modelId}`, () => {
      const headers = handshakeMessages.map((hex) => hex.slice(0, 14));
      expect(new Set(headers)).toEqual(new Set([`F0 00 00 66 ${modelId}`]));
    });

    test('the displays show the track names', async () => {
      for (const [index, trackName] of TRACK_NAMES.slice(0, 8).entries()) {
        await expectText(page, `Display ${index + 1}`, new RegExp(`^${trackName}`));
      }
    });

    test('only the meter of the sounding track moves', async () => {
      await expectText(page, 'Meter 1', /^[1-9]/);
      await expectText(page, 'Meter 2', '0 of 12');
    });

    test('a fader sets the gain of its track', async () => {
      await touches.dragControl('Fader 2', -100);
      await expectLoweredFader('Fader 2', async () => (await getRoute(1)).gain);
    });

    test('a fader follows the gain of its track', async () => {
      await halveGain(2);
      await expect.poll(() => getControlValue(page, 'Fader 3')).toBe(HALF_GAIN_VALUE);
    });

    test('the master fader sets the master gain', async () => {
      await touches.dragControl('Master fader', -60);
      await expectLoweredFader('Master fader', async () => (await ardour.getState()).master.gain);
    });

    test('a V-pot pans its track', async () => {
      await touches.dragControl('V-pot 7', 45);
      await expect.poll(async () => (await getRoute(6)).pan).toBeGreaterThan(0.6);
      await expect.poll(() => getControlValue(page, 'V-pot 7')).toBeGreaterThan(6);
    });

    test('a reopened surface shows what changed meanwhile', async () => {
      await getButton(page, 'Back').tap();
      await expect(getControl(page, 'Fader 1')).toHaveCount(0);
      await halveGain(7);
      await ardour.evaluateLua('set_mute (get_route (1), true)');
      await page.getByText('Studio Mix').tap();
      await expect.poll(() => getControlValue(page, 'Fader 8')).toBe(HALF_GAIN_VALUE);
      await expect(getControl(page, 'Mute 2')).toBeChecked();
    });

    test('a reconnected surface shows what changed meanwhile', async () => {
      await interruptPort(() => halveGain(3));
      await expect.poll(() => getControlValue(page, 'Fader 4')).toBe(HALF_GAIN_VALUE);
    });

    test.describe('buttons', () => {
      // Under the lock every button sends on touch-down, so a slow tap cannot become a long press.
      test.beforeAll(async () => {
        await getButton(page, 'Performance lock').tap();
        await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
      });

      for (const [label, routeIndex, field] of [
        ['Mute 4', 3, 'isMuted'],
        ['Solo 5', 4, 'isSoloed'],
        ['Record 6', 5, 'isArmed'],
      ] as const) {
        test(`${label} switches its track on and off`, async () => {
          for (const isOn of [true, false]) {
            await touches.tapControl(label);
            await expect.poll(async () => (await getRoute(routeIndex))[field]).toBe(isOn);
            await expect(getControl(page, label)).toBeChecked({ checked: isOn });
          }
        });
      }

      test('a button reaches its track after a reconnect', async () => {
        await interruptPort();
        await touches.tapControl('Mute 3');
        await expect.poll(async () => (await getRoute(2)).isMuted).toBe(true);
      });

      test('after Bank Right, strip 1 controls track 9', async () => {
        await touches.tapControl('Bank Right');
        await expectText(page, 'Display 1', /^Violin/);
        await touches.tapControl('Mute 1');
        await expect.poll(async () => (await getRoute(8)).isMuted).toBe(true);
        await touches.tapControl('Bank Left');
      });

      test('Play starts the transport', async () => {
        await touches.tapControl('Play');
        await expect.poll(async () => (await getTransport()).bbt.bars).toBeGreaterThan(1);
        await expect(getControl(page, 'Play')).toBeChecked();
        await touches.tapControl('Stop');
        await expect(getControl(page, 'Play')).not.toBeChecked();
      });

      test('after Stop, the timecode shows the position of the transport', async () => {
        await touches.tapControl('Play');
        await expect(getControl(page, 'Play')).toBeChecked();
        await touches.tapControl('Stop');
        await expect(async () => {
          const { isRolling, bbt } = await getTransport();
          const digits = await getControl(page, 'Timecode').getAttribute('aria-valuetext');
          const shownPosition = /^(\d{3})(\d{2}) (\d{4})$/.exec(digits!)!.slice(1).map(Number);
          expect(isRolling).toBe(false);
          expect(shownPosition).toEqual([bbt.bars, bbt.beats, bbt.ticks]);
        }).toPass({ timeout: 20_000 });
      });
    });
  });
}
