import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { rejectAfterTimeout } from '@/core/common/rejectAfterTimeout';
import { timestampSchema } from '@/core/common/fieldSchemas';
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
  | { status: 'idle' | 'restoring' | 'restoreTimedOut' }
  | { status: 'restored' | 'nothingToRestore' | 'restoreFailed' }
  | { status: 'purchasing' | 'pending' | 'timedOut' | 'purchased'; plan: PaidPlan }
  | { status: 'purchaseFailed'; plan: PaidPlan; reason: BillingFailure };

/** These say that the plan is unchanged, which a late answer of the store can make untrue. */
const UNRESTORED_STATUSES: readonly BillingActivity['status'][] = [
  'nothingToRestore',
  'restoreFailed',
];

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
  /** A purchase that waits for approval. The App Store does not report it after a restart. */
  pendingPlan: paidPlanSchema.optional(),
});

function getPendingPlan(activity: BillingActivity): PaidPlan | undefined {
  return activity.status === 'pending' ? activity.plan : undefined;
}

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
    function saveRecord(): Promise<boolean> {
      const { entitlements, migrationCheckedAt, activity } = get();
      return record.save({
        entitlements,
        migrationCheckedAt,
        pendingPlan: getPendingPlan(activity),
      });
    }

    function setActivity(activity: BillingActivity): void {
      const hasPendingPlanChanged = getPendingPlan(activity) !== getPendingPlan(get().activity);
      set({ activity });
      if (hasPendingPlanChanged) void saveRecord();
    }

    /** Shows `timedOut` when `request` is slow. Nothing can cancel it, so its result still counts. */
    async function runActivity(
      started: BillingActivity,
      timedOut: BillingActivity,
      request: () => Promise<BillingActivity>
    ): Promise<void> {
      // A granted plan or a later request replaces the activity, and then takes precedence.
      const isCurrent = (): boolean => [started, timedOut].includes(get().activity);
      setActivity(started);
      const cancelTimer = clock.startTimer(() => {
        if (isCurrent()) setActivity(timedOut);
      }, STORE_TIMEOUT_MS);
      const result = await request();
      cancelTimer();
      if (isCurrent()) setActivity(result);
    }

    /** Resolves to whether they were stored. */
    async function commitEntitlements(entitlements: Entitlement[]): Promise<boolean> {
      const plan = getHighestPlan(entitlements);
      const { activity, plan: previousPlan } = get();
      set({ entitlements, plan });
      if ('plan' in activity && includesPlan(plan, activity.plan)) {
        set({ activity: { status: 'purchased', plan: activity.plan } });
      } else if (
        UNRESTORED_STATUSES.includes(activity.status) &&
        !includesPlan(previousPlan, plan)
      ) {
        set({ activity: { status: 'restored' } });
      }
      return saveRecord();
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

    async function requestRestore(): Promise<BillingActivity> {
      try {
        await syncPurchases(billing.restore);
      } catch (error) {
        return { status: getFailureReason(error) === 'cancelled' ? 'idle' : 'restoreFailed' };
      }
      await get().checkMigration();
      return { status: get().plan === 'essential' ? 'nothingToRestore' : 'restored' };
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
        const { entitlements = [], migrationCheckedAt, pendingPlan } = (await record.load()) ?? {};
        isLoaded = true;
        set({ entitlements, migrationCheckedAt, plan: getHighestPlan(entitlements) });
        if (pendingPlan) set({ activity: { status: 'pending', plan: pendingPlan } });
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
        await runActivity({ status: 'purchasing', plan }, { status: 'timedOut', plan }, () =>
          requestPlan(plan)
        );
      },

      restorePurchases: () =>
        runActivity({ status: 'restoring' }, { status: 'restoreTimedOut' }, requestRestore),

      async checkMigration() {
        set({ migrationStatus: 'checking' });
        await awaitStore(migrateReceipts()).catch(() => set({ migrationStatus: 'failed' }));
      },

      dismissActivity: () => setActivity({ status: 'idle' }),
    };
  });
}
