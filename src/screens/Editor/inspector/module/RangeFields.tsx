import { memo, type ReactElement } from 'react';

import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { StepFields } from '../steps/StepFields';
import {
  createModuleComparison,
  type ModuleFieldsProps,
  useModuleForm,
} from '../../moduleFields/useModuleForm';
import { getKindEditor } from '../../moduleKinds/kindEditors';

/** Two in a row, because four would break the word "Release". */
function AxisDefaultFields({
  module,
  labels,
}: ModuleFieldsProps & { labels: readonly string[] }): ReactElement {
  const form = useModuleForm(module);
  const fields = labels.map((label, index) => (
    <BufferedNumberField
      key={label}
      label={label}
      style={formStyles.cell}
      {...form.bindPart('defaultValues', index)}
    />
  ));
  return (
    <>
      <FieldRow>{fields.slice(0, 2)}</FieldRow>
      {fields.length > 2 && <FieldRow>{fields.slice(2)}</FieldRow>}
    </>
  );
}

export const RangeFields = memo(
  function RangeFields({ module }: ModuleFieldsProps): ReactElement | null {
    const form = useModuleForm(module);
    const { kind, stepList } = form.values;
    if (kind === 'panel') return null;
    const { defaultLabels, steps } = getKindEditor(kind);
    const hasDefault = defaultLabels.length === 1 || stepList !== undefined;
    const axisLabels = defaultLabels.length > 1 ? defaultLabels : undefined;

    // A default without a field of its own is either limit, and follows that limit.
    function getLimitChanges(limits: { min?: number; max?: number }): object {
      if (hasDefault || axisLabels || kind === 'keyswitch') return limits;
      const { min, max } = { ...module, ...limits };
      const defaultValues = module.defaultValues.map((value) => (value === module.min ? min : max));
      return { ...limits, defaultValues };
    }

    return (
      <>
        <FieldRow>
          <BufferedNumberField
            label="Min"
            style={formStyles.cell}
            {...form.bindValue('min', module.min, (min) => getLimitChanges({ min }))}
          />
          <BufferedNumberField
            label="Max"
            style={formStyles.cell}
            {...form.bindValue('max', module.max, (max) => getLimitChanges({ max }))}
          />
          {hasDefault && (
            <BufferedNumberField
              label="Default"
              placeholder={module.startsUnknown ? 'None' : undefined}
              style={formStyles.cell}
              {...form.bindValue(
                'defaultValues.0',
                module.startsUnknown ? undefined : module.defaultValues[0],
                (value) => ({ defaultValues: [value], startsUnknown: undefined })
              )}
            />
          )}
        </FieldRow>
        {axisLabels && <AxisDefaultFields module={module} labels={axisLabels} />}
        {steps && <StepFields module={module} {...steps} />}
      </>
    );
  },
  createModuleComparison(['label', 'x', 'y', 'w', 'h', 'events'])
);

export function DisplayRangeFields({ module }: ModuleFieldsProps): ReactElement | null {
  const form = useModuleForm(module);
  const { kind, displayRange } = form.values;
  if (getKindEditor(kind).defaultLabels.length === 0) return null;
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
            <BufferedNumberField
              label="From"
              allowsDecimal
              allowsNegative
              style={formStyles.cell}
              {...form.bindPart('displayRange', 'min')}
            />
            <BufferedNumberField
              label="To"
              allowsDecimal
              allowsNegative
              style={formStyles.cell}
              {...form.bindPart('displayRange', 'max')}
            />
            <BufferedTextField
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
            value={displayRange.isLogarithmic === true}
            onChange={form.bindPart('displayRange', 'isLogarithmic').onChange}
          />
        </>
      )}
    </>
  );
}
