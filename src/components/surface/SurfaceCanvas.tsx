import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useMemo } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { PictureCanvas, useSharedPicture } from './PictureCanvas';
import { createSurfaceRenderer, type SurfaceContent } from './surfaceRenderer';
import { useSurfaceFonts } from './useSurfaceFonts';

/** Draws a scene and follows its changes without rendering in React. It fills its parent. */
export function SurfaceCanvas<TVisual>(props: SurfaceContent<TVisual>): ReactElement {
  const { scene, drawVisual, themeId, viewport, size } = props;
  const { services } = useAppContext();
  const areFontsLoaded = useSurfaceFonts();
  const { picture, publishPicture } = useSharedPicture();
  const renderer = useMemo(
    () => createSurfaceRenderer<TVisual>(services, publishPicture),
    [services, publishPicture]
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

  return <PictureCanvas picture={picture} />;
}
