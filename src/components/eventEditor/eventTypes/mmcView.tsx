import type { ReactElement } from 'react';

import { MMC_COMMAND_NAMES } from '@/core/eventTypes/definitions/mmc';
import { SelectField } from '@/components/fields/SelectField';
import { listNamedOptions } from '../eventEditorScope';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';

const COMMAND_OPTIONS = listNamedOptions(MMC_COMMAND_NAMES);

function MmcAddressFields({ form }: AddressFieldsProps): ReactElement {
  return (
    <SelectField label="Command" options={COMMAND_OPTIONS} {...form.bindField('mmcCommand')} />
  );
}

export const mmcView: EventTypeView = {
  icon: 'play-pause',
  valueLabel: 'Value',
  AddressFields: MmcAddressFields,
  OptionFields: undefined,
};
