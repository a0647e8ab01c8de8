// The requests of AbletonOSC that have a reply. `api/reload` is absent on purpose: while a volume
// listener exists, it removes every address of the script.

import type { OscMessage, OscValue } from '../osc/oscMessage';
import {
  allowNil,
  createListParser,
  createTrackStatesParser,
  parseBoolean,
  parseCount,
  parseNumber,
  type ParseReply,
  parseSignatureTerm,
  parseText,
  TRACK_STATE_PROPERTIES,
  type TrackState,
} from './replyValues';

export const LIVE_REQUEST_PORT = 11_000;
/** The script replies to this port, whichever port a request came from. */
export const LIVE_REPLY_PORT = 11_001;
export const ERROR_ADDRESS = '/live/error';
/** The most indexes that a reply repeats: track, device and parameter. */
export const MAX_INDEX_COUNT = 3;

export interface LiveQuery<TValue> {
  /** The address and indexes, separated by spaces. Unique for each request. */
  key: string;
  /** The address and the indexes that the reply repeats, separated by spaces. */
  replyKey: string;
  createMessage: () => OscMessage;
  parse: ParseReply<TValue>;
}

export function createLiveMessage(
  path: string,
  indexes: readonly number[],
  ...values: OscValue[]
): OscMessage {
  const indexArguments = indexes.map<OscValue>((value) => ({ type: 'i', value }));
  return { address: `/live/${path}`, args: [...indexArguments, ...values] };
}

/** `TIndexes` names the indexes that the address takes. */
function defineQuery<TIndexes extends number[], TValue>(path: string, parse: ParseReply<TValue>) {
  return (...indexes: TIndexes): LiveQuery<TValue> => {
    const key = [`/live/${path}`, ...indexes].join(' ');
    return { key, replyKey: key, parse, createMessage: () => createLiveMessage(path, indexes) };
  };
}

const defineSongQuery = <TValue>(path: string, parse: ParseReply<TValue>) =>
  defineQuery<[], TValue>(path, parse)();
const defineTrackQuery = <TValue>(property: string, parse: ParseReply<TValue>) =>
  defineQuery<[trackIndex: number], TValue>(`track/get/${property}`, parse);
const defineSceneQuery = <TValue>(property: string, parse: ParseReply<TValue>) =>
  defineQuery<[sceneIndex: number], TValue>(`scene/get/${property}`, parse);
const defineSlotQuery = <TValue>(path: string, parse: ParseReply<TValue>) =>
  defineQuery<[trackIndex: number, sceneIndex: number], TValue>(path, parse);
const defineParameterListQuery = <TValue>(property: string, parse: ParseReply<TValue>) =>
  defineQuery<[trackIndex: number, deviceIndex: number], TValue[]>(
    `device/get/parameters/${property}`,
    createListParser(parse)
  );
const defineParameterQuery = <TValue>(property: string, parse: ParseReply<TValue>) =>
  defineQuery<[trackIndex: number, deviceIndex: number, parameterIndex: number], TValue>(
    `device/get/parameter/${property}`,
    parse
  );

export const SONG_QUERIES = {
  logLevel: defineSongQuery('api/get/log_level', parseText),
  trackCount: defineSongQuery('song/get/num_tracks', parseCount),
  sceneCount: defineSongQuery('song/get/num_scenes', parseCount),
  isPlaying: defineSongQuery('song/get/is_playing', parseBoolean),
  isRecording: defineSongQuery('song/get/session_record', parseBoolean),
  hasMetronome: defineSongQuery('song/get/metronome', parseBoolean),
  tempo: defineSongQuery('song/get/tempo', parseNumber),
  quarterNotePosition: defineSongQuery('song/get/current_song_time', parseNumber),
  numerator: defineSongQuery('song/get/signature_numerator', parseSignatureTerm),
  denominator: defineSongQuery('song/get/signature_denominator', parseSignatureTerm),
  quantization: defineSongQuery('song/get/clip_trigger_quantization', parseCount),
  /** Fails while a return or master track is selected. */
  selectedTrackIndex: defineSongQuery('view/get/selected_track', parseCount),
};

export const TRACK_QUERIES = {
  name: defineTrackQuery('name', parseText),
  rgb: defineTrackQuery('color', parseNumber),
  isArmed: defineTrackQuery('arm', allowNil(parseBoolean)),
  volume: defineTrackQuery('volume', parseNumber),
  pan: defineTrackQuery('panning', parseNumber),
  /** Fails beyond the last send. No request returns the number of sends. */
  send: defineQuery<[trackIndex: number, sendIndex: number], number>('track/get/send', parseNumber),
  clipNames: defineTrackQuery('clips/name', createListParser(allowNil(parseText))),
  clipRgbs: defineTrackQuery('clips/color', createListParser(allowNil(parseNumber))),
  deviceNames: defineTrackQuery('devices/name', createListParser(parseText)),
};

export const SCENE_QUERIES = {
  name: defineSceneQuery('name', parseText),
  rgb: defineSceneQuery('color', allowNil(parseNumber)),
};

/** All but `hasClip` fail on an empty slot. */
export const SLOT_QUERIES = {
  hasClip: defineSlotQuery('clip_slot/get/has_clip', parseBoolean),
  name: defineSlotQuery('clip/get/name', parseText),
  rgb: defineSlotQuery('clip/get/color', parseNumber),
  position: defineSlotQuery('clip/get/playing_position', parseNumber),
  loopStart: defineSlotQuery('clip/get/loop_start', parseNumber),
  loopEnd: defineSlotQuery('clip/get/loop_end', parseNumber),
  isRecording: defineSlotQuery('clip/get/is_recording', parseBoolean),
  /** Null for a MIDI clip. An unwarped clip counts its positions in seconds. */
  isWarped: defineSlotQuery('clip/get/warping', allowNil(parseBoolean)),
};

export const PARAMETER_QUERIES = {
  names: defineParameterListQuery('name', parseText),
  minimums: defineParameterListQuery('min', parseNumber),
  maximums: defineParameterListQuery('max', parseNumber),
  areQuantized: defineParameterListQuery('is_quantized', parseBoolean),
  value: defineParameterQuery('value', parseNumber),
  valueText: defineParameterQuery('value_string', parseText),
};

/** The reply repeats no index, so only one such request may be unanswered at a time. */
export function createTrackStatesQuery(firstIndex: number, count: number): LiveQuery<TrackState[]> {
  const path = 'song/get/track_data';
  const properties = TRACK_STATE_PROPERTIES.map<OscValue>((value) => ({ type: 's', value }));
  return {
    key: `/live/${path} ${firstIndex} ${count}`,
    replyKey: `/live/${path}`,
    parse: createTrackStatesParser(count),
    createMessage: () => createLiveMessage(path, [firstIndex, firstIndex + count], ...properties),
  };
}
