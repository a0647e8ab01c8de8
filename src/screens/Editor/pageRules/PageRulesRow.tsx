import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/core/common/formatCount';
import { useFeatureGate } from '@/hooks/useFeature';
import { useWorkspace, useWorkspaceState } from '../workspace';

export function PageRulesRow(): ReactElement {
  const ruleCount = useWorkspaceState(({ page }) => page.rules?.length ?? 0);
  const eventCount = useWorkspaceState(({ page }) => page.events?.length ?? 0);
  const requireFeature = useFeatureGate();
  const { updateView } = useWorkspace();
  const isUnused = ruleCount + eventCount === 0;
  return (
    <ListRow
      title="Show when"
      subtitle={
        isUnused
          ? 'Follow a track or a message'
          : `${formatCount(ruleCount, 'rule')} · ${formatCount(eventCount, 'event')} on opening`
      }
      icon="auto-fix"
      feature="pageRules"
      onPress={() => requireFeature('pageRules', () => updateView({ isEditingRules: true }))}
    />
  );
}
