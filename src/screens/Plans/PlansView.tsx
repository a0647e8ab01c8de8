import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ScreenFrame, useScreenMargins } from '@/components/layout/ScreenFrame';
import { type Plan, planSchema } from '@/core/document/plans/features';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';
import { describeActivity } from './describeActivity';
import { ComparisonHeader, ComparisonRows } from './FeatureComparison';
import { MigrationNotice } from './MigrationNotice';
import { PlanCard } from './PlanCard';

interface PlansViewProps {
  /** Present when a lock opened the screen: why, and the lowest plan that removes the lock. */
  lock?: { notice: ReactNode; plan: Plan };
}

const OPEN_STATUSES = ['purchasing', 'pending', 'timedOut', 'restoring', 'restoreTimedOut'];
const MIN_THREE_COLUMN_WIDTH = 740;

export function PlansView({ lock }: PlansViewProps): ReactElement {
  const { stores } = useAppContext();
  const { width, sizeClass } = useLayoutSize();
  const margins = useScreenMargins();
  const bleedStyle = { marginLeft: -margins.paddingLeft, marginRight: -margins.paddingRight };
  const planState = useAppStore('plan', (state) => state);
  const { plan, activity, priceStatus, migrationStatus } = planState;
  const { loadPrices, purchasePlan, restorePurchases, dismissActivity } = planState;
  const isStacked = width < MIN_THREE_COLUMN_WIDTH * useColumnScale();
  const highlightedPlan = lock?.plan ?? 'pro';
  // In one column, the highlighted card comes first, so that its button shows without scrolling.
  const otherPlans = planSchema.options.filter((other) => other !== highlightedPlan).reverse();
  const orderedPlans = isStacked ? [highlightedPlan, ...otherPlans] : planSchema.options;
  const hasPriceWarning = priceStatus === 'failed' && plan !== 'pro';
  // One warning above the cards is enough to say that the store is out of reach.
  const isMigrationFirst = migrationStatus === 'failed' && !hasPriceWarning;
  const notice = describeActivity(activity, plan);

  useFocusEffect(
    useCallback(() => {
      void loadPrices();
      return () => {
        // A request that is still open keeps its notice for the next visit.
        const { status } = stores.plan.getState().activity;
        if (!OPEN_STATUSES.includes(status)) dismissActivity();
      };
    }, [stores, loadPrices, dismissActivity])
  );

  function retryActivity(): void {
    void ('plan' in activity ? purchasePlan(activity.plan) : restorePurchases());
  }

  return (
    <ScreenFrame
      title="Plans"
      subtitle={
        sizeClass === 'compactPortrait'
          ? undefined
          : 'Pay once and keep it. No subscription, no account.'
      }
      hasBackButton={lock !== undefined}
      isScrollable={false}
      actions={
        <ActionButton
          label={sizeClass === 'compactPortrait' ? 'Restore' : 'Restore purchases'}
          aria-label="Restore purchases"
          icon="restore"
          isBusy={activity.status === 'restoring'}
          isDisabled={activity.status === 'purchasing'}
          onPress={() => void restorePurchases()}
        />
      }
      footer={
        notice && (
          <NoticeBanner
            {...notice}
            isAnnounced
            action={notice.canRetry ? { label: 'Retry', onPress: retryActivity } : undefined}
            style={styles.fill}
            onDismiss={dismissActivity}
          />
        )
      }
    >
      <ScrollView
        stickyHeaderIndices={[1]}
        style={bleedStyle}
        contentContainerStyle={[styles.content, margins]}
      >
        <View style={styles.offers}>
          {lock?.notice}
          {hasPriceWarning && (
            <NoticeBanner
              tone="warning"
              icon="cloud-off-outline"
              message="Prices could not be loaded from the store. Your current plan works offline."
              action={{ label: 'Reload prices', onPress: () => void loadPrices() }}
            />
          )}
          {isMigrationFirst && <MigrationNotice />}
          <View style={[styles.cards, !isStacked && styles.cardRow]}>
            {orderedPlans.map((cardPlan) => (
              <PlanCard
                key={cardPlan}
                plan={cardPlan}
                isHighlighted={cardPlan === highlightedPlan}
                style={!isStacked && styles.fill}
              />
            ))}
          </View>
          {!isMigrationFirst && <MigrationNotice />}
        </View>
        <View>
          <ComparisonHeader />
        </View>
        <ComparisonRows />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.md },
  offers: { gap: spacing.md, paddingBottom: spacing.md },
  cards: { gap: spacing.md },
  cardRow: { flexDirection: 'row' },
});
