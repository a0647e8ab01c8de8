import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { rejectAfterTimeout } from '@/core/common/rejectAfterTimeout';
import { timestampSchema } from '@/core/document/fieldSchemas';
import {
  type Entitlement,
  entitlementSchema,
  getHighestPlan,
  mergeEntitlements,
  type PaidPlan,
  paidPlanSchema,
} from '@/core/document/plans/entitlements';
import { includesPlan, type Plan } from '@/core/document/plans/features';
import type { AppServices } from '@/services/AppServices';
import {
  BillingError,
  type BillingFailure,
  type StoreReceipt,
} from '@/services/billing/BillingService';
import type { StorageState } from './storageStore';

export const STORE_TIMEOUT_MS = 20_000;

/** The latest purchase or restore that the user started. */
export type BillingActivity =
  | { status: 'idle' | 'restoring' | 'restored' | 'nothingToRestore' | 'restoreFailed' }
  | { status: 'purchasing' | 'pending' | 'timedOut' | 'purchased'; plan: PaidPlan }
  | { status: 'purchaseFailed'; plan: PaidPlan; reason: BillingFailure };

export interface PlanState {
  /** The highest plan among `entitlements`. */
  plan: Plan;
  entitlements: Entitlement[];
  prices: Partial<Record<PaidPlan, string>>;
  priceStatus: 'loading' | 'ready' | 'failed';
  activity: BillingActivity;
  migrationStatus: 'checking' | 'checked' | 'failed';
  /** When the check for earlier purchases last completed. */
  migrationCheckedAt: string | undefined;
  /** Reads the stored entitlements, then asks the store without waiting for it. */
  load: () => Promise<void>;
  /** Asks the store what the account owns, silently. A failure changes nothing. */
  refreshEntitlements: () => Promise<void>;
  loadPrices: () => Promise<void>;
  purchasePlan: (plan: PaidPlan) => Promise<void>;
  restorePurchases: () => Promise<void>;
  checkMigration: () => Promise<void>;
  dismissActivity: () => void;
}

const storedPlanSchema = z.object({
  entitlements: z.array(entitlementSchema),
  migrationCheckedAt: timestampSchema.optional(),
});

function getFailureReason(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.reason : 'unreachable';
}

