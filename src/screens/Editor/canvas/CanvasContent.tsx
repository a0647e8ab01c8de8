import {
  type ReactElement,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { AccessibilityLayer } from '@/components/surface/AccessibilityLayer';
import { getFrameBounds } from '@/core/document/layout/layoutFrames';
import { createSelectionSceneBuilder } from '@/core/editor/canvas/selectionScene';
import type { Size } from '@/core/surface/geometry';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { EditorPicture } from './EditorPicture';

/** On a phone, selecting a module zooms to this scale, at which its handles are usable. */
const COMPACT_SELECTION_SCALE = 0.75;

/** Passes the page and the selection to the canvas, and shows them. `size` is the view's. */
export function CanvasContent({ size }: { size: Size | undefined }): ReactElement {
  const { canvas } = useWorkspace();
  const { page, selectedModules, view } = useWorkspaceState((state) => state);
  const { selectedIds, isMultiSelect, isSnapping } = view;
  const { sizeClass } = useLayoutSize();
  const viewport = useSyncExternalStore(canvas.subscribe, canvas.getRestingViewport);
  const buildScene = useMemo(() => createSelectionSceneBuilder(canvas.tapModule), [canvas]);
  const scene = useMemo(() => buildScene(page, selectedIds), [buildScene, page, selectedIds]);

  useLayoutEffect(() => {
    const input = { page, selectedIds, isMultiSelect, isSnapping };
    canvas.setInput(input, size ?? { width: 1, height: 1 });
  }, [canvas, isMultiSelect, isSnapping, page, selectedIds, size]);

  const revealSelection = useEffectEvent(() => {
    if (selectedModules.length === 0 || isMultiSelect) return;
    const minScale = sizeClass === 'regular' ? 0 : COMPACT_SELECTION_SCALE;
    canvas.revealFrame(getFrameBounds(selectedModules), minScale);
  });
  const selectionKey = selectedIds.join();
  useLayoutEffect(() => revealSelection(), [selectionKey, size]);

  return (
    <>
      <EditorPicture />
      {size && <AccessibilityLayer scene={scene} viewport={viewport} />}
    </>
  );
}
