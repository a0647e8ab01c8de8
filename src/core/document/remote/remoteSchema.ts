import { z } from 'zod';

import { channelSchema, dataByteSchema, idSchema, labelSchema } from '@/core/common/fieldSchemas';
import { MAX_EVENTS_PER_MODULE } from '@/core/common/limits';
import { eventFieldsSchema } from '@/core/eventTypes/eventSchema';
import { eventSchema } from '@/core/eventTypes/eventValidation';
import { findHardwareKey } from '@/core/protocols/hardwareKeys';

export const MAX_REMOTE_MAPPINGS = 128;
export const REMOTE_LIMIT_MESSAGE = `A controller can have at most ${MAX_REMOTE_MAPPINGS} remote mappings.`;

/**
 * Which values are a press: the upper half, the lower half, or every change of half, as a latching
 * switch sends. Absent: `low` if the first value after a connection is 0, and otherwise `high`.
 */
const polaritySchema = z.enum(['high', 'low', 'latching']);

/** A `destinationId` may name a destination that has been removed since. */
export const remoteSourceSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['note', 'cc', 'programChange']),
    destinationId: idSchema,
    /** Absent: any channel. */
    channel: channelSchema.optional(),
    number: dataByteSchema,
    polarity: polaritySchema.optional(),
  }),
  z.object({
    type: z.literal('osc'),
    destinationId: idSchema,
    address: labelSchema.regex(/^\//, { error: 'Start the address with "/".' }),
    polarity: polaritySchema.optional(),
  }),
  z.object({
    type: z.literal('key'),
    code: z.string().refine(findHardwareKey, { error: 'Choose a key such as PageDown.' }),
  }),
]);

const remoteMappingSchema = z.object({
  id: idSchema,
  source: remoteSourceSchema,
  events: z.array(eventFieldsSchema).max(MAX_EVENTS_PER_MODULE, {
    error: `A remote mapping can have at most ${MAX_EVENTS_PER_MODULE} actions.`,
  }),
});

export const mappingFormSchema = remoteMappingSchema.extend({
  events: z.array(eventSchema).min(1, { error: 'Add an action.' }),
});

export const remoteMappingListSchema = z
  .array(remoteMappingSchema)
  .max(MAX_REMOTE_MAPPINGS, { error: REMOTE_LIMIT_MESSAGE });

export type PedalPolarity = z.infer<typeof polaritySchema>;
export type RemoteSource = z.infer<typeof remoteSourceSchema>;
export type RemoteMapping = z.infer<typeof remoteMappingSchema>;
