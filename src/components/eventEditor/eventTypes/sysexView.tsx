import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { TemplateEditor } from '../sysex/TemplateEditor';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';

function SysexAddressFields({ form, scope }: AddressFieldsProps): ReactElement {
  return (
    <>
      <TemplateEditor form={form} scope={scope} />
      <BufferedTextField
        label="Bytes in hex"
        hint="From F0 to F7. Paste from a manual. VV stands for the value."
        isMonospace
        multiline
        minInputHeight={44}
        {...form.bindField('sysexHex')}
      />
    </>
  );
}

export const sysexView: EventTypeView = {
  icon: 'code-brackets',
  valueLabel: 'Value',
  AddressFields: SysexAddressFields,
  OptionFields: undefined,
};
