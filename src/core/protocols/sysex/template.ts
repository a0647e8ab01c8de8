/** A byte pattern that both encodes and matches. docs/manual/synthesizers.md has its notation. */

import type { ChecksumAlgorithm } from './checksums';

export const MAX_VALUE_BIT_COUNT = 21;

/** Bits `lowBit`..`highBit` of a value, placed `shift` bits up in their byte. */
export interface BitField {
  /** Absent: the value of the event itself. */
  moduleId?: string;
  lowBit: number;
  highBit: number;
  shift: number;
}

/** One byte: the sum of its terms. */
export interface TemplateByte {
  constant: number;
  /** They never overlap. */
  fields: readonly BitField[];
  hasDeviceId?: boolean;
  hasChannel?: boolean;
  checksum?: ChecksumAlgorithm;
  /** `??`, which matches any byte. */
  isWildcard?: boolean;
}

export interface SysexTemplate {
  bytes: readonly TemplateByte[];
  /** The bytes that the checksum covers. `endIndex` is exclusive. */
  checksumRange?: { startIndex: number; endIndex: number };
}

/** The values of the terms `id` (0..127) and `ch` (`channel` is 1..16, and is sent as 0..15). */
export interface DeviceAddress {
  deviceId: number;
  channel: number;
}

export const DEFAULT_DEVICE_ADDRESS: DeviceAddress = { deviceId: 0, channel: 1 };

export function createConstantByte(constant: number): TemplateByte {
  return { constant, fields: [] };
}

export function createValueByte(lowBit: number, highBit: number): TemplateByte {
  return { constant: 0, fields: [{ lowBit, highBit, shift: 0 }] };
}

/** The bytes of a value that is split into `byteCount` groups of `bitsPerByte` bits. */
export function createValueBytes(
  byteCount: number,
  bitsPerByte: number,
  order: 'msbFirst' | 'lsbFirst'
): TemplateByte[] {
  const bytes = Array.from({ length: byteCount }, (_, index) =>
    createValueByte(index * bitsPerByte, (index + 1) * bitsPerByte - 1)
  );
  return order === 'msbFirst' ? bytes.reverse() : bytes;
}

/** The bits of its byte that `field` occupies. */
export function getFieldMask({ lowBit, highBit, shift }: BitField): number {
  return ((1 << (highBit - lowBit + 1)) - 1) << shift;
}

export function isOwnField(field: BitField): boolean {
  return field.moduleId === undefined;
}

export function hasOwnValue(byte: TemplateByte): boolean {
  return byte.fields.some(isOwnField);
}

/** True when the byte is the same in every message to one device. */
export function isFixedByte({ fields, checksum, isWildcard }: TemplateByte): boolean {
  return fields.length === 0 && checksum === undefined && !isWildcard;
}

/** The sum of the constant, the device id and the channel. Not masked. */
export function getFixedSum(byte: TemplateByte, { deviceId, channel }: DeviceAddress): number {
  return byte.constant + (byte.hasDeviceId ? deviceId : 0) + (byte.hasChannel ? channel - 1 : 0);
}

/** The width of the event's own value. 0 when the template has none. */
export function getValueBitCount({ bytes }: SysexTemplate): number {
  const fields = bytes.flatMap((byte) => byte.fields.filter(isOwnField));
  return fields.reduce((bitCount, { highBit }) => Math.max(bitCount, highBit + 1), 0);
}

/** Reads an unsigned `value` of `bitCount` bits as two's complement. */
export function extendSign(value: number, bitCount: number): number {
  return value >= 1 << (bitCount - 1) ? value - (1 << bitCount) : value;
}

/** Adds the device id and the channel to the constants, and removes their terms. */
export function bindDeviceAddress(template: SysexTemplate, address: DeviceAddress): SysexTemplate {
  const bytes = template.bytes.map((byte) => {
    const { hasDeviceId, hasChannel, ...terms } = byte;
    if (!hasDeviceId && !hasChannel) return byte;
    return { ...terms, constant: getFixedSum(byte, address) & 0x7f };
  });
  return { ...template, bytes };
}

export function listSharedModuleIds({ bytes }: SysexTemplate): string[] {
  return bytes.flatMap(({ fields }) => fields.flatMap(({ moduleId }) => moduleId ?? []));
}

/** Replaces the id in each `@module` term. A term whose id maps to undefined is removed. */
export function mapSharedModuleIds(
  template: SysexTemplate,
  mapId: (moduleId: string) => string | undefined
): SysexTemplate {
  const mapField = (field: BitField): BitField[] => {
    if (field.moduleId === undefined) return [field];
    const moduleId = mapId(field.moduleId);
    return moduleId === undefined ? [] : [{ ...field, moduleId }];
  };
  const bytes = template.bytes.map((byte) => ({ ...byte, fields: byte.fields.flatMap(mapField) }));
  return { ...template, bytes };
}
