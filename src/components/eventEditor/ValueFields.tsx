import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { getValueLimit } from '@/core/eventTypes/eventProperties';
import { type EventFieldsProps, listNamedOptions } from './eventEditorScope';

const VALUE_MODE_OPTIONS = listNamedOptions({ direct: 'Control’s value', fixed: 'Fixed value' });
const CURVE_OPTIONS = listNamedOptions({
  linear: 'Linear',
  exponential: 'Exponential',
  logarithmic: 'Logarithmic',
});

interface ValueFieldsProps extends EventFieldsProps {
  labels: { value: string; min: string; max: string };
}

/** A fixed value, or the range and curve of the control's value. */
export function ValueFields({ form, scope, labels }: ValueFieldsProps): ReactElement {
  const { valueMode, curve = 'linear', fixedValue, max } = form.values;
  const isUnlimited = getValueLimit(form.values) === Infinity;
  const numberProps = {
    allowsDecimal: isUnlimited,
    allowsNegative: isUnlimited || form.values.type === 'sysex',
  };
  return (
    <>
      <SegmentedControl
        label="Value"
        options={VALUE_MODE_OPTIONS}
        value={valueMode}
        onChange={(mode) =>
          form.setValues({
            valueMode: mode,
            fixedValue: [fixedValue, max, scope.max].find(Number.isFinite),
          })
        }
      />
      {valueMode === 'fixed' ? (
        <BufferedNumberField
          label={labels.value}
          {...numberProps}
          {...form.bindField('fixedValue')}
        />
      ) : (
        <>
          <FieldRow>
            <BufferedNumberField
              label={labels.min}
              placeholder={`${scope.min}`}
              style={formStyles.cell}
              {...numberProps}
              {...form.bindField('min')}
            />
            <BufferedNumberField
              label={labels.max}
              placeholder={`${scope.max}`}
              style={formStyles.cell}
              {...numberProps}
              {...form.bindField('max')}
            />
          </FieldRow>
          <SelectField
            label="Curve"
            options={CURVE_OPTIONS}
            {...form.bindField('curve')}
            value={curve}
          />
        </>
      )}
    </>
  );
}
