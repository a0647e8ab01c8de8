/** Queries on the songs of a document. */

import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getEventDestination } from './destinations/destinations';
import type { Destination } from './destinations/destinationSchema';
import type { ControllerDocument, Preset } from './documentSchema';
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

function listPresetEvents({ pages }: ControllerDocument, { values }: Preset): ControlEvent[] {
  return pages
    .flatMap(({ modules }) => modules)
    .filter(({ id, isExcludedFromPresets }) => values[id] && !isExcludedFromPresets)
    .flatMap(listModuleEvents);
}

function listEventDestinations(
  { controller }: ControllerDocument,
  events: readonly ControlEvent[]
): Destination[] {
  const destinations = new Set(
    events.filter(({ sends }) => sends).map((event) => getEventDestination(controller, event))
  );
  return controller.destinations.filter((destination) => destinations.has(destination));
}

/** The destinations that the events and the preset of `song` send to. */
export function listSongDestinations(
  document: ControllerDocument,
  song: SetListSong
): Destination[] {
  const preset = findSongPreset(document, song);
  const presetEvents = preset ? listPresetEvents(document, preset) : [];
  return listEventDestinations(document, [...song.events, ...presetEvents]);
}

/** The songs of every set list whose events or preset send to `destinationId`. */
export function listSongsUsingDestination(
  document: ControllerDocument,
  destinationId: string
): SetListSong[] {
  const usesDestination = (events: readonly ControlEvent[]): boolean =>
    listEventDestinations(document, events).some(({ id }) => id === destinationId);
  const songs = listSongs(document);
  const songPresetIds = new Set(songs.map(({ presetId }) => presetId));
  const presetIds = new Set<string | undefined>(
    document.presets
      .filter(({ id }) => songPresetIds.has(id))
      .filter((preset) => usesDestination(listPresetEvents(document, preset)))
      .map(({ id }) => id)
  );
  return songs.filter((song) => presetIds.has(song.presetId) || usesDestination(song.events));
}
