import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { CONTROLLER_LIMITS, PLAN_NAMES } from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { useUpgrade } from '@/hooks/useUpgrade';

/** Shown when the plan has no room for `addedCount` more controllers. */
export function PlanLimitNotice({ addedCount }: { addedCount: number }): ReactElement | null {
  const plan = useAppStore('plan', (state) => state.plan);
  const controllerCount = useAppStore('library', (state) => state.entries.length);
  const openUpgrade = useUpgrade();
  const freeCount = Math.max(0, CONTROLLER_LIMITS[plan] - controllerCount);
  if (addedCount <= freeCount) return null;
  const remedy =
    freeCount > 0
      ? `you have room for ${freeCount} more. Choose fewer`
      : 'your library is full. Delete one';
  return (
    <NoticeBanner
      tone="accent"
      message={`The ${PLAN_NAMES[plan]} plan holds ${CONTROLLER_LIMITS[plan]} controllers, and ${remedy}, or unlock an expansion.`}
      action={{ label: 'See plans', onPress: () => openUpgrade('controllerLimit') }}
    />
  );
}
