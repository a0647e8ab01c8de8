import { MAX_SET_LIST_COUNT, MAX_SONGS_PER_SET_LIST } from '@/core/common/limits';
import { findFreeSlot, storePreset } from '@/core/controllers/modular/presetEdits';
import { createUniqueName } from '@/core/document/controllerNames';
import type { CreateId } from '@/core/document/createDocument';
import type { ControllerDocument, Preset } from '@/core/document/documentSchema';
import {
  SET_LIST_LIMIT_MESSAGE,
  type SetList,
  type SetListSong,
  SONG_LIMIT_MESSAGE,
} from '@/core/document/setListSchema';
import { moveItem } from '../edits/listItems';

export type DocumentEdit = (document: ControllerDocument) => ControllerDocument;

/** For the user. Undefined when `document` has room for another set list. */
export function findSetListLimitProblem({ setLists = [] }: ControllerDocument): string | undefined {
  return setLists.length >= MAX_SET_LIST_COUNT ? SET_LIST_LIMIT_MESSAGE : undefined;
}

/** For the user. Undefined when `setList` has room for `addedCount` songs. */
export function findSongLimitProblem({ songs }: SetList, addedCount: number): string | undefined {
  return songs.length + addedCount > MAX_SONGS_PER_SET_LIST ? SONG_LIMIT_MESSAGE : undefined;
}

export function copySong(song: SetListSong, createId: CreateId): SetListSong {
  const events = song.events.map((event) => ({ ...event, id: createId() }));
  return { ...song, id: createId(), events };
}

export function copySetList({ name, songs }: SetList, createId: CreateId): SetList {
  return { id: createId(), name, songs: songs.map((song) => copySong(song, createId)) };
}

/** Numbers the name if it is taken. Past the limit it changes nothing. */
export function addSetList(setList: SetList): DocumentEdit {
  return (document) => {
    if (findSetListLimitProblem(document)) return document;
    const { setLists = [] } = document;
    const takenNames = setLists.map(({ name }) => name);
    const name = createUniqueName(setList.name, takenNames);
    return { ...document, setLists: [...setLists, { ...setList, name }] };
  };
}

export function removeSetList(setListId: string): DocumentEdit {
  return (document) => ({
    ...document,
    setLists: document.setLists?.filter(({ id }) => id !== setListId),
  });
}

function changeSetList(setListId: string, change: (setList: SetList) => SetList): DocumentEdit {
  return (document) => ({
    ...document,
    setLists: document.setLists?.map((setList) =>
      setList.id === setListId ? change(setList) : setList
    ),
  });
}

/** Past the limit it changes nothing. */
function changeSongs(
  setListId: string,
  change: (songs: SetListSong[]) => SetListSong[]
): DocumentEdit {
  return changeSetList(setListId, (setList) => {
    const songs = change(setList.songs);
    return songs.length > MAX_SONGS_PER_SET_LIST ? setList : { ...setList, songs };
  });
}

export function renameSetList(setListId: string, name: string): DocumentEdit {
  return changeSetList(setListId, (setList) => ({ ...setList, name }));
}

export function appendSongs(setListId: string, addedSongs: readonly SetListSong[]): DocumentEdit {
  return changeSongs(setListId, (songs) => [...songs, ...addedSongs]);
}

/** Replaces the song that has the id of `song`, or else appends it. */
export function putSong(setListId: string, song: SetListSong): DocumentEdit {
  return changeSongs(setListId, (songs) =>
    songs.some(({ id }) => id === song.id)
      ? songs.map((other) => (other.id === song.id ? song : other))
      : [...songs, song]
  );
}

/** Like `putSong`, and stores `values` in the first free slot as the preset that `song` names. */
export function putSongWithPreset(
  setListId: string,
  song: SetListSong & { presetId: string },
  values: Preset['values']
): DocumentEdit {
  return (document) => {
    const slot = findFreeSlot(document.presets);
    const changed = putSong(setListId, song)(document);
    if (slot === undefined) return changed;
    return storePreset(changed, { id: song.presetId, slot, name: song.name, values });
  };
}

export function removeSong(setListId: string, songId: string): DocumentEdit {
  return changeSongs(setListId, (songs) => songs.filter(({ id }) => id !== songId));
}

export function moveSong(setListId: string, songId: string, targetIndex: number): DocumentEdit {
  return changeSongs(setListId, (songs) => {
    const index = songs.findIndex(({ id }) => id === songId);
    return index < 0 ? songs : moveItem(songs, index, targetIndex);
  });
}
