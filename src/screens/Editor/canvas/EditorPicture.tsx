import { type ReactElement, useEffect, useLayoutEffect, useMemo } from 'react';

import { LayeredCanvas, useSharedLayers } from '@/components/surface/LayeredCanvas';
import { useSurfaceFonts } from '@/components/surface/useSurfaceFonts';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { createEditorRenderer } from './editorRenderer';

/** Follows drags and pinches without rendering in React. It fills its parent. */
export function EditorPicture(): ReactElement {
  const { services } = useAppContext();
  const { canvas } = useWorkspace();
  const layout = useWorkspaceState((state) => state.layout);
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const areFontsLoaded = useSurfaceFonts();
  const layers = useSharedLayers();
  const renderer = useMemo(
    () => createEditorRenderer(services, canvas, middleC, layers),
    [canvas, middleC, layers, services]
  );
  useLayoutEffect(() => {
    if (areFontsLoaded) renderer.setLayout(layout);
  }, [areFontsLoaded, layout, renderer]);
  useEffect(() => renderer.release, [renderer]);
  return <LayeredCanvas layers={layers} />;
}
