/** Verifies the replies of one device and turns them into blocks of data. */

import { MAX_7_BIT } from '../midi/messages';
import { computeChecksum } from './checksums';
import { decodeBase128, type DumpBlock, type DumpReplyFormat, unpack7In8 } from './dumpFormat';
import { matchesPrefix } from './matchTemplate';
import { parseBytePattern } from './parseTemplate';
import type { DeviceAddress } from './template';

const BYTE_COUNT_LENGTH = 2;

export type DumpDamage =
  { kind: 'length'; expectedLength: number; receivedLength: number } | { kind: 'checksum' };

export type DumpReadResult =
  | { status: 'complete'; block: DumpBlock }
  /** More messages of the same reply must follow. */
  | { status: 'partial' }
  | { status: 'damaged'; damage: DumpDamage };

export interface DumpReader {
  /** Undefined when `message` starts with the header of no reply. */
  readMessage: (message: Uint8Array) => DumpReadResult | undefined;
  /** Discards the messages of incomplete replies. Returns whether there were any. */
  discardPartialReplies: () => boolean;
}

interface MessageParts {
  address: number;
  data: Uint8Array;
  damage: DumpDamage | undefined;
}

function hasValidChecksum({ checksum }: DumpReplyFormat, message: Uint8Array): boolean {
  if (!checksum) return true;
  const { algorithm, startIndex, addend = 0 } = checksum;
  const checksumIndex = message.length - 2;
  const expected = computeChecksum(algorithm, message, startIndex, checksumIndex) + addend;
  return message[checksumIndex] === (expected & MAX_7_BIT);
}

function splitMessage(
  format: DumpReplyFormat,
  headerLength: number,
  message: Uint8Array
): MessageParts {
  const { addressLength = 0, hasByteCount, checksum } = format;
  const addressIndex = headerLength + (hasByteCount ? BYTE_COUNT_LENGTH : 0);
  const dataIndex = addressIndex + addressLength;
  const trailerLength = checksum ? 2 : 1;
  const data = message.subarray(dataIndex, message.length - trailerLength);

  let dataLength = addressLength > 0 ? Math.max(1, data.length) : (format.dataLength ?? 0);
  if (hasByteCount) dataLength = decodeBase128(message.subarray(headerLength, addressIndex));
  const expectedLength = dataIndex + dataLength + trailerLength;

  let damage: DumpDamage | undefined;
  if (message.length !== expectedLength) {
    damage = { kind: 'length', expectedLength, receivedLength: message.length };
  } else if (!hasValidChecksum(format, message)) damage = { kind: 'checksum' };
  return { address: decodeBase128(message.subarray(addressIndex, dataIndex)), data, damage };
}

export function createDumpReader(
  formats: readonly DumpReplyFormat[],
  deviceAddress: DeviceAddress
): DumpReader {
  const replies = formats.flatMap((format) => {
    const header = parseBytePattern(format.header).template;
    return header ? { format, header, received: [] as MessageParts[] } : [];
  });

  return {
    readMessage(message) {
      const reply = replies.find(({ header }) => matchesPrefix(header, message, deviceAddress));
      if (!reply) return undefined;
      const { format, header, received } = reply;
      // A damaged message still counts, so that the ones after it do not start another reply.
      received.push(splitMessage(format, header.bytes.length, message));
      if (received.length < (format.messageCount ?? 1)) return { status: 'partial' };

      const parts = received.splice(0);
      const damage = parts.find((part) => part.damage)?.damage;
      if (damage) return { status: 'damaged', damage };
      const joined = new Uint8Array(parts.reduce((length, { data }) => length + data.length, 0));
      parts.forEach(({ data }, index) => joined.set(data, index * data.length));
      const data = format.packing ? unpack7In8(joined) : joined;
      const startOffset = parts[0]?.address ?? 0;
      return { status: 'complete', block: { replyId: format.id, startOffset, data } };
    },
    discardPartialReplies: () => replies.flatMap(({ received }) => received.splice(0)).length > 0,
  };
}

/** Completes a sentence for the user that starts with "The patch". */
export function describeDumpDamage(damage: DumpDamage): string {
  if (damage.kind === 'checksum') return 'has a wrong checksum';
  return `has ${damage.receivedLength} bytes instead of ${damage.expectedLength}`;
}
