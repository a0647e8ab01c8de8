import { PITCH_CLASS_NAMES } from './noteNames';

export interface ChordQuality {
  name: string;
  /** Follows the root in a chord symbol, as in "Am7". */
  suffix: string;
  intervals: readonly number[];
}

export interface ChordShape {
  /** Ascending semitones above the root, starting with 0. */
  intervals: number[];
  /** The count of notes that move from the bottom to the top. */
  inversion: number;
}

export const CHORD_QUALITIES: readonly ChordQuality[] = [
  { name: 'Major', suffix: '', intervals: [0, 4, 7] },
  { name: 'Minor', suffix: 'm', intervals: [0, 3, 7] },
  { name: 'Dominant 7', suffix: '7', intervals: [0, 4, 7, 10] },
  { name: 'Major 7', suffix: 'maj7', intervals: [0, 4, 7, 11] },
  { name: 'Minor 7', suffix: 'm7', intervals: [0, 3, 7, 10] },
  { name: 'Sus 2', suffix: 'sus2', intervals: [0, 2, 7] },
  { name: 'Sus 4', suffix: 'sus4', intervals: [0, 5, 7] },
  { name: 'Diminished', suffix: 'dim', intervals: [0, 3, 6] },
  { name: 'Diminished 7', suffix: 'dim7', intervals: [0, 3, 6, 9] },
  { name: 'Half-diminished', suffix: 'm7b5', intervals: [0, 3, 6, 10] },
  { name: 'Augmented', suffix: 'aug', intervals: [0, 4, 8] },
  { name: 'Major 6', suffix: '6', intervals: [0, 4, 7, 9] },
  { name: 'Minor 6', suffix: 'm6', intervals: [0, 3, 7, 9] },
  { name: 'Add 9', suffix: 'add9', intervals: [0, 4, 7, 14] },
  { name: 'Dominant 9', suffix: '9', intervals: [0, 4, 7, 10, 14] },
  { name: 'Major 9', suffix: 'maj9', intervals: [0, 4, 7, 11, 14] },
  { name: 'Minor 9', suffix: 'm9', intervals: [0, 3, 7, 10, 14] },
  { name: 'Power', suffix: '5', intervals: [0, 7] },
];

export function findChordQuality({ intervals }: ChordShape): ChordQuality | undefined {
  return CHORD_QUALITIES.find((quality) => quality.intervals.join() === intervals.join());
}

/** Ascending. Each inversion raises the lowest note by octaves until it is the highest. */
export function listChordNotes(root: number, { intervals, inversion }: ChordShape): number[] {
  let notes = intervals.map((interval) => root + interval);
  for (let count = 0; count < inversion; count++) {
    const [lowest = root, ...others] = notes;
    const octaveCount = Math.floor((Math.max(...notes) - lowest) / 12) + 1;
    notes = [...others, lowest + 12 * octaveCount];
  }
  return notes;
}

/** As in "Am/C". Undefined when the intervals are those of no quality. */
export function formatChordSymbol(root: number, shape: ChordShape): string | undefined {
  const quality = findChordQuality(shape);
  if (!quality) return undefined;
  const [bass = root] = listChordNotes(root, shape);
  const bassSuffix = shape.inversion > 0 ? `/${PITCH_CLASS_NAMES[bass % 12]}` : '';
  return `${PITCH_CLASS_NAMES[root % 12]}${quality.suffix}${bassSuffix}`;
}

/**
 * The root and shape for which `listChordNotes` returns exactly `playedNotes`: a quality in its
 * lowest matching inversion, or else the intervals above the lowest note.
 */
export function identifyChord(playedNotes: readonly number[]): { root: number; shape: ChordShape } {
  const notes = [...new Set(playedNotes)].sort((first, second) => first - second);
  const [bass = 0] = notes;
  for (let inversion = 0; inversion < notes.length; inversion++) {
    for (const { intervals } of CHORD_QUALITIES) {
      const root = bass - (intervals[inversion] ?? 0);
      const shape = { intervals: [...intervals], inversion };
      if (root >= 0 && listChordNotes(root, shape).join() === notes.join()) return { root, shape };
    }
  }
  return { root: bass, shape: { intervals: notes.map((note) => note - bass), inversion: 0 } };
}
