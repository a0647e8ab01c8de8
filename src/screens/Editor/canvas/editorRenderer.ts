import { Painter, type PainterContext } from '@/components/surface/drawing/Painter';
import { createFrameScheduler } from '@/components/surface/frameScheduler';
import { createSurfaceRenderer, type SurfaceLayers } from '@/components/surface/surfaceRenderer';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { CanvasController, CanvasSnapshot } from '@/core/editor/canvas/canvasController';
import {
  applyPreview,
  createEditorSceneBuilder,
  type EditorVisual,
} from '@/core/editor/canvas/editorScene';
import { type ControllerLayout, listModules } from '@/core/editor/layout';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { SurfaceScene } from '@/core/surface/scene';
import type { AppServices } from '@/services/AppServices';
import { drawEditorVisual } from './drawEditorVisual';
import { drawOverlay } from './drawOverlay';
import { listBorrowedModules } from '@/core/document/layout/composePage';
import { listUncoveredModules } from '@/core/document/layout/panelContents';

const OVERLAY_CONTEXT: PainterContext = {
  themeId: 'default',
  images: { getImage: () => 'missing' },
};

export interface EditorRenderer {
  /** Starts or continues to draw every change of the canvas. */
  setLayout: (layout: ControllerLayout) => void;
  /** Frees every picture. `setLayout` starts the renderer again. */
  release: () => void;
}

/** Draws the page with the surface renderer, and the selection over it. */
export function createEditorRenderer(
  services: AppServices,
  canvas: CanvasController,
  middleC: MiddleC,
  layers: SurfaceLayers
): EditorRenderer {
  const buildScene = createEditorSceneBuilder(middleC);
  let layout: ControllerLayout | undefined;
  let modulesById: Map<string, ControlModule> | undefined;
  let built:
    { page: ControllerPage; previewKey: string; scene: SurfaceScene<EditorVisual> } | undefined;
  let unsubscribe: (() => void) | undefined;
  const surfaceRenderer = createSurfaceRenderer<EditorVisual>(services, layers);
  const scheduler = createFrameScheduler(renderFrame);

  function findSource(moduleId: string): ControlModule | undefined {
    modulesById ??= new Map(layout && listModules(layout).map((module) => [module.id, module]));
    return modulesById.get(moduleId);
  }

  /** A drag changes the scene only when it reaches another grid position. */
  function getScene({ page, preview }: CanvasSnapshot): SurfaceScene<EditorVisual> {
    const previewKey =
      preview && preview.kind !== 'marquee'
        ? JSON.stringify([
            preview.kind,
            preview.frame.x,
            preview.frame.y,
            preview.frame.w,
            preview.frame.h,
          ])
        : '';
    if (built?.page !== page || built.previewKey !== previewKey) {
      // The panels of other pages are drawn so that the user leaves room. They cannot be selected.
      const borrowed = listBorrowedModules(
        layout?.pages ?? [],
        page,
        (module) => !!module.startsHidden
      );
      const modules = applyPreview(listUncoveredModules(page), preview);
      const scene = buildScene(page, [...borrowed, ...modules], findSource);
      built = { page, previewKey, scene };
    }
    return built.scene;
  }

  function renderFrame(): void {
    const snapshot = canvas.getSnapshot();
    if (!snapshot || !layout) return;
    surfaceRenderer.setContent({
      scene: getScene(snapshot),
      drawVisual: drawEditorVisual,
      themeId: layout.themeId,
      viewport: snapshot.viewport,
      size: snapshot.viewSize,
      drawForeground: (target) => drawOverlay(new Painter(target, OVERLAY_CONTEXT), snapshot),
    });
  }

  return {
    setLayout(nextLayout) {
      layout = nextLayout;
      modulesById = undefined;
      built = undefined;
      unsubscribe ??= canvas.subscribe(scheduler.requestImmediateFrame);
      scheduler.requestImmediateFrame();
    },
    release() {
      scheduler.cancel();
      unsubscribe?.();
      unsubscribe = undefined;
      surfaceRenderer.release();
    },
  };
}
