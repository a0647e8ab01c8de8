import type { Page } from '@playwright/test';

import { DEMO_SYNTHS, type DemoKnob, listSweepValues } from '@dev/hosts/demoSynths';
import { createNamedSteps } from '@/content/starters/starterBuilder';
import { parseHex } from '@/core/protocols/midi/hex';
import { createFixtureModule, createFixturePage } from '@tests/modularFixtures';
import { createDx7Dump } from '@tests/sysexFixtures';
import { expect, getSentMessages, injectMessage, openApp } from '../support/app';
import { createBlankController, getButton, getField } from '../support/editor';
import { changeOpenedController } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const OPTIONS = { plan: 'pro', open: 'modular', storage: 'memory' } as const;
const WAVE_NAMES = ['Piano', 'Strings', 'Brass', 'Choir', 'Bell', 'Organ', 'Bass', 'Flute'];

/** From end to end, and back to the middle. */
function turnKnob(page: Page, knob: DemoKnob) {
  const values = listSweepValues(knob);
  const messages = [...values, values[values.length >> 1]].flatMap(knob.encodeValue);
  return page.evaluate(
    (list) => list.forEach((bytes) => devHarness.midi.injectMessage(bytes)),
    messages
  );
}

async function tapModule(page: Page, label: string) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(page.getByLabel(label, { exact: true })));
}

async function openTurning(page: Page) {
  const row = page.getByRole('button', { name: /^Build by turning/ });
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  if (!(await row.isVisible())) await getButton(page, /^(Page settings|Settings|Page)$/).tap();
  await row.tap();
}

defineScreenshots('build by turning', async (page, capture) => {
  await openApp(page, { ...OPTIONS, screen: 'Editor' });
  await openTurning(page);
  await capture('turning-empty');
  await injectMessage(page, [0xb0, 74, 20]);
  await expect(getField(page, 'Name of control 1')).toBeVisible();
  await capture('turning-one-value');
  await getButton(page, 'Remove control 1').tap();
  const knobs = [DEMO_SYNTHS['Demo NRPN'][0], ...DEMO_SYNTHS['Demo Roland'].toReversed()];
  for (const [index, knob] of knobs.entries()) {
    await turnKnob(page, knob);
    await getField(page, `Name of control ${index + 1}`).fill(knob.name);
  }
  await capture('turning-list');
  await page.keyboard.press('Escape');
  await capture('turning-discard');
  await getButton(page, 'Keep turning').tap();
  await getButton(page, 'Add 6 controls').tap();
  await capture('turning-page');
});

defineScreenshots('turning without an input', async (page, capture) => {
  await openApp(page, { plan: 'pro', storage: 'memory' });
  await createBlankController(page);
  await openTurning(page);
  await capture('turning-no-input');
});

defineScreenshots('turning to learn SysEx', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'dx7', screen: 'Editor' });
  await tapModule(page, 'Feedback');
  await getButton(page, 'Learn').tap();
  await getField(page, 'Bytes in hex').evaluate((field) =>
    field.scrollIntoView({ block: 'center' })
  );
  await turnKnob(page, DEMO_SYNTHS['Demo Roland'][0]);
  await capture('turning-learn');
  await expect(getField(page, 'Bytes in hex')).toHaveValue(
    'F0 41 10 42 12 [40 01 33 VV] {negsum} F7'
  );
});

defineScreenshots('sound design', async (page, capture) => {
  await openApp(page, { ...OPTIONS, starter: 'dx7' });
  await tapModule(page, 'Get patch');
  await injectMessage(page, parseHex(createDx7Dump(Array(145).fill(1), 'GLASS TINE')));
  await tapModule(page, 'Randomize');
  await capture('sound-design-randomize');
  await tapModule(page, 'Compare');
  await expect(page.getByText(/^This is the original/)).toBeVisible();
  await capture('sound-design-compare');

  await openApp(page, { ...OPTIONS, starter: 'dx7', screen: 'Editor' });
  await tapModule(page, 'Randomize');
  await getField(page, 'Amount in percent').fill('200');
  await getField(page, 'Amount in percent').blur();
  await capture('sound-design-amount');
});

defineScreenshots('a picker of named values', async (page, capture) => {
  const names = Array.from(
    { length: 1_024 },
    (_, index) => `${WAVE_NAMES[index % 8]} ${index + 1}`
  );
  const stepper = createFixtureModule('stepper', 'Wave', [4, 4, 60, 14], {
    max: 1_023,
    stepList: createNamedSteps(names),
    events: [{ type: 'nrpn', number: 1, max: 1_023 }],
  });
  await openApp(page, OPTIONS);
  await changeOpenedController(page, { pages: [createFixturePage('Main', [stepper])] });
  await tapModule(page, 'Wave');
  await capture('named-values-picker');
  await page.getByLabel('Search', { exact: true }).fill('choir 10');
  await capture('named-values-search');
  await page.getByRole('radio', { name: 'Choir 1020' }).tap();
  expect((await getSentMessages(page)).slice(-2)).toEqual(['B0 06 07', 'B0 26 7B']);
});
