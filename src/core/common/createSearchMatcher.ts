function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Matches text that contains every word of `query`, ignoring case and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
