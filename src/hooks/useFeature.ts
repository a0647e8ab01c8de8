import { useCallback } from 'react';

import { type Feature, hasFeature, listLockedFeatures } from '../core/plans/features';
import { useAppStore } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';

export function useHasFeature(feature: Feature | undefined): boolean {
  return useAppStore('plan', ({ plan }) => feature === undefined || hasFeature(plan, feature));
}

/** Returns a function that is true when the plan has `feature`, and otherwise opens Plans. */
export function useFeatureGate(): (feature: Feature | undefined) => boolean {
  const plan = useAppStore('plan', (state) => state.plan);
  const navigation = useAppNavigation();
  return useCallback(
    (feature) => {
      if (feature === undefined || hasFeature(plan, feature)) return true;
      navigation.navigate('Upgrade', { reason: feature });
      return false;
    },
    [navigation, plan]
  );
}

/** The features that the controller uses and the plan lacks. With any, it plays but cannot be edited. */
export function useLockedFeatures(controllerId: string): Feature[] {
  const plan = useAppStore('plan', (state) => state.plan);
  const requiredFeatures = useAppStore(
    'library',
    ({ entries }) => entries.find((entry) => entry.controller.id === controllerId)?.requiredFeatures
  );
  return listLockedFeatures(plan, requiredFeatures ?? []);
}
