import type { ChoiceOption } from '@/components/fields/choiceOption';
import { getModuleName } from '@/core/document/layout/moduleNames';
import type { ControllerLayout } from '@/core/editor/layout';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

export type SourceOption = ChoiceOption<string | undefined>;

/** One option for each module of any page that `isSource` accepts. */
export function listSourceOptions(
  { pages }: ControllerLayout,
  isSource: (module: ControlModule) => boolean,
  getIcon?: (module: ControlModule) => SourceOption['icon']
): SourceOption[] {
  return pages.flatMap((page) =>
    page.modules.filter(isSource).map((module) => ({
      value: module.id,
      label: getModuleName(module),
      description: pages.length > 1 ? page.name : undefined,
      icon: getIcon?.(module),
    }))
  );
}
