import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoteField } from '@/components/eventEditor/NoteField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { KeyboardModule } from '@/core/moduleKinds/definitions/keyboard';
import { ExpressionFields } from '../moduleFields/ExpressionFields';
import { ScaleFields } from '../moduleFields/ScaleFields';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';
import { VelocitySwitch } from './sharedSwitches';

function KeyboardFields({ module }: { module: KeyboardModule }): ReactElement {
  const form = useModuleForm(module);
  return (
    <>
      <FieldRow>
        <NoteField label="Lowest note" {...form.bindPart('keyboard', 'firstNote')} />
        <BufferedNumberField
          label={module.scale ? 'Notes in range' : 'Keys'}
          style={formStyles.cell}
          {...form.bindPart('keyboard', 'keyCount')}
        />
      </FieldRow>
      <View>
        {!module.mpe && (
          <SwitchRow
            title="Glide"
            subtitle="A sliding finger plays each key"
            {...form.bindPart('keyboard', 'hasGlide')}
          />
        )}
        <SwitchRow title="Octave buttons" {...form.bindPart('keyboard', 'hasOctaveButtons')} />
        <ScaleFields module={module} />
        <ExpressionFields module={module} />
      </View>
    </>
  );
}

export const keyboardEditor: KindEditor = {
  icon: 'piano',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [],
  modeFields: [
    ({ module }: ModuleFieldsProps): ReactElement | false =>
      module.kind === 'keyboard' && <KeyboardFields module={module} />,
  ],
  switchFields: [VelocitySwitch],
};
