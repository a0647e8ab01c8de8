import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { useAfterSheetCloses } from '@/components/sheets/useAfterSheetCloses';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { palette, spacing } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';
import type { SaveFlow } from '../useSaveFlow';

/** Asks what becomes of unsaved changes when the user leaves the Editor. */
export function LeaveDialog({ saveFlow }: { saveFlow: SaveFlow }): ReactElement {
  const { controllerId } = useWorkspace();
  const hasUnsavedChanges = useWorkspaceState((state) => state.hasUnsavedChanges);
  const discardDraft = useAppStore('editor', (state) => state.discardDraft);
  const navigation = useAppNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const closeDialog = (): void => setLeaveAction(undefined);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (saveFlow.isLeavingAfterSave()) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  function leaveEditor(): void {
    closeDialog();
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  return (
    <ModalSheet
      isVisible={leaveAction !== undefined}
      title="Save your changes?"
      maxWidth={400}
      contentGap={spacing.sm}
      onClose={closeDialog}
    >
      <AppText color={palette.textSecondary} style={{ marginBottom: spacing.sm }}>
        Play and Share use the saved version. A draft waits here until you come back.
      </AppText>
      <ActionButton
        label="Save and leave"
        variant="primary"
        onPress={() => {
          closeDialog();
          runAfterSheetCloses(() => saveFlow.saveAndLeave(leaveEditor));
        }}
      />
      <ActionButton label="Keep as a draft" onPress={leaveEditor} />
      <ActionButton
        label="Discard changes"
        variant="destructive"
        onPress={() => {
          discardDraft(controllerId);
          leaveEditor();
        }}
      />
    </ModalSheet>
  );
}
