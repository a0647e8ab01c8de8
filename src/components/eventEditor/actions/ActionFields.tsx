import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { findActionTarget } from '@/core/editor/actionTargets';
import { getActionDefinition } from '@/core/eventTypes/actions/actionDefinitions';
import type { EventFieldsProps } from '../eventEditorScope';
import { ACTION_VIEWS, listActionKindOptions } from './actionViews';
import { TargetField } from './TargetField';
import { useActionTargetSource } from './useActionTargets';

export function ActionFields({ form, scope }: EventFieldsProps): ReactElement | null {
  const source = useActionTargetSource(scope.controllerId);
  const { action } = form.values;
  if (!action || !source) return null;
  const options = listActionKindOptions(source.document.controller);
  const isOffered = options.some(({ value }) => value === action.kind);
  const target = findActionTarget(action, source);
  const { Fields } = ACTION_VIEWS[action.kind];
  return (
    <>
      <SelectField
        label="Action"
        options={options}
        value={action.kind}
        error={isOffered ? undefined : 'Choose an action.'}
        onChange={(kind) => {
          if (kind !== action.kind) form.setValues({ action: getActionDefinition(kind).defaults });
        }}
      />
      {isOffered && (
        <TargetField
          {...{ action, source, target }}
          ownerId={scope.module?.id}
          onChange={(changedAction) => form.setValues({ action: changedAction })}
        />
      )}
      {isOffered && Fields && <Fields {...{ form, scope, target }} />}
    </>
  );
}
