import { FAKE_PRODUCT_IDS } from '@dev/billing.fake';
import { createDevServices, type DevServices } from '@dev/createDevServices';
import { createFakeStorage } from '@dev/storage.fake';
import { createManualClock, flushPromises } from '@tests/manualClock';
import { startStores } from '@tests/testStores';
import type { Plan } from '@/core/document/plans/features';
import { createPlanStore, STORE_TIMEOUT_MS } from '../planStore';
import { createStorageStore } from '../storageStore';

const LEGACY_DAW_RECEIPT = { productId: 'earlier.daw', plan: 'daw' } as const;

async function launchApp(
  plan: Plan = 'essential',
  storage = createFakeStorage(),
  prepareServices: (services: DevServices) => unknown = () => undefined
) {
  const clock = createManualClock();
  const services = createDevServices({ plan }, { clock, storage });
  prepareServices(services);
  const store = createPlanStore(services, createStorageStore(services));
  await store.getState().load();
  await flushPromises();
  async function advanceTime(durationMs: number) {
    clock.advance(durationMs);
    await flushPromises();
  }
  return { services, billing: services.billing, storage, getState: store.getState, advanceTime };
}

const disconnectStore = ({ billing }: DevServices) => (billing.failure = 'unreachable');

describe('launch', () => {
  test('grants what the account owns without a tap', async () => {
    expect((await launchApp('pro')).getState().plan).toBe('pro');
  });

  test('keeps the stored plan when the store is unreachable', async () => {
    const { storage } = await launchApp('pro');
    expect((await launchApp('essential', storage, disconnectStore)).getState().plan).toBe('pro');
  });

  test('does not wait for a slow store', async () => {
    const { storage } = await launchApp('daw');
    const app = await launchApp('pro', storage, ({ billing }) => (billing.delayMs = 60_000));
    expect(app.getState().plan).toBe('daw');
  });

  test('acknowledges a purchase that completed while the app was closed', async () => {
    const { billing } = await launchApp('daw');
    expect(billing.acknowledgedProductIds).toEqual([FAKE_PRODUCT_IDS.daw]);
  });

  test('ignores a receipt for an unknown product', async () => {
    const app = await launchApp('essential', undefined, ({ billing }) => {
      billing.ownedProductIds = ['other.product'];
    });
    expect(app.getState().entitlements).toEqual([]);
  });
});

describe('purchase', () => {
  test('stores one entitlement for the product', async () => {
    const { getState } = await launchApp();
    await getState().purchasePlan('daw');
    expect(getState().entitlements).toEqual([
      {
        plan: 'daw',
        source: 'purchase',
        productId: FAKE_PRODUCT_IDS.daw,
        verifiedAt: '2027-01-01T00:00:00.000Z',
      },
    ]);
    expect(getState().activity).toEqual({ status: 'purchased', plan: 'daw' });
  });

  test('uses the highest plan', async () => {
    const { getState } = await launchApp('pro');
    await getState().purchasePlan('daw');
    expect(getState().plan).toBe('pro');
  });

  test('acknowledges only after the entitlement is stored', async () => {
    const { getState, billing, storage } = await launchApp();
    storage.remainingWriteCount = 0;
    await getState().purchasePlan('pro');
    await flushPromises();
    expect(billing.acknowledgedProductIds).toEqual([]);

    storage.remainingWriteCount = Infinity;
    await getState().refreshEntitlements();
    await flushPromises();
    expect(billing.acknowledgedProductIds).toEqual([FAKE_PRODUCT_IDS.pro]);
  });

  test('shows no error after a cancel', async () => {
    const { getState, billing } = await launchApp();
    billing.cancelsPurchases = true;
    await getState().purchasePlan('pro');
    expect(getState()).toMatchObject({ plan: 'essential', activity: { status: 'idle' } });
  });

  test.each(['refused', 'unreachable', 'unavailable'] as const)(
    'leaves the plan unchanged when the store is %s',
    async (reason) => {
      const { getState, billing } = await launchApp();
      billing.failure = reason;
      await getState().purchasePlan('pro');
      expect(getState().plan).toBe('essential');
      expect(getState().activity).toEqual({ status: 'purchaseFailed', plan: 'pro', reason });
    }
  );

  test('grants a product that the account already owns', async () => {
    const { getState, billing } = await launchApp();
    billing.ownedProductIds = [FAKE_PRODUCT_IDS.pro];
    await getState().purchasePlan('pro');
    expect(getState()).toMatchObject({ plan: 'pro', activity: { status: 'purchased' } });
  });

  test('grants a pending purchase only once it is approved', async () => {
    const { getState, billing } = await launchApp();
    billing.defersPurchases = true;
    await getState().purchasePlan('pro');
    expect(getState()).toMatchObject({ plan: 'essential', activity: { status: 'pending' } });

    billing.completePurchase(FAKE_PRODUCT_IDS.pro);
    expect(getState()).toMatchObject({ plan: 'pro', activity: { status: 'purchased' } });
  });

  async function startPendingPurchase() {
    const app = await launchApp();
    app.billing.defersPurchases = true;
    await app.getState().purchasePlan('pro');
    await flushPromises();
    return app;
  }

  test.each<[Plan, string]>([
    ['essential', 'pending'],
    ['pro', 'purchased'],
  ])('after a restart on an account with %s, a pending purchase is %s', async (plan, status) => {
    const { storage } = await startPendingPurchase();
    expect((await launchApp(plan, storage)).getState().activity).toEqual({ status, plan: 'pro' });
  });

  test('does not show a dismissed pending purchase after a restart', async () => {
    const { getState, storage } = await startPendingPurchase();
    getState().dismissActivity();
    await flushPromises();
    expect((await launchApp('essential', storage)).getState().activity.status).toBe('idle');
  });

  async function startSlowPurchase() {
    const app = await launchApp();
    app.billing.delayMs = 30_000;
    void app.getState().purchasePlan('pro');
    return app;
  }

  test('times out after 20 s', async () => {
    const { getState, advanceTime } = await startSlowPurchase();
    await advanceTime(19_999);
    expect(getState().activity.status).toBe('purchasing');
    await advanceTime(1);
    expect(getState().activity.status).toBe('timedOut');
  });

  test('accepts a success that arrives after the timeout', async () => {
    const { getState, advanceTime } = await startSlowPurchase();
    await advanceTime(30_000);
    expect(getState()).toMatchObject({ plan: 'pro', activity: { status: 'purchased' } });
  });

  test('keeps the result of a retry when the first attempt fails later', async () => {
    const { getState, billing, advanceTime } = await startSlowPurchase();
    await advanceTime(STORE_TIMEOUT_MS);
    billing.delayMs = 0;
    await getState().purchasePlan('pro');
    await advanceTime(10_000);
    expect(getState().activity.status).toBe('purchased');
  });

  test('survives an ownership query that started before it', async () => {
    const { getState, billing } = await launchApp();
    let answerQuery = () => {};
    billing.getOwnedReceipts = () => new Promise((resolve) => (answerQuery = () => resolve([])));
    const refreshing = getState().refreshEntitlements();
    await getState().purchasePlan('pro');
    answerQuery();
    await refreshing;
    expect(getState().plan).toBe('pro');
  });
});

