import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TRIGGER_NAMES } from '@/core/editor/eventNames';
import { getLinkRange } from '@/core/moduleKinds/linkTargets';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { ValueFields } from '../ValueFields';
import type { ActionFieldsProps } from './ActionFieldsProps';

export function LinkFields({ form, scope, target }: ActionFieldsProps): ReactElement | null {
  const { action, valueMode } = form.values;
  if (action?.kind !== 'setModule' || !target?.module) return null;
  const { min, max } = getLinkRange(target.module);
  const { axisTriggers } = getModuleDefinition(target.module.kind);
  return (
    <>
      {axisTriggers.length > 0 && (
        <SelectField
          label="Part to set"
          options={axisTriggers.map((trigger, value) => ({ value, label: TRIGGER_NAMES[trigger] }))}
          value={action.axisIndex ?? 0}
          onChange={(axisIndex) => form.setValues({ action: { ...action, axisIndex } })}
        />
      )}
      <ValueFields
        form={form}
        scope={{ ...scope, min, max }}
        labels={{
          value: target.module.keyswitch ? 'Entry number' : 'Value',
          min: 'From',
          max: 'To',
        }}
      />
      {valueMode === 'direct' && <SwitchRow title="Invert" {...form.bindFlag('isInverted')} />}
    </>
  );
}
