/** The current set list and song, by id, so that it stays valid after edits and restarts. */

import { deepEqual } from 'fast-equals';
import { z } from 'zod';

import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetList, SetListSong } from '@/core/document/setListSchema';

export const songCursorSchema = z.object({
  /** Absent or deleted: the first set list. */
  setListId: z.string().optional(),
  /** The song that was sent last. */
  songId: z.string().optional(),
  /** After the current song was deleted: the last song that was before it. */
  precedingSongId: z.string().optional(),
  /** The destinations that missed all or part of the current song. */
  unsentDestinationIds: z.array(z.string()).optional(),
  /** What the current song sends was edited after it had been sent. */
  isOutdated: z.boolean().optional(),
});

export type SongCursor = z.infer<typeof songCursorSchema>;

/** An index is outside the list where there is no such song. */
export interface CursorLocation {
  setList: SetList | undefined;
  previousIndex: number;
  currentIndex: number;
  nextIndex: number;
}

export function locateCursor(
  { setLists = [] }: ControllerDocument,
  { setListId, songId, precedingSongId }: SongCursor
): CursorLocation {
  const setList = setLists.find(({ id }) => id === setListId) ?? setLists[0];
  const findIndex = (searchedId?: string): number =>
    setList?.songs.findIndex(({ id }) => id === searchedId) ?? -1;
  const currentIndex = findIndex(songId);
  if (currentIndex >= 0) {
    return { setList, previousIndex: currentIndex - 1, currentIndex, nextIndex: currentIndex + 1 };
  }
  const previousIndex = findIndex(precedingSongId);
  return { setList, previousIndex, currentIndex, nextIndex: previousIndex + 1 };
}

export function findCurrentSong(
  document: ControllerDocument,
  cursor: SongCursor
): SetListSong | undefined {
  const { setList, currentIndex } = locateCursor(document, cursor);
  return setList?.songs[currentIndex];
}

const listSentFields = (song: SetListSong): unknown[] => [
  song.presetId,
  song.tempoBpm,
  song.events,
];

/** `cursor` after the edit from `previous` to `next`. It is the same object if that changes nothing. */
export function followEdit(
  cursor: SongCursor,
  previous: ControllerDocument,
  next: ControllerDocument
): SongCursor {
  const previousSong = findCurrentSong(previous, cursor);
  if (!previousSong) return cursor;
  const song = findCurrentSong(next, cursor);
  if (song) {
    const isUnchanged = deepEqual(listSentFields(song), listSentFields(previousSong));
    return isUnchanged ? cursor : { ...cursor, isOutdated: true };
  }
  const { setList, previousIndex } = locateCursor(previous, cursor);
  return { setListId: cursor.setListId, precedingSongId: setList?.songs[previousIndex]?.id };
}
