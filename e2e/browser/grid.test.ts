import type { Page } from '@playwright/test';

import { parseHex } from '@/core/protocols/midi/hex';
import { getHelloFrame } from '@tests/helloFrames';
import { expect, getSentMessages, injectMessage, test } from '../support/app';
import { openGrid } from '../support/grid';
import { getReactCommits, trackReactCommits } from '../support/reactCommits';
import { getPoint } from '../support/touch';

/** The lit pads as the accessibility layer reports them, top row first. */
function getLitPads(page: Page) {
  return page.evaluate(() =>
    [8, 7, 6, 5, 4, 3, 2, 1].map((row) =>
      [1, 2, 3, 4, 5, 6, 7, 8]
        .map((column) => document.querySelector(`[aria-label="Pad row ${row} column ${column}"]`))
        .map((pad) => (pad?.getAttribute('aria-checked') === 'true' ? '#' : '.'))
        .join('')
    )
  );
}

/** Sets the time that the app reads. Its timers and frames keep running. */
function setAppTime(page: Page, timeMs: number) {
  return page.evaluate((value) => void (devHarness.clock.getTimeMs = () => value), timeMs);
}

test('acceptance 8: "Hello" at speed 5 scrolls across the grid at 14 pads per second', async ({
  page,
}) => {
  const startMs = 10_000_000;
  const grid = await openGrid(page);
  await grid.selectTab('Billboard');
  await page.getByLabel('Message', { exact: true }).fill('Hello');
  await grid.chooseOption('Speed', /^5/);
  await setAppTime(page, startMs);
  await grid.pressButton('Start');
  await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();

  for (const stepCount of [4, 9, 14, 19]) {
    await setAppTime(page, startMs + ((stepCount + 0.5) * 1000) / 14);
    await expect.poll(() => getLitPads(page)).toEqual(getHelloFrame(stepCount));
  }
  await grid.tapPad(4, 4);
  await grid.tapControl('Scene 1');
  expect(await getSentMessages(page)).toEqual([]);

  await setAppTime(page, startMs + 2100);
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('a fader of the Demo Clip Host sends the values along a drag', async ({ page }) => {
  // Without a GPU, redrawing pulsing pads on every frame slows the whole page.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const grid = await openGrid(page, { port: 'Demo Clip Host' });
  await expect(grid.getPad(8, 1)).toBeChecked();
  await grid.selectTab('Mixer');
  const fader = grid.getControl('Fader 1');
  await grid.touchscreen.drag(
    await getPoint(fader, 0.5, 0.1),
    await getPoint(fader, 0.5, 0.99),
    24
  );
  await expect(fader).toHaveAttribute('aria-valuenow', '0');
  const values = (await getSentMessages(page)).filter((hex) => hex.startsWith('B4 15'));
  expect(new Set(values).size).toBeGreaterThan(8);
});

test('ten fingers play ten notes, and a system cancel ends them all', async ({ page }) => {
  const grid = await openGrid(page);
  await grid.selectTab('Note');
  await expect(grid.getPad(1, 1)).toHaveAttribute('aria-valuetext', 'C1');
  for (let finger = 0; finger < 10; finger++) {
    const pad = grid.getPad(1 + Math.floor(finger / 5), 1 + (finger % 5));
    await grid.touchscreen.press(finger, await getPoint(pad, 0.5, 0.1));
  }
  await grid.touchscreen.cancelAll();
  const notes = ['24', '25', '26', '27', '28', '29', '2A', '2B', '2C', '2D'];
  const listNoteMessages = async () =>
    (await getSentMessages(page)).filter((hex) => hex.startsWith('9')).sort();
  await expect
    .poll(listNoteMessages)
    .toEqual(notes.flatMap((note) => [`93 ${note} 00`, `93 ${note} 7F`]));
});

test('a finger glides between notes but not between clips', async ({ page }) => {
  const grid = await openGrid(page);
  const start = await getPoint(grid.getPad(1, 1), 0.5, 0.1);
  const end = await getPoint(grid.getPad(1, 2), 0.5, 0.1);
  await grid.touchscreen.drag(start, end);
  await grid.selectTab('Note');
  await expect(grid.getPad(1, 1)).toHaveAttribute('aria-valuetext', 'C1');
  await grid.touchscreen.drag(start, end);
  await expect
    .poll(async () => (await getSentMessages(page)).join())
    .toBe('90 0B 7F,90 0B 00,B0 60 7F,B0 60 00,93 24 7F,93 24 00,93 25 7F,93 25 00');
});

test('MIDI clock and animated pads commit only in the accessibility layer', async ({ page }) => {
  await trackReactCommits(page);
  const grid = await openGrid(page);
  await injectMessage(page, parseHex('92 0B 15 91 0C 15'));
  await expect(grid.getPad(1, 2)).toHaveAttribute('aria-valuetext', 'Queued');
  await expect(grid.getControl('Tempo')).toBeVisible();
  const sendClockForFrames = (frameCount: number) =>
    page.evaluate(async (count) => {
      for (let frame = 0; frame < count; frame++) {
        devHarness.midi.injectMessage([0xf8, 0xf8, 0xf8, 0xf8]);
        await new Promise(requestAnimationFrame);
      }
    }, frameCount);
  await sendClockForFrames(10);
  const before = await getReactCommits(page);
  await sendClockForFrames(30);
  expect((await getReactCommits(page)).outsideAccessibilityLayerCount).toBe(
    before.outsideAccessibilityLayerCount
  );
});

test('the tempo card gives a screen reader the BPM of the MIDI clock', async ({ page }) => {
  const grid = await openGrid(page);
  await injectMessage(page, parseHex('90 0B 05'));
  await expect(grid.getControl('Tempo')).toHaveAttribute('aria-valuetext', /^Turn on Sync/);
  await page.evaluate(() => {
    const startMs = devHarness.clock.getTimeMs();
    for (let tickIndex = 0; tickIndex <= 48; tickIndex++) {
      devHarness.clock.getTimeMs = () => startMs + tickIndex * 25;
      devHarness.midi.injectMessage([0xf8]);
    }
  });
  await expect(grid.getControl('Tempo')).toHaveAttribute('aria-valuetext', '100 BPM');
});

test('half of a phone has the modes in the menu', async ({ page }) => {
  await page.setViewportSize({ width: 421, height: 390 });
  const grid = await openGrid(page);
  await grid.pressButton('Friday Set menu');
  await grid.pressButton('Note');
  await expect(grid.getPad(1, 1)).toHaveAttribute('aria-valuetext', 'C1');
});

test('on a phone, Start closes the editor and Stop returns to the clips', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const grid = await openGrid(page);
  await injectMessage(page, parseHex('90 0B 05'));
  await grid.selectTab('Billboard');
  await page.getByLabel('Message', { exact: true }).fill('Encore');
  await page.getByRole('switch', { name: 'Loop' }).click();
  await grid.pressButton('Start');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(grid.getPad(1, 1)).not.toBeChecked();
  await grid.pressButton('Stop');
  await expect(grid.getPad(1, 1)).toBeChecked();
});

test('a dismissed notice returns with the next loss', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const grid = await openGrid(page);
  await page.evaluate(() => devHarness.midi.dropPort());
  await expect(page.getByText('Connection lost')).toBeVisible();
  await grid.pressButton('Dismiss');
  await expect(page.getByText('Connection lost')).toBeHidden();
  await page.evaluate(() => devHarness.midi.restorePort());
  await expect(page.getByText('Waiting for your DAW')).toBeVisible();
  await page.evaluate(() => devHarness.midi.dropPort());
  await expect(page.getByText('Connection lost')).toBeVisible();
});
