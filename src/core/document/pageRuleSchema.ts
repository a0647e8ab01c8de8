import { z } from 'zod';

import { channelSchema, dataByteSchema, idSchema, labelSchema } from '@/core/common/fieldSchemas';
import { MAX_RULES_PER_PAGE } from '@/core/common/limits';

const midiRuleSchema = z.object({
  kind: z.literal('midi'),
  /** Absent: any destination. */
  destinationId: idSchema.optional(),
  messageType: z.enum(['cc', 'note', 'programChange', 'polyPressure']),
  /** Absent: any channel. */
  channel: channelSchema.optional(),
  number: dataByteSchema,
  /** Absent: any value above 0. A Program Change has none. */
  value: dataByteSchema.optional(),
});

const oscRuleSchema = z.object({
  kind: z.literal('osc'),
  address: labelSchema.regex(/^\//, { error: 'Start the address with "/".' }),
  /** The first argument, ignoring case. Absent: the page's name. */
  text: labelSchema.optional(),
});

const trackRuleSchema = z.object({
  kind: z.literal('track'),
  /** The full name in the DAW. Absent: the page's name. */
  trackName: labelSchema.optional(),
});

export const pageRuleSchema = z.discriminatedUnion('kind', [
  trackRuleSchema,
  midiRuleSchema,
  oscRuleSchema,
]);

export const pageRuleListSchema = z.array(pageRuleSchema).max(MAX_RULES_PER_PAGE, {
  error: `A page can have at most ${MAX_RULES_PER_PAGE} rules.`,
});

export type PageRule = z.infer<typeof pageRuleSchema>;
export type PageRuleOfKind<TKind extends PageRule['kind']> = Extract<PageRule, { kind: TKind }>;
