import { createFixtureId } from '@tests/modularFixtures';
import { createModularDocument, createWidePage } from '@tests/modularHarness';
import { songSchema } from '@/core/document/setListSchema';
import { createPastedSongs, listTitleLines } from '../pastedSongs';

const document = {
  ...createModularDocument([createWidePage([])]),
  presets: [{ id: 'piano', slot: 1, name: 'Low Meridian', values: {} }],
  setLists: [
    { id: 'old', name: 'Old', songs: [{ id: 'a', name: 'First Light', tempoBpm: 90, events: [] }] },
  ],
};
const pasteSongs = (text: string) =>
  createPastedSongs(listTitleLines(text), document, createFixtureId);

test.each([
  ['Windows line ends, a byte order mark and blank lines', '\uFEFFOne\r\n\r\n Two \r\n'],
  ['numbers', '1. One\n2) Two'],
  ['numbers without a space', '1.One\n2.Two'],
  ['numbers with a dash', '01 - One\n02 – Two'],
  ['consecutive bare numbers', '1 One\n2\tTwo'],
  ['bullets', '• One\n- Two'],
  ['a rule between sets', 'One\n-----\nTwo'],
])('reads a list with %s', (_name, text) => {
  expect(listTitleLines(text)).toEqual(['One', 'Two']);
});

test.each(['99 Luftballons', '1999', '1-2-3', '5:15', '25 or 6 to 4'])(
  'keeps the number of the title "%s"',
  (title) => {
    expect(listTitleLines(`${title}\nOther`)[0]).toBe(title);
  }
);

test('reads the key, the tempo and the cue from spreadsheet cells', () => {
  expect(pasteSongs('Ferry\t96,5 BPM\tF#m\tCount in')).toMatchObject([
    { name: 'Ferry', key: 'F#m', tempoBpm: 96.5, cue: 'Count in' },
  ]);
});

test('keeps a tempo outside the range as the cue', () => {
  expect(pasteSongs('Ferry\t400')[0]).toEqual(expect.objectContaining({ cue: '400' }));
});

test('keeps the whole of a long title in the cue', () => {
  const title = 'A very long title that goes on for more than forty characters';
  expect(songSchema.parse(pasteSongs(title)[0]).cue).toBe(title);
});

test('copies the song of that name from another set list', () => {
  const [song] = pasteSongs('first light');
  expect(song).toMatchObject({ name: 'First Light', tempoBpm: 90 });
  expect(song.id).not.toBe('a');
});

test('uses the preset of that name', () => {
  expect(pasteSongs('Low Meridian')[0].presetId).toBe('piano');
});
