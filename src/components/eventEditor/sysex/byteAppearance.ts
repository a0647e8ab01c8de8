import { CONTROL_HUES } from '@/core/common/color';
import { type ByteKind, getByteKind } from '@/core/editor/sysex/templateEdits';
import { formatHexByte } from '@/core/protocols/midi/hex';
import {
  getValueBitCount,
  isOwnField,
  type SysexTemplate,
  type TemplateByte,
} from '@/core/protocols/sysex/template';
import { palette } from '@/theme/tokens';

const [, , , green, cyan, , , pink] = CONTROL_HUES;

export const BYTE_KINDS: Record<ByteKind, { name: string; color: string }> = {
  constant: { name: 'Fixed byte', color: palette.textPrimary },
  value: { name: 'Value', color: palette.accentLink },
  deviceId: { name: 'Device id', color: cyan },
  channel: { name: 'Channel', color: green },
  checksum: { name: 'Checksum', color: pink },
};

/** As in "43", "10 + Device id" or "Value 7–13". */
export function describeByte(byte: TemplateByte, template: SysexTemplate): string {
  const kind = getByteKind(byte);
  if (kind === 'constant') return formatHexByte(byte.constant);
  const ownField = byte.fields.find(isOwnField);
  const isPart = ownField && ownField.highBit - ownField.lowBit + 1 < getValueBitCount(template);
  const name = isPart ? `Value ${ownField.lowBit}–${ownField.highBit}` : BYTE_KINDS[kind].name;
  return [
    byte.constant !== 0 && formatHexByte(byte.constant),
    (kind !== 'value' || ownField) && name,
    !byte.fields.every(isOwnField) && 'Shared',
  ]
    .filter(Boolean)
    .join(' + ');
}
