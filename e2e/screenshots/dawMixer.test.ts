import type { Page } from '@playwright/test';

import { type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import { expect, openApp } from '../support/app';
import { pressButton } from '../support/connections';
import {
  addSecondPort,
  chooseDawAction,
  createDawTouches,
  expectText,
  getControl,
} from '../support/daw';
import { defineScreenshots } from '../support/screenshots';

const SCAN_TIMEOUT_MS = 30_000;

function setTheme(page: Page, themeId: ThemeId) {
  return page.evaluate(
    (id) =>
      devHarness.stores.library.getState().updateDocument('dev-controller', (document) => ({
        ...document,
        controller: { ...document.controller, themeId: id },
      })),
    themeId
  );
}

async function captureThemes(page: Page, capture: (name: string) => Promise<void>, name: string) {
  for (const themeId of [...themeIdSchema.options].reverse()) {
    await setTheme(page, themeId);
    await capture(`${name}-${themeId}`);
  }
}

defineScreenshots('Pro Tools', async (page, capture) => {
  await openApp(page, { open: 'daw', plan: 'pro', template: 'proTools', port: 'Demo HUI' });
  const { tapControl } = await createDawTouches(page);
  await expectText(page, 'Display 1', 'Kick');
  await tapControl('Play');
  await captureThemes(page, capture, 'pro-tools');
  await tapControl('Stop');

  const hasMore = (await getControl(page, 'More').count()) > 0;
  if (hasMore) await tapControl('More');
  for (const tab of ['Auto', 'Plug-in', 'Edit', 'Keypad']) {
    await tapControl(`${tab} tab`);
    await capture(`pro-tools-${tab.toLowerCase()}`);
  }
  if (hasMore) await tapControl('More');
  await addSecondPort(page, 'Demo Second HUI');
  await capture('pro-tools-16-strips');
  await chooseDawAction(page, 'Cheat Sheet');
  await capture('pro-tools-cheat-sheet');
});

defineScreenshots('16 strips', async (page, capture) => {
  await openApp(page, { open: 'daw', plan: 'pro', template: 'logic', port: 'Demo DAW' });
  await addSecondPort(page, 'Demo Extender');
  const { tapControl } = await createDawTouches(page);
  await expectText(page, 'Display 1', /Kick/);

  await chooseDawAction(page, 'Find track');
  await capture('find-track-first-use');
  await pressButton(page, 'Scan tracks');
  await capture('find-track-scanning');
  await page.getByLabel('Track name or number').fill('tom', { timeout: SCAN_TIMEOUT_MS });
  await capture('find-track-matches');
  await page.getByLabel('Track name or number').fill('bagpipes');
  await capture('find-track-no-match');
  await page.getByLabel('Track name or number').fill('trombone');
  await page.getByRole('button', { name: 'Tromb, track 31' }).tap();
  await expectText(page, 'Display 15', /Tromb/);
  await tapControl('Play');
  await captureThemes(page, capture, 'daw-16-strips');
  await tapControl('Stop');

  await page.evaluate(() =>
    devHarness.midi.injectMessage([0xf0, 0, 0, 0x66, 0x14, 0x12, 0, 0x58, 0xf7], 'Demo DAW')
  );
  await chooseDawAction(page, 'Find track');
  await page.getByRole('button', { name: 'Kick, track 1' }).tap();
  await expect(page.getByText('The session has changed')).toBeVisible();
  await capture('find-track-session-changed');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await page.evaluate(() => devHarness.midi.dropPort('Demo Extender'));
  await capture('daw-16-strips-lost');
  await chooseDawAction(page, 'Template Settings');
  await page.getByText('Second port on the left').scrollIntoViewIfNeeded();
  await capture('daw-16-strips-settings');
});

defineScreenshots('Sends', async (page, capture) => {
  await openApp(page, { open: 'daw', plan: 'pro', template: 'ardour', port: 'Demo DAW' });
  const { tapControl } = await createDawTouches(page);
  await expectText(page, 'Display 1', /Kick/);
  await capture('daw-fader-scale');
  const hasMore = (await getControl(page, 'More').count()) > 0;
  if (hasMore) await tapControl('More');
  await tapControl('Send');
  await tapControl('Flip');
  if (hasMore) await tapControl('More');
  await expectText(page, 'Display 1', /Plate/);
  await capture('daw-sends-flipped');
  await chooseDawAction(page, 'Find track');
  await pressButton(page, 'Scan tracks');
  await capture('find-track-no-names');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await addSecondPort(page, 'Monitor 2');
  await expect(
    getControl(page, 'Strips 13 to 16')
      .or(getControl(page, 'Strips 9 to 16'))
      .or(getControl(page, 'Fader 16'))
  ).toBeVisible();
  for (const label of ['Strips 13 to 16', 'Strips 9 to 16']) {
    if (await getControl(page, label).count()) await tapControl(label);
  }
  await capture('daw-16-strips-waiting');
});
