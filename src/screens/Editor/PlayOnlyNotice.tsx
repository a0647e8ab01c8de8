import type { ReactElement } from 'react';

import { EmptyState } from '@/components/notices/EmptyState';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { Controller } from '@/core/document/documentSchema';
import { type Feature, FEATURES } from '@/core/document/plans/features';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUpgrade } from '@/hooks/useUpgrade';

interface PlayOnlyNoticeProps {
  controller: Controller;
  lockedFeatures: readonly Feature[];
}

/** Shown instead of the Editor for a controller that uses items above the plan. */
export function PlayOnlyNotice({ controller, lockedFeatures }: PlayOnlyNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const openUpgrade = useUpgrade();
  const [lockedFeature] = lockedFeatures;
  const titles = lockedFeatures.map((feature) => FEATURES[feature].title).join('; ');
  return (
    <ScreenFrame title={controller.name} hasBackButton>
      <EmptyState
        icon="lock-outline"
        title="This controller is play-only"
        message={`It plays in full, and nothing has been removed. Editing needs PRO, which includes what it uses: ${titles}.`}
        action={{
          label: 'Play',
          icon: 'play',
          onPress: () => navigation.popTo('Surface', { controllerId: controller.id }),
        }}
        secondaryAction={
          lockedFeature && { label: 'See plans', onPress: () => openUpgrade(lockedFeature) }
        }
      />
    </ScreenFrame>
  );
}
