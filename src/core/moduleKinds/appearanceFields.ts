import { z } from 'zod';

import { createTextSchema } from '@/core/common/fieldSchemas';
import { isOscPattern } from '@/core/protocols/osc/oscAddress';

/** A Material Design Icons name, such as `content-cut`. A name outside the set draws nothing. */
export const iconSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,64}$/, { error: 'Choose an icon from the list.' });

const addressSchema = createTextSchema(512)
  .regex(/^\//, { error: 'Start the address with "/".' })
  .refine((address) => !isOscPattern(address), { error: 'Enter an address without wildcards.' });

/** The OSC address at which a host sets each property. */
export const hostAddressesSchema = z.object({
  label: addressSchema.optional(),
  color: addressSchema.optional(),
  visible: addressSchema.optional(),
});

export type HostAddresses = z.infer<typeof hostAddressesSchema>;
