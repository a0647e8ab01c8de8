import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { drawDawVisual } from '@/components/daw/drawDawVisual';
import { SurfaceView } from '@/components/surface/SurfaceView';
import type { ThemeId } from '@/core/document/documentSchema';
import { getBounds } from '@/core/surface/geometry';
import { IDENTITY_VIEWPORT } from '@/core/surface/viewport';
import { sizes } from '@/theme/tokens';
import { type DawSceneInputs, useDawSceneFactory } from './useDawSceneFactory';

export const STRIP_TIMECODE_SIZE = { width: 224, height: sizes.touchTarget };

/** The timecode in the top strip, where a phone in landscape has room for it. */
export function StripTimecode(props: DawSceneInputs & { themeId: ThemeId }): ReactElement {
  const createScene = useDawSceneFactory(props);
  const scene = useMemo(() => {
    const frame = getBounds(STRIP_TIMECODE_SIZE);
    return createScene({ ...STRIP_TIMECODE_SIZE, elements: [{ kind: 'timecode', frame }] });
  }, [createScene]);
  return (
    <View style={STRIP_TIMECODE_SIZE}>
      <SurfaceView
        scene={scene}
        drawVisual={drawDawVisual}
        themeId={props.themeId}
        viewport={IDENTITY_VIEWPORT}
      />
    </View>
  );
}
