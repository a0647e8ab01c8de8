export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}

/** Formats bytes as `B0 07 7F`. */
export function formatHex(bytes: ArrayLike<number>): string {
  return Array.from(bytes, formatHexByte).join(' ');
}

/** Parses pairs of hex digits, ignoring white space. Throws when `text` holds anything else. */
export function parseHex(text: string): Uint8Array {
  const digits = text.replace(/\s/g, '');
  if (digits.length % 2 !== 0 || /[^0-9a-f]/i.test(digits)) {
    throw new Error(`text must hold pairs of hex digits, received "${text}"`);
  }
  return Uint8Array.from(digits.match(/../g) ?? [], (pair) => Number.parseInt(pair, 16));
}
