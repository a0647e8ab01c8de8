import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { TemplateEditor } from '../sysex/TemplateEditor';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';

function SysexAddressFields({ form, scope, learnButton }: AddressFieldsProps): ReactElement {
  return (
    <>
      <TemplateEditor form={form} scope={scope} />
      <FieldRow largeTextColumnCount={1}>
        <BufferedTextField
          style={formStyles.wideCell}
          label="Bytes in hex"
          hint="From F0 to F7. Paste from a manual. VV stands for the value."
          isMonospace
          multiline
          minInputHeight={44}
          {...form.bindField('sysexHex')}
        />
        {learnButton}
      </FieldRow>
    </>
  );
}

export const sysexView: EventTypeView = {
  icon: 'code-brackets',
  valueLabel: 'Value',
  AddressFields: SysexAddressFields,
  OptionFields: undefined,
};
