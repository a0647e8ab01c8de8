import { memo, type ReactElement } from 'react';

import { NumberField } from '@/components/fields/NumberField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField } from '@/components/fields/TextField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { useLiveFields } from '@/components/liveForm/useLiveFields';
import type { ModuleKind } from '@/core/document/moduleSchema';
import { StepFields } from './StepFields';
import type { ModuleFieldsProps } from './useModuleForm';

const SINGLE_DEFAULT_KINDS: ModuleKind[] = ['fader', 'knob', 'stepper', 'display'];
const STEPPED_KINDS: ModuleKind[] = ['fader', 'knob', 'button', 'stepper'];

/** The labels of `defaultValues`, for the kinds that have several. */
const AXIS_DEFAULT_LABELS: Partial<Record<ModuleKind, string[]>> = {
  xy: ['Default X', 'Default Y'],
  envelope: ['Attack', 'Decay', 'Sustain', 'Release'],
};

export const RangeFields = memo(function RangeFields({
  control,
}: ModuleFieldsProps): ReactElement | null {
  const form = useLiveFields(control, ['kind', 'min', 'max', 'defaultValues', 'stepList']);
  const { kind, stepList } = form.values;
  if (kind === 'panel') return null;
  const hasDefault = SINGLE_DEFAULT_KINDS.includes(kind) || stepList !== undefined;
  const axisLabels = AXIS_DEFAULT_LABELS[kind];

  // Without a field for the default, nothing else could bring it into a new range.
  function setLimit(key: 'min' | 'max', value: number | undefined): void {
    const { min, defaultValues } = form.values;
    const hasHiddenDefault = !hasDefault && !axisLabels && kind !== 'keyswitch';
    const defaultKey = (defaultValues[0] ?? min) > min ? 'max' : 'min';
    const follows = hasHiddenDefault && defaultKey === key && value !== undefined && value >= 0;
    form.setValues({ [key]: value, ...(follows && { defaultValues: [value] }) });
  }

  return (
    <>
      <FieldRow>
        <NumberField
          label="Min"
          style={formStyles.cell}
          {...form.bindField('min')}
          onChange={(value) => setLimit('min', value)}
        />
        <NumberField
          label="Max"
          style={formStyles.cell}
          {...form.bindField('max')}
          onChange={(value) => setLimit('max', value)}
        />
        {hasDefault && (
          <NumberField
            label="Default"
            style={formStyles.cell}
            {...form.bindPart('defaultValues', 0)}
          />
        )}
      </FieldRow>
      {axisLabels && (
        <FieldRow>
          {axisLabels.map((label, index) => (
            <NumberField
              key={label}
              label={label}
              style={formStyles.cell}
              {...form.bindPart('defaultValues', index)}
            />
          ))}
        </FieldRow>
      )}
      {STEPPED_KINDS.includes(kind) && <StepFields control={control} />}
    </>
  );
});

export function DisplayRangeFields({ control }: ModuleFieldsProps): ReactElement | null {
  const form = useLiveFields(control, ['kind', 'displayRange']);
  const { kind, displayRange } = form.values;
  if (!SINGLE_DEFAULT_KINDS.includes(kind) && !AXIS_DEFAULT_LABELS[kind]) return null;
  const isLogarithmic = form.bindPart('displayRange', 'isLogarithmic');
  return (
    <>
      <SwitchRow
        title="Display range"
        subtitle="Shows Hz, dB or any unit. The messages stay the same"
        value={displayRange !== undefined}
        onChange={(isOn) =>
          form.setValues({ displayRange: isOn ? { min: 0, max: 100, unit: '%' } : undefined })
        }
      />
      {displayRange && (
        <>
          <FieldRow>
            <NumberField
              label="From"
              allowsDecimal
              allowsNegative
              style={formStyles.cell}
              {...form.bindPart('displayRange', 'min')}
            />
            <NumberField
              label="To"
              allowsDecimal
              allowsNegative
              style={formStyles.cell}
              {...form.bindPart('displayRange', 'max')}
            />
            <TextField
              label="Unit"
              autoCapitalize="none"
              autoCorrect={false}
              style={formStyles.cell}
              {...form.bindPart('displayRange', 'unit')}
            />
          </FieldRow>
          <SwitchRow
            title="Logarithmic"
            subtitle="For frequencies and times"
            value={isLogarithmic.value === true}
            onChange={isLogarithmic.onChange}
          />
        </>
      )}
    </>
  );
}
