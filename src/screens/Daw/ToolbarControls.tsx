import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { drawDawVisual } from '@/components/daw/drawDawVisual';
import { SurfaceView } from '@/components/surface/SurfaceView';
import { layoutToolbar } from '@/core/controllers/daw/layout/toolbarLayout';
import type { ThemeId } from '@/core/document/documentSchema';
import { IDENTITY_VIEWPORT } from '@/core/surface/viewport';
import { type DawSceneInputs, useDawSceneFactory } from './useDawSceneFactory';

interface ToolbarControlsProps extends DawSceneInputs {
  themeId: ThemeId;
  hasAssignments: boolean;
}

/** The controls that a layout leaves to the toolbar. */
export function ToolbarControls(props: ToolbarControlsProps): ReactElement {
  const { settings, hasAssignments, themeId } = props;
  const createScene = useDawSceneFactory(props);
  const scene = useMemo(
    () => createScene(layoutToolbar(settings, hasAssignments)),
    [createScene, settings, hasAssignments]
  );
  return (
    <View style={{ width: scene.width, height: scene.height }}>
      <SurfaceView
        scene={scene}
        drawVisual={drawDawVisual}
        themeId={themeId}
        viewport={IDENTITY_VIEWPORT}
      />
    </View>
  );
}
