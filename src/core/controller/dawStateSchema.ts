import { z } from 'zod';

import { colorSchema, labelSchema } from './fieldSchemas';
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

export const dawStateSchema = z.object({
  customButtons: z.record(z.string(), customButtonSchema),
});

export type DawTemplateId = z.infer<typeof dawTemplateIdSchema>;
export type DawState = z.infer<typeof dawStateSchema>;

export function createDawState(): DawState {
  return { customButtons: {} };
}
