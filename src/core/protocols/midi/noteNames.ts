export const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** The name that the user gives to note 60. */
export type MiddleC = 'C3' | 'C4';

export function formatNoteName(note: number, middleC: MiddleC): string {
  const octave = Math.floor(note / 12) - (middleC === 'C3' ? 2 : 1);
  return `${PITCH_CLASS_NAMES[note % 12]}${octave}`;
}

const ACCIDENTAL_OFFSETS: Record<string, number> = { '#': 1, '♯': 1, B: -1, '♭': -1 };

/** Parses names such as `C3`, `f#-1` and `Bb2`. The result may lie outside 0..127. */
export function parseNoteName(text: string, middleC: MiddleC): number | undefined {
  const match = /^([A-G])([#♯B♭]?)\s*([-−–]?)(\d)$/.exec(text.trim().toUpperCase());
  if (!match) return undefined;
  const [, letter = '', accidental = '', minusSign, digit] = match;
  const octave = minusSign ? -Number(digit) : Number(digit);
  const pitchClass = PITCH_CLASS_NAMES.indexOf(letter) + (ACCIDENTAL_OFFSETS[accidental] ?? 0);
  return (octave + (middleC === 'C3' ? 2 : 1)) * 12 + pitchClass;
}
