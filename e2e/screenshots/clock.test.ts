import type { Page } from '@playwright/test';

import { getControlHue } from '@/core/common/color';
import { createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import { themeIdSchema } from '@/core/document/documentSchema';
import { DEFAULT_LFO } from '@/core/moduleKinds/lfoSchema';
import { expect, openApp } from '../support/app';
import { getButton, getField } from '../support/editor';
import { changeOpenedController, chooseMenuAction } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const PRESETS = ['Warm Felt', 'Shimmer', 'Dark Drone', 'Big Chorus'].map((name, index) => ({
  id: `preset-${index}`,
  slot: index + 1,
  name,
  fadeMs: index === 1 ? 2_500 : undefined,
  values: { Level: [30 * index + 20] },
}));
const PRESET_IDS = PRESETS.map(({ id }) => id);

function createMovementPage() {
  const [green, cyan, purple] = [3, 4, 6].map(getControlHue);
  const add = (kind, label, [x, y, w, h], color, fields = {}) =>
    createModule(label.replaceAll(' ', '-'), kind, { label, x, y, w, h, color, ...fields });
  const lfo = { lfo: { ...DEFAULT_LFO, depth: 40 }, defaultValues: [70] };
  const modules = [
    add('panel', 'Tempo', [0, 0, 20, 27], green),
    add('panel', 'Filter', [20, 0, 40, 27], cyan),
    add('panel', 'Morph', [60, 0, 36, 40], purple),
    add('tempo', 'Clock', [1, 3, 18, 23], green, { tempoBpm: 118 }),
    add('fader', 'Level', [21, 3, 6, 23], cyan, lfo),
    add('fader', 'Tremolo', [27, 3, 6, 23], cyan, { ...lfo, style: 'ladder' }),
    add('knob', 'Cutoff', [34, 3, 9, 11], cyan, lfo),
    add('knob', 'Resonance', [34, 15, 9, 11], cyan, { ...lfo, style: 'segmented' }),
    add('xy', 'Vector', [44, 3, 15, 23], cyan, { ...lfo, defaultValues: [70, 40] }),
    add('xy', 'Sounds', [61, 3, 34, 28], purple, {
      morphPresetIds: PRESET_IDS,
      defaultValues: [83, 76],
    }),
    add('fader', 'Blend', [61, 32, 34, 7], purple, {
      morphPresetIds: PRESET_IDS.slice(0, 2),
      isHorizontal: true,
      defaultValues: [90],
    }),
    add('tempo', 'Wide clock', [0, 28, 30, 12], green, { beatsPerBar: 7 }),
    add('fader', 'Pan', [31, 30, 28, 7], cyan, { ...lfo, isHorizontal: true }),
    add('tempo', 'Low clock', [0, 41, 44, 6], green),
    add('xy', 'Small morph', [0, 48, 14, 12], purple, {
      morphPresetIds: [...PRESET_IDS.slice(0, 3), 'cleared'],
    }),
  ];
  return { ...createPage('movement', 'Movement'), modules };
}

async function openMovementPage(page: Page) {
  await openApp(page, { open: 'modular', plan: 'pro', storage: 'memory' });
  await changeOpenedController(page, { pages: [createMovementPage()], presets: PRESETS });
  await expect(page.getByRole('switch', { name: 'Clock', exact: true })).toBeVisible();
}

async function tapElement(page: Page, label: string) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(page.getByLabel(label, { exact: true }).first()));
}

defineScreenshots('tempo, LFOs and morphs in every theme', async (page, capture) => {
  await openMovementPage(page);
  await capture('movement-stopped');
  await tapElement(page, 'Clock');
  for (const themeId of themeIdSchema.options) {
    await changeOpenedController(page, { controller: { themeId } });
    await capture(`movement-${themeId}`);
  }
  await tapElement(page, 'Beats per minute');
  await getField(page, 'BPM').fill('400');
  await getButton(page, 'Set').click();
  await expect(page.getByText('Choose a tempo from 20 to 300 BPM.')).toBeVisible();
  await capture('tempo-refused');
});

defineScreenshots('clock settings and a fade time', async (page, capture) => {
  await openMovementPage(page);
  await chooseMenuAction(page, 'Connections');
  const followSwitch = page.getByRole('switch', { name: /^Follow its clock/ });
  await followSwitch.scrollIntoViewIfNeeded();
  await capture('connections-clock');
  await followSwitch.click();
  await getButton(page, 'Back').click();
  await capture('tempo-waiting');
  await chooseMenuAction(page, 'Presets');
  await getButton(page, 'Options for slot 2').click();
  await getButton(page, 'Fade time').click();
  await capture('preset-fade-time');
});

for (const [label, fieldName, stateName] of [
  ['Clock', 'Beats per bar', 'inspector-tempo'],
  ['Level', 'Rate in Hz', 'inspector-lfo'],
  ['Small morph', 'Bottom right', 'inspector-morph'],
]) {
  defineScreenshots(`the inspector of "${label}"`, async (page, capture, viewportName) => {
    await openMovementPage(page);
    await chooseMenuAction(page, 'Edit');
    const touchscreen = await createTouchscreen(page);
    const module = page.getByTestId('editor-canvas').getByLabel(label).first();
    await touchscreen.tap(await getPoint(module));
    const hasTabs = label !== 'Clock' && !viewportName.toLowerCase().includes('tablet');
    if (hasTabs) await page.getByRole('tab', { name: 'Range' }).tap();
    await page.getByLabel(fieldName).first().scrollIntoViewIfNeeded();
    await capture(stateName);
  });
}
