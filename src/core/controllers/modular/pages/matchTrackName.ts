/** Finds the page of a track from the name on a DAW surface, which the host may have shortened. */

/** A host shortens only a name that fills its display cell. */
const MIN_SHORTENED_LENGTH = 6;

export interface TrackCandidate {
  pageId: string;
  /** A result of `normalizeTrackName`. */
  name: string;
  /** The rule has its own name, as opposed to that of its page. */
  isExplicit: boolean;
}

/** Hosts drop accents, spaces and punctuation. */
export function normalizeTrackName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9#]/g, '');
}

/** Hosts cut a name off, or leave letters out. A number that remains at its end is whole. */
function canShortenTo(name: string, shortName: string): boolean {
  if (name.startsWith(shortName)) return true;
  if (name[0] !== shortName[0]) return false;
  const [number] = /\d+$/.exec(shortName) ?? [];
  if (number !== undefined && /\d+$/.exec(name)?.[0] !== number) return false;
  let index = 0;
  for (const character of shortName) {
    index = name.indexOf(character, index) + 1;
    if (index === 0) return false;
  }
  return true;
}

/** The candidates that `shownName` can stand for. */
export function matchTrackName(
  candidates: readonly TrackCandidate[],
  shownName: string
): TrackCandidate[] {
  const shortName = normalizeTrackName(shownName);
  if (shortName === '') return [];
  const equal = candidates.filter(({ name }) => name === shortName);
  const canBeShortened = shownName.trim().length >= MIN_SHORTENED_LENGTH;
  if (!canBeShortened || equal.some(({ isExplicit }) => isExplicit)) return equal;
  if (equal.length > 0) return candidates.filter(({ name }) => name.startsWith(shortName));
  return candidates.filter(({ name }) => canShortenTo(name, shortName));
}
