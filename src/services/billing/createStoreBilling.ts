import Constants from 'expo-constants';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAppTransactionIOS,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { createListeners } from '@/core/common/listeners';
import { readAppGroupString } from '../readAppGroupString';
import { billingConfigSchema } from './billingConfig';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type StoreReceipt,
} from './BillingService';
import { findLegacyReceipts } from './findLegacyReceipts';

const FAILURES_BY_CODE: Partial<Record<ErrorCode, BillingFailure>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [ErrorCode.ConnectionClosed]: 'unreachable',
  [ErrorCode.InitConnection]: 'unreachable',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.NotPrepared]: 'unreachable',
  [ErrorCode.RemoteError]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
  [ErrorCode.BillingUnavailable]: 'unavailable',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
};

function getErrorCode(error: unknown): ErrorCode {
  return (error as { code?: ErrorCode } | undefined)?.code ?? ErrorCode.Unknown;
}

function toBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  return new BillingError(FAILURES_BY_CODE[getErrorCode(error)] ?? 'refused', { cause: error });
}

/** Connects before every request: Play's connection can drop, and connecting again is a no-op. */
async function callStore<TResult>(request: () => Promise<TResult>): Promise<TResult> {
  try {
    if (!(await initConnection())) throw new BillingError('unavailable');
    return await request();
  } catch (error) {
    throw toBillingError(error);
  }
}

async function getOriginalBuild(): Promise<string | undefined> {
  if (Platform.OS !== 'ios') return undefined;
  const transaction = await callStore(getAppTransactionIOS);
  // The sandbox and TestFlight report build "1.0" for every account.
  const isProduction = transaction?.environment.toLowerCase() === 'production';
  return isProduction ? transaction.originalAppVersion : undefined;
}

/** StoreKit 2 and Play Billing, through expo-iap. */
export function createStoreBilling(
  config = billingConfigSchema.parse(Constants.expoConfig?.extra?.billing)
): BillingService {
  const unfinishedPurchases = new Map<string, Purchase>();
  const receiptListeners = createListeners<[StoreReceipt]>();

  /** Drops revoked purchases, and caches those that `acknowledge` has to finish. */
  function readReceipts(purchases: readonly Purchase[]): StoreReceipt[] {
    return purchases.flatMap((purchase) => {
      const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
      if (isRevoked || purchase.purchaseState === 'unknown') return [];
      const isPending = purchase.purchaseState === 'pending';
      const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
      if (!isPending && !isFinished) unfinishedPurchases.set(purchase.productId, purchase);
      return [{ productId: purchase.productId, isPending }];
    });
  }

  const getOwnedReceipts = async (): Promise<StoreReceipt[]> =>
    readReceipts(await callStore(getAvailablePurchases));

  /** The outcome arrives as an event, as the request's own result, or as both. */
  function requestReceipt(productId: string): Promise<StoreReceipt> {
    let removeListeners: () => void;
    return new Promise<StoreReceipt>((resolve, reject) => {
      function handleReceipt(receipt: StoreReceipt): void {
        if (receipt.productId === productId) resolve(receipt);
      }
      function handleError(error: unknown): void {
        const code = getErrorCode(error);
        const isPending = code === ErrorCode.DeferredPayment || code === ErrorCode.Pending;
        if (isPending) resolve({ productId, isPending });
        else reject(toBillingError(error));
      }
      const unsubscribe = receiptListeners.subscribe(handleReceipt);
      const errorSubscription = purchaseErrorListener(handleError);
      removeListeners = () => {
        unsubscribe();
        errorSubscription.remove();
      };
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).then((result) => readReceipts([result ?? []].flat()).forEach(handleReceipt), handleError);
    }).finally(() => removeListeners());
  }

  // StoreKit delivers approved and unfinished purchases from launch, so this never unsubscribes.
  purchaseUpdatedListener((purchase) => {
    for (const receipt of readReceipts([purchase])) receiptListeners.emit(receipt);
  });

  return {
    productIds: config.productIds,
    getOwnedReceipts,
    onReceipt: receiptListeners.subscribe,
    purchase: (productId) => callStore(() => requestReceipt(productId)),

    async getProducts() {
      const skus = Object.values(config.productIds);
      const products = await callStore(() => fetchProducts({ skus, type: 'in-app' }));
      return (products ?? []).map(({ id, displayPrice }) => ({ productId: id, displayPrice }));
    },

    async restore() {
      await callStore(restorePurchases);
      return getOwnedReceipts();
    },

    getLegacyReceipts: () =>
      findLegacyReceipts(config, { getOwnedReceipts, getOriginalBuild, readAppGroupString }),

    async acknowledge(productId) {
      const purchase = unfinishedPurchases.get(productId);
      if (!purchase) return;
      await callStore(() => finishTransaction({ purchase, isConsumable: false }));
      unfinishedPurchases.delete(productId);
    },
  };
}
