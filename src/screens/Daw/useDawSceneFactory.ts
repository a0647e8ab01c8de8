import { useMemo } from 'react';

import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { DawSettings } from '@/core/controllers/daw/dawSettings';
import type { DawViewState } from '@/core/controllers/daw/layout/elements';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { type CreateDawScene, createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import type { AssignmentGesture } from '@/core/controllers/daw/scene/sceneContext';
import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { useAppContext } from '@/hooks/useAppContext';
import { useHasFeature } from '@/hooks/useFeature';
import { useUpgrade } from '@/hooks/useUpgrade';
import { useIsMotionReduced } from '@/hooks/window/useIsMotionReduced';

/** The callbacks must be stable, because a new factory cancels every touch. */
export interface DawSceneInputs {
  model: DawModel;
  settings: DawSettings;
  isCustomizing: boolean;
  onChangeView: (change: Partial<DawViewState>) => void;
  onOpenAssignment: (id: ButtonId) => void;
}

/** Applies the plan and the performance lock to the surface's controls. One factory serves one canvas. */
export function useDawSceneFactory(inputs: DawSceneInputs): CreateDawScene {
  const { model, settings, isCustomizing, onChangeView, onOpenAssignment } = inputs;
  const { clock } = useAppContext().services;
  const { isLocked } = useSurfacePane();
  const openUpgrade = useUpgrade();
  const showsMeters = useHasFeature('vuMeters');
  const hasExtendedButtons = useHasFeature('extendedButtonMaps');
  const isMotionReduced = useIsMotionReduced();
  const canCustomize = useHasFeature('customDawButtons') && !isLocked;
  let assignmentGesture: AssignmentGesture = 'none';
  if (canCustomize) assignmentGesture = isCustomizing ? 'tap' : 'longPress';

  return useMemo(
    () =>
      createDawSceneFactory({
        model,
        settings,
        clock,
        showsMeters,
        hasExtendedButtons,
        isMotionReduced,
        assignmentGesture,
        onChangeView,
        onOpenAssignment,
        onLockedButton() {
          // Not resumed after a purchase: the host would get a command long after the touch.
          if (!isLocked) openUpgrade('extendedButtonMaps');
        },
      }),
    [
      model,
      settings,
      clock,
      showsMeters,
      hasExtendedButtons,
      isMotionReduced,
      assignmentGesture,
      onChangeView,
      onOpenAssignment,
      isLocked,
      openUpgrade,
    ]
  );
}
