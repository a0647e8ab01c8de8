import type { ReactElement } from 'react';

import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { type ModuleFieldsProps, useModuleForm } from '../moduleFields/useModuleForm';
import { ModuleIconField } from '../moduleFields/IconField';
import type { KindEditor } from './KindEditor';

const BUTTON_MODE_OPTIONS = listNamedOptions({ momentary: 'Momentary', toggle: 'Toggle' });

function ButtonFields({ module }: ModuleFieldsProps): ReactElement | null {
  const form = useModuleForm(module);
  const { buttonMode = 'momentary', min, max, defaultValues, stepList } = form.values;
  if (stepList) return null;
  return (
    <>
      <SegmentedControl
        label="Mode"
        options={BUTTON_MODE_OPTIONS}
        value={buttonMode}
        onChange={(mode) => form.setValues({ buttonMode: mode, defaultValues: [min] })}
      />
      {buttonMode === 'toggle' && (
        <>
          <BufferedTextField
            label="Exclusive group"
            placeholder="None"
            hint="Of the buttons with the same group name, only one is on."
            {...form.bindValue('exclusiveGroup', module.exclusiveGroup, (name: string) => ({
              exclusiveGroup: name || undefined,
            }))}
          />
          <SwitchRow
            title="On by default"
            value={(defaultValues[0] ?? min) > min}
            onChange={(isOn) =>
              form.setValues({ defaultValues: [isOn ? max : min], startsUnknown: undefined })
            }
          />
        </>
      )}
    </>
  );
}

export const buttonEditor: KindEditor = {
  icon: 'gesture-tap-button',
  captionPlaceholder: 'None',
  defaultLabels: [],
  steps: { unsteppedName: 'Off and on', hasEqualSteps: false },
  isDisplaySource: true,
  lookFields: [ModuleIconField],
  modeFields: [ButtonFields],
  switchFields: [],
};