export function createPlanStore(
  { billing, clock, windows }: AppServices,
  storage: StoreApi<StorageState>
): StoreApi<PlanState> {
  const record = storage.getState().openRecord('entitlements', 'your plan', storedPlanSchema);
  const awaitStore = <TResult>(operation: Promise<TResult>): Promise<TResult> =>
    rejectAfterTimeout(clock, STORE_TIMEOUT_MS, operation);
  const findPlan = (productId: string): PaidPlan | undefined =>
    paidPlanSchema.options.find((plan) => billing.productIds[plan] === productId);
  let isLoaded = false;

  return createStore<PlanState>((set, get) => {
    /** Resolves to whether they were stored. */
    async function commitEntitlements(entitlements: Entitlement[]): Promise<boolean> {
      const plan = getHighestPlan(entitlements);
      const { activity, migrationCheckedAt } = get();
      set({ entitlements, plan });
      if ('plan' in activity && includesPlan(plan, activity.plan)) {
        set({ activity: { status: 'purchased', plan: activity.plan } });
      }
      return record.save({ entitlements, migrationCheckedAt });
    }

    async function applyReceipts(
      receipts: readonly StoreReceipt[],
      retained = get().entitlements
    ): Promise<void> {
      const verifiedAt = clock.getTimestamp();
      const granted = receipts.flatMap(({ productId, isPending }): Entitlement[] => {
        const plan = findPlan(productId);
        return plan && !isPending ? [{ plan, source: 'purchase', productId, verifiedAt }] : [];
      });
      if (granted.length === 0 && retained.length === get().entitlements.length) return;
      if (!(await commitEntitlements(mergeEntitlements(retained, granted)))) return;
      // The next refresh repeats an acknowledgement that failed.
      void Promise.allSettled(granted.map(({ productId }) => billing.acknowledge(productId)));
    }

    /** Replaces the purchases that were known before `query`; one made during it stays. */
    async function syncPurchases(query: () => Promise<StoreReceipt[]>): Promise<void> {
      const outdated = get().entitlements.filter(({ source }) => source === 'purchase');
      const receipts = await query();
      const retained = get().entitlements.filter((entitlement) => !outdated.includes(entitlement));
      await applyReceipts(receipts, retained);
    }

    async function migrateReceipts(): Promise<void> {
      const receipts = await billing.getLegacyReceipts();
      const verifiedAt = clock.getTimestamp();
      const granted = receipts.map(({ plan, productId }): Entitlement => ({
        plan,
        source: 'migration',
        productId,
        verifiedAt,
      }));
      set({ migrationStatus: 'checked', migrationCheckedAt: verifiedAt });
      await commitEntitlements(mergeEntitlements(get().entitlements, granted));
    }

    /** Resolves to what the user should see, unless the plan was granted meanwhile. */
    async function requestPlan(plan: PaidPlan): Promise<BillingActivity> {
      try {
        const receipt = await billing.purchase(billing.productIds[plan]);
        await applyReceipts([receipt]);
        return { status: 'pending', plan };
      } catch (error) {
        const reason = getFailureReason(error);
        if (reason === 'cancelled') return { status: 'idle' };
        if (reason === 'alreadyOwned') await get().refreshEntitlements();
        return { status: 'purchaseFailed', plan, reason };
      }
    }

    return {
      plan: 'essential',
      entitlements: [],
      prices: {},
      priceStatus: 'loading',
      activity: { status: 'idle' },
      migrationStatus: 'checked',
      migrationCheckedAt: undefined,

      async load() {
        if (isLoaded) return;
        const { entitlements = [], migrationCheckedAt } = (await record.load()) ?? {};
        isLoaded = true;
        set({ entitlements, migrationCheckedAt, plan: getHighestPlan(entitlements) });
        billing.onReceipt((receipt) => void applyReceipts([receipt]));
        windows.onActiveChange(() => {
          if (windows.isAppActive()) void get().refreshEntitlements();
        });
        void get().refreshEntitlements();
        if (migrationCheckedAt === undefined) void get().checkMigration();
      },

      refreshEntitlements: () => syncPurchases(billing.getOwnedReceipts).catch(() => undefined),

      async loadPrices() {
        set({ priceStatus: 'loading' });
        const products = await awaitStore(billing.getProducts()).catch(() => []);
        const prices = { ...get().prices };
        for (const { productId, displayPrice } of products) {
          const plan = findPlan(productId);
          if (plan) prices[plan] = displayPrice;
        }
        const isComplete = paidPlanSchema.options.every((plan) => prices[plan] !== undefined);
        set({ prices, priceStatus: isComplete ? 'ready' : 'failed' });
      },

      async purchasePlan(plan) {
        if (get().activity.status === 'purchasing') return;
        let activity: BillingActivity = { status: 'purchasing', plan };
        set({ activity });
        // A granted plan, a retry or a restore replaces `activity`, and then takes precedence.
        function advanceActivity(nextActivity: BillingActivity): void {
          if (get().activity !== activity) return;
          activity = nextActivity;
          set({ activity });
        }
        // The timeout cannot close the store's sheet, so the answer still counts after it.
        const cancelTimer = clock.startTimer(
          () => advanceActivity({ status: 'timedOut', plan }),
          STORE_TIMEOUT_MS
        );
        advanceActivity(await requestPlan(plan));
        cancelTimer();
      },

      async restorePurchases() {
        set({ activity: { status: 'restoring' } });
        try {
          await awaitStore(syncPurchases(billing.restore));
        } catch (error) {
          const isCancelled = getFailureReason(error) === 'cancelled';
          set({ activity: { status: isCancelled ? 'idle' : 'restoreFailed' } });
          return;
        }
        await get().checkMigration();
        set({ activity: { status: get().plan === 'essential' ? 'nothingToRestore' : 'restored' } });
      },

      async checkMigration() {
        set({ migrationStatus: 'checking' });
        await awaitStore(migrateReceipts()).catch(() => set({ migrationStatus: 'failed' }));
      },

      dismissActivity: () => set({ activity: { status: 'idle' } }),
    };
  });
}
