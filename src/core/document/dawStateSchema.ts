import { z } from 'zod';

import { MACKIE_MODELS } from '@/core/protocols/mackie/protocol';
import { colorSchema, labelSchema } from '@/core/common/fieldSchemas';
import { eventListSchema } from './moduleSchema';

export const dawTemplateIdSchema = z.enum([
  'generic',
  'logic',
  'live',
  'cubase',
  'reaper',
  'ardour',
  'cakewalk',
  'luna',
  'studioOne',
  'digitalPerformer',
  'reason',
  'vegas',
  'waveform',
  'bitwig',
  'flStudio',
  'audition',
  'premiere',
  'resolve',
]);

export const customButtonSchema = z.object({
  label: labelSchema,
  color: colorSchema,
  events: eventListSchema,
});

/** Which product the surface identifies as: SysEx header byte 14 or 10. */
export const mackieModelSchema = z.enum(MACKIE_MODELS);

/** The decimal note number of a Mackie Control button, 0..101. */
const buttonIdSchema = z.string().regex(/^(\d|[1-9]\d|10[01])$/, {
  error: 'Choose a button from 0 to 101.',
});

export const dawStateSchema = z.object({
  customButtons: z.record(buttonIdSchema, customButtonSchema),
  /** Absent: the template's model. */
  model: mackieModelSchema.optional(),
  /** Eight more strips for another surface, without a master section. */
  isExtender: z.boolean().optional(),
});

export type DawTemplateId = z.infer<typeof dawTemplateIdSchema>;
export type CustomButton = z.infer<typeof customButtonSchema>;
export type DawState = z.infer<typeof dawStateSchema>;

export function createDawState(): DawState {
  return { customButtons: {} };
}
