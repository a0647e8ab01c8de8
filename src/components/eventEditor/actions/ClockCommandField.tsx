import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { listNamedOptions } from '../eventEditorScope';
import type { ActionFieldsProps } from './ActionFieldsProps';

const COMMAND_OPTIONS = listNamedOptions({
  toggle: 'Start or stop',
  start: 'Start',
  stop: 'Stop',
  tap: 'Tap the tempo',
});

export function ClockCommandField({ form }: ActionFieldsProps): ReactElement | null {
  const { action } = form.values;
  if (action?.kind !== 'clock') return null;
  return (
    <SelectField
      label="Effect"
      options={COMMAND_OPTIONS}
      value={action.command}
      onChange={(command) => form.setValues({ action: { ...action, command } })}
    />
  );
}
