// Reads the tracks, scenes and slots that are on screen. Slots are read one by one, because the
// reply for a whole track grows with the set and can exceed what macOS sends in one datagram.

import { normalizeValue } from '@/core/common/math';
import {
  createTrackStatesQuery,
  SCENE_QUERIES,
  SLOT_QUERIES,
  TRACK_QUERIES,
} from '@/core/protocols/abletonOsc/queries';
import type { TrackState } from '@/core/protocols/abletonOsc/replyValues';
import { EVERY_ROUND, formatRgb, FREQUENT, INFREQUENT, joinTexts, REGULAR } from './readOptions';
import type { LiveSong } from './readSong';
import type { ReadQuery } from './replyCache';

export interface ClipProgress {
  /** In 0..1. */
  fraction: number;
  /** Absent for unwarped audio, which counts seconds. `index` is from 0. */
  bars?: { index: number; count: number };
}

export interface LiveClip {
  name: string;
  color: string;
  state: 'stopped' | 'queued' | 'playing' | 'recording';
  progress?: ClipProgress;
}

export interface LiveSlot {
  sceneIndex: number;
  /** Null: the slot is empty. Undefined: Live has not answered yet. */
  clip: LiveClip | null | undefined;
  isConfirmed: boolean;
}

export interface LiveTrack {
  index: number;
  /** Undefined until Live has answered. */
  state: TrackState | undefined;
  /** Null: the track cannot be armed. */
  isArmed: boolean | null | undefined;
  isConfirmed: boolean;
  slots: LiveSlot[];
}

export interface LiveScene {
  index: number;
  name: string | undefined;
  /** Undefined for a scene without a color. */
  color: string | undefined;
  isConfirmed: boolean;
}

export interface ReadContext {
  read: ReadQuery;
  song: LiveSong;
  /** False while the pads must show as updating, whatever has been answered. */
  isStable: boolean;
}

type SlotIndexes = [trackIndex: number, sceneIndex: number];

function readPlayback(
  { read, song }: ReadContext,
  indexes: SlotIndexes
): Pick<LiveClip, 'state' | 'progress'> {
  if (read(SLOT_QUERIES.isRecording(...indexes), FREQUENT).value) return { state: 'recording' };
  const position = read(SLOT_QUERIES.position(...indexes), EVERY_ROUND).value;
  const start = read(SLOT_QUERIES.loopStart(...indexes), REGULAR).value;
  const end = read(SLOT_QUERIES.loopEnd(...indexes), REGULAR).value;
  const isWarped = read(SLOT_QUERIES.isWarped(...indexes), INFREQUENT).value;
  if (position === undefined || start === undefined || end === undefined) {
    return { state: 'playing' };
  }
  const fraction = normalizeValue(position, start, end);
  const length = (end - start) / song.quarterNotesPerBar;
  const count = Math.max(1, Math.ceil(length));
  const bars = { index: Math.min(Math.floor(fraction * length), count - 1), count };
  const countsBeats = isWarped === true || isWarped === null;
  return { state: 'playing', progress: { fraction, bars: countsBeats ? bars : undefined } };
}

function readSlot(
  context: ReadContext,
  track: Omit<LiveTrack, 'slots'>,
  sceneIndex: number
): LiveSlot {
  const { read, song } = context;
  const indexes: SlotIndexes = [track.index, sceneIndex];
  const hasClip = read(SLOT_QUERIES.hasClip(...indexes), {
    ...REGULAR,
    role: 'guard',
    isBlocked: !song.areCountsConfirmed,
  });
  if (!hasClip.value) {
    const clip = hasClip.value === false ? null : undefined;
    return { sceneIndex, clip, isConfirmed: track.isConfirmed && hasClip.isConfirmed };
  }
  const isBlocked = !song.areCountsConfirmed || !hasClip.isConfirmed;
  const name = read(SLOT_QUERIES.name(...indexes), { ...REGULAR, isBlocked });
  const rgb = read(SLOT_QUERIES.rgb(...indexes), { ...INFREQUENT, isBlocked }).value;
  const color = rgb ?? track.state?.rgb;
  if (name.value === undefined || color === undefined) {
    return { sceneIndex, clip: undefined, isConfirmed: false };
  }
  const clip: LiveClip = { name: name.value, color: formatRgb(color), state: 'stopped' };
  const isConfirmed = track.isConfirmed && !isBlocked && name.isConfirmed;
  if (isConfirmed && track.state?.playingSceneIndex === sceneIndex) {
    Object.assign(clip, readPlayback(context, indexes));
  }
  if (isConfirmed && track.state?.firedSceneIndex === sceneIndex) clip.state = 'queued';
  return { sceneIndex, clip, isConfirmed };
}

/** `trackIndexes` must be consecutive. */
export function readTracks(
  context: ReadContext,
  trackIndexes: readonly number[],
  sceneIndexes: readonly number[]
): LiveTrack[] {
  const { read, song, isStable } = context;
  const [firstIndex] = trackIndexes;
  if (firstIndex === undefined) return [];
  const isBlocked = !song.areCountsConfirmed;
  const states = read(createTrackStatesQuery(firstIndex, trackIndexes.length), {
    ...EVERY_ROUND,
    role: 'guard',
    getIdentity: joinTexts,
    isBlocked,
  });
  return trackIndexes.map((index) => {
    const track = {
      index,
      state: states.value?.[index - firstIndex],
      isArmed: read(TRACK_QUERIES.isArmed(index), { ...FREQUENT, isBlocked }).value,
      isConfirmed: isStable && states.isConfirmed,
    };
    const slots = sceneIndexes.map((sceneIndex) => readSlot(context, track, sceneIndex));
    return { ...track, slots };
  });
}

export function readScene({ read, song, isStable }: ReadContext, index: number): LiveScene {
  const isBlocked = !song.areCountsConfirmed;
  // Moving a scene changes no count, and during playback a launch may have no time for its check.
  const options = song.isPlaying ? EVERY_ROUND : REGULAR;
  const name = read(SCENE_QUERIES.name(index), { ...options, isBlocked, getIdentity: joinTexts });
  const rgb = read(SCENE_QUERIES.rgb(index), { ...INFREQUENT, isBlocked }).value;
  const color = rgb ? formatRgb(rgb) : undefined;
  return { index, name: name.value, color, isConfirmed: isStable && name.isConfirmed };
}
