import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/fields/SwitchRow';
import type { EventFieldsProps } from '../eventEditorScope';
import type { AddressFieldsProps, EventTypeView } from './EventTypeView';
import { ParameterNumberFields } from './ParameterNumberFields';
import { ChannelRow, ResolutionSwitch } from './sharedFields';

function ParameterAddressFields(props: AddressFieldsProps): ReactElement {
  const { form } = props;
  return (
    <>
      <ChannelRow {...props} />
      <ParameterNumberFields {...form.bindField('number')} value={form.values.number ?? 0} />
    </>
  );
}

function ParameterOptionFields({ form, scope }: EventFieldsProps): ReactElement {
  return (
    <>
      <ResolutionSwitch form={form} scope={scope} />
      <SwitchRow
        title="Null terminator"
        subtitle="Deselects the parameter after each value"
        {...form.bindFlag('sendsNullTerminator')}
      />
    </>
  );
}

export const rpnView: EventTypeView = {
  icon: 'cog-outline',
  valueLabel: 'Value',
  AddressFields: ParameterAddressFields,
  OptionFields: ParameterOptionFields,
};

export const nrpnView: EventTypeView = { ...rpnView, icon: 'tune-variant' };
