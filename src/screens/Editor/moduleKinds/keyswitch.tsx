import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';

const KEYSWITCH_MODE_OPTIONS = [
  { value: 'tap', label: 'Tap', description: 'Sends a short note and stays selected' },
  { value: 'hold', label: 'Hold', description: 'The note sounds while you press' },
  { value: 'latch', label: 'Latch', description: 'The note sounds until you choose another' },
] as const;

function KeyswitchBankFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const [defaultIndex = 0] = module.defaultValues;
  const entryCount = module.keyswitch?.entries.length ?? 0;
  const entryNumberSchema = createIntegerSchema('an entry', 1, Math.max(1, entryCount));
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="Mode"
          options={KEYSWITCH_MODE_OPTIONS}
          style={formStyles.cell}
          {...form.bindPart('keyswitch', 'mode')}
        />
        <BufferedNumberField
          label="Columns"
          placeholder="Automatic"
          style={formStyles.cell}
          {...form.bindPart('keyswitch', 'columnCount')}
        />
      </FieldRow>
      {form.values.keyswitch?.mode === 'tap' && (
        <BufferedNumberField
          label="Entry selected at first"
          {...form.bindValue('defaultValues.0', defaultIndex + 1, (number = Number.NaN) => ({
            defaultValues: [number - 1],
          }))}
          validate={(number) => entryNumberSchema.safeParse(number).error?.issues[0]?.message}
        />
      )}
    </>
  );
}

export const keyswitchEditor: KindEditor = {
  icon: 'view-module',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: true,
  lookFields: [],
  modeFields: [KeyswitchBankFields],
  switchFields: [],
};
