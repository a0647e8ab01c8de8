import { z } from 'zod';

import {
  type FieldProblem,
  listProblemAt,
  prefixProblems,
  reportProblems,
} from '@/core/common/fieldProblems';
import { selectsSong } from '@/core/eventTypes/actions/actionDefinitions';
import type { ControlEvent, EventTrigger } from '@/core/eventTypes/eventSchema';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import { listDuplicateProblems } from './moduleValidation';
import { type SetList, type SetListSong, songSchema } from '../setListSchema';

/** Selecting a song is a press that has no release. */
export const SONG_TRIGGERS: readonly EventTrigger[] = ['press'];

/** For the user: why a song cannot have `event`. */
export function findSongEventProblem({ action, trigger }: ControlEvent): string | undefined {
  if (action && selectsSong(action)) return 'A song cannot select a song, because that could loop.';
  return SONG_TRIGGERS.includes(trigger) ? undefined : 'The events of a song are sent on press.';
}

function listSongEventProblems({ events }: SetListSong): FieldProblem[] {
  return events.flatMap((event, index) =>
    prefixProblems(
      ['events', index],
      [...listProblemAt([], findSongEventProblem(event)), ...listEventProblems(event)]
    )
  );
}

/** Trims the texts of a form, in which a blank text stands for an absent field. */
export const songFormSchema = z.preprocess(
  (fields: SetListSong) =>
    Object.fromEntries(
      Object.entries(fields)
        .map(([name, value]): [string, unknown] => [
          name,
          typeof value === 'string' ? value.trim() : value,
        ])
        .filter(([name, value]) => value !== undefined && (value !== '' || name === 'name'))
    ),
  songSchema.superRefine((song, context) => reportProblems(context, listSongEventProblems(song)))
);

/** Yields the problems of one set list at a time. Paths start at the document. */
export function* checkSetLists(setLists: readonly SetList[]): Generator<FieldProblem[]> {
  const duplicates = listDuplicateProblems(setLists, 'id', 'Another set list has this id.');
  yield prefixProblems(['setLists'], duplicates);
  const seenIds = new Set<string>();
  for (const [setListIndex, { songs }] of setLists.entries()) {
    yield songs.flatMap((song, songIndex) => {
      const isDuplicate = seenIds.has(song.id);
      seenIds.add(song.id);
      return prefixProblems(
        ['setLists', setListIndex, 'songs', songIndex],
        [
          ...listProblemAt(['id'], isDuplicate && 'Another song has this id.'),
          ...listSongEventProblems(song),
        ]
      );
    });
  }
}
