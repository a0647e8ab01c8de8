import { useCallback, useLayoutEffect, useMemo } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';

import { createPointerRouter } from '@/core/surface/pointerRouter';
import type { SurfaceScene } from '@/core/surface/scene';
import type { Viewport } from '@/core/surface/viewport';
import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { getTouchActivity } from './touchActivity';
import { type TouchHandler, useTouchForwarder } from './useTouchForwarder';

export const SURFACE_TEST_ID = 'surface';

/** Routes touches to the scene's controls. Leaving the screen or losing focus cancels them. */
export function useSurfaceGesture(scene: SurfaceScene<unknown>, viewport: Viewport): ManualGesture {
  const { services, windowId } = useAppContext();
  const { clock, windows } = services;
  const playHaptic = useHaptics();
  const router = useMemo(
    () =>
      createPointerRouter(({ haptic }) => {
        if (haptic) playHaptic(haptic);
      }),
    [playHaptic]
  );

  useLayoutEffect(() => router.setScene(scene, clock.getTimeMs()), [router, scene, clock]);
  useLayoutEffect(() => router.setViewport(viewport), [router, viewport]);
  useActiveEffect(
    useCallback(() => {
      function cancelTouches(): void {
        router.cancelAll(clock.getTimeMs());
        getTouchActivity(clock).reset();
      }
      const unsubscribe = windows.onActiveChange(() => {
        if (!windows.isWindowFocused(windowId)) cancelTouches();
      });
      return () => {
        unsubscribe();
        cancelTouches();
      };
    }, [router, clock, windows, windowId])
  );

  const handleTouches = useCallback<TouchHandler>(
    (phase, touches) =>
      getTouchActivity(clock).trackTouch((timeMs) => router.routeTouches(phase, touches, timeMs)),
    [router, clock]
  );
  return useTouchForwarder(handleTouches, SURFACE_TEST_ID);
}
