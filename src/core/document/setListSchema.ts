import { z } from 'zod';

import { createTextSchema, idSchema, nameSchema } from '@/core/common/fieldSchemas';
import {
  MAX_CUE_LENGTH,
  MAX_EVENTS_PER_MODULE,
  MAX_SET_LIST_COUNT,
  MAX_SONG_KEY_LENGTH,
  MAX_SONGS_PER_SET_LIST,
} from '@/core/common/limits';
import { tempoSchema } from '@/core/common/tempo';
import { eventFieldsSchema } from '@/core/eventTypes/eventSchema';

export const SET_LIST_LIMIT_MESSAGE = `A controller can have at most ${MAX_SET_LIST_COUNT} set lists.`;
export const SONG_LIMIT_MESSAGE = `A set list can have at most ${MAX_SONGS_PER_SET_LIST} songs.`;

/** A song leaves alone what it has no field for. */
export const songSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The musical key, which is only shown. */
  key: createTextSchema(MAX_SONG_KEY_LENGTH).optional(),
  cue: createTextSchema(MAX_CUE_LENGTH).optional(),
  /** Either id may name something that has been deleted since. `listSongProblems` reports that. */
  presetId: idSchema.optional(),
  pageId: idSchema.optional(),
  tempoBpm: tempoSchema.optional(),
  events: z.array(eventFieldsSchema).max(MAX_EVENTS_PER_MODULE, {
    error: `A song can have at most ${MAX_EVENTS_PER_MODULE} events.`,
  }),
});

export const setListSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** In playing order. */
  songs: z.array(songSchema).max(MAX_SONGS_PER_SET_LIST, { error: SONG_LIMIT_MESSAGE }),
});

export const setListArraySchema = z
  .array(setListSchema)
  .max(MAX_SET_LIST_COUNT, { error: SET_LIST_LIMIT_MESSAGE });

export type SetListSong = z.infer<typeof songSchema>;
export type SetList = z.infer<typeof setListSchema>;
