import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { formatCount } from '@/core/common/formatCount';
import {
  countReportEntries,
  groupReportEntries,
  type ImportReport,
  type ReportGroup,
} from '@/core/importers/importReport';
import { palette, spacing } from '@/theme/tokens';
import { ReportSheet } from './ReportSheet';

const MAX_SUMMARY_GROUPS = 6;

interface ReportCardProps {
  report: ImportReport;
  itemNoun: string;
}

function describeGroup({ category, names }: ReportGroup, itemNoun: string): string {
  if (category === 'adjustment')
    return `${names.length.toLocaleString('en-US')} converted with a difference`;
  return `${formatCount(names.length, category === 'item' ? itemNoun : category)} not converted`;
}

/** Says how much was converted, and opens the names behind each reason. */
export function ReportCard({ report, itemNoun }: ReportCardProps): ReactElement {
  const groups = useMemo(() => groupReportEntries(report.entries), [report]);
  const [openGroups, setOpenGroups] = useState<readonly ReportGroup[]>();
  const { convertedItemCount, entries } = report;
  const itemCount = convertedItemCount + countReportEntries(report, 'item');
  return (
    <OutlinedCard
      title={`${convertedItemCount.toLocaleString('en-US')} of ${formatCount(itemCount, itemNoun)} converted`}
      icon={groups.length === 0 ? 'check-circle-outline' : 'clipboard-text-outline'}
    >
      <AppText color={palette.textSecondary} style={groups.length > 0 && styles.explanation}>
        {groups.length === 0 ? 'Nothing was left out.' : 'Tap a reason to see the names.'}
      </AppText>
      {groups.slice(0, MAX_SUMMARY_GROUPS).map((group) => (
        <ListRow
          key={group.category + group.reason}
          title={describeGroup(group, itemNoun)}
          subtitle={group.reason}
          hasDivider
          onPress={() => setOpenGroups([group])}
        />
      ))}
      {groups.length > 1 && (
        <ListRow
          title="Show the full report"
          titleColor={palette.accentLink}
          subtitle={`${formatCount(entries.length, 'name')}, for ${formatCount(groups.length, 'reason')}`}
          hasDivider
          onPress={() => setOpenGroups(groups)}
        />
      )}
      {openGroups && (
        <ReportSheet
          groups={openGroups}
          describeGroup={(group) => describeGroup(group, itemNoun)}
          onClose={() => setOpenGroups(undefined)}
        />
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: spacing.sm } });
