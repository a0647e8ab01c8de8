/** Infers the template of one parameter from the messages that it sent, in their order. */

import {
  CHECKSUM_ALGORITHMS,
  type ChecksumAlgorithm,
  computeChecksum,
} from '@/core/protocols/sysex/checksums';
import { readTemplateValue } from '@/core/protocols/sysex/matchTemplate';
import {
  createConstantByte,
  createValueBytes,
  extendSign,
  MAX_VALUE_BIT_COUNT,
  type SysexTemplate,
  type TemplateByte,
} from '@/core/protocols/sysex/template';
import { type ByteRange, findSysexFormat } from './sysexFormats';

const MAX_NIBBLE = 0x0f;
/** A value is signed when its largest step is this many times smaller in two's complement. */
const SIGNED_STEP_RATIO = 8;
const MIN_SIGNED_VALUE_COUNT = 3;

/** They have one length. */
export type SysexSamples = readonly [Uint8Array, ...Uint8Array[]];

interface Checksum {
  algorithm: ChecksumAlgorithm;
  startIndex: number;
}

export interface InferredSysex {
  template: SysexTemplate;
  /** One for each sample. Negative in two's complement. */
  values: number[];
}

/** The indexes at which a sample differs from the first. */
export function listChangedIndexes(samples: SysexSamples): number[] {
  const [first] = samples;
  return [...first.keys()].filter((index) =>
    samples.some((sample) => sample[index] !== first[index])
  );
}

/** The checksum that explains the byte before F7 in every sample. */
export function findChecksum(samples: SysexSamples): Checksum | undefined {
  const format = findSysexFormat(samples[0]);
  if (format) {
    const startIndex = format.checksumStartIndex;
    return startIndex === undefined ? undefined : { algorithm: 'negsum', startIndex };
  }
  const endIndex = samples[0].length - 2;
  const [firstChangedIndex = endIndex, ...laterIndexes] = listChangedIndexes(samples);
  if (!laterIndexes.includes(endIndex)) return undefined;
  for (let startIndex = 0; startIndex <= firstChangedIndex; startIndex++) {
    const algorithm = CHECKSUM_ALGORITHMS.find((candidate) =>
      samples.every(
        (sample) => computeChecksum(candidate, sample, startIndex, endIndex) === sample[endIndex]
      )
    );
    if (algorithm) return { algorithm, startIndex };
  }
  return undefined;
}

function getLargestStep(values: readonly number[]): number {
  return values.reduce(
    (largest, value, index) => Math.max(largest, Math.abs(value - (values[index - 1] ?? value))),
    0
  );
}

/** A knob moves in small steps, so the byte order and the sign that give the smallest win. */
function inferValueBytes(
  samples: SysexSamples,
  { startIndex, endIndex }: ByteRange
): { startIndex: number; bytes: TemplateByte[]; values: number[] } | undefined {
  const byteCount = endIndex - startIndex;
  const hasNibbles = (sample: Uint8Array): boolean =>
    sample.subarray(startIndex, endIndex).every((byte) => byte <= MAX_NIBBLE);
  const bitsPerByte = byteCount > 1 && samples.every(hasNibbles) ? 4 : 7;
  const bitCount = byteCount * bitsPerByte;
  if (bitCount > MAX_VALUE_BIT_COUNT) return undefined;

  const readValues = (bytes: TemplateByte[]): number[] =>
    samples.map((sample) => readTemplateValue(bytes, sample, startIndex));
  const msbFirst = createValueBytes(byteCount, bitsPerByte, 'msbFirst');
  const lsbFirst = createValueBytes(byteCount, bitsPerByte, 'lsbFirst');
  const signValues = (values: number[]): number[] => {
    const signed = values.map((value) => extendSign(value, bitCount));
    const isSigned =
      new Set(values).size >= MIN_SIGNED_VALUE_COUNT &&
      getLargestStep(signed) * SIGNED_STEP_RATIO < getLargestStep(values);
    return isSigned ? signed : values;
  };
  const msbValues = signValues(readValues(msbFirst));
  const lsbValues = signValues(readValues(lsbFirst));
  const isLsbFirst =
    !findSysexFormat(samples[0]) && getLargestStep(lsbValues) < getLargestStep(msbValues);
  return isLsbFirst
    ? { startIndex, bytes: lsbFirst, values: lsbValues }
    : { startIndex, bytes: msbFirst, values: msbValues };
}

/** Undefined when the bytes that change hold more than MAX_VALUE_BIT_COUNT bits. */
export function inferSysex(samples: SysexSamples): InferredSysex | undefined {
  const [first] = samples;
  const checksum = findChecksum(samples);
  const dataEndIndex = first.length - (checksum ? 2 : 1);
  const changedIndexes = listChangedIndexes(samples).filter((index) => index < dataEndIndex);
  const changedRange = {
    startIndex: changedIndexes[0] ?? dataEndIndex - 1,
    endIndex: (changedIndexes.at(-1) ?? dataEndIndex - 1) + 1,
  };
  const value =
    inferValueBytes(samples, findSysexFormat(first)?.data ?? changedRange) ??
    inferValueBytes(samples, changedRange);
  if (!value) return undefined;

  const bytes = Array.from(first, createConstantByte);
  bytes.splice(value.startIndex, value.bytes.length, ...value.bytes);
  if (checksum) bytes[dataEndIndex] = { constant: 0, fields: [], checksum: checksum.algorithm };
  const checksumRange = checksum && { startIndex: checksum.startIndex, endIndex: dataEndIndex };
  return { template: { bytes, checksumRange }, values: value.values };
}
