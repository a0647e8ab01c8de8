import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { ModalSheet } from '../../../components/common/ModalSheet';
import type { LayoutProblem } from '../../../core/editor/layoutProblems';
import { palette } from '../../../theme/tokens';
import { useEditorSession } from '../editorSession';
import type { SaveFlow } from '../useSaveFlow';

/** A longer list of problems is virtualized and fills the sheet's height. */
const MAX_STATIC_ROW_COUNT = 12;

function ProblemSheet({ problems, dismissProblems }: SaveFlow): ReactElement {
  const { view, updateView } = useEditorSession();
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
            jumpCount: view.jumpCount + 1,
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

export function SaveDialogs({ saveFlow }: { saveFlow: SaveFlow }): ReactElement {
  const { isAskingToLeave, answerLeave } = saveFlow;
  return (
    <>
      <ProblemSheet {...saveFlow} />
      <ModalSheet
        isVisible={isAskingToLeave}
        title="Save your changes?"
        maxWidth={400}
        contentGap={8}
        onClose={() => answerLeave('stay')}
      >
        <AppText color={palette.textSecondary}>
          Play and Share use the saved version. A draft waits here until you come back.
        </AppText>
        <ActionButton
          label="Save and leave"
          variant="primary"
          onPress={() => answerLeave('save')}
        />
        <ActionButton label="Keep as a draft" onPress={() => answerLeave('keep')} />
        <ActionButton
          label="Discard changes"
          variant="destructive"
          onPress={() => answerLeave('discard')}
        />
      </ModalSheet>
    </>
  );
}
