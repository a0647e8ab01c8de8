import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

/** The label, or the name of the kind when the label is empty. */
export function getModuleName({ label, kind }: ControlModule): string {
  return label.trim() === '' ? getModuleDefinition(kind).name : label;
}
