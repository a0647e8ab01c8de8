import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import { createStaticScene } from './editorScene';
import { convertToRect } from '@/core/document/layout/layoutFrames';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { listUncoveredModules } from '@/core/document/layout/panelContents';

export type BuildSelectionScene = (
  page: ControllerPage,
  selectedIds: readonly string[]
) => SurfaceScene<undefined>;

interface CachedControl {
  module: ControlModule;
  isSelected: boolean;
  control: SurfaceControl<undefined>;
}

function createControl(
  module: ControlModule,
  isSelected: boolean,
  activate: () => void
): SurfaceControl<undefined> {
  const { id, kind, x, y, w, h } = module;
  const text = `${isSelected ? 'Selected. ' : ''}${getModuleDefinition(kind).name} at ${x}, ${y}, ${w} by ${h}`;
  return {
    key: id,
    frame: convertToRect(module),
    getVisual: () => undefined,
    accessibility: [
      {
        label: getModuleName(module),
        role: 'button',
        hint: 'Selects it. The inspector has its position and size.',
        getState: () => ({ text }),
        activate,
      },
    ],
  };
}

/** The page for a screen reader: one button per module. Unchanged modules keep their control. */
export function createSelectionSceneBuilder(
  onActivate: (moduleId: string) => void
): BuildSelectionScene {
  const cache = new Map<string, CachedControl>();
  return (page, selectedIds) => {
    const selectedIdSet = new Set(selectedIds);
    const controls = listUncoveredModules(page).map((module) => {
      const isSelected = selectedIdSet.has(module.id);
      const cached = cache.get(module.id);
      if (cached?.module === module && cached.isSelected === isSelected) return cached.control;
      const control = createControl(module, isSelected, () => onActivate(module.id));
      cache.set(module.id, { module, isSelected, control });
      return control;
    });
    return createStaticScene(page, controls);
  };
}
