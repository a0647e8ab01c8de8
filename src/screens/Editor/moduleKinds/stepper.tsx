import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/fields/SwitchRow';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';

function WrapSwitch({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <SwitchRow
      title="Wrap around"
      subtitle="Continues from the other end"
      {...form.bindFlag('wrapsAround')}
    />
  );
}

export const stepperEditor: KindEditor = {
  icon: 'plus-minus-variant',
  captionPlaceholder: undefined,
  defaultLabels: ['Default'],
  steps: { unsteppedName: 'Every value', hasEqualSteps: true },
  isDisplaySource: true,
  lookFields: [],
  modeFields: [],
  switchFields: [WrapSwitch],
};
