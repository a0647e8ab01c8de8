import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { formatHex } from '@/core/protocols/midi/hex';
import { type ArdourDeviceName, writeArdourConfig } from './ardourConfig';
import {
  EXTENDER_PREFIX,
  listJackPorts,
  requireLoopbackOnly,
  runProgram,
  START_TIMEOUT_MS,
  startJackServer,
  startMidiBridge,
  waitUntil,
} from './jackServer';
import { type LineProcess, startLineProcess } from './lineProcess';

const HOST_SCRIPT = `${__dirname}/ardourHost.lua`;
const RESULT_PREFIX = 'RESULT ';
const MAX_ATTEMPT_COUNT = 8;

export const TRACK_NAMES = 'Vox Guitar Bass Kick Snare HiHat Keys Pad Violin Brass Perc FX'.split(
  ' '
);

export interface RouteState {
  name: string;
  gain: number;
  /** `null` is minus infinity. */
  gainDb: number | null;
  /** 0 is left and 1 is right. */
  pan: number;
  isMuted: boolean;
  isSoloed: boolean;
  isSelected: boolean;
  isArmed?: boolean;
}

export interface ArdourState {
  routes: RouteState[];
  master: RouteState;
  transport: { isRolling: boolean; bbt: { bars: number; beats: number; ticks: number } };
}

export interface ArdourOptions {
  /** Absent: "Mackie Control Universal Pro". */
  deviceName?: ArdourDeviceName;
  /** Lua that runs once after the tracks are created, such as `add_sine_generator (0, -6)`. */
  setupChunk?: string;
  /** Absent: TRACK_NAMES. */
  trackNames?: readonly string[];
}

/** A headless Ardour. Its state is read through Lua, independently of MIDI. */
export interface ArdourPeer {
  /** Runs one line of Lua. ardourHost.lua defines the helpers. */
  evaluateLua: <TResult>(chunk: string) => Promise<TResult>;
  getState: () => Promise<ArdourState>;
  /** Connects Ardour's Mackie Control ports, which makes it send its device query. */
  connectPorts: () => void;
  disconnectPorts: () => void;
  /** Sends one complete message to Ardour's Mackie Control input. */
  sendMidi: (bytes: ArrayLike<number>, isExtender?: boolean) => void;
  onMidi: (listener: (message: Uint8Array, isExtender: boolean) => void) => Unsubscribe;
  stop: () => Promise<void>;
}

/** Ardour's fader curve: the 14-bit value for a gain coefficient. */
export function convertGainToFaderValue(gain: number): number {
  return gain === 0 ? 0 : Math.round(16383 * ((6 * Math.log2(gain) + 192) / 198) ** 8);
}

async function startProcesses(options: ArdourOptions): Promise<ArdourPeer> {
  const {
    deviceName = 'Mackie Control Universal Pro',
    setupChunk = '',
    trackNames = TRACK_NAMES,
  } = options;
  const homeDirectory = mkdtempSync(`${tmpdir()}/faderloom-ardour-`);
  const sessionDirectory = `${homeDirectory}/session`;
  const logPath = `${homeDirectory}/processes.log`;
  const env = writeArdourConfig(homeDirectory, deviceName);
  const midiMessages = createListeners<[Uint8Array, boolean]>();
  const results: unknown[] = [];
  let jackServer: LineProcess | undefined;
  let ardour: LineProcess | undefined;
  let bridge: LineProcess | undefined;

  async function readResult<TResult>(): Promise<TResult> {
    await waitUntil(() => results.length > 0 || ardour!.hasExited(), `Lua result; see ${logPath}`);
    if (results.length === 0) throw new Error(`Ardour exited; see ${logPath}`);
    const result = results.shift() as { error?: string } | null;
    if (result?.error) throw new Error(`Lua error: ${result.error}`);
    return result as TResult;
  }

  function evaluateLua<TResult>(chunk: string): Promise<TResult> {
    ardour!.writeLine(chunk);
    return readResult();
  }

  async function stopProcesses() {
    await ardour?.stop();
    await bridge?.stop();
    await jackServer?.stop('SIGTERM');
  }

  try {
    const createArguments = [HOST_SCRIPT, 'create', sessionDirectory, setupChunk, ...trackNames];
    await runProgram('ardour7-lua', createArguments, { env, timeout: START_TIMEOUT_MS });
    jackServer = await startJackServer(env, logPath);
    ardour = startLineProcess('ardour7-lua', [HOST_SCRIPT, 'serve', sessionDirectory], {
      env,
      logPath,
      onLine(line) {
        if (line.startsWith(RESULT_PREFIX))
          results.push(JSON.parse(line.slice(RESULT_PREFIX.length)));
      },
    });
    await readResult();
    if (!(await listJackPorts(env)).includes('ardour:mackie control in')) {
      throw new Error(`Ardour has no Mackie Control ports; see ${logPath}`);
    }
    bridge = await startMidiBridge(env, logPath, midiMessages.emit);
  } catch (error) {
    await stopProcesses();
    throw error;
  }

  return {
    evaluateLua,
    getState: () => evaluateLua('return get_state ()'),
    connectPorts: () => bridge.writeLine('connect'),
    disconnectPorts: () => bridge.writeLine('disconnect'),
    sendMidi: (bytes, isExtender) =>
      bridge.writeLine((isExtender ? EXTENDER_PREFIX : '') + formatHex(bytes)),
    onMidi: midiMessages.subscribe,
    async stop() {
      await stopProcesses();
      rmSync(homeDirectory, { recursive: true });
    },
  };
}

/** Ardour 7.3 can lose its JACK connection while it loads a session, so a failed start is retried. */
export async function startArdour(options: ArdourOptions = {}): Promise<ArdourPeer> {
  requireLoopbackOnly();
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await startProcesses(options);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
