import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import type { PanelMode } from '@/core/eventTypes/actions/actionSchema';
import type { ActionFieldsProps } from './ActionFieldsProps';

const MODE_OPTIONS: ChoiceOption<PanelMode>[] = [
  { value: 'toggle', label: 'Show or hide', description: 'Each press changes it' },
  { value: 'follow', label: 'Show while on', description: 'While the control is held or lit' },
  { value: 'show', label: 'Show' },
  { value: 'hide', label: 'Hide' },
  { value: 'tab', label: 'Show as a tab', description: 'Hides the other tabs of its area' },
];

export function PanelModeFields({ form }: ActionFieldsProps): ReactElement | null {
  const { action, trigger } = form.values;
  if (action?.kind !== 'showPanel') return null;
  return (
    <>
      <SelectField
        label="Effect"
        options={MODE_OPTIONS}
        value={action.mode}
        onChange={(mode) => form.setValues({ action: { ...action, mode } })}
        hint={
          action.mode === 'follow' && trigger !== 'change'
            ? 'With the trigger “On change” it hides again.'
            : undefined
        }
      />
      {action.mode === 'follow' && <SwitchRow title="Invert" {...form.bindFlag('isInverted')} />}
    </>
  );
}
