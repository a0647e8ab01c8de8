import { PARAMETER_QUERIES, TRACK_QUERIES } from '@/core/protocols/abletonOsc/queries';
import type { ReadContext } from './readClips';
import type { IndexRange, LiveParameter } from './readMixer';
import { EVERY_ROUND, formatRgb, FREQUENT, joinTexts, listIndexes, REGULAR } from './readOptions';

/** The selected track and one of its devices. Fields are undefined until Live has answered. */
export interface LiveDevice {
  trackName: string | undefined;
  color: string | undefined;
  deviceNames: string[] | undefined;
  deviceIndex: number;
  parameterCount: number | undefined;
  /** Those of the requested range. */
  parameters: LiveParameter[];
}

function readParameters(
  { read, isStable }: ReadContext,
  indexes: [trackIndex: number, deviceIndex: number],
  range: IndexRange,
  isBlocked: boolean
): Pick<LiveDevice, 'parameterCount' | 'parameters'> {
  const options = { ...REGULAR, isBlocked };
  const names = read(PARAMETER_QUERIES.names(...indexes), {
    ...options,
    role: 'guard',
    getIdentity: joinTexts,
  });
  const minimums = read(PARAMETER_QUERIES.minimums(...indexes), options);
  const maximums = read(PARAMETER_QUERIES.maximums(...indexes), options);
  const areQuantized = read(PARAMETER_QUERIES.areQuantized(...indexes), options);
  const isDescribed = [names, minimums, maximums, areQuantized].every((list) => list.isConfirmed);
  const valueOptions = { ...FREQUENT, isBlocked: isBlocked || !names.isConfirmed };
  const parameterIndexes = listIndexes(range.firstIndex, range.count, names.value?.length ?? 0);
  const parameters = parameterIndexes.map((index) => {
    const reading = read(PARAMETER_QUERIES.value(...indexes, index), valueOptions);
    return {
      name: names.value?.[index] ?? '',
      reading,
      min: minimums.value?.[index] ?? 0,
      max: maximums.value?.[index] ?? 1,
      isQuantized: areQuantized.value?.[index],
      valueText: read(PARAMETER_QUERIES.valueText(...indexes, index), valueOptions),
      isConfirmed: isStable && !isBlocked && isDescribed && reading.isConfirmed,
    };
  });
  return { parameterCount: names.value?.length, parameters };
}

/** Returns undefined while no ordinary track is selected. */
export function readDevice(
  context: ReadContext,
  requestedDeviceIndex: number,
  parameterRange: IndexRange
): LiveDevice | undefined {
  const { read, song } = context;
  const trackIndex = song.selectedTrackIndex;
  if (trackIndex === undefined || trackIndex >= (song.trackCount ?? 0)) return undefined;
  const isBlocked = !song.areCountsConfirmed;
  const nameOptions = { ...REGULAR, isBlocked, getIdentity: joinTexts };
  const rgb = read(TRACK_QUERIES.rgb(trackIndex), { ...REGULAR, isBlocked }).value;
  const deviceNames = read(TRACK_QUERIES.deviceNames(trackIndex), {
    ...nameOptions,
    ...EVERY_ROUND,
    role: 'guard',
  });
  const deviceCount = deviceNames.value?.length ?? 0;
  const deviceIndex = Math.max(0, Math.min(requestedDeviceIndex, deviceCount - 1));
  const isDeviceBlocked = isBlocked || !deviceNames.isConfirmed;
  return {
    trackName: read(TRACK_QUERIES.name(trackIndex), nameOptions).value,
    color: rgb === undefined ? undefined : formatRgb(rgb),
    deviceNames: deviceNames.value,
    deviceIndex,
    ...(deviceCount > 0
      ? readParameters(context, [trackIndex, deviceIndex], parameterRange, isDeviceBlocked)
      : { parameterCount: undefined, parameters: [] }),
  };
}
