import { type ReactElement, useCallback } from 'react';

import type { LoadedController } from '@/components/ControllerLoader';
import {
  type SurfacePaneState,
  SurfacePaneContext,
} from '@/components/surfaceFrame/useSurfacePane';
import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext } from '@/hooks/useAppContext';
import { useAttachedView } from '@/hooks/useAttachedView';
import { useLockedFeatures } from '@/hooks/useFeature';
import { useRemoteKeys } from '@/hooks/controller/useRemoteKeys';
import { DawSurfaceView } from '@/screens/Daw/DawSurfaceView';
import { GridLauncherView } from '@/screens/Grid/GridLauncherView';
import { ModularPlayView } from '@/screens/Play/ModularPlayView';

type SurfacePaneProps = LoadedController &
  Omit<SurfacePaneState, 'controller' | 'isEditable' | 'panic'>;

/** The return type makes a missing case a compile error. */
function SurfaceOfType({ document, runtime: { model } }: LoadedController): ReactElement {
  switch (model.type) {
    case 'modular':
      return <ModularPlayView document={document} model={model} />;
    case 'daw':
      return <DawSurfaceView document={document} model={model} />;
    case 'grid':
      return <GridLauncherView document={document} model={model} />;
  }
}

export function SurfacePane({ document, runtime, ...pane }: SurfacePaneProps): ReactElement {
  const { stores } = useAppContext();
  const { controller } = document;
  const { panic } = runtime;
  const isEditable = useLockedFeatures(controller.id).length === 0;

  useAttachedView(controller.id);
  useRemoteKeys(controller, runtime);
  useActiveEffect(
    useCallback(() => {
      stores.library.getState().markOpened(controller.id);
      return undefined;
    }, [controller.id, stores])
  );

  return (
    <SurfacePaneContext value={{ ...pane, controller, isEditable, panic }}>
      <SurfaceOfType document={document} runtime={runtime} />
    </SurfacePaneContext>
  );
}
