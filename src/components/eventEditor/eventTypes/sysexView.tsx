import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';

function SysexAddressFields({ form }: AddressFieldsProps): ReactElement {
  return (
    <BufferedTextField
      label="Bytes in hex"
      hint="From F0 to F7. VV stands for the value."
      isMonospace
      multiline
      minInputHeight={44}
      autoCapitalize="characters"
      {...form.bindField('sysexHex')}
    />
  );
}

export const sysexView: EventTypeView = {
  icon: 'code-brackets',
  valueLabel: 'Value',
  AddressFields: SysexAddressFields,
  OptionFields: undefined,
};
