import { clamp, scalePosition } from '@/core/common/math';
import { MAX_OCTAVE, MIN_OCTAVE, type NoteSettings } from '@/core/document/gridStateSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { getRegisterByte, isDrumRackShown, type GridModelState } from './gridState';
import { getPadColumn, getPadRow } from '@/core/protocols/launchpad/protocol';
import { getScale } from './scales';

const BASE_NOTE = 36;
/** By velocity curve: low, medium and high. The fixed curve has no exponent. */
const VELOCITY_EXPONENTS = [1.8, 1, 0.5];
const WHITE_KEY_ROW = [0, 2, 4, 5, 7, 9, 11, 12];
const BLACK_KEY_ROW = [undefined, 1, 3, undefined, 6, 8, 10, undefined];

export type NoteRole = 'root' | 'inScale' | 'outOfScale';

/** The note of the bottom-left pad in Note mode. */
export function getBaseNote({ octave, transposition }: NoteSettings): number {
  return BASE_NOTE + 12 * octave + transposition;
}

export function getRootPitchClass({ transposition }: NoteSettings): number {
  return (transposition + 12) % 12;
}

/** The changes that make `pitchClass` the root, less than an octave from the current root. */
export function getRootChanges(
  settings: NoteSettings,
  pitchClass: number
): Pick<NoteSettings, 'octave' | 'transposition'> {
  const octave = settings.octave + Math.trunc(settings.transposition / 12);
  const isBelowC = settings.transposition % 12 < 0 && pitchClass > 0;
  return {
    octave: clamp(octave, MIN_OCTAVE, MAX_OCTAVE),
    transposition: isBelowC ? pitchClass - 12 : pitchClass,
  };
}

export function getNoteRole(settings: NoteSettings, note: number): NoteRole {
  const interval = (note + 12 - getRootPitchClass(settings)) % 12;
  if (interval === 0) return 'root';
  return getScale(settings).intervals.includes(interval) ? 'inScale' : 'outOfScale';
}

/** Maps `strength` in 0..1 to a velocity in 1..127. */
export function applyVelocityCurve(settings: NoteSettings, strength: number): number {
  const exponent = VELOCITY_EXPONENTS[settings.velocityCurve];
  if (exponent === undefined) return settings.fixedVelocity;
  return scalePosition(strength ** exponent, 1, MAX_7_BIT);
}

function getMelodicNote(settings: NoteSettings, row: number, column: number): number {
  const baseNote = getBaseNote(settings);
  if (!settings.isScaleLayout) return baseNote + settings.chromaticWidth * row + column;
  const { intervals } = getScale(settings);
  const step = settings.scaleWidth * row + column;
  const octave = Math.floor(step / intervals.length);
  return baseNote + 12 * octave + (intervals[step % intervals.length] ?? 0);
}

function getDrumNote(firstNote: number, row: number, column: number): number {
  return firstNote + 4 * row + (column % 4) + (column >= 4 ? 32 : 0);
}

function getKeyboardNote(row: number, column: number): number | undefined {
  const interval = (row % 2 === 0 ? WHITE_KEY_ROW : BLACK_KEY_ROW)[column];
  return interval === undefined ? undefined : BASE_NOTE + 12 * Math.floor(row / 2) + interval;
}

function getUnboundedNote(state: GridModelState, padId: number): number | undefined {
  const row = getPadRow(padId);
  const column = getPadColumn(padId);
  switch (state.layout) {
    case 'note':
      return isDrumRackShown(state)
        ? getDrumNote(getRegisterByte(state, 'drumRackPosition'), row, column)
        : getMelodicNote(state.noteSettings, row, column);
    case 'customDrums':
    case 'customDrumLights':
      return getDrumNote(BASE_NOTE, row, column);
    case 'customKeys':
      return getKeyboardNote(row, column);
    case 'faders':
      return undefined;
    default:
      return padId;
  }
}

/** The note that `padId` sends in the current layout. Undefined for a pad that sends nothing. */
export function getPadNote(state: GridModelState, padId: number): number | undefined {
  const note = getUnboundedNote(state, padId);
  return note !== undefined && note >= 0 && note <= MAX_7_BIT ? note : undefined;
}
