import { type ReactElement, useState } from 'react';

import type { ChoiceOption } from '@/components/fields/choiceOption';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SelectField } from '@/components/fields/SelectField';
import { FieldButton } from '@/components/liveForm/FieldButton';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { createStepList } from '@/core/editor/edits/stepListEdits';
import type { KindEditor } from '../../moduleKinds/KindEditor';
import { StepListSheet } from './StepListSheet';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';

type StepMode = 'none' | 'equal' | 'named';

const DEFAULT_STEP_COUNT = 8;

type StepOptions = NonNullable<KindEditor['steps']>;

function listModeOptions({ unsteppedName, hasEqualSteps }: StepOptions): ChoiceOption<StepMode>[] {
  return [
    { value: 'none', label: unsteppedName },
    ...(hasEqualSteps ? [{ value: 'equal' as const, label: 'Equal steps' }] : []),
    {
      value: 'named',
      label: 'Named steps',
      description: 'Each with a label, a value and a color',
      feature: 'multiStep',
    },
  ];
}

export function StepFields({ module, ...options }: ModuleFieldsProps & StepOptions): ReactElement {
  const form = useModuleForm(module);
  const { steps, stepList } = form.values;
  const [isListOpen, setIsListOpen] = useState(false);
  const mode = stepList ? 'named' : steps === undefined ? 'none' : 'equal';

  function setMode(nextMode: StepMode): void {
    if (nextMode === mode) return;
    form.setValues({
      steps: nextMode === 'equal' ? DEFAULT_STEP_COUNT : undefined,
      stepList: nextMode === 'named' ? createStepList(form.values) : undefined,
    });
  }

  const hasStepError = stepList?.some((_step, index) => form.getError(`stepList.${index}.value`));
  return (
    <FieldRow largeTextColumnCount={1}>
      <SelectField
        label="Steps"
        options={listModeOptions(options)}
        value={mode}
        error={
          form.getError('stepList') ?? (hasStepError ? 'A step has a wrong value.' : undefined)
        }
        style={formStyles.wideCell}
        onChange={setMode}
      />
      {mode === 'equal' && (
        <BufferedNumberField
          label="Count"
          style={formStyles.cell}
          // Undefined would mean continuous, which only the Steps menu chooses.
          {...form.bindValue('steps', steps, (count) => ({ steps: count ?? Number.NaN }))}
        />
      )}
      {stepList && (
        <FieldButton label={`Edit ${stepList.length} steps`} onPress={() => setIsListOpen(true)} />
      )}
      {stepList && isListOpen && (
        <StepListSheet module={module} onClose={() => setIsListOpen(false)} />
      )}
    </FieldRow>
  );
}
