import { createButtonControls } from '@/core/controllers/grid/scene/buttonControls';
import { createGridScene } from '@/core/controllers/grid/scene/gridScene';
import { createFaderControls } from '@/core/controllers/grid/scene/faderControls';
import { createPadControls } from '@/core/controllers/grid/scene/padControls';
import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { computeGridLayout } from '@/core/controllers/grid/gridLayout';
import type { GridDevice } from '@/core/controllers/grid/gridDevice';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { layoutDawSurface } from '@/core/controllers/daw/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import type { DawDevice } from '@/core/controllers/daw/dawDevice';
import { createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import type { ModularDevice } from '@/core/controllers/modular/modularDevice';
import { createPageScene } from '@/core/controllers/modular/scene/pageScene';
import type { ControllerDevice } from '@/core/controllers/createDevice';
import type { SurfaceScene } from '@/core/surface/scene';

const TABLET_SIZE = { width: 1180, height: 760 };

/** Returns the same scene until the page, the view or the host's layout changes, as a screen does. */
export type GetScene = (pageIndex: number) => SurfaceScene<unknown>;

function memoizeLatest<TKey, TValue>(createValue: (key: TKey) => TValue) {
  let latest: { key: TKey; value: TValue } | undefined;
  return (key: TKey) => {
    if (!latest || latest.key !== key) latest = { key, value: createValue(key) };
    return latest.value;
  };
}

function createModularSource(device: ModularDevice, { pages }: ControllerDocument): GetScene {
  const getScene = memoizeLatest((index: number) =>
    createPageScene(device, pages[index]!, { middleC: 'C3' })
  );
  return (pageIndex) => getScene(pageIndex % pages.length);
}

function createDawSource(device: DawDevice, document: ControllerDocument, clock: Clock) {
  const settings = getDawSettings(document);
  let view = INITIAL_VIEW_STATE;
  const createScene = createDawSceneFactory({
    device,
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

function createGridSource(device: GridDevice): GetScene {
  const context = {
    device,
    layout: computeGridLayout(TABLET_SIZE, 'hardware', false),
    rotation: 'none',
    middleC: 'C3',
    isMotionReduced: false,
    touchChanges: createListeners<[string]>(),
  } as const;
  const buttons = createButtonControls(context);
  const getScene = memoizeLatest(() => {
    const { layout, areFadersHorizontal } = device.getSnapshot();
    const center =
      layout === 'faders'
        ? createFaderControls(context, areFadersHorizontal)
        : createPadControls(context, layout);
    return createGridScene(context, [...buttons, ...center]);
  });
  return () => {
    const { layout, areFadersHorizontal } = device.getSnapshot();
    return getScene(`${layout} ${areFadersHorizontal}`);
  };
}

/** The scenes that the screens build for one version of `document`, without React. */
export function createSceneSource(
  device: ControllerDevice,
  document: ControllerDocument,
  clock: Clock
): GetScene {
  if (device.type === 'modular') return createModularSource(device, document);
  return device.type === 'daw'
    ? createDawSource(device, document, clock)
    : createGridSource(device);
}
