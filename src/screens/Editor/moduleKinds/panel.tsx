import type { ReactElement, ReactNode } from 'react';

import { SwitchRow } from '@/components/fields/SwitchRow';
import type { ModuleOfKind } from '@/core/moduleKinds/moduleSchema';
import { BackgroundFields } from '../moduleFields/BackgroundFields';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import type { KindEditor } from './KindEditor';

function ConnectionSwitch({ module }: { module: ModuleOfKind<'panel'> }): ReactElement {
  return (
    <SwitchRow
      title="Status dot"
      subtitle="Shows whether the devices of its controls are connected"
      {...useModuleForm(module).bindFlag('showsConnection')}
    />
  );
}

export const panelEditor: KindEditor = {
  icon: 'rectangle-outline',
  captionPlaceholder: 'None',
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [
    ({ module }: ModuleFieldsProps): ReactNode =>
      module.kind === 'panel' && <ConnectionSwitch module={module} />,
    BackgroundFields,
  ],
  modeFields: [],
  switchFields: [],
};
