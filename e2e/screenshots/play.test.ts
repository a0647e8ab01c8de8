import { getStarterLayout } from '@dev/sampleDocuments';
import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { listPresetSlots } from '@/core/controllers/modular/presetEdits';
import { createFixtureId, createFixturePage, createLargeBank } from '@tests/modularFixtures';
import { expect, openApp } from '../support/app';
import { changeOpenedController, chooseMenuAction } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const SYNTH_PAGES = getStarterLayout('poly-synth').createPages(createFixtureId);

function createPreset(slot: number, name: string) {
  const values = SYNTH_PAGES[0].modules
    .filter(({ kind }) => kind === 'fader' || kind === 'knob')
    .map(({ id, max }, index) => [id, [Math.round(max * Math.abs(Math.sin(slot * (index + 1))))]]);
  return { id: createFixtureId(), slot, name, values: Object.fromEntries(values) };
}

const PRESETS = [
  createPreset(1, 'Init'),
  createPreset(2, 'Glass Choir'),
  createPreset(3, 'Warm Pad'),
  createPreset(5, 'Second verse, filter wide open'),
  createPreset(12, 'Night Drive'),
];

const NOTES = `Set the synth to receive on channel 1 and load bank A before the show.

Send all values once after switching it on, so that it matches this surface.`;

defineScreenshots('starter layouts', async (page, capture) => {
  await openApp(page, { plan: 'pro', open: 'modular', starter: 'poly-synth' });
  for (const { id, name, themeId, createPages } of STARTER_LAYOUTS) {
    await changeOpenedController(page, {
      pages: createPages(createFixtureId),
      controller: { name, themeId },
    });
    await capture(`starter-${id}`);
  }
  await changeOpenedController(page, {
    pages: getStarterLayout('mono-lead').createPages(createFixtureId),
    controller: { name: 'Mono Lead', themeId: 'retro' },
  });
  await page.getByRole('tab', { name: 'Effects' }).click();
  await capture('starter-mono-lead-effects');
});

defineScreenshots('long page names and unknown values', async (page, capture) => {
  await openApp(page, { plan: 'pro', open: 'modular', starter: 'strings' });
  const [strings] = getStarterLayout('strings').createPages(createFixtureId);
  const modules = strings.modules.map((module) => ({
    ...module,
    startsUnknown: module.kind === 'knob',
  }));
  await changeOpenedController(page, {
    pages: [
      { ...strings, name: 'Violins and violas', modules },
      createFixturePage('WOODWIND MIX', []),
    ],
  });
  await expect(page.getByRole('tab', { name: 'Violins and violas' })).toBeVisible();
  await capture('play-long-page-names');
});

defineScreenshots('Play', async (page, capture) => {
  await openApp(page, { plan: 'pro', open: 'modular', starter: 'poly-synth' });
  const pages = [
    ...getStarterLayout('poly-synth').createPages(createFixtureId),
    createFixturePage('Motion', [createLargeBank(512)]),
    createFixturePage('Effects', []),
  ];
  await changeOpenedController(page, { pages, presets: PRESETS });
  await page.getByRole('button', { name: 'Previous preset' }).click();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(0, await getPoint(page.getByRole('button', { name: 'Am7' }), 0.5, 0.1));
  await touchscreen.press(1, await getPoint(page.getByRole('slider', { name: 'Cutoff' })));
  await capture('play');
  await touchscreen.cancelAll();

  const zoomButton = page.getByRole('button', { name: 'Zoom in' });
  if (await zoomButton.isVisible()) {
    await zoomButton.click();
    await touchscreen.tap(await getPoint(page.getByTestId('page-overview')));
    await capture('play-zoomed');
    await page.getByRole('button', { name: 'Fit page' }).click();
  }
  await page.getByRole('button', { name: 'Preset 12: Night Drive' }).click();
  await capture('play-preset-list');
  await page.getByRole('button', { name: 'Recall Init' }).click();
  await page.getByRole('tab', { name: 'Motion' }).click();
  await capture('play-large-bank');
  await chooseMenuAction(page, 'Find a keyswitch');
  await page.getByLabel('Search by name or note').fill('cellos pizz');
  await capture('play-keyswitch-search');
  await page.getByRole('button', { name: 'Cellos pizzicato 259' }).click();
  await page.getByRole('tab', { name: 'Effects' }).click();
  await capture('play-empty-page');
  await page.getByRole('tab', { name: 'Sound' }).click();
  await page.evaluate(() => devHarness.midi.dropPort());
  await capture('play-port-lost');
  await page.evaluate(() => devHarness.stores.plan.setState({ plan: 'essential' }));
  await page.getByRole('button', { name: / menu$/ }).click();
  await capture('play-read-only');

  await openApp(page, { plan: 'pro', open: 'modular', starter: 'mono-lead', port: 'none' });
  await capture('play-no-port');
  await touchscreen.tap(await getPoint(page.getByLabel('Frequency')));
  await page.getByRole('textbox', { name: 'Value' }).fill('5');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await capture('play-type-value');
});

defineScreenshots('Presets and Notes', async (page, capture) => {
  await openApp(page, { plan: 'pro', open: 'modular', starter: 'poly-synth' });
  await chooseMenuAction(page, 'Presets');
  await capture('presets-empty');
  await changeOpenedController(page, { pages: SYNTH_PAGES, presets: PRESETS });
  await page.getByRole('button', { name: 'Recall slot 2: Glass Choir' }).click();
  await capture('presets');
  await page.getByRole('button', { name: 'Store in slot 4', exact: true }).click();
  await capture('presets-store');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Options for slot 2' }).click();
  await capture('presets-menu');
  await page.getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByText('This cannot be undone')).toBeVisible();
  await capture('presets-clear');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Preset settings' }).click();
  await changeOpenedController(page, { controller: { programChangeTarget: 'preset' } });
  await capture('presets-settings');
  await page.keyboard.press('Escape');
  await changeOpenedController(page, {
    presets: listPresetSlots().map((slot) => createPreset(slot, `Scene ${slot}`)),
  });
  await capture('presets-full');
  await changeOpenedController(page, { presets: PRESETS });
  await page.getByRole('button', { name: 'Back' }).click();

  await chooseMenuAction(page, 'Notes');
  await capture('notes-empty');
  await page.getByRole('button', { name: 'Write notes' }).click();
  await page.getByRole('textbox', { name: 'Controller notes' }).fill(NOTES);
  await capture('notes-editing');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('notes-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await changeOpenedController(page, {
    pages: getStarterLayout('mono-lead').createPages(createFixtureId),
  });
  await capture('notes');

  await page.evaluate(() => devHarness.stores.plan.setState({ plan: 'essential' }));
  await capture('notes-read-only');
  await page.getByRole('button', { name: 'Back' }).click();
  await changeOpenedController(page, { pages: SYNTH_PAGES });
  await chooseMenuAction(page, 'Presets');
  await capture('presets-read-only');
});
