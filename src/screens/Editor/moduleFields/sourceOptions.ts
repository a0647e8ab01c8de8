import type { ChoiceOption } from '@/components/fields/choiceOption';
import { listModuleTargets } from '@/core/editor/actionTargets';
import type { ControllerLayout } from '@/core/editor/layout';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

export type SourceOption = ChoiceOption<string | undefined>;

/** One option for each module of any page that `isSource` accepts. */
export function listSourceOptions(
  layout: ControllerLayout,
  isSource: (module: ControlModule) => boolean,
  getIcon?: (module: ControlModule) => SourceOption['icon']
): SourceOption[] {
  return listModuleTargets(layout, isSource).map(({ id, name, detail, module }) => ({
    value: id,
    label: name,
    description: detail,
    icon: getIcon?.(module),
  }));
}
