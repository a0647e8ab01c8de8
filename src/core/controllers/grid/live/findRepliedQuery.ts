import { MAX_INDEX_COUNT } from '@/core/protocols/abletonOsc/queries';
import type { OscMessage, OscValue } from '@/core/protocols/osc/oscPackets';

/** Looks a reply up in `items`, which are by reply key. `values` follow the repeated indexes. */
export function findRepliedQuery<TItem>(
  items: ReadonlyMap<string, TItem>,
  { address, args }: OscMessage
): { item: TItem; values: OscValue[] } | undefined {
  let replyKey = address;
  for (let indexCount = 0; indexCount <= MAX_INDEX_COUNT; indexCount++) {
    const item = items.get(replyKey);
    if (item) return { item, values: args.slice(indexCount) };
    replyKey += ` ${args[indexCount]?.value}`;
  }
  return undefined;
}
