import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  decodePitchBend,
  encodeChannelPressure,
  encodeControlChange,
  encodeNoteOff,
  encodePitchBend,
  getMessageChannel,
  getMessageType,
  MAX_7_BIT,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  PITCH_BEND_CENTER,
  POLY_PRESSURE,
  SUSTAIN_PEDAL,
} from '@/core/protocols/midi/messages';
import type { ThruZone } from '@/core/document/remote/thruSchema';

const SOSTENUTO_PEDAL = 66;
const HOLD_2_PEDAL = 69;
/** Each keeps notes sounding while it is above 0. */
const HOLDING_CONTROLLERS = [SUSTAIN_PEDAL, SOSTENUTO_PEDAL, HOLD_2_PEDAL];

/** The message that returns the key, pedal or wheel of `message` to rest, if it has a rest. */
export function encodeRelease(message: Uint8Array): Uint8Array | undefined {
  const channel = getMessageChannel(message);
  const number = message[1] ?? 0;
  switch (getMessageType(message)) {
    case NOTE_ON:
    case NOTE_OFF:
      return encodeNoteOff(channel, number);
    case CONTROL_CHANGE:
      if (!HOLDING_CONTROLLERS.includes(number)) return undefined;
      return encodeControlChange(channel, number, 0);
    case PITCH_BEND:
      return encodePitchBend(channel, PITCH_BEND_CENTER);
    case CHANNEL_PRESSURE:
      return encodeChannelPressure(channel, 0);
    default:
      return undefined;
  }
}

/** `message` must be one for which `encodeRelease` returns a message. */
export function isAtRest(message: Uint8Array): boolean {
  const type = getMessageType(message);
  if (type === PITCH_BEND) return decodePitchBend(message) === PITCH_BEND_CENTER;
  return type === NOTE_OFF || message.at(-1) === 0;
}

/** Channel message `message` as `zone` sends it on `channel`. Undefined for a key outside it. */
export function transformMessage(
  message: Uint8Array,
  { lowestNote, highestNote, transposeSemitones = 0 }: ThruZone,
  channel: number
): Uint8Array | undefined {
  const type = getMessageType(message);
  const transformed = message.slice();
  transformed[0] = type | (channel - 1);
  if (type !== NOTE_ON && type !== POLY_PRESSURE) return transformed;
  const note = message[1] ?? 0;
  const sentNote = note + transposeSemitones;
  if (note < lowestNote || note > highestNote) return undefined;
  if (sentNote < 0 || sentNote > MAX_7_BIT) return undefined;
  transformed[1] = sentNote;
  return transformed;
}
