import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { ControlVisual } from '@/core/surface/visuals';
import { createModuleState } from './createModuleState';
import type { ControlModule } from './moduleSchema';

/** How `module` looks at its default values. `sourceModule` is the one that a display shows. */
export function createRestingVisual(
  module: ControlModule,
  middleC: MiddleC,
  sourceModule?: ControlModule
): ControlVisual {
  const state = createModuleState(module);
  const sourceState = sourceModule ? createModuleState(sourceModule) : state;
  return state.definition.createVisual(state, middleC, sourceState);
}
