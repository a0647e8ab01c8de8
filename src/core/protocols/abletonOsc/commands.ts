import type { OscValue } from '../osc/oscMessage';
import { encodeOscMessage } from '../osc/oscPackets';
import { createLiveMessage, type LiveQuery } from './queries';

/** The script starts at "info", so any other reply than this level reveals a restart. */
export const QUIET_LOG_LEVEL = 'warning';
export const MIN_TEMPO = 20;
export const MAX_TEMPO = 999;

/** By the value of `clip_trigger_quantization`. */
export const QUANTIZATION_NAMES = [
  'None',
  '8 Bars',
  '4 Bars',
  '2 Bars',
  '1 Bar',
  '1/2',
  '1/2T',
  '1/4',
  '1/4T',
  '1/8',
  '1/8T',
  '1/16',
  '1/16T',
  '1/32',
];

/** In quarter notes, for a value of `clip_trigger_quantization`. 0 for None. */
export function getLaunchInterval(quantization: number, quarterNotesPerBar: number): number {
  const barIntervals = [8, 4, 2, 1].map((barCount) => barCount * quarterNotesPerBar);
  const noteIntervals = [2, 4 / 3, 1, 2 / 3, 1 / 2, 1 / 3, 1 / 4, 1 / 6, 1 / 8];
  return [0, ...barIntervals, ...noteIntervals][quantization] ?? 0;
}

export type TrackSwitch = 'mute' | 'solo' | 'arm';

function encodeCommand(path: string, indexes: number[] = [], ...values: OscValue[]): Uint8Array {
  return encodeOscMessage(createLiveMessage(path, indexes, ...values));
}

/** The requests that have no reply. */
export const LIVE_COMMANDS = {
  limitLogging: (): Uint8Array =>
    encodeCommand('api/set/log_level', [], { type: 's', value: QUIET_LOG_LEVEL }),
  fireSlot: (trackIndex: number, sceneIndex: number): Uint8Array =>
    encodeCommand('clip_slot/fire', [trackIndex, sceneIndex]),
  fireScene: (sceneIndex: number): Uint8Array => encodeCommand('scene/fire', [sceneIndex]),
  stopTrack: (trackIndex: number): Uint8Array =>
    encodeCommand('track/stop_all_clips', [trackIndex]),
  stopAllClips: (): Uint8Array => encodeCommand('song/stop_all_clips'),
  startPlaying: (): Uint8Array => encodeCommand('song/start_playing'),
  stopPlaying: (): Uint8Array => encodeCommand('song/stop_playing'),
  setRecording: (isOn: boolean): Uint8Array =>
    encodeCommand('song/set/session_record', [Number(isOn)]),
  setMetronome: (isOn: boolean): Uint8Array => encodeCommand('song/set/metronome', [Number(isOn)]),
  setQuantization: (value: number): Uint8Array =>
    encodeCommand('song/set/clip_trigger_quantization', [value]),
  selectTrack: (trackIndex: number): Uint8Array =>
    encodeCommand('view/set/selected_track', [trackIndex]),
  setTrackSwitch: (trackIndex: number, name: TrackSwitch, isOn: boolean): Uint8Array =>
    encodeCommand(`track/set/${name}`, [trackIndex, Number(isOn)]),
};

/** Sets the continuous value that `query` reads. */
export function encodeValueChange(query: LiveQuery<number>, value: number): Uint8Array {
  const { address, args } = query.createMessage();
  return encodeOscMessage({
    address: address.replace('/get/', '/set/'),
    args: [...args, { type: 'f', value }],
  });
}
