import { DEFAULT_NOTE_SETTINGS } from '@/core/document/gridStateSchema';
import { getBaseNote, getRootChanges } from '../noteLayouts';

test.each([
  [0, 7, 43],
  [-1, 11, 35],
  [-1, 10, 34],
  [-1, 0, 36],
  [-12, 2, 26],
  [12, 2, 50],
])(
  'from transposition %i, root %i starts at note %i',
  (transposition, pitchClass, expectedNote) => {
    const settings = { ...DEFAULT_NOTE_SETTINGS, transposition };
    expect(getBaseNote({ ...settings, ...getRootChanges(settings, pitchClass) })).toBe(
      expectedNote
    );
  }
);
