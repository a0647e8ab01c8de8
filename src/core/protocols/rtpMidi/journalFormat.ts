import { CONTROLLERS } from '../midi/controllerNumbers';
import {
  ALL_NOTES_OFF,
  ALL_SOUND_OFF,
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  decodePitchBend,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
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
  noteExtras: 0x04,
  channelPressure: 0x02,
  polyPressure: 0x01,
} as const;

/** LOW 15 and HIGH 0 in a chapter N header: no Note Off octets follow, and LEN 127 means 128. */
export const EMPTY_NOTE_OFF_RANGE = 0xf0;

/** The B bit of chapter P: the Program Change followed a bank selection. */
export const BANK_BIT = 0x80;

/**
 * Identifies the state that `message` sets, as its status byte and note or controller number:
 * `0x9n_kk`, `0xAn_kk`, `0xBn_cc`, `0xCn_00`, `0xDn_00` or `0xEn_00`. Undefined for a message that
 * is not journaled.
 */
export function getStateKey(message: Uint8Array): number | undefined {
  const status = message[0] ?? 0;
  switch (status & 0xf0) {
    case NOTE_ON:
    case NOTE_OFF:
      return ((status | NOTE_ON) << 8) | (message[1] ?? 0);
    case POLY_PRESSURE:
    case CONTROL_CHANGE:
      return (status << 8) | (message[1] ?? 0);
    case PROGRAM_CHANGE:
    case CHANNEL_PRESSURE:
    case PITCH_BEND:
      return status << 8;
    default:
      return undefined;
  }
}

/** The three bytes of chapter P without the S and X bits, so that it identifies a sound. */
function getProgramValue(message: Uint8Array, valuesByKey: ReadonlyMap<number, number>): number {
  const [status = 0, program = 0] = message;
  const controllerKey = (CONTROL_CHANGE | (status & 0x0f)) << 8;
  const bankMsb = valuesByKey.get(controllerKey | CONTROLLERS.bankMsb);
  const bankLsb = valuesByKey.get(controllerKey | CONTROLLERS.bankLsb);
  if (bankMsb === undefined && bankLsb === undefined) return program << 16;
  return (program << 16) | ((BANK_BIT | (bankMsb ?? 0)) << 8) | (bankLsb ?? 0);
}

/**
 * The value that a journaled `message` sets. A note that is off has the value 0, and a program's
 * value includes the bank that `valuesByKey` holds.
 */
export function getStateValue(
  message: Uint8Array,
  valuesByKey: ReadonlyMap<number, number>
): number {
  switch ((message[0] ?? 0) & 0xf0) {
    case NOTE_OFF:
      return 0;
    case PROGRAM_CHANGE:
      return getProgramValue(message, valuesByKey);
    case CHANNEL_PRESSURE:
      return message[1] ?? 0;
    case PITCH_BEND:
      return decodePitchBend(message);
    default:
      return message[2] ?? 0;
  }
}

/** The Note On status of the channel that `message` silences, if it is a channel mode message. */
export function getSilencedNoteStatus(message: Uint8Array): number | undefined {
  const status = message[0] ?? 0;
  const number = message[1] ?? 0;
  if ((status & 0xf0) !== CONTROL_CHANGE) return undefined;
  const isSilencing = number === ALL_SOUND_OFF || number >= ALL_NOTES_OFF;
  return isSilencing ? NOTE_ON | (status & 0x0f) : undefined;
}
