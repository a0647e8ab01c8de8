import { useCallback } from 'react';

import {
  type Feature,
  FEATURES,
  hasFeature,
  listLockedFeatures,
  PLAN_NAMES,
} from '@/core/document/plans/features';
import { findEntry } from '@/stores/libraryEntry';
import { useAppContext, useAppStore } from './useAppContext';
import { useUpgrade } from './useUpgrade';

export function useHasFeature(feature: Feature | undefined): boolean {
  return useAppStore('plan', ({ plan }) => feature === undefined || hasFeature(plan, feature));
}

/** "Needs PRO" while the plan lacks `feature`: what a screen reader says for its lock badge. */
export function useLockHint(feature: Feature | undefined): string | undefined {
  const isUnlocked = useHasFeature(feature);
  return feature && !isUnlocked ? `Needs ${PLAN_NAMES[FEATURES[feature].plan]}` : undefined;
}

/**
 * Returns a stable function that runs `action` when the plan has `feature`. Otherwise it opens
 * Plans, and runs `action` on the return after a purchase, so `action` must not play a control.
 */
export function useFeatureGate(): (feature: Feature | undefined, action: () => void) => void {
  const { stores } = useAppContext();
  const openUpgrade = useUpgrade();
  return useCallback(
    (feature, action) => {
      if (feature === undefined || hasFeature(stores.plan.getState().plan, feature)) action();
      else openUpgrade(feature, action);
    },
    [openUpgrade, stores]
  );
}

/** The features that the controller uses and the plan lacks. With any, it plays but cannot be edited. */
export function useLockedFeatures(controllerId: string): Feature[] {
  const plan = useAppStore('plan', (state) => state.plan);
  const requiredFeatures = useAppStore(
    'library',
    ({ entries }) => findEntry(entries, controllerId)?.requiredFeatures
  );
  return listLockedFeatures(plan, requiredFeatures ?? []);
}
