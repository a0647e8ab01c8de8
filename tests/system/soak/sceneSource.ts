import { createButtonControls } from '@/core/controllers/grid/scene/buttonControls';
import { createGridScene } from '@/core/controllers/grid/scene/gridScene';
import { createFaderControls } from '@/core/controllers/grid/scene/faderControls';
import { createPadControls } from '@/core/controllers/grid/scene/padControls';
import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { computeGridLayout } from '@/core/controllers/grid/gridLayout';
import type { GridModel } from '@/core/controllers/grid/gridModel';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import { computeLiveLayout } from '@/core/controllers/grid/live/scene/liveLayout';
import { createLiveScene } from '@/core/controllers/grid/live/scene/liveScene';
import { isLiveHost } from '@/core/document/gridStateSchema';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { layoutDawSurface } from '@/core/controllers/daw/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { createPageScene } from '@/core/controllers/modular/scene/pageScene';
import type { AnyControllerModel } from '@/core/controllers/createControllerRuntime';
import type { SurfaceScene } from '@/core/surface/scene';

const TABLET_SIZE = { width: 1180, height: 760 };
const LIVE_PAGES = ['session', 'mixer', 'device'] as const;

/** Returns the same scene until the page, the view or the host's layout changes, as a screen does. */
export type GetScene = (pageIndex: number) => SurfaceScene<unknown>;

function memoizeLatest<TKey, TValue>(createValue: (key: TKey) => TValue) {
  let latest: { key: TKey; value: TValue } | undefined;
  return (key: TKey) => {
    if (!latest || latest.key !== key) latest = { key, value: createValue(key) };
    return latest.value;
  };
}

function createModularSource(model: ModularModel, { pages }: ControllerDocument): GetScene {
  const getScene = memoizeLatest((index: number) =>
    createPageScene(model, pages[index]!, { middleC: 'C3' })
  );
  return (pageIndex) => getScene(pageIndex % pages.length);
}

function createDawSource(model: DawModel, document: ControllerDocument, clock: Clock) {
  const settings = getDawSettings(document);
  let view = INITIAL_VIEW_STATE;
  const createScene = createDawSceneFactory({
    model,
    settings,
    clock,
    assignmentGesture: 'longPress',
    onChangeView(change) {
      view = { ...view, ...change };
    },
  });
  const getScene = memoizeLatest((shownView: typeof view) =>
    createScene(layoutDawSurface('wide', TABLET_SIZE, shownView, settings))
  );
  return () => getScene(view);
}

function createGridSource(model: GridModel): GetScene {
  const context = {
    model,
    layout: computeGridLayout(TABLET_SIZE, 'hardware', false),
    rotation: 'none',
    middleC: 'C3',
    isMotionReduced: false,
    touchChanges: createListeners<[string]>(),
  } as const;
  const buttons = createButtonControls(context);
  const getScene = memoizeLatest(() => {
    const { layout, areFadersHorizontal } = model.getSnapshot();
    const center =
      layout === 'faders'
        ? createFaderControls(context, areFadersHorizontal)
        : createPadControls(context, layout);
    return createGridScene(context, [...buttons, ...center]);
  });
  return () => {
    const { layout, areFadersHorizontal } = model.getSnapshot();
    return getScene(`${layout} ${areFadersHorizontal}`);
  };
}

function createLiveSource(session: LiveSession): GetScene {
  return memoizeLatest((pageIndex: number): SurfaceScene<unknown> => {
    const layout = computeLiveLayout(TABLET_SIZE, LIVE_PAGES[pageIndex % LIVE_PAGES.length]!);
    const scene = createLiveScene(session, layout, () => undefined);
    return {
      ...scene,
      subscribe(invalidate) {
        const unsubscribes = [scene.subscribe(invalidate), session.requestView(layout.request)];
        return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}

/** The scenes that the screens build for one version of `document`, without React. */
export function createSceneSource(
  model: AnyControllerModel,
  document: ControllerDocument,
  clock: Clock
): GetScene {
  if (model.type === 'modular') return createModularSource(model, document);
  if (model.type === 'daw') return createDawSource(model, document, clock);
  return isLiveHost(document) ? createLiveSource(model.live) : createGridSource(model);
}
