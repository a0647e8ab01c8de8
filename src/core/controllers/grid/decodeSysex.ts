import { MAX_BILLBOARD_LENGTH } from '@/core/document/gridStateSchema';
import { isIdentityRequest } from '@/core/protocols/midi/identityRequest';
import { SYSEX_END } from '@/core/protocols/midi/messages';
import type { GridDeviceState } from './gridState';
import { applyLightingCommand } from './lightingCommand';
import { getPaletteRgb, getScreenColor, packRgb } from '@/core/protocols/launchpad/palette';
import {
  COMMAND_IDS,
  decodeSigned7Bit,
  encodeCommand,
  IDENTITY_REPLY,
  SYSEX_HEADER,
} from '@/core/protocols/launchpad/protocol';
import { SETTING_COMMANDS } from './settingCommands';
import type { TextScroller } from './textScroller';

export interface SysexTarget {
  state: GridDeviceState;
  scroller: TextScroller;
  sendReply: (message: Uint8Array) => void;
  markLed: (ledId: number) => void;
  /** A setting was written, which may change every control. */
  markAll: () => void;
}

/** By color type: a palette index, or red, green and blue. */
const TEXT_COLOR_LENGTHS = [1, 3];

/** Trailing fields may be absent. Fields without text change the scroll that is running. */
function applyTextCommand(scroller: TextScroller, data: Uint8Array): void {
  const [loop, speed, colorType, first = 0, second = 0, third = 0] = data;
  if (loop === undefined) return scroller.stop();
  const colorLength = colorType === undefined ? 0 : TEXT_COLOR_LENGTHS[colorType];
  if (loop > 1 || colorLength === undefined) return;
  const textOffset = 3 + colorLength;
  if (colorType !== undefined && data.length < textOffset) return;

  const rgb = colorType === 0 ? getPaletteRgb(first) : packRgb(first, second, third);
  const fields = {
    isLooping: loop === 1,
    // The manual gives speed 0 no meaning. A text that never moved would block the pads.
    ...(speed !== undefined && { padsPerSecond: decodeSigned7Bit(speed) || 1 }),
    ...(colorType !== undefined && { color: getScreenColor(rgb) }),
  };
  const text = String.fromCharCode(...data.subarray(textOffset, textOffset + MAX_BILLBOARD_LENGTH));
  if (text === '') scroller.update(fields);
  else scroller.start({ text, look: 'solid', padsPerSecond: 1, color: '#FFFFFF', ...fields });
}

/** Applies or answers one complete SysEx message. Ignores unknown and truncated commands. */
export function decodeSysex(message: Uint8Array, target: SysexTarget): void {
  if (message[message.length - 1] !== SYSEX_END) return;
  if (isIdentityRequest(message)) return target.sendReply(IDENTITY_REPLY);
  if (!SYSEX_HEADER.every((byte, index) => message[index] === byte)) return;

  const { state } = target;
  const commandId = message[SYSEX_HEADER.length] ?? SYSEX_END;
  const data = message.subarray(SYSEX_HEADER.length + 1, -1);
  const command = SETTING_COMMANDS[commandId];
  if (commandId === COMMAND_IDS.lighting) {
    if (applyLightingCommand(state.programmerLeds, data, target.markLed)) state.hasHost = true;
  } else if (commandId === COMMAND_IDS.textScroll) {
    applyTextCommand(target.scroller, data);
  } else if (command?.read && data.length <= (command.maxRequestLength ?? 0)) {
    target.sendReply(encodeCommand(commandId, command.read(state, Array.from(data))));
  } else if (command) {
    command.write(state, Array.from(data));
    target.markAll();
  }
}
