import { type ReactElement, useState } from 'react';

import { SelectButton } from '@/components/fields/SelectButton';
import { hasIconField } from '@/core/editor/table/tableRows';
import { IconSheet } from './IconSheet';
import { type ModuleFieldsProps, useUpdateModule } from './useModuleForm';

interface IconFieldProps {
  value: string | undefined;
  startsOpen?: boolean;
  onChange: (icon: string | undefined) => void;
}

export function IconField({ value, startsOpen = false, onChange }: IconFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <>
      <SelectButton label="Icon" valueLabel={value ?? 'None'} onPress={() => setIsOpen(true)} />
      {isOpen && <IconSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ModuleIconField({ module }: ModuleFieldsProps): ReactElement {
  const updateModule = useUpdateModule(module.id);
  const value = hasIconField(module) ? module.icon : undefined;
  return <IconField value={value} onChange={(icon) => updateModule({ icon })} />;
}
