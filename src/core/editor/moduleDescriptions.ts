import { getModuleName } from '@/core/document/layout/moduleNames';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

export function formatModuleCount(count: number): string {
  return count === 1 ? '1 module' : `${count} modules`;
}

/** The name of a single module, or the count of several. */
export function describeModules(modules: readonly ControlModule[]): string {
  const [first] = modules;
  return first && modules.length === 1 ? getModuleName(first) : formatModuleCount(modules.length);
}
