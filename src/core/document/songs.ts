/** Queries on the songs of a document. */

import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getEventDestination } from './destinations/destinations';
import type { Destination } from './destinations/destinationSchema';
import type { ControllerDocument, ControllerPage, Preset } from './documentSchema';
import { listModuleEvents } from './events/listEvents';
import type { SetListSong } from './setListSchema';

/** The songs of every set list. */
export function listSongs({ setLists = [] }: Pick<ControllerDocument, 'setLists'>): SetListSong[] {
  return setLists.flatMap(({ songs }) => songs);
}

export function findSongPreset(
  { presets }: Pick<ControllerDocument, 'presets'>,
  song: SetListSong
): Preset | undefined {
  return presets.find(({ id }) => id === song.presetId);
}

/** For the user: what `song` refers to that no longer exists. */
export function listSongProblems(
  document: Pick<ControllerDocument, 'pages' | 'presets'>,
  song: SetListSong
): string[] {
  const lacksPreset = song.presetId !== undefined && !findSongPreset(document, song);
  const lacksPage =
    song.pageId !== undefined && !document.pages.some(({ id }) => id === song.pageId);
  return [
    ...(lacksPreset ? [`The preset of “${song.name}” was cleared.`] : []),
    ...(lacksPage ? [`The page of “${song.name}” was deleted.`] : []),
  ];
}

/** The modules that presets can set and whose events have one type and destination. */
interface ModuleGroup {
  event: ControlEvent;
  moduleIds: string[];
}

// Every song change asks while a device is missing.
const listModuleGroups = memoizeByIdentity((pages: ControllerPage[]): ModuleGroup[] => {
  const groups = new Map<string, ModuleGroup>();
  for (const module of pages.flatMap(({ modules }) => modules)) {
    if (module.isExcludedFromPresets) continue;
    for (const event of listModuleEvents(module)) {
      if (!event.sends) continue;
      const key = `${event.type} ${event.destinationId ?? ''}`;
      const group = groups.get(key);
      if (group) group.moduleIds.push(module.id);
      else groups.set(key, { event, moduleIds: [module.id] });
    }
  }
  return [...groups.values()];
});

/** One event for each type and destination that a recall of the preset sends. */
function listPresetEvents({ pages }: ControllerDocument, { values }: Preset): ControlEvent[] {
  return listModuleGroups(pages)
    .filter(({ moduleIds }) => moduleIds.some((id) => values[id]))
    .map(({ event }) => event);
}

function hasEventFor(
  { controller }: ControllerDocument,
  events: readonly ControlEvent[],
  destinationId: string
): boolean {
  return events.some(
    (event) => event.sends && getEventDestination(controller, event)?.id === destinationId
  );
}

/** The destinations that the events and the preset of `song` send to. */
export function listSongDestinations(
  document: ControllerDocument,
  song: SetListSong
): Destination[] {
  const preset = findSongPreset(document, song);
  const events = [...song.events, ...(preset ? listPresetEvents(document, preset) : [])];
  return document.controller.destinations.filter(({ id }) => hasEventFor(document, events, id));
}

/** The songs of every set list whose events or preset send to `destinationId`. */
export function listSongsUsingDestination(
  document: ControllerDocument,
  destinationId: string
): SetListSong[] {
  const songs = listSongs(document);
  const songPresetIds = new Set(songs.map(({ presetId }) => presetId));
  const presetIds = new Set<string | undefined>(
    document.presets
      .filter(({ id }) => songPresetIds.has(id))
      .filter((preset) => hasEventFor(document, listPresetEvents(document, preset), destinationId))
      .map(({ id }) => id)
  );
  return songs.filter(
    ({ presetId, events }) =>
      presetIds.has(presetId) || hasEventFor(document, events, destinationId)
  );
}
