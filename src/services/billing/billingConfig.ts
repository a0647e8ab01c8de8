import { z } from 'zod';

import { paidPlanSchema } from '@/core/document/plans/entitlements';

/** `expo.extra.billing` in app.json. docs/publishing.md describes each key. */
export const billingConfigSchema = z.object({
  productIds: z.record(paidPlanSchema, z.string().min(1)),
  legacyProductIds: z.record(paidPlanSchema, z.array(z.string().min(1))),
  legacyPaidListing: z.object({ plan: paidPlanSchema, lastPaidBuild: z.string() }).optional(),
  legacyAppGroupId: z.string().optional(),
});

export type BillingConfig = z.infer<typeof billingConfigSchema>;
