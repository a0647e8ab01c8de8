import { MAX_7_BIT } from '../midi/messages';
import { computeChecksum } from './checksums';
import {
  DEFAULT_DEVICE_ADDRESS,
  type DeviceAddress,
  getFieldMask,
  getFixedSum,
  type SysexTemplate,
} from './template';

export type ModuleValueGetter = (moduleId: string) => number;

/**
 * The message of a result of `parseSysexTemplate`. A negative `value` is sent as two's complement.
 * Without `getModuleValue`, the bits of other modules are 0.
 */
export function encodeSysexTemplate(
  { bytes, checksumRange }: SysexTemplate,
  value: number,
  address: DeviceAddress = DEFAULT_DEVICE_ADDRESS,
  getModuleValue?: ModuleValueGetter
): Uint8Array {
  const message = new Uint8Array(bytes.length);
  let checksumIndex = -1;
  bytes.forEach((byte, index) => {
    let sum = getFixedSum(byte, address);
    for (const field of byte.fields) {
      const source = field.moduleId === undefined ? value : (getModuleValue?.(field.moduleId) ?? 0);
      sum += ((source >> field.lowBit) << field.shift) & getFieldMask(field);
    }
    const isStatusByte = index === 0 || index === bytes.length - 1;
    message[index] = isStatusByte ? sum : sum & MAX_7_BIT;
    if (byte.checksum) checksumIndex = index;
  });
  const algorithm = bytes[checksumIndex]?.checksum;
  if (algorithm && checksumRange) {
    const { startIndex, endIndex } = checksumRange;
    const checksum = computeChecksum(algorithm, message, startIndex, endIndex);
    message[checksumIndex] = ((message[checksumIndex] ?? 0) + checksum) & MAX_7_BIT;
  }
  return message;
}
