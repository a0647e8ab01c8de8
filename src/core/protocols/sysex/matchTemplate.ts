import { MAX_7_BIT } from '../midi/messages';
import { computeChecksum } from './checksums';
import {
  DEFAULT_DEVICE_ADDRESS,
  type DeviceAddress,
  getFieldMask,
  getFixedSum,
  isOwnField,
  type SysexTemplate,
  type TemplateByte,
} from './template';

/** Whether `message` starts with `template`, with a correct checksum if the template has one. */
export function matchesPrefix(
  { bytes, checksumRange }: SysexTemplate,
  message: Uint8Array,
  address: DeviceAddress = DEFAULT_DEVICE_ADDRESS
): boolean {
  if (message.length < bytes.length) return false;
  return bytes.every((byte, index) => {
    if (byte.isWildcard) return true;
    const remainder = ((message[index] ?? 0) - getFixedSum(byte, address)) & MAX_7_BIT;
    if (byte.checksum && checksumRange) {
      const { startIndex, endIndex } = checksumRange;
      return remainder === computeChecksum(byte.checksum, message, startIndex, endIndex);
    }
    let unexplainedBits = remainder;
    for (const field of byte.fields) unexplainedBits &= ~getFieldMask(field);
    return unexplainedBits === 0;
  });
}

/**
 * The unsigned value that `bytes` place in `data`, from `offset`. Of a bit that the pattern has
 * twice, the first counts.
 */
export function readTemplateValue(
  bytes: readonly TemplateByte[],
  data: Uint8Array,
  offset = 0,
  address: DeviceAddress = DEFAULT_DEVICE_ADDRESS
): number {
  let value = 0;
  let readBits = 0;
  // A dump passes here once per parameter. Without a JIT, an iterator costs more than the body.
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (!byte) continue;
    for (let fieldIndex = 0; fieldIndex < byte.fields.length; fieldIndex++) {
      const field = byte.fields[fieldIndex];
      if (!field || !isOwnField(field)) continue;
      const remainder = (data[offset + index] ?? 0) - getFixedSum(byte, address);
      const valueMask = (getFieldMask(field) >> field.shift) << field.lowBit;
      value |= ((remainder >> field.shift) << field.lowBit) & valueMask & ~readBits;
      readBits |= valueMask;
    }
  }
  return value;
}

/**
 * The inverse of `encodeSysexTemplate`: the unsigned value in `message`, or 0 for a template
 * without one. Undefined when `message` does not match. `extendSign` makes the value signed.
 */
export function matchSysexTemplate(
  template: SysexTemplate,
  message: Uint8Array,
  address: DeviceAddress = DEFAULT_DEVICE_ADDRESS
): number | undefined {
  if (message.length !== template.bytes.length) return undefined;
  if (!matchesPrefix(template, message, address)) return undefined;
  return readTemplateValue(template.bytes, message, 0, address);
}
