import type { ReactElement } from 'react';

import { getLsbNumber } from '@/core/eventTypes/definitions/cc';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { formStyles } from '@/components/liveForm/FieldRow';
import type { EventFieldsProps } from '../eventEditorScope';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';
import { ChannelRow, EncoderField, ResolutionSwitch } from './sharedFields';

function CcAddressFields(props: AddressFieldsProps): ReactElement {
  return (
    <ChannelRow {...props}>
      <BufferedNumberField
        label="Number"
        style={formStyles.cell}
        {...props.form.bindField('number')}
      />
    </ChannelRow>
  );
}

function CcOptionFields({ form, scope }: EventFieldsProps): ReactElement {
  const { values } = form;
  return (
    <>
      <EncoderField form={form} scope={scope} />
      <ResolutionSwitch form={form} scope={scope} />
      {values.type === 'cc' && values.isHighResolution && (
        <BufferedNumberField
          label="LSB number"
          placeholder={String(getLsbNumber({ ...values, lsbNumber: undefined }))}
          {...form.bindField('lsbNumber')}
        />
      )}
    </>
  );
}

export const ccView: EventTypeView = {
  icon: 'tune-vertical',
  valueLabel: 'Value',
  AddressFields: CcAddressFields,
  OptionFields: CcOptionFields,
};
