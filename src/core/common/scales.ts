export interface Scale {
  name: string;
  /** Semitones above the root. */
  intervals: readonly number[];
}

/**
 * Indexed by the Launchpad's preset number, of which the manual confirms only that 0 is Major.
 * Grids and keyboards store the index, so keep the order.
 */
export const SCALES: readonly Scale[] = [
  { name: 'Major', intervals: [0, 2, 4, 5, 7, 9, 11] },
  { name: 'Minor', intervals: [0, 2, 3, 5, 7, 8, 10] },
  { name: 'Dorian', intervals: [0, 2, 3, 5, 7, 9, 10] },
  { name: 'Phrygian', intervals: [0, 1, 3, 5, 7, 8, 10] },
  { name: 'Mixolydian', intervals: [0, 2, 4, 5, 7, 9, 10] },
  { name: 'Melodic minor', intervals: [0, 2, 3, 5, 7, 9, 11] },
  { name: 'Harmonic minor', intervals: [0, 2, 3, 5, 7, 8, 11] },
  { name: 'Bebop Dorian', intervals: [0, 2, 3, 4, 5, 7, 9, 10] },
  { name: 'Blues', intervals: [0, 3, 5, 6, 7, 10] },
  { name: 'Pentatonic', intervals: [0, 3, 5, 7, 10] },
  { name: 'Hungarian minor', intervals: [0, 2, 3, 6, 7, 8, 11] },
  { name: 'Ukrainian Dorian', intervals: [0, 2, 3, 6, 7, 9, 10] },
  { name: 'Marva', intervals: [0, 1, 4, 6, 7, 9, 11] },
  { name: 'Todi', intervals: [0, 1, 3, 6, 7, 8, 11] },
  { name: 'Whole tone', intervals: [0, 2, 4, 6, 8, 10] },
  { name: 'Hirajoshi', intervals: [0, 2, 3, 7, 8] },
];

export interface ScaleLock {
  /** A pitch class: 0 is C. */
  root: number;
  scaleIndex: number;
}

export function isMidiNoteInScale(note: number, { root, scaleIndex }: ScaleLock): boolean {
  return SCALES[scaleIndex]?.intervals.includes((note - root + 12) % 12) === true;
}
