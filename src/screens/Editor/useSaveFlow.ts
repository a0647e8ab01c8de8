import { useEffect, useRef, useState } from 'react';

import type { LayoutProblem } from '@/core/editor/layoutProblems';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureGate } from '@/hooks/useFeature';
import { useHaptics } from '@/hooks/useHaptics';
import { useFocusRefusedField } from '@/hooks/usePendingInput';
import { useToast } from '@/hooks/useToast';
import { useWorkspace } from './workspace';

export interface SaveFlow {
  save: () => void;
  saveAndPlay: () => void;
  /** Calls `leave` unless the draft could not be saved. */
  saveAndLeave: (leave: () => void) => void;
  /** True from a save that leaves, which is before React has rendered the draft as saved. */
  isLeavingAfterSave: () => boolean;
  /** What stopped the last save. */
  problems: LayoutProblem[];
  dismissProblems: () => void;
}

export function useSaveFlow(): SaveFlow {
  const { controllerId, model, getState } = useWorkspace();
  const { saveDraft } = useAppContext().stores.editor.getState();
  const focusRefusedField = useFocusRefusedField();
  const navigation = useAppNavigation();
  const requireFeature = useFeatureGate();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [problems, setProblems] = useState<LayoutProblem[]>([]);
  const isLeavingAfterSave = useRef(false);

  // Play continues on the page that was edited.
  useEffect(
    () => navigation.addListener('beforeRemove', () => model.setLastPageId(getState().page.id)),
    [model, getState, navigation]
  );

  async function saveDraftThen(leave?: () => void): Promise<void> {
    const refusal = focusRefusedField();
    if (refusal !== undefined) {
      playHaptic('warning');
      showToast(`Correct the marked field first. ${refusal}`, { tone: 'warning' });
      return;
    }
    const result = await saveDraft(controllerId);
    playHaptic(result.status === 'saved' ? 'success' : 'warning');
    if (result.status === 'invalid') {
      setProblems(result.problems);
    } else if (result.status === 'locked') {
      requireFeature(result.feature, () => void saveDraftThen(leave));
    } else if (leave && !isLeavingAfterSave.current) {
      // After a failed write the change is in memory and plays; the storage banner offers Retry.
      isLeavingAfterSave.current = true;
      leave();
    }
  }

  function openPlay(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    const shownIds: unknown[] = Object.values(previousRoute?.params ?? {});
    if (previousRoute?.name === 'Surface' && shownIds.includes(controllerId)) navigation.goBack();
    else navigation.replace('Surface', { controllerId });
  }

  return {
    save: () => void saveDraftThen(),
    saveAndPlay: () => void saveDraftThen(openPlay),
    saveAndLeave: (leave) => void saveDraftThen(leave),
    isLeavingAfterSave: () => isLeavingAfterSave.current,
    problems,
    dismissProblems: () => setProblems([]),
  };
}
