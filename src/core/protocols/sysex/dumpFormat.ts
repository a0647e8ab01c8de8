import type { ChecksumAlgorithm } from './checksums';
import { describeStatusByte, isConstantByte, parseBytePattern } from './parseTemplate';
import { formatHex } from '../midi/hex';
import { MAX_7_BIT, SYSEX_START } from '../midi/messages';

/** One kind of reply: a header, an optional byte count and address, data, a checksum and F7. */
export interface DumpReplyFormat {
  id: string;
  /** A byte pattern from F0. It may have `??`. */
  header: string;
  /** The data bytes of one message, as transmitted. Unused with `addressLength`. */
  dataLength?: number;
  /** Absent: 1. The data of this many messages is concatenated. */
  messageCount?: number;
  /** A prefix byte holds bit 7 of the seven bytes after it. */
  packing?: '7in8';
  /** The reply covers a range that starts at a base-128 address of this many bytes. */
  addressLength?: number;
  /** Two bytes before the address count the data bytes, as in XG. */
  hasByteCount?: boolean;
  /** The byte before F7. It covers the message from `startIndex` up to itself. */
  checksum?: { algorithm: ChecksumAlgorithm; startIndex: number; addend?: number };
}

/** The verified, unpacked data of a reply. */
export interface DumpBlock {
  replyId: string;
  /** The offset of `data[0]`: the reply's address, or else 0. */
  startOffset: number;
  data: Uint8Array;
}

const PACKED_GROUP_LENGTH = 8;

export function unpack7In8(packed: Uint8Array): Uint8Array {
  const data = new Uint8Array(getUnpackedLength(packed.length));
  for (let index = 0; index < data.length; index++) {
    const prefixIndex = Math.floor(index / 7) * PACKED_GROUP_LENGTH;
    const bitIndex = index % 7;
    const highBit = ((packed[prefixIndex] ?? 0) >> bitIndex) & 1;
    data[index] = (packed[prefixIndex + 1 + bitIndex] ?? 0) | (highBit << 7);
  }
  return data;
}

function getUnpackedLength(packedLength: number): number {
  return packedLength - Math.ceil(packedLength / PACKED_GROUP_LENGTH);
}

/** The count of offsets that a field can have in `format`. */
export function getOffsetCount(format: DumpReplyFormat): number {
  const { addressLength, dataLength = 0, messageCount = 1, packing } = format;
  if (addressLength) return 128 ** addressLength;
  return packing ? getUnpackedLength(dataLength * messageCount) : dataLength * messageCount;
}

export function getBitsPerByte({ packing }: DumpReplyFormat): 7 | 8 {
  return packing ? 8 : 7;
}

export function decodeBase128(digits: ArrayLike<number>): number {
  return Array.from(digits).reduce((value, digit) => value * 128 + digit, 0);
}

export function encodeBase128(value: number, digitCount: number): number[] {
  return Array.from(
    { length: digitCount },
    (_, index) => Math.floor(value / 128 ** (digitCount - 1 - index)) % 128
  );
}

/** For the user. Undefined when `header` is valid. */
export function describeHeaderProblem(header: string): string | undefined {
  const { template, problem } = parseBytePattern(header);
  if (!template) return problem;
  const [start, ...bytes] = template.bytes;
  if (!isConstantByte(start, SYSEX_START) || bytes.length === 0) {
    return 'Enter F0 and the bytes that come before the data.';
  }
  if (template.checksumRange ?? bytes.some(({ fields, checksum }) => checksum ?? fields.length)) {
    return 'A header has only hex bytes, {id}, {ch}, and ?? for any byte.';
  }
  return describeStatusByte(bytes);
}

export function formatAddress(offset: number, addressLength: number): string {
  return formatHex(encodeBase128(offset, addressLength));
}

/** NaN unless `text` is `addressLength` data bytes in hex. */
export function parseAddress(text: string, addressLength: number): number {
  const bytes = parseBytePattern(text).template?.bytes ?? [];
  const digits = bytes.map(({ constant }) => constant);
  const isValid = bytes.every((byte) => isConstantByte(byte, byte.constant & MAX_7_BIT));
  return isValid && digits.length === addressLength ? decodeBase128(digits) : NaN;
}
