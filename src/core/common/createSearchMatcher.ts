function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2010\u2011-]/g, '');
}

/** Matches text that contains every word of `query`, ignoring case, accents and hyphens. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
