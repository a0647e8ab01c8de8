import type { DawState, DawTemplateId } from '@/core/document/dawStateSchema';
import { getRectCenter, type Point } from '@/core/surface/geometry';
import { createPointerRouter, type TouchPhase } from '@/core/surface/pointerRouter';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { layoutDawSurface } from '@/core/controllers/daw/layout/dawLayout';
import { type DawViewState, INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import { createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import type { DawSceneOptions } from '@/core/controllers/daw/scene/sceneContext';
import { createDawDocument, createTestDaw } from './mackieHost';

/** A DAW model laid out for a tablet, with a pointer router. */
export function setUpDawSurface(
  options: Partial<DawSceneOptions> = {},
  templateId: DawTemplateId = 'logic',
  dawState?: Partial<DawState>
) {
  const daw = createTestDaw(templateId, dawState);
  const { model, clock } = daw;
  const settings = getDawSettings(createDawDocument(templateId, dawState));
  const callbacks = { onOpenAssignment: jest.fn(), onLockedButton: jest.fn() };
  const router = createPointerRouter();
  const createScene = createDawSceneFactory({
    ...{ model, clock, settings, ...callbacks },
    onChangeView: (change) => (scene = showView(change)),
    ...options,
  });
  function showView(change: Partial<DawViewState>) {
    const view = { ...INITIAL_VIEW_STATE, ...change };
    const nextScene = createScene(
      layoutDawSurface('wide', { width: 1156, height: 745 }, view, settings)
    );
    router.setScene(nextScene, clock.getTimeMs());
    return nextScene;
  }
  let scene = showView({});

  const findControl = (label: string) =>
    scene.controls.find((control) => control.accessibility?.some((part) => part.label === label));
  const getCenter = (label: string) => getRectCenter(findControl(label)!.frame);
  const touch = (phase: TouchPhase, point: Point, id = 0) =>
    router.routeTouches(phase, [{ id, ...point }], clock.getTimeMs());
  function tapControl(label: string, id = 0) {
    const center = getCenter(label);
    touch('down', center, id);
    touch('up', center, id);
  }
  const getVisual = (label: string) => findControl(label)!.getVisual(clock.getTimeMs());
  return { ...daw, ...callbacks, scene, findControl, getCenter, getVisual, touch, tapControl };
}
