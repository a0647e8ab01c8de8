import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ThemeId } from '@/core/document/documentSchema';
import type { SurfaceScene } from '@/core/surface/scene';
import type { Viewport } from '@/core/surface/viewport';
import { AccessibilityLayer } from './AccessibilityLayer';
import { BACKGROUND_COLORS, fitThemedViewport } from './drawing/backdrop';
import type { DrawVisual } from './drawing/Painter';
import { SurfaceCanvas } from './SurfaceCanvas';
import { useMeasuredSize } from './useMeasuredSize';
import { SURFACE_TEST_ID, useSurfaceGesture } from './useSurfaceGesture';

export interface SurfaceViewProps<TVisual> {
  /** Memoize it: a new scene cancels the pointers on every control that it replaces. */
  scene: SurfaceScene<TVisual>;
  drawVisual: DrawVisual<TVisual>;
  themeId: ThemeId;
  /** Absent: the whole scene, scaled to fit and centered. */
  viewport?: Viewport;
}

/** A playable scene: one canvas, one multi-touch gesture and the accessibility layer. */
export function SurfaceView<TVisual>(props: SurfaceViewProps<TVisual>): ReactElement {
  const { scene, drawVisual, themeId } = props;
  const { size, handleLayout, viewRef } = useMeasuredSize();
  const viewport = useMemo(
    () => props.viewport ?? fitThemedViewport(scene, size ?? scene, themeId),
    [props.viewport, scene, size, themeId]
  );
  const gesture = useSurfaceGesture(scene, viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={viewRef}
        testID={SURFACE_TEST_ID}
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.surface, { backgroundColor: BACKGROUND_COLORS[themeId] }]}
      >
        {size && (
          <>
            <SurfaceCanvas {...{ scene, drawVisual, themeId, viewport, size }} />
            <AccessibilityLayer scene={scene} viewport={viewport} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
