import type { ReactElement } from 'react';

import { describeOscAddressHint } from '@/core/eventTypes/definitions/osc';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { EventFieldsProps } from '../eventEditorScope';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';
import { OscArgumentFields } from './OscArgumentFields';
import { EncoderField } from './sharedFields';

function OscAddressFields({ form, learnButton }: AddressFieldsProps): ReactElement {
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        {/* The URL keyboard of iOS has no space bar, so this field keeps the default one. */}
        <BufferedTextField
          label="Address"
          hint={describeOscAddressHint(form.previewValues.oscAddress ?? '')}
          isMonospace
          style={formStyles.cell}
          {...form.bindField('oscAddress')}
        />
        {learnButton}
      </FieldRow>
      <OscArgumentFields form={form} />
    </>
  );
}

function OscOptionFields(props: EventFieldsProps): ReactElement {
  return <EncoderField {...props} modes={[undefined, 'minMax']} />;
}

export const oscView: EventTypeView = {
  icon: 'lan',
  valueLabel: 'Value',
  AddressFields: OscAddressFields,
  OptionFields: OscOptionFields,
};
