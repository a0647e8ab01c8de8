import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { listNamedOptions } from '../eventEditorScope';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';
import { NoteAddressFields } from './noteView';
import { ChannelRow } from './sharedFields';

const PRESSURE_OPTIONS = listNamedOptions({ channel: 'Channel', polyphonic: 'Polyphonic' });

function AftertouchAddressFields(props: AddressFieldsProps): ReactElement {
  const { values, setValues } = props.form;
  return (
    <>
      <SegmentedControl
        label="Aftertouch"
        options={PRESSURE_OPTIONS}
        value={values.isPolyphonic ? 'polyphonic' : 'channel'}
        onChange={(mode) => setValues({ isPolyphonic: mode === 'polyphonic' })}
      />
      {values.isPolyphonic ? <NoteAddressFields {...props} /> : <ChannelRow {...props} />}
    </>
  );
}

export const aftertouchView: EventTypeView = {
  icon: 'gesture-tap-hold',
  valueLabel: 'Value',
  AddressFields: AftertouchAddressFields,
  OptionFields: undefined,
};
