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
 * Returns a stable function that is true when the plan has `feature`, and otherwise opens Plans.
 * `action` runs at once, or on the return from Plans after a purchase, so it must not send MIDI.
 */
export function useFeatureGate(): (feature: Feature | undefined, action?: () => void) => boolean {
  const { stores } = useAppContext();
  const openUpgrade = useUpgrade();
  return useCallback(
    (feature, action) => {
      if (feature !== undefined && !hasFeature(stores.plan.getState().plan, feature)) {
        openUpgrade(feature, action);
        return false;
      }
      action?.();
      return true;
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
