const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Returns `undefined` for blank text and `NaN` for text that is not a decimal number. */
export function parseNumberText(text: string): number | undefined {
  // Decimal keypads offer only a comma in many regions.
  const normalizedText = text.trim().replace(',', '.');
  if (normalizedText === '') return undefined;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : Number.NaN;
}

export function formatNumberText(value: number | undefined): string {
  return value === undefined || Number.isNaN(value) ? '' : String(value);
}
