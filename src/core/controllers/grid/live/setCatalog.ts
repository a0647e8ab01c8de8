// The names and colors of the whole set, for the overview and the search. They are read a few
// tracks at a time, and only while the overview is open.

import {
  createNormalizedMatcher,
  createSearchMatcher,
  normalizeSearchText,
} from '@/core/common/createSearchMatcher';
import { SCENE_QUERIES, SLOT_QUERIES, TRACK_QUERIES } from '@/core/protocols/abletonOsc/queries';
import type { ReadContext } from './readClips';
import { formatRgb, listIndexes } from './readOptions';
import type { ReadOptions } from './replyCache';

const TRACKS_PER_ROUND = 4;
const SCENES_PER_ROUND = 50;
const CLIPS_PER_ROUND = 30;
/** At 40 bytes a name, the reply with all names of a track stays below macOS's 9,216 bytes. */
const MAX_LISTED_CLIP_COUNT = 200;
/** A list that stays unanswered has longer names than that. */
const MAX_LIST_MISS_COUNT = 2;
const ONCE: ReadOptions = { maxAgeMs: Infinity };

export interface CatalogTrack {
  name: string | undefined;
  /** By scene index. Null for an empty slot. */
  clipRgbs: readonly (number | null)[];
  clipNames: Map<number, string>;
  /** `clipNames` in their order, normalized, one on each line. */
  searchText: string;
  /** The reply with all clip names would be too large, so they are read one by one. */
  isReadByClip: boolean;
  isComplete: boolean;
}

export interface SetCatalog {
  tracks: CatalogTrack[];
  sceneNames: Map<number, string>;
}

export interface SearchResult {
  name: string;
  sceneIndex: number;
  /** Absent for a scene. */
  clip?: { trackIndex: number; trackName: string; color: string };
}

export function createSetCatalog(): SetCatalog {
  return { tracks: [], sceneNames: new Map() };
}

function readCatalogTrack({ read }: ReadContext, track: CatalogTrack, trackIndex: number): void {
  track.name = read(TRACK_QUERIES.name(trackIndex), ONCE).value;
  const rgbs = read(TRACK_QUERIES.clipRgbs(trackIndex), { maxAgeMs: 60_000, role: 'guard' }).value;
  if (!rgbs) return;
  track.clipRgbs = rgbs;
  const unreadIndexes = [...rgbs.keys()].filter(
    (index) => rgbs[index] !== null && !track.clipNames.has(index)
  );
  track.isComplete = unreadIndexes.length === 0 && track.name !== undefined;
  track.isReadByClip ||= unreadIndexes.length > MAX_LISTED_CLIP_COUNT;
  if (!track.isReadByClip && unreadIndexes.length > 0) {
    const names = read(TRACK_QUERIES.clipNames(trackIndex), { ...ONCE, role: 'fallible' });
    track.isReadByClip = names.missCount >= MAX_LIST_MISS_COUNT;
    if (!names.value) return;
    for (const index of unreadIndexes) track.clipNames.set(index, names.value[index] ?? '');
    track.isComplete = track.name !== undefined;
    return;
  }
  let requestCount = 0;
  for (const index of unreadIndexes) {
    const name = read(SLOT_QUERIES.name(trackIndex, index), ONCE).value;
    if (name !== undefined) track.clipNames.set(index, name);
    else if (++requestCount === CLIPS_PER_ROUND) return;
  }
}

function createSearchText(clipNames: ReadonlyMap<number, string>): string {
  return normalizeSearchText(
    [...clipNames.values()].map((name) => name.replaceAll('\n', ' ')).join('\n')
  );
}

/** Copies what has been answered into `catalog`, and asks for the next part. */
export function extendCatalog(context: ReadContext, catalog: SetCatalog): void {
  const { read, song } = context;
  const { trackCount = 0, sceneCount = 0 } = song;
  if (!song.areCountsConfirmed) return;
  let sceneRequestCount = 0;
  for (const index of listIndexes(0, sceneCount, sceneCount)) {
    if (catalog.sceneNames.has(index)) continue;
    const name = read(SCENE_QUERIES.name(index), ONCE);
    if (name.isConfirmed) catalog.sceneNames.set(index, name.value ?? '');
    else if (++sceneRequestCount === SCENES_PER_ROUND) break;
  }
  let openTrackCount = 0;
  for (let index = 0; index < trackCount && openTrackCount < TRACKS_PER_ROUND; index++) {
    const track = (catalog.tracks[index] ??= {
      name: undefined,
      clipRgbs: [],
      clipNames: new Map(),
      searchText: '',
      isReadByClip: false,
      isComplete: false,
    });
    if (track.isComplete) continue;
    readCatalogTrack(context, track, index);
    track.searchText = createSearchText(track.clipNames);
    if (!track.isComplete) openTrackCount++;
  }
}

export function countReadItems({ tracks, sceneNames }: SetCatalog): number {
  return sceneNames.size + tracks.filter(({ isComplete }) => isComplete).length;
}

/** The scene index of each clip of `track` whose normalized name `matchesQuery` accepts. */
function listMatchingClips(
  { clipNames, searchText }: CatalogTrack,
  matchesQuery: (normalizedText: string) => boolean
): number[] {
  // One test of the whole text excludes most tracks.
  if (!matchesQuery(searchText)) return [];
  const lines = searchText.split('\n');
  return Array.from(clipNames.keys()).filter((_key, index) => matchesQuery(lines[index] ?? ''));
}

/** The first `maxCount` matches: scenes, then clips by track. An empty `text` lists the scenes. */
export function searchCatalog(catalog: SetCatalog, text: string, maxCount: number): SearchResult[] {
  const matchesText = createSearchMatcher(text);
  const results: SearchResult[] = [...catalog.sceneNames]
    .map(([sceneIndex, name]) => ({ sceneIndex, name: name || `Scene ${sceneIndex + 1}` }))
    .filter(({ name }) => matchesText(name))
    .sort((first, second) => first.sceneIndex - second.sceneIndex);
  if (text.trim() === '') return results.slice(0, maxCount);
  const matchesQuery = createNormalizedMatcher(text);
  for (const [trackIndex, track] of catalog.tracks.entries()) {
    if (results.length >= maxCount) break;
    for (const sceneIndex of listMatchingClips(track, matchesQuery).slice(0, maxCount)) {
      const name = track.clipNames.get(sceneIndex) ?? '';
      const color = formatRgb(track.clipRgbs[sceneIndex] ?? 0);
      results.push({ name, sceneIndex, clip: { trackIndex, trackName: track.name ?? '', color } });
    }
  }
  return results.slice(0, maxCount);
}
