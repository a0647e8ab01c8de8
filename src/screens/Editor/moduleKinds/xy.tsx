import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';
import { SpringReturnSwitch } from './sharedSwitches';

function AxisLabelFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { axisLabels = ['X', 'Y'] } = form.values;
  return (
    <FieldRow>
      <BufferedTextField
        label="X label"
        style={formStyles.cell}
        {...form.bindValue('axisLabels.0', axisLabels[0], (text) => ({
          axisLabels: [text, axisLabels[1]],
        }))}
      />
      <BufferedTextField
        label="Y label"
        style={formStyles.cell}
        {...form.bindValue('axisLabels.1', axisLabels[1], (text) => ({
          axisLabels: [axisLabels[0], text],
        }))}
      />
    </FieldRow>
  );
}

export const xyEditor: KindEditor = {
  icon: 'crosshairs-gps',
  captionPlaceholder: undefined,
  defaultLabels: ['Default X', 'Default Y'],
  steps: undefined,
  isDisplaySource: true,
  lookFields: [AxisLabelFields],
  modeFields: [],
  switchFields: [SpringReturnSwitch],
};
