import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import type { ControlModule, ModuleKind } from '@/core/moduleKinds/moduleSchema';
import type { CreateId } from '../createDocument';
import { createModule } from './createModule';

/** A module with the events that make it play at once, on the first CC or note numbers. */
export function createPlayableModule(createId: CreateId, kind: ModuleKind): ControlModule {
  return createModule(createId(), kind, getModuleDefinition(kind).createPlayableFields(createId));
}
