const MAX_CODE_POINT = 0x10ffff;
const REFERENCE = /&(?:#x([\da-f]+);|#(\d+);|(\w+);)?/gi;

const PREDEFINED_ENTITIES = new Map([
  ['amp', '&'],
  ['apos', "'"],
  ['gt', '>'],
  ['lt', '<'],
  ['quot', '"'],
]);

/** False for NaN, NUL and surrogates, which no text may contain. */
function isCharacter(codePoint: number): boolean {
  const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return codePoint > 0 && codePoint <= MAX_CODE_POINT && !isSurrogate;
}

function expandReference(hex?: string, decimal?: string, name = ''): string | undefined {
  const codePoint = hex ? Number.parseInt(hex, 16) : Number(decimal);
  return isCharacter(codePoint) ? String.fromCodePoint(codePoint) : PREDEFINED_ENTITIES.get(name);
}

/**
 * Expands predefined and numeric XML entities, and calls `onUndefined` for any other reference.
 * saxen's own decoder accepts those, and corrupts code points above U+FFFF.
 */
export function expandEntities(text: string, onUndefined: (reference: string) => never): string {
  if (!text.includes('&')) return text;
  return text.replace(
    REFERENCE,
    (reference, hex?: string, decimal?: string, name?: string) =>
      expandReference(hex, decimal, name) ?? onUndefined(reference)
  );
}
