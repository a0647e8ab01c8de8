import type { BillingConfig } from '../billingConfig';
import { findLegacyReceipts, type LegacySources } from '../findLegacyReceipts';

function findReceipts(config: Partial<BillingConfig>, sources: Partial<LegacySources> = {}) {
  return findLegacyReceipts(
    { productIds: { daw: 'daw', pro: 'pro' }, legacyProductIds: { daw: [], pro: [] }, ...config },
    {
      getOwnedReceipts: () => Promise.reject(new Error('offline')),
      getOriginalBuild: () => Promise.reject(new Error('offline')),
      readAppGroupString: () => undefined,
      ...sources,
    }
  );
}

const legacyProductIds = { daw: ['old.daw'], pro: ['old.modular'] };
const readAppGroupString = (_appGroupId: string, key: string) =>
  key === 'legacyPurchase.daw' ? 'old.daw' : undefined;

test('asks no source when nothing is configured', async () => {
  expect(await findReceipts({})).toEqual([]);
});

test('maps a paid legacy product to its plan and skips a pending one', async () => {
  const getOwnedReceipts = async () => [
    { productId: 'old.modular', isPending: false },
    { productId: 'old.daw', isPending: true },
  ];
  expect(await findReceipts({ legacyProductIds }, { getOwnedReceipts })).toEqual([
    { productId: 'old.modular', plan: 'pro' },
  ]);
});

test.each([
  ['9.12', 1],
  ['10.2', 1],
  ['10.2.0', 1],
  ['10.10', 0],
  ['100', 0],
  ['beta', 0],
  [undefined, 0],
])('original build %s gives %i receipts when 10.2 was the last paid one', async (build, count) => {
  const receipts = await findReceipts(
    { legacyPaidListing: { plan: 'pro', lastPaidBuild: '10.2' } },
    { getOriginalBuild: async () => build }
  );
  expect(receipts).toHaveLength(count);
});

test('rejects when a check fails and nothing was found', async () => {
  await expect(findReceipts({ legacyProductIds })).rejects.toThrow('check failed');
});

test('returns an app group record although another check failed', async () => {
  const config = { legacyProductIds, legacyAppGroupId: 'group.shared' };
  expect(await findReceipts(config, { readAppGroupString })).toEqual([
    { productId: 'old.daw', plan: 'daw' },
  ]);
});
