import { createFixtureId } from '@tests/modularFixtures';
import { createModularDocument, createWidePage } from '@tests/modularHarness';
import { copyDocument } from '@/core/document/copyWithNewIds';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { songFormSchema } from '@/core/document/validation/setListValidation';
import { listSongProblems } from '@/core/document/songs';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import {
  addSetList,
  appendSongs,
  copySetList,
  findSongLimitProblem,
  moveSong,
  putSongWithPreset,
} from '../setListEdits';

const createSong = (id: string, fields = {}) => ({ id, name: id, events: [], ...fields });
const page = createWidePage([]);
const setList = {
  id: 'tour',
  name: 'Tour',
  songs: [createSong('a', { presetId: 'piano', pageId: page.id }), createSong('b')],
};
const document = {
  ...createModularDocument([page]),
  presets: [{ id: 'piano', slot: 1, name: 'Piano', values: {} }],
  setLists: [setList],
};

test('moves a song', () => {
  const [{ songs }] = moveSong('tour', 'b', 0)(document).setLists;
  expect(songs.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('refuses the 257th song with a message, and adds none', () => {
  const songs = Array.from({ length: 255 }, (_, index) => createSong(`song-${index}`));
  expect(findSongLimitProblem(setList, 255)).toBe('A set list can have at most 256 songs.');
  expect(appendSongs('tour', songs)(document).setLists).toEqual([setList]);
});

test('refuses the 33rd set list', () => {
  const full = { ...document, setLists: new Array(32).fill(setList) };
  expect(addSetList(setList)(full)).toBe(full);
});

test('a duplicate of a set list is valid beside its original', () => {
  const changed = addSetList(copySetList(setList, createFixtureId))(document);
  expect(changed.setLists.map(({ name }) => name)).toEqual(['Tour', 'Tour 2']);
  expect(findDocumentProblems(changed)).toEqual([]);
});

test('stores the current values as the preset of a song', () => {
  const song = createSong('c', { presetId: 'new' });
  expect(putSongWithPreset('tour', song, { level: [9] })(document).presets[1]).toEqual({
    id: 'new',
    slot: 2,
    name: 'c',
    values: { level: [9] },
  });
});

test('the songs of a copied controller use the copies of their presets and pages', () => {
  const copy = copyDocument(document, createFixtureId, document.controller.createdAt);
  expect(listSongProblems(copy, copy.setLists[0].songs[0])).toEqual([]);
});

test('the form drops blank fields', () => {
  const fields = createSong('a', { name: ' One ', key: '', presetId: '', tempoBpm: undefined });
  expect(songFormSchema.parse(fields)).toStrictEqual({ id: 'a', name: 'One', events: [] });
});

test.each([
  [{ tempoBpm: 301 }, 'Choose a tempo from 20 to 300 BPM.'],
  [{ name: ' ' }, 'Enter a name.'],
  [
    { events: [createActionEvent('next', { kind: 'nextSong' }, { trigger: 'press' })] },
    'A song cannot select a song, because that could loop.',
  ],
])('the form refuses %j', (fields, message) => {
  expect(songFormSchema.safeParse(createSong('a', fields)).error.issues[0].message).toBe(message);
});
