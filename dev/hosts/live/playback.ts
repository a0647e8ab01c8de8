import { QUEUED_STOP_INDEX } from '@/core/protocols/abletonOsc/replyValues';
import { createDemoClip, type DemoSong, type DemoTrack } from './liveObjects';

/** In quarter notes, by `clip_trigger_quantization`. Shorter ones launch on the next tick. */
const LAUNCH_INTERVALS = [0, 32, 16, 8, 4, 2, 4 / 3, 1];

function launchFiredSlot(track: DemoTrack): void {
  const index = track.fired_slot_index;
  const previousClip = track.clips[track.playing_slot_index];
  if (previousClip) previousClip.is_recording = false;
  if (index >= 0 && !track.clips[index] && track.arm) {
    track.clips[index] = {
      ...createDemoClip(`Take ${index + 1}`, track.color),
      is_recording: true,
    };
  }
  const clip = track.clips[index];
  if (clip) clip.playing_position = clip.loop_start;
  track.playing_slot_index = clip ? index : QUEUED_STOP_INDEX;
  track.fired_slot_index = -1;
}

export function advancePlayback(song: DemoSong, elapsedMs: number): void {
  const startTime = song.current_song_time;
  const quarterNoteCount = song.is_playing ? (elapsedMs * song.tempo) / 60_000 : 0;
  song.current_song_time += quarterNoteCount;
  const interval = song.is_playing && LAUNCH_INTERVALS[song.clip_trigger_quantization];
  const isLaunchDue =
    !interval || Math.floor(song.current_song_time / interval) > Math.floor(startTime / interval);
  song.tracks.forEach((track, index) => {
    if (isLaunchDue && track.fired_slot_index !== -1) launchFiredSlot(track);
    const clip = track.clips[track.playing_slot_index];
    if (clip) clip.playing_position = (clip.playing_position + quarterNoteCount) % clip.loop_end;
    const isAudible = clip && song.is_playing && !track.mute;
    const decay = (song.current_song_time + index / 3) % 1;
    track.output_meter_level = isAudible ? track.volume * (1 - 0.3 * decay) : 0;
  });
}
