import { expect } from '@playwright/test';
import { execFile } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { promisify } from 'node:util';

import { parseHex } from '@/core/protocols/midi/hex';
import { type LineProcess, startLineProcess } from './lineProcess';

export const START_TIMEOUT_MS = 60_000;
/** Marks a bridge line as a message of the second port pair. */
export const EXTENDER_PREFIX = 'extender ';
const BRIDGE_SCRIPT = `${__dirname}/jack_midi_bridge.py`;
// Synchronous mode with a long client timeout loses no MIDI when the machine is busy. A longer
// period makes each server call slower, and so makes failed starts more frequent.
const JACK_ARGUMENTS = '--no-realtime --sync -t 10000 -d dummy -r 48000 -p 256'.split(' ');

export const runProgram = promisify(execFile);

export async function waitUntil(isDone: () => boolean | Promise<boolean>, message: string) {
  await expect.poll(isDone, { message, timeout: START_TIMEOUT_MS, intervals: [20] }).toBe(true);
}

export function requireLoopbackOnly() {
  if (Object.keys(networkInterfaces()).some((name) => name !== 'lo')) {
    throw new Error(
      'expected only the loopback interface; run these tests with e2e/interop/run.sh'
    );
  }
}

/** The environment of a JACK server of this process's own, and of its clients. */
export function createJackEnvironment(homeDirectory: string) {
  return {
    PATH: '/usr/bin:/bin',
    HOME: homeDirectory,
    LANG: 'C.UTF-8',
    JACK_DEFAULT_SERVER: `faderloom-${process.pid}`,
    JACK_NO_AUDIO_RESERVATION: '1',
    JACK_NO_START_SERVER: '1',
    // Clients announce themselves through the system D-Bus, which a namespace does not block.
    DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${homeDirectory}/no-dbus`,
  };
}

export type JackEnvironment = ReturnType<typeof createJackEnvironment>;

export async function listJackPorts(env: JackEnvironment): Promise<string> {
  const listing = runProgram('jack_lsp', { env, timeout: START_TIMEOUT_MS });
  return (await listing.catch(() => ({ stdout: '' }))).stdout;
}

export async function startJackServer(env: JackEnvironment, logPath: string): Promise<LineProcess> {
  const serverArguments = ['-n', env.JACK_DEFAULT_SERVER, ...JACK_ARGUMENTS];
  const server = startLineProcess('jackd', serverArguments, { env, logPath });
  await waitUntil(async () => (await listJackPorts(env)) !== '', `jackd start; see ${logPath}`);
  return server;
}

/** jack_midi_bridge.py describes the lines that the process accepts. */
export async function startMidiBridge(
  env: JackEnvironment,
  logPath: string,
  onMessage?: (message: Uint8Array, isExtender: boolean) => void
): Promise<LineProcess> {
  let isReady = false;
  // Only Debian's interpreter has the jack module.
  const bridge = startLineProcess('/usr/bin/python3', [BRIDGE_SCRIPT], {
    env,
    logPath,
    onLine(line) {
      if (line === 'ready') isReady = true;
      else
        onMessage?.(parseHex(line.replace(EXTENDER_PREFIX, '')), line.startsWith(EXTENDER_PREFIX));
    },
  });
  await waitUntil(() => isReady, `MIDI bridge start; see ${logPath}`);
  return bridge;
}
