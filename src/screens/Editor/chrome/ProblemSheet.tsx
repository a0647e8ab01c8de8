import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { ListSheet } from '@/components/sheets/ListSheet';
import type { LayoutProblem } from '@/core/editor/layoutProblems';
import { palette } from '@/theme/tokens';
import { useWorkspace } from '../workspace';
import type { SaveFlow } from '../useSaveFlow';

export function ProblemSheet({ saveFlow }: { saveFlow: SaveFlow }): ReactElement {
  const { problems, dismissProblems } = saveFlow;
  const { getState, updateView } = useWorkspace();

  function renderProblem({ target, location, message }: LayoutProblem): ReactElement {
    return (
      <ListRow
        title={location}
        subtitle={message}
        subtitleColor={palette.textError}
        icon="alert-circle-outline"
        hasDivider
        onPress={() => {
          dismissProblems();
          updateView({
            pageId: target.pageId,
            selectedIds: target.moduleId ? [target.moduleId] : [],
            isMultiSelect: false,
            inspectorTab: target.eventId ? 'events' : 'range',
            problemTarget: target,
            jumpCount: getState().view.jumpCount + 1,
          });
        }}
      />
    );
  }

  return (
    <ListSheet
      isVisible={problems.length > 0}
      title={problems.length === 1 ? '1 thing to correct' : `${problems.length} things to correct`}
      subtitle="Not saved yet. Your changes are kept as a draft."
      items={problems}
      renderRow={renderProblem}
      onClose={dismissProblems}
    />
  );
}
