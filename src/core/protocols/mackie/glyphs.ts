import type { SegmentDigit } from '../dawSurface/UnitProtocol';
import { RING_LED_COUNT } from './protocol';

const DOT_BIT = 0x40;
const RING_CENTER_BIT = 0x40;
const RING_TOP_LED = 6;

/** The lit LEDs of a V-pot, numbered 1..11 from the left. None is lit when `first` > `last`. */
export interface RingLeds {
  first: number;
  last: number;
  /** The LED that shows the value, or 0. */
  position: number;
  isCenterLit: boolean;
}

export function decodeDisplayCharacter(code: number): string {
  if (code === 0x7e) return '→';
  if (code === 0x7f) return '←';
  // The codes below the space are fragments of meter bars.
  return code < 0x20 || code > 0x7f ? ' ' : String.fromCharCode(code);
}

export function decodeSegmentDigit(value: number): SegmentDigit {
  const code = value & 0x3f;
  // Reaper and FL Studio pad with 00, which would otherwise be "@".
  const character = code === 0 ? ' ' : String.fromCharCode(code < 0x20 ? code + 0x40 : code);
  return { character, hasDot: (value & DOT_BIT) !== 0 };
}

export function formatSegmentDigits(digits: readonly SegmentDigit[]): string {
  return digits.map(({ character, hasDot }) => (hasDot ? `${character}.` : character)).join('');
}

export function decodeRing(value: number): RingLeds {
  const isCenterLit = (value & RING_CENTER_BIT) !== 0;
  const position = Math.min(value & 0x0f, RING_LED_COUNT);
  if (position === 0) return { first: 1, last: 0, position, isCenterLit };
  const spread = Math.min(position, RING_TOP_LED) - 1;
  const rangesByMode = [
    { first: position, last: position },
    { first: Math.min(position, RING_TOP_LED), last: Math.max(position, RING_TOP_LED) },
    { first: 1, last: position },
    { first: RING_TOP_LED - spread, last: RING_TOP_LED + spread },
  ] as const;
  return { ...rangesByMode[((value >> 4) & 0x03) as 0 | 1 | 2 | 3], position, isCenterLit };
}
