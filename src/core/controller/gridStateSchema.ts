import { z } from 'zod';

import { colorSchema, createIntegerSchema, createTextSchema, idSchema } from './fieldSchemas';

export const billboardMessageSchema = z.object({
  id: idSchema,
  text: createTextSchema(256),
  speed: createIntegerSchema('a speed', 1, 7),
  color: colorSchema,
  loop: z.boolean(),
});

export const gridStateSchema = z.object({
  billboardMessages: z.array(billboardMessageSchema),
});

export type GridState = z.infer<typeof gridStateSchema>;

export function createGridState(): GridState {
  return { billboardMessages: [] };
}