describe('prices', () => {
  test('come from the store', async () => {
    const { getState } = await launchApp();
    await getState().loadPrices();
    expect(getState().prices).toEqual({ daw: '$14.99', pro: '$29.99' });
  });

  test('fail when the store is unreachable', async () => {
    const { getState } = await launchApp('essential', undefined, disconnectStore);
    await getState().loadPrices();
    expect(getState().priceStatus).toBe('failed');
  });
});

describe('restore', () => {
  test('reports an account without purchases', async () => {
    const { getState } = await launchApp();
    await getState().restorePurchases();
    expect(getState().activity.status).toBe('nothingToRestore');
  });

  test('keeps the plan when it fails', async () => {
    const { getState, services } = await launchApp('pro');
    disconnectStore(services);
    await getState().restorePurchases();
    expect(getState()).toMatchObject({ plan: 'pro', activity: { status: 'restoreFailed' } });
  });

  test('times out', async () => {
    const { getState, billing, advanceTime } = await launchApp();
    billing.delayMs = 60_000;
    void getState().restorePurchases();
    await advanceTime(STORE_TIMEOUT_MS);
    expect(getState().activity.status).toBe('restoreTimedOut');
  });

  test('reports a success that comes after the timeout', async () => {
    const { getState, billing, advanceTime } = await launchApp();
    billing.ownedProductIds = [FAKE_PRODUCT_IDS.pro];
    billing.delayMs = 22_000;
    void getState().restorePurchases();
    billing.delayMs = 0;
    await advanceTime(22_000);
    expect(getState()).toMatchObject({ plan: 'pro', activity: { status: 'restored' } });
  });

  test('withdraws its failure when the plan is granted later', async () => {
    const { getState, billing, services } = await launchApp();
    disconnectStore(services);
    await getState().restorePurchases();
    billing.completePurchase(FAKE_PRODUCT_IDS.pro);
    expect(getState().activity.status).toBe('restored');
  });

  test('checks for earlier purchases again', async () => {
    const { getState, billing } = await launchApp();
    billing.legacyReceipts = [LEGACY_DAW_RECEIPT];
    await getState().restorePurchases();
    expect(getState()).toMatchObject({ plan: 'daw', activity: { status: 'restored' } });
  });
});

describe('migration', () => {
  const addLegacyReceipt = ({ billing }: DevServices) => {
    billing.legacyReceipts = [LEGACY_DAW_RECEIPT];
  };

  test('grants the matching plan on first launch', async () => {
    const { getState } = await launchApp('essential', undefined, addLegacyReceipt);
    expect(getState().entitlements).toMatchObject([{ plan: 'daw', source: 'migration' }]);
  });

  test('does not run again after a completed check', async () => {
    const { storage } = await launchApp();
    const { getState } = await launchApp('essential', storage, addLegacyReceipt);
    expect(getState()).toMatchObject({ plan: 'essential', migrationStatus: 'checked' });
  });

  test('reports a failed check', async () => {
    const { getState } = await launchApp('essential', undefined, disconnectStore);
    expect(getState()).toMatchObject({ migrationStatus: 'failed', migrationCheckedAt: undefined });
  });

  test('runs on the next launch after a failed check', async () => {
    const { storage } = await launchApp('essential', undefined, disconnectStore);
    expect((await launchApp('essential', storage, addLegacyReceipt)).getState().plan).toBe('daw');
  });

  test('keeps the plan after the earlier app is removed', async () => {
    const { storage } = await launchApp('essential', undefined, addLegacyReceipt);
    const { getState } = await launchApp('essential', storage);
    await getState().restorePurchases();
    expect(getState().plan).toBe('daw');
  });
});

test('a refund lowers the plan and deletes no controller', async () => {
  const { services, stores, addController } = await startStores('pro');
  for (let index = 0; index < 6; index++) await addController();
  services.billing.ownedProductIds = [];
  await stores.plan.getState().refreshEntitlements();
  expect(stores.plan.getState().plan).toBe('essential');
  expect(stores.library.getState().entries).toHaveLength(6);
});
