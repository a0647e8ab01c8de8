import { clamp } from '@/core/common/math';
import {
  encodeValueChange,
  LIVE_COMMANDS,
  MAX_TEMPO,
  MIN_TEMPO,
  type TrackSwitch,
} from '@/core/protocols/abletonOsc/commands';
import { type LiveQuery, SONG_QUERIES, TRACK_QUERIES } from '@/core/protocols/abletonOsc/queries';
import type { MessageOutput } from '@/core/runtime/output/MessageOutput';
import { createSceneLaunch, createSlotLaunch, createTrackStop } from './createLaunches';
import type { LaunchQueue } from './launchQueue';
import type { LiveTrack } from './readClips';
import type { LiveParameter } from './readMixer';
import type { LiveView } from './readView';
import type { Reading, ReplyCache } from './replyCache';

/**
 * `column` and `row` count the visible tracks and scenes. An action with an index is sent only
 * while Live has confirmed what is shown there, and never twice: a repeated launch would restart
 * or toggle its clip.
 */
export interface LiveActions {
  /** Launches a clip, records into an armed track's empty slot, and otherwise stops the track. */
  pressSlot: (column: number, row: number) => void;
  launchScene: (row: number) => void;
  stopTrack: (column: number) => void;
  selectTrack: (column: number) => void;
  toggleTrackSwitch: (column: number, name: TrackSwitch) => void;
  stopAllClips: () => void;
  startPlaying: () => void;
  stopPlaying: () => void;
  toggleRecording: () => void;
  toggleMetronome: () => void;
  setQuantization: (value: number) => void;
  setTempo: (tempo: number) => void;
  /** Returns the setter for one drag. It does nothing from the next structural change on. */
  beginChange: (parameter: LiveParameter | undefined) => ((value: number) => void) | undefined;
}

interface ActionDependencies {
  output: MessageOutput;
  cache: ReplyCache;
  launchQueue: LaunchQueue;
  /** Undefined while Live does not answer. */
  getConnectedView: () => LiveView | undefined;
  getStructureVersion: () => number;
}

export function isTrackSwitchOn({ state, isArmed }: LiveTrack, name: TrackSwitch): boolean {
  return { mute: state?.isMuted, solo: state?.isSoloed, arm: isArmed }[name] === true;
}

export function createLiveActions(dependencies: ActionDependencies): LiveActions {
  const { output, cache, launchQueue, getConnectedView, getStructureVersion } = dependencies;

  function sendCommand(packet: Uint8Array, changedQuery?: LiveQuery<unknown>): void {
    output.send([packet]);
    if (changedQuery) cache.expireQuery(changedQuery);
  }

  function getConfirmedTrack(column: number): LiveTrack | undefined {
    const track = getConnectedView()?.tracks[column];
    return track?.isConfirmed ? track : undefined;
  }

  /** Shows `value` until the next round has read it back. */
  function writeValue(reading: Reading<number>, value: number): void {
    output.sendAbsolute(reading.query.key, [encodeValueChange(reading.query, value)]);
    reading.value = value;
    cache.expireQuery(reading.query);
  }

  function stopTrack(column: number): void {
    const view = getConnectedView();
    const track = getConfirmedTrack(column);
    if (view && track) launchQueue.addLaunch(createTrackStop(view.song, track));
  }

  /** A launch that still awaits its check would otherwise undo the stop. */
  function sendGlobalStop(packet: Uint8Array): void {
    launchQueue.cancelLaunches();
    sendCommand(packet);
  }

  return {
    pressSlot(column, row) {
      const view = getConnectedView();
      const scene = view?.scenes[row];
      const track = getConfirmedTrack(column);
      const slot = track?.slots[row];
      if (!view || !scene || !track || !slot?.isConfirmed) return;
      if (!slot.clip && !track.isArmed) stopTrack(column);
      else launchQueue.addLaunch(createSlotLaunch(view.song, track, scene, slot));
    },
    launchScene(row) {
      const view = getConnectedView();
      const scene = view?.scenes[row];
      if (view && scene?.isConfirmed) launchQueue.addLaunch(createSceneLaunch(view.song, scene));
    },
    stopTrack,
    selectTrack(column) {
      const track = getConfirmedTrack(column);
      if (!track) return;
      sendCommand(LIVE_COMMANDS.selectTrack(track.index), SONG_QUERIES.selectedTrackIndex);
    },
    toggleTrackSwitch(column, name) {
      const track = getConfirmedTrack(column);
      if (!track || (name === 'arm' && typeof track.isArmed !== 'boolean')) return;
      const packet = LIVE_COMMANDS.setTrackSwitch(track.index, name, !isTrackSwitchOn(track, name));
      sendCommand(packet, TRACK_QUERIES.isArmed(track.index));
    },
    // These three depend on nothing that was read, and so also work when replies do not arrive.
    stopAllClips: () => sendGlobalStop(LIVE_COMMANDS.stopAllClips()),
    startPlaying: () => sendCommand(LIVE_COMMANDS.startPlaying()),
    stopPlaying: () => sendGlobalStop(LIVE_COMMANDS.stopPlaying()),
    toggleRecording() {
      const song = getConnectedView()?.song;
      if (song)
        sendCommand(LIVE_COMMANDS.setRecording(!song.isRecording), SONG_QUERIES.isRecording);
    },
    toggleMetronome() {
      const song = getConnectedView()?.song;
      if (!song) return;
      sendCommand(LIVE_COMMANDS.setMetronome(!song.hasMetronome), SONG_QUERIES.hasMetronome);
    },
    setQuantization: (value) =>
      sendCommand(LIVE_COMMANDS.setQuantization(value), SONG_QUERIES.quantization),
    setTempo(tempo) {
      const reading = getConnectedView()?.song.tempo;
      if (reading) writeValue(reading, clamp(tempo, MIN_TEMPO, MAX_TEMPO));
    },
    beginChange(parameter) {
      if (!parameter?.isConfirmed) return undefined;
      const { reading, valueText, min, max, isQuantized } = parameter;
      const structureVersion = getStructureVersion();
      return (requestedValue) => {
        if (structureVersion !== getStructureVersion() || !reading.isConfirmed) return;
        const value = clamp(isQuantized ? Math.round(requestedValue) : requestedValue, min, max);
        if (value === reading.value || !getConnectedView()) return;
        writeValue(reading, value);
        if (valueText) cache.refreshQuery(valueText.query);
      };
    },
  };
}
