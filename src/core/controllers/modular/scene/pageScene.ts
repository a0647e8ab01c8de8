import { shallowEqual } from 'fast-equals';

import { createListeners } from '@/core/common/listeners';
import type { ControllerPage } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { listPanelContents } from '@/core/document/layout/panelContents';
import { includeSources, listDependencyIds } from '@/core/moduleKinds/moduleSources';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { convertToRect } from '@/core/document/layout/layoutFrames';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import type { ModularModel } from '../modularModel';
import { getPageSize } from './pageZoom';
import { getModuleFrame } from './moduleFrame';
import { type ConnectionSource, showConnection } from './showConnection';
import { showHostAppearance } from './showHostAppearance';

export interface PageSceneOptions {
  middleC: MiddleC;
  /** The user tapped a display to type a value for the module with `state`. */
  onTypeValue?: (state: ModuleState) => void;
  /** Absent: the dots of panels with `showsConnection` show no state. */
  connections?: ConnectionSource;
}

interface BuiltControl {
  control: SurfaceControl<ControlVisual>;
  /** The modules of `listDependencyIds`, as they were when `control` was created. */
  dependencies: readonly (ControlModule | undefined)[];
}

/**
 * Returns a function that gives the playable scene of a page in one window, with controls keyed by
 * module id. A module that is unchanged since the last call keeps its control, and so its pointers.
 */
export function createPageSceneBuilder(
  model: ModularModel,
  options: PageSceneOptions
): (page: ControllerPage) => SurfaceScene<ControlVisual> {
  const { middleC, onTypeValue, connections } = options;
  const localChanges = createListeners<[string]>();
  let builtByModule = new Map<ControlModule, BuiltControl>();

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
      getVisual: () => state.definition.createVisual(state, middleC, model),
      ...state.definition.createControl(context),
    };
    return showHostAppearance(control, state, context.label);
  }

  return (page) => {
    const previouslyBuilt = builtByModule;
    builtByModule = new Map();
    const controls: SurfaceControl<ControlVisual>[] = [];
    const connectionKeys: string[] = [];
    const ownKeys = new Set<string>();
    // A control is redrawn when a dependency changes, which may be on another page.
    const keysByDependencyId = new Map<string, string[]>();
    for (const module of page.modules) {
      const dependencyIds = listDependencyIds(module);
      const dependencies = dependencyIds.map((id) => model.findModuleState(id)?.module);
      const previous = previouslyBuilt.get(module);
      const isReusable = previous && shallowEqual(previous.dependencies, dependencies);
      const control = isReusable ? previous.control : createControl(module);
      if (!control) continue;
      builtByModule.set(module, { control, dependencies });
      ownKeys.add(module.id);
      for (const id of dependencyIds) {
        keysByDependencyId.set(id, [...(keysByDependencyId.get(id) ?? []), module.id]);
      }
      if (connections && module.kind === 'panel' && module.showsConnection) {
        const contents = includeSources(listPanelContents(page, module), model.findModuleState);
        const panel = { name: getModuleName(module), contents };
        controls.push(showConnection(control, panel, connections));
        connectionKeys.push(module.id);
      } else {
        controls.push(control);
      }
    }
    return {
      ...getPageSize(page),
      controls,
      trackPointer: model.deferPageRules,
      subscribe(invalidate) {
        const unsubscribeLocal = localChanges.subscribe(invalidate);
        const unsubscribeDevice = model.onModuleChange((moduleId) => {
          if (ownKeys.has(moduleId)) invalidate(moduleId);
          keysByDependencyId.get(moduleId)?.forEach((key) => invalidate(key));
        });
        const unsubscribeStatus = connections?.onStatus(() => {
          for (const key of connectionKeys) invalidate(key);
        });
        return () => {
          unsubscribeLocal();
          unsubscribeDevice();
          unsubscribeStatus?.();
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
