/** `text` without case, accents and hyphens. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2010\u2011-]/g, '');
}

/** Like `createSearchMatcher`, for results of `normalizeSearchText` that are searched often. */
export function createNormalizedMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => {
    for (const word of words) if (!normalizedText.includes(word)) return false;
    return true;
  };
}

/** Matches text that contains every word of `query`, ignoring case, accents and hyphens. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  if (query.trim() === '') return () => true;
  const matchesQuery = createNormalizedMatcher(query);
  return (text) => matchesQuery(normalizeSearchText(text));
}
