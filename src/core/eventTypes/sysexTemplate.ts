/** Stands for `VV` in a parsed template. */
export const SYSEX_VALUE_PLACEHOLDER = -1;

/** Parses pairs of hex digits and `VV`, with white space only between pairs. Otherwise undefined. */
export function parseSysexTemplate(text: string): number[] | undefined {
  const pairs = text.toUpperCase().match(/\S\S?/g) ?? [];
  if (!pairs.every((pair) => /^([0-9A-F]{2}|VV)$/.test(pair))) return undefined;
  return pairs.map((pair) => (pair === 'VV' ? SYSEX_VALUE_PLACEHOLDER : Number.parseInt(pair, 16)));
}
