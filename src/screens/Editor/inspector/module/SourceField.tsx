import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { type ControllerLayout, listModules } from '@/core/editor/layout';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { useWorkspaceState } from '../../workspace';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { listSourceOptions, type SourceOption } from '../../moduleFields/sourceOptions';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';
import { getKindEditor } from '../../moduleKinds/kindEditors';

const OWN_VALUE_OPTION: SourceOption = {
  value: undefined,
  label: 'Its own events',
  icon: 'swap-horizontal',
};

function listOptions(layout: ControllerLayout, ownId: string): SourceOption[] {
  const moduleOptions = listSourceOptions(
    layout,
    ({ id, kind }) => id !== ownId && getKindEditor(kind).isDisplaySource,
    ({ kind }) => getKindEditor(kind).icon
  );
  return [OWN_VALUE_OPTION, ...moduleOptions];
}

/** Chooses the module whose value a display or the bar of a button shows. */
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
        subtitle={source ? getModuleName(source) : OWN_VALUE_OPTION.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Shows the value of"
          options={listOptions(layout, module.id)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
