import { z } from 'zod';

import { createIntegerSchema, createTextSchema, idSchema } from '@/core/common/fieldSchemas';
import {
  MAX_DUMP_MESSAGE_COUNT,
  MAX_DUMP_REPLY_COUNT,
  MAX_DUMP_REQUEST_COUNT,
} from '@/core/common/limits';
import { MAX_SYSEX_BYTES } from '@/core/protocols/midi/messages';
import { CHECKSUM_ALGORITHMS } from '@/core/protocols/sysex/checksums';
import { describeHeaderProblem } from '@/core/protocols/sysex/dumpFormat';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';

const MAX_PATTERN_LENGTH = 512;

function createPatternSchema(describeProblem: (text: string) => string | undefined): z.ZodString {
  return createTextSchema(MAX_PATTERN_LENGTH).superRefine((text, context) => {
    const message = describeProblem(text);
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  });
}

function describeRequestProblem(text: string): string | undefined {
  const { template, problem } = parseSysexTemplate(text);
  const hasValue = template?.bytes.some(({ fields }) => fields.length > 0);
  return hasValue ? 'A request has no value. Replace VV with a hex byte.' : problem;
}

/** DumpReplyFormat describes the fields. */
export const dumpReplySchema = z
  .object({
    id: idSchema,
    header: createPatternSchema(describeHeaderProblem),
    dataLength: createIntegerSchema('a length', 1, MAX_SYSEX_BYTES).optional(),
    messageCount: createIntegerSchema('a number of messages', 1, MAX_DUMP_MESSAGE_COUNT).optional(),
    packing: z.literal('7in8').optional(),
    addressLength: createIntegerSchema('an address length', 1, 4).optional(),
    hasByteCount: z.boolean().optional(),
    checksum: z
      .object({
        algorithm: z.enum(CHECKSUM_ALGORITHMS),
        startIndex: createIntegerSchema('a byte', 0, 255),
        addend: createIntegerSchema('a number', 0, 255).optional(),
      })
      .optional(),
  })
  .refine(({ dataLength, addressLength }) => (dataLength ?? addressLength) !== undefined, {
    path: ['dataLength'],
    error: 'Enter how many data bytes the reply has.',
  })
  .refine(
    ({ addressLength, messageCount, packing }) => !addressLength || !(messageCount ?? packing),
    {
      path: ['addressLength'],
      error: 'A reply with an address is one message, and is not packed.',
    }
  );

export const patchDumpSchema = z.object({
  /** Sent one after another, each when the one before it has been answered. */
  requests: z.array(createPatternSchema(describeRequestProblem)).max(MAX_DUMP_REQUEST_COUNT, {
    error: `Use at most ${MAX_DUMP_REQUEST_COUNT} requests.`,
  }),
  replies: z.array(dumpReplySchema).min(1).max(MAX_DUMP_REPLY_COUNT),
});

export type PatchDump = z.infer<typeof patchDumpSchema>;
