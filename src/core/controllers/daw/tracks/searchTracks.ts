export interface TrackMatch {
  trackIndex: number;
  name: string;
  /** The characters of `name` that equal the query: the first, and the one after the last. */
  range?: [number, number];
}

/** Hosts drop accents, spaces and punctuation from a name. */
function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const getDigits = (text: string): string => text.replace(/\D/g, '').replace(/^0+/, '');
const getLetters = (text: string): string => text.replace(/\d/g, '');
const removeVowels = (text: string): string => text.replace(/[aeiou]/g, '');

/** True when removing characters from `text` can give `part`. */
function isSubsequence(part: string, text: string): boolean {
  let matchedCount = 0;
  for (const character of text) if (character === part[matchedCount]) matchedCount++;
  return matchedCount === part.length;
}

/** Higher is closer, and 0 is no match. Both arguments are normalized. */
function getScore(name: string, query: string): number {
  if (name === query) return 5;
  if (name.startsWith(query)) return 4;
  if (name.includes(query)) return 3;
  const queryDigits = getDigits(query);
  if (queryDigits !== '' && queryDigits !== getDigits(name)) return 0;
  const nameLetters = getLetters(name);
  const queryLetters = getLetters(query);
  // The whole name was typed: "trombone" for "Tromb1".
  if (
    nameLetters.length > 1 &&
    nameLetters[0] === queryLetters[0] &&
    isSubsequence(nameLetters, queryLetters)
  )
    return 2;
  // Part of it was typed: "vocal" for "LdVclD".
  const consonants = removeVowels(queryLetters);
  return consonants.length > 1 && removeVowels(nameLetters).includes(consonants) ? 1 : 0;
}

/**
 * The tracks that `query` may mean, closest first: by part of a name, by the full name behind the
 * host's abbreviation, or by track number. An empty `query` gives every track.
 */
export function searchTracks(names: readonly string[], query: string): TrackMatch[] {
  const typedText = query.trim().toLowerCase();
  const normalizedQuery = normalizeName(query);
  return names
    .map((name, trackIndex) => {
      const start = typedText === '' ? -1 : name.toLowerCase().indexOf(typedText);
      const match: TrackMatch = {
        trackIndex,
        name,
        range: start < 0 ? undefined : [start, start + typedText.length],
      };
      if (typedText === String(trackIndex + 1)) return { match, score: Infinity };
      if (normalizedQuery === '') return { match, score: typedText === '' || start >= 0 ? 1 : 0 };
      return { match, score: getScore(normalizeName(name), normalizedQuery) };
    })
    .filter(({ match, score }) => score > 0 && match.name !== '')
    .sort((first, second) => second.score - first.score)
    .map(({ match }) => match);
}
