import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CheckList } from '@/components/fields/CheckList';
import { LoadingPlaceholder } from '@/components/notices/LoadingPlaceholder';
import { cardStyles } from '@/components/common/OutlinedCard';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import { PLAN_ILLUSTRATIONS } from '@/content/illustrations';
import { type Plan, PLAN_NAMES } from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { fontScaleLimits, palette, radii, spacing } from '@/theme/tokens';
import { PlanButton } from './PlanButton';
import { describeLimit, PLAN_HIGHLIGHTS } from './planDescriptions';

interface PlanCardProps {
  plan: Plan;
  isHighlighted: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PlanCard({ plan, isHighlighted, style }: PlanCardProps): ReactElement {
  const price = useAppStore('plan', ({ prices }) => (plan === 'essential' ? 'Free' : prices[plan]));
  const isLoadingPrices = useAppStore('plan', ({ priceStatus }) => priceStatus === 'loading');
  const { sizeClass } = useLayoutSize();
  // On a phone or with large text, a button below the list would be out of view.
  const isButtonFirst = useFontScale() > fontScaleLimits.chrome || sizeClass !== 'regular';
  const button = <PlanButton plan={plan} isHighlighted={isHighlighted} />;
  return (
    <View style={[cardStyles.outline, styles.card, isHighlighted && styles.highlightedCard, style]}>
      {isHighlighted && (
        <LinearGradient
          colors={[palette.accentSurface, palette.surfaceCard]}
          locations={[0, 0.7]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        aria-hidden
        style={[styles.illustration, sizeClass === 'compactLandscape' && styles.shortIllustration]}
      >
        <DocumentPreview document={PLAN_ILLUSTRATIONS[plan]} />
      </View>
      <View style={styles.body}>
        <View style={[styles.header, !isButtonFirst && styles.dividedHeader]}>
          <View style={styles.headerRow}>
            <AppText
              variant="titleMedium"
              role="heading"
              maxFontSizeMultiplier={fontScaleLimits.title}
            >
              {PLAN_NAMES[plan]}
            </AppText>
            {price === undefined && isLoadingPrices ? (
              <LoadingPlaceholder label="Loading price" style={styles.pricePlaceholder} />
            ) : (
              <AppText
                variant="titleMedium"
                maxFontSizeMultiplier={fontScaleLimits.title}
                color={isHighlighted ? palette.accentLink : undefined}
              >
                {price}
              </AppText>
            )}
          </View>
          <View style={styles.headerRow}>
            <AppText variant="label" color={palette.textSecondary}>
              {describeLimit(plan)}
            </AppText>
            <AppText variant="label" color={palette.textSecondary}>
              {plan === 'essential' ? 'Forever' : 'One time'}
            </AppText>
          </View>
        </View>
        {isButtonFirst && button}
        <View style={styles.highlights}>
          <CheckList
            items={PLAN_HIGHLIGHTS[plan]}
            checkColor={isHighlighted ? palette.accent : undefined}
          />
        </View>
        {!isButtonFirst && button}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, overflow: 'hidden' },
  highlightedCard: { borderColor: palette.accent },
  illustration: {
    height: 116,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceSunken,
  },
  shortIllustration: { height: 72 },
  body: { flexGrow: 1, padding: 12, gap: spacing.md },
  header: { gap: 2 },
  dividedHeader: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.borderDefault,
  },
  headerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pricePlaceholder: { width: 80, height: 24 },
  highlights: { flexGrow: 1, paddingBottom: spacing.sm },
});
