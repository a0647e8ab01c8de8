import {
  ALL_NOTES_OFF,
  ALL_SOUND_OFF,
  CONTROL_CHANGE,
  decodePitchBend,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
} from '../midi/messages';

// The recovery journal of RFC 6295, section 5 and appendix A.

/** The S bit. It is clear in an element that covers a command of the previous packet. */
export const SINGLE_LOSS_BIT = 0x80;
export const SYSTEM_JOURNAL_FLAG = 0x40;
export const CHANNEL_JOURNALS_FLAG = 0x20;

export const CHAPTER_FLAGS = {
  program: 0x80,
  controllers: 0x40,
  parameters: 0x20,
  pitchBend: 0x10,
  notes: 0x08,
} as const;

/** LOW 15 and HIGH 0 in a chapter N header: no Note Off octets follow, and LEN 127 means 128. */
export const EMPTY_NOTE_OFF_RANGE = 0xf0;

/**
 * Identifies the note, controller or pitch bend that `message` sets, as its status byte and
 * number: `0x9n_kk`, `0xBn_cc` or `0xEn_00`. Undefined for a message that is not journaled.
 */
export function getStateKey(message: Uint8Array): number | undefined {
  const status = message[0] ?? 0;
  const type = status & 0xf0;
  if (type === PITCH_BEND) return status << 8;
  if (type === CONTROL_CHANGE) return (status << 8) | (message[1] ?? 0);
  if (type === NOTE_ON || type === NOTE_OFF) return ((status | NOTE_ON) << 8) | (message[1] ?? 0);
  return undefined;
}

/** The value that a journaled `message` sets. A note that is off has the value 0. */
export function getStateValue(message: Uint8Array): number {
  const type = (message[0] ?? 0) & 0xf0;
  if (type === PITCH_BEND) return decodePitchBend(message);
  return type === NOTE_OFF ? 0 : (message[2] ?? 0);
}

/** The Note On status of the channel that `message` silences, if it is a channel mode message. */
export function getSilencedNoteStatus(message: Uint8Array): number | undefined {
  const status = message[0] ?? 0;
  const number = message[1] ?? 0;
  if ((status & 0xf0) !== CONTROL_CHANGE) return undefined;
  const isSilencing = number === ALL_SOUND_OFF || number >= ALL_NOTES_OFF;
  return isSilencing ? NOTE_ON | (status & 0x0f) : undefined;
}
