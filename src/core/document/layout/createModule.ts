import { getControlHue } from '@/core/common/color';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import type { ControlModule, ModuleKind } from '@/core/moduleKinds/moduleSchema';

/** A valid module of `kind` without events, with `fields` applied on top. */
export function createModule(
  id: string,
  kind: ModuleKind,
  fields: Partial<ControlModule> = {}
): ControlModule {
  const { name, defaults } = getModuleDefinition(kind);
  // `defaults` has the fields that `kind` requires, which the compiler cannot relate to `kind`.
  return {
    id,
    kind,
    label: name,
    x: 0,
    y: 0,
    color: getControlHue(0),
    style: 'standard',
    min: 0,
    max: 127,
    defaultValues: [0],
    events: [],
    ...defaults,
    ...fields,
  } as ControlModule;
}
