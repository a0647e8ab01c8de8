import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useMemo } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { LayeredCanvas, useSharedLayers } from './LayeredCanvas';
import { createSurfaceRenderer, type SurfaceContent } from './surfaceRenderer';
import { useSurfaceFonts } from './useSurfaceFonts';

/** Draws a scene and follows its changes without rendering in React. It fills its parent. */
export function SurfaceCanvas<TVisual>(
  props: Omit<SurfaceContent<TVisual>, 'drawForeground'>
): ReactElement {
  const { scene, drawVisual, themeId, viewport, size } = props;
  const { services } = useAppContext();
  const areFontsLoaded = useSurfaceFonts();
  const layers = useSharedLayers();
  const renderer = useMemo(
    () => createSurfaceRenderer<TVisual>(services, layers),
    [services, layers]
  );

  useLayoutEffect(() => {
    if (areFontsLoaded) renderer.setContent({ scene, drawVisual, themeId, viewport, size });
  }, [renderer, areFontsLoaded, scene, drawVisual, themeId, viewport, size]);

  useEffect(() => renderer.release, [renderer]);

  useFocusEffect(
    useCallback(() => {
      renderer.setVisible(true);
      return () => renderer.setVisible(false);
    }, [renderer])
  );

  // A change of the only control replaces the base, so a card needs no second canvas.
  return <LayeredCanvas layers={layers} hasPatchLayer={scene.controls.length > 1} />;
}
