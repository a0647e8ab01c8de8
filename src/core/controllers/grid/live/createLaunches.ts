// Turns a tap into a launch, with everything that the view claims about its indexes.

import { getLaunchInterval, LIVE_COMMANDS } from '@/core/protocols/abletonOsc/commands';
import {
  SCENE_QUERIES,
  SLOT_QUERIES,
  SONG_QUERIES,
  TRACK_QUERIES,
} from '@/core/protocols/abletonOsc/queries';
import type { Expectation, Launch } from './launchQueue';
import type { LiveScene, LiveSlot, LiveTrack } from './readClips';
import type { LiveSong } from './readSong';

/** The age of the song position, the check, one retry and the launch: a tick of the script each. */
const CHECKED_LAUNCH_DURATION_MS = 450;

/** A check must never make a launch miss its quantization boundary. */
function hasTimeForCheck(song: LiveSong): boolean {
  const { isPlaying, quantization = 0, tempo, beatPosition, beatsPerBar } = song;
  if (!isPlaying) return true;
  const interval = getLaunchInterval(quantization, song.quarterNotesPerBar);
  if (interval === 0 || !tempo.value) return false;
  const position = (beatPosition * song.quarterNotesPerBar) / beatsPerBar;
  const remainingMs = ((interval - (position % interval)) * 60_000) / tempo.value;
  return remainingMs >= CHECKED_LAUNCH_DURATION_MS;
}

function createLaunch(song: LiveSong, packet: Uint8Array, expectations: Expectation[]): Launch {
  const counts = [
    { query: SONG_QUERIES.trackCount, expectedValue: song.trackCount },
    { query: SONG_QUERIES.sceneCount, expectedValue: song.sceneCount },
  ];
  return {
    packet,
    expectations: [...counts, ...expectations],
    awaitsReplies: hasTimeForCheck(song),
  };
}

function createTrackExpectation({ index, state }: LiveTrack): Expectation {
  return { query: TRACK_QUERIES.name(index), expectedValue: state?.name };
}

function createSceneExpectation({ index, name }: LiveScene): Expectation {
  return { query: SCENE_QUERIES.name(index), expectedValue: name };
}

export function createSlotLaunch(
  song: LiveSong,
  track: LiveTrack,
  scene: LiveScene,
  { clip }: LiveSlot
): Launch {
  const indexes = [track.index, scene.index] as const;
  return createLaunch(song, LIVE_COMMANDS.fireSlot(...indexes), [
    createTrackExpectation(track),
    // Under packet loss, a slot can be confirmed before the name of its scene.
    ...(scene.isConfirmed ? [createSceneExpectation(scene)] : []),
    { query: SLOT_QUERIES.hasClip(...indexes), expectedValue: clip !== null },
    ...(clip ? [{ query: SLOT_QUERIES.name(...indexes), expectedValue: clip.name }] : []),
  ]);
}

export function createSceneLaunch(song: LiveSong, scene: LiveScene): Launch {
  return createLaunch(song, LIVE_COMMANDS.fireScene(scene.index), [createSceneExpectation(scene)]);
}

export function createTrackStop(song: LiveSong, track: LiveTrack): Launch {
  return createLaunch(song, LIVE_COMMANDS.stopTrack(track.index), [createTrackExpectation(track)]);
}
