import type { ReactElement, ReactNode } from 'react';

import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import type { ModuleOfKind } from '@/core/moduleKinds/moduleSchema';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';

function TempoFields({ module }: { module: ModuleOfKind<'tempo'> }): ReactElement {
  const form = useModuleForm(module);
  return (
    <>
      <BufferedNumberField
        label="Tempo in BPM"
        hint="Choose in Connections which devices get the clock, or which one it follows."
        allowsDecimal
        {...form.bindField('tempoBpm')}
      />
      <BufferedNumberField label="Beats per bar" {...form.bindField('beatsPerBar')} />
    </>
  );
}

export const tempoEditor: KindEditor = {
  icon: 'metronome',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [
    ({ module }: ModuleFieldsProps): ReactNode =>
      module.kind === 'tempo' && <TempoFields module={module} />,
  ],
  modeFields: [],
  switchFields: [],
};
