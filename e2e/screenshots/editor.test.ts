import { MAX_MODULES_PER_PAGE } from '@/core/common/limits';
import { expect, injectMessage, openApp } from '../support/app';
import {
  chooseEventType,
  createBlankController,
  createEditorSteps,
  getButton,
  getField,
} from '../support/editor';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const STARTER = {
  open: 'modular',
  screen: 'Editor',
  starter: 'poly-synth',
  storage: 'memory',
} as const;

defineScreenshots('editor with a starter', async (page, capture, viewportName) => {
  const steps = createEditorSteps(page, viewportName);
  await openApp(page, STARTER);
  const touchscreen = await createTouchscreen(page);
  const cutoffPoint = await getPoint(getButton(page, 'Cutoff'));
  await capture('editor-page');
  await touchscreen.tap(cutoffPoint);
  await capture('editor-module');
  if (!steps.isTablet) {
    await steps.showSection('Look');
    await capture('editor-module-look');
    await steps.showSection('Range');
    await capture('editor-module-range');
  }

  await steps.showSection('Look');
  await getButton(page, 'More colors').tap();
  await capture('editor-colors');
  await getButton(page, 'More colors').tap();

  const start = await getPoint(getButton(page, 'Cutoff'));
  await touchscreen.press(0, start);
  await touchscreen.move({ 0: { x: start.x + 70, y: start.y + 4 } });
  await capture('editor-drag');
  await touchscreen.lift(0);

  await getButton(page, 'More actions').tap();
  await capture('editor-module-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Make a row' }).tap();
  await capture('editor-row');
  await getButton(page, 'Cancel').tap();
  await steps.closeInspector();

  await page.getByRole('switch', { name: 'Select several' }).tap();
  await getButton(page, /^Show the whole page/).tap();
  await touchscreen.drag(
    await getPoint(getButton(page, 'Resonance'), 0.9, 0.1),
    await getPoint(getButton(page, 'Cutoff'), 0.5, 0.9)
  );
  await capture('editor-group');
  await steps.closeInspector();

  await getButton(page, 'Default theme').tap();
  await expect(page.getByRole('radio', { name: 'Retro' }).locator('img')).toBeAttached();
  await capture('editor-themes');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Poly Synth, Draft').tap();
  await capture('editor-rename');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();
  await capture('editor-leave');
  await getButton(page, 'Close').tap();
  await page.evaluate(() => (devHarness.storage.remainingWriteCount = 0));
  await getButton(page, 'Save').tap();
  await capture('editor-save-failed');
});

defineScreenshots('editor from blank', async (page, capture, viewportName) => {
  const steps = createEditorSteps(page, viewportName);
  await openApp(page, { plan: 'pro', storage: 'memory' });
  await createBlankController(page);
  await capture('editor-empty');
  if (!steps.isTablet) {
    await getButton(page, 'Page settings').tap();
    await capture('editor-page-settings');
    await getButton(page, 'Close').tap();
    await getButton(page, 'Add a module').tap();
    await capture('editor-palette');
    await getButton(page, 'Close').tap();
  }

  await steps.addModule('Panel');
  await steps.chooseOption(/^Texture: /, 'Carbon');
  await page.evaluate(() => devHarness.images.setNextPickedImage('undecodable'));
  await getButton(page, 'Choose an image').tap();
  await capture('editor-panel');

  await steps.addModule('Keyswitch');
  await capture('editor-keyswitch');
  await getButton(page, 'Add entries').tap();
  await capture('editor-add-entries');
  await getButton(page, 'Cancel').tap();

  await steps.addModule('Knob');
  const enlargeButton = getButton(page, 'Enlarge the inspector');
  if (await enlargeButton.isVisible()) await enlargeButton.tap();
  await getButton(page, 'Learn').tap();
  await capture('editor-learn');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Add event').tap();
  await capture('editor-event-types');
  await page.getByRole('radio', { name: 'NRPN', exact: true }).tap();
  await page.getByRole('tab', { name: 'MSB + LSB' }).tap();
  await page.getByRole('img', { name: /^Sends/ }).scrollIntoViewIfNeeded();
  await capture('editor-event-nrpn');
  await chooseEventType(page, 'OSC');
  await getButton(page, 'Options').tap();
  await getButton(page, 'Options').scrollIntoViewIfNeeded();
  await capture('editor-event-options');
  await getField(page, 'Address').fill('/synth/cut off');
  await getField(page, 'Address').evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await capture('editor-event-osc');
  await getField(page, 'Address').fill('/cue/*/stop');
  await steps.chooseOption(/^Argument 1: /, 'Boolean');
  await getField(page, 'Address').evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await capture('editor-event-osc-boolean');

  await getField(page, 'Address').fill('synth');

  await steps.showSection('Range');
  await steps.chooseOption(/^Steps: /, 'Named steps');
  await getButton(page, 'Edit 3 steps').tap();
  await getButton(page, 'Color and order of step 2').tap();
  await capture('editor-steps');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Play').tap();
  await capture('editor-problems');
});

defineScreenshots('editor learning a selected NRPN', async (page, capture, viewportName) => {
  await openApp(page, { open: 'modular', screen: 'Editor', storage: 'memory' });
  await createEditorSteps(page, viewportName).addModule('Knob');
  await getButton(page, 'Learn').tap();
  await expect(page.getByText(/^Listening/)).toBeVisible();
  await injectMessage(page, [0xb0, 6, 64]);
  await getButton(page, 'Use CC 6').scrollIntoViewIfNeeded();
  await capture('editor-learn-reselect');
});

defineScreenshots('editor with refused input', async (page, capture, viewportName) => {
  const steps = createEditorSteps(page, viewportName);
  await openApp(page, { open: 'modular', screen: 'Editor', storage: 'memory', modules: 0 });
  await steps.addModule('Envelope');
  await steps.showSection('Range');
  await capture('editor-envelope');
  const releaseLineCount = await page.getByText('Release', { exact: true }).evaluate((label) => {
    const range = document.createRange();
    range.selectNodeContents(label);
    return range.getClientRects().length;
  });
  expect(releaseLineCount).toBe(1);
  await steps.showSection('Look');
  await getField(page, 'X').fill('200');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('editor-refused-field');
  await (steps.isTablet ? getButton(page, 'Page settings').tap() : steps.showSection('Range'));
  await expect(page.getByText(/^X was not changed/).first()).toBeVisible();
  await capture('editor-refused-toast');
});

defineScreenshots('editor without free space', async (page, capture, viewportName) => {
  const steps = createEditorSteps(page, viewportName);
  await openApp(page, { open: 'modular', screen: 'Editor', storage: 'memory', modules: 0 });
  for (let count = 0; count < 5; count++) await steps.addModule('Keyboard');
  await expect(page.getByText(/^This page has no free space/).first()).toBeVisible();
  await capture('editor-no-space');
  await steps.showSection('Range');
  await page.getByRole('switch', { name: 'Octave buttons' }).scrollIntoViewIfNeeded();
  await capture('editor-keyboard');
});

defineScreenshots('editor above the plan', async (page, capture) => {
  await openApp(page, { ...STARTER, theme: 'retro' });
  await expect(page.getByText('This controller is play-only')).toBeVisible();
  await capture('editor-play-only');
});

defineScreenshots('editor with a full page', async (page, capture, viewportName) => {
  await openApp(page, {
    open: 'modular',
    screen: 'Editor',
    storage: 'memory',
    modules: MAX_MODULES_PER_PAGE,
  });
  await createEditorSteps(page, viewportName).addModule('Knob');
  await capture('editor-full');
});
