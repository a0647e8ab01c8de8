import type { ReactElement } from 'react';

import { REALTIME_COMMAND_NAMES } from '@/core/eventTypes/definitions/realtime';
import { SelectField } from '@/components/fields/SelectField';
import { listNamedOptions } from '../eventEditorScope';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';

const COMMAND_OPTIONS = listNamedOptions(REALTIME_COMMAND_NAMES);

function RealtimeAddressFields({ form }: AddressFieldsProps): ReactElement {
  return (
    <SelectField label="Message" options={COMMAND_OPTIONS} {...form.bindField('realtimeCommand')} />
  );
}

export const realtimeView: EventTypeView = {
  icon: 'metronome',
  valueLabel: 'Value',
  AddressFields: RealtimeAddressFields,
  OptionFields: undefined,
};
