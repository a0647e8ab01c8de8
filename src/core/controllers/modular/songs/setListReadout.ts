import { findClockSource } from '@/core/document/destinations/clockDestinations';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { listSongProblems } from '@/core/document/songs';
import { EMPTY_READOUT, NO_SONG_TEXTS } from '@/core/moduleKinds/SongInput';
import type { SetListReadout, SongTexts } from '@/core/surface/visuals';
import { locateCursor, type SongCursor } from './songCursor';

/** A song's `tempoBpm` has no effect while `controller` has a clock source. */
export function formatSongTempo(controller: Controller, { tempoBpm }: SetListSong): string {
  if (tempoBpm === undefined) return '';
  return findClockSource(controller) ? 'Ext. clock' : `${tempoBpm} BPM`;
}

function createSongTexts(controller: Controller, heading: string, song: SetListSong): SongTexts {
  const { name, key = '', cue = '' } = song;
  return { heading, title: name, key, tempo: formatSongTempo(controller, song), cue };
}

function describeProblem(
  document: ControllerDocument,
  cursor: SongCursor,
  song: SetListSong
): string {
  const unsentNames = document.controller.destinations
    .filter(({ id }) => cursor.unsentDestinationIds?.includes(id))
    .map(getDestinationName);
  return [
    ...(unsentNames.length > 0 ? [`Not sent to ${unsentNames.join(', ')}.`] : []),
    ...(cursor.isOutdated ? ['Changed since it was sent.'] : []),
    ...listSongProblems(document, song),
  ].join(' ');
}

export function createReadout(document: ControllerDocument, cursor: SongCursor): SetListReadout {
  const { setList, previousIndex, currentIndex, nextIndex } = locateCursor(document, cursor);
  if (!setList?.songs.length) return { ...EMPTY_READOUT, setListName: setList?.name ?? '' };
  const current = setList.songs[currentIndex];
  const next = setList.songs[nextIndex];
  const problem = current ? describeProblem(document, cursor, current) : '';
  return {
    setListName: setList.name,
    songCount: setList.songs.length,
    songNumber: currentIndex + 1,
    now: current
      ? createSongTexts(document.controller, problem === '' ? 'Now' : '', current)
      : { ...NO_SONG_TEXTS, title: 'Ready', cue: next ? 'Press Next to send the song' : '' },
    next: next
      ? createSongTexts(document.controller, `Next · ${nextIndex + 1}`, next)
      : { ...NO_SONG_TEXTS, heading: 'Next', title: 'End of set' },
    problem,
    canStepBack: previousIndex >= 0,
    canStepForward: next !== undefined,
  };
}
