import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoteField } from '@/components/eventEditor/NoteField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { type ModuleFieldsProps, useModuleForm } from '../inspector/useModuleForm';
import type { KindEditor } from './KindEditor';
import { VelocitySwitch } from './sharedSwitches';

function KeyboardFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <>
      <FieldRow>
        <NoteField label="Lowest note" {...form.bindPart('keyboard', 'firstNote')} />
        <BufferedNumberField
          label="Keys"
          style={formStyles.cell}
          {...form.bindPart('keyboard', 'keyCount')}
        />
      </FieldRow>
      <View>
        <SwitchRow
          title="Glide"
          subtitle="A sliding finger plays each key"
          {...form.bindPart('keyboard', 'hasGlide')}
        />
        <SwitchRow title="Octave buttons" {...form.bindPart('keyboard', 'hasOctaveButtons')} />
      </View>
    </>
  );
}

export const keyboardEditor: KindEditor = {
  icon: 'piano',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  displayRole: 'none',
  lookFields: [],
  modeFields: [KeyboardFields],
  switchFields: [VelocitySwitch],
};
