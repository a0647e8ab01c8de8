import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { Icon } from '@/components/common/Icon';
import { cardStyles } from '@/components/common/OutlinedCard';
import {
  CONTROLLER_LIMITS,
  FEATURES,
  includesPlan,
  type Plan,
  PLAN_NAMES,
  planSchema,
} from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { describeLimit } from './planDescriptions';

/** In a narrower window, the cells of a row go below its title. */
const MIN_ONE_LINE_WIDTH = 320;

interface RowLayoutProps {
  title: ReactNode;
  renderCell: (plan: Plan) => ReactNode;
}

function RowLayout({ title, renderCell }: RowLayoutProps): ReactElement {
  const isStacked = useLayoutSize().width < MIN_ONE_LINE_WIDTH * useFontScale();
  return (
    <View style={[styles.row, !isStacked && styles.oneLineRow]}>
      <View style={!isStacked && styles.title}>{title}</View>
      <View aria-hidden style={[styles.cells, !isStacked && styles.oneLineCells]}>
        {planSchema.options.map((plan) => (
          <View key={plan} style={styles.cell}>
            {renderCell(plan)}
          </View>
        ))}
      </View>
    </View>
  );
}

interface ComparisonRowProps extends RowLayoutProps {
  title: string;
  /** What a screen reader says after the title, in place of the cells. */
  summary: string;
}

function ComparisonRow({ title, summary, renderCell }: ComparisonRowProps): ReactElement {
  return (
    <View accessible role="listitem" aria-label={`${title}: ${summary}`} style={styles.divider}>
      <RowLayout title={<AppText>{title}</AppText>} renderCell={renderCell} />
    </View>
  );
}

/** The top of the comparison's card, apart from its rows so that a ScrollView can pin it. */
export function ComparisonHeader(): ReactElement {
  const currentPlan = useAppStore('plan', (state) => state.plan);
  return (
    <View style={[cardStyles.outline, styles.header]}>
      <RowLayout
        title={
          <AppText variant="heading" role="heading">
            Compare
          </AppText>
        }
        renderCell={(plan) => (
          <ChromeTextScale>
            <AppText
              variant="label"
              color={plan === currentPlan ? palette.statusConnected : palette.textSecondary}
            >
              {PLAN_NAMES[plan]}
            </AppText>
          </ChromeTextScale>
        )}
      />
    </View>
  );
}

export function ComparisonRows(): ReactElement {
  return (
    <View role="list" style={[cardStyles.outline, styles.rows]}>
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
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: palette.surfaceRaised,
  },
  // The first row's divider lies under the header's border.
  rows: {
    marginTop: -1,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.borderDivider },
  row: { minHeight: 42, paddingVertical: spacing.sm, rowGap: spacing.xs },
  oneLineRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  oneLineCells: { flex: 1, minWidth: 156 },
  cell: { flex: 1, alignItems: 'center' },
});
