import { expect } from '@playwright/test';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';

import { LOOPBACK_ADDRESS } from '@tests/loopbackNetwork';
import { assertLoopbackOnly } from '../network/independentSession';
import { startLineProcess } from './lineProcess';

export const QLC_OSC_PORT = 7700;
export const QLC_FADER_ADDRESS = '/fader/1';
const DMX_OUTPUT_PORT = 9000;
/** QLC+ numbers an OSC input by the CRC-16/X-25 of its address. */
const FADER_INPUT_CHANNEL = 13666;
const START_TIMEOUT_MS = 60_000;

const runProgram = promisify(execFile);

/** One dimmer on DMX channel 1, and a slider for it that QLC_FADER_ADDRESS moves. */
const WORKSPACE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE Workspace>
<Workspace xmlns="http://www.qlcplus.org/Workspace" CurrentWindow="VirtualConsole">
 <Engine>
  <InputOutputMap>
   <Universe Name="Universe 1" ID="0">
    <Input Plugin="OSC" UID="${LOOPBACK_ADDRESS}" Line="0" Profile="None"/>
    <Output Plugin="OSC" UID="${LOOPBACK_ADDRESS}" Line="0"/>
   </Universe>
  </InputOutputMap>
  <Fixture>
   <Manufacturer>Generic</Manufacturer><Model>Generic</Model><Mode>1 Channel</Mode>
   <ID>0</ID><Name>Dimmer</Name><Universe>0</Universe><Address>0</Address><Channels>1</Channels>
  </Fixture>
 </Engine>
 <VirtualConsole>
  <Frame Caption="">
   <Slider Caption="Dimmer" ID="0" WidgetStyle="Slider" InvertedAppearance="false">
    <WindowState Visible="True" X="0" Y="0" Width="60" Height="200"/>
    <Input Universe="0" Channel="${FADER_INPUT_CHANNEL}"/>
    <SliderMode ValueDisplayStyle="Exact" ClickAndGoType="None" Monitor="false">Level</SliderMode>
    <Level LowLimit="0" HighLimit="255" Value="0"><Channel Fixture="0">0</Channel></Level>
   </Slider>
  </Frame>
 </VirtualConsole>
</Workspace>
`;

/** A headless QLC+. Its level is read from its own DMX output, independently of the app. */
export interface QlcPeer {
  /** The dimmer's DMX value, in 0..255. */
  getLevel: () => number | undefined;
  /** Further calls do nothing. */
  stop: () => Promise<void>;
}

/** Resolves when the dimmer follows OSC and is at 128. */
export async function startQlc(): Promise<QlcPeer> {
  // QLC+ binds every interface.
  assertLoopbackOnly();
  const homeDirectory = mkdtempSync(`${tmpdir()}/faderloom-qlc-`);
  const workspacePath = `${homeDirectory}/dimmer.qxw`;
  const logPath = `${homeDirectory}/processes.log`;
  writeFileSync(workspacePath, WORKSPACE);
  let level: number | undefined;
  const oscdump = startLineProcess('oscdump', ['-L', `${DMX_OUTPUT_PORT}`], {
    env: process.env,
    logPath,
    onLine(line) {
      const [, address, , value] = line.split(' ');
      if (address === '/0/dmx/0') level = Math.round(255 * Number(value));
    },
  });
  const env = { ...process.env, HOME: homeDirectory, QT_QPA_PLATFORM: 'offscreen' };
  const qlc = startLineProcess('qlcplus', ['-n', '-p', '-o', workspacePath], { env, logPath });

  async function stop() {
    if (qlc.hasExited()) return;
    await qlc.stop('SIGTERM');
    await oscdump.stop('SIGTERM');
    rmSync(homeDirectory, { recursive: true });
  }

  // QLC+ ignores a repeated value, so each attempt passes through 0.
  async function probeLevel() {
    if (level === 128) return level;
    for (const value of ['0', '128']) {
      await runProgram('oscsend', [
        LOOPBACK_ADDRESS,
        `${QLC_OSC_PORT}`,
        QLC_FADER_ADDRESS,
        'i',
        value,
      ]);
    }
    return undefined;
  }

  const message = `QLC+ start; see ${logPath}`;
  await expect.poll(probeLevel, { message, timeout: START_TIMEOUT_MS }).toBe(128);
  return { getLevel: () => level, stop };
}
