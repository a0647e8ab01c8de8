import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { ControlVisual } from '@/core/surface/visuals';
import { createModuleState } from './createModuleState';
import type { ControlModule } from './moduleSchema';

export type FindModule = (moduleId: string) => ControlModule | undefined;

/** How `module` looks while it and the modules that `findModule` gives have their defaults. */
export function createRestingVisual(
  module: ControlModule,
  middleC: MiddleC,
  findModule: FindModule = () => undefined
): ControlVisual {
  const state = createModuleState(module);
  return state.definition.createVisual(state, middleC, {
    findModuleState(moduleId) {
      const source = findModule(moduleId);
      return source && createModuleState(source);
    },
    visibility: { isHidden: (moduleId) => findModule(moduleId)?.startsHidden === true },
  });
}

/** Indexes `pages` at the first call, because most pages show no other module. */
export function createModuleFinder(
  pages: readonly { modules: readonly ControlModule[] }[]
): FindModule {
  let modulesById: Map<string, ControlModule> | undefined;
  return (moduleId) => {
    modulesById ??= new Map(
      pages.flatMap(({ modules }) => modules).map((module) => [module.id, module])
    );
    return modulesById.get(moduleId);
  };
}
