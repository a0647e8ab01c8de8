import { MAX_LIVE_SCENE_COUNT, MAX_LIVE_TRACK_COUNT } from '@/core/common/limits';
import { SONG_QUERIES } from '@/core/protocols/abletonOsc/queries';
import { EVERY_ROUND, FREQUENT, INFREQUENT, joinValues } from './readOptions';
import type { Reading, ReadQuery } from './replyCache';

/** Two failures in a row mean a return or master track, and rarely two lost datagrams. */
const MAX_SELECTION_MISS_COUNT = 2;
const COUNT_OPTIONS = { ...EVERY_ROUND, role: 'guard', getIdentity: joinValues } as const;

export interface LiveSong {
  /** Both counts are undefined until Live has answered. */
  trackCount: number | undefined;
  sceneCount: number | undefined;
  exceedsLimits: boolean;
  /** False while an index could be out of range, so that no request with one may be sent. */
  areCountsConfirmed: boolean;
  isPlaying: boolean;
  isRecording: boolean;
  hasMetronome: boolean;
  tempo: Reading<number>;
  quantization: number | undefined;
  /** The position in beats of the time signature, from 0. */
  beatPosition: number;
  beatsPerBar: number;
  quarterNotesPerBar: number;
  /** Undefined while a return or master track is selected. */
  selectedTrackIndex: number | undefined;
}

export function readSong(read: ReadQuery): LiveSong {
  const trackCount = read(SONG_QUERIES.trackCount, COUNT_OPTIONS);
  const sceneCount = read(SONG_QUERIES.sceneCount, COUNT_OPTIONS);
  const exceedsLimits =
    (trackCount.value ?? 0) > MAX_LIVE_TRACK_COUNT ||
    (sceneCount.value ?? 0) > MAX_LIVE_SCENE_COUNT;
  const beatsPerBar = read(SONG_QUERIES.numerator, INFREQUENT).value ?? 4;
  const quarterNotesPerBeat = 4 / (read(SONG_QUERIES.denominator, INFREQUENT).value ?? 4);
  const position = read(SONG_QUERIES.quarterNotePosition, EVERY_ROUND).value ?? 0;
  const selection = read(SONG_QUERIES.selectedTrackIndex, { ...FREQUENT, role: 'fallible' });
  const isSelectionKnown = selection.missCount < MAX_SELECTION_MISS_COUNT;
  return {
    trackCount: trackCount.value,
    sceneCount: sceneCount.value,
    exceedsLimits,
    areCountsConfirmed: trackCount.isConfirmed && sceneCount.isConfirmed && !exceedsLimits,
    isPlaying: read(SONG_QUERIES.isPlaying, EVERY_ROUND).value === true,
    isRecording: read(SONG_QUERIES.isRecording, FREQUENT).value === true,
    hasMetronome: read(SONG_QUERIES.hasMetronome, FREQUENT).value === true,
    tempo: read(SONG_QUERIES.tempo, FREQUENT),
    quantization: read(SONG_QUERIES.quantization, FREQUENT).value,
    beatPosition: Math.max(0, position) / quarterNotesPerBeat,
    beatsPerBar,
    quarterNotesPerBar: beatsPerBar * quarterNotesPerBeat,
    selectedTrackIndex: isSelectionKnown ? selection.value : undefined,
  };
}
