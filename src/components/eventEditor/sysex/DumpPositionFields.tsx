import { type ReactElement, useState } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import {
  BufferedField,
  BufferedNumberField,
  BufferedTextField,
} from '@/components/liveForm/BufferedField';
import { LearnButton } from '../LearnButton';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { DumpField } from '@/core/eventTypes/commonFields';
import { findDumpLocation, findDumpReply } from '@/core/eventTypes/dumpFields';
import { carriesValue } from '@/core/eventTypes/eventProperties';
import { formatAddress, parseAddress } from '@/core/protocols/sysex/dumpFormat';
import type { EventFieldsProps } from '../eventEditorScope';
import { DumpLearnNotice } from './DumpLearnNotice';

interface DumpPositionFieldsProps extends EventFieldsProps {
  destination: MidiDestination;
}

/** Renders nothing unless the event's device has a patch dump that could set the control. */
export function DumpPositionFields({
  form,
  scope,
  destination,
}: DumpPositionFieldsProps): ReactElement | null {
  const [isLearning, setIsLearning] = useState(false);
  const event = form.values;
  const { dumpField } = event;
  const replies = destination.patchDump?.replies ?? [];
  const hasValue = carriesValue(event) && event.valueMode === 'direct' && event.type !== 'note';
  if (replies.length === 0 || !scope.module || !hasValue || !event.receives) return null;

  const location = findDumpLocation(event, replies);
  const reply = findDumpReply(replies, location?.replyId ?? dumpField?.replyId);
  const addressLength = reply?.addressLength;
  const isText = scope.module.kind === 'display';
  const changeField = (changes: object): { dumpField: object } => ({
    dumpField: { ...dumpField, ...changes },
  });
  const offsetBinding = form.bindValue('dumpField.offset', dumpField?.offset, (offset?: number) =>
    offset === undefined ? { dumpField: undefined } : changeField({ offset })
  );
  const [min = 0, max = 0] = [event.min ?? scope.min, event.max ?? scope.max].sort(
    (first, second) => first - second
  );

  function applyField(field: DumpField): void {
    setIsLearning(false);
    const replyId = field.replyId === replies[0]?.id ? undefined : field.replyId;
    form.setValues({ dumpField: { ...field, replyId } });
  }

  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        {addressLength ? (
          <BufferedField
            label="Address in the patch dump"
            placeholder={location ? formatAddress(location.offset, addressLength) : 'None'}
            hint={location && !dumpField ? 'Taken from the message.' : undefined}
            isMonospace
            style={formStyles.cell}
            {...offsetBinding}
            format={(offset) => (offset === undefined ? '' : formatAddress(offset, addressLength))}
            parse={(text) => (text.trim() === '' ? undefined : parseAddress(text, addressLength))}
            validate={(offset) =>
              Number.isNaN(offset) ? `Enter ${addressLength} hex bytes, each up to 7F.` : undefined
            }
          />
        ) : (
          <BufferedNumberField
            label="Position in the patch dump"
            placeholder="None"
            hint="Counted from 0, after the header."
            style={formStyles.cell}
            {...offsetBinding}
          />
        )}
        <LearnButton
          isLearning={isLearning}
          aria-label={isLearning ? 'Cancel finding the position' : 'Find the position'}
          onPress={() => setIsLearning(!isLearning)}
        />
      </FieldRow>
      {isLearning && (
        <DumpLearnNotice
          controllerId={scope.controllerId}
          destination={destination}
          range={{ min, max }}
          isText={isText}
          onFind={applyField}
        />
      )}
      {dumpField && (replies.length > 1 || !reply) && (
        <SelectField
          label="Reply"
          options={replies.map(({ id, header }, index) => ({
            value: id,
            label: `Reply ${index + 1}`,
            description: header,
          }))}
          value={reply?.id}
          error={form.getError('dumpField.replyId')}
          onChange={(replyId) => form.setValues({ dumpField: { ...dumpField, replyId } })}
        />
      )}
      {dumpField && isText && (
        <BufferedNumberField
          label="Letters in the name"
          placeholder="None: it shows a number"
          {...form.bindValue('dumpField.textLength', dumpField.textLength, (textLength?: number) =>
            changeField({ textLength })
          )}
        />
      )}
      {dumpField && !dumpField.textLength && (
        <BufferedTextField
          label="Stored there as"
          placeholder="One whole byte"
          isMonospace
          {...form.bindValue('dumpField.pattern', dumpField.pattern, (text: string) =>
            changeField({ pattern: text.trim() || undefined })
          )}
        />
      )}
    </>
  );
}
