import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { mixColors } from '@/core/common/color';
import { includesPlan, type Plan, PLAN_NAMES } from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { palette, radii, sizes, spacing } from '@/theme/tokens';

interface PlanButtonProps {
  plan: Plan;
  isHighlighted: boolean;
}

/** Buys `plan`, or says that the user already has it. */
export function PlanButton({ plan, isHighlighted }: PlanButtonProps): ReactElement {
  const {
    plan: currentPlan,
    prices,
    activity,
    purchasePlan,
  } = useAppStore('plan', (state) => state);

  if (plan === 'essential' || includesPlan(currentPlan, plan)) {
    const isCurrent = plan === currentPlan;
    const color = isCurrent ? palette.statusConnected : palette.textSecondary;
    return (
      <View style={[styles.owned, isCurrent && styles.current]}>
        {isCurrent && <Icon name="check-circle" size={20} color={color} />}
        <AppText variant="button" color={color}>
          {isCurrent ? 'Your plan' : 'Included'}
        </AppText>
      </View>
    );
  }

  const isPurchasing = activity.status === 'purchasing' && activity.plan === plan;
  const isStoreBusy = activity.status === 'purchasing' || activity.status === 'restoring';
  const price = prices[plan];
  const offer = `Unlock ${PLAN_NAMES[plan]}${price ? ` for ${price}` : ''}`;
  return (
    <ActionButton
      label={isPurchasing ? 'Waiting for the store' : offer}
      variant={isHighlighted ? 'primary' : 'tonal'}
      isBusy={isPurchasing}
      isDisabled={isStoreBusy && !isPurchasing}
      onPress={() => void purchasePlan(plan)}
    />
  );
}

const styles = StyleSheet.create({
  owned: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDefault,
  },
  current: { borderColor: mixColors(palette.surfaceCard, palette.statusConnected, 0.3) },
});
