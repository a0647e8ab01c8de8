import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { LOOPBACK_ADDRESS } from '@tests/loopbackNetwork';
import { expect, openApp } from '../../support/app';
import {
  assignOscEvent,
  dragFaderToTop,
  openConnections,
  pressButton,
  turnOnOsc,
} from '../../support/connections';
import { ARDOUR_OSC_FEEDBACK_PORT, ARDOUR_OSC_PORT } from '../support/ardourConfig';
import { startLineProcess } from '../support/lineProcess';
import { assertLoopbackOnly } from './independentSession';
import { test } from './pageNetwork';

const OSCDUMP_PORT = 8100;
const RECEIVE_PORT = ARDOUR_OSC_FEEDBACK_PORT;

const runOscsend = (port: number, ...oscArguments: string[]) =>
  promisify(execFile)('oscsend', [LOOPBACK_ADDRESS, `${port}`, ...oscArguments]);

/** Sets up a fader that sends `/strip/fader 1 <value>` to `sendPort`, and returns it. */
async function connectFader(page: Page, sendPort: number) {
  await assignOscEvent(page, {
    oscAddress: '/strip/fader',
    oscArguments: [{ oscArgType: 'i', constant: 1 }, { oscArgType: 'f' }],
  });
  await openConnections(page);
  await turnOnOsc(page, LOOPBACK_ADDRESS, sendPort, RECEIVE_PORT);
  await pressButton(page, 'Back');
  return page.getByRole('slider');
}

test.beforeEach(async ({ page, enableRealSockets }) => {
  assertLoopbackOnly();
  await openApp(page, { plan: 'pro', open: 'modular', port: 'none' });
  await enableRealSockets();
});

test('oscdump decodes what a fader sends', async ({ page }) => {
  const lines: string[] = [];
  const oscdump = startLineProcess('oscdump', ['-L', `${OSCDUMP_PORT}`], {
    env: process.env,
    logPath: test.info().outputPath('oscdump.log'),
    onLine: (line) => lines.push(line.replace(/^\S+ /, '')),
  });
  try {
    // oscdump prints nothing when it starts listening.
    await expect.poll(() => runOscsend(OSCDUMP_PORT, '/ready').then(() => lines)).not.toEqual([]);
    await dragFaderToTop(page, await connectFader(page, OSCDUMP_PORT));
    await expect.poll(() => lines.at(-1)).toBe('/strip/fader if 1 1.000000');
  } finally {
    await oscdump.stop('SIGTERM');
  }
});

test('oscsend moves a fader through an address pattern with two arguments', async ({ page }) => {
  const fader = await connectFader(page, OSCDUMP_PORT);
  await runOscsend(RECEIVE_PORT, '/strip/{fader,gain}', 'if', '1', '0.25');
  await expect(fader).toHaveAttribute('aria-valuenow', '32');
});

test('an OSC fader sets the gain of a track in Ardour', async ({ page, ardour }) => {
  await dragFaderToTop(page, await connectFader(page, ARDOUR_OSC_PORT));
  await expect.poll(async () => (await ardour.getState()).routes[0]!.gainDb).toBeCloseTo(6, 1);
});

test('a gain change in Ardour moves an OSC fader', async ({ page, ardour }) => {
  const fader = await connectFader(page, ARDOUR_OSC_PORT);
  // All tracks in one bank, with feedback of values as fader positions.
  await runOscsend(ARDOUR_OSC_PORT, '/set_surface', 'iiii', '0', '3', '2', '1');
  await expect(fader).toHaveAttribute('aria-valuenow', '99');
  await ardour.evaluateLua('set_gain_decibels (get_route (0), -10.47)');
  await expect(fader).toHaveAttribute('aria-valuenow', /^6[34]$/);
});
