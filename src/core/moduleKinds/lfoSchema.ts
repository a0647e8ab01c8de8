import { z } from 'zod';

import { createIntegerSchema } from '@/core/common/fieldSchemas';

function createRangeSchema(min: number, max: number, error: string): z.ZodNumber {
  return z.number({ error }).min(min, { error }).max(max, { error });
}

export const lfoSchema = z.object({
  shape: z.enum(['sine', 'triangle', 'rampUp', 'rampDown', 'square', 'random']),
  /** The distance between its lowest and highest value, in percent of the module's range. */
  depth: createIntegerSchema('a depth', 1, 100),
  rateMode: z.enum(['hertz', 'beats']),
  rateHz: createRangeSchema(0.01, 20, 'Choose a rate from 0.01 to 20 Hz.'),
  /** The length of one cycle in quarter notes of the controller's clock. */
  beatCount: createRangeSchema(0.125, 64, 'Choose a length from 0.125 to 64 beats.'),
  /** XY pad and envelope: the axis that moves. Absent: the first. */
  axisIndex: createIntegerSchema('an axis', 0, 3).optional(),
});

export type Lfo = z.infer<typeof lfoSchema>;
export type LfoShape = Lfo['shape'];

export const DEFAULT_LFO: Lfo = {
  shape: 'sine',
  depth: 50,
  rateMode: 'hertz',
  rateHz: 0.5,
  beatCount: 4,
};
