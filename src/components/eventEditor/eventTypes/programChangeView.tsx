import type { ReactElement } from 'react';

import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';
import { ChannelRow } from './sharedFields';

function ProgramChangeAddressFields(props: AddressFieldsProps): ReactElement {
  const bankProps = { placeholder: 'None', style: formStyles.cell };
  return (
    <>
      <ChannelRow {...props} />
      <FieldRow>
        <BufferedNumberField label="Bank MSB" {...bankProps} {...props.form.bindField('bankMsb')} />
        <BufferedNumberField label="Bank LSB" {...bankProps} {...props.form.bindField('bankLsb')} />
      </FieldRow>
    </>
  );
}

export const programChangeView: EventTypeView = {
  icon: 'playlist-music',
  valueLabel: 'Program',
  AddressFields: ProgramChangeAddressFields,
  OptionFields: undefined,
};
