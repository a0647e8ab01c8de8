import {
  type FieldBindings,
  listSchemaIssues,
  useFieldBindings,
} from '@/components/liveForm/useFieldBindings';
import { type ControlModule, moduleFieldsSchema } from '@/core/moduleKinds/moduleSchema';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { type ModuleChanges, updateModules } from '@/core/editor/edits/moduleEdits';
import { useWorkspace, useWorkspaceState } from '../workspace';

export interface ModuleFieldsProps {
  module: ControlModule;
}

/** Returns a function that edits `moduleId`. Changes with the same `fieldKey` are one undo step. */
export function useUpdateModule(
  moduleId: string
): (changes: ModuleChanges, fieldKey?: string) => void {
  const { runEdit } = useWorkspace();
  // A field that commits on unmount does so after another page is shown.
  const pageId = useWorkspaceState(({ page }) => page.id);
  return (changes, fieldKey) =>
    runEdit(updateModules(pageId, [moduleId], changes), {
      coalesceKey: fieldKey && `${moduleId}.${fieldKey}`,
    });
}

/** Events and up to 512 keyswitch entries have forms of their own, so a keystroke skips them. */
function omitEvents(module: ControlModule): ControlModule {
  const { keyswitch } = module;
  return { ...module, events: [], ...(keyswitch && { keyswitch: { ...keyswitch, entries: [] } }) };
}

/** Call it in each group of fields, so that a keystroke renders only that group. */
export function useModuleForm<TModule extends ControlModule>(
  module: TModule
): FieldBindings<TModule> {
  const updateModule = useUpdateModule(module.id);
  return useFieldBindings({
    values: module,
    listRefusals: (candidate) => listSchemaIssues(moduleFieldsSchema, omitEvents(candidate)),
    listProblems: (values) => listModuleProblems(omitEvents(values)),
    onChange: (changes) => updateModule(changes),
  });
}

/** A comparison for `memo`: fields that neither show nor read `ignoredKeys` skip their changes. */
export function createModuleComparison(
  ignoredKeys: readonly (keyof ControlModule)[]
): (previous: ModuleFieldsProps, next: ModuleFieldsProps) => boolean {
  return ({ module: previous }, { module: next }) => {
    const keys = Object.keys({ ...previous, ...next }) as (keyof ControlModule)[];
    return keys.every((key) => previous[key] === next[key] || ignoredKeys.includes(key));
  };
}
