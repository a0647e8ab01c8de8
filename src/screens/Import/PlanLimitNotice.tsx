import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/common/NoticeBanner';
import { CONTROLLER_LIMITS, PLAN_NAMES } from '../../core/plans/features';
import { useAppStore } from '../../hooks/useAppContext';

/** Shown when the plan has no room for `addedCount` more controllers. */
export function PlanLimitNotice({ addedCount }: { addedCount: number }): ReactElement | null {
  const plan = useAppStore('plan', (state) => state.plan);
  const controllerCount = useAppStore('library', (state) => state.entries.length);
  const freeCount = Math.max(0, CONTROLLER_LIMITS[plan] - controllerCount);
  if (addedCount <= freeCount) return null;
  return (
    <NoticeBanner
      tone="accent"
      message={`The ${PLAN_NAMES[plan]} plan holds ${CONTROLLER_LIMITS[plan]} controllers, and you have room for ${freeCount || 'no'} more.`}
    />
  );
}
