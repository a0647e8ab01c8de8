import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { type ControlModule, type ModuleKind, moduleKindSchema } from './moduleSchema';

/** The label, or the name of the kind when the label is empty. */
export function getModuleName({ label, kind }: ControlModule): string {
  return label.trim() === '' ? getModuleDefinition(kind).name : label;
}

export const MODULE_KIND_NAMES = Object.fromEntries(
  moduleKindSchema.options.map((kind) => [kind, getModuleDefinition(kind).name])
) as Record<ModuleKind, string>;
