import { getModuleFrame } from '@/core/controllers/modular/scene/moduleFrame';
import type { ControllerPage } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { listUncoveredModules } from '@/core/document/layout/panelContents';
import { createRestingVisual, type FindModule } from '@/core/moduleKinds/moduleVisual';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import { createStaticScene } from './editorScene';

export interface TargetVisual {
  moduleVisual: ControlVisual;
  isTarget: boolean;
  isChosen: boolean;
}

interface TargetSceneOptions {
  middleC: MiddleC;
  findModule: FindModule;
  targetIds: ReadonlySet<string>;
  chosenId: string | undefined;
  onChoose: (moduleId: string) => void;
}

/** A still picture of `page`, in which a tap on a target chooses it. */
export function createTargetScene(
  page: ControllerPage,
  { middleC, findModule, targetIds, chosenId, onChoose }: TargetSceneOptions
): SurfaceScene<TargetVisual> {
  const controls = listUncoveredModules(page).map((module): SurfaceControl<TargetVisual> => {
    const isTarget = targetIds.has(module.id);
    const isChosen = module.id === chosenId;
    const control = {
      key: module.id,
      frame: getModuleFrame(module),
      getVisual: () => ({
        moduleVisual: createRestingVisual(module, middleC, findModule),
        isTarget,
        isChosen,
      }),
    };
    if (!isTarget) return control;
    const activate = (): void => onChoose(module.id);
    const text = isChosen ? 'Chosen' : undefined;
    return {
      ...control,
      behavior: { begin: () => ({ end: (reason) => reason === 'lift' && activate() }) },
      accessibility: [
        {
          label: `Choose ${getModuleName(module)}`,
          role: 'button',
          getState: () => ({ text }),
          activate,
        },
      ],
    };
  });
  return createStaticScene(page, controls);
}
