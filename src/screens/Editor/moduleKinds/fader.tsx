import type { ReactElement } from 'react';

import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';
import { BipolarSwitch, SpringReturnSwitch } from './sharedSwitches';

const ORIENTATION_OPTIONS = listNamedOptions({ vertical: 'Vertical', horizontal: 'Horizontal' });

function OrientationField({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { isHorizontal = false, w, h } = form.values;
  return (
    <SegmentedControl
      label="Orientation"
      options={ORIENTATION_OPTIONS}
      value={isHorizontal ? 'horizontal' : 'vertical'}
      onChange={(orientation) => {
        const isNowHorizontal = orientation === 'horizontal';
        if (isNowHorizontal !== isHorizontal)
          form.setValues({ isHorizontal: isNowHorizontal, w: h, h: w });
      }}
    />
  );
}

function JumpSwitch({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <SwitchRow
      title="Jump to touch"
      subtitle="Otherwise it moves from where it is"
      {...form.bindFlag('jumpsToTouch')}
    />
  );
}

export const faderEditor: KindEditor = {
  icon: 'tune-vertical-variant',
  captionPlaceholder: undefined,
  defaultLabels: ['Default'],
  steps: { unsteppedName: 'Continuous', hasEqualSteps: true },
  isDisplaySource: true,
  lookFields: [],
  modeFields: [OrientationField],
  switchFields: [BipolarSwitch, SpringReturnSwitch, JumpSwitch],
};
