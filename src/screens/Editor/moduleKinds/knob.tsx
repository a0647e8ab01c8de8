import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/fields/SwitchRow';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';
import { BipolarSwitch } from './sharedSwitches';

function EndlessSwitch({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <SwitchRow
      title="Endless"
      subtitle="Its events can send relative steps"
      {...form.bindFlag('isEndless')}
    />
  );
}

export const knobEditor: KindEditor = {
  icon: 'knob',
  captionPlaceholder: undefined,
  defaultLabels: ['Default'],
  steps: { unsteppedName: 'Continuous', hasEqualSteps: true },
  isDisplaySource: true,
  lookFields: [],
  modeFields: [],
  switchFields: [BipolarSwitch, EndlessSwitch],
};
