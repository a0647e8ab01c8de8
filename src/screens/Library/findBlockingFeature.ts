import {
  type Feature,
  FEATURES,
  listLockedFeatures,
  type Plan,
} from '@/core/document/plans/features';
import type { LibraryEntry } from '@/stores/libraryEntry';

/** A locked feature of `entry` whose plan makes the whole controller editable. */
export function findBlockingFeature(plan: Plan, entry: LibraryEntry): Feature | undefined {
  const lockedFeatures = listLockedFeatures(plan, entry.requiredFeatures);
  return lockedFeatures.find((feature) => FEATURES[feature].plan === 'pro') ?? lockedFeatures[0];
}
