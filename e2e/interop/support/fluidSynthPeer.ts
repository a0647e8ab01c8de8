import type { Page } from '@playwright/test';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { formatHex } from '@/core/protocols/midi/hex';
import { test as appTest } from '../../support/app';
import {
  createJackEnvironment,
  listJackPorts,
  requireLoopbackOnly,
  runProgram,
  startJackServer,
  startMidiBridge,
  waitUntil,
} from './jackServer';
import { startLineProcess } from './lineProcess';

const SOUND_FONT_PATH = '/usr/share/sounds/sf2/TimGM6mb.sf2';
const MIDI_PORT = 'fluidsynth-midi:midi_00';
/** 16 is 10 in hex, the device id of a GS module. */
const OPTIONS = '-a jack -m jack -o synth.device-id=16'.split(' ');
const END_MARKER = 'end-of-output';
const FIXTURE_TIMEOUT_MS = 120_000;

declare global {
  var sendToFluidSynth: (message: number[]) => Promise<void>;
}

/** A FluidSynth whose state is read through its shell, independently of MIDI. It never replies. */
export interface FluidSynthPeer {
  sendMidi: (bytes: ArrayLike<number>) => void;
  /** Runs one shell command, and returns what it prints. */
  runCommand: (command: string) => Promise<string[]>;
  /** The name of the instrument on `channel` (1..16), such as "Piano 1". */
  getPresetName: (channel: number) => Promise<string | undefined>;
  /** Everything that it has written to stderr, where it reports refused checksums. */
  listLogLines: () => string[];
  stop: () => Promise<void>;
}

export async function startFluidSynth(): Promise<FluidSynthPeer> {
  requireLoopbackOnly();
  const homeDirectory = mkdtempSync(`${tmpdir()}/faderloom-fluidsynth-`);
  const logPath = `${homeDirectory}/processes.log`;
  const env = createJackEnvironment(homeDirectory);
  const outputLines: string[] = [];

  const jackServer = await startJackServer(env, logPath);
  // stdbuf makes its output line-buffered, and names its lines in the log.
  const synth = startLineProcess('stdbuf', ['-oL', 'fluidsynth', ...OPTIONS, SOUND_FONT_PATH], {
    env,
    logPath,
    onLine: (line) => outputLines.push(line),
  });
  const hasPort = async () => (await listJackPorts(env)).includes(MIDI_PORT);
  await waitUntil(hasPort, `FluidSynth start; see ${logPath}`);
  const bridge = await startMidiBridge(env, logPath);
  await runProgram('jack_connect', ['surface:out', MIDI_PORT], { env });

  async function runCommand(command: string): Promise<string[]> {
    outputLines.length = 0;
    synth.writeLine(command);
    synth.writeLine(`echo ${END_MARKER}`);
    await waitUntil(() => outputLines.includes(END_MARKER), `"${command}"; see ${logPath}`);
    // Lines that start with the prompt repeat the input.
    return outputLines.filter((line) => !line.startsWith('>') && line !== END_MARKER);
  }

  return {
    sendMidi: (bytes) => bridge.writeLine(formatHex(bytes)),
    runCommand,
    async getPresetName(channel) {
      const prefix = `chan ${channel - 1}, `;
      const lines = await runCommand('channels');
      return lines.find((line) => line.startsWith(prefix))?.slice(prefix.length);
    },
    listLogLines: () =>
      readFileSync(logPath, 'utf8')
        .split('\n')
        .filter((line) => line.startsWith('stdbuf: ')),
    async stop() {
      await synth.stop();
      await bridge.stop();
      await jackServer.stop('SIGTERM');
      rmSync(homeDirectory, { recursive: true });
    },
  };
}

/** The app's `test` with a fresh `fluidSynth` per test. */
export const test = appTest.extend<{ fluidSynth: FluidSynthPeer }>({
  fluidSynth: [
    async ({ page: _page }, runTest) => {
      const fluidSynth = await startFluidSynth();
      await runTest(fluidSynth);
      await fluidSynth.stop();
    },
    { timeout: FIXTURE_TIMEOUT_MS },
  ],
});

/** Forwards what a loaded app sends to the fake port `portName`. */
export async function connectPageToFluidSynth(
  page: Page,
  fluidSynth: FluidSynthPeer,
  portName = 'Monitor'
) {
  await page.exposeFunction('sendToFluidSynth', fluidSynth.sendMidi);
  await page.evaluate((expectedName) => {
    devHarness.midi.addSendListener((message, name) => {
      if (name === expectedName) void sendToFluidSynth(message);
    });
  }, portName);
}
