/** Stands for `VV` in a parsed template. */
export const SYSEX_VALUE_PLACEHOLDER = -1;

/** Parses pairs of hex digits and `VV`, ignoring white space. Undefined for any other text. */
export function parseSysexTemplate(text: string): number[] | undefined {
  const pairs = text.replace(/\s/g, '').toUpperCase().match(/..?/g) ?? [];
  if (!pairs.every((pair) => /^([0-9A-F]{2}|VV)$/.test(pair))) return undefined;
  return pairs.map((pair) => (pair === 'VV' ? SYSEX_VALUE_PLACEHOLDER : Number.parseInt(pair, 16)));
}
