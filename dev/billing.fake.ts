import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { Plan } from '@/core/document/plans/features';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type LegacyReceipt,
  type StoreReceipt,
} from '@/services/billing/BillingService';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export const FAKE_PRODUCT_IDS = { daw: 'app.faderloom.daw', pro: 'app.faderloom.pro' };

const FAKE_PRODUCTS = [
  { productId: FAKE_PRODUCT_IDS.daw, displayPrice: '$14.99' },
  { productId: FAKE_PRODUCT_IDS.pro, displayPrice: '$29.99' },
];

const ACCOUNT_KEY = 'dev/storeAccount';

export interface FakeBilling extends BillingService {
  /** Remove an id to simulate a refund. */
  ownedProductIds: string[];
  legacyReceipts: LegacyReceipt[];
  acknowledgedProductIds: string[];
  /** Delays every answer. */
  delayMs: number;
  /** Makes every request reject. */
  failure: BillingFailure | undefined;
  /** The user dismisses the payment sheet. */
  cancelsPurchases: boolean;
  /** Purchases stay pending until `completePurchase`. */
  defersPurchases: boolean;
  /** Completes a purchase outside the payment sheet, as a parent's approval does. */
  completePurchase: (productId: string) => void;
}

/**
 * A store account that owns `ownedPlan`. Without `ownedPlan` it owns what was last bought with
 * the same `accountStorage`, so a test purchase survives a reload as a real one does.
 */
export function createFakeBilling(
  clock: Clock,
  ownedPlan?: Plan,
  accountStorage?: KeyValueStorage
): FakeBilling {
  const receiptListeners = createListeners<[StoreReceipt]>();

  async function loadAccount(): Promise<void> {
    if (ownedPlan !== undefined || !accountStorage) return;
    const [text] = await accountStorage.readValues([ACCOUNT_KEY]);
    if (text) billing.ownedProductIds = text.split(',');
  }
  // A fault injected into the device's storage must not become a failure of the store.
  const ignoreStorageFault = (): void => undefined;
  const accountLoading = loadAccount().catch(ignoreStorageFault);

  async function simulateRequest(): Promise<void> {
    const { delayMs, failure } = billing;
    if (delayMs > 0) await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
    await accountLoading;
    if (failure) throw new BillingError(failure);
  }

  async function getOwnedReceipts(): Promise<StoreReceipt[]> {
    await simulateRequest();
    return billing.ownedProductIds.map((productId) => ({ productId, isPending: false }));
  }

  const billing: FakeBilling = {
    productIds: FAKE_PRODUCT_IDS,
    ownedProductIds: ownedPlan && ownedPlan !== 'essential' ? [FAKE_PRODUCT_IDS[ownedPlan]] : [],
    legacyReceipts: [],
    acknowledgedProductIds: [],
    delayMs: 0,
    failure: undefined,
    cancelsPurchases: false,
    defersPurchases: false,
    getOwnedReceipts,
    restore: getOwnedReceipts,
    onReceipt: receiptListeners.subscribe,
    getProducts: () => simulateRequest().then(() => FAKE_PRODUCTS),
    getLegacyReceipts: () => simulateRequest().then(() => billing.legacyReceipts),

    async purchase(productId) {
      await simulateRequest();
      if (billing.cancelsPurchases) throw new BillingError('cancelled');
      if (billing.ownedProductIds.includes(productId)) throw new BillingError('alreadyOwned');
      if (!billing.defersPurchases) billing.completePurchase(productId);
      return { productId, isPending: billing.defersPurchases };
    },

    completePurchase(productId) {
      billing.ownedProductIds = [...billing.ownedProductIds, productId];
      accountStorage
        ?.writeValue(ACCOUNT_KEY, billing.ownedProductIds.join(','))
        .catch(ignoreStorageFault);
      receiptListeners.emit({ productId, isPending: false });
    },

    async acknowledge(productId) {
      await simulateRequest();
      billing.acknowledgedProductIds = [...new Set([...billing.acknowledgedProductIds, productId])];
    },
  };
  return billing;
}
