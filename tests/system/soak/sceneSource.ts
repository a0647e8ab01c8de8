import { createButtonControls } from '../../../src/core/launchpad/scene/buttonControls';
import { createGridScene } from '../../../src/core/launchpad/scene/gridScene';
import { createFaderControls } from '../../../src/core/launchpad/scene/faderControls';
import { createPadControls } from '../../../src/core/launchpad/scene/padControls';
import type { Clock } from '../../../src/core/common/clock';
import { createListeners } from '../../../src/core/common/listeners';
import type { ControllerDocument } from '../../../src/core/controller/documentSchema';
import { computeGridLayout } from '../../../src/core/launchpad/gridLayout';
import type { LaunchpadDevice } from '../../../src/core/launchpad/launchpadDevice';
import { getDawSettings } from '../../../src/core/mackie/dawSettings';
import { layoutDawSurface } from '../../../src/core/mackie/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '../../../src/core/mackie/layout/elements';
import type { MackieDevice } from '../../../src/core/mackie/mackieDevice';
import { createDawSceneFactory } from '../../../src/core/mackie/scene/dawScene';
import type { ModularDevice } from '../../../src/core/modular/modularDevice';
import { createPageScene } from '../../../src/core/modular/scene/pageScene';
import type { ControllerDevice } from '../../../src/core/runtime/createDevice';
import type { SurfaceScene } from '../../../src/core/surface/scene';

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

function createDawSource(device: MackieDevice, document: ControllerDocument, clock: Clock) {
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

function createGridSource(device: LaunchpadDevice): GetScene {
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
