import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';

import { flushPromises } from '@tests/manualClock';
import { createStoreBilling } from '../createStoreBilling';

// Only the native module is replaced, so the adapter runs against expo-iap's own JavaScript.
const mockListeners = new Map<string, Set<(payload: unknown) => void>>();
const mockNativeModule = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  consumePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(),
  addListener(name: string, listener: (payload: unknown) => void) {
    const listeners = mockListeners.get(name) ?? new Set();
    mockListeners.set(name, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  },
};

jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
  };
});

const isIos = Platform.OS === 'ios';
let transactionCount = 0;

function createPurchase(overrides: object = {}) {
  const id = String(++transactionCount);
  return {
    id,
    transactionId: id,
    productId: 'pro',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    store: isIos ? 'apple' : 'google',
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: 1,
    ...overrides,
  };
}

function emitEvent(name: string, payload: unknown) {
  for (const listener of mockListeners.get(name) ?? []) listener(payload);
}

const createBilling = () =>
  createStoreBilling({
    productIds: { daw: 'daw', pro: 'pro' },
    legacyProductIds: { daw: [], pro: [] },
  });

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
  mockNativeModule.initConnection.mockResolvedValue(true);
  mockNativeModule.requestPurchase.mockResolvedValue(isIos ? null : []);
  mockNativeModule.syncIOS.mockResolvedValue(true);
});

test('returns the prices that the store formats', async () => {
  const product = { id: 'pro', displayPrice: '29,99 €', platform: Platform.OS };
  mockNativeModule.fetchProducts.mockResolvedValue([product]);
  expect(await createBilling().getProducts()).toEqual([
    { productId: 'pro', displayPrice: '29,99 €' },
  ]);
});

test('resolves a purchase from the update event', async () => {
  const purchasing = createBilling().purchase('pro');
  await flushPromises();
  emitEvent('purchase-updated', createPurchase());
  expect(await purchasing).toEqual({ productId: 'pro', isPending: false });
});

test('resolves a purchase from the result of the request', async () => {
  mockNativeModule.requestPurchase.mockResolvedValue(isIos ? createPurchase() : [createPurchase()]);
  expect(await createBilling().purchase('pro')).toEqual({ productId: 'pro', isPending: false });
});

test('treats a deferred payment as pending', async () => {
  mockNativeModule.requestPurchase.mockRejectedValue({ code: ErrorCode.DeferredPayment });
  expect(await createBilling().purchase('pro')).toEqual({ productId: 'pro', isPending: true });
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.ItemUnavailable, 'unavailable'],
  [ErrorCode.PurchaseError, 'refused'],
])('maps the error event %s to %s', async (code, reason) => {
  const purchasing = createBilling().purchase('pro');
  await flushPromises();
  emitEvent('purchase-error', { code, message: code });
  await expect(purchasing).rejects.toMatchObject({ reason });
});

test('acknowledges a purchase once and never consumes it', async () => {
  mockNativeModule.getAvailableItems.mockResolvedValue([createPurchase()]);
  const billing = createBilling();
  await billing.restore();
  await billing.acknowledge('pro');
  await billing.acknowledge('pro');
  const { finishTransaction, acknowledgePurchaseAndroid } = mockNativeModule;
  expect((isIos ? finishTransaction : acknowledgePurchaseAndroid).mock.calls).toEqual([
    isIos ? [expect.objectContaining({ productId: 'pro' }), false] : ['token'],
  ]);
});

test('omits a revoked purchase', async () => {
  mockNativeModule.getAvailableItems.mockResolvedValue([createPurchase({ revocationDateIOS: 2 })]);
  expect(await createBilling().getOwnedReceipts()).toEqual([]);
});

test('rejects an ownership query when the store does not connect', async () => {
  mockNativeModule.initConnection.mockResolvedValue(false);
  await expect(createBilling().getOwnedReceipts()).rejects.toMatchObject({ reason: 'unavailable' });
});
