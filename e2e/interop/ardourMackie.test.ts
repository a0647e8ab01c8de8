import type { Page } from '@playwright/test';

import type { DawTemplateId } from '@/core/document/dawStateSchema';
import { expect, getSentMessages, openApp } from '../support/app';
import { createDawTouches, expectText, getControl, getControlValue } from '../support/daw';
import { connectPageToArdour, test } from './support/ardourFixture';
import { type ArdourPeer, convertGainToFaderValue, TRACK_NAMES } from './support/ardourPeer';

const IDENTITIES: { name: string; templateId: DawTemplateId; modelId: string }[] = [
  { name: 'Mackie Control', templateId: 'ardour', modelId: '14' },
  { name: 'Logic Control', templateId: 'logic', modelId: '10' },
];

const HALF_GAIN_DB = 20 * Math.log10(0.5);
const HALF_GAIN_VALUE = convertGainToFaderValue(0.5);
const UNITY_VALUE = convertGainToFaderValue(1);

test.use({ ardourOptions: { setupChunk: 'add_sine_generator (0, -12)' } });

async function openSurface(page: Page, ardour: ArdourPeer, templateId: DawTemplateId) {
  await openApp(page, { open: 'daw', plan: 'pro', template: templateId });
  await expect(page.getByText(/^Waiting for/)).toBeVisible();
  await connectPageToArdour(page, ardour);
  await expectText(page, 'Display 1', /^Vox/);
  await expect.poll(() => getControlValue(page, 'Master fader')).toBe(UNITY_VALUE);
  return createDawTouches(page);
}

/** Under the lock every button sends on touch-down, so a slow tap cannot become a long press. */
async function lockSurface(page: Page) {
  await page.getByRole('button', { name: 'Performance lock' }).tap();
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
}

async function getRoute(ardour: ArdourPeer, routeIndex: number) {
  return (await ardour.getState()).routes[routeIndex]!;
}

/** Waits until the fader is below 0 dB in Ardour and shows the same value on the surface. */
async function expectLoweredFader(page: Page, label: string, getGain: () => Promise<number>) {
  await expect(async () => {
    const value = await getControlValue(page, label);
    expect(value).toBeLessThan(UNITY_VALUE - 1000);
    expect(Math.abs(convertGainToFaderValue(await getGain()) - value)).toBeLessThanOrEqual(1);
  }).toPass({ timeout: 20_000 });
}

for (const { name, templateId, modelId } of IDENTITIES) {
  test(`mixes in Ardour as a ${name}`, async ({ page, ardour }) => {
    const { tapControl, dragControl } = await openSurface(page, ardour, templateId);
    await lockSurface(page);

    await test.step('handshake', async () => {
      const headers = (await getSentMessages(page)).map((hex) => hex.slice(0, 14));
      expect(new Set(headers)).toEqual(new Set([`F0 00 00 66 ${modelId}`]));
    });

    await test.step('names', async () => {
      for (const [index, trackName] of TRACK_NAMES.slice(0, 8).entries()) {
        await expectText(page, `Display ${index + 1}`, new RegExp(`^${trackName}`));
      }
    });

    await test.step('meters', async () => {
      await expectText(page, 'Meter 1', /^[1-9]/);
      await expectText(page, 'Meter 2', '0 of 12');
    });

    await test.step('fader to Ardour', async () => {
      await dragControl('Fader 2', -100);
      await expectLoweredFader(page, 'Fader 2', async () => (await getRoute(ardour, 1)).gain);
    });

    await test.step('fader from Ardour', async () => {
      await ardour.evaluateLua(`set_gain_decibels (get_route (2), ${HALF_GAIN_DB})`);
      await expect.poll(() => getControlValue(page, 'Fader 3')).toBe(HALF_GAIN_VALUE);
    });

    await test.step('master', async () => {
      await dragControl('Master fader', -60);
      await expectLoweredFader(
        page,
        'Master fader',
        async () => (await ardour.getState()).master.gain
      );
    });

    for (const [label, routeIndex, field] of [
      ['Mute 4', 3, 'isMuted'],
      ['Solo 5', 4, 'isSoloed'],
      ['Record 6', 5, 'isArmed'],
    ] as const) {
      await test.step(label, async () => {
        await tapControl(label);
        await expect.poll(async () => (await getRoute(ardour, routeIndex))[field]).toBe(true);
        await expect(getControl(page, label)).toBeChecked();
      });
    }

    await test.step('pan', async () => {
      await dragControl('V-pot 7', 45);
      await expect.poll(async () => (await getRoute(ardour, 6)).pan).toBeGreaterThan(0.6);
      await expect.poll(() => getControlValue(page, 'V-pot 7')).toBeGreaterThan(6);
    });

    await test.step('bank', async () => {
      await tapControl('Bank Right');
      await expectText(page, 'Display 1', /^Violin/);
      await tapControl('Mute 1');
      await expect.poll(async () => (await getRoute(ardour, 8)).isMuted).toBe(true);
    });

    await test.step('play', async () => {
      await tapControl('Play');
      await expect
        .poll(async () => (await ardour.getState()).transport.bbt.bars)
        .toBeGreaterThan(1);
      await expect(getControl(page, 'Play')).toBeChecked();
    });

    await test.step('stop and timecode', async () => {
      await tapControl('Stop');
      await expect(getControl(page, 'Play')).not.toBeChecked();
      await expect(async () => {
        const { isRolling, bbt } = (await ardour.getState()).transport;
        const digits = await getControl(page, 'Timecode').getAttribute('aria-valuetext');
        const shownPosition = /^(\d{3})(\d{2}) (\d{4})$/.exec(digits!)!.slice(1).map(Number);
        expect(isRolling).toBe(false);
        expect(shownPosition).toEqual([bbt.bars, bbt.beats, bbt.ticks]);
      }).toPass({ timeout: 20_000 });
    });
  });

  test(`stays current with Ardour as a ${name}`, async ({ page, ardour }) => {
    const { tapControl } = await openSurface(page, ardour, templateId);

    await test.step('after leaving the surface', async () => {
      await page.getByRole('button', { name: 'Back' }).tap();
      await expect(getControl(page, 'Fader 1')).toHaveCount(0);
      await ardour.evaluateLua(`set_gain_decibels (get_route (0), ${HALF_GAIN_DB})`);
      await ardour.evaluateLua('set_mute (get_route (1), true)');
      await page.getByText('Studio Mix').tap();
      await expect.poll(() => getControlValue(page, 'Fader 1')).toBe(HALF_GAIN_VALUE);
      await expect(getControl(page, 'Mute 2')).toBeChecked();
    });

    await test.step('after a reconnect', async () => {
      ardour.disconnectPorts();
      await page.evaluate(() => devHarness.midi.dropPort());
      await expect(page.getByText('Connection lost')).toBeVisible();
      await ardour.evaluateLua(`set_gain_decibels (get_route (3), ${HALF_GAIN_DB})`);
      await page.evaluate(() => devHarness.midi.restorePort());
      await expect(page.getByText(/^Waiting for/)).toBeVisible();
      ardour.connectPorts();
      await expect.poll(() => getControlValue(page, 'Fader 4')).toBe(HALF_GAIN_VALUE);
      await tapControl('Solo 3');
      await expect.poll(async () => (await getRoute(ardour, 2)).isSoloed).toBe(true);
    });
  });
}
