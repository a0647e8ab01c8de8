import type { MmcCommand } from '@/core/eventTypes/eventSchema';
import { MMC_COMMAND_NAMES } from '@/core/eventTypes/definitions/mmc';
import { formatHex } from '@/core/protocols/midi/hex';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  decodePitchBend,
  getMessageChannel,
  getMessageType,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  PITCH_BEND_CENTER,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
  SYSEX_START,
} from '@/core/protocols/midi/messages';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import { MMC_COMMAND_BYTES } from '@/core/eventTypes/encodeEvent';
import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import type { TrafficEntry } from '@/core/runtime/ports';

export type MessageCategory = 'notes' | 'controllers' | 'sysex' | 'clock' | 'osc' | 'other';

/** A message as the monitor keeps it: `bytes` may be only the first of its `byteCount` bytes. */
export interface LoggedMessage extends TrafficEntry {
  timeMs: number;
  byteCount: number;
}

export interface MessageDescription {
  title: string;
  detail: string;
}

const TIME_CODE_STATUS = 0xf1;
const SYSTEM_MESSAGE_NAMES: Record<number, string> = {
  [TIME_CODE_STATUS]: 'Time code',
  0xf2: 'Song position',
  0xf3: 'Song select',
  0xf6: 'Tune request',
  0xf8: 'Clock',
  0xfa: 'Start',
  0xfb: 'Continue',
  0xfc: 'Stop',
  0xfe: 'Active sensing',
  0xff: 'Reset',
};

const CATEGORIES_BY_TYPE: Record<number, MessageCategory> = {
  [NOTE_ON]: 'notes',
  [NOTE_OFF]: 'notes',
  [CONTROL_CHANGE]: 'controllers',
  [PITCH_BEND]: 'controllers',
  [SYSEX_START]: 'sysex',
  [TIME_CODE_STATUS]: 'clock',
  0xf8: 'clock',
  0xfe: 'clock',
};

const SYSEX_NAMES: readonly (readonly [RegExp, string])[] = [
  [/^F0 7F .. 06/, 'MMC'],
  [/^F0 7E .. 06 01/, 'Identity request'],
  [/^F0 7E .. 06 02/, 'Identity reply'],
  [/^F0 00 00 66/, 'Mackie SysEx'],
  [/^F0 00 20 29/, 'Novation SysEx'],
];

const MMC_COMMAND_INDEX = 4;
const MMC_NAMES_BY_BYTE = new Map(
  Object.entries(MMC_COMMAND_BYTES).map(([command, byte]) => [
    byte,
    MMC_COMMAND_NAMES[command as MmcCommand],
  ])
);

export function getMessageCategory({ protocol, bytes }: TrafficEntry): MessageCategory {
  return protocol === 'osc' ? 'osc' : (CATEGORIES_BY_TYPE[getMessageType(bytes)] ?? 'other');
}

function describeChannelMessage(bytes: Uint8Array, middleC: MiddleC): [string, string] {
  const number = bytes[1] ?? 0;
  const value = bytes[2] ?? 0;
  const note = `${formatNoteName(number, middleC)} (${number})`;
  switch (getMessageType(bytes)) {
    case NOTE_ON:
      return value === 0 ? ['Note off', note] : ['Note on', `${note} · velocity ${value}`];
    case NOTE_OFF:
      return ['Note off', note];
    case POLY_PRESSURE:
      return ['Aftertouch', `${note} · ${value}`];
    case CONTROL_CHANGE:
      return [`CC ${number}`, `${value}`];
    case PROGRAM_CHANGE:
      return ['Program', `${number}`];
    case CHANNEL_PRESSURE:
      return ['Aftertouch', `${number}`];
    default: {
      const bend = decodePitchBend(bytes);
      return ['Pitch bend', bend === PITCH_BEND_CENTER ? 'center' : `${bend}`];
    }
  }
}

function describeOscPacket({ bytes, byteCount }: LoggedMessage): MessageDescription {
  const messages = decodeOscPacket(bytes);
  const [first] = messages;
  const isComplete = bytes.length === byteCount;
  if (!first) return { title: isComplete ? 'Unreadable OSC' : 'OSC', detail: `${byteCount} bytes` };
  if (messages.length === 1 && isComplete) {
    return {
      title: first.address,
      detail: formatOscMessage(first).slice(first.address.length + 1),
    };
  }
  return { title: 'OSC bundle', detail: messages.map(formatOscMessage).join(', ') };
}

export function describeMessage(message: LoggedMessage, middleC: MiddleC): MessageDescription {
  if (message.protocol === 'osc') return describeOscPacket(message);
  const { bytes, byteCount } = message;
  const type = getMessageType(bytes);
  if (type === SYSEX_START) {
    const header = formatHex(bytes.subarray(0, 5));
    const name = SYSEX_NAMES.find(([pattern]) => pattern.test(header))?.[1];
    const command =
      name === 'MMC' ? MMC_NAMES_BY_BYTE.get(bytes[MMC_COMMAND_INDEX] ?? 0) : undefined;
    return { title: name ?? 'SysEx', detail: command ?? `${byteCount} bytes` };
  }
  if (type > SYSEX_START) return { title: SYSTEM_MESSAGE_NAMES[type] ?? 'Undefined', detail: '' };
  const [title, detail] = describeChannelMessage(bytes, middleC);
  return { title, detail: `${detail} · ch ${getMessageChannel(bytes)}` };
}

/** The hex of the first `maxByteCount` bytes, with an ellipsis when there are more. */
export function formatMessageHex(
  { bytes, byteCount }: LoggedMessage,
  maxByteCount: number
): string {
  const shownBytes = bytes.subarray(0, maxByteCount);
  return formatHex(shownBytes) + (shownBytes.length < byteCount ? ' …' : '');
}
