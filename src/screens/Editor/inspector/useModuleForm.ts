import { useMemo } from 'react';

import type { LiveFormControl } from '@/components/liveForm/useLiveFields';
import { useLiveFormControl } from '@/components/liveForm/useLiveForm';
import { type ControlModule, moduleFieldsSchema } from '@/core/document/moduleSchema';
import { moduleSchema } from '@/core/document/moduleValidation';
import { type ModuleChanges, updateModules } from '@/core/editor/edits/moduleEdits';
import { useEditorSession } from '../editorSession';

const NO_ITEMS: never[] = [];

export interface ModuleFieldsProps {
  control: LiveFormControl<ControlModule>;
}

/** Returns a function that edits `moduleId`. Changes with the same `fieldKey` are one undo step. */
export function useUpdateModule(
  moduleId: string
): (changes: ModuleChanges, fieldKey?: string) => void {
  const { getState, runEdit } = useEditorSession();
  return (changes, fieldKey) =>
    runEdit(updateModules(getState().page.id, [moduleId], changes), {
      coalesceKey: fieldKey && `${moduleId}.${fieldKey}`,
    });
}

/**
 * Events and keyswitch entries have forms of their own. Leaving them out here spares every
 * keystroke from copying and validating up to 512 entries.
 */
export function useModuleForm(module: ControlModule): LiveFormControl<ControlModule> {
  const updateModule = useUpdateModule(module.id);
  const { keyswitch } = module;
  const bank = useMemo(() => keyswitch && { ...keyswitch, entries: NO_ITEMS }, [keyswitch]);
  const value = useMemo(() => ({ ...module, events: NO_ITEMS, keyswitch: bank }), [bank, module]);
  return useLiveFormControl<ControlModule>({
    value,
    schema: moduleSchema,
    fieldSchemas: moduleFieldsSchema.shape,
    onChange(changes) {
      const restored = changes.keyswitch && {
        keyswitch: { ...changes.keyswitch, entries: keyswitch?.entries ?? [] },
      };
      updateModule({ ...changes, ...restored }, Object.keys(changes).join());
    },
  });
}
