import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { formatHex } from '@/core/protocols/midi/hex';
import { expect, openApp, test } from '../support/app';
import { getButton, playFromEditor } from '../support/editor';
import { createTouchscreen, getPoint } from '../support/touch';
import {
  createJackEnvironment,
  listJackPorts,
  requireLoopbackOnly,
  startJackServer,
  waitUntil,
} from './support/jackServer';
import { startLineProcess } from './support/lineProcess';

const PLAYER_SCRIPT = `${__dirname}/support/jack_midi_player.py`;
const DUMP_PORT = 'jack_mclk_dump:mclk_in';
const TICK_COUNT = 8 * 24;

declare global {
  var timedMessages: { message: number[]; timeMs: number }[];
}

/** Plays `messages` to jack_mclk_dump at their times, as the native queue would. */
async function dumpClock(messages: typeof timedMessages): Promise<string[]> {
  requireLoopbackOnly();
  const homeDirectory = mkdtempSync(`${tmpdir()}/faderloom-clock-`);
  const logPath = `${homeDirectory}/processes.log`;
  const env = createJackEnvironment(homeDirectory);
  const lines: string[] = [];
  const server = await startJackServer(env, logPath);
  const dump = startLineProcess('stdbuf', ['-oL', 'jack_mclk_dump', '-n'], {
    env,
    logPath,
    onLine: (line) => lines.push(line),
  });
  await waitUntil(async () => (await listJackPorts(env)).includes(DUMP_PORT), `see ${logPath}`);
  // Only Debian's interpreter has the jack module.
  const player = startLineProcess('/usr/bin/python3', [PLAYER_SCRIPT, DUMP_PORT], { env, logPath });
  for (const { message, timeMs } of messages) player.writeLine(`${timeMs} ${formatHex(message)}`);
  const playing = player.stop();
  await waitUntil(() => lines.some((line) => line.includes('stop')), `Stop; see ${logPath}`);
  await playing;
  await dump.stop('SIGINT');
  await server.stop('SIGTERM');
  rmSync(homeDirectory, { recursive: true });
  return lines;
}

test('jack_mclk_dump reads 120 BPM from a Tempo module', async ({ page }) => {
  // Software rendering on a busy machine stalls for longer than the scheduler looks ahead.
  await page.clock.install();
  await openApp(page, { open: 'modular', modules: 0, screen: 'Editor' });
  await getButton(page, 'Add Tempo').tap();
  await playFromEditor(page);
  await page.evaluate(() => {
    globalThis.timedMessages = [];
    devHarness.midi.addSendListener((message, _portName, timeMs) =>
      timedMessages.push({ message, timeMs })
    );
  });
  const touchscreen = await createTouchscreen(page);
  const transport = await getPoint(page.getByRole('switch', { name: 'Tempo 1' }));

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await touchscreen.tap(transport);
  await page.clock.runFor((TICK_COUNT * 2_500) / 120);
  await touchscreen.tap(transport);
  const lines = await dumpClock(await page.evaluate(() => timedMessages));

  const tempos = lines.flatMap((line) => line.match(/flt:\s*([\d.]+)/)?.[1] ?? []).map(Number);
  expect(lines.join('\n')).toMatch(/start[^]*stop/);
  expect(tempos.length).toBeGreaterThan(TICK_COUNT - 4);
  expect(tempos.filter((tempoBpm) => Math.abs(tempoBpm - 120) > 0.5)).toEqual([]);
});
