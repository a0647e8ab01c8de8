import { SAMPLE_TRACKS } from '@/content/grid/sampleSet';

export const SCENE_COUNT = 12;
export const FADER_PAGES = ['volume', 'pan', 'sendA', 'sendB'] as const;
export const TOGGLE_PAGES = ['stop', 'isMuted', 'isSoloed', 'isArmed'] as const;

export type FaderPage = (typeof FADER_PAGES)[number];
export type TogglePage = (typeof TOGGLE_PAGES)[number];

export interface DemoTrack extends Record<FaderPage, number> {
  paletteIndex: number;
  clipScenes: Set<number>;
  playingScene?: number;
  /** What starts on the next bar. */
  queued?: number | 'stop';
  isRecording: boolean;
  isMuted: boolean;
  isSoloed: boolean;
  isArmed: boolean;
}

export function createDemoTracks(): DemoTrack[] {
  return SAMPLE_TRACKS.map(({ paletteIndex, slots }, index) => ({
    paletteIndex,
    clipScenes: new Set([...slots].flatMap((slot, scene) => (slot === '.' ? [] : [scene]))),
    playingScene: slots.includes('>') ? slots.indexOf('>') : undefined,
    isRecording: false,
    isMuted: false,
    isSoloed: false,
    isArmed: !slots.includes('#'),
    volume: 108 - ((index * 23) % 52),
    pan: 40 + ((index * 37) % 56),
    sendA: (index * 29) % 90,
    sendB: (index * 41) % 70,
  }));
}

/** A clip queues to play. An empty slot records on an armed track and otherwise stops it. */
export function queueSlot(track: DemoTrack, scene: number): void {
  track.queued = track.clipScenes.has(scene) || track.isArmed ? scene : 'stop';
}

export function queueScene(tracks: DemoTrack[], scene: number): void {
  for (const track of tracks) track.queued = track.clipScenes.has(scene) ? scene : 'stop';
}

export function startQueuedClip(track: DemoTrack): void {
  const { queued } = track;
  if (queued === undefined) return;
  track.queued = undefined;
  track.playingScene = queued === 'stop' ? undefined : queued;
  track.isRecording = queued !== 'stop' && !track.clipScenes.has(queued);
  if (queued !== 'stop') track.clipScenes.add(queued);
}

/** Capture MIDI: the first empty slot of each armed track becomes a playing clip. */
export function captureClips(tracks: DemoTrack[]): void {
  for (const track of tracks.filter(({ isArmed }) => isArmed)) {
    let scene = 0;
    while (track.clipScenes.has(scene)) scene++;
    if (scene >= SCENE_COUNT) continue;
    track.clipScenes.add(scene);
    track.playingScene = scene;
    track.isRecording = false;
  }
}
