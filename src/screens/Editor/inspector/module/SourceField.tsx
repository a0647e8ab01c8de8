import { type ReactElement, useState } from 'react';

import type { ChoiceOption } from '@/components/fields/choiceOption';
import { ListRow } from '@/components/common/ListRow';
import { type ControllerLayout, listModules } from '@/core/editor/layout';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { useWorkspaceState } from '../../workspace';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';
import { getKindEditor } from '../../moduleKinds/kindEditors';

const OWN_VALUE_LABEL = 'Its own events';

function listSourceOptions({ pages }: ControllerLayout): ChoiceOption<string | undefined>[] {
  const moduleOptions = pages.flatMap((page) =>
    page.modules
      .filter(({ kind }) => getKindEditor(kind).displayRole === 'source')
      .map((module) => ({
        value: module.id,
        label: getModuleName(module),
        description: pages.length > 1 ? page.name : undefined,
        icon: getKindEditor(module.kind).icon,
      }))
  );
  return [{ value: undefined, label: OWN_VALUE_LABEL, icon: 'swap-horizontal' }, ...moduleOptions];
}

/** Chooses the module whose value a display shows. */
export function SourceField({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const layout = useWorkspaceState((state) => state.layout);
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange } = form.bindField('sourceModuleId');
  const source = listModules(layout).find(({ id }) => id === value);
  return (
    <>
      <ListRow
        title="Shows the value of"
        subtitle={source ? getModuleName(source) : OWN_VALUE_LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Shows the value of"
          options={listSourceOptions(layout)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
