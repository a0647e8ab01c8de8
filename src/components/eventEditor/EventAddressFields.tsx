import type { ReactElement, ReactNode } from 'react';

import { MMC_COMMAND_NAMES } from '@/core/eventTypes/definitions/mmc';
import { REALTIME_COMMAND_NAMES } from '@/core/eventTypes/definitions/realtime';
import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { type EventFieldsProps, listNamedOptions } from './eventEditorScope';
import { NoteField } from './NoteField';
import { OscArgumentFields } from './OscArgumentFields';
import { ParameterNumberFields } from './ParameterNumberFields';

const MMC_OPTIONS = listNamedOptions(MMC_COMMAND_NAMES);
const REALTIME_OPTIONS = listNamedOptions(REALTIME_COMMAND_NAMES);
const PRESSURE_OPTIONS = listNamedOptions({ channel: 'Channel', polyphonic: 'Polyphonic' });

interface EventAddressFieldsProps extends EventFieldsProps {
  learnButton: ReactNode;
}

function ChannelMessageFields({ form, scope, learnButton }: EventAddressFieldsProps): ReactElement {
  const { type, isPolyphonic = false } = form.values;
  const hasNote = (type === 'note' || (type === 'aftertouch' && isPolyphonic)) && !scope.isKeyboard;
  return (
    <>
      {type === 'aftertouch' && (
        <SegmentedControl
          label="Aftertouch"
          options={PRESSURE_OPTIONS}
          value={isPolyphonic ? 'polyphonic' : 'channel'}
          onChange={(mode) => form.setValues({ isPolyphonic: mode === 'polyphonic' })}
        />
      )}
      <FieldRow>
        <BufferedNumberField
          label="Channel"
          placeholder={`${scope.baseChannel} (base)`}
          style={formStyles.cell}
          {...form.bindField('channel')}
        />
        {type === 'cc' && (
          <BufferedNumberField
            label="Number"
            style={formStyles.cell}
            {...form.bindField('number')}
          />
        )}
        {hasNote && <NoteField label="Note" {...form.bindField('number')} />}
        {learnButton}
      </FieldRow>
      {type === 'programChange' && (
        <FieldRow>
          <BufferedNumberField
            label="Bank MSB"
            placeholder="None"
            style={formStyles.cell}
            {...form.bindField('bankMsb')}
          />
          <BufferedNumberField
            label="Bank LSB"
            placeholder="None"
            style={formStyles.cell}
            {...form.bindField('bankLsb')}
          />
        </FieldRow>
      )}
      {(type === 'rpn' || type === 'nrpn') && (
        <ParameterNumberFields {...form.bindField('number')} value={form.values.number} />
      )}
    </>
  );
}

/** The fields that say which message the event is. */
export function EventAddressFields(props: EventAddressFieldsProps): ReactElement {
  const { form, learnButton } = props;
  switch (form.values.type) {
    case 'mmc':
      return (
        <SelectField label="Command" options={MMC_OPTIONS} {...form.bindField('mmcCommand')} />
      );
    case 'realtime':
      return (
        <SelectField
          label="Message"
          options={REALTIME_OPTIONS}
          {...form.bindField('realtimeCommand')}
        />
      );
    case 'sysex':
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
    case 'osc':
      return (
        <>
          <FieldRow largeTextColumnCount={1}>
            <BufferedTextField
              label="Address"
              isMonospace
              keyboardType="url"
              style={formStyles.cell}
              {...form.bindField('oscAddress')}
            />
            {learnButton}
          </FieldRow>
          <OscArgumentFields form={form} />
        </>
      );
    default:
      return <ChannelMessageFields {...props} />;
  }
}
