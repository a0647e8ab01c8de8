import type { Page } from '@playwright/test';

import type { ControllerPage } from '@/core/document/documentSchema';
import { expect, injectMessage, openApp } from '../support/app';
import { getButton } from '../support/editor';
import { createLinkedPage, createTrackPages } from '../support/linkedPages';
import { changeOpenedController, chooseMenuAction } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const TRACK_NAMES = ['Flute', 'Oboe', 'Clarinet', 'Horn', 'Violins', 'Violas', 'Cellos'].flatMap(
  (name) => [1, 2, 3].map((number) => `${name} ${number}`)
);

const chooseOption = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).tap();

async function openPages(page: Page, pages: ControllerPage[]) {
  await openApp(page, { open: 'modular', plan: 'pro', storage: 'memory' });
  await changeOpenedController(page, { pages });
  const touchscreen = await createTouchscreen(page);
  return async (label: string) =>
    touchscreen.tap(await getPoint(page.getByLabel(label, { exact: true }).last()));
}

async function openEditor(page: Page) {
  await chooseMenuAction(page, 'Edit');
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
}

defineScreenshots('actions', async (page, capture) => {
  const tapModule = await openPages(page, [createLinkedPage()]);
  await tapModule('Show drums');
  await expect(page.getByLabel('Kick')).toBeAttached();
  await capture('actions-tab');

  await openEditor(page);
  await tapModule('Show filter');
  await getButton(page, /^Effect: /).scrollIntoViewIfNeeded();
  await capture('actions-panel-action');
});

defineScreenshots('action links', async (page, capture) => {
  const tapModule = await openPages(page, [createLinkedPage()]);
  await openEditor(page);
  await tapModule('Macro');
  await getButton(page, /^Curve: /).scrollIntoViewIfNeeded();
  await capture('actions-link');
  await getButton(page, 'Module: Cutoff').tap();
  await capture('actions-pick-target');
  await tapModule('Choose Resonance');
  await expect(getButton(page, 'Module: Resonance')).toBeVisible();
  await getButton(page, 'Add event').tap();
  await chooseOption(page, /^Action/);
  await capture('actions-kinds');
  await chooseOption(page, /^Go to a page/);
  await getButton(page, 'Page: Choose').scrollIntoViewIfNeeded();
  await capture('actions-no-target');
});

defineScreenshots('action tabs', async (page, capture) => {
  const tapModule = await openPages(page, [createLinkedPage()]);
  await openEditor(page);
  await tapModule('Filter');
  await getButton(page, /^Add a tab/).scrollIntoViewIfNeeded();
  await capture('actions-panel');
  await getButton(page, /^Edit the tab “Drums”/).tap();
  await capture('actions-other-tab');
});

defineScreenshots('page rules', async (page, capture, viewportName) => {
  await openPages(page, createTrackPages(TRACK_NAMES));
  await getButton(page, 'Page: Flute 1').tap();
  await page.getByRole('searchbox').fill('viol');
  await capture('page-list');
  await chooseOption(page, 'Violas 2');
  await capture('page-with-shared-panel');

  await openEditor(page);
  if (!viewportName.toLowerCase().includes('tablet')) await getButton(page, 'Page settings').tap();
  await capture('page-rules-entry');
  await getButton(page, /^Show when/).tap();
  await getButton(page, 'Add rule').tap();
  await chooseOption(page, /^A MIDI message/);
  await getButton(page, 'Learn').last().tap();
  await injectMessage(page, [0xb2, 118, 17]);
  await expect(page.getByLabel('Value', { exact: true })).toHaveValue('17');
  await getButton(page, 'Add rule').tap();
  await chooseOption(page, /^An OSC text/);
  await capture('page-rules');

  await getButton(page, 'Learn').last().tap();
  await getButton(page, 'Choose an input').scrollIntoViewIfNeeded();
  await capture('page-rules-osc-no-input');
  await page.evaluate(() =>
    devHarness.stores.library.getState().configurePorts('dev-controller', {
      oscHost: 'studio.local',
      oscPort: 8000,
      oscReceivePort: 9000,
      isOscEnabled: true,
    })
  );
  await page.getByText(/^Listening/).scrollIntoViewIfNeeded();
  await capture('page-rules-osc-learning');
});
