import type { Clock } from '@/core/common/clock';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createPointerRouter } from '@/core/surface/pointerRouter';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { AppStores } from '@/stores/appStores';
import { createSceneSource, type GetScene } from './sceneSource';

/** Does for one controller what the Surface screen does while it is focused and active. */
export async function openSoakWindow(stores: AppStores, clock: Clock, controllerId: string) {
  const runtime = await stores.runtime.getState().startRuntime(controllerId);
  const detachView = stores.runtime.getState().attachView(controllerId);
  stores.library.getState().markOpened(controllerId);
  const router = createPointerRouter();
  const invalidControls = new Set<SurfaceControl<unknown> | undefined>();
  let pageIndex = 0;
  const stopFollowingPages =
    runtime.model.type === 'modular' ? runtime.model.onPageRequest(showPage) : undefined;
  let source: { document: ControllerDocument; getScene: GetScene } | undefined;
  let shown: { scene: SurfaceScene<unknown>; unsubscribe: () => void } | undefined;

  const getDocument = () => stores.library.getState().documents.get(controllerId)!;

  function showPage(pageId: string) {
    pageIndex = getDocument().pages.findIndex(({ id }) => id === pageId);
  }

  function updateScene(): SurfaceScene<unknown> {
    const document = getDocument();
    if (source?.document !== document) {
      source = { document, getScene: createSceneSource(runtime.model, document, clock) };
    }
    const scene = source.getScene(pageIndex);
    if (scene !== shown?.scene) {
      shown?.unsubscribe();
      const controlsByKey = new Map(scene.controls.map((control) => [control.key, control]));
      const unsubscribe = scene.subscribe((key) => invalidControls.add(controlsByKey.get(key)));
      shown = { scene, unsubscribe };
      router.setScene(scene, clock.getTimeMs());
    }
    return scene;
  }

  return {
    controllerId,
    runtime,
    router,
    showNextPage: () => void pageIndex++,
    /** Follows saved edits and layout changes, and reads the visuals that changed. */
    renderFrame() {
      const scene = updateScene();
      for (const control of invalidControls) control?.getVisual(clock.getTimeMs());
      invalidControls.clear();
      return scene;
    },
    close() {
      router.cancelAll(clock.getTimeMs());
      shown?.unsubscribe();
      stopFollowingPages?.();
      detachView();
    },
  };
}
