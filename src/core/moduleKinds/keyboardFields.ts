import { z } from 'zod';

import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { SCALES } from '@/core/common/scales';
import { MAX_MEMBER_COUNT } from '@/core/protocols/midi/mpe';

export const scaleLockSchema = z.object({
  /** A pitch class: 0 is C. */
  root: createIntegerSchema('a root', 0, 11),
  scaleIndex: createIntegerSchema('a scale', 0, SCALES.length - 1),
});

export const mpeSchema = z.object({
  zone: z.enum(['lower', 'upper']),
  memberCount: createIntegerSchema('a channel count', 1, MAX_MEMBER_COUNT),
  bendRange: createIntegerSchema('a bend range', 1, 96),
  roundsPitch: z.boolean(),
});

export const slidePressureSchema = z.enum(['channel', 'polyphonic']);

export type MpeSettings = z.infer<typeof mpeSchema>;
export type SlidePressure = z.infer<typeof slidePressureSchema>;

export const DEFAULT_MPE: MpeSettings = {
  zone: 'lower',
  memberCount: MAX_MEMBER_COUNT,
  bendRange: 48,
  roundsPitch: false,
};
