import { memo, type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { SurfaceScene } from '@/core/surface/scene';
import type { Viewport } from '@/core/surface/viewport';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { createAccessibilityUpdates } from './accessibilityUpdates';
import { AccessibleControl } from './AccessibleControl';

export const ACCESSIBILITY_LAYER_TEST_ID = 'accessibility-layer';

/** The elements cost more than the canvas, so they exist only for someone who uses them. */
function useIsLayerNeeded(): boolean {
  const labelsSurfaces = useAppStore('settings', (state) => state.settings.labelsSurfaces);
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderOn);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsScreenReaderOn
    );
    return () => subscription?.remove();
  }, []);
  return labelsSurfaces || isScreenReaderOn;
}

const SceneElements = memo(function SceneElements({ scene }: { scene: SurfaceScene<unknown> }) {
  const { clock } = useAppContext().services;
  const updates = useMemo(() => createAccessibilityUpdates(clock), [clock]);
  useEffect(() => scene.subscribe(updates.invalidate), [scene, updates]);

  return scene.controls.map(
    (control) =>
      control.accessibility && (
        <AccessibleControl key={control.key} control={control} updates={updates} />
      )
  );
});

interface AccessibilityLayerProps {
  scene: SurfaceScene<unknown>;
  viewport: Viewport;
}

/**
 * One element per control, over the canvas. Render it inside the gesture's view, and without
 * `pointerEvents="none"`, which would also stop a screen reader from exploring by touch.
 */
export function AccessibilityLayer({ scene, viewport }: AccessibilityLayerProps): ReactElement {
  // Deferred, so that the canvas shows a new scene before its elements are created.
  const labelledScene = useDeferredValue(useIsLayerNeeded() ? scene : null, null);
  return (
    <View
      testID={ACCESSIBILITY_LAYER_TEST_ID}
      style={{
        position: 'absolute',
        left: viewport.offsetX,
        top: viewport.offsetY,
        width: scene.width,
        height: scene.height,
        transformOrigin: 'top left',
        transform: [{ scale: viewport.scale }],
      }}
    >
      {labelledScene && <SceneElements scene={labelledScene} />}
    </View>
  );
}
