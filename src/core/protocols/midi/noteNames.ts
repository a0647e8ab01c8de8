export const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** The name that the user gives to note 60. */
export type MiddleC = 'C3' | 'C4';

export function formatNoteName(note: number, middleC: MiddleC): string {
  const octave = Math.floor(note / 12) - (middleC === 'C3' ? 2 : 1);
  return `${PITCH_CLASS_NAMES[note % 12]}${octave}`;
}
