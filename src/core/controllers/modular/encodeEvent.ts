import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { carriesValue, getLsbNumber } from '@/core/document/eventProperties';
import type { ControlEvent, MmcCommand, RealtimeCommand } from '@/core/document/eventSchema';
import { parseSysexTemplate, SYSEX_VALUE_PLACEHOLDER } from '@/core/document/sysexTemplate';
import {
  encodeChannelPressure,
  encodeControlChange,
  encodeNoteOff,
  encodeNoteOn,
  encodePitchBend,
  encodePolyPressure,
  encodeProgramChange,
  MAX_7_BIT,
  SYSEX_END,
  SYSEX_START,
} from '@/core/protocols/midi/messages';
import { encodeOscMessage, type OscMessage, type OscValue } from '@/core/protocols/osc/oscPackets';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import { type EventScope, getEventValue } from './eventValues';

const MMC_HEADER = [SYSEX_START, 0x7f, 0x7f, 0x06];

export const MMC_COMMAND_BYTES: Record<MmcCommand, number> = {
  stop: 0x01,
  play: 0x02,
  deferredPlay: 0x03,
  fastForward: 0x04,
  rewind: 0x05,
  punchIn: 0x06,
  punchOut: 0x07,
  recordPause: 0x08,
  pause: 0x09,
  eject: 0x0a,
  chase: 0x0b,
  reset: 0x0d,
};

const REALTIME_BYTES: Record<RealtimeCommand, number> = {
  clock: 0xf8,
  start: 0xfa,
  continue: 0xfb,
  stop: 0xfc,
};

const MAX_TICKS_PER_MESSAGE = 63;
const RELATIVE_SIGN_BIT = 0x40;

const getSysexTemplate = memoizeByIdentity(
  (event: ControlEvent) => parseSysexTemplate(event.sysexHex ?? '') ?? []
);

function encodeSysex(event: ControlEvent, value: number): Uint8Array {
  const template = getSysexTemplate(event);
  return new Uint8Array(template.map((byte) => (byte === SYSEX_VALUE_PLACEHOLDER ? value : byte)));
}

function encodeParameter(event: ControlEvent, channel: number, value: number): Uint8Array[] {
  const { rpnMsb, rpnLsb, nrpnMsb, nrpnLsb, dataEntryMsb, dataEntryLsb } = CONTROLLERS;
  const isRegistered = event.type === 'rpn';
  const messages = [
    encodeControlChange(channel, isRegistered ? rpnMsb : nrpnMsb, event.number >> 7),
    encodeControlChange(channel, isRegistered ? rpnLsb : nrpnLsb, event.number),
    encodeControlChange(channel, dataEntryMsb, event.isHighResolution ? value >> 7 : value),
  ];
  if (event.isHighResolution) messages.push(encodeControlChange(channel, dataEntryLsb, value));
  if (event.sendsNullTerminator) {
    messages.push(
      encodeControlChange(channel, rpnMsb, MAX_7_BIT),
      encodeControlChange(channel, rpnLsb, MAX_7_BIT)
    );
  }
  return messages;
}

function encodeProgram(event: ControlEvent, channel: number, program: number): Uint8Array[] {
  const { bankMsb, bankLsb } = event;
  return [
    ...(bankMsb === undefined ? [] : [encodeControlChange(channel, CONTROLLERS.bankMsb, bankMsb)]),
    ...(bankLsb === undefined ? [] : [encodeControlChange(channel, CONTROLLERS.bankLsb, bankLsb)]),
    encodeProgramChange(channel, program),
  ];
}

/** The value arguments take `positions` in order; any further ones repeat the first. */
export function createOscMessage(
  event: ControlEvent,
  scope: EventScope,
  positions: readonly number[]
): OscMessage {
  let axisIndex = 0;
  const args = (event.oscArguments ?? []).map(({ oscArgType, constant }): OscValue => {
    const value =
      constant ?? getEventValue(event, scope, positions[axisIndex++] ?? positions[0] ?? 0);
    if (oscArgType === 's') return { type: 's', value: String(value) };
    const number = Number(value);
    return { type: oscArgType, value: oscArgType === 'i' ? Math.round(number) : number };
  });
  return { address: event.oscAddress ?? '/', args };
}

/**
 * The messages of a valid `event`, to be sent as one unit. `positions` are in 0..1; only OSC reads
 * more than the first. A note with velocity 0 becomes a Note Off.
 */
export function encodeEvent(
  event: ControlEvent,
  scope: EventScope,
  positions: readonly number[]
): Uint8Array[] {
  const { number } = event;
  const channel = event.channel ?? scope.baseChannel;
  const value = getEventValue(event, scope, positions[0] ?? 0);
  switch (event.type) {
    case 'cc':
      if (!event.isHighResolution) return [encodeControlChange(channel, number, value)];
      return [
        encodeControlChange(channel, number, value >> 7),
        encodeControlChange(channel, getLsbNumber(event), value),
      ];
    case 'note':
      return [value > 0 ? encodeNoteOn(channel, number, value) : encodeNoteOff(channel, number)];
    case 'programChange':
      return encodeProgram(event, channel, value);
    case 'pitchBend':
      return [encodePitchBend(channel, value)];
    case 'aftertouch':
      if (event.isPolyphonic) return [encodePolyPressure(channel, number, value)];
      return [encodeChannelPressure(channel, value)];
    case 'mmc':
      return [
        Uint8Array.of(...MMC_HEADER, MMC_COMMAND_BYTES[event.mmcCommand ?? 'stop'], SYSEX_END),
      ];
    case 'realtime':
      return [Uint8Array.of(REALTIME_BYTES[event.realtimeCommand ?? 'stop'])];
    case 'rpn':
    case 'nrpn':
      return encodeParameter(event, channel, value);
    case 'osc':
      return [encodeOscMessage(createOscMessage(event, scope, positions))];
    case 'sysex':
      return [encodeSysex(event, value)];
  }
}

/**
 * What undoes `event` when a button, pad or key turns off. A note ends; a `change` event returns
 * to the start of its range, unless it is a command or a Program Change.
 */
export function encodeEventOff(event: ControlEvent, scope: EventScope): Uint8Array[] {
  if (event.type === 'note') {
    return [encodeNoteOff(event.channel ?? scope.baseChannel, event.number)];
  }
  if (event.trigger !== 'change' || event.type === 'programChange' || !carriesValue(event)) {
    return [];
  }
  return encodeEvent({ ...event, valueMode: 'direct' }, scope, [0]);
}

function encodeTickByte({ relativeMode }: ControlEvent, tickCount: number): number {
  if (relativeMode === 'binaryOffset') return RELATIVE_SIGN_BIT + tickCount;
  if (relativeMode === 'signedBit' && tickCount < 0) return RELATIVE_SIGN_BIT | -tickCount;
  return tickCount & MAX_7_BIT;
}

/** Encodes `tickCount` of a relative CC, in as many messages as its size needs. */
export function encodeEventTicks(
  event: ControlEvent,
  scope: EventScope,
  tickCount: number
): Uint8Array[] {
  const channel = event.channel ?? scope.baseChannel;
  const direction = Math.sign(event.isInverted ? -tickCount : tickCount);
  const messages: Uint8Array[] = [];
  for (let rest = Math.abs(tickCount); rest > 0; rest -= MAX_TICKS_PER_MESSAGE) {
    const ticks = direction * Math.min(rest, MAX_TICKS_PER_MESSAGE);
    messages.push(encodeControlChange(channel, event.number, encodeTickByte(event, ticks)));
  }
  return messages;
}
