import { LAYOUT_UNIT } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { Size } from '@/core/surface/geometry';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import type { DragPreview } from './canvasDrags';
import { translateFrame } from '@/core/document/layout/layoutFrames';
import { getModuleFrame } from '@/core/controllers/modular/scene/moduleFrame';
import { listDependencyIds } from '@/core/moduleKinds/moduleSources';
import { createRestingVisual, type FindModule } from '@/core/moduleKinds/moduleVisual';

/** The dotted page background behind the modules. */
interface PageVisual {
  kind: 'page';
}

export type EditorVisual = ControlVisual | PageVisual;
type EditorControl = SurfaceControl<EditorVisual>;

interface Dependency {
  id: string;
  module: ControlModule | undefined;
}

interface CachedControl {
  module: ControlModule;
  dependencies: readonly Dependency[];
  control: EditorControl;
}

/** A scene whose controls never change by themselves. `page` is in grid units. */
export function createStaticScene<TVisual>(
  page: Size,
  controls: SurfaceControl<TVisual>[]
): SurfaceScene<TVisual> {
  const size = { width: page.width * LAYOUT_UNIT, height: page.height * LAYOUT_UNIT };
  return { ...size, controls, subscribe: () => () => undefined };
}

/** The modules as they look during `preview`. Those that it does not touch keep their identity. */
export function applyPreview(
  modules: readonly ControlModule[],
  preview: DragPreview | undefined
): readonly ControlModule[] {
  switch (preview?.kind) {
    case 'move':
      return modules.map((module) =>
        preview.modules.has(module) ? translateFrame(module, preview.offset) : module
      );
    case 'resize':
      return modules.map((module) =>
        module === preview.module ? { ...module, ...preview.frame } : module
      );
    case 'insert': {
      const inserted = { ...preview.module, ...preview.frame };
      return inserted.kind === 'panel' ? [inserted, ...modules] : [...modules, inserted];
    }
    default:
      return modules;
  }
}

export type BuildEditorScene = (
  page: Size,
  modules: readonly ControlModule[],
  findSource: FindModule
) => SurfaceScene<EditorVisual>;

/** An unchanged module gets the same control in every scene, and so keeps its recorded picture. */
export function createEditorSceneBuilder(middleC: MiddleC): BuildEditorScene {
  const cache = new Map<string, CachedControl>();
  let pageControl: EditorControl | undefined;

  function getPageControl(page: Size): EditorControl {
    const frame = {
      x: 0,
      y: 0,
      width: page.width * LAYOUT_UNIT,
      height: page.height * LAYOUT_UNIT,
    };
    if (pageControl?.frame.width !== frame.width || pageControl.frame.height !== frame.height) {
      // No module id can begin with a colon.
      pageControl = { key: ':page', frame, getVisual: () => ({ kind: 'page' }) };
    }
    return pageControl;
  }

  return (page, modules, findSource) => {
    const isCurrent = ({ id, module }: Dependency): boolean => findSource(id) === module;
    const controls = modules.map((module) => {
      const cached = cache.get(module.id);
      if (cached?.module === module && cached.dependencies.every(isCurrent)) return cached.control;
      const dependencies = listDependencyIds(module).map((id) => ({ id, module: findSource(id) }));
      const control = {
        key: module.id,
        frame: getModuleFrame(module),
        getVisual: () => createRestingVisual(module, middleC, findSource),
      };
      cache.set(module.id, { module, dependencies, control });
      return control;
    });
    return createStaticScene(page, [getPageControl(page), ...controls]);
  };
}
