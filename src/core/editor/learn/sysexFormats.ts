/** Where the parameter changes of Roland and Yamaha keep their data, which one message cannot show. */

import { computeChecksum } from '@/core/protocols/sysex/checksums';
import { ROLAND_ID, YAMAHA_ID } from '@/core/protocols/sysex/manufacturerIds';

const ROLAND_DATA_SET = 0x12;
/** JV-80, JD-990 and JV-1080. Every other one-byte model id has a 3-byte address. */
const ROLAND_LONG_ADDRESS_MODELS = [0x46, 0x57, 0x6a];
const YAMAHA_PARAMETER_CHANGE = 0x10;
const YAMAHA_XG_MODEL = 0x4c;
const XG_DATA_INDEX = 7;
const DX7_MESSAGE_LENGTH = 7;

/** `endIndex` is exclusive. */
export interface ByteRange {
  startIndex: number;
  endIndex: number;
}

export interface SysexFormat {
  /** The bytes before it identify the parameter. */
  data: ByteRange;
  /** Where the range of a `negsum` checksum starts. */
  checksumStartIndex?: number;
}

function findRolandFormat(message: Uint8Array): SysexFormat | undefined {
  const modelEndIndex = message.findIndex((byte, index) => index >= 3 && byte !== 0);
  if (message[modelEndIndex + 1] !== ROLAND_DATA_SET) return undefined;
  const addressIndex = modelEndIndex + 2;
  const endIndex = message.length - 2;
  if (computeChecksum('negsum', message, addressIndex, endIndex) !== message[endIndex]) {
    return undefined;
  }
  const hasLongAddress = modelEndIndex > 3 || ROLAND_LONG_ADDRESS_MODELS.includes(message[3] ?? 0);
  const startIndex = Math.min(addressIndex + (hasLongAddress ? 4 : 3), endIndex - 1);
  if (startIndex <= addressIndex) return undefined;
  return { data: { startIndex, endIndex }, checksumStartIndex: addressIndex };
}

function findYamahaFormat(message: Uint8Array): SysexFormat | undefined {
  const endIndex = message.length - 1;
  if (((message[2] ?? 0) & 0xf0) !== YAMAHA_PARAMETER_CHANGE) return undefined;
  if (message[3] === YAMAHA_XG_MODEL && endIndex > XG_DATA_INDEX) {
    return { data: { startIndex: XG_DATA_INDEX, endIndex } };
  }
  if (message.length !== DX7_MESSAGE_LENGTH) return undefined;
  return { data: { startIndex: endIndex - 1, endIndex } };
}

export function findSysexFormat(message: Uint8Array): SysexFormat | undefined {
  if (message[1] === ROLAND_ID) return findRolandFormat(message);
  return message[1] === YAMAHA_ID ? findYamahaFormat(message) : undefined;
}
