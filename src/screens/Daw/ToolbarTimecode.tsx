import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { drawDawVisual } from '@/components/daw/drawDawVisual';
import { SurfaceView } from '@/components/surface/SurfaceView';
import type { ThemeId } from '@/core/document/documentSchema';
import { getBounds } from '@/core/surface/geometry';
import { IDENTITY_VIEWPORT } from '@/core/surface/viewport';
import { sizes } from '@/theme/tokens';
import { type DawSceneInputs, useDawSceneFactory } from './useDawSceneFactory';

export const TOOLBAR_TIMECODE_SIZE = { width: 224, height: sizes.touchTarget };

/** The timecode in the toolbar, where a phone in landscape has room for it. */
export function ToolbarTimecode(props: DawSceneInputs & { themeId: ThemeId }): ReactElement {
  const createScene = useDawSceneFactory(props);
  const scene = useMemo(() => {
    const frame = getBounds(TOOLBAR_TIMECODE_SIZE);
    return createScene({ ...TOOLBAR_TIMECODE_SIZE, elements: [{ kind: 'timecode', frame }] });
  }, [createScene]);
  return (
    <View style={TOOLBAR_TIMECODE_SIZE}>
      <SurfaceView
        scene={scene}
        drawVisual={drawDawVisual}
        themeId={props.themeId}
        viewport={IDENTITY_VIEWPORT}
      />
    </View>
  );
}
