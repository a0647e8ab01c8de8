/** Infers the template of one parameter from the messages that it sent, in their order. */

import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import {
  CHECKSUM_ALGORITHMS,
  type ChecksumAlgorithm,
  computeChecksum,
} from '@/core/protocols/sysex/checksums';
import { matchSysexTemplate, readTemplateValue } from '@/core/protocols/sysex/matchTemplate';
import {
  createConstantByte,
  createValueBytes,
  extendSign,
  getValueBitCount,
  MAX_VALUE_BIT_COUNT,
  type SysexTemplate,
  type TemplateByte,
} from '@/core/protocols/sysex/template';
import { type ByteRange, findSysexFormat } from './sysexFormats';

const MAX_NIBBLE = 0x0f;
/** A value is signed when its largest step is this many times smaller in two's complement. */
const SIGNED_STEP_RATIO = 8;
/** Two distinct values fit a sign or an addend by chance. */
const MIN_EVIDENCE_COUNT = 3;
/** From this many samples on, a small step changes neither the byte order nor the checksum. */
const SETTLED_SAMPLE_COUNT = 200;

/** They have one length. */
export type SysexSamples = readonly [Uint8Array, ...Uint8Array[]];

interface Checksum {
  algorithm: ChecksumAlgorithm;
  startIndex: number;
  /** A constant, as in Kawai's checksum. */
  addend: number;
}

export interface InferredSysex {
  template: SysexTemplate;
  /** One for each sample. Negative in two's complement. */
  values: number[];
  isSigned: boolean;
}

/** The indexes at which a sample differs from the first. */
export function listChangedIndexes(samples: SysexSamples): number[] {
  const [first] = samples;
  return [...first.keys()].filter((index) =>
    samples.some((sample) => sample[index] !== first[index])
  );
}

/** How much the byte before F7 exceeds the checksum of the bytes before it. */
function getAddend(
  { algorithm, startIndex }: Omit<Checksum, 'addend'>,
  sample: Uint8Array
): number {
  const endIndex = sample.length - 2;
  const checksum = computeChecksum(algorithm, sample, startIndex, endIndex);
  return ((sample[endIndex] ?? 0) - checksum) & MAX_7_BIT;
}

/** The checksum that explains the byte before F7 in every sample. */
export function findChecksum(samples: SysexSamples): Checksum | undefined {
  const format = findSysexFormat(samples[0]);
  if (format) {
    const startIndex = format.checksumStartIndex;
    return startIndex === undefined ? undefined : { algorithm: 'negsum', startIndex, addend: 0 };
  }
  const endIndex = samples[0].length - 2;
  const [firstChangedIndex = endIndex, ...laterIndexes] = listChangedIndexes(samples);
  if (!laterIndexes.includes(endIndex)) return undefined;
  const candidates = Array.from({ length: firstChangedIndex + 1 }, (_, startIndex) =>
    CHECKSUM_ALGORITHMS.map((algorithm) => ({ algorithm, startIndex }))
  )
    .flat()
    .map((checksum) => ({ ...checksum, addend: getAddend(checksum, samples[0]) }));
  const explainsSamples = (checksum: Checksum): boolean =>
    samples.every((sample) => getAddend(checksum, sample) === checksum.addend);
  const plain = candidates.find((checksum) => checksum.addend === 0 && explainsSamples(checksum));
  if (plain) return plain;
  const distinctCount = new Set(samples.map((sample) => sample[endIndex])).size;
  return distinctCount >= MIN_EVIDENCE_COUNT ? candidates.find(explainsSamples) : undefined;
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
      new Set(values).size >= MIN_EVIDENCE_COUNT &&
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
  if (checksum)
    bytes[dataEndIndex] = { constant: checksum.addend, fields: [], checksum: checksum.algorithm };
  const checksumRange = checksum && { startIndex: checksum.startIndex, endIndex: dataEndIndex };
  const { values } = value;
  return { template: { bytes, checksumRange }, values, isSigned: values.some((each) => each < 0) };
}

/**
 * The value of `message` as the next sample of `inferred`. Undefined when it could change the
 * inference: there are few samples, it does not match, or its value wraps around.
 */
export function readNextValue(
  { template, values, isSigned }: InferredSysex,
  message: Uint8Array
): number | undefined {
  if (values.length < SETTLED_SAMPLE_COUNT) return undefined;
  const unsignedValue = matchSysexTemplate(template, message);
  if (unsignedValue === undefined) return undefined;
  const bitCount = getValueBitCount(template);
  const value = isSigned ? extendSign(unsignedValue, bitCount) : unsignedValue;
  const step = Math.abs(value - (values.at(-1) ?? value));
  return step < 2 ** bitCount / SIGNED_STEP_RATIO ? value : undefined;
}
