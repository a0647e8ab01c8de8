import type { ReactElement } from 'react';
import { View } from 'react-native';

import { canReceive, carriesValue, getValueLimit } from '@/core/eventTypes/eventProperties';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { type EventFieldsProps, listNamedOptions } from './eventEditorScope';
import { EVENT_VIEWS } from './eventTypes/eventViews';

/** The fields that sit behind "Options". An error in one of them opens that section. */
export const OPTION_FIELD_NAMES = [
  'fixedValue',
  'min',
  'max',
  'delayMs',
  'lsbNumber',
  'relativeMode',
];

const VALUE_MODE_OPTIONS = listNamedOptions({ direct: 'Control’s value', fixed: 'Fixed value' });
const CURVE_OPTIONS = listNamedOptions({
  linear: 'Linear',
  exponential: 'Exponential',
  logarithmic: 'Logarithmic',
});

function ValueFields({ form, scope }: EventFieldsProps): ReactElement {
  const { type, valueMode, curve = 'linear', fixedValue, max } = form.values;
  const isUnlimited = getValueLimit(form.values) === Infinity;
  const numberProps = { allowsDecimal: isUnlimited, allowsNegative: isUnlimited };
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
          label={EVENT_VIEWS[type].valueLabel}
          {...numberProps}
          {...form.bindField('fixedValue')}
        />
      ) : (
        <>
          <FieldRow>
            <BufferedNumberField
              label="Event min"
              placeholder={`${scope.min}`}
              style={formStyles.cell}
              {...numberProps}
              {...form.bindField('min')}
            />
            <BufferedNumberField
              label="Event max"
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

export function EventOptionFields({ form, scope }: EventFieldsProps): ReactElement {
  const { values } = form;
  const { OptionFields } = EVENT_VIEWS[values.type];
  const hasValue = carriesValue(values);
  return (
    <>
      {hasValue && <ValueFields form={form} scope={scope} />}
      <BufferedNumberField label="Delay in ms" placeholder="0" {...form.bindField('delayMs')} />
      {OptionFields && <OptionFields form={form} scope={scope} />}
      <View>
        {hasValue && values.valueMode === 'direct' && (
          <SwitchRow title="Invert" {...form.bindFlag('isInverted')} />
        )}
        <SwitchRow title="Send" {...form.bindFlag('sends')} />
        {hasValue && canReceive(values) && (
          <SwitchRow
            title="Receive"
            subtitle="Incoming messages move the control"
            {...form.bindFlag('receives')}
          />
        )}
      </View>
    </>
  );
}
