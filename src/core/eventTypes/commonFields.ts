import { z } from 'zod';

import { type FieldProblem, listProblemAt } from '@/core/common/fieldProblems';
import {
  channelSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  numberSchema,
} from '@/core/common/fieldSchemas';
import { MAX_EVENT_DELAY_MS, MAX_LABEL_LENGTH } from '@/core/common/limits';
import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';

const eventTriggerSchema = z.enum([
  'change',
  'press',
  'release',
  'axisX',
  'axisY',
  'attackStage',
  'decayStage',
  'sustainStage',
  'releaseStage',
]);

/** Where a patch dump of the event's destination has the event's value. */
const dumpFieldSchema = z.object({
  /** Absent: the first reply. */
  replyId: idSchema.optional(),
  /** Into the unpacked data, or the address in a reply that has one. */
  offset: createIntegerSchema('a position', 0, 128 ** 4 - 1),
  /** A byte pattern such as `{v:7-13} VV`. Absent: one whole byte. */
  pattern: createTextSchema(512).optional(),
  /** The field is an ASCII text of this length, for a display. */
  textLength: createIntegerSchema('a length', 1, MAX_LABEL_LENGTH).optional(),
});

/** The fields of every event type. */
export const commonFieldsSchema = z.object({
  id: idSchema,
  trigger: eventTriggerSchema,
  /** Absent: the controller's first destination of the event's protocol. */
  destinationId: idSchema.optional(),
  valueMode: z.enum(['direct', 'fixed']),
  fixedValue: numberSchema.optional(),
  /** The output range. Absent: the module's range. Fractional only for OSC. */
  min: numberSchema.optional(),
  max: numberSchema.optional(),
  /** Absent: linear. */
  curve: z.enum(['linear', 'exponential', 'logarithmic']).optional(),
  isInverted: z.boolean().optional(),
  delayMs: createIntegerSchema('a delay', 0, MAX_EVENT_DELAY_MS).optional(),
  dumpField: dumpFieldSchema.optional(),
  sends: z.boolean(),
  receives: z.boolean(),
});

/** The fields of every MIDI channel message. */
export const channelFieldsSchema = commonFieldsSchema.extend({
  /** Absent: the `baseChannel` of the destination. */
  channel: channelSchema.optional(),
});

export type CommonEventFields = z.infer<typeof commonFieldsSchema>;
export type DumpField = z.infer<typeof dumpFieldSchema>;
export type EventTrigger = z.infer<typeof eventTriggerSchema>;

function describeNumberRange(subject: string): string {
  return `Choose ${subject} from 0 to ${MAX_7_BIT}.`;
}

/**
 * A controller or note number. A draft can hold one above 127, which listNumberProblems reports.
 * `subject` completes the sentence "Choose …", as in "a note".
 */
export function createNumberSchema(subject: string): z.ZodNumber {
  const error = describeNumberRange(subject);
  return z.number({ error }).int({ error }).min(0, { error }).max(MAX_14_BIT, { error });
}

export function listNumberProblems(number: number, subject: string): FieldProblem[] {
  return listProblemAt(['number'], number > MAX_7_BIT && describeNumberRange(subject));
}
