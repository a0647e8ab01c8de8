// The addresses of AbletonOSC that the demo answers. Like the script, a handler throws for an index
// that is out of range and for a clip property of an empty slot.

import { QUEUED_STOP_INDEX } from '@/core/protocols/abletonOsc/replyValues';
import type { DemoSong, DemoTrack } from './liveObjects';

export type LiveValue = string | number | boolean | null;

/** Returns the reply's arguments, or undefined for no reply. */
type Handler = (args: LiveValue[]) => LiveValue[] | undefined;

export function getItem<TItem>(items: readonly TItem[], index: LiveValue | undefined): TItem {
  const item = items.at(Number(index));
  if (item === undefined) throw new RangeError('Index out of range');
  return item;
}

export function getProperty(target: object | null, property: string): LiveValue {
  if (!target) throw new TypeError(`'NoneType' object has no attribute '${property}'`);
  return Reflect.get(target, property) as LiveValue;
}

/** The object that a property address such as `clip/get/name 0 1` names, and its indexes. */
export function findTarget(
  song: DemoSong,
  objectName: string,
  args: LiveValue[]
): { target: object | null; indexes: LiveValue[] } | undefined {
  const [first = 0, second = 0] = args;
  if (objectName === 'song') return { target: song, indexes: [] };
  if (objectName === 'scene') return { target: getItem(song.scenes, first), indexes: [first] };
  if (objectName === 'track') return { target: getItem(song.tracks, first), indexes: [first] };
  if (objectName !== 'clip') return undefined;
  return { target: getItem(getItem(song.tracks, first).clips, second), indexes: [first, second] };
}

function readTrackData(track: DemoTrack, path: LiveValue): LiveValue[] {
  const [objectName, property = ''] = String(path).split('.');
  if (objectName === 'track') return [getProperty(track, property)];
  return track.clips.map((clip) => clip && getProperty(clip, property));
}

/** The addresses that are more than one property of one object, without `/live/`. */
export function createHandlers(song: DemoSong, firedClipNames: string[]): Record<string, Handler> {
  const getTrack = ([index]: LiveValue[]) => getItem(song.tracks, index);
  const getParameters = (args: LiveValue[]) => getItem(getTrack(args).devices, args[1]).parameters;
  const getParameter = (args: LiveValue[]) => getItem(getParameters(args), args[2]);
  const defineCommand =
    (run: (args: LiveValue[]) => unknown): Handler =>
    (args) =>
      void run(args);
  const defineClipList =
    (property: string): Handler =>
    (args) => [...args, ...readTrackData(getTrack(args), `clip.${property}`)];
  const defineParameterList =
    (property: string): Handler =>
    (args) => [
      ...args,
      ...getParameters(args).map((parameter) => getProperty(parameter, property)),
    ];

  function fireSlot(track: DemoTrack, sceneIndex: LiveValue | undefined, canRecord: boolean): void {
    const clip = getItem(track.clips, sceneIndex);
    if (clip) firedClipNames.push(clip.name);
    const starts = clip !== null || (canRecord && track.arm);
    track.fired_slot_index = starts ? Number(sceneIndex) : QUEUED_STOP_INDEX;
    song.is_playing ||= starts;
  }

  function stopTrack(track: DemoTrack): void {
    track.fired_slot_index = track.playing_slot_index >= 0 ? QUEUED_STOP_INDEX : -1;
  }

  return {
    'song/get/num_tracks': () => [song.tracks.length],
    'song/get/num_scenes': () => [song.scenes.length],
    'song/get/track_data'([first, end, ...paths]) {
      const indexes = Array.from(
        { length: Number(end) - Number(first) },
        (_, i) => Number(first) + i
      );
      const tracks = indexes.map((index) => getTrack([index]));
      return tracks.flatMap((track) => paths.flatMap((path) => readTrackData(track, path)));
    },
    'song/start_playing': defineCommand(() => (song.is_playing = true)),
    'song/stop_playing': defineCommand(() => (song.is_playing = false)),
    'song/stop_all_clips': defineCommand(() => song.tracks.forEach(stopTrack)),
    'track/stop_all_clips': defineCommand((args) => stopTrack(getTrack(args))),
    'clip_slot/fire': defineCommand((args) => fireSlot(getTrack(args), args[1], true)),
    'scene/fire': defineCommand(([index]) => {
      for (const track of song.tracks) fireSlot(track, index, false);
    }),
    'clip_slot/get/has_clip': (args) => [...args, getItem(getTrack(args).clips, args[1]) !== null],
    'track/get/clips/name': defineClipList('name'),
    'track/get/clips/color': defineClipList('color'),
    'track/get/send': (args) => [...args, getItem(getTrack(args).sends, args[1])],
    'track/set/send': defineCommand(
      (args) => (getTrack(args).sends[Number(args[1])] = Number(args[2]))
    ),
    'track/get/devices/name': (args) => [
      ...args,
      ...getTrack(args).devices.map(({ name }) => name),
    ],
    'view/get/selected_track'() {
      const index = song.tracks.findIndex((track) => track === song.selectedTrack);
      if (index < 0) throw new RangeError('The selected track is not in list');
      return [index];
    },
    'view/set/selected_track': defineCommand((args) => (song.selectedTrack = getTrack(args))),
    'device/get/parameters/name': defineParameterList('name'),
    'device/get/parameters/min': defineParameterList('min'),
    'device/get/parameters/max': defineParameterList('max'),
    'device/get/parameters/is_quantized': defineParameterList('is_quantized'),
    'device/get/parameter/value': (args) => [...args, getParameter(args).value],
    'device/get/parameter/value_string'(args) {
      const { value, formatValue } = getParameter(args);
      return [...args, formatValue(value)];
    },
    'device/set/parameter/value': defineCommand(
      (args) => (getParameter(args).value = Number(args[3]))
    ),
  };
}
