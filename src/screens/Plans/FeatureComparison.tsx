import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { OutlinedCard } from '../../components/common/OutlinedCard';
import {
  CONTROLLER_LIMITS,
  FEATURES,
  includesPlan,
  type Plan,
  PLAN_NAMES,
  planSchema,
} from '../../core/plans/features';
import { palette, spacing } from '../../theme/tokens';
import { describeLimit } from './planDescriptions';

interface ComparisonRowProps {
  title: string;
  /** What a screen reader says after the title, in place of the cells. */
  summary: string;
  renderCell: (plan: Plan) => ReactNode;
}

function ComparisonRow({ title, summary, renderCell }: ComparisonRowProps): ReactElement {
  return (
    <View accessible role="listitem" aria-label={`${title}: ${summary}`} style={styles.row}>
      <AppText style={styles.title}>{title}</AppText>
      {planSchema.options.map((plan) => (
        <View key={plan} style={styles.cell}>
          {renderCell(plan)}
        </View>
      ))}
    </View>
  );
}

export function FeatureComparison(): ReactElement {
  return (
    <OutlinedCard style={styles.card}>
      <View style={[styles.row, styles.headerRow]}>
        <AppText variant="heading" role="heading" style={styles.title}>
          Compare
        </AppText>
        {planSchema.options.map((plan) => (
          <View key={plan} aria-hidden style={styles.cell}>
            <AppText variant="label" color={palette.textSecondary} allowFontScaling={false}>
              {PLAN_NAMES[plan]}
            </AppText>
          </View>
        ))}
      </View>
      <View role="list">
        <ComparisonRow
          title="Saved controllers"
          summary={planSchema.options
            .map((plan) => `${PLAN_NAMES[plan]}, ${describeLimit(plan)}`)
            .join('. ')}
          renderCell={(plan) =>
            Number.isFinite(CONTROLLER_LIMITS[plan]) ? (
              <AppText variant="button">{CONTROLLER_LIMITS[plan]}</AppText>
            ) : (
              <Icon name="infinity" size={20} />
            )
          }
        />
        {Object.values(FEATURES).map(({ title, plan: requiredPlan }) => (
          <ComparisonRow
            key={title}
            title={title}
            summary={`from the ${PLAN_NAMES[requiredPlan]} plan`}
            renderCell={(plan) =>
              includesPlan(plan, requiredPlan) ? (
                <Icon name="check" size={20} color={palette.accent} />
              ) : (
                <Icon name="minus" size={16} color={palette.textTertiary} />
              )
            }
          />
        ))}
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    minHeight: 42,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  headerRow: { minHeight: 52, borderTopWidth: 0 },
  title: { flex: 2.6 },
  cell: { flex: 1, minWidth: 54, alignItems: 'center' },
});
