import { MAX_7_BIT } from '@/core/protocols/midi/messages';

/** Manuals give an RPN or NRPN number as one number, as MSB and LSB, or in hexadecimal. */
export function combineParameterBytes(msb: number | undefined, lsb: number | undefined): number {
  const isDataByte = (byte = Number.NaN): boolean =>
    Number.isInteger(byte) && byte >= 0 && byte <= MAX_7_BIT;
  return isDataByte(msb) && isDataByte(lsb) ? (msb ?? 0) * 128 + (lsb ?? 0) : Number.NaN;
}

/**
 * Parses two bytes with a space between them (`01 20`) as MSB and LSB, and anything else as one
 * number (`A0`, `0xA0`, `A0h`). NaN for other text.
 */
export function parseParameterHex(text: string): number {
  const numbers = text
    .trim()
    .split(/[\s,]+/)
    .map((token) => Number.parseInt(/^(?:0x|\$)?([0-9a-f]+)h?$/i.exec(token)?.[1] ?? '', 16));
  if (numbers.length === 2) return combineParameterBytes(numbers[0], numbers[1]);
  return numbers.length === 1 ? (numbers[0] ?? Number.NaN) : Number.NaN;
}
