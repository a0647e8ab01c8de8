import type { Page } from '@playwright/test';

import { themeIdSchema } from '@/core/document/documentSchema';
import { openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { chooseDawAction, createDawTouches, expectText, getControl } from '../support/daw';
import { defineScreenshots } from '../support/screenshots';

const DEMO_OPTIONS = { open: 'daw', plan: 'pro', template: 'logic', port: 'Demo DAW' } as const;

function editController(page: Page, changes: object, dawChanges: object = {}) {
  return page.evaluate(
    ([controllerChanges, stateChanges]) =>
      devHarness.stores.library.getState().updateDocument('dev-controller', (document) => ({
        ...document,
        controller: { ...document.controller, ...controllerChanges },
        daw: { ...document.daw!, ...stateChanges },
      })),
    [changes, dawChanges]
  );
}

const closeSheet = (page: Page) => page.getByRole('button', { name: 'Close' }).last().tap();

defineScreenshots('DAW Surface', async (page, capture, viewportName) => {
  await openApp(page, DEMO_OPTIONS);
  const { tapControl } = await createDawTouches(page);
  await expectText(page, 'Display 1', /Kick/);
  await tapControl('Play');
  await capture('daw-playing');
  await tapControl('Stop');

  for (const themeId of themeIdSchema.options.slice(1)) {
    await editController(page, { themeId });
    await capture(`daw-theme-${themeId}`);
  }
  await editController(page, { themeId: 'default' });

  if (viewportName === 'phone' || viewportName === 'narrow') {
    await tapControl('Master');
    await capture('daw-master');
  }
  if (await getControl(page, 'More').count()) {
    await tapControl('More');
    await capture('daw-more');
    await tapControl('Jog tab');
    await capture('daw-more-jog');
  }
  await tapControl('Utility tab');
  await tapControl('Shift');
  await capture('daw-shift-layer');

  await editController(page, {}, { isExtender: true });
  await capture('daw-extender');
});

defineScreenshots('DAW sheets', async (page, capture) => {
  await openApp(page, DEMO_OPTIONS);
  const { tapControl } = await createDawTouches(page);
  await chooseDawAction(page, 'Cheat Sheet');
  await capture('daw-cheat-sheet');
  await page.getByLabel('Search buttons').fill('vocoder');
  await capture('daw-cheat-sheet-empty');
  await closeSheet(page);

  await chooseDawAction(page, 'Customize');
  await capture('daw-customize');
  await tapControl('Rewind');
  await page.getByLabel('Label', { exact: true }).fill('Talkback');
  await page.getByLabel('Channel', { exact: true }).fill('1');
  await capture('daw-custom-button');
  await page.getByLabel('Label', { exact: true }).fill('');
  await pressButton(page, 'Save button');
  await capture('daw-custom-button-error');
  await page.getByLabel('Label', { exact: true }).fill('Talkback');
  await pressButton(page, 'Save button');

  await chooseDawAction(page, 'Template Settings');
  await capture('daw-template-settings');
  await pressButton(page, 'Reset all to template');
  await capture('daw-reset-buttons');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => {
    devHarness.billing.ownedProductIds = [];
    return devHarness.stores.plan.getState().refreshEntitlements();
  });
  await page.getByText('This controller is play-only').scrollIntoViewIfNeeded();
  await capture('daw-template-settings-read-only');
});

defineScreenshots('DAW states', async (page, capture) => {
  await openApp(page, { open: 'daw', template: 'logic' });
  await getControl(page, 'Fader 1').waitFor();
  await capture('daw-waiting-essential');
  await page.getByRole('button', { name: 'Show steps' }).tap();
  await capture('daw-setup-steps');
  await closeSheet(page);
  await chooseDawAction(page, 'Template Settings');
  await capture('daw-template-settings-essential');
  await pressButton(page, 'Back');
  await page.evaluate(() => devHarness.midi.dropPort());
  await capture('daw-lost');
  await editController(page, {
    midiInPort: undefined,
    midiOutPort: undefined,
    midiOutPortName: undefined,
  });
  await capture('daw-no-port');
  await pressButton(page, 'Performance lock');
  await capture('daw-performance-lock');
});
