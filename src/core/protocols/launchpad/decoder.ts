import { isIdentityRequest } from '../midi/identityRequest';
import {
  CONTROL_CHANGE,
  getMessageChannel,
  getMessageType,
  NOTE_OFF,
  NOTE_ON,
  SYSEX_END,
  SYSEX_START,
} from '../midi/messages';
import { decodeLightingCommand, type LightingEntry } from './lightingCommand';
import { COMMAND_IDS, DAW_CHANNELS, SYSEX_HEADER } from './protocol';
import { decodeSettingCommand, type SettingCommand } from './settingCommand';
import { decodeTextCommand, type TextCommand } from './textCommand';

const EFFECT_COUNT = 3;

/** `effect` is the offset from the static channel: 0 static, 1 flashing, 2 pulsing. */
interface LedFields {
  number: number;
  effect: number;
  paletteIndex: number;
}

export type HostMessage =
  | ({ type: 'sessionLed'; isNote: boolean } & LedFields)
  | ({ type: 'drumLed' } & LedFields)
  | { type: 'faderPosition' | 'faderColor'; controlNumber: number; value: number }
  | { type: 'note'; channel: number; note: number; isOn: boolean }
  | { type: 'identityRequest' }
  | { type: 'lighting'; entries: LightingEntry[] }
  | { type: 'text'; command: TextCommand }
  | SettingCommand;

function decodeChannelMessage(message: Uint8Array): HostMessage | undefined {
  const messageType = getMessageType(message);
  const isNote = messageType === NOTE_ON || messageType === NOTE_OFF;
  if (message.length < 3 || (!isNote && messageType !== CONTROL_CHANGE)) return undefined;
  const channel = getMessageChannel(message);
  const number = message[1] ?? 0;
  const value = messageType === NOTE_OFF ? 0 : (message[2] ?? 0);

  const sessionEffect = channel - DAW_CHANNELS.session;
  if (sessionEffect < EFFECT_COUNT) {
    return { type: 'sessionLed', isNote, number, effect: sessionEffect, paletteIndex: value };
  }
  if (!isNote) {
    const fader = { controlNumber: number, value };
    if (channel === DAW_CHANNELS.faderPosition) return { type: 'faderPosition', ...fader };
    return channel === DAW_CHANNELS.faderColor ? { type: 'faderColor', ...fader } : undefined;
  }
  const drumEffect = channel - DAW_CHANNELS.drumRack;
  if (drumEffect >= 0 && drumEffect < EFFECT_COUNT) {
    return { type: 'drumLed', number, effect: drumEffect, paletteIndex: value };
  }
  return { type: 'note', channel, note: number, isOn: value !== 0 };
}

function decodeSysex(message: Uint8Array): HostMessage | undefined {
  if (message[message.length - 1] !== SYSEX_END) return undefined;
  if (isIdentityRequest(message)) return { type: 'identityRequest' };
  if (!SYSEX_HEADER.every((byte, index) => message[index] === byte)) return undefined;

  const commandId = message[SYSEX_HEADER.length] ?? SYSEX_END;
  const data = message.subarray(SYSEX_HEADER.length + 1, -1);
  if (commandId === COMMAND_IDS.lighting) {
    return { type: 'lighting', entries: decodeLightingCommand(data) };
  }
  if (commandId === COMMAND_IDS.textScroll) {
    const command = decodeTextCommand(data);
    return command && { type: 'text', command };
  }
  return decodeSettingCommand(commandId, Array.from(data));
}

/** Decodes one complete message. Returns undefined for a truncated or foreign one, and for clock. */
export function decodeHostMessage(message: Uint8Array): HostMessage | undefined {
  return message[0] === SYSEX_START ? decodeSysex(message) : decodeChannelMessage(message);
}
