import type { PropsWithChildren, ReactElement } from 'react';

import { getSuitableRange } from '@/core/editor/edits/eventEdits';
import { hasMpeChannel } from '@/core/editor/eventNames';
import { updateEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField } from '@/components/fields/TextField';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { EventFieldsProps } from '../eventEditorScope';
import type { AddressFieldsProps } from './EventTypeView';

type RelativeMode = ControlEvent['relativeMode'];

const RELATIVE_MODE_OPTIONS: ChoiceOption<RelativeMode>[] = [
  { value: undefined, label: 'Absolute', description: 'The value wraps around' },
  { value: 'twosComplement', label: 'Two’s complement', description: 'Up 1, down 127' },
  { value: 'signedBit', label: 'Signed bit', description: 'Up 1, down 65' },
  { value: 'binaryOffset', label: 'Binary offset', description: 'Up 65, down 63' },
  { value: 'minMax', label: 'Min and max', description: 'Up sends max, down sends min' },
];

/** The channel, `children` and Learn in one row. */
export function ChannelRow({
  form,
  scope,
  learnButton,
  children,
}: PropsWithChildren<AddressFieldsProps>): ReactElement {
  return (
    <FieldRow>
      {hasMpeChannel(form.values, scope) ? (
        <TextField
          label="Channel"
          value="Per finger"
          readOnly
          style={formStyles.cell}
          onChange={() => undefined}
        />
      ) : (
        <BufferedNumberField
          label="Channel"
          placeholder={`${scope.baseChannel} (base)`}
          style={formStyles.cell}
          {...form.bindField('channel')}
        />
      )}
      {children}
      {learnButton}
    </FieldRow>
  );
}

export function ResolutionSwitch({ form, scope }: EventFieldsProps): ReactElement {
  function setResolution(isHighResolution: boolean): void {
    const range = getSuitableRange(updateEvent(form.values, { isHighResolution }), scope);
    form.setValues({ isHighResolution, lsbNumber: undefined, relativeMode: undefined, ...range });
  }
  return (
    <SwitchRow
      title="14-bit value"
      subtitle="16,384 steps instead of 128"
      value={form.values.isHighResolution ?? false}
      onChange={setResolution}
    />
  );
}

interface EncoderFieldProps extends EventFieldsProps {
  /** Absent: every mode. */
  modes?: readonly RelativeMode[];
}

/** Shown where `relativeMode` has an effect, or must be corrected. */
export function EncoderField({ form, scope, modes }: EncoderFieldProps): ReactElement | null {
  if (!scope.module?.isEndless && !form.getError('relativeMode')) return null;
  const options = RELATIVE_MODE_OPTIONS.filter(({ value }) => modes?.includes(value) ?? true);
  return <SelectField label="Encoder" options={options} {...form.bindField('relativeMode')} />;
}
