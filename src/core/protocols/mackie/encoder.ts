import { encodeTicks, type TickFormat } from '../dawSurface/encodeTicks';
import { encodeNoteOn, encodePitchBend, SYSEX_END } from '../midi/messages';
import { JOG_CONTROLLER, SYSEX_HEADER, VPOT_BASE_CONTROLLER } from './protocol';

/** Cakewalk and Waveform read only 4 magnitude bits of a V-pot. */
const VPOT_FORMAT: TickFormat = { maxMagnitude: 15, flaggedSign: -1 };
/** Cakewalk and Waveform read only the direction of the jog wheel. */
const JOG_FORMAT: TickFormat = { maxMagnitude: 1, flaggedSign: -1 };

export function encodeButtonPress(note: number): Uint8Array {
  return encodeNoteOn(1, note, 0x7f);
}

/** Note On with velocity 0: most hosts ignore a Note Off and would leave the button held. */
export function encodeButtonRelease(note: number): Uint8Array {
  return encodeNoteOn(1, note, 0);
}

export function encodeFaderValue(faderIndex: number, value: number): Uint8Array {
  return encodePitchBend(faderIndex + 1, value);
}

export function encodeVpotRotation(stripIndex: number, tickCount: number): Uint8Array[] {
  return encodeTicks(VPOT_BASE_CONTROLLER + stripIndex, tickCount, VPOT_FORMAT);
}

export function encodeJogRotation(tickCount: number): Uint8Array[] {
  return encodeTicks(JOG_CONTROLLER, tickCount, JOG_FORMAT);
}

export function encodeMackieSysex(
  modelId: number,
  command: number,
  data: readonly number[] = []
): Uint8Array {
  return Uint8Array.of(...SYSEX_HEADER, modelId, command, ...data, SYSEX_END);
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0) & 0x7f);
}
