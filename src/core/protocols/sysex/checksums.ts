import { MAX_7_BIT } from '../midi/messages';

/** Roland and Yamaha both use `negsum`. They differ in the bytes that it covers. */
export const CHECKSUM_ALGORITHMS = ['negsum', 'sum', 'xor'] as const;

export type ChecksumAlgorithm = (typeof CHECKSUM_ALGORITHMS)[number];

/** The 7-bit checksum of `bytes` from `startIndex` up to, but not including, `endIndex`. */
export function computeChecksum(
  algorithm: ChecksumAlgorithm,
  bytes: Uint8Array,
  startIndex = 0,
  endIndex = bytes.length
): number {
  let result = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const byte = bytes[index] ?? 0;
    result = algorithm === 'xor' ? result ^ byte : result + byte;
  }
  return (algorithm === 'negsum' ? -result : result) & MAX_7_BIT;
}
