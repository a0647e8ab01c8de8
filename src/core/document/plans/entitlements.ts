import { z } from 'zod';

import { timestampSchema } from '@/core/common/fieldSchemas';
import { includesPlan, type Plan, planSchema } from './features';

export const paidPlanSchema = planSchema.exclude(['essential']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const entitlementSchema = z.object({
  plan: planSchema,
  source: z.enum(['purchase', 'migration']),
  productId: z.string(),
  verifiedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function getHighestPlan(entitlements: readonly Pick<Entitlement, 'plan'>[]): Plan {
  return entitlements.reduce<Plan>(
    (highest, { plan }) => (includesPlan(plan, highest) ? plan : highest),
    'essential'
  );
}

/** Keeps one entitlement per product. An entry of `additions` replaces an existing one. */
export function mergeEntitlements(
  existing: readonly Entitlement[],
  additions: readonly Entitlement[]
): Entitlement[] {
  const entries = [...existing, ...additions].map((entry) => [entry.productId, entry] as const);
  return [...new Map(entries).values()];
}
