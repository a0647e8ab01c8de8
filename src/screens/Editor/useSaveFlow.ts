import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';

import { runAfterSheetCloses } from '../../components/common/runAfterSheetCloses';
import { RejectedInputContext } from '../../components/liveForm/useLiveForm';
import type { LayoutProblem } from '../../core/editor/layoutProblems';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeatureGate } from '../../hooks/useFeature';
import { useHaptics } from '../../hooks/useHaptics';
import { useToast } from '../../hooks/useToast';
import { useEditorSession } from './editorSession';

export type LeaveChoice = 'save' | 'keep' | 'discard' | 'stay';

export interface SaveFlow {
  save: () => void;
  saveAndPlay: () => void;
  /** What stopped the last save. */
  problems: LayoutProblem[];
  dismissProblems: () => void;
  /** The user asked to leave with unsaved changes, and has not answered yet. */
  isAskingToLeave: boolean;
  answerLeave: (choice: LeaveChoice) => void;
}

export function useSaveFlow(): SaveFlow {
  const { controllerId, device, hasUnsavedChanges, page } = useEditorSession();
  const { saveDraft, discardDraft } = useAppContext().stores.editor.getState();
  const rejectedInputs = useContext(RejectedInputContext);
  const navigation = useAppNavigation();
  const requireFeature = useFeatureGate();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [problems, setProblems] = useState<LayoutProblem[]>([]);
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  // The draft is saved before React has rendered that, and usePreventRemove follows the render.
  const isLeavingAfterSave = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAfterSave.current) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  async function saveThen(leave?: () => void): Promise<void> {
    const [rejection] = rejectedInputs?.values() ?? [];
    if (rejection !== undefined) {
      playHaptic('warning');
      showToast(`Correct the marked field first. ${rejection}`, { tone: 'warning' });
      return;
    }
    const result = await saveDraft(controllerId);
    playHaptic(result.status === 'saved' ? 'success' : 'warning');
    if (result.status === 'invalid') {
      setProblems(result.problems);
    } else if (result.status === 'locked') {
      requireFeature(result.feature);
    } else if (leave && !isLeavingAfterSave.current) {
      // After a failed write the change is in memory and plays; the storage banner offers Retry.
      isLeavingAfterSave.current = true;
      leave();
    }
  }

  function openPlay(): void {
    device.setLastPageId(page.id);
    const previousRoute = navigation.getState().routes.at(-2);
    const shownIds: unknown[] = Object.values(previousRoute?.params ?? {});
    if (previousRoute?.name === 'Surface' && shownIds.includes(controllerId)) navigation.goBack();
    else navigation.replace('Surface', { controllerId });
  }

  function answerLeave(choice: LeaveChoice): void {
    setLeaveAction(undefined);
    if (!leaveAction || choice === 'stay') return;
    const leave = (): void => navigation.dispatch(leaveAction);
    if (choice === 'discard') discardDraft(controllerId);
    if (choice === 'save') runAfterSheetCloses(() => void saveThen(leave));
    else leave();
  }

  return {
    save: () => void saveThen(),
    saveAndPlay: () => void saveThen(openPlay),
    problems,
    dismissProblems: () => setProblems([]),
    isAskingToLeave: leaveAction !== undefined,
    answerLeave,
  };
}
