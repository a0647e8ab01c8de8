import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/core/common/formatCount';
import { useFeatureGate } from '@/hooks/useFeature';
import { useWorkspaceState } from '../workspace';
import { PageRulesSheet } from './PageRulesSheet';

export function PageRulesRow(): ReactElement {
  const ruleCount = useWorkspaceState(({ page }) => page.rules?.length ?? 0);
  const eventCount = useWorkspaceState(({ page }) => page.events?.length ?? 0);
  const requireFeature = useFeatureGate();
  const [isOpen, setIsOpen] = useState(false);
  const isUnused = ruleCount + eventCount === 0;
  return (
    <>
      <ListRow
        title="Show when"
        subtitle={
          isUnused
            ? 'Follow a track or a message'
            : `${formatCount(ruleCount, 'rule')} · ${formatCount(eventCount, 'event')} on opening`
        }
        icon="auto-fix"
        feature="pageRules"
        onPress={() => requireFeature('pageRules', () => setIsOpen(true))}
      />
      {isOpen && <PageRulesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
