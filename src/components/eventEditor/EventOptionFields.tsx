import type { ReactElement } from 'react';
import { View } from 'react-native';

import { canReceive, carriesValue } from '@/core/eventTypes/eventProperties';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import type { EventFieldsProps } from './eventEditorScope';
import { EVENT_VIEWS } from './eventTypes/eventViews';
import { ValueFields } from './ValueFields';

/** The fields that sit behind "Options". An error in one of them opens that section. */
export const OPTION_FIELD_NAMES = [
  'fixedValue',
  'min',
  'max',
  'delayMs',
  'lsbNumber',
  'relativeMode',
];

export function EventOptionFields({ form, scope }: EventFieldsProps): ReactElement {
  const { values } = form;
  const { OptionFields, valueLabel } = EVENT_VIEWS[values.type];
  const isAction = values.type === 'action';
  // A link shows its value fields beside its target, whose range they use.
  const hasValue = carriesValue(values) && !isAction;
  const labels = { value: valueLabel, min: 'Event min', max: 'Event max' };
  return (
    <>
      {hasValue && <ValueFields {...{ form, scope, labels }} />}
      <BufferedNumberField label="Delay in ms" placeholder="0" {...form.bindField('delayMs')} />
      {OptionFields && <OptionFields form={form} scope={scope} />}
      <View>
        {hasValue && values.valueMode === 'direct' && (
          <SwitchRow title="Invert" {...form.bindFlag('isInverted')} />
        )}
        <SwitchRow title={isAction ? 'Run' : 'Send'} {...form.bindFlag('sends')} />
        {hasValue && canReceive(values) && (
          <SwitchRow
            title="Receive"
            subtitle="Incoming messages move the control"
            {...form.bindFlag('receives')}
          />
        )}
      </View>
    </>
  );
}
