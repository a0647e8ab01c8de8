import type { Page } from '@playwright/test';

import { themeIdSchema } from '@/core/document/documentSchema';
import { parseHex } from '@/core/protocols/midi/hex';
import { createDx7Dump, DX7_VOICE } from '@tests/sysexFixtures';
import { expect, injectMessage, openApp } from '../support/app';
import { createEditorSteps, getButton } from '../support/editor';
import { changeOpenedController } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const OPTIONS = { plan: 'pro', open: 'modular', storage: 'memory' } as const;

async function tapModule(page: Page, label: string) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(page.getByLabel(label, { exact: true }).first()));
}

function followKeysClock(page: Page) {
  return page.evaluate(() =>
    devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
      const [keys, ...others] = document.controller.destinations;
      const destinations = [{ ...keys, isClockSource: true }, ...others];
      return { ...document, controller: { ...document.controller, destinations } };
    })
  );
}

/** Sends Start, and then a tick every 25 ms until the page closes. */
function startIncomingClock(page: Page) {
  return page.evaluate(() => {
    devHarness.midi.injectMessage([0xfa]);
    setInterval(() => devHarness.midi.injectMessage([0xf8]), 25);
  });
}

defineScreenshots('DX7 diagrams in every theme', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'dx7' });
  await capture('dx7-unknown');
  await injectMessage(page, parseHex(createDx7Dump(DX7_VOICE, 'GLASS TINE')));
  await tapModule(page, 'Op 2');
  await expect(page.getByLabel('OP2 Level', { exact: true })).toBeVisible();
  for (const themeId of themeIdSchema.options) {
    await changeOpenedController(page, { controller: { themeId } });
    await capture(`dx7-${themeId}`);
  }
});

defineScreenshots('the inspector of a rate/level graph', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'dx7', screen: 'Editor' });
  await tapModule(page, 'OP1 envelope');
  await getButton(page, /^Release level: /).scrollIntoViewIfNeeded();
  await capture('inspector-rate-level');
  await getButton(page, /^Release level: /).tap();
  await capture('inspector-rate-level-picker');
});

defineScreenshots('a new rate/level graph', async (page, capture, viewportName) => {
  await openApp(page, { ...OPTIONS, modules: 0, screen: 'Editor' });
  await createEditorSteps(page, viewportName).addModule('Rate/level');
  await capture('editor-rate-level-new');
  await getButton(page, /^Attack rate: /).tap();
  await capture('inspector-rate-level-no-sources');
});

for (const [stateName, label] of [
  ['algorithm', 'Routing'],
  ['tab-button', 'Op 2'],
]) {
  defineScreenshots(
    `the inspector of the DX7's “${label}”`,
    async (page, capture, viewportName) => {
      await openApp(page, { ...OPTIONS, starter: 'dx7', screen: 'Editor' });
      await tapModule(page, label);
      const steps = createEditorSteps(page, viewportName);
      await steps.showSection('Look');
      await capture(`inspector-${stateName}-look`);
      await steps.showSection('Range');
      await page.getByText('Shows the value of').scrollIntoViewIfNeeded();
      await capture(`inspector-${stateName}`);
    }
  );
}

defineScreenshots('a panel with a status dot', async (page, capture, viewportName) => {
  await openApp(page, { ...OPTIONS, modules: 0, screen: 'Editor' });
  await createEditorSteps(page, viewportName).addModule('Panel');
  await page.getByRole('switch', { name: /^Status dot/ }).tap();
  await capture('inspector-status-dot');
});

defineScreenshots('Live Rig with a lost device in every theme', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'live-rig' });
  await tapModule(page, 'Next song');
  await page.evaluate(() => devHarness.midi.dropPort('Monitor 2'));
  for (const themeId of themeIdSchema.options) {
    await changeOpenedController(page, { controller: { themeId } });
    await capture(`live-rig-lost-${themeId}`);
  }
});

defineScreenshots('Live Rig on an external clock', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'live-rig' });
  await followKeysClock(page);
  await tapModule(page, 'Next song');
  await capture('live-rig-external-clock-waiting');
  await startIncomingClock(page);
  await capture('live-rig-external-clock');
});
