/** Edits of a valid template that keep it valid. F0 and F7 are never edited. */

import { clamp } from '@/core/common/math';
import { type ChecksumAlgorithm, computeChecksum } from '@/core/protocols/sysex/checksums';
import { ROLAND_ID } from '@/core/protocols/sysex/manufacturerIds';
import { formatTemplateByte } from '@/core/protocols/sysex/formatTemplate';
import { isConstantByte, parseBytePattern } from '@/core/protocols/sysex/parseTemplate';
import {
  type BitField,
  createConstantByte,
  createValueByte,
  getFieldMask,
  hasOwnValue,
  type SysexTemplate,
  type TemplateByte,
} from '@/core/protocols/sysex/template';

export type ByteKind = 'constant' | 'value' | 'deviceId' | 'channel' | 'checksum';

const ROLAND_COMMANDS = [0x11, 0x12];
/** After F0 and a one-byte manufacturer id. */
const DEVICE_BYTE_INDEX = 2;
/** After F0, the manufacturer, the device and one byte of model or format. */
const COMMON_HEADER_LENGTH = 4;

export function getByteKind(byte: TemplateByte): ByteKind {
  if (byte.checksum) return 'checksum';
  if (byte.fields.length > 0) return 'value';
  if (byte.hasDeviceId) return 'deviceId';
  return byte.hasChannel ? 'channel' : 'constant';
}

export function findChecksumIndex({ bytes }: SysexTemplate): number | undefined {
  const index = bytes.findIndex(({ checksum }) => checksum);
  return index < 0 ? undefined : index;
}

/** Where new data goes: before the checksum, or else before F7. */
export function getAppendIndex(template: SysexTemplate): number {
  return findChecksumIndex(template) ?? template.bytes.length - 1;
}

/** Bytes inserted at the end of the checksum's range join it. A range never covers its checksum. */
export function spliceBytes(
  template: SysexTemplate,
  index: number,
  deleteCount: number,
  inserted: readonly TemplateByte[]
): SysexTemplate {
  const bytes = [...template.bytes];
  bytes.splice(index, deleteCount, ...inserted);
  const checksumIndex = findChecksumIndex({ bytes });
  if (checksumIndex === undefined || !template.checksumRange) return { bytes };
  const shiftIndex = (boundary: number): number =>
    Math.max(index, boundary - deleteCount) + inserted.length;
  const { startIndex, endIndex } = template.checksumRange;
  return setChecksumRange(
    { bytes },
    index < startIndex ? shiftIndex(startIndex) : startIndex,
    index <= endIndex ? shiftIndex(endIndex) : endIndex
  );
}

/** Limits the range to at least one byte before the checksum. */
export function setChecksumRange(
  template: SysexTemplate,
  startIndex: number,
  endIndex: number
): SysexTemplate {
  const limitedEnd = clamp(endIndex, 1, getAppendIndex(template));
  const checksumRange = { startIndex: Math.min(startIndex, limitedEnd - 1), endIndex: limitedEnd };
  return { ...template, checksumRange };
}

export function canMoveByte({ bytes }: SysexTemplate, index: number, direction: 1 | -1): boolean {
  const otherIndex = index + direction;
  const isInside = otherIndex > 0 && otherIndex < bytes.length - 1;
  return isInside && !bytes[index]?.checksum && !bytes[otherIndex]?.checksum;
}

export function moveByte(template: SysexTemplate, index: number, direction: 1 | -1): SysexTemplate {
  const bytes = [...template.bytes];
  bytes.splice(index + direction, 0, ...bytes.splice(index, 1));
  return { ...template, bytes };
}

/** Replaces the first run of value bytes, or else appends `valueBytes`. */
export function setValueBytes(
  template: SysexTemplate,
  valueBytes: readonly TemplateByte[]
): SysexTemplate {
  const index = template.bytes.findIndex(hasOwnValue);
  if (index < 0) return spliceBytes(template, getAppendIndex(template), 0, valueBytes);
  const runLength = template.bytes.slice(index).findIndex((byte) => !hasOwnValue(byte));
  return spliceBytes(template, index, runLength, valueBytes);
}

/** Most manufacturers have the device id or the channel right after their own id. */
export function insertDeviceByte(
  template: SysexTemplate,
  kind: 'deviceId' | 'channel'
): SysexTemplate {
  const index = Math.min(DEVICE_BYTE_INDEX, getAppendIndex(template));
  return spliceBytes(template, index, 0, [createByte(kind, 0)]);
}

