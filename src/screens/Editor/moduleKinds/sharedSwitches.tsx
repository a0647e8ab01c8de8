import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/fields/SwitchRow';
import { scalePosition } from '@/core/common/math';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';

export function SpringReturnSwitch({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <SwitchRow
      title="Spring return"
      subtitle="Goes back to its default when released"
      {...form.bindFlag('hasSpringReturn')}
    />
  );
}

export function VelocitySwitch({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <SwitchRow
      title="Velocity from position"
      subtitle="Otherwise every hit sends the max"
      {...form.bindFlag('isVelocitySensitive')}
    />
  );
}

export function BipolarSwitch({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { min, max, defaultValues, isBipolar = false } = form.values;
  // A pitch wheel or a pan knob must rest at the center, unless the user chose another default.
  const centeredDefault = defaultValues[0] === min && {
    defaultValues: [scalePosition(0.5, min, max)],
  };
  return (
    <SwitchRow
      title="Bipolar"
      subtitle="Draws the value from the center"
      value={isBipolar}
      onChange={(isOn) => form.setValues({ isBipolar: isOn, ...(isOn && centeredDefault) })}
    />
  );
}
