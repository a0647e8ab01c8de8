import { paidPlanSchema } from '@/core/document/plans/entitlements';
import type { BillingConfig } from './billingConfig';
import type { LegacyReceipt, StoreReceipt } from './BillingService';

/** The places that can hold evidence of an earlier purchase. The last two exist on iOS only. */
export interface LegacySources {
  getOwnedReceipts: () => Promise<StoreReceipt[]>;
  /** The build number that the account first downloaded. Undefined outside production. */
  getOriginalBuild: () => Promise<string | undefined>;
  readAppGroupString: (appGroupId: string, key: string) => string | undefined;
}

/** Compares dot-separated build numbers numerically, so "9.2" precedes "10". */
function compareBuilds(first: string, second: string): number {
  const firstParts = first.split('.').map(Number);
  const secondParts = second.split('.').map(Number);
  for (let index = 0; index < Math.max(firstParts.length, secondParts.length); index++) {
    const difference = (firstParts[index] ?? 0) - (secondParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

async function findLegacyProducts(
  { legacyProductIds }: BillingConfig,
  sources: LegacySources
): Promise<LegacyReceipt[]> {
  const candidates = paidPlanSchema.options.flatMap((plan) =>
    legacyProductIds[plan].map((productId) => ({ productId, plan }))
  );
  if (candidates.length === 0) return [];
  const receipts = await sources.getOwnedReceipts();
  return candidates.filter(({ productId }) =>
    receipts.some((receipt) => receipt.productId === productId && !receipt.isPending)
  );
}

async function findPaidDownload(
  { legacyPaidListing }: BillingConfig,
  sources: LegacySources
): Promise<LegacyReceipt[]> {
  if (!legacyPaidListing) return [];
  const build = await sources.getOriginalBuild();
  const wasPaid = build !== undefined && compareBuilds(build, legacyPaidListing.lastPaidBuild) <= 0;
  return wasPaid ? [{ productId: 'paid-download', plan: legacyPaidListing.plan }] : [];
}

function findAppGroupRecords(
  { legacyAppGroupId }: BillingConfig,
  sources: LegacySources
): LegacyReceipt[] {
  if (legacyAppGroupId === undefined) return [];
  return paidPlanSchema.options.flatMap((plan) => {
    const productId = sources.readAppGroupString(legacyAppGroupId, `legacyPurchase.${plan}`);
    return productId ? [{ productId, plan }] : [];
  });
}

/** Runs every configured check. Rejects when a check failed and no other one found a receipt. */
export async function findLegacyReceipts(
  config: BillingConfig,
  sources: LegacySources
): Promise<LegacyReceipt[]> {
  const checks = [findLegacyProducts, findPaidDownload, findAppGroupRecords];
  const results = await Promise.allSettled(checks.map(async (check) => check(config, sources)));
  const receipts = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure && receipts.length === 0) {
    throw new Error('a legacy receipt check failed', { cause: failure.reason });
  }
  return receipts;
}
