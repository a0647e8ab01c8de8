import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { SelectField } from '@/components/fields/SelectField';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { CHECKSUM_OPTIONS } from '@/components/sysexSettings/checksumOptions';
import {
  type ByteKind,
  canMoveByte,
  changeByteKind,
  findChecksumIndex,
  getByteKind,
  moveByte,
  replaceByte,
  setChecksumRange,
  spliceBytes,
} from '@/core/editor/sysex/templateEdits';
import { formatHexByte } from '@/core/protocols/midi/hex';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { SysexTemplate } from '@/core/protocols/sysex/template';
import { spacing } from '@/theme/tokens';
import type { EventEditorScope } from '../eventEditorScope';
import { BitFieldList } from './BitFieldList';
import { BYTE_KINDS, describeByte } from './byteAppearance';

interface ByteFieldsProps {
  template: SysexTemplate;
  index: number;
  onChange: (template: SysexTemplate) => void;
}

interface ByteSheetProps extends ByteFieldsProps {
  scope: EventEditorScope;
  onMove: (index: number) => void;
  onClose: () => void;
}

function ChecksumFields({ template, index, onChange }: ByteFieldsProps): ReactElement {
  const { startIndex = 0, endIndex = 0 } = template.checksumRange ?? {};
  const options = template.bytes
    .slice(0, -1)
    .map((byte, value) => ({ value, label: `Byte ${value}: ${describeByte(byte, template)}` }))
    .slice(0, index);
  return (
    <>
      <SelectField
        label="Kind of checksum"
        options={CHECKSUM_OPTIONS}
        value={template.bytes[index]?.checksum}
        onChange={(checksum) => onChange(replaceByte(template, index, { checksum }))}
      />
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="Covers from"
          options={options}
          value={startIndex}
          style={formStyles.cell}
          onChange={(first) =>
            onChange(setChecksumRange(template, first, Math.max(endIndex, first + 1)))
          }
        />
        <SelectField
          label="Up to"
          options={options}
          value={endIndex - 1}
          style={formStyles.cell}
          onChange={(last) => onChange(setChecksumRange(template, startIndex, last + 1))}
        />
      </FieldRow>
    </>
  );
}

/** Edits the byte at `index`, which is between F0 and F7. */
export function ByteSheet({
  scope,
  onMove,
  onClose,
  ...props
}: ByteSheetProps): ReactElement | null {
  const { template, index, onChange } = props;
  const byte = template.bytes[index];
  if (!byte) return null;
  const kind = getByteKind(byte);
  const canBeChecksum = (findChecksumIndex(template) ?? index) === index;
  const kindOptions = (Object.keys(BYTE_KINDS) as ByteKind[])
    .filter((value) => value !== 'checksum' || canBeChecksum)
    .map((value) => ({ value, label: BYTE_KINDS[value].name }));
  const maxConstant = kind === 'checksum' ? 0xff : MAX_7_BIT;
  const describeHexProblem = (text: string): string | undefined =>
    /^[0-9a-f]{1,2}$/i.test(text.trim()) && Number.parseInt(text, 16) <= maxConstant
      ? undefined
      : `Enter a hex byte from 00 to ${formatHexByte(maxConstant)}.`;

  const createMoveButton = (direction: 1 | -1): ReactElement => (
    <IconButton
      icon={direction < 0 ? 'arrow-left' : 'arrow-right'}
      label={direction < 0 ? 'Move earlier' : 'Move later'}
      isDisabled={!canMoveByte(template, index, direction)}
      onPress={() => {
        onChange(moveByte(template, index, direction));
        onMove(index + direction);
      }}
    />
  );

  return (
    <ModalSheet
      isVisible
      title={`Byte ${index}`}
      subtitle={describeByte(byte, template)}
      maxWidth={440}
      contentGap={spacing.sm}
      onClose={onClose}
      footer={
        <>
          {createMoveButton(-1)}
          {createMoveButton(1)}
          <IconButton
            icon="trash-can-outline"
            label="Remove byte"
            isDestructive
            isDisabled={template.bytes.length <= 3}
            onPress={() => {
              onClose();
              onChange(spliceBytes(template, index, 1, []));
            }}
          />
          <ActionButton label="Done" variant="primary" style={formStyles.cell} onPress={onClose} />
        </>
      }
    >
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="This byte is"
          options={kindOptions}
          value={kind}
          style={formStyles.cell}
          onChange={(next) => next !== kind && onChange(changeByteKind(template, index, next))}
        />
        <BufferedTextField
          label={kind === 'constant' ? 'Hex' : 'Plus, in hex'}
          isMonospace
          selectTextOnFocus
          autoCapitalize="characters"
          style={formStyles.cell}
          value={formatHexByte(byte.constant)}
          validate={describeHexProblem}
          onChange={(text) =>
            onChange(replaceByte(template, index, { constant: Number.parseInt(text, 16) }))
          }
        />
      </FieldRow>
      {kind === 'value' && (
        <BitFieldList
          scope={scope}
          fields={byte.fields}
          onChange={(fields) => onChange(replaceByte(template, index, { fields }))}
        />
      )}
      {kind === 'checksum' && <ChecksumFields {...props} />}
    </ModalSheet>
  );
}
