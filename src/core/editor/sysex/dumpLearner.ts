import type { DumpField } from '@/core/eventTypes/commonFields';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import {
  type DumpBlock,
  type DumpReplyFormat,
  getBitsPerByte,
} from '@/core/protocols/sysex/dumpFormat';
import { createDumpReader, type DumpDamage } from '@/core/protocols/sysex/dumpReader';
import type { DeviceAddress } from '@/core/protocols/sysex/template';
import { compareDumps } from './compareDumps';

export type DumpLearnStep =
  | { status: 'first' }
  | { status: 'same' }
  | { status: 'ambiguous'; changedByteCount: number }
  | { status: 'damaged'; damage: DumpDamage }
  | { status: 'found'; field: DumpField };

/**
 * Returns a function that takes each message of the device. It compares a reply with the one before
 * it, and returns undefined while there is nothing new to tell the user.
 */
export function createDumpLearner(
  replies: readonly DumpReplyFormat[],
  deviceAddress: DeviceAddress,
  search: { range: ValueRange; isText: boolean }
): (message: Uint8Array) => DumpLearnStep | undefined {
  const reader = createDumpReader(replies, deviceAddress);
  const previousBlocks = new Map<string, DumpBlock>();

  return (message) => {
    const result = reader.readMessage(message);
    if (result?.status !== 'complete') return result?.status === 'damaged' ? result : undefined;
    const { block } = result;
    const key = [block.replyId, block.startOffset, block.data.length].join();
    const previousBlock = previousBlocks.get(key);
    previousBlocks.set(key, block);
    const reply = replies.find(({ id }) => id === block.replyId);
    if (!previousBlock || !reply) return { status: 'first' };
    const comparison = compareDumps(previousBlock, block, {
      ...search,
      bitsPerByte: getBitsPerByte(reply),
    });
    // Of a patch in several blocks, most are unchanged.
    return comparison.status === 'same' && previousBlocks.size > 1 ? undefined : comparison;
  };
}
