import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import { SurfaceCanvas } from '@/components/surface/SurfaceCanvas';
import { type TouchHandler, useTouchForwarder } from '@/components/surface/useTouchForwarder';
import { clamp } from '@/core/common/math';
import type { ThemeId } from '@/core/document/documentSchema';
import type { Point, Rect, Size } from '@/core/surface/geometry';
import type { SurfaceScene } from '@/core/surface/scene';
import { fitViewport, toScenePoint, toViewRect } from '@/core/surface/viewport';
import type { ControlVisual } from '@/core/surface/visuals';
import { palette, radii } from '@/theme/tokens';

interface PageOverviewProps {
  scene: SurfaceScene<ControlVisual>;
  themeId: ThemeId;
  size: Size;
  /** The part of the scene that the surface shows. */
  visibleRect: Rect;
  /** Receives the scene point to center. Memoize it. */
  onFocus: (focus: Point) => void;
}

/** The whole page in miniature. Touching it pans the surface, which a drag there never does. */
export function PageOverview({
  scene,
  themeId,
  size,
  visibleRect,
  onFocus,
}: PageOverviewProps): ReactElement {
  const { width, height } = size;
  const viewport = useMemo(() => fitViewport(scene, { width, height }), [scene, width, height]);
  const handleTouches = useCallback<TouchHandler>(
    (phase, [touch]) => {
      if (touch && phase !== 'cancel') onFocus(toScenePoint(viewport, touch));
    },
    [onFocus, viewport]
  );
  const gesture = useTouchForwarder(handleTouches, 'page-overview');
  const marker = toViewRect(viewport, visibleRect);
  const markerStyle = {
    left: clamp(marker.x, 0, width),
    top: clamp(marker.y, 0, height),
    width: Math.min(marker.width, width),
    height: Math.min(marker.height, height),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="page-overview" collapsable={false} style={[styles.overview, size]}>
        <SurfaceCanvas drawVisual={drawControlVisual} {...{ scene, themeId, viewport, size }} />
        <View style={[styles.marker, markerStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overview: { overflow: 'hidden', borderRadius: radii.badge },
  marker: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radii.badge,
    borderColor: palette.accent,
    backgroundColor: `${palette.accent}26`,
    pointerEvents: 'none',
  },
});
