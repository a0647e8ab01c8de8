import type { ReactElement } from 'react';
import { View } from 'react-native';

import { carriesValue, getLsbNumber } from '@/core/document/eventProperties';
import { updateEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent } from '@/core/document/eventSchema';
import { getSuitableRange } from '@/core/editor/edits/eventEdits';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { type EventFieldsProps, listNamedOptions } from './eventEditorScope';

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
const RELATIVE_MODE_OPTIONS: ChoiceOption<ControlEvent['relativeMode']>[] = [
  { value: undefined, label: 'Absolute', description: 'The value wraps around' },
  { value: 'twosComplement', label: 'Two’s complement', description: 'Up 1, down 127' },
  { value: 'signedBit', label: 'Signed bit', description: 'Up 1, down 65' },
  { value: 'binaryOffset', label: 'Binary offset', description: 'Up 65, down 63' },
  { value: 'minMax', label: 'Min and max', description: 'Up sends max, down sends min' },
];

function ValueFields({ form, scope }: EventFieldsProps): ReactElement {
  const { type, valueMode, curve = 'linear', fixedValue, max } = form.values;
  const numberProps = { allowsDecimal: type === 'osc', allowsNegative: type === 'osc' };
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
          label={type === 'note' ? 'Velocity' : type === 'programChange' ? 'Program' : 'Value'}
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
  const { type, isHighResolution = false } = values;
  const isParameter = type === 'rpn' || type === 'nrpn';
  const hasValue = carriesValue(values);

  function setResolution(isOn: boolean): void {
    const range = getSuitableRange(updateEvent(values, { isHighResolution: isOn }), scope);
    form.setValues({ isHighResolution: isOn, lsbNumber: undefined, ...range });
  }

  return (
    <>
      {hasValue && <ValueFields form={form} scope={scope} />}
      {type === 'cc' && (scope.isEndless || values.relativeMode) && (
        <SelectField
          label="Encoder"
          options={RELATIVE_MODE_OPTIONS}
          {...form.bindField('relativeMode')}
        />
      )}
      <FieldRow>
        <BufferedNumberField
          label="Delay in ms"
          placeholder="0"
          style={formStyles.cell}
          {...form.bindField('delayMs')}
        />
        {type === 'cc' && isHighResolution && (
          <BufferedNumberField
            label="LSB number"
            placeholder={`${getLsbNumber({ ...values, lsbNumber: undefined }) || ''}`}
            style={formStyles.cell}
            {...form.bindField('lsbNumber')}
          />
        )}
      </FieldRow>
      <View>
        {(type === 'cc' || isParameter) && (
          <SwitchRow
            title="14-bit value"
            subtitle="16,384 steps instead of 128"
            value={isHighResolution}
            onChange={setResolution}
          />
        )}
        {isParameter && (
          <SwitchRow
            title="Null terminator"
            subtitle="Deselects the parameter after each value"
            {...form.bindFlag('sendsNullTerminator')}
          />
        )}
        {hasValue && values.valueMode === 'direct' && (
          <SwitchRow title="Invert" {...form.bindFlag('isInverted')} />
        )}
        <SwitchRow title="Send" {...form.bindFlag('sends')} />
        {hasValue && (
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
