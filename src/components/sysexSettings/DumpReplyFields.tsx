import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { dumpReplySchema } from '@/core/document/patchDumpSchema';
import type { ChecksumAlgorithm } from '@/core/protocols/sysex/checksums';
import type { DumpReplyFormat } from '@/core/protocols/sysex/dumpFormat';
import { parseBytePattern } from '@/core/protocols/sysex/parseTemplate';
import { CHECKSUM_OPTIONS } from './checksumOptions';

type ReplyLayout = 'fixed' | 'addressed';

const LAYOUT_OPTIONS = [
  { value: 'fixed', label: 'Data of a fixed length' },
  { value: 'addressed', label: 'An address, then data', description: 'Roland and Yamaha XG' },
] as const;

const LAYOUT_FIELDS: Record<ReplyLayout, Partial<DumpReplyFormat>> = {
  fixed: { dataLength: 128, addressLength: undefined, hasByteCount: undefined },
  addressed: {
    addressLength: 3,
    dataLength: undefined,
    messageCount: undefined,
    packing: undefined,
  },
};

interface DumpReplyFieldsProps {
  title: string;
  reply: DumpReplyFormat;
  onChange: (reply: DumpReplyFormat) => void;
  onRemove: (() => void) | undefined;
}

export function DumpReplyFields({
  title,
  reply,
  onChange,
  onRemove,
}: DumpReplyFieldsProps): ReactElement {
  const form = useFieldBindings({
    values: reply,
    listRefusals: (candidate) => listSchemaIssues(dumpReplySchema, candidate),
    onChange: (changes) => onChange({ ...reply, ...changes }),
  });
  const layout = reply.addressLength ? 'addressed' : 'fixed';
  const headerLength = parseBytePattern(reply.header).template?.bytes.length ?? 0;
  const addressBinding = form.bindField('addressLength');
  return (
    <>
      <SectionHeader title={title} />
      <BufferedTextField
        label="Header"
        hint="From F0. {id} is the device id, and ?? is any byte."
        isMonospace
        {...form.bindField('header')}
      />
      <SelectField<ReplyLayout>
        label="After the header"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={(next) => next !== layout && form.setValues(LAYOUT_FIELDS[next])}
      />
      {layout === 'fixed' ? (
        <>
          <FieldRow>
            <BufferedNumberField
              label="Data bytes"
              style={formStyles.cell}
              {...form.bindField('dataLength')}
            />
            <BufferedNumberField
              label="Messages"
              placeholder="1"
              style={formStyles.cell}
              {...form.bindField('messageCount')}
            />
          </FieldRow>
          <SwitchRow
            title="Packed, seven bytes in eight"
            subtitle="Count the data bytes as they are sent"
            value={reply.packing !== undefined}
            onChange={(isOn) => form.setValues({ packing: isOn ? '7in8' : undefined })}
          />
        </>
      ) : (
        <>
          <BufferedNumberField
            label="Address bytes"
            {...addressBinding}
            validate={(count) => addressBinding.validate(count ?? 0)}
          />
          <SwitchRow
            title="A byte count comes first"
            subtitle="Two bytes, as in XG"
            {...form.bindFlag('hasByteCount')}
          />
        </>
      )}
      <SelectField<ChecksumAlgorithm | 'none'>
        label="Checksum"
        options={[{ value: 'none', label: 'None' }, ...CHECKSUM_OPTIONS]}
        value={reply.checksum?.algorithm ?? 'none'}
        onChange={(algorithm) =>
          form.setValues({
            checksum:
              algorithm === 'none'
                ? undefined
                : { startIndex: headerLength, ...reply.checksum, algorithm },
          })
        }
      />
      {reply.checksum && (
        <FieldRow>
          <BufferedNumberField
            label="Covers from byte"
            hint={`F0 is byte 0. The header ends at ${headerLength - 1}.`}
            style={formStyles.cell}
            {...form.bindPart('checksum', 'startIndex')}
          />
          <BufferedNumberField
            label="Plus"
            placeholder="0"
            style={formStyles.cell}
            {...form.bindPart('checksum', 'addend')}
          />
        </FieldRow>
      )}
      {onRemove && (
        <ActionButton
          label={`Remove ${title.toLowerCase()}`}
          variant="text"
          isDestructive
          onPress={onRemove}
        />
      )}
    </>
  );
}
