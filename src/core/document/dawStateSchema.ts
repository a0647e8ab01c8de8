import { z } from 'zod';

import { isButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { MACKIE_MODELS } from '@/core/protocols/mackie/protocol';
import { colorSchema, labelSchema } from '@/core/common/fieldSchemas';
import { eventListSchema } from '@/core/moduleKinds/moduleSchema';

export const dawTemplateIdSchema = z.enum([
  'generic',
  'logic',
  'live',
  'cubase',
  'reaper',
  'ardour',
  'proTools',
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

const buttonIdSchema = z
  .string()
  .refine((text): boolean => isButtonId(text), { error: 'Choose a button that the surface has.' });

export const dawStateSchema = z.object({
  customButtons: z.record(buttonIdSchema, customButtonSchema),
  /** Absent: the template's model. */
  model: mackieModelSchema.optional(),
  /** Eight more strips for another surface, without a master section. */
  isExtender: z.boolean().optional(),
  /** With 16 strips: the destination `extender` has strips 1 to 8 instead of 9 to 16. */
  isSecondUnitLeft: z.boolean().optional(),
});

export type DawTemplateId = z.infer<typeof dawTemplateIdSchema>;
export type CustomButton = z.infer<typeof customButtonSchema>;
export type DawState = z.infer<typeof dawStateSchema>;

export function createDawState(): DawState {
  return { customButtons: {} };
}
