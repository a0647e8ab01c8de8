import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ListRow } from '../../../components/common/ListRow';
import { ModalSheet } from '../../../components/common/ModalSheet';
import type { LayoutProblem } from '../../../core/editor/layoutProblems';
import { palette } from '../../../theme/tokens';
import { useEditorSession } from '../editorSession';
import type { SaveFlow } from '../useSaveFlow';

/** A longer list of problems is virtualized and fills the sheet's height. */
const MAX_STATIC_ROW_COUNT = 12;

export function ProblemSheet({ saveFlow }: { saveFlow: SaveFlow }): ReactElement {
  const { problems, dismissProblems } = saveFlow;
  const { getState, updateView } = useEditorSession();
  const isShort = problems.length <= MAX_STATIC_ROW_COUNT;

  function renderProblem(
    { target, location, message }: LayoutProblem,
    index: number
  ): ReactElement {
    return (
      <ListRow
        key={index}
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
    <ModalSheet
      isVisible={problems.length > 0}
      title={problems.length === 1 ? '1 thing to correct' : `${problems.length} things to correct`}
      subtitle="Not saved yet. Your changes are kept as a draft."
      contentGap={0}
      isScrollable={isShort}
      onClose={dismissProblems}
    >
      {isShort ? (
        problems.map(renderProblem)
      ) : (
        <FlatList data={problems} renderItem={({ item, index }) => renderProblem(item, index)} />
      )}
    </ModalSheet>
  );
}
