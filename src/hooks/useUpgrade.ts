import { useCallback, useRef } from 'react';

import { canAddController, hasFeature } from '@/core/document/plans/features';
import type { UpgradeReason } from '@/routes/routes';
import { useAppContext } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a stable function that opens Plans. `onUnlock` runs when this screen is next in front,
 * if a new plan has removed the lock by then. It outlives the calling component, because a sheet
 * unmounts its content under Plans: keep the state that `onUnlock` sets above the sheet.
 */
export function useUpgrade(): (reason: UpgradeReason, onUnlock?: () => void) => void {
  const { stores } = useAppContext();
  const navigation = useAppNavigation();
  const unsubscribeFocus = useRef<() => void>(undefined);

  return useCallback(
    (reason, onUnlock) => {
      const initialPlan = stores.plan.getState().plan;
      unsubscribeFocus.current?.();
      unsubscribeFocus.current = navigation.addListener('focus', () => {
        unsubscribeFocus.current?.();
        const { plan } = stores.plan.getState();
        const isUnlocked =
          reason === 'controllerLimit'
            ? canAddController(plan, stores.library.getState().entries.length)
            : hasFeature(plan, reason);
        if (isUnlocked && plan !== initialPlan) onUnlock?.();
      });
      navigation.navigate('Upgrade', { reason });
    },
    [navigation, stores]
  );
}
