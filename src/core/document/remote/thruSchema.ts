import { z } from 'zod';

import { channelSchema, createIntegerSchema, idSchema } from '@/core/common/fieldSchemas';

export const MAX_THRU_ZONES = 16;
export const THRU_LIMIT_MESSAGE = `A device can have at most ${MAX_THRU_ZONES} thru zones.`;

const noteSchema = createIntegerSchema('a note', 0, 127);

/** Passes the input of the destination that owns it to another. Zones may overlap. */
export const thruZoneSchema = z
  .object({
    /** A MIDI destination. It may have been removed since. */
    targetId: idSchema,
    /** Absent: the target's `baseChannel`. */
    channel: channelSchema.optional(),
    /** The range of incoming notes, inclusive. */
    lowestNote: noteSchema,
    highestNote: noteSchema,
    transposeSemitones: createIntegerSchema('a number of semitones', -48, 48).optional(),
  })
  .refine(({ lowestNote, highestNote }) => lowestNote <= highestNote, {
    path: ['highestNote'],
    error: 'The lowest key cannot be above the highest.',
  });

export const thruZoneListSchema = z
  .array(thruZoneSchema)
  .max(MAX_THRU_ZONES, { error: THRU_LIMIT_MESSAGE });

export type ThruZone = z.infer<typeof thruZoneSchema>;