/** Roland's covers what follows the command. Fractal's XOR covers everything. */
function getUsualStartIndex({ bytes }: SysexTemplate, algorithm: ChecksumAlgorithm): number {
  if (algorithm === 'xor') return 0;
  const commandIndex = bytes.findIndex(
    (byte, index) => index >= COMMON_HEADER_LENGTH && ROLAND_COMMANDS.includes(byte.constant)
  );
  if (bytes[1]?.constant === ROLAND_ID && commandIndex > 0) return commandIndex + 1;
  return bytes.length > COMMON_HEADER_LENGTH + 2 ? COMMON_HEADER_LENGTH : 1;
}

/** True when the byte before F7 is a correct checksum, as in an example from a manual. */
function endsWithChecksum(template: SysexTemplate, algorithm: ChecksumAlgorithm): boolean {
  const { bytes } = template;
  const constants = Uint8Array.from(bytes, ({ constant }) => constant);
  const startIndex = getUsualStartIndex(template, algorithm);
  const checksum = computeChecksum(algorithm, constants, startIndex, bytes.length - 2);
  return startIndex < bytes.length - 2 && isConstantByte(bytes.at(-2), checksum);
}

function putChecksum(
  template: SysexTemplate,
  index: number,
  deleteCount: number,
  algorithm: ChecksumAlgorithm
): SysexTemplate {
  const checksumByte = { ...createConstantByte(0), checksum: algorithm };
  const changed = spliceBytes({ bytes: template.bytes }, index, deleteCount, [checksumByte]);
  return setChecksumRange(changed, getUsualStartIndex(changed, algorithm), index);
}

/** Replaces the template's checksum, or a literal one, or else appends one. */
export function setChecksum(template: SysexTemplate, algorithm: ChecksumAlgorithm): SysexTemplate {
  const lastIndex = template.bytes.length - 2;
  const index =
    findChecksumIndex(template) ?? (endsWithChecksum(template, algorithm) ? lastIndex : undefined);
  if (index === undefined) return putChecksum(template, lastIndex + 1, 0, algorithm);
  return putChecksum(template, index, 1, algorithm);
}

function createByte(kind: Exclude<ByteKind, 'checksum'>, constant: number): TemplateByte {
  if (kind === 'value') return createValueByte(0, 6);
  const byte = createConstantByte(constant & 0x7f);
  if (kind === 'constant') return byte;
  return kind === 'deviceId' ? { ...byte, hasDeviceId: true } : { ...byte, hasChannel: true };
}

/** A template must not have a checksum yet when `kind` is `checksum`. */
export function changeByteKind(
  template: SysexTemplate,
  index: number,
  kind: ByteKind
): SysexTemplate {
  if (kind === 'checksum') return putChecksum(template, index, 1, 'negsum');
  const constant = template.bytes[index]?.constant ?? 0;
  // Yamaha and Korg keep a command in the high nibble. Roland's id is the whole byte.
  const isRoland = template.bytes[1]?.constant === ROLAND_ID;
  const command = isRoland ? 0 : constant & 0x70;
  return spliceBytes(template, index, 1, [
    createByte(kind, kind === 'constant' ? constant : command),
  ]);
}

export function replaceByte(
  template: SysexTemplate,
  index: number,
  changes: Partial<TemplateByte>
): SysexTemplate {
  const bytes = template.bytes.map((byte, other) =>
    other === index ? { ...byte, ...changes } : byte
  );
  return { ...template, bytes };
}

/** The lowest bit of a byte that none of `fields` occupies. */
export function findFreeShift(fields: readonly BitField[]): number | undefined {
  const usedBits = fields.reduce((bits, field) => bits | getFieldMask(field), 0);
  return [0, 1, 2, 3, 4, 5, 6].find((shift) => (usedBits & (1 << shift)) === 0);
}

/** For the user. Undefined when `fields` can share one byte. */
export function describeFieldsProblem(fields: readonly BitField[]): string | undefined {
  const bits = fields.flatMap(({ lowBit, highBit, shift }) => [lowBit, highBit, shift]);
  if (!bits.every((bit) => Number.isInteger(bit) && bit >= 0))
    return 'Enter a whole number from 0.';
  return parseBytePattern(formatTemplateByte({ constant: 0, fields })).problem;
}
