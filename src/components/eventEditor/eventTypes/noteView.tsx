import type { ReactElement } from 'react';

import { NoteField } from '../NoteField';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';
import { ChannelRow } from './sharedFields';

/** A keyboard's keys choose the note, so it has no field there. */
export function NoteAddressFields(props: AddressFieldsProps): ReactElement {
  const { form, scope } = props;
  return (
    <ChannelRow {...props}>
      {!scope.module?.keyboard && <NoteField label="Note" {...form.bindField('number')} />}
    </ChannelRow>
  );
}

export const noteView: EventTypeView = {
  icon: 'music-note',
  valueLabel: 'Velocity',
  AddressFields: NoteAddressFields,
  OptionFields: undefined,
};
