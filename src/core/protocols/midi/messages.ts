export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const POLY_PRESSURE = 0xa0;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const PITCH_BEND = 0xe0;
export const SYSEX_START = 0xf0;
export const SYSEX_END = 0xf7;
export const TIMING_CLOCK = 0xf8;

export const SUSTAIN_PEDAL = 64;
export const ALL_SOUND_OFF = 120;
export const ALL_NOTES_OFF = 123;

export const MAX_7_BIT = 127;
export const MAX_14_BIT = 16383;
export const PITCH_BEND_CENTER = 8192;
export const CHANNEL_COUNT = 16;
export const MAX_SYSEX_BYTES = 64 * 1024;

// Every `channel` parameter is 1..16. Data bytes are masked to 7 bits, so no value can
// be mistaken for a status byte.
function encodeChannelMessage(
  type: number,
  channel: number,
  data1: number,
  data2: number
): Uint8Array {
  const message = new Uint8Array(3);
  message[0] = type | (channel - 1);
  message[1] = data1 & MAX_7_BIT;
  message[2] = data2 & MAX_7_BIT;
  return message;
}

export function encodeNoteOn(channel: number, note: number, velocity: number): Uint8Array {
  return encodeChannelMessage(NOTE_ON, channel, note, velocity);
}

export function encodeNoteOff(channel: number, note: number): Uint8Array {
  return encodeChannelMessage(NOTE_OFF, channel, note, 0);
}

export function encodePolyPressure(channel: number, note: number, pressure: number): Uint8Array {
  return encodeChannelMessage(POLY_PRESSURE, channel, note, pressure);
}

export function encodeControlChange(channel: number, number: number, value: number): Uint8Array {
  return encodeChannelMessage(CONTROL_CHANGE, channel, number, value);
}

export function encodePitchBend(channel: number, value: number): Uint8Array {
  return encodeChannelMessage(PITCH_BEND, channel, value, value >> 7);
}

export function encodeProgramChange(channel: number, program: number): Uint8Array {
  return Uint8Array.of(PROGRAM_CHANGE | (channel - 1), program & MAX_7_BIT);
}

export function encodeChannelPressure(channel: number, pressure: number): Uint8Array {
  return Uint8Array.of(CHANNEL_PRESSURE | (channel - 1), pressure & MAX_7_BIT);
}

/** The status byte without its channel. System messages return their whole status byte. */
export function getMessageType(message: Uint8Array): number {
  const status = message[0] ?? 0;
  return status < SYSEX_START ? status & 0xf0 : status;
}

/** The channel of a channel message, 1..16. */
export function getMessageChannel(message: Uint8Array): number {
  return ((message[0] ?? 0) & 0x0f) + 1;
}

export function decodePitchBend(message: Uint8Array): number {
  return (message[1] ?? 0) | ((message[2] ?? 0) << 7);
}

/** The count of data bytes after `status`. Not defined for SysEx, which has an end marker. */
export function getDataLength(status: number): number {
  if (status >= SYSEX_START) {
    if (status === 0xf2) return 2;
    return status === 0xf1 || status === 0xf3 ? 1 : 0;
  }
  const type = status & 0xf0;
  return type === PROGRAM_CHANGE || type === CHANNEL_PRESSURE ? 1 : 2;
}
