import { createListeners } from '@/core/common/listeners';
import type { ControllerPage } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { convertToRect } from '@/core/document/layout/layoutFrames';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import type { ModularModel } from '../modularModel';
import { getPageSize } from './pageZoom';
import { getModuleFrame } from './moduleFrame';
import { showHostAppearance } from './showHostAppearance';

export interface PageSceneOptions {
  middleC: MiddleC;
  /** The user tapped a display to type a value for the module with `state`. */
  onTypeValue?: (state: ModuleState) => void;
}

/**
 * Returns a function that gives the playable scene of a page in one window, with controls keyed by
 * module id. A module that is unchanged since the last call keeps its control, and so its pointers.
 */
export function createPageSceneBuilder(
  model: ModularModel,
  options: PageSceneOptions
): (page: ControllerPage) => SurfaceScene<ControlVisual> {
  const { middleC, onTypeValue } = options;
  const localChanges = createListeners<[string]>();
  let controlsByModule = new Map<ControlModule, SurfaceControl<ControlVisual>>();

  function createControl(module: ControlModule): SurfaceControl<ControlVisual> | undefined {
    const key = module.id;
    const state = model.findModuleState(key);
    if (!state) return undefined;
    const frame = getModuleFrame(module);
    const invalidate = (): void => localChanges.emit(key);
    const context = {
      model,
      state,
      frame,
      middleC,
      label: getModuleName(module),
      invalidate,
      onTypeValue,
    };
    const control = {
      key,
      frame,
      hitFrame: convertToRect(module),
      getVisual: () => state.definition.createVisual(state, middleC, state),
      ...state.definition.createControl(context),
    };
    return showHostAppearance(control, state, context.label);
  }

  return (page) => {
    const previousControls = controlsByModule;
    controlsByModule = new Map();
    // A display is redrawn when its source changes, which may be on another page.
    const keysByModuleId = new Map<string, string[]>();
    for (const module of page.modules) {
      const { id, sourceModuleId } = module;
      // A bound display depends on its source too, which may have been edited.
      const reusedControl = sourceModuleId ? undefined : previousControls.get(module);
      const control = reusedControl ?? createControl(module);
      if (!control) continue;
      controlsByModule.set(module, control);
      for (const shownId of sourceModuleId ? [id, sourceModuleId] : [id]) {
        keysByModuleId.set(shownId, [...(keysByModuleId.get(shownId) ?? []), id]);
      }
    }
    return {
      ...getPageSize(page),
      controls: [...controlsByModule.values()],
      trackPointer: model.deferPageRules,
      subscribe(invalidate) {
        const unsubscribeLocal = localChanges.subscribe(invalidate);
        const unsubscribeDevice = model.onModuleChange((moduleId) => {
          keysByModuleId.get(moduleId)?.forEach((key) => invalidate(key));
        });
        return () => {
          unsubscribeLocal();
          unsubscribeDevice();
        };
      },
    };
  };
}

/** The scene of a page that is not edited while it is shown. */
export function createPageScene(
  model: ModularModel,
  page: ControllerPage,
  options: PageSceneOptions
): SurfaceScene<ControlVisual> {
  return createPageSceneBuilder(model, options)(page);
}
