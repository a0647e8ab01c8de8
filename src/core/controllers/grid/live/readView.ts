import { clamp } from '@/core/common/math';
import {
  type LiveScene,
  type LiveTrack,
  type ReadContext,
  readScene,
  readTracks,
} from './readClips';
import { type LiveDevice, readDevice } from './readDevice';
import { type LiveMixer, readMixer } from './readMixer';
import { listIndexes } from './readOptions';
import type { LiveSong } from './readSong';

export type LivePage = 'session' | 'mixer' | 'device';

/** What one window has room for. */
export interface ViewRequest {
  page: LivePage;
  columnCount: number;
  rowCount: number;
  /** The knobs of one mixer strip, or of the device. */
  knobCount: number;
}

/** Which part of the set the windows show. */
export interface ViewPosition {
  firstTrackIndex: number;
  firstSceneIndex: number;
  firstMixerKnobIndex: number;
  deviceIndex: number;
  firstParameterIndex: number;
  /** The search result that was chosen last. A scene has no `trackIndex`. */
  highlight?: { trackIndex?: number; sceneIndex: number };
}

/** What the pads show. A touch acts on this, so it always hits what was drawn. */
export interface LiveView {
  song: LiveSong;
  position: ViewPosition;
  tracks: LiveTrack[];
  scenes: LiveScene[];
  mixer: LiveMixer | undefined;
  device: LiveDevice | undefined;
}

export const INITIAL_POSITION: ViewPosition = {
  firstTrackIndex: 0,
  firstSceneIndex: 0,
  firstMixerKnobIndex: 0,
  deviceIndex: 0,
  firstParameterIndex: 0,
};

function clampFirstIndex(index: number, visibleCounts: number[], totalCount = Infinity): number {
  return clamp(index, 0, Math.max(0, totalCount - Math.min(totalCount, ...visibleCounts)));
}

/** Reads enough for the largest of `requests`, at a position that the smallest can reach. */
export function readView(
  context: ReadContext,
  requests: readonly ViewRequest[],
  requestedPosition: ViewPosition
): LiveView {
  const { song } = context;
  const columnCounts = requests.map(({ columnCount }) => columnCount);
  const rowCounts = requests.map(({ rowCount }) => rowCount);
  const getKnobCount = (page: LivePage): number =>
    Math.max(0, ...requests.map((request) => (request.page === page ? request.knobCount : 0)));
  const position = { ...requestedPosition };
  if (requests.length > 0 && song.areCountsConfirmed) {
    const { trackCount, sceneCount } = song;
    position.firstTrackIndex = clampFirstIndex(position.firstTrackIndex, columnCounts, trackCount);
    position.firstSceneIndex = clampFirstIndex(position.firstSceneIndex, rowCounts, sceneCount);
  }
  const trackCount = song.exceedsLimits ? 0 : (song.trackCount ?? 0);
  const sceneCount = song.exceedsLimits ? 0 : (song.sceneCount ?? 0);
  const trackIndexes = listIndexes(position.firstTrackIndex, Math.max(...columnCounts), trackCount);
  const sceneIndexes = listIndexes(position.firstSceneIndex, Math.max(...rowCounts), sceneCount);
  const tracks = readTracks(context, trackIndexes, sceneIndexes);
  const scenes = sceneIndexes.map((index) => readScene(context, index));

  const knobRange = { firstIndex: position.firstMixerKnobIndex, count: getKnobCount('mixer') };
  const mixer = knobRange.count > 0 ? readMixer(context, tracks, knobRange) : undefined;
  const parameterRange = {
    firstIndex: position.firstParameterIndex,
    count: getKnobCount('device'),
  };
  const device =
    parameterRange.count > 0
      ? readDevice(context, position.deviceIndex, parameterRange)
      : undefined;
  if (knobRange.firstIndex >= (mixer?.knobNames.length ?? 0)) position.firstMixerKnobIndex = 0;
  if (parameterRange.firstIndex >= (device?.parameterCount ?? 0)) position.firstParameterIndex = 0;
  return { song, position, tracks, scenes, mixer, device };
}
