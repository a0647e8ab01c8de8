/** Finds a parameter in a patch dump from two dumps between which only it was changed. */

import type { DumpField } from '@/core/eventTypes/commonFields';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import type { DumpBlock } from '@/core/protocols/sysex/dumpFormat';
import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import { readTemplateValue } from '@/core/protocols/sysex/matchTemplate';
import {
  createValueBytes,
  extendSign,
  getValueBitCount,
  type TemplateByte,
} from '@/core/protocols/sysex/template';

export type DumpComparison =
  | { status: 'same' }
  | { status: 'found'; field: DumpField }
  | { status: 'ambiguous'; changedByteCount: number };

export interface DumpSearch {
  /** Of the event. */
  range: ValueRange;
  bitsPerByte: 7 | 8;
  /** Search for a text instead of a number. */
  isText: boolean;
}

/** The ways to store a value, the most usual first. The first is the default of a field. */
function listEncodings({ range, bitsPerByte }: DumpSearch): TemplateByte[][] {
  const bitCount = 32 - Math.clz32(range.min < 0 ? range.max - range.min : range.max);
  const bitFields = Array.from({ length: Math.max(0, bitsPerByte - bitCount + 1) }, (_, shift) => [
    { constant: 0, fields: [{ lowBit: 0, highBit: bitCount - 1, shift }] },
  ]);
  const groups = [
    [2, bitsPerByte],
    [2, 4],
    [3, 7],
    [4, 4],
    [3, 4],
  ] as const;
  return [
    createValueBytes(1, bitsPerByte, 'msbFirst'),
    ...bitFields,
    ...groups.flatMap(([byteCount, groupBitCount]) => [
      createValueBytes(byteCount, groupBitCount, 'msbFirst'),
      createValueBytes(byteCount, groupBitCount, 'lsbFirst'),
    ]),
  ];
}

/**
 * `before` and `after` are blocks of one reply and address. When they hold the two ends of the
 * range, the encoding is found too. Otherwise a single changed byte is taken as a whole.
 */
export function compareDumps(
  before: DumpBlock,
  after: DumpBlock,
  search: DumpSearch
): DumpComparison {
  const indexes = [...after.data.keys()].filter(
    (index) => after.data[index] !== before.data[index]
  );
  const [firstIndex] = indexes;
  if (firstIndex === undefined) return { status: 'same' };
  const lastIndex = indexes.at(-1) ?? firstIndex;
  const reportField = (index: number, fields?: Partial<DumpField>): DumpComparison => ({
    status: 'found',
    field: { replyId: after.replyId, offset: after.startOffset + index, ...fields },
  });
  if (search.isText) return reportField(firstIndex, { textLength: lastIndex - firstIndex + 1 });

  const { min, max } = search.range;
  function holdsBothEnds(bytes: TemplateByte[], index: number): boolean {
    const values = [before, after].map(({ data }) => {
      const value = readTemplateValue(bytes, data, index);
      return min < 0 ? extendSign(value, getValueBitCount({ bytes })) : value;
    });
    return Math.min(...values) === min && Math.max(...values) === max;
  }

  for (const [encodingIndex, bytes] of listEncodings(search).entries()) {
    const lowestIndex = Math.max(0, lastIndex - bytes.length + 1);
    const highestIndex = Math.min(firstIndex, after.data.length - bytes.length);
    for (let index = lowestIndex; index <= highestIndex; index++) {
      if (!holdsBothEnds(bytes, index)) continue;
      return reportField(
        index,
        encodingIndex > 0 ? { pattern: formatSysexTemplate({ bytes }) } : {}
      );
    }
  }
  if (indexes.length === 1) return reportField(firstIndex);
  return { status: 'ambiguous', changedByteCount: indexes.length };
}
