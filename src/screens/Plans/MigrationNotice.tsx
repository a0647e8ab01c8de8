import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { getHighestPlan } from '@/core/document/plans/entitlements';
import { PLAN_NAMES } from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';

export function MigrationNotice(): ReactElement {
  const { entitlements, migrationStatus, migrationCheckedAt, checkMigration } = useAppStore(
    'plan',
    (state) => state
  );
  const migratedPlan = getHighestPlan(entitlements.filter(({ source }) => source === 'migration'));

  if (migrationStatus === 'failed') {
    return (
      <NoticeBanner
        tone="warning"
        title="We couldn’t check for earlier purchases"
        message="If you bought one of our two earlier apps, its plan is free for you. Check your internet connection."
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void checkMigration() }}
      />
    );
  }
  if (migrationStatus === 'checking' || migrationCheckedAt === undefined) {
    return (
      <NoticeBanner
        icon="timer-sand"
        title="Checking for earlier purchases"
        message="If you bought one of our two earlier apps, its plan is free for you."
      />
    );
  }

  const checkDate = new Date(migrationCheckedAt).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return migratedPlan === 'essential' ? (
    <NoticeBanner
      icon="history"
      title="No earlier purchase found"
      message={`Bought one of our two earlier apps? Update it and open it once on this device, then tap Restore purchases. Checked ${checkDate}.`}
    />
  ) : (
    <NoticeBanner
      tone="success"
      icon="check-decagram"
      title="Your earlier purchase was moved over"
      message={`We found your purchase of an earlier app and unlocked the ${PLAN_NAMES[migratedPlan]} plan free of charge. Checked ${checkDate}.`}
    />
  );
}
