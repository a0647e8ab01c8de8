import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';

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

/** A normalized name or query, and the parts of it that `getScore` compares. */
interface SearchTerm {
  text: string;
  digits: string;
  letters: string;
  consonants: string;
}

function createSearchTerm(name: string): SearchTerm {
  const text = normalizeName(name);
  const letters = text.replace(/\d+/g, '');
  const digits = text.replace(/\D+/g, '').replace(/^0+/, '');
  return { text, digits, letters, consonants: letters.replace(/[aeiou]/g, '') };
}

/** True when removing characters from `text` can give `part`. */
function isSubsequence(part: string, text: string): boolean {
  let matchedCount = 0;
  for (const character of text) if (character === part[matchedCount]) matchedCount++;
  return matchedCount === part.length;
}

/** Higher is closer, and 0 is no match. */
function getScore(name: SearchTerm, query: SearchTerm): number {
  if (name.text === query.text) return 5;
  if (name.text.startsWith(query.text)) return 4;
  if (name.text.includes(query.text)) return 3;
  if (query.digits !== '' && query.digits !== name.digits) return 0;
  // The whole name was typed: "trombone" for "Tromb1".
  if (
    name.letters.length > 1 &&
    name.letters[0] === query.letters[0] &&
    isSubsequence(name.letters, query.letters)
  )
    return 2;
  // Part of it was typed: "vocal" for "LdVclD".
  return query.consonants.length > 1 && name.consonants.includes(query.consonants) ? 1 : 0;
}

/** By track index, filled as the first query needs them. */
const getTermCache = memoizeByIdentity((_names: readonly string[]): SearchTerm[] => []);

/**
 * The tracks that `query` may mean, closest first: by part of a name, by the full name behind the
 * host's abbreviation, or by track number. An empty `query` gives every track.
 */
export function searchTracks(names: readonly string[], query: string): TrackMatch[] {
  const typedText = query.trim().toLowerCase();
  const queryTerm = createSearchTerm(query);
  const terms = getTermCache(names);
  return names
    .map((name, trackIndex) => {
      const start = typedText === '' ? -1 : name.toLowerCase().indexOf(typedText);
      const match: TrackMatch = {
        trackIndex,
        name,
        range: start < 0 ? undefined : [start, start + typedText.length],
      };
      if (typedText === String(trackIndex + 1)) return { match, score: Infinity };
      if (queryTerm.text === '') return { match, score: typedText === '' || start >= 0 ? 1 : 0 };
      return { match, score: getScore((terms[trackIndex] ??= createSearchTerm(name)), queryTerm) };
    })
    .filter(({ match, score }) => score > 0 && match.name !== '')
    .sort((first, second) => second.score - first.score)
    .map(({ match }) => match);
}
