import type { Unsubscribe } from '@/core/common/listeners';
import type { PaidPlan } from '@/core/document/plans/entitlements';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
}

export interface StoreReceipt {
  productId: string;
  /** Waiting for a parent's approval or a cash payment. It grants nothing yet. */
  isPending: boolean;
}

/** Evidence that the user bought one of the two earlier apps. */
export interface LegacyReceipt {
  productId: string;
  plan: PaidPlan;
}

export type BillingFailure =
  'cancelled' | 'alreadyOwned' | 'unreachable' | 'unavailable' | 'refused';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure, options?: ErrorOptions) {
    super(`store request failed with reason "${reason}"`, options);
    this.reason = reason;
  }
}

/** The App Store or Google Play. Every function rejects when the store gives no valid answer. */
export interface BillingService {
  productIds: Record<PaidPlan, string>;
  /** Omits products that the store does not offer. */
  getProducts: () => Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. Rejects with BillingError. */
  purchase: (productId: string) => Promise<StoreReceipt>;
  /** What the store account owns. It may ask the user to sign in, so only a tap may call it. */
  restore: () => Promise<StoreReceipt[]>;
  /** Like `restore`, but never shows anything. */
  getOwnedReceipts: () => Promise<StoreReceipt[]>;
  /** Resolves to an empty list when there is none, and rejects when the check failed. */
  getLegacyReceipts: () => Promise<LegacyReceipt[]>;
  /** Confirms delivery, and may be repeated. Google Play refunds after three days without it. */
  acknowledge: (productId: string) => Promise<void>;
  /** Reports purchases as they complete, including those approved long after `purchase`. */
  onReceipt: (listener: (receipt: StoreReceipt) => void) => Unsubscribe;
}
