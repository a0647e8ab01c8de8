import type { Page } from '@playwright/test';

import { parseHex } from '@/core/protocols/midi/hex';
import { expect, getSentMessages, openApp } from '../support/app';
import { createTouchscreen, getPoint } from '../support/touch';
import { connectPageToFluidSynth, test } from './support/fluidSynthPeer';

const POSITIONS = [0, 0.1, 0.5, 1];

async function tapControl(page: Page, label: string, x = 0.5) {
  await (
    await createTouchscreen(page)
  ).tap(await getPoint(page.getByLabel(label, { exact: true }), x, 0.5));
}

test.beforeEach(async ({ page, fluidSynth }) => {
  await openApp(page, { plan: 'pro', open: 'modular', starter: 'roland-gs' });
  await expect(page.getByRole('button', { name: 'Connection: Monitor' })).toBeVisible();
  await connectPageToFluidSynth(page, fluidSynth);
});

test('GS reset returns a part to its first instrument', async ({ page, fluidSynth }) => {
  fluidSynth.sendMidi(parseHex('C0 13'));
  await expect.poll(() => fluidSynth.getPresetName(1)).toBe('Church Organ');
  await tapControl(page, 'GS reset');
  await expect.poll(() => fluidSynth.getPresetName(1)).toBe('Piano 1');
});

test('a part becomes a drum part', async ({ page, fluidSynth }) => {
  await tapControl(page, 'GS reset');
  await page.getByRole('tab', { name: 'Parts 1–4' }).click();
  await tapControl(page, 'Part 2 mode', 0.9);
  await expect.poll(() => fluidSynth.getPresetName(2)).toBe('Standard');
  expect(await fluidSynth.getPresetName(1)).toBe('Piano 1');
});

test('no checksum is refused, apart from 00', async ({ page, fluidSynth }) => {
  const store = await page.evaluateHandle(() => devHarness.stores);
  // FluidSynth needs no pause, and the test takes 20 seconds with one.
  await store.evaluate(({ library }) =>
    library.getState().configurePorts('dev-controller', { sysexIntervalMs: 0 })
  );
  for (const position of POSITIONS) {
    await store.evaluate(({ library, runtime }, enteredPosition) => {
      const { model } = runtime.getState().runtimes.get('dev-controller')!;
      const { pages } = library.getState().documents.get('dev-controller')!;
      for (const { id, startsUnknown } of pages.flatMap(({ modules }) => modules)) {
        if (startsUnknown) model.enterPosition(model.findModuleState(id), enteredPosition);
      }
    }, position);
  }
  const sysexMessages = (await getSentMessages(page)).filter((hex) => hex.startsWith('F0'));
  // The refusal of a checksum that is really wrong marks the end of the log.
  fluidSynth.sendMidi(parseHex('F0 41 10 42 12 40 01 33 0C 55 F7'));
  const listRefusedChecksums = () =>
    fluidSynth.listLogLines().flatMap((line) => /incorrect checksum (0x\w+)/.exec(line)?.[1] ?? []);
  await expect.poll(listRefusedChecksums).toContain('0x55');

  // It expects 80 where the sum gives 00.
  const zeroChecksums = sysexMessages.filter((hex) => hex.endsWith('00 F7')).map(() => '0x0');
  expect(sysexMessages.length).toBeGreaterThan(400);
  expect(listRefusedChecksums()).toEqual([...zeroChecksums, '0x55']);
});
