import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import {
  canAddController,
  CONTROLLER_LIMITS,
  FEATURES,
  includesPlan,
  type Plan,
  PLAN_NAMES,
  planSchema,
} from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { StackScreenProps, UpgradeReason } from '@/routes/routes';
import { describeLimit } from './planDescriptions';
import { PlansView } from './PlansView';

function describeLock(
  reason: UpgradeReason,
  currentPlan: Plan,
  controllerCount: number
): { plan: Plan; title: string; message: string } {
  if (reason !== 'controllerLimit') {
    const { plan, title } = FEATURES[reason];
    return {
      plan,
      title: `${title}: part of the ${PLAN_NAMES[plan]} plan`,
      message: 'Unlock it once, and carry on where you left off.',
    };
  }
  // A backup with several controllers can exceed a limit that `controllerCount` is still below.
  const plan = planSchema.options.find(
    (other) => !includesPlan(currentPlan, other) && canAddController(other, controllerCount)
  );
  // After a refund, the library can hold more than the plan's limit.
  const excessCount = controllerCount - CONTROLLER_LIMITS[currentPlan];
  const deletion = excessCount > 0 ? `${excessCount + 1} controllers` : 'a controller';
  return {
    plan: plan ?? 'pro',
    title: `The ${PLAN_NAMES[currentPlan]} plan holds ${describeLimit(currentPlan).toLowerCase()}`,
    message: `You have ${controllerCount}. Unlock a larger plan, or delete ${deletion} to make room.`,
  };
}

/** Plans, opened from a lock. It returns to the previous screen once the lock is gone. */
export function UpgradeScreen({ route, navigation }: StackScreenProps<'Upgrade'>): ReactElement {
  const showToast = useToast();
  const isFocused = useIsFocused();
  const plan = useAppStore('plan', (state) => state.plan);
  const controllerCount = useAppStore('library', ({ entries }) => entries.length);
  const [initialPlan] = useState(plan);
  const lock = describeLock(route.params.reason, initialPlan, controllerCount);
  const isUnlocked = plan !== initialPlan && includesPlan(plan, lock.plan);

  useEffect(() => {
    if (!isUnlocked || !isFocused) return;
    showToast(`${PLAN_NAMES[plan]} is unlocked.`, { tone: 'success' });
    navigation.goBack();
  }, [isFocused, isUnlocked, navigation, plan, showToast]);

  const notice = (
    <NoticeBanner tone="accent" icon="lock" title={lock.title} message={lock.message} />
  );
  return <PlansView lock={{ notice, plan: lock.plan }} />;
}
